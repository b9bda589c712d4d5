import ImageResizer from '@bam.tech/react-native-image-resizer';
import * as fs from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {EMPTY_CAPTURE_METADATA, readCaptureMetadata} from '../captureMetadata';
import type {PlatformErrorCode} from '../errors';
import type {CaptureMetadata, ImageService, PickedImage} from '../services';
import {throwPlatformError, toPlatformError} from './nativeErrors';
import {decodeFileUri, discardTemporaryFile, moveIntoSandbox} from './sandbox';

const JPEG_QUALITY = 80;
/** Android's photo picker throws when it is asked for more. */
const MAX_SELECTION_COUNT = 100;
/** EXIF data precedes the pixels, so the rest of a file need not be read. */
const METADATA_BYTE_COUNT = 256 * 1024;

const ERROR_CODES: Record<ErrorCode, PlatformErrorCode> = {
  camera_unavailable: 'unavailable',
  permission: 'permissionDenied',
  others: 'unknown',
};

// No size or quality option is passed to the picker: with one it re-encodes and drops EXIF data.
export const images: ImageService = {
  async takePhoto() {
    const response = await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'});
    const [uri] = getAssetUris(response);
    return uri ? {uri, captureMetadata: EMPTY_CAPTURE_METADATA} : null;
  },

  async pickFromGallery(maxCount) {
    // To the picker, a limit of 0 means no limit.
    if (maxCount < 1) {
      return [];
    }
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      // With `compatible`, iOS converts HEIC to JPEG and keeps the EXIF data; Android drops it.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    const pickedImages: PickedImage[] = [];
    // Android versions without the photo picker ignore the selection limit.
    for (const uri of getAssetUris(response).slice(0, maxCount)) {
      pickedImages.push({uri, captureMetadata: await readFileMetadata(uri)});
    }
    return pickedImages;
  },

  resizeToJpeg: createResizer('JPEG'),
  resizeToPng: createResizer('PNG'),
};

function createResizer(format: 'JPEG' | 'PNG'): ImageService['resizeToJpeg'] {
  return async ({uri}, target, maxSidePixels) => {
    const rotation = 0;
    const outputPath = null;
    const keepMetadata = false;
    const {path, width, height} = await ImageResizer.createResizedImage(
      uri,
      maxSidePixels,
      maxSidePixels,
      format,
      JPEG_QUALITY,
      rotation,
      outputPath,
      keepMetadata,
      {mode: 'contain', onlyScaleDown: true},
    ).catch(error => {
      throw toPlatformError(error, 'invalidImage');
    });
    await moveIntoSandbox(path, target).catch(throwPlatformError);
    await discardTemporaryFile(decodeFileUri(uri));
    return {width: Math.round(width), height: Math.round(height)};
  };
}

/** The picker resolves with its errors instead of rejecting. A cancellation has no assets. */
function getAssetUris({errorCode, errorMessage, assets = []}: ImagePickerResponse): string[] {
  if (errorCode) {
    throw toPlatformError({code: errorCode, message: errorMessage}, ERROR_CODES[errorCode]);
  }
  return assets.flatMap(({uri}) => uri ?? []);
}

async function readFileMetadata(uri: string): Promise<CaptureMetadata> {
  const base64 = await fs
    .read(decodeFileUri(uri), METADATA_BYTE_COUNT, 0, 'base64')
    .catch(() => '');
  return readCaptureMetadata(toByteArray(base64));
}
