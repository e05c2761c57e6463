import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const ANIMATED_SOURCE =
  /(app\/src|node_modules\/react-native-(reanimated|worklets|gesture-handler))\/.*\.[jt]sx?$/;
const MAY_HOLD_WORKLETS =
  /['"](worklet|react-native-(reanimated|worklets|gesture-handler))['"]/;

/** Without this Babel pass, Reanimated's animations freeze and report nothing. */
export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: ANIMATED_SOURCE, code: MAY_HOLD_WORKLETS },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
});
