import {createFakeClock} from '../../dev/fakes/memory/clock';
import {createFakeDevice} from '../../dev/fakes/memory/device';
import type {FilePath} from '../platform/services';
import {getImageCacheDirectory} from './filePaths';
import {sumFileSizes} from './fileSizes';
import {createImageCache} from './imageCache';

const MAX_BYTES = 1000;

function setUp() {
  const clock = createFakeClock();
  const {files} = createFakeDevice({clock});
  const download = jest.fn(async ({path}: {path: FilePath}) => {
    clock.setTime(clock.now() + 1);
    await files.writeBytes(path, new Uint8Array(60));
  });
  return {files, download, cache: createImageCache(files, 'ana', download, MAX_BYTES)};
}

test('concurrent and repeated loads share one download', async () => {
  const {cache, download} = setUp();
  await Promise.all([cache.loadImage('a', 'full'), cache.loadImage('a', 'full')]);
  await cache.loadImage('a', 'full');
  expect(download).toHaveBeenCalledTimes(1);
});

test('the cache never exceeds maxBytes', async () => {
  const {cache, files} = setUp();
  for (let index = 0; index < 50; index++) {
    await cache.loadImage(`key-${index}`, 'thumbnail');
    expect(sumFileSizes(await files.list(getImageCacheDirectory('ana')))).toBeLessThanOrEqual(
      MAX_BYTES,
    );
  }
});

test('an image that the system removed is downloaded again', async () => {
  const {cache, files} = setUp();
  await files.remove(await cache.loadImage('a', 'full'));
  expect(await files.exists(await cache.loadImage('a', 'full'))).toBe(true);
});
