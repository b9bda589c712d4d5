import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatPosition} from '../../domain/coordinates';
import {useFormatters} from '../../i18n';
import {createStylesHook} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText} from '../ui';

interface PhotoWatermarkProps {
  photo: FormPhoto;
  /** The project's time zone, so that the time equals the one in deliverables. */
  timeZone?: string;
  /** `small` covers the bottom edge of a thumbnail, and `large` follows the photo in the viewer. */
  size: 'small' | 'large';
}

/** More digits do not fit a thumbnail on a 320 pt screen. */
const THUMBNAIL_DECIMALS = 4;

/** The capture time and position, on one line if they fit. */
export function PhotoWatermark({photo, timeZone, size}: PhotoWatermarkProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {takenAt, lat, lng} = photo;
  const texts = [
    takenAt ? formatDateTime(takenAt, timeZone) : t('photos.unknownTime'),
    lat === undefined || lng === undefined
      ? t('photos.noPosition')
      : formatPosition({lat, lng}, size === 'small' ? THUMBNAIL_DECIMALS : undefined),
  ];
  return (
    <View style={[styles.watermark, styles[size]]}>
      {texts.map(text => (
        <AppText
          key={text}
          variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
          color="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={size === 'large' ? 1.6 : 1}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  watermark: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  small: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
  large: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm},
}));
