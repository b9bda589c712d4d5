import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PhotoGrid} from '../../../components/photos/PhotoGrid';
import {PhotoViewer} from '../../../components/photos/PhotoViewer';
import {Button, Card, SectionHeader} from '../../../components/ui';
import {listPhotos} from '../../../domain/recordPhotos';
import type {SectionProps} from '../sectionProps';

/** Keeps the values within one swipe of the top, however many photos the record has. */
const COLLAPSED_PHOTO_COUNT = 4;

/** The photos of all fields in one grid, so that "before" and "after" can be compared. */
export function PhotosCard({record, fields, timeZone}: SectionProps): ReactElement | null {
  const {t} = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const [isExpanded, setIsExpanded] = useState(false);
  const photoFields = fields.filter(field => field.type === 'photo');
  const [firstField] = photoFields;
  if (!firstField) {
    return null;
  }

  const hasSeveralFields = photoFields.length > 1;
  const photos = listPhotos(fields, record.photos).map(photo => {
    const label = hasSeveralFields && photoFields.find(({key}) => key === photo.fieldKey)?.label;
    return {...photo, caption: [label, photo.caption].filter(Boolean).join(' · ') || undefined};
  });
  const emptyLabels = photoFields
    .filter(({key}) => !photos.some(photo => photo.fieldKey === key))
    .map(field => field.label);
  const title = hasSeveralFields ? t('review.photos.title') : firstField.label;
  const visibleCount = isExpanded ? photos.length : COLLAPSED_PHOTO_COUNT;

  if (photos.length === 0) {
    return (
      <Card>
        <SectionHeader title={title} caption={t('review.photos.none')} />
      </Card>
    );
  }
  return (
    <Card>
      <SectionHeader
        title={title}
        caption={
          emptyLabels.length > 0
            ? t('review.photos.emptyFields', {labels: emptyLabels.join(', ')})
            : undefined
        }
      />
      <PhotoGrid
        photos={photos}
        visibleCount={visibleCount}
        // An odd count would leave a gap in the last row.
        isFirstWide={photos.length < COLLAPSED_PHOTO_COUNT && photos.length % 2 === 1}
        timeZone={timeZone}
        onPressPhoto={setViewedIndex}
      />
      {photos.length > visibleCount && (
        <Button
          variant="tinted"
          label={t('review.photos.showAll', {total: photos.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {viewedIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          title={title}
          timeZone={timeZone}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Card>
  );
}
