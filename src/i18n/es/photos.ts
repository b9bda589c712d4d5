import type {photos as english} from '../en/photos';

export const photos: typeof english = {
  position: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  processing: 'Guardando la foto',
  missing: 'Aún no se recibe',
  failed: 'No se pudo cargar',
  unknownTime: 'Hora desconocida',
  noPosition: 'Sin ubicación',
};
