import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatPosition} from '../../domain/coordinates';
import {useFormatters} from '../../i18n';
import {createStylesHook} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText, Stack} from '../ui';

interface PhotoWatermarkProps {
  photo: FormPhoto;
  /** The project's time zone, so that the time equals the one in deliverables. */
  timeZone?: string;
  size: 'small' | 'large';
}

/** More digits do not fit a thumbnail on a 320 pt screen. */
const THUMBNAIL_DECIMALS = 4;

/** The capture time and position, drawn over the bottom edge of a photo. */
export function PhotoWatermark({photo, timeZone, size}: PhotoWatermarkProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {takenAt, lat, lng} = photo;
  const lines = [
    takenAt ? formatDateTime(takenAt, timeZone) : t('photos.unknownTime'),
    lat === undefined || lng === undefined
      ? t('photos.noPosition')
      : formatPosition({lat, lng}, size === 'small' ? THUMBNAIL_DECIMALS : undefined),
  ];
  return (
    <Stack style={[styles.watermark, size === 'large' && styles.large]}>
      {lines.map(line => (
        <AppText
          key={line}
          variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
          color="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={size === 'large' ? 1.6 : 1}
        >
          {line}
        </AppText>
      ))}
    </Stack>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  watermark: {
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
