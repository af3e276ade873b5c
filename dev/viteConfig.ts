import { transformAsync } from '@babel/core';
import path from 'node:path';
import type { Connect, InlineConfig, Plugin } from 'vite';
import { handleCatalogue } from './catalogue';

const PROJECT = path.resolve(__dirname, '..');

/** Libraries ship their own browser files. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: [
        /\.tsx?$/,
        /react-native-(reorderable-list|keyboard-controller)\/.*\.js$/,
      ],
      code: /worklet|useAnimated|useDerivedValue/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: PROJECT,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

function mountCatalogue({ middlewares }: { middlewares: Connect.Server }) {
  middlewares.use('/catalogue', handleCatalogue);
}

interface Options {
  port: number;
  production?: boolean;
  shareServerUrl?: string;
  realOpenLibrary?: boolean;
}

export async function viteConfig({
  port,
  production,
  shareServerUrl,
  realOpenLibrary,
}: Options): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  const define = { __DEV__: String(!production), global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;
  const serving = {
    port,
    strictPort: true,
    proxy: shareServerUrl ? { '/shares': shareServerUrl } : undefined,
  };
  return {
    configFile: false,
    root: __dirname,
    cacheDir: path.join(PROJECT, '.cache/vite'),
    clearScreen: false,
    plugins: [
      react(),
      worklets,
      {
        name: 'catalogue',
        configureServer: mountCatalogue,
        configurePreviewServer: mountCatalogue,
      },
    ],
    define: {
      ...define,
      'import.meta.env.HAS_SHARE_SERVER': String(!!shareServerUrl),
      'import.meta.env.REAL_OPEN_LIBRARY': String(!!realOpenLibrary),
    },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [worklets],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: { minify: !!production, rolldownOptions: { moduleTypes } },
    server: serving,
    preview: serving,
  };
}
