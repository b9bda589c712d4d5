import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Sheet,
  TextField,
  useErrorToast,
  useToast,
} from '../../../components/ui';
import {useGuardedClose} from '../../../components/useDiscardGuard';
import {isBlank} from '../../../domain/text';
import {usePlatform} from '../../../platform';

interface PostsSheetProps {
  initialText: string;
  /** Receives an empty string when the posts are cleared. */
  onApply: (text: string) => void;
  onClose: () => void;
}

export function PostsSheet({initialText, onApply, onClose}: PostsSheetProps): ReactElement {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const showToast = useToast();
  const showError = useErrorToast();
  const [text, setText] = useState(initialText);
  const closeAfterConfirmation = useGuardedClose(text !== initialText, onClose);

  function applyText(postsCsv: string): void {
    onApply(isBlank(postsCsv) ? '' : postsCsv);
    onClose();
  }

  async function pasteText(): Promise<void> {
    const pastedText = await clipboard.getText();
    if (isBlank(pastedText)) {
      showToast({tone: 'warning', title: t('catalogs.import.clipboardEmpty')});
    } else {
      applyText(pastedText);
    }
  }

  return (
    <Sheet
      visible
      title={t('alignment.posts.title')}
      onClose={closeAfterConfirmation}
      footer={
        <ButtonRow>
          {text !== '' && (
            <Button variant="secondary" label={t('common.clear')} onPress={() => setText('')} />
          )}
          <Button label={t('common.apply')} onPress={() => applyText(text)} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{t('alignment.posts.instructions')}</AppText>
      <Button
        variant="tinted"
        icon={ClipboardPaste}
        label={t('catalogs.import.paste')}
        onPress={() => pasteText().catch(showError)}
      />
      <TextField
        label={t('alignment.posts.columns')}
        hint={t('alignment.posts.hint')}
        placeholder={'12+000, 19.4301, -99.1302\n13+000, 19.4388, -99.1335'}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
