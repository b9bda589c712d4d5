import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow, useErrorToast} from '../../../components/ui';
import {exportPendingWork, useAppDispatch} from '../../../redux';
import {useTheme} from '../../../theme';

interface ExportRowProps {
  projectId: string;
  /** Tells the rows apart in a list that covers several projects. */
  projectName?: string;
}

export function ExportRow({projectId, projectName}: ExportRowProps): ReactElement {
  const {colors} = useTheme();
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
    <ListRow
      icon={Share}
      title={t('sync.export')}
      subtitle={projectName ?? t('sync.exportDescription')}
      aria-label={projectName ? `${t('sync.export')}: ${projectName}` : t('sync.export')}
      trailing={isExporting ? <ActivityIndicator aria-hidden color={colors.accent} /> : undefined}
      disabled={isExporting}
      onPress={exportWork}
    />
  );
}
