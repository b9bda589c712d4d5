module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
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
