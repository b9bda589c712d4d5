import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProjectRecord} from '../../types/entities';
import {Banner} from '../ui';

/** The supervisor's comment, while the record is returned. */
export function ReturnCommentBanner({record}: {record: ProjectRecord}): ReactElement | null {
  const {t} = useTranslation();
  const {status, returnComment, reviewerName: name} = record;
  if (status !== 'returned' || returnComment === undefined) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={Undo2}
      title={name ? t('form.returned.titleBy', {name}) : t('form.returned.title')}
      message={returnComment}
    />
  );
}
