import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, SkeletonList} from '../../../components/ui';
import {
  selectHasLoadedProjects,
  selectSyncSummary,
  selectUser,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';

interface ProjectListPlaceholderProps {
  isFiltered: boolean;
  onCreate: () => void;
}

/** Tells apart the reasons for an empty list: no match, loading, failed and none yet. */
export function ProjectListPlaceholder({
  isFiltered,
  onCreate,
}: ProjectListPlaceholderProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(state => selectUser(state)?.email);
  const hasLoaded = useAppSelector(selectHasLoadedProjects);
  const {isOnline, isSyncing, errorCode} = useAppSelector(state => selectSyncSummary(state));

  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.noMatchTitle')}
        message={t('common.noMatchMessage')}
      />
    );
  }
  if (hasLoaded) {
    return (
      <EmptyState
        icon={Route}
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage', {email})}
        action={{label: t('projects.emptyAction'), icon: Plus, onPress: onCreate}}
      />
    );
  }
  if (isSyncing || (isOnline && !errorCode)) {
    return <SkeletonList rowCount={3} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('projects.notLoadedTitle')}
      message={t(`errors.${errorCode ?? 'offline'}`)}
      action={{label: t('common.retry'), onPress: () => dispatch(syncNow())}}
    />
  );
}
