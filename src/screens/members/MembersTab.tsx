import {useRoute} from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, View} from 'react-native';
import {useMembers} from '../../components/members/useMembers';
import {FirstSyncState} from '../../components/sync/FirstSyncState';
import {
  Banner,
  EmptyState,
  FloatingButton,
  ListGroup,
  ScrollContent,
  SectionHeader,
} from '../../components/ui';
import {useSyncRefresh} from '../../components/useSyncRefresh';
import {selectHasLoadedProject, useAppSelector} from '../../redux';
import type {ProjectTabProps, ScreenProps} from '../../types/navigation';
import {InviteSheet} from './components/InviteSheet';
import {MemberRow} from './components/MemberRow';

const STATUSES = ['active', 'invited', 'removed'] as const;

export function MembersTab({projectId, header}: ProjectTabProps): ReactElement {
  const {t} = useTranslation();
  const {params} = useRoute<ScreenProps<'ProjectHome'>['route']>();
  const refreshProps = useSyncRefresh();
  const memberships = useMembers(projectId);
  const hasLoaded = useAppSelector(state => selectHasLoadedProject(state, projectId));
  const [isInviting, setIsInviting] = useState(false);

  const groups = STATUSES.map(status => ({
    status,
    members: memberships.filter(membership => membership.status === status),
  })).filter(group => group.members.length > 0);
  const activeMembers = memberships.filter(({status}) => status === 'active');
  const isOnlyAdministrator = activeMembers.filter(({role}) => role === 'admin').length <= 1;

  return (
    <>
      <ScrollContent hasFloatingButton refreshControl={<RefreshControl {...refreshProps} />}>
        <View>
          {header}
          <SectionHeader
            title={t('members.title')}
            caption={t('members.activeCount', {count: Math.max(activeMembers.length, 1)})}
          />
        </View>
        {params.isTransferringRole && isOnlyAdministrator && (
          <Banner
            tone="warning"
            title={t('members.transferTitle')}
            message={t('members.transferMessage')}
          />
        )}
        {!hasLoaded && memberships.length === 0 && <FirstSyncState projectId={projectId} />}
        {groups.map(({status, members}) => (
          <ListGroup key={status} title={t(`members.status.${status}`)}>
            {members.map(membership => (
              <MemberRow key={membership.id} membership={membership} />
            ))}
          </ListGroup>
        ))}
        {hasLoaded && memberships.length <= 1 && (
          <EmptyState
            icon={Users}
            title={t('members.aloneTitle')}
            message={t('members.aloneMessage')}
            action={{label: t('members.invite.title'), onPress: () => setIsInviting(true)}}
          />
        )}
      </ScrollContent>
      <FloatingButton
        icon={UserPlus}
        label={t('members.invite.open')}
        onPress={() => setIsInviting(true)}
      />
      {isInviting && <InviteSheet projectId={projectId} onClose={() => setIsInviting(false)} />}
    </>
  );
}
