import Eraser from 'lucide-react-native/icons/eraser';
import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getInputName} from '../../domain/form/formErrors';
import {removePhoto, replaceSignature} from '../../domain/form/formPhotos';
import {getFieldPhotos} from '../../domain/form/formState';
import {translateError} from '../../i18n';
import {usePlatform, type SignaturePadHandle} from '../../platform';
import {selectUser, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {Field} from '../../types/api';
import type {FormPhoto} from '../../types/entities';
import {PhotoImage} from '../photos/PhotoImage';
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
import {CaptureZone} from './CaptureZone';
import {FieldCard} from './FieldCard';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {storeSignature} from './photoCapture';
import {useInputError} from './useInputError';

export function SignatureControl({field}: {field: Field}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {store} = useFormEnvironment();
  const signature = useFormSelector(state => getFieldPhotos(state, field.key)[0]);
  const error = useInputError(getInputName(field.key), 'signature');
  const [isSigning, setIsSigning] = useState(false);

  async function confirmRemoval(photo: FormPhoto) {
    const isConfirmed = await confirm({
      destructive: true,
      icon: Trash2,
      title: t('form.signature.removeTitle'),
      confirmLabel: t('common.remove'),
    });
    if (isConfirmed) {
      store.update(state => removePhoto(state, photo));
    }
  }

  return (
    <FieldCard field={field} error={error}>
      {signature ? (
        <>
          <View accessible role="img" aria-label={t('form.signature.image', {label: field.label})}>
            <PhotoImage
              photo={signature}
              rendition="full"
              resizeMode="contain"
              style={[styles.paper, styles.preview]}
            />
          </View>
          <ButtonRow>
            <Button
              variant="secondary"
              icon={Trash2}
              label={t('common.remove')}
              onPress={() => confirmRemoval(signature)}
            />
            <Button
              variant="tinted"
              icon={Signature}
              label={t('form.signature.signAgain')}
              onPress={() => setIsSigning(true)}
            />
          </ButtonRow>
        </>
      ) : (
        <CaptureZone
          icon={Signature}
          label={t('form.signature.sign')}
          isInvalid={error !== undefined}
          onPress={() => setIsSigning(true)}
        />
      )}
      <Overlay
        visible={isSigning}
        placement="fullScreen"
        label={field.label}
        onClose={() => setIsSigning(false)}
      >
        <SignatureEditor
          field={field}
          onClose={() => setIsSigning(false)}
          onStored={photo => {
            setIsSigning(false);
            store.update(state => replaceSignature(state, photo));
          }}
        />
      </Overlay>
    </FieldCard>
  );
}

interface SignatureEditorProps {
  field: Field;
  onStored: (signature: FormPhoto) => void;
  onClose: () => void;
}

/** Has no scroll view, which would take the vertical strokes from the pad. */
function SignatureEditor({field, onStored, onClose}: SignatureEditorProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const services = usePlatform();
  const userId = useAppSelector(state => selectUser(state)?.id ?? '');
  const padRef = useRef<SignaturePadHandle>(null);
  const [error, setError] = useState<string>();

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
          onPress={() => padRef.current?.clear()}
        />
        <Button size="large" label={t('common.done')} onPress={saveSignature} />
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <TopBar title={field.label} onClose={onClose} />
      <Stack fill gap="md" justify="center" style={styles.editor}>
        <services.SignaturePad
          ref={padRef}
          accessibilityLabel={t('form.signature.pad')}
          onStrokeEnd={() => setError(undefined)}
          style={[styles.paper, styles.pad]}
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
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  preview: {height: 132},
  editor: {padding: spacing.gutter},
  pad: {height: 240},
}));
