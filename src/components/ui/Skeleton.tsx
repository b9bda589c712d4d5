import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../../theme';
import {Card} from './Card';
import {Row, Stack} from './Stack';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** A pulsing placeholder block. Reanimated skips the animation when motion is reduced. */
export function Skeleton({width, height = 14, borderRadius = 7}: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.skeleton;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 800}), -1, true));
  }, [opacity]);
  return <Animated.View style={[{width, height, borderRadius, backgroundColor}, pulseStyle]} />;
}

/** The loading state of a list of cards. */
export function SkeletonList({rowCount = 4}: {rowCount?: number}): ReactElement {
  const {t} = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} gap="md">
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={56} height={56} borderRadius={14} />
            <Stack fill gap="md">
              <Skeleton width="70%" height={16} />
              <Skeleton width="45%" />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}
