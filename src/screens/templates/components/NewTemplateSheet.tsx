import FilePlus from 'lucide-react-native/icons/file-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../../components/ui';
import type {Starter} from '../useStarterTemplates';
import {StarterList} from './StarterList';

interface NewTemplateSheetProps {
  visible: boolean;
  starters: readonly Starter[];
  onSelectBlank: () => void;
  onClose: () => void;
}

/** Stays open after a starter is added, since a contract usually needs several. */
export function NewTemplateSheet({
  visible,
  starters,
  onSelectBlank,
  onClose,
}: NewTemplateSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t('templates.create')}
      onClose={onClose}
      footer={
        <Button size="large" icon={FilePlus} label={t('templates.blank')} onPress={onSelectBlank} />
      }
    >
      <StarterList starters={starters} />
    </Sheet>
  );
}
