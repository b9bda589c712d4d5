import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhotoImage} from '../../components/photos/PhotoImage';
import {PhotoViewer} from '../../components/photos/PhotoViewer';
import {AppText, Badge, Touchable} from '../../components/ui';
import {findPhotoDifference} from '../../domain/recordDifferences';
import {createStylesHook} from '../../theme';
import type {Field} from '../../types/api';
import type {ProjectRecord} from '../../types/entities';

interface ComparedPhotosProps {
  field: Field;
  record: ProjectRecord;
  otherRecord: ProjectRecord;
  timeZone: string;
}

/** One copy's photos of a field. Those that differ in the other copy are marked. */
export function ComparedPhotos({
  field,
  record,
  otherRecord,
  timeZone,
}: ComparedPhotosProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const photos = record.photos.filter(photo => photo.fieldKey === field.key);
  return (
    <>
      {photos.map((photo, index) => {
        const difference = findPhotoDifference(photo, otherRecord.photos);
        const mark = difference && t(`review.conflict.photoDifference.${difference}`);
        const position = t('photos.position', {number: index + 1, total: photos.length});
        return (
          <Touchable
            key={photo.id}
            aria-label={[position, mark, photo.caption].filter(Boolean).join(', ')}
            onPress={() => setViewedIndex(index)}
            style={styles.tile}
          >
            <PhotoImage
              photo={photo}
              resizeMode={field.type === 'signature' ? 'contain' : 'cover'}
              style={[styles.image, mark !== undefined && styles.markedImage]}
            />
            {mark !== undefined && (
              <View style={styles.mark}>
                <Badge tone="warning" label={mark} />
              </View>
            )}
            {Boolean(photo.caption) && <AppText variant="caption">{photo.caption}</AppText>}
          </Touchable>
        );
      })}
      {viewedIndex !== undefined && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          title={field.label}
          timeZone={timeZone}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({radii, spacing, tones}) => ({
  tile: {gap: spacing.xs},
  image: {aspectRatio: 4 / 3, borderRadius: radii.badge},
  markedImage: {borderWidth: 3, borderColor: tones.warning.solid},
  mark: {position: 'absolute', top: spacing.sm, left: spacing.sm, maxWidth: '90%'},
}));
