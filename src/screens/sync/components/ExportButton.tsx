import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, useErrorToast} from '../../../components/ui';
import {exportPendingWork, useAppDispatch} from '../../../redux';

interface ExportButtonProps {
  projectId: string;
  /** Tells the buttons apart in a list that covers several projects. */
  projectName?: string;
}

export function ExportButton({projectId, projectName}: ExportButtonProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportWork(): Promise<void> {
    setIsExporting(true);
    await dispatch(exportPendingWork(projectId)).catch(showError);
    setIsExporting(false);
  }

  return (
    <Button
      variant="tinted"
      icon={Share}
      label={projectName ? `${t('sync.export')}: ${projectName}` : t('sync.export')}
      loading={isExporting}
      onPress={exportWork}
    />
  );
}
