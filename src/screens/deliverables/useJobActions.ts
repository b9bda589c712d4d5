import {useNavigation} from '@react-navigation/native';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm, useErrorToast, useToast} from '../../components/ui';
import type {LinkState} from '../../domain/deliverables';
import {useFormatters} from '../../i18n';
import {
  deleteDeliverable,
  extendDeliverableLink,
  retryDeliverable,
  revokeDeliverableLink,
  useAppDispatch,
} from '../../redux';
import type {DeliverableJob} from '../../types/api';

export interface JobActions {
  isBusy: boolean;
  retryJob: () => void;
  /** Starts a new deliverable with the filters and format of this one. */
  regenerateJob: () => void;
  extendLink: () => void;
  revokeLink: () => void;
  deleteJob: () => void;
}

export function useJobActions(
  job: DeliverableJob,
  linkState: LinkState | undefined,
  timeZone: string,
): JobActions {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(action: () => Promise<unknown>) {
    setIsBusy(true);
    await action().catch(showError);
    setIsBusy(false);
  }

  /** A PDF embeds its photos. The other formats link to them. */
  function describeLostLinks(): string {
    const fileLinks = t('deliverables.link.lostFileLinks', {
      count: job.files.length,
      name: job.name,
    });
    return job.format === 'pdf'
      ? fileLinks
      : `${fileLinks} ${t('deliverables.link.lostPhotoLinks')}`;
  }

  async function extendLink() {
    const {linkExpiresAt} = await dispatch(extendDeliverableLink(job.id));
    showToast({title: t('deliverables.link.active', {date: formatDate(linkExpiresAt, timeZone)})});
  }

  async function revokeLink() {
    const isConfirmed = await confirm({
      icon: Link2Off,
      title: t('deliverables.revoke.title'),
      message: `${describeLostLinks()} ${t('deliverables.revoke.message')}`,
      confirmLabel: t('deliverables.revoke.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(revokeDeliverableLink(job.id));
    }
  }

  async function deleteJob() {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('deliverables.delete.title'),
      message:
        linkState === 'active'
          ? `${describeLostLinks()} ${t('deliverables.delete.message')}`
          : t('deliverables.delete.withoutLinks', {name: job.name}),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteDeliverable(job.id));
      showToast({title: t('deliverables.delete.done')});
    }
  }

  return {
    isBusy,
    retryJob: () => runAction(() => dispatch(retryDeliverable(job.id))),
    regenerateJob: () =>
      navigation.navigate('NewDeliverable', {
        projectId: job.projectId,
        filters: job.queryFilters,
        format: job.format,
      }),
    extendLink: () => runAction(extendLink),
    revokeLink: () => runAction(revokeLink),
    deleteJob: () => runAction(deleteJob),
  };
}
