import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {createStylesHook, useTheme} from '../../theme';
import type {FormPhoto} from '../../types/entities';
import {AppText, Touchable} from '../ui';
import {PhotoImage} from './PhotoImage';
import {PhotoWatermark} from './PhotoWatermark';

interface PhotoGridProps {
  photos: readonly FormPhoto[];
  onPressPhoto: (index: number) => void;
  timeZone?: string;
  /** Adds a placeholder for each photo that is still being compressed. */
  processingCount?: number;
  /** Shows only the first photos. Defaults to all. */
  visibleCount?: number;
  /** Gives the first photo both columns. */
  isFirstWide?: boolean;
}

/** Thumbnails in two columns, which leaves each one wide enough for its watermark. */
export function PhotoGrid({
  photos,
  onPressPhoto,
  timeZone,
  processingCount = 0,
  visibleCount,
  isFirstWide = false,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  return (
    <View style={styles.grid}>
      {photos.slice(0, visibleCount).map((photo, index) => {
        const isWide = isFirstWide && index === 0;
        const label = t('photos.position', {number: index + 1, total: photos.length});
        return (
          <Touchable
            key={photo.id}
            aria-label={photo.caption ? `${label}: ${photo.caption}` : label}
            onPress={() => onPressPhoto(index)}
            style={[styles.cell, isWide && styles.wideCell]}
          >
            <View style={[styles.tile, isWide && styles.wideTile]}>
              <PhotoImage
                photo={photo}
                rendition={isWide ? 'full' : 'thumbnail'}
                style={styles.image}
              />
              <PhotoWatermark photo={photo} timeZone={timeZone} size="small" />
            </View>
            {Boolean(photo.caption) && <AppText numberOfLines={2}>{photo.caption}</AppText>}
          </Touchable>
        );
      })}
      {Array.from({length: processingCount}, (_, index) => (
        <View key={index} style={styles.cell}>
          <View
            accessible
            role="progressbar"
            aria-label={t('photos.processing')}
            style={styles.tile}
          >
            <ActivityIndicator aria-hidden color={colors.accent} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {width: '50%', gap: spacing.xs, padding: spacing.xs},
  tile: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.skeleton,
  },
  wideCell: {width: '100%'},
  wideTile: {aspectRatio: 3 / 2},
  image: {flex: 1},
}));
