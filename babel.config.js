module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The Intl.PluralRules polyfill uses static class blocks, which the preset does not transform.
  plugins: ['@babel/plugin-transform-class-static-block', 'react-native-worklets/plugin'],
  overrides: [
    {
      // The allowlist keeps the server's secrets in .env out of the bundle.
      test: './src/platform/native/config.ts',
      plugins: [
        [
          'module:react-native-dotenv',
          {allowlist: ['TRAMO_API_URL', 'TRAMO_MAPS_API_KEY'], quiet: true},
        ],
      ],
    },
  ],
};
