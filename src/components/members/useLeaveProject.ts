import {useNavigation} from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import {useTranslation} from 'react-i18next';
import {isLastAdministrator} from '../../domain/memberships';
import {
  removeMember,
  selectMembers,
  selectProject,
  selectSyncSummary,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import {useConfirm, useErrorToast, useToast} from '../ui';
import {useLastAdministratorAlert} from './useLastAdministratorAlert';

/** Returns a function that ends the user's own membership, after a confirmation. */
export function useLeaveProject(projectId: string): () => Promise<void> {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const alertLastAdministrator = useLastAdministratorAlert();
  const membershipId = useAppSelector(state => selectProject(state, projectId)?.membershipId);
  const memberships = useAppSelector(state => selectMembers(state, projectId));
  const pendingCount = useAppSelector(
    state => selectSyncSummary(state, projectId).pendingItemCount,
  );

  return async () => {
    // A project without a membership id has not been synced, so its creator is its only member.
    if (membershipId === undefined || isLastAdministrator(memberships, membershipId)) {
      await alertLastAdministrator();
      return;
    }
    const warning = pendingCount > 0 ? t('members.leave.pending', {count: pendingCount}) : '';
    const isConfirmed = await confirm({
      icon: LogOut,
      title: t('members.leave.title'),
      message: `${warning} ${t('members.leave.message')}`.trim(),
      confirmLabel: t('members.leave.confirm'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await dispatch(removeMember(membershipId));
      navigation.navigate('ProjectList', undefined, {pop: true});
      showToast({title: t('members.leave.done')});
    } catch (error) {
      showError(error);
    }
  };
}
