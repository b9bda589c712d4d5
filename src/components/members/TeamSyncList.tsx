import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getMemberName} from '../../domain/memberships';
import {selectUser, useAppSelector} from '../../redux';
import {Avatar, ListGroup, ListRow} from '../ui';
import {MemberSyncStatus} from './MemberSyncStatus';
import {useMembers} from './useMembers';

/** Shows supervisors, who have no Members tab, whose work may still be missing. */
export function TeamSyncList({projectId}: {projectId: string}): ReactElement | null {
  const {t} = useTranslation();
  const userId = useAppSelector(state => selectUser(state)?.id);
  const teammates = useMembers(projectId).filter(
    membership => membership.status === 'active' && membership.userId !== userId,
  );
  return teammates.length === 0 ? null : (
    <ListGroup title={t('sync.team')}>
      {teammates.map(membership => (
        <ListRow
          key={membership.id}
          title={getMemberName(membership)}
          leading={<Avatar name={getMemberName(membership)} size={36} />}
          subtitle={<MemberSyncStatus membership={membership} />}
        />
      ))}
    </ListGroup>
  );
}
