import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createStylesHook} from '../../theme';
import {IconButton} from './IconButton';
import {TextBox, type TextBoxProps} from './TextBox';

interface SearchFieldProps extends TextBoxProps {
  /** `raised` sits on the page; `filled` inside a sheet or card. */
  variant?: 'raised' | 'filled';
}

/** `placeholder` is also the accessible name. */
export function SearchField({
  variant = 'raised',
  placeholder,
  boxStyle,
  ...boxProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const label = placeholder ?? t('common.search');
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon={Search}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={[styles[variant], boxStyle]}
      trailing={
        boxProps.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => boxProps.onChangeText('')}
          />
        )
      }
      {...boxProps}
    />
  );
}

const useStyles = createStylesHook(({colors, radii, shadows}) => ({
  raised: {
    borderRadius: radii.button,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  filled: {borderColor: colors.divider},
}));
