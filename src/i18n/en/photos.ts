export const photos = {
  position: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  processing: 'Saving the photo',
  missing: 'Not received yet',
  failed: 'Could not load',
  unknownTime: 'Time unknown',
  noPosition: 'No position',
};
