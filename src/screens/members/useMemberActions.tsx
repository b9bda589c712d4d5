import Smartphone from 'lucide-react-native/icons/smartphone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useTranslation} from 'react-i18next';
import {MemberSyncStatus} from '../../components/members/MemberSyncStatus';
import {useLastAdministratorAlert} from '../../components/members/useLastAdministratorAlert';
import {Banner, ListRow, useConfirm, useErrorToast, useToast} from '../../components/ui';
import {getMemberName, isLastAdministrator} from '../../domain/memberships';
import {
  changeRole,
  inviteMember,
  removeMember,
  resendInvitation,
  selectMembers,
  useAppDispatch,
  useAppSelector,
} from '../../redux';
import type {Membership, Role} from '../../types/api';

interface MemberActions {
  changeMemberRole(role: Role): Promise<void>;
  removeActiveMember(): Promise<void>;
  sendInvitationAgain(): Promise<void>;
  cancelInvitation(): Promise<void>;
}

/** What an administrator can do to one membership, with confirmations and feedback. */
export function useMemberActions(membership: Membership, isSelf: boolean): MemberActions {
  const {id, projectId, invitedEmail: email, pendingCount = 0} = membership;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const alertLastAdministrator = useLastAdministratorAlert();
  const memberships = useAppSelector(state => selectMembers(state, projectId));
  const name = getMemberName(membership);

  const reportOutcome = (request: Promise<unknown>, title: string) =>
    request.then(() => showToast({title}), showError);

  const confirmSelfDemotion = () =>
    confirm({
      title: t('members.demoteSelfTitle'),
      message: t('members.demoteSelfMessage'),
      confirmLabel: t('members.changeRole'),
      destructive: true,
    });

  async function changeMemberRole(role: Role): Promise<void> {
    if (role === membership.role) {
      return;
    }
    if (isLastAdministrator(memberships, id)) {
      await alertLastAdministrator();
    } else if (!isSelf || (await confirmSelfDemotion())) {
      const title = t('members.roleChanged', {role: t(`common.role.${role}`)});
      await reportOutcome(dispatch(changeRole(id, role)), title);
    }
  }

  async function removeActiveMember(): Promise<void> {
    const isConfirmed = await confirm({
      icon: UserMinus,
      title: t('members.remove.title', {name}),
      message: t('members.remove.message'),
      children: (
        <>
          <ListRow
            icon={Smartphone}
            tone="neutral"
            title={t('members.remove.device')}
            subtitle={<MemberSyncStatus membership={membership} />}
          />
          {pendingCount > 0 && (
            <Banner tone="warning" message={t('members.remove.pending', {count: pendingCount})} />
          )}
        </>
      ),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isConfirmed) {
      await reportOutcome(dispatch(removeMember(id)), t('members.remove.done', {name}));
    }
  }

  function sendInvitationAgain(): Promise<void> {
    const request =
      membership.status === 'invited'
        ? dispatch(resendInvitation(id))
        : dispatch(inviteMember(projectId, {email, role: membership.role}));
    return reportOutcome(request, t('members.invite.sent'));
  }

  return {
    changeMemberRole,
    removeActiveMember,
    sendInvitationAgain,
    cancelInvitation: () =>
      reportOutcome(dispatch(removeMember(id)), t('members.invite.cancelled')),
  };
}
