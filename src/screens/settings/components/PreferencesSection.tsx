import Camera from 'lucide-react-native/icons/camera';
import Globe from 'lucide-react-native/icons/globe';
import Wifi from 'lucide-react-native/icons/wifi';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup, ListRow, OptionSheet, SwitchRow} from '../../../components/ui';
import {LANGUAGE_NAMES, LANGUAGE_OPTIONS} from '../../../i18n';
import {
  selectLanguage,
  selectSettings,
  updateSettings,
  useAppDispatch,
  useAppSelector,
} from '../../../redux';

export function PreferencesSection(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const language = useAppSelector(selectLanguage);
  const [openSheet, setOpenSheet] = useState<'language' | 'photoQuality' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListGroup title={t('settings.preferences')}>
        <ListRow
          icon={Globe}
          title={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={Camera}
          title={t('settings.photoQuality')}
          value={t(`settings.quality.${settings.photoQuality}.label`)}
          onPress={() => setOpenSheet('photoQuality')}
        />
        <SwitchRow
          icon={Wifi}
          title={t('settings.wifiOnly')}
          subtitle={t('settings.wifiOnlyDescription')}
          checked={settings.isWifiOnly}
          onChange={isWifiOnly => dispatch(updateSettings({isWifiOnly}))}
        />
      </ListGroup>
      <OptionSheet
        visible={openSheet === 'language'}
        title={t('settings.language')}
        options={[{value: 'device', label: t('settings.deviceLanguage')}, ...LANGUAGE_OPTIONS]}
        value={settings.language ?? 'device'}
        onSelect={value => dispatch(updateSettings({language: value === 'device' ? null : value}))}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'photoQuality'}
        title={t('settings.photoQuality')}
        options={(['high', 'low'] as const).map(value => ({
          value,
          label: t(`settings.quality.${value}.label`),
          description: t(`settings.quality.${value}.description`),
        }))}
        value={settings.photoQuality}
        onSelect={photoQuality => dispatch(updateSettings({photoQuality}))}
        onClose={closeSheet}
      />
    </>
  );
}
