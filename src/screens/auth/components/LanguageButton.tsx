import Globe from 'lucide-react-native/icons/globe';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Icon, OptionSheet, Touchable} from '../../../components/ui';
import {LANGUAGE_NAMES, LANGUAGE_OPTIONS} from '../../../i18n';
import {selectLanguage, updateSettings, useAppDispatch, useAppSelector} from '../../../redux';
import {createStylesHook} from '../../../theme';

export function LanguageButton(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('auth.language')}: ${LANGUAGE_NAMES[language]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon icon={Globe} size={18} color="accent" />
        <AppText variant="bodyStrong">{LANGUAGE_NAMES[language]}</AppText>
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={t('auth.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={value => dispatch(updateSettings({language: value}))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createStylesHook(({colors, radii, shadows, sizes, spacing}) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
