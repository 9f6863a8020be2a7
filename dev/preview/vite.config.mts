import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const API_ORIGIN = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;
// The libraries' own browser files come first. The app has none.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_LIBRARY = /node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;

/** Applies the worklets Babel plugin, as Metro does, to the code that animates. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    async transform(code, filename) {
      const isLibraryFile = WORKLET_LIBRARY.test(filename) && /worklet|useAnimated/.test(code);
      const isAppFile = filename.endsWith('.tsx') && code.includes('react-native-reanimated');
      if (!isLibraryFile && !isAppFile) return null;
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        // The dev server's dependency scan passes the app's files before they are compiled.
        parserOpts: { plugins: isAppFile ? ['typescript', 'jsx'] : [] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: null };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') };
  const server = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api': {
        target: API_ORIGIN,
        ws: true,
        rewrite: (path: string) => path.slice('/api'.length),
      },
    },
  };
  return {
    root: import.meta.dirname,
    cacheDir: 'build/cache',
    clearScreen: false,
    define,
    plugins: [react(), transformWorklets()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [transformWorklets()],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: 'build/site',
      minify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
    server,
    preview: server,
  };
});
