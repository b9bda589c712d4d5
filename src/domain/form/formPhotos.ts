import type {Field} from '../../types/api';
import type {FormPhoto} from '../../types/entities';
import {MAX_RECORD_PHOTO_COUNT} from '../limits';
import {getPhotoCountRange} from '../recordValidation';
import {getInputName} from './formErrors';
import {applyEdit, getFieldPhotos, type FormState} from './formState';

type PhotoChanges = Pick<FormPhoto, 'caption' | 'lat' | 'lng'>;

function setPhotos(state: FormState, fieldKey: string, photos: FormPhoto[]): FormState {
  return applyEdit(state, getInputName(fieldKey), {photos});
}

/** Returns how many more photos `field` takes, within its own limit and that of the record. */
export function getRemainingPhotoCount(state: FormState, field: Field): number {
  const fieldCount = getPhotoCountRange(field).max - getFieldPhotos(state, field.key).length;
  return Math.max(Math.min(fieldCount, MAX_RECORD_PHOTO_COUNT - state.form.photos.length), 0);
}

export function addPhoto(state: FormState, photo: FormPhoto): FormState {
  return setPhotos(state, photo.fieldKey, [...state.form.photos, photo]);
}

export function replaceSignature(state: FormState, signature: FormPhoto): FormState {
  const others = state.form.photos.filter(photo => photo.fieldKey !== signature.fieldKey);
  return setPhotos(state, signature.fieldKey, [...others, signature]);
}

export function removePhoto(state: FormState, {id, fieldKey}: FormPhoto): FormState {
  const photos = state.form.photos.filter(photo => photo.id !== id);
  return setPhotos(state, fieldKey, photos);
}

export function updatePhoto(
  state: FormState,
  {id, fieldKey}: FormPhoto,
  changes: PhotoChanges,
): FormState {
  const photos = state.form.photos.map(photo => (photo.id === id ? {...photo, ...changes} : photo));
  return setPhotos(state, fieldKey, photos);
}

/** Swaps a photo with the previous or next one of its field. */
export function movePhoto(state: FormState, {id, fieldKey}: FormPhoto, step: -1 | 1): FormState {
  const fieldPhotos = getFieldPhotos(state, fieldKey);
  const index = fieldPhotos.findIndex(photo => photo.id === id);
  const [moved, neighbor] = [fieldPhotos[index], fieldPhotos[index + step]];
  if (!moved || !neighbor) {
    return state;
  }
  const replacements = new Map([
    [moved, neighbor],
    [neighbor, moved],
  ]);
  const photos = state.form.photos.map(photo => replacements.get(photo) ?? photo);
  return setPhotos(state, fieldKey, photos);
}
