import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {createStylesHook, useTheme, type Tone} from '../../../theme';

export interface Column {
  count: number;
  tone: Tone;
  /** Prints the count above the column. */
  isLabeled: boolean;
}

interface ColumnChartProps {
  /** The text equivalent, which screen readers get in place of the drawing. */
  description: string;
  columns: readonly Column[];
  /** The count of a column of full height. */
  maxCount: number;
  /** `position` runs from 0 at the left edge to 1 at the right edge. */
  ticks: readonly {label: string; position: number}[];
  /** Drawn between the columns and the tick labels. */
  axis: ReactNode;
}

const PLOT_HEIGHT = 112;
const MIN_COLUMN_HEIGHT = 3;
const LABEL_WIDTH = 72;
const LABEL_HEIGHT = 22;
/** Larger labels would overlap, and the description has the same figures. */
const MAX_LABEL_SCALE = 1.3;

export function ColumnChart({
  description,
  columns,
  maxCount,
  ticks,
  axis,
}: ColumnChartProps): ReactElement {
  const styles = useStyles();
  const {tones} = useTheme();
  const {formatNumber} = useFormatters();
  const getHeight = (count: number) =>
    count === 0 ? 0 : Math.max((count / maxCount) * PLOT_HEIGHT, MIN_COLUMN_HEIGHT);

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.plot}>
        {columns.map(({count, tone, isLabeled}, index) => (
          <View key={index} aria-hidden style={styles.slot}>
            {isLabeled && (
              <AppText
                variant="captionStrong"
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.countLabel}
              >
                {formatNumber(count)}
              </AppText>
            )}
            <View
              style={[
                styles.column,
                {height: getHeight(count), backgroundColor: tones[tone].solid},
              ]}
            />
          </View>
        ))}
      </View>
      {axis}
      <View style={styles.ticks}>
        {ticks.map(({label, position}) => (
          <View key={position} aria-hidden style={[styles.tick, {left: `${position * 100}%`}]}>
            <View style={styles.tickMark} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({colors, spacing}) => ({
  chart: {marginHorizontal: spacing.md},
  plot: {height: PLOT_HEIGHT + LABEL_HEIGHT, flexDirection: 'row'},
  slot: {flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'flex-end'},
  column: {width: '74%', maxWidth: 40, borderTopLeftRadius: 3, borderTopRightRadius: 3},
  countLabel: {width: LABEL_WIDTH, marginBottom: spacing.xxs},
  ticks: {height: LABEL_HEIGHT + spacing.xs},
  tick: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    gap: spacing.xxs,
  },
  tickMark: {width: 1, height: spacing.xs, backgroundColor: colors.border},
}));
