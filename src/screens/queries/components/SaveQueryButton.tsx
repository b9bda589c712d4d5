import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {ActionSheet, IconButton, useErrorToast, useToast} from '../../../components/ui';
import {saveQuery, selectSavedQuery, useAppDispatch, useAppSelector} from '../../../redux';
import type {DraftProps} from './draftProps';
import {QueryNameSheet} from './QueryNameSheet';

/** Saves the filters as they are, so a relative date stays relative. */
export function SaveQueryButton({projectId, draft, onChange}: DraftProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showError = useErrorToast();
  const savedQuery = useAppSelector(state => selectSavedQuery(state, draft.savedQueryId ?? ''));
  const [openSheet, setOpenSheet] = useState<'choice' | 'name'>();
  const closeSheet = () => setOpenSheet(undefined);

  async function saveDraft(id: string, name: string) {
    await dispatch(saveQuery(id, {projectId, name, filters: draft.filters}));
    onChange({...draft, savedQueryId: id});
    showToast({title: t('queries.saved.done'), message: name});
  }

  return (
    <>
      <IconButton
        variant="tinted"
        icon={BookmarkPlus}
        label={t('queries.saved.save')}
        onPress={() => setOpenSheet(savedQuery ? 'choice' : 'name')}
      />
      <ActionSheet
        visible={openSheet === 'choice'}
        title={t('queries.saved.save')}
        actions={[
          savedQuery && {
            icon: BookmarkCheck,
            label: t('queries.saved.update', {name: savedQuery.name}),
            onPress: () => saveDraft(savedQuery.id, savedQuery.name).catch(showError),
          },
          {
            icon: BookmarkPlus,
            label: t('queries.saved.saveAsNew'),
            onPress: () => setOpenSheet('name'),
          },
        ]}
        onClose={closeSheet}
      />
      {openSheet === 'name' && (
        <QueryNameSheet
          projectId={projectId}
          onSubmit={name => saveDraft(createUuid(), name)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
