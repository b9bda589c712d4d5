import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PhotoGrid} from '../../../components/photos/PhotoGrid';
import {PhotoImage} from '../../../components/photos/PhotoImage';
import {PhotoViewer} from '../../../components/photos/PhotoViewer';
import {AppText, Card, SectionHeader} from '../../../components/ui';
import {createStylesHook} from '../../../theme';
import type {Field} from '../../../types/api';
import type {ProjectRecord} from '../../../types/entities';

interface FieldCardProps {
  record: ProjectRecord;
  field: Field;
}

export function PhotoCard({
  record,
  field,
  timeZone,
}: FieldCardProps & {timeZone: string}): ReactElement {
  const {t} = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number>();
  const photos = record.photos.filter(photo => photo.fieldKey === field.key);
  const countText =
    photos.length > 0 ? t('records.photoCount', {count: photos.length}) : t('review.noPhotos');
  return (
    <Card>
      <SectionHeader
        title={field.label}
        action={
          <AppText variant="bodyStrong" color="textSecondary">
            {countText}
          </AppText>
        }
      />
      {photos.length > 0 && (
        <PhotoGrid photos={photos} timeZone={timeZone} onPressPhoto={setViewedIndex} />
      )}
      {viewedIndex !== undefined && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          title={field.label}
          timeZone={timeZone}
          onClose={() => setViewedIndex(undefined)}
        />
      )}
    </Card>
  );
}

export function SignatureCard({record, field}: FieldCardProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const signature = record.photos.find(photo => photo.fieldKey === field.key);
  return (
    <Card>
      <SectionHeader title={field.label} caption={signature ? undefined : t('review.notSigned')} />
      {signature && (
        <View accessible role="img" aria-label={t('form.signature.image', {label: field.label})}>
          <PhotoImage
            photo={signature}
            rendition="full"
            resizeMode="contain"
            style={[styles.signature, signature.uploadState === 'uploaded' && styles.paper]}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({colors, radii}) => ({
  signature: {height: 140, borderRadius: radii.input, borderWidth: 1, borderColor: colors.divider},
  paper: {backgroundColor: colors.paper},
}));
