import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { DEFAULT_PREFERENCES } from '../src/domain/preferences';
import {
  PREFERENCES_KEY,
  serializeDocument,
} from '../src/services/storageFormat';
import { prepareScenario } from './scenarios/prepareScenario';

const url = new URL(window.location.href);
const scenarioName = url.searchParams.get('scenario') ?? 'demo';
const shouldReset = url.searchParams.has('reset');
// A reload then keeps the data.
url.searchParams.delete('reset');
window.history.replaceState(null, '', url);

const adapters = await prepareScenario(scenarioName, shouldReset);
const textSize = url.searchParams.get('textSize');
if (textSize) {
  const preferences = { ...DEFAULT_PREFERENCES, textSize };
  await adapters.storage.save(PREFERENCES_KEY, serializeDocument(preferences));
}

const container = document.getElementById('root') as HTMLElement;
createRoot(container).render(<App adapters={adapters} />);
