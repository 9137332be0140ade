const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

// jschardet's default build needs Node's zlib; its browser build needs nothing.
function resolveRequest(context, moduleName, platform) {
  const conditions =
    moduleName === 'jschardet' ? {unstable_conditionNames: ['browser']} : {};
  return context.resolveRequest(
    {...context, ...conditions},
    moduleName,
    platform,
  );
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  // NativeWind's default of 14 would shrink every Tailwind size.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
