import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import descriptions from './scenarios/descriptions.json' with { type: 'json' };

// Selects the libraries' own browser builds. The app has no .web.* file.
const extensions = ['.mjs', '.js', '.ts', '.tsx'];
const webFirstExtensions = [
  ...extensions.map((extension) => `.web${extension}`),
  ...extensions,
  '.json',
];

const printScenarioUrls: Plugin = {
  name: 'print-scenario-urls',
  configureServer(server) {
    const { printUrls } = server;
    server.printUrls = () => {
      printUrls();
      const baseUrl = server.resolvedUrls?.local[0];
      const lines = Object.entries(descriptions).map(
        ([name, description]) =>
          `  ${baseUrl}?scenario=${name.padEnd(19)} ${description}`,
      );
      server.config.logger.info(
        `\n${lines.join('\n')}\n\n  Add &reset to start a scenario again.\n`,
      );
    };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react(), printScenarioUrls],
  define: {
    global: 'globalThis',
    __DEV__: process.env.NODE_ENV !== 'production',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: webFirstExtensions,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: webFirstExtensions } },
  },
});
