import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const path = (relative: string) =>
  fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their own web builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: path('.'),
  plugins: [react()],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: {
    extensions,
    alias: {
      'react-native': 'react-native-web',
      '@app': path('../app'),
      '@domain': path('../domain'),
    },
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    outDir: path('../dist/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
  },
}));
