// The app's build settings, as Metro, Gradle and Xcode all read them.
// Usage: node scripts/buildSettings.js <apiUrl|mapsApiKey|version|buildNumber|--check-release>
const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {parseEnv} = require('node:util');
const {buildNumber, version} = require('../app.json');

const ENV_PATH = path.join(__dirname, '../.env');

/** A non-empty environment variable takes precedence over .env, as in react-native-dotenv. */
function readBuildSettings() {
  const fileValues = existsSync(ENV_PATH) ? parseEnv(readFileSync(ENV_PATH, 'utf8')) : {};
  const readValue = name => process.env[name] || fileValues[name] || '';
  return {
    apiUrl: readValue('TRAMO_API_URL'),
    mapsApiKey: readValue('TRAMO_MAPS_API_KEY'),
    version,
    buildNumber,
  };
}

if (require.main === module) {
  const settings = readBuildSettings();
  const argument = process.argv[2];
  if (argument !== '--check-release') {
    console.log(settings[argument]);
  } else if (!settings.apiUrl.startsWith('https://')) {
    console.error(`error: a release requires an HTTPS TRAMO_API_URL, got "${settings.apiUrl}"`);
    process.exit(1);
  }
}

module.exports = {readBuildSettings};
