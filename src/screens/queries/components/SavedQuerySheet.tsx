import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFilterDescriptions} from '../../../components/filters/useFilterDescriptions';
import {
  EmptyState,
  IconButton,
  ListRow,
  ListSheet,
  Row,
  Sheet,
  Stack,
  useConfirm,
  useErrorToast,
} from '../../../components/ui';
import {
  deleteSavedQuery,
  saveQuery,
  selectSavedQueries,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';
import type {SavedQuery} from '../../../types/api';
import {QueryNameSheet} from './QueryNameSheet';

interface SavedQuerySheetProps {
  projectId: string;
  onSelect: (query: SavedQuery) => void;
  onClose: () => void;
}

export function SavedQuerySheet({
  projectId,
  onSelect,
  onClose,
}: SavedQuerySheetProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const {describeFilters} = useFilterDescriptions(projectId);
  const queries = useAppSelector(state => selectSavedQueries(state, projectId));
  const [renamedQuery, setRenamedQuery] = useState<SavedQuery>();

  async function deleteQuery({id, name}: SavedQuery) {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('queries.saved.deleteTitle', {name}),
      message: t('queries.saved.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteSavedQuery(id)).catch(showError);
    }
  }

  if (queries.length === 0) {
    return (
      <Sheet visible title={t('queries.saved.title')} onClose={onClose}>
        <EmptyState
          icon={Bookmark}
          title={t('queries.saved.emptyTitle')}
          message={t('queries.saved.emptyMessage')}
        />
      </Sheet>
    );
  }
  return (
    <>
      <ListSheet
        visible
        title={t('queries.saved.title')}
        subtitle={t('queries.saved.audience')}
        items={queries}
        getKey={query => query.id}
        renderItem={query => (
          <Row gap="xxs">
            <Stack fill>
              <ListRow
                title={query.name}
                subtitle={describeFilters(query.filters)}
                trailing={null}
                onPress={() => onSelect(query)}
              />
            </Stack>
            <IconButton
              variant="plain"
              icon={Pencil}
              label={`${t('queries.saved.rename')}: ${query.name}`}
              onPress={() => setRenamedQuery(query)}
            />
            <IconButton
              variant="plain"
              icon={Trash}
              label={`${t('common.delete')}: ${query.name}`}
              onPress={() => deleteQuery(query)}
            />
          </Row>
        )}
        onClose={onClose}
      />
      {renamedQuery && (
        <QueryNameSheet
          projectId={projectId}
          query={renamedQuery}
          onSubmit={name => dispatch(saveQuery(renamedQuery.id, {...renamedQuery, name}))}
          onClose={() => setRenamedQuery(undefined)}
        />
      )}
    </>
  );
}
