import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isBlank} from '../../domain/text';
import {usePlatform} from '../../platform';
import {Button, useErrorToast, useToast} from '../ui';

/** Reads the clipboard without a text input, which is slow to lay out thousands of lines. */
export function PasteButton({onPaste}: {onPaste: (text: string) => void}): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const showToast = useToast();
  const showError = useErrorToast();

  async function pasteText() {
    const text = await clipboard.getText();
    if (isBlank(text)) {
      showToast({tone: 'warning', title: t('catalogs.import.clipboardEmpty')});
    } else {
      onPaste(text);
    }
  }

  return (
    <Button
      variant="tinted"
      icon={ClipboardPaste}
      label={t('catalogs.import.paste')}
      onPress={() => pasteText().catch(showError)}
    />
  );
}
