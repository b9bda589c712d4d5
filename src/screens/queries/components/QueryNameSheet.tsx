import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {NameSheet} from '../../../components/editors/NameSheet';
import {selectSavedQueries, useAppSelector} from '../../../redux';
import type {SavedQuery} from '../../../types/api';

interface QueryNameSheetProps {
  projectId: string;
  /** The query to rename. Absent for a new one. */
  query?: SavedQuery;
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function QueryNameSheet({
  projectId,
  query,
  ...sheetProps
}: QueryNameSheetProps): ReactElement {
  const {t} = useTranslation();
  const queries = useAppSelector(state => selectSavedQueries(state, projectId));
  return (
    <NameSheet
      title={t(query ? 'queries.saved.rename' : 'queries.saved.save')}
      label={t('queries.saved.name')}
      submitLabel={t('common.save')}
      initialName={query?.name}
      otherNames={queries.filter(({id}) => id !== query?.id).map(({name}) => name)}
      duplicateMessage={t('queries.saved.duplicateName')}
      {...sheetProps}
    />
  );
}
