import {v4 as createUuid} from 'uuid';
import {roundDegrees} from '../../domain/coordinates';
import {addPhoto, updatePhoto} from '../../domain/form/formPhotos';
import type {DeviceServices, PickedImage, Position, PositionFix} from '../../platform';
import {getPhotoPath} from '../../redux';
import type {FormPhoto, PhotoQuality} from '../../types/entities';
import type {FormStore} from './formStore';

export interface CaptureTarget {
  services: DeviceServices;
  store: FormStore;
  userId: string;
  fieldKey: string;
  quality: PhotoQuality;
  hasLocationAccess: boolean;
  /** Reports how many of the chosen images are not yet in the form. */
  onProgress: (remainingCount: number) => void;
}

const MAX_SIDE_PIXELS: Record<PhotoQuality, number> = {high: 1920, low: 1280};
/** A fix from before the shutter describes the photo only while it is this recent. */
const MAX_FIX_AGE_MS = 15_000;
/** How long after a capture a Submit waits for the photo's fix. */
const FIX_WAIT_MS = 3000;
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

function toPhotoPosition(position: Position | null): Partial<Position> {
  return position ? {lat: roundDegrees(position.lat), lng: roundDegrees(position.lng)} : {};
}

async function storeImage(target: CaptureTarget, image: PickedImage): Promise<FormPhoto> {
  const {services, userId, fieldKey, quality} = target;
  const id = createUuid();
  const localUri = getPhotoPath(userId, id, 'jpg');
  const maxSidePixels = MAX_SIDE_PIXELS[quality];
  const {width, height} = await services.images.resizeToJpeg(image, localUri, maxSidePixels);
  const sha256 = await services.files.computeSha256(localUri);
  return {id, fieldKey, localUri, sha256, width, height};
}

/** Never rejects: a photo is stored without a position when the request fails. */
async function requestFix(
  target: CaptureTarget,
  signal?: AbortSignal,
): Promise<PositionFix | null> {
  return target.hasLocationAccess
    ? target.services.geolocation.getCurrentPosition({signal}).catch(() => null)
    : null;
}

/** Adds the photo as soon as its file is stored, and its position whenever the fix arrives. */
export async function captureFromCamera(target: CaptureTarget): Promise<void> {
  const {services, store, onProgress} = target;
  const {clock, images} = services;

  // The request runs while the camera is open, so that the fix is usually ready at the capture.
  const earlyRequest = new AbortController();
  const earlyFixRequest = requestFix(target, earlyRequest.signal);
  const image = await images.takePhoto().finally(() => earlyRequest.abort());
  if (!image) {
    return;
  }
  const takenAt = clock.now();
  const fixRequest = earlyFixRequest.then(fix =>
    fix && takenAt - fix.timestamp <= MAX_FIX_AGE_MS ? fix : requestFix(target),
  );

  onProgress(1);
  const photo = {...(await storeImage(target, image)), takenAt: new Date(takenAt).toISOString()};
  store.update(state => addPhoto(state, photo));

  store.trackTask(
    new Promise<void>(resolve => {
      const cancelTimer = clock.setTimer(resolve, FIX_WAIT_MS);
      void fixRequest.then(fix => {
        if (fix) {
          store.update(state => updatePhoto(state, photo, toPhotoPosition(fix)));
        }
        cancelTimer();
        resolve();
      });
    }),
  );
}

/**
 * Adds images with their own EXIF time and position, never the device's. One that fails does not
 * stop the others; its error is thrown at the end.
 */
export async function importFromGallery(target: CaptureTarget, maxCount: number): Promise<void> {
  const {services, store, hasLocationAccess, onProgress} = target;
  const images = await services.images.pickFromGallery(maxCount);
  const errors: unknown[] = [];
  // One at a time, because each decoded image takes tens of megabytes.
  for (const [index, image] of images.entries()) {
    onProgress(images.length - index);
    const {takenAt, position} = image.captureMetadata;
    try {
      const photo = {
        ...(await storeImage(target, image)),
        ...(takenAt && {takenAt}),
        ...(hasLocationAccess && toPhotoPosition(position)),
      };
      store.update(state => addPhoto(state, photo));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

export async function storeSignature(
  {files, clock}: DeviceServices,
  userId: string,
  fieldKey: string,
  pngBase64: string,
): Promise<FormPhoto> {
  const id = createUuid();
  const localUri = getPhotoPath(userId, id, 'png');
  await files.writeBase64(localUri, pngBase64);
  const bytes = await files.readBytes(localUri);
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  return {
    id,
    fieldKey,
    localUri,
    sha256: await files.computeSha256(localUri),
    width: header.getUint32(PNG_WIDTH_OFFSET),
    height: header.getUint32(PNG_HEIGHT_OFFSET),
    takenAt: new Date(clock.now()).toISOString(),
  };
}
