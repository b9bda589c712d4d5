import {createReader} from 'exifreader/core';
import {heic, jpeg, png, webp} from 'exifreader/formats';
import {gps} from 'exifreader/groups';
import {DateTimeOriginal, OffsetTimeOriginal} from 'exifreader/tags/exif';
import type {CaptureMetadata, Position} from './services';

export const EMPTY_CAPTURE_METADATA: CaptureMetadata = {takenAt: null, position: null};

const EXIF_DATE_TIME = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;
const EXIF_OFFSET = /^[+-]\d\d:\d\d$/;

const reader = createReader({
  formats: [jpeg, heic, png, webp],
  groups: [gps],
  tags: [DateTimeOriginal, OffsetTimeOriginal],
});

/** Reads when and where an image was taken. Missing or malformed EXIF data gives null fields. */
export async function readCaptureMetadata(bytes: Uint8Array): Promise<CaptureMetadata> {
  const tags = await reader.load(bytes).catch(() => null);
  return {
    takenAt: parseExifDateTime(
      tags?.exif?.DateTimeOriginal?.description,
      tags?.exif?.OffsetTimeOriginal?.description,
    ),
    position: toPosition(tags?.gps?.Latitude, tags?.gps?.Longitude),
  };
}

/** Without a valid `offset`, `dateTime` is read in the device's time zone. */
function parseExifDateTime(dateTime = '', offset = ''): string | null {
  if (!EXIF_DATE_TIME.test(dateTime)) {
    return null;
  }
  const localTime = dateTime.replace(EXIF_DATE_TIME, '$1-$2-$3T$4');
  const date = new Date(EXIF_OFFSET.test(offset) ? localTime + offset : localTime);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

function toPosition(lat = NaN, lng = NaN): Position | null {
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  // A camera without a fix, and Android's photo picker when it redacts the location, write zeros.
  const isRedacted = lat === 0 && lng === 0;
  return isInRange && !isRedacted ? {lat, lng} : null;
}
