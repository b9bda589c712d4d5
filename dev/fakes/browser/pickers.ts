import {v4 as createUuid} from 'uuid';
import {PlatformError, type DocumentPicker, type ImageService} from '../../../src/platform';
import {EMPTY_CAPTURE_METADATA, readCaptureMetadata} from '../../../src/platform/captureMetadata';
import type {FakeFileStore} from '../memory/files';
import type {FakeSettings} from '../memory/state';

const JPEG_QUALITY = 0.8;

/** Opens the browser's file dialog, which Playwright sees as a `filechooser` event. */
function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept, multiple});
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImages(files: FakeFileStore, settings: FakeSettings): ImageService {
  return {
    async takePhoto() {
      if (settings.cameraPermission !== 'granted') {
        throw new PlatformError('permissionDenied', 'Camera permission is not granted');
      }
      const [file] = await chooseFiles('image/*', false);
      return file
        ? {uri: URL.createObjectURL(file), captureMetadata: EMPTY_CAPTURE_METADATA}
        : null;
    },
    async pickFromGallery(maxCount) {
      const chosenFiles = await chooseFiles('image/*', true);
      return Promise.all(
        chosenFiles.slice(0, maxCount).map(async file => ({
          uri: URL.createObjectURL(file),
          captureMetadata: await readCaptureMetadata(await readBlobBytes(file)),
        })),
      );
    },
    resizeToJpeg: createResizer(files, 'image/jpeg'),
    resizeToPng: createResizer(files, 'image/png'),
  };
}

function createResizer(files: FakeFileStore, type: string): ImageService['resizeToJpeg'] {
  return async ({uri}, target, maxSidePixels) => {
    // The browser applies the EXIF orientation when it decodes.
    const image = Object.assign(new Image(), {src: uri});
    await image.decode().catch(() => {
      throw new PlatformError('invalidImage', `Cannot decode ${uri}`);
    });
    const scale = Math.min(1, maxSidePixels / Math.max(image.width, image.height));
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    const blob = await canvas.convertToBlob({type, quality: JPEG_QUALITY});
    await files.writeBytes(target, await readBlobBytes(blob));
    return {width, height};
  };
}

export function createBrowserDocumentPicker(files: FakeFileStore): DocumentPicker {
  return {
    async pickDocument() {
      const [file] = await chooseFiles('', false);
      if (!file) {
        return null;
      }
      const path = `cache/imports/${createUuid()}` as const;
      await files.writeBytes(path, await readBlobBytes(file));
      return {path, fileName: file.name, sizeBytes: file.size};
    },
  };
}
