import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ReturnCommentBanner} from '../../components/records/ReturnCommentBanner';
import {Banner} from '../../components/ui';
import {translateError} from '../../i18n';
import type {ProjectRecord} from '../../types/entities';

/** Why a record came back to its author: a supervisor's comment or the server's rejection. */
export function RecordNotices({record}: {record: ProjectRecord}): ReactElement {
  const {t} = useTranslation();
  const {syncError} = record;
  return (
    <>
      {syncError && (
        <Banner
          tone="danger"
          title={t('form.rejected.title')}
          message={
            syncError.fieldErrors?.length
              ? t('form.rejected.message')
              : translateError(t, syncError)
          }
        />
      )}
      <ReturnCommentBanner record={record} />
    </>
  );
}
