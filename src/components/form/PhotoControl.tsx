import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getInputName} from '../../domain/form/formErrors';
import {getRemainingPhotoCount, removePhoto} from '../../domain/form/formPhotos';
import {getPhotoCountRange} from '../../domain/recordValidation';
import type {Field} from '../../types/api';
import type {FormPhoto} from '../../types/entities';
import {PhotoGrid} from '../photos/PhotoGrid';
import {PhotoViewer} from '../photos/PhotoViewer';
import {AppText, Badge, Banner, Button, Row, useConfirm} from '../ui';
import {CaptureZone} from './CaptureZone';
import {FieldCard} from './FieldCard';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {PermissionBanner} from './PermissionBanner';
import {PhotoEditor} from './PhotoEditor';
import {useCaptureAccess} from './useCaptureAccess';
import {useCardButtonStyle} from './useCardButtonStyle';
import {useInputError} from './useInputError';
import {usePhotoCapture} from './usePhotoCapture';
import {useProjectTimeZone} from './useProjectTimeZone';

export function PhotoControl({field}: {field: Field}): ReactElement {
  const buttonStyle = useCardButtonStyle();
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {store} = useFormEnvironment();
  const {isDenied} = useCaptureAccess();
  const timeZone = useProjectTimeZone();
  const {processingCount, failure, addPhotos} = usePhotoCapture(field);
  const recordPhotos = useFormSelector(state => state.form.photos);
  const isFull = useFormSelector(state => getRemainingPhotoCount(state, field) === 0);
  // One banner per form is enough, and a coordinates field already has one.
  const ownsLocationBanner = useFormSelector(
    ({fields}) =>
      !fields.some(({type}) => type === 'coordinates') &&
      fields.find(({type}) => type === 'photo') === field,
  );
  const error = useInputError(getInputName(field.key), 'photo');
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  async function confirmRemoval(photo: FormPhoto) {
    const isConfirmed = await confirm({
      destructive: true,
      icon: Trash2,
      title: t('form.photo.removeTitle'),
      message: t('form.photo.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      setViewedIndex(null);
      store.update(state => removePhoto(state, photo));
    }
  }

  const photos = recordPhotos.filter(photo => photo.fieldKey === field.key);
  const {min, max} = getPhotoCountRange(field);
  const isEmpty = photos.length + processingCount === 0;
  const isComplete = photos.length >= min;
  const countBadge = photos.length > 0 && (
    <Badge
      tone={isComplete ? 'success' : 'warning'}
      icon={isComplete ? Check : undefined}
      label={t(isComplete ? 'form.photo.countOfMax' : 'form.photo.countOfMin', {
        number: photos.length,
        min,
        max,
      })}
    />
  );

  return (
    <FieldCard field={{...field, required: min > 0}} accessory={countBadge} error={error}>
      <PermissionBanner permission="camera" message={t('form.photo.deniedMessage')} />
      {ownsLocationBanner && (
        <PermissionBanner permission="location" message={t('form.photo.noLocationMessage')} />
      )}
      {!isEmpty && (
        <>
          <PhotoGrid
            photos={photos}
            processingCount={processingCount}
            timeZone={timeZone}
            onPressPhoto={setViewedIndex}
          />
          <AppText color="textSecondary">{t('form.photo.editHint')}</AppText>
        </>
      )}
      {failure !== undefined && <Banner tone="danger" message={failure} />}
      {isFull && <AppText color="textSecondary">{t('form.photo.limitReached')}</AppText>}
      {!isFull && isEmpty && (
        <>
          <CaptureZone
            icon={isDenied.camera ? Images : Camera}
            label={t(isDenied.camera ? 'form.photo.choose' : 'form.photo.take')}
            hint={min > 0 ? t('form.photo.minCount', {count: min}) : undefined}
            isInvalid={error !== undefined}
            onPress={() => addPhotos(isDenied.camera ? 'gallery' : 'camera')}
          />
          {!isDenied.camera && (
            <Button
              variant="secondary"
              icon={Images}
              label={t('form.photo.choose')}
              onPress={() => addPhotos('gallery')}
            />
          )}
        </>
      )}
      {!isFull && !isEmpty && (
        <Row wrap>
          <Button
            variant="secondary"
            icon={Images}
            label={t('form.photo.gallery')}
            onPress={() => addPhotos('gallery')}
            style={buttonStyle}
          />
          {!isDenied.camera && (
            <Button
              variant="tinted"
              icon={Camera}
              label={t('form.photo.take')}
              onPress={() => addPhotos('camera')}
              style={buttonStyle}
            />
          )}
        </Row>
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          title={field.label}
          photos={photos}
          initialIndex={viewedIndex}
          timeZone={timeZone}
          onClose={() => setViewedIndex(null)}
          renderControls={(photo, index) => (
            <PhotoEditor
              store={store}
              photo={photo}
              isFirst={index === 0}
              isLast={index === photos.length - 1}
              onRemove={() => confirmRemoval(photo)}
            />
          )}
        />
      )}
    </FieldCard>
  );
}
