// `npm run bundle`: the parts of a release build that need no SDK. Writes to artifacts/bundle/.
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync, rmSync, statSync} = require('node:fs');
const path = require('node:path');
const {version} = require('../app.json');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'artifacts/bundle');
const HERMESC_BY_SYSTEM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
/** Source paths, relative to the project, that exist only for development. */
const DEVELOPMENT_SOURCE =
  /^(dev|e2e|scripts)\/|^src\/.*\.test\.|^node_modules\/(react-native-web|react-dom)\//;

function runCommand(file, commandArguments) {
  execFileSync(file, commandArguments, {cwd: PROJECT_ROOT, stdio: ['ignore', 'ignore', 'inherit']});
}

function runReactNativeCli(...commandArguments) {
  runCommand(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments]);
}

function findDevelopmentSources(sourceMapPath) {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const relativePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
  if (!relativePaths.includes('index.js')) {
    throw new Error(`${sourceMapPath} does not list index.js, so its sources cannot be checked`);
  }
  return relativePaths.filter(source => DEVELOPMENT_SOURCE.test(source));
}

function compileBytecode(bundlePath, bytecodePath) {
  const compilerDirectory = path.dirname(
    require.resolve('hermes-compiler/package.json', {paths: [require.resolve('react-native')]}),
  );
  const hermesc = path.join(compilerDirectory, 'hermesc', HERMESC_BY_SYSTEM[process.platform]);
  runCommand(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
}

function buildPlatform(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, {recursive: true});

  // Not minified, as in Gradle and Xcode builds: the Hermes compiler optimizes the bundle.
  runReactNativeCli(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  );
  const developmentSources = findDevelopmentSources(`${bundlePath}.map`);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${developmentSources.join('\n')}`);
  }
  compileBytecode(bundlePath, bytecodePath);
  runReactNativeCli('codegen', `--platform=${platform}`, `--outputPath=${directory}/codegen`);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${path.relative(PROJECT_ROOT, bytecodePath)}: ${megabytes} MB, no development code`);
}

console.log(`Bundling version ${version} for Android and iOS…`);
rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
['android', 'ios'].forEach(buildPlatform);
