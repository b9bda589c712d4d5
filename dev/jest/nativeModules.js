// Mocks every library behind src/platform/native with the results of a device on which the user
// grants everything. Import this file first. Override a result with jest.mocked(...).mock*Once.
const {randomUUID} = require('node:crypto');
const {copyFileSync, mkdtempSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {fileURLToPath, pathToFileURL} = require('node:url');

const mockRootDirectory = mkdtempSync(path.join(tmpdir(), 'tramo-device-'));
afterAll(() => rmSync(mockRootDirectory, {recursive: true}));

/** Writes a file where a picker would, and returns its URI. */
function createTemporaryFile(content, fileName = `${randomUUID()}.jpg`) {
  const filePath = path.join(mockRootDirectory, fileName);
  writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

async function mockPickImage() {
  return {assets: [{uri: createTemporaryFile(randomUUID()), type: 'image/jpeg'}]};
}

async function mockResizeImage(uri, width) {
  const outputPath = path.join(mockRootDirectory, 'Caches', `${randomUUID()}.jpg`);
  copyFileSync(fileURLToPath(uri), outputPath);
  return {path: outputPath, uri: pathToFileURL(outputPath).href, width, height: width * 0.75};
}

async function mockGrantPermissions(permissions) {
  return Object.fromEntries(permissions.map(permission => [permission, 'granted']));
}

jest.mock('react-native-get-random-values', () => ({}));

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./fileSystemMock').createFileSystemMock(mockRootDirectory),
);

jest.mock('@react-native-async-storage/async-storage', () => {
  const database = require('../fakes/memory/storage').createFakeStorage();
  return {createAsyncStorage: () => database};
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => jest.fn()),
  refresh: jest.fn(async () => ({
    type: 'wifi',
    isConnected: true,
    details: {isConnectionExpensive: false},
  })),
}));

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  clearWatch: jest.fn(),
  watchPosition: jest.fn(onPosition => {
    const coords = {latitude: 19.4326, longitude: -99.1332, accuracy: 5};
    Promise.resolve().then(() => onPosition({coords, timestamp: Date.now()}));
    return 1000;
  }),
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(mockPickImage),
  launchImageLibrary: jest.fn(mockPickImage),
}));

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(mockResizeImage),
}));

jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  checkMultiple: jest.fn(mockGrantPermissions),
  requestMultiple: jest.fn(mockGrantPermissions),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(async () => ''),
  setString: jest.fn(),
}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

// Native views become host components of the same name, whose props a test can read and fire.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

jest.mock('react-native-signature-canvas', () => 'SignatureCanvas');

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

module.exports = {createTemporaryFile};
