import LogOut from 'lucide-react-native/icons/log-out';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MemberSyncStatus} from '../../../components/members/MemberSyncStatus';
import {useLeaveProject} from '../../../components/members/useLeaveProject';
import {
  ActionSheet,
  AppText,
  Avatar,
  ListRow,
  OptionSheet,
  type SheetAction,
} from '../../../components/ui';
import {getMemberName} from '../../../domain/memberships';
import {selectUser, useAppSelector} from '../../../redux';
import type {Membership, MembershipStatus} from '../../../types/api';
import {getRoleOptions} from '../roleOptions';
import {useMemberActions} from '../useMemberActions';

export function MemberRow({membership}: {membership: Membership}): ReactElement {
  const {status, role, invitedEmail} = membership;
  const {t} = useTranslation();
  const isSelf = useAppSelector(state => selectUser(state)?.id === membership.userId);
  const actions = useMemberActions(membership, isSelf);
  const leaveProject = useLeaveProject(membership.projectId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'role' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const name = getMemberName(membership);

  const roleAction = {
    label: t('members.changeRole'),
    icon: UserCog,
    onPress: () => setOpenSheet('role'),
  };
  const removalAction = isSelf
    ? {label: t('projects.menu.leave'), icon: LogOut, onPress: leaveProject}
    : {label: t('members.remove.action'), icon: UserMinus, onPress: actions.removeActiveMember};
  const actionsByStatus: Record<MembershipStatus, SheetAction[]> = {
    active: [roleAction, {...removalAction, destructive: true}],
    invited: [
      {label: t('members.invite.resend'), icon: Send, onPress: actions.sendInvitationAgain},
      roleAction,
      {
        label: t('members.invite.cancel'),
        icon: MailX,
        destructive: true,
        onPress: actions.cancelInvitation,
      },
    ],
    removed: [{label: t('members.invite.again'), icon: Send, onPress: actions.sendInvitationAgain}],
  };

  return (
    <>
      <ListRow
        title={isSelf ? t('members.self', {name}) : name}
        leading={<Avatar name={name} muted={status !== 'active'} />}
        subtitle={
          <>
            <AppText variant="bodyStrong" color={status === 'active' ? 'accent' : 'textSecondary'}>
              {t(`common.role.${role}`)}
            </AppText>
            {status === 'active' && !isSelf && <MemberSyncStatus membership={membership} />}
          </>
        }
        onPress={() => setOpenSheet('actions')}
      />
      <ActionSheet
        visible={openSheet === 'actions'}
        title={name}
        subtitle={name === invitedEmail ? undefined : invitedEmail}
        actions={actionsByStatus[status]}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'role'}
        title={t('members.changeRole')}
        subtitle={name}
        options={getRoleOptions(t)}
        value={role}
        onSelect={actions.changeMemberRole}
        onClose={closeSheet}
      />
    </>
  );
}
