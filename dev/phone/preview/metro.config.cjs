const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {withPreviewPage} = require('./page.cjs');

const ROOT = path.resolve(__dirname, '../../..');

const ON_THE_WEB = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/asset-registry',
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);

module.exports = mergeConfig(getDefaultConfig(ROOT), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        ON_THE_WEB.get(name) ?? name,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  server: {enhanceMiddleware: withPreviewPage},
});
