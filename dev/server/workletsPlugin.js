import {transformAsync} from '@babel/core';

const HAS_WORKLETS =
  /(node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler|worklets))\/.*\.js|\/(components|pages)\/.*\.jsx?)$/;

/** Runs the Babel plugin that Metro runs for Reanimated. Without it, animations silently do nothing. */
export const workletsPlugin = () => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: HAS_WORKLETS, code: /worklet|reanimated|Gesture\./i},
    handler: (code, id) =>
      transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      }).then(({code: transformed, map}) => ({code: transformed, map})),
  },
});
