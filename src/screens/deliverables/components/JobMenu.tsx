import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, IconButton} from '../../../components/ui';
import type {LinkState} from '../../../domain/deliverables';
import {selectIsOnline, useAppSelector} from '../../../redux';
import type {JobActions} from '../useJobActions';

interface JobMenuProps {
  title: string;
  fileName: string;
  linkState: LinkState | undefined;
  actions: JobActions;
}

export function JobMenu({title, fileName, linkState, actions}: JobMenuProps): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const [isOpen, setIsOpen] = useState(false);
  const canChangeLink = linkState === 'active' || linkState === 'expired';
  return (
    <>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        label={t('common.moreActions')}
        disabled={!isOnline || actions.isBusy}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        subtitle={fileName}
        actions={[
          canChangeLink && {
            icon: CalendarPlus,
            label: t('deliverables.link.extend'),
            description: t('deliverables.link.extendDescription'),
            onPress: actions.extendLink,
          },
          canChangeLink && {
            icon: Link2Off,
            label: t('deliverables.revoke.action'),
            description: t('deliverables.revoke.description'),
            destructive: true,
            onPress: actions.revokeLink,
          },
          {icon: Trash, label: t('common.delete'), destructive: true, onPress: actions.deleteJob},
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
