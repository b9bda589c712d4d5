import {createTemporaryFile} from '../../../dev/jest/nativeModules';
import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import sharp from 'sharp';
import {EMPTY_CAPTURE_METADATA} from '../captureMetadata';
import {files} from './files';
import {images} from './images';

const TARGET = 'documents/photos/1.jpg';

function createPickedImage(content = 'pixels') {
  return {uri: createTemporaryFile(content), captureMetadata: EMPTY_CAPTURE_METADATA};
}

test('cancelling the camera returns null', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({didCancel: true});

  expect(await images.takePhoto()).toBeNull();
});

test.each([
  ['permission', 'permissionDenied'],
  ['camera_unavailable', 'unavailable'],
  ['others', 'unknown'],
] as const)('the picker error %s rejects with %s', async (errorCode, code) => {
  jest.mocked(launchCamera).mockResolvedValueOnce({errorCode});

  await expect(images.takePhoto()).rejects.toMatchObject({code});
});

test('a gallery image carries its own EXIF time', async () => {
  const jpeg = await sharp({create: {width: 8, height: 8, channels: 3, background: 'gray'}})
    .withExif({IFD2: {DateTimeOriginal: '2026:03:01 06:00:00', OffsetTimeOriginal: '+00:00'}})
    .jpeg()
    .toBuffer();
  const uri = createTemporaryFile(jpeg, 'Señal 1.jpg');
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets: [{uri}]});

  expect(await images.pickFromGallery(1)).toEqual([
    {uri, captureMetadata: {takenAt: '2026-03-01T06:00:00.000Z', position: null}},
  ]);
});

test('on Android, a HEIC image is not converted, since that drops its EXIF data', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  await images.pickFromGallery(1);
  platform.restore();

  expect(jest.mocked(launchImageLibrary).mock.lastCall?.[0].assetRepresentationMode).toBe(
    'current',
  );
});

test('a gallery that ignores the selection limit returns only maxCount images', async () => {
  const assets = [createPickedImage(), createPickedImage(), createPickedImage()];
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({assets});

  expect(await images.pickFromGallery(2)).toHaveLength(2);
});

test("the selection limit never exceeds the Android photo picker's maximum", async () => {
  await images.pickFromGallery(200);

  expect(jest.mocked(launchImageLibrary).mock.lastCall?.[0].selectionLimit).toBe(100);
});

test('a resized image is moved to the target path', async () => {
  await images.resizeToJpeg(createPickedImage('abc'), TARGET, 1920);

  expect(await files.getSize(TARGET)).toBe(3);
});

test('resizing uses square bounds and never scales up', async () => {
  const image = createPickedImage();

  await images.resizeToJpeg(image, TARGET, 1280);

  expect(ImageResizer.createResizedImage).toHaveBeenLastCalledWith(
    image.uri,
    1280,
    1280,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('an image that cannot be decoded rejects with invalidImage', async () => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockRejectedValueOnce(new Error('Unable to load source image from path'));

  await expect(images.resizeToJpeg(createPickedImage(), TARGET, 1920)).rejects.toMatchObject({
    code: 'invalidImage',
  });
});

test('an image that iOS cannot write rejects with storageFull', async () => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockRejectedValueOnce(new Error("Can't save the image. Check your compression format"));

  await expect(images.resizeToJpeg(createPickedImage(), TARGET, 1920)).rejects.toMatchObject({
    code: 'storageFull',
  });
});
