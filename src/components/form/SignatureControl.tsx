import Signature from 'lucide-react-native/icons/signature';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getInputName} from '../../domain/form/formErrors';
import {removePhoto, replaceSignature} from '../../domain/form/formPhotos';
import {getFieldPhotos} from '../../domain/form/formState';
import type {Field} from '../../types/api';
import type {FormPhoto} from '../../types/entities';
import {SignatureImage} from '../photos/SignatureImage';
import {Button, Row, useConfirm} from '../ui';
import {CaptureZone} from './CaptureZone';
import {FieldCard} from './FieldCard';
import {useFormEnvironment, useFormSelector} from './FormContext';
import {SignatureEditor} from './SignatureEditor';
import {useCardButtonStyle} from './useCardButtonStyle';
import {useInputError} from './useInputError';

export function SignatureControl({field}: {field: Field}): ReactElement {
  const buttonStyle = useCardButtonStyle();
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {store} = useFormEnvironment();
  const signature = useFormSelector(state => getFieldPhotos(state, field.key)[0]);
  const error = useInputError(getInputName(field.key), 'signature');
  const [isSigning, setIsSigning] = useState(false);

  // The strokes exist only in the pad, so an expired session must not close the form before it.
  useEffect(() => {
    if (isSigning) {
      let finishTask: () => void;
      store.trackTask(new Promise<void>(resolve => (finishTask = resolve)));
      return () => finishTask();
    }
  }, [store, isSigning]);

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
          <SignatureImage signature={signature} label={field.label} />
          <Row wrap>
            <Button
              variant="secondary"
              icon={Trash2}
              label={t('common.remove')}
              onPress={() => confirmRemoval(signature)}
              style={buttonStyle}
            />
            <Button
              variant="tinted"
              icon={Signature}
              label={t('form.signature.signAgain')}
              onPress={() => setIsSigning(true)}
              style={buttonStyle}
            />
          </Row>
        </>
      ) : (
        <CaptureZone
          icon={Signature}
          label={t('form.signature.sign')}
          isInvalid={error !== undefined}
          onPress={() => setIsSigning(true)}
        />
      )}
      {isSigning && (
        <SignatureEditor
          field={field}
          onClose={() => setIsSigning(false)}
          onStored={photo => {
            setIsSigning(false);
            store.update(state => replaceSignature(state, photo));
          }}
        />
      )}
    </FieldCard>
  );
}
