import type {TFunction} from 'i18next';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {Option} from '../../components/ui';
import type {Role} from '../../types/api';

const ROLE_ICONS = {agent: HardHat, supervisor: ClipboardCheck, admin: ShieldCheck};

export function getRoleOptions(t: TFunction): Option<Role>[] {
  return (['agent', 'supervisor', 'admin'] as const).map(role => ({
    value: role,
    label: t(`common.role.${role}`),
    description: t(`members.roleDescription.${role}`),
    icon: ROLE_ICONS[role],
  }));
}
