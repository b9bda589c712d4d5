import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PasteButton} from '../../../components/editors/PasteButton';
import {AppText, Button, ButtonRow, Sheet, TextField} from '../../../components/ui';
import {useGuardedClose} from '../../../components/useDiscardGuard';
import {isBlank} from '../../../domain/text';

interface PostsSheetProps {
  initialText: string;
  /** Receives an empty string when the posts are cleared. */
  onApply: (text: string) => void;
  onClose: () => void;
}

export function PostsSheet({initialText, onApply, onClose}: PostsSheetProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState(initialText);
  const closeAfterConfirmation = useGuardedClose(text !== initialText, onClose);

  function applyText(postsCsv: string): void {
    onApply(isBlank(postsCsv) ? '' : postsCsv);
    onClose();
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
      <PasteButton onPaste={applyText} />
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
