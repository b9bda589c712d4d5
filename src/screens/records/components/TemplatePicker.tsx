import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components/ui';
import type {Template} from '../../../types/api';

interface TemplatePickerProps {
  visible: boolean;
  templates: Template[];
  onSelect: (templateId: string) => void;
  onClose: () => void;
}

export function TemplatePicker({
  visible,
  templates,
  onSelect,
  onClose,
}: TemplatePickerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ActionSheet
      visible={visible}
      title={t('records.chooseTemplate')}
      actions={templates.map(template => ({
        icon: ClipboardPlus,
        label: template.name,
        onPress: () => onSelect(template.id),
      }))}
      onClose={onClose}
    />
  );
}
