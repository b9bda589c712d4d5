// react-native-fs on a temporary directory. Where Android and iOS differ, it follows the stricter.
const {createHash} = require('node:crypto');
const nodeFs = require('node:fs');
const path = require('node:path');

function createFileSystemMock(rootDirectory) {
  const DocumentDirectoryPath = path.join(rootDirectory, 'Documents');
  const CachesDirectoryPath = path.join(rootDirectory, 'Caches');
  nodeFs.mkdirSync(DocumentDirectoryPath, {recursive: true});
  nodeFs.mkdirSync(CachesDirectoryPath, {recursive: true});

  const operations = {
    exists: filePath => nodeFs.existsSync(filePath),
    stat: filePath => nodeFs.statSync(filePath),
    mkdir: directory => nodeFs.mkdirSync(directory, {recursive: true}),
    unlink: filePath => nodeFs.rmSync(filePath, {recursive: true}),
    copyFile: (from, to) => nodeFs.copyFileSync(from, to, nodeFs.constants.COPYFILE_EXCL),
    moveFile(from, to) {
      operations.copyFile(from, to);
      nodeFs.rmSync(from);
    },
    readFile: (filePath, encoding) => nodeFs.readFileSync(filePath, encoding),
    read: (filePath, length, position, encoding) =>
      nodeFs.readFileSync(filePath).toString(encoding, position, position + length),
    writeFile: (filePath, content, encoding) => nodeFs.writeFileSync(filePath, content, encoding),
    hash: (filePath, algorithm) =>
      createHash(algorithm).update(nodeFs.readFileSync(filePath)).digest('hex'),
    getFSInfo: () => ({freeSpace: 8e9, totalSpace: 64e9}),
    readDir: directory =>
      nodeFs.readdirSync(directory).map(name => {
        const stats = nodeFs.statSync(path.join(directory, name));
        return {name, size: stats.size, mtime: stats.mtime, isFile: () => stats.isFile()};
      }),
  };

  return {
    __esModule: true,
    DocumentDirectoryPath,
    CachesDirectoryPath,
    ...Object.fromEntries(
      Object.entries(operations).map(([name, operation]) => [
        name,
        jest.fn(async (...parameters) => operation(...parameters)),
      ]),
    ),
    downloadFile: jest.fn(() => ({jobId: 1, promise: Promise.reject(new Error('No network'))})),
    stopDownload: jest.fn(),
  };
}

module.exports = {createFileSystemMock};
