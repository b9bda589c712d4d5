import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n';
import {selectTemplateVersions, useAppSelector} from '../../redux';
import type {Template} from '../../types/api';
import {SectionHeader, Sheet, Stack} from '../ui';
import {FieldChangeList} from './FieldChangeList';

interface VersionHistorySheetProps {
  template: Template;
  onClose: () => void;
}

/** Lists what each version changed, newest first. Mount it to show it. */
export function VersionHistorySheet({template, onClose}: VersionHistorySheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const versions = useAppSelector(state => selectTemplateVersions(state, template.projectId))
    .filter(version => version.templateId === template.id)
    .reverse();
  return (
    <Sheet visible title={t('templates.menu.history')} subtitle={template.name} onClose={onClose}>
      {versions.map(({id, version, publishedAt, fields}, index) => (
        <Stack key={id}>
          <SectionHeader
            title={t('templates.version', {version})}
            caption={formatDateTime(publishedAt)}
          />
          <FieldChangeList previousFields={versions[index + 1]?.fields ?? []} fields={fields} />
        </Stack>
      ))}
    </Sheet>
  );
}
