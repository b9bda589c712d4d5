import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ExpandableMap} from '../../../components/ExpandableMap';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {LabeledValue, ValueGrid} from '../../../components/records/LabeledValue';
import {AppText, Card, Row, Skeleton, Stack} from '../../../components/ui';
import {getCompassDirection} from '../../../domain/alignmentSummary';
import {formatKilometerPoint} from '../../../domain/kilometerPoint';
import {useFormatters} from '../../../i18n';
import {computeRegion, type MapMarker, type MapRegion} from '../../../platform';
import {useTheme} from '../../../theme';
import type {AlignmentSummary, Position} from '../../../types/api';
import {formatDistance} from '../formatDistance';
import {LineSketch} from './LineSketch';
import {KilometerSign, WarningSign} from './MapSigns';

interface AlignmentCardProps {
  summary: AlignmentSummary;
  /** Controls below the figures. */
  children?: ReactNode;
}

const MAP_HEIGHT = 220;
/** Each marker is a native view, and a file can have thousands of posts. */
const MAX_POST_MARKER_COUNT = 50;

const SIGN_MARGIN_FACTOR = 1.3;

/** Leaves room for the signs that stand above and beside the ends of the line. */
function computeRegionWithSigns(outline: Position[]): MapRegion {
  const {lat, lng, latDelta, lngDelta} = computeRegion(outline);
  return {
    lat: lat + (latDelta * (SIGN_MARGIN_FACTOR - 1)) / 3,
    lng,
    latDelta: latDelta * SIGN_MARGIN_FACTOR,
    lngDelta: lngDelta * SIGN_MARGIN_FACTOR,
  };
}

/** The line on a map, with its km range, length, direction and calibration. */
export function AlignmentCard({summary, children}: AlignmentCardProps): ReactElement {
  const {outline, kmStart, kmEnd, posts} = summary;
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {isDark, tones} = useTheme();
  const start = outline[0]!;
  const end = outline[outline.length - 1]!;

  function createMarker(km: number, position: Position, content: ReactElement): MapMarker {
    const accessibilityLabel = t('common.kilometerPoint', {value: formatKilometerPoint(km)});
    const id = [km, position.lat, position.lng, isDark].join();
    return {id, position, content, accessibilityLabel};
  }

  const issueMarkers = posts
    .filter(post => post.issue !== undefined)
    .slice(0, MAX_POST_MARKER_COUNT)
    .map(post => createMarker(post.km, post, <WarningSign />));
  // The index keeps duplicated posts distinct.
  const markers = [
    ...issueMarkers,
    {...createMarker(kmStart, start, <KilometerSign km={kmStart} />), zIndex: 1},
    {...createMarker(kmEnd, end, <KilometerSign km={kmEnd} />), zIndex: 1},
  ].map((marker, index) => ({...marker, id: `${index},${marker.id}`}));
  const polylines = [{id: 'alignment', positions: outline, color: tones.info.solid, width: 5}];
  const region = computeRegionWithSigns(outline);
  const usedPostCount = posts.filter(post => post.isUsed).length;
  const heading = (
    <Row wrap justify="space-between">
      <AppText variant="pageTitle">{formatDistance(summary.lengthMeters, formatters)}</AppText>
      <KilometerBadge km={kmStart} kmEnd={kmEnd} size="large" />
    </Row>
  );

  return (
    <Card>
      {heading}
      <ExpandableMap
        height={MAP_HEIGHT}
        title={t('alignment.title')}
        accessibilityLabel={t('alignment.map')}
        initialRegion={region}
        polylines={polylines}
        markers={markers}
        unavailableContent={<LineSketch region={region} polylines={polylines} markers={markers} />}
      >
        {heading}
      </ExpandableMap>
      <ValueGrid>
        <LabeledValue
          label={t('alignment.direction')}
          value={t(`alignment.directions.${getCompassDirection(start, end)}`)}
        />
        <LabeledValue
          label={t('alignment.calibration')}
          value={
            summary.calibration === 'posts'
              ? t('alignment.calibratedByPosts', {value: formatters.formatNumber(usedPostCount)})
              : t('alignment.calibratedByRange')
          }
        />
      </ValueGrid>
      {children}
    </Card>
  );
}

export function AlignmentCardSkeleton({label}: {label: string}): ReactElement {
  const {radii} = useTheme();
  return (
    <Card accessible role="progressbar" aria-label={label}>
      <AppText variant="bodyStrong" color="textSecondary">
        {label}
      </AppText>
      <Skeleton height={MAP_HEIGHT} borderRadius={radii.input} />
      <Stack gap="md">
        <Skeleton width="70%" />
        <Skeleton width="45%" />
      </Stack>
    </Card>
  );
}
