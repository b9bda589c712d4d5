import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {VersionHistorySheet} from '../../../components/editors/VersionHistorySheet';
import {Banner, useErrorToast} from '../../../components/ui';
import {dismissPublishNotice, selectTemplate, useAppDispatch, useAppSelector} from '../../../redux';
import type {PublishNotice} from '../../../types/entities';

/** Stays until its user has seen what their version replaced. */
export function PublishNoticeBanner({notice}: {notice: PublishNotice}): ReactElement | null {
  const {templateId, version, supersededVersion} = notice;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const template = useAppSelector(state => selectTemplate(state, templateId));
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  if (!template) {
    return null;
  }

  function closeHistory() {
    setIsHistoryOpen(false);
    dispatch(dismissPublishNotice(templateId)).catch(showError);
  }

  return (
    <>
      <Banner
        tone="warning"
        title={t('templates.superseded.title', {name: template.name})}
        message={t('templates.superseded.message', {version, supersededVersion})}
        action={{label: t('templates.superseded.action'), onPress: () => setIsHistoryOpen(true)}}
      />
      {isHistoryOpen && <VersionHistorySheet template={template} onClose={closeHistory} />}
    </>
  );
}
