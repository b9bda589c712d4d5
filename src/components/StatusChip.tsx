import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../theme';
import type {RecordStatus} from '../types/api';
import {Badge, type IconComponent} from './ui';

export const STATUS_APPEARANCE: Record<RecordStatus, {tone: Tone; icon: IconComponent}> = {
  draft: {tone: 'neutral', icon: Pencil},
  submitted: {tone: 'warning', icon: Send},
  returned: {tone: 'danger', icon: Undo2},
  approved: {tone: 'success', icon: Check},
};

export function StatusChip({status}: {status: RecordStatus}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`common.recordStatus.${status}`)} {...STATUS_APPEARANCE[status]} />;
}
