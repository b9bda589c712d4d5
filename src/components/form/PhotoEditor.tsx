import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {movePhoto, updatePhoto} from '../../domain/form/formPhotos';
import {MAX_LABEL_LENGTH} from '../../domain/limits';
import {createStylesHook} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText, Button, IconButton, Row, TextField} from '../ui';
import type {FormStore} from './formStore';

interface PhotoEditorProps {
  /** A prop, because an overlay renders outside the form's context. */
  store: FormStore;
  photo: FormPhoto;
  isFirst: boolean;
  isLast: boolean;
  onRemove: () => void;
}

/** The caption, order and removal of the photo in the viewer. */
export function PhotoEditor({
  store,
  photo,
  isFirst,
  isLast,
  onRemove,
}: PhotoEditorProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t('form.photo.caption')}
        placeholder={t('form.photo.captionPlaceholder')}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        value={photo.caption ?? ''}
        onChangeText={text =>
          store.update(state => updatePhoto(state, photo, {caption: text || undefined}))
        }
      />
      <Row wrap justify="space-between">
        <Button
          variant="dangerTinted"
          icon={Trash2}
          label={t('common.remove')}
          onPress={onRemove}
        />
        {!(isFirst && isLast) && (
          <Row style={styles.order}>
            <IconButton
              variant="plain"
              icon={ArrowLeft}
              label={t('form.photo.moveEarlier')}
              disabled={isFirst}
              onPress={() => store.update(state => movePhoto(state, photo, -1))}
            />
            <AppText variant="label">{t('form.photo.move')}</AppText>
            <IconButton
              variant="plain"
              icon={ArrowRight}
              label={t('form.photo.moveLater')}
              disabled={isLast}
              onPress={() => store.update(state => movePhoto(state, photo, 1))}
            />
          </Row>
        )}
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({radii, tones}) => ({
  order: {gap: 0, borderRadius: radii.button, backgroundColor: tones.neutral.background},
}));
