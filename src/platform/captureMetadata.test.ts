import sharp, {type Exif} from 'sharp';
import {readCaptureMetadata} from './captureMetadata';

async function readMetadataOfJpeg(exif: Exif) {
  const image = sharp({create: {width: 8, height: 8, channels: 3, background: 'gray'}});
  return readCaptureMetadata(await image.withExif(exif).jpeg().toBuffer());
}

function createGpsTags(latitude: string, longitude: string): Exif {
  return {
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: latitude,
      GPSLongitudeRef: 'W',
      GPSLongitude: longitude,
    },
  };
}

test('a time with an offset is converted to UTC', async () => {
  const {takenAt} = await readMetadataOfJpeg({
    IFD2: {DateTimeOriginal: '2026:03:01 23:30:00', OffsetTimeOriginal: '-06:00'},
  });

  expect(takenAt).toBe('2026-03-02T05:30:00.000Z');
});

test("a time without an offset is read in the device's time zone", async () => {
  const {takenAt} = await readMetadataOfJpeg({IFD2: {DateTimeOriginal: '2026:03:01 23:30:00'}});

  expect(takenAt).toBe(new Date(2026, 2, 1, 23, 30).toISOString());
});

test('the zero date of a camera with no clock is unknown', async () => {
  const {takenAt} = await readMetadataOfJpeg({IFD2: {DateTimeOriginal: '0000:00:00 00:00:00'}});

  expect(takenAt).toBeNull();
});

test('a western longitude is negative', async () => {
  const {position} = await readMetadataOfJpeg(createGpsTags('19/1 30/1 0/1', '99/1 15/1 0/1'));

  expect(position).toEqual({lat: 19.5, lng: -99.25});
});

test('a position redacted to zeros is unknown', async () => {
  const {position} = await readMetadataOfJpeg(createGpsTags('0/1 0/1 0/1', '0/1 0/1 0/1'));

  expect(position).toBeNull();
});

test('bytes that are not an image have no metadata', async () => {
  expect(await readCaptureMetadata(new Uint8Array(64))).toEqual({takenAt: null, position: null});
});
