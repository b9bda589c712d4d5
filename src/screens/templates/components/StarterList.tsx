import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Construction from 'lucide-react-native/icons/construction';
import Droplets from 'lucide-react-native/icons/droplets';
import Fence from 'lucide-react-native/icons/fence';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Divider,
  Icon,
  ListRow,
  SectionHeader,
  Stack,
  type IconComponent,
} from '../../../components/ui';
import type {StarterId} from '../../../domain/templates/starterDefinitions';
import type {Starter} from '../useStarterTemplates';

const ICONS: Record<StarterId, IconComponent> = {
  pothole: Construction,
  pavement: ScanSearch,
  signs: Signpost,
  drainage: Droplets,
  guardrail: Fence,
  incident: Siren,
};

export function StarterList({starters}: {starters: readonly Starter[]}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack gap="xs">
      <SectionHeader
        title={t('templates.starters.title')}
        caption={t('templates.starters.caption')}
      />
      <View>
        {starters.map(({id, name, description, isAdded, onPress}, index) => (
          <View key={id}>
            {index > 0 && <Divider />}
            <ListRow
              icon={ICONS[id]}
              title={name}
              subtitle={isAdded ? t('templates.starters.alreadyAdded') : description}
              aria-label={t(`templates.starters.${isAdded ? 'open' : 'add'}`, {name})}
              trailing={
                <Icon
                  icon={isAdded ? CircleCheck : CirclePlus}
                  size={24}
                  tone={isAdded ? 'success' : 'info'}
                />
              }
              onPress={onPress}
            />
          </View>
        ))}
      </View>
    </Stack>
  );
}
