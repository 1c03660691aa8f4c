import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';
import {offlineStart} from './offlineStart.mjs';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const ANIMATION_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom)/;
const HAS_WORKLETS = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|with(Timing|Spring)\(/;

/** Without this the build succeeds, but pinch and swipe silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: /\.(js|tsx?)$/, code: HAS_WORKLETS},
    async handler(code, id) {
      if (id.includes('node_modules') && !ANIMATION_LIBRARY.test(id)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [worklets, offlineStart],
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  define: {__DEV__: String(mode !== 'production'), global: 'globalThis'},
  oxc: {jsx: {runtime: 'automatic'}},
  worker: {format: 'es'},
  logLevel: 'warn',
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      checks: {bundlerTimings: false},
      // react-native-animatable ships JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
      onLog: (level, log, print) => {
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') {
          print(level, log);
        }
      },
    },
  },
}));
