const path = require('node:path');

const source = folder => path.join(__dirname, 'src', folder);

module.exports = {
  // NativeWind's preset brings the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@': source(''),
          '@components': source('components'),
          '@config': source('config'),
          '@features': source('features'),
          '@navigation': source('navigation'),
          '@services': source('services'),
          '@theme': source('theme'),
        },
      },
    ],
  ],
};
