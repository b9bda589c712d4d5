import {v4 as createUuid} from 'uuid';
import {PlatformError} from '../../../src/platform/errors';
import type {CaptureMetadata, ImageService, PickedImage} from '../../../src/platform/services';
import type {FakeFileStore} from './files';
import type {FakeSettings} from './state';

interface FakeImage {
  /** Defaults to bytes that differ for each image. Set a real JPEG when a server will decode it. */
  bytes?: Uint8Array;
  captureMetadata?: CaptureMetadata;
}

export interface FakeImageService extends ImageService {
  /** Results of the next camera launches; null cancels. When empty, the camera returns an image. */
  cameraQueue: (FakeImage | null)[];
  /** Results of the next gallery launches. When empty, the gallery returns one image. */
  galleryQueue: FakeImage[][];
}

/** Every image is 4:3, and resizing stores its bytes unchanged. */
export function createFakeImages(files: FakeFileStore, settings: FakeSettings): FakeImageService {
  const bytesByUri = new Map<string, Uint8Array>();

  function registerImage({bytes, captureMetadata}: FakeImage): PickedImage {
    const uri = `file:///fake/tmp/${createUuid()}.jpg`;
    bytesByUri.set(uri, bytes ?? new TextEncoder().encode(uri));
    return {uri, captureMetadata: captureMetadata ?? {takenAt: null, position: null}};
  }

  const images: FakeImageService = {
    cameraQueue: [],
    galleryQueue: [],
    async takePhoto() {
      if (settings.cameraPermission !== 'granted') {
        throw new PlatformError('permissionDenied', 'Camera permission is not granted');
      }
      const image = images.cameraQueue.shift();
      return image === null ? null : registerImage(image ?? {});
    },
    async pickFromGallery(maxCount) {
      return (images.galleryQueue.shift() ?? [{}]).slice(0, maxCount).map(registerImage);
    },
    async resizeToJpeg({uri}, target, maxSidePixels) {
      const bytes = bytesByUri.get(uri);
      if (!bytes) {
        throw new PlatformError('invalidImage', `No picked image at ${uri}`);
      }
      await files.writeBytes(target, bytes);
      return {width: maxSidePixels, height: maxSidePixels * 0.75};
    },
    resizeToPng: (image, target, maxSidePixels) =>
      images.resizeToJpeg(image, target, maxSidePixels),
  };
  return images;
}
