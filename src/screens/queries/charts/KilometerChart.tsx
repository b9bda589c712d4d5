import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {FilterChipProps} from '../../../components/filters/FilterChips';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {AppText, Card, Icon, Row, SectionHeader, Touchable} from '../../../components/ui';
import {formatKilometerPoint, formatKilometerRange} from '../../../domain/kilometerPoint';
import {
  getBinLengthMeters,
  listHotspots,
  listKilometerTicks,
  toKilometerFilter,
} from '../../../domain/queries/chartData';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {KmBin} from '../../../types/api';
import {ColumnChart, type Column} from './ColumnChart';
import {Swatch} from './Swatch';

interface KilometerChartProps extends FilterChipProps {
  bins: readonly KmBin[];
  /** Includes the records that have no km. */
  recordCount: number;
}

const ROAD_DASH_COUNT = 18;

/** Records along the road. Its columns are too narrow to press, so the hotspots have rows. */
export function KilometerChart({
  filters,
  onChange,
  bins,
  recordCount,
}: KilometerChartProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const [firstBin] = bins;
  if (!firstBin) {
    return (
      <Card>
        <SectionHeader title={t('queries.km.title')} caption={t('queries.km.none')} />
      </Card>
    );
  }

  const meters = getBinLengthMeters(firstBin);
  const binLength = meters < 1000 ? `${meters} m` : `${formatNumber(meters / 1000)} km`;
  const hotspots = listHotspots(bins);
  const maxCount = Math.max(...bins.map(bin => bin.count));
  const peakIndex = bins.findIndex(bin => bin.count === maxCount);
  const columns = bins.map((bin, index): Column => ({
    count: bin.count,
    tone: hotspots.includes(bin) ? 'warning' : 'info',
    isLabeled: index === peakIndex,
  }));
  const countWithoutKm = bins.reduce((remainder, bin) => remainder - bin.count, recordCount);
  const describeCount = (count: number) => t('records.count', {count, value: formatNumber(count)});
  const describeBin = ({kmStart, kmEnd, count}: KmBin) =>
    `${t('common.kilometerPoint', {value: formatKilometerRange(kmStart, kmEnd)})}: ${describeCount(count)}`;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('queries.km.title')}
        caption={t('queries.km.caption', {length: binLength})}
      />
      <ColumnChart
        description={bins
          .filter(bin => bin.count > 0)
          .map(describeBin)
          .join('. ')}
        columns={columns}
        maxCount={maxCount}
        ticks={listKilometerTicks(bins).map(({km, position}) => ({
          label: formatKilometerPoint(km),
          position,
        }))}
        axis={<Road />}
      />
      {hotspots.length > 0 && (
        <View>
          <Row style={styles.hotspotHeading}>
            <Swatch tone="warning" />
            <AppText
              role="heading"
              variant="overline"
              color="textSecondary"
              style={styles.hotspotTitle}
            >
              {t('queries.km.hotspots')}
            </AppText>
          </Row>
          {hotspots.map(bin => (
            <Touchable
              key={bin.kmStart}
              aria-label={describeBin(bin)}
              onPress={() => onChange({...filters, ...toKilometerFilter(bin)})}
              style={styles.hotspot}
            >
              <Row fill wrap justify="space-between">
                <KilometerBadge km={bin.kmStart} kmEnd={bin.kmEnd} />
                <AppText variant="label">{describeCount(bin.count)}</AppText>
              </Row>
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            </Touchable>
          ))}
        </View>
      )}
      {countWithoutKm > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('queries.km.withoutKm', {count: countWithoutKm})}
        </AppText>
      )}
    </Card>
  );
}

function Road(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.road}>
      {Array.from({length: ROAD_DASH_COUNT}, (_, index) => (
        <View key={index} style={styles.dash} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors, sizes, spacing}) => ({
  card: {gap: spacing.sm},
  road: {
    height: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    marginTop: spacing.xxs,
    borderRadius: 3,
    backgroundColor: colors.asphalt,
  },
  dash: {width: '3%', height: 2, borderRadius: 1, backgroundColor: colors.brandHighlight},
  hotspotHeading: {paddingVertical: spacing.sm},
  hotspotTitle: {flexShrink: 1},
  hotspot: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
