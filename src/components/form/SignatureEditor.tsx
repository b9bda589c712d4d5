import Eraser from 'lucide-react-native/icons/eraser';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {translateError} from '../../i18n';
import {usePlatform, type SignaturePadHandle} from '../../platform';
import {selectUser, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {Field} from '../../types/api';
import type {FormPhoto} from '../../types/entities';
import {
  AppText,
  Button,
  ButtonRow,
  FieldMessage,
  Footer,
  Overlay,
  Screen,
  Stack,
  TopBar,
  useConfirm,
} from '../ui';
import {storeSignature} from './photoCapture';

interface SignatureEditorProps {
  field: Field;
  onStored: (signature: FormPhoto) => void;
  onClose: () => void;
}

/**
 * Covers the screen while it is mounted. It has no scroll view, which would take the vertical
 * strokes from the pad.
 */
export function SignatureEditor({field, onStored, onClose}: SignatureEditorProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const services = usePlatform();
  const confirm = useConfirm();
  const userId = useAppSelector(state => selectUser(state)?.id ?? '');
  const padRef = useRef<SignaturePadHandle>(null);
  const [hasStrokes, setHasStrokes] = useState(false);
  const [error, setError] = useState<string>();

  async function requestClose() {
    const isConfirmed =
      !hasStrokes ||
      (await confirm({
        destructive: true,
        title: t('form.signature.discardTitle'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
      }));
    if (isConfirmed) {
      onClose();
    }
  }

  function clearPad() {
    padRef.current?.clear();
    setHasStrokes(false);
  }

  async function saveSignature() {
    try {
      const pngBase64 = await padRef.current?.readPngBase64();
      if (pngBase64) {
        onStored(await storeSignature(services, userId, field.key, pngBase64));
      } else {
        setError(t('form.signature.empty'));
      }
    } catch (saveError) {
      setError(translateError(t, saveError));
    }
  }

  const footer = (
    <Footer>
      <ButtonRow>
        <Button
          variant="secondary"
          size="large"
          icon={Eraser}
          label={t('common.clear')}
          onPress={clearPad}
        />
        <Button size="large" label={t('common.done')} onPress={saveSignature} />
      </ButtonRow>
    </Footer>
  );

  return (
    <Overlay visible placement="fullScreen" label={field.label} onClose={requestClose}>
      <Screen footer={footer}>
        <TopBar title={field.label} onClose={requestClose} />
        <Stack fill gap="md" justify="center" style={styles.editor}>
          <services.SignaturePad
            ref={padRef}
            accessibilityLabel={t('form.signature.pad')}
            onStrokeEnd={() => {
              setHasStrokes(true);
              setError(undefined);
            }}
            style={styles.pad}
          />
          {error === undefined ? (
            <AppText variant="bodyLarge" color="textSecondary" align="center">
              {t('form.signature.hint')}
            </AppText>
          ) : (
            <FieldMessage message={error} />
          )}
        </Stack>
      </Screen>
    </Overlay>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  editor: {padding: spacing.gutter},
  pad: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
