import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

// Libraries ship their browser code in .web files. The app itself has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Without jsnext:main, moment and its locales resolve to one copy.
const mainFields = ['browser', 'module', 'main'];

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  define: {__DEV__: 'true', global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    mainFields,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions, mainFields}}},
});
