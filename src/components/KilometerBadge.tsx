import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatKilometerRange} from '../domain/kilometerPoint';
import {createStylesHook} from '../theme';
import {AppText} from './ui';

interface KilometerBadgeProps {
  km: number;
  /** The end of a range. */
  kmEnd?: number;
  size?: 'regular' | 'large';
}

/** A kilometre point drawn as a road sign. Place it in a `Row`, so that it does not stretch. */
export function KilometerBadge({km, kmEnd, size = 'regular'}: KilometerBadgeProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <View style={styles.sign}>
      <View style={styles.outline}>
        <AppText
          variant={size === 'large' ? 'label' : 'captionStrong'}
          color="heading"
          style={styles.text}
        >
          {t('common.kilometerPoint', {value: formatKilometerRange(km, kmEnd)})}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, fonts, radii}) => ({
  sign: {
    maxWidth: '100%',
    padding: 1.5,
    borderRadius: radii.badge + 1.5,
    backgroundColor: colors.surface,
  },
  outline: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: colors.heading,
  },
  text: {fontFamily: fonts.black, fontVariant: ['tabular-nums']},
}));
