const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const path = require('node:path');
const {readBuildSettings} = require('./scripts/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);
const {apiUrl, mapsApiKey} = readBuildSettings();

const WEB_ALIASES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

/** Resolves React Native to its web implementation for the preview, and changes nothing else. */
function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    preferNativePlatform: false,
    unstable_conditionNames: [],
  };
  return context.resolveRequest(webContext, WEB_ALIASES[moduleName] ?? moduleName, platform);
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines these build settings, so cached modules are invalid when they change.
  cacheVersion: JSON.stringify([apiUrl, mapsApiKey]),
  resolver: {
    platforms: [...defaultConfig.resolver.platforms, 'native', 'web'],
    blockList: ['.data', 'artifacts', 'server'].map(
      directory => new RegExp(`^${escapeRegExp(path.join(__dirname, directory, path.sep))}`),
    ),
    resolveRequest,
  },
  server: {
    enhanceMiddleware: middleware => require('./dev/web/middleware').servePreview(middleware),
  },
});

function escapeRegExp(text) {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}
