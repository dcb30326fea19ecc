import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';

const adapters = createNativeAdapters();

function NativeApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
