import isDeepEqual from 'fast-deep-equal';
import type {Field, Photo, ServerRecord} from '../types/api';

type ComparedContent = Pick<ServerRecord, 'values' | 'photos'>;

type PhotoDifference = 'absent' | 'caption';

/** Says how the photo with the same id in `otherPhotos` differs from `photo`, if it does. */
export function findPhotoDifference(
  photo: Photo,
  otherPhotos: readonly Photo[],
): PhotoDifference | undefined {
  const other = otherPhotos.find(({id}) => id === photo.id);
  if (!other) {
    return 'absent';
  }
  return (other.caption ?? '') === (photo.caption ?? '') ? undefined : 'caption';
}

/** Keeps what the author entered: a catalog label or a GPS accuracy makes no difference. */
function toComparable({key}: Field, {values, photos}: ComparedContent): unknown {
  const {text, number, date, time, choices, position} = values[key] ?? {};
  return [
    [text, number, date, time, position?.lat, position?.lng],
    choices?.map(choice => choice.code).sort(),
    photos.filter(photo => photo.fieldKey === key).map(({id, caption = ''}) => [id, caption]),
  ];
}

export function isFieldDifferent(
  field: Field,
  left: ComparedContent,
  right: ComparedContent,
): boolean {
  return !isDeepEqual(toComparable(field, left), toComparable(field, right));
}
