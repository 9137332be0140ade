module.exports = {
  // NativeWind's preset brings the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    [
      'module-resolver',
      {
        // Xcode and Gradle bundle from other folders.
        cwd: __dirname,
        alias: {
          '@': './src',
          '@components': './src/components',
          '@config': './src/config',
          '@features': './src/features',
          '@navigation': './src/navigation',
          '@services': './src/services',
          '@theme': './src/theme',
        },
      },
    ],
  ],
};
