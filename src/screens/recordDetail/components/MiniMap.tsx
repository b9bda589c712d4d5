import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ExpandableMap} from '../../../components/ExpandableMap';
import {RecordBadges} from '../../../components/records/RecordBadges';
import {StatusPin} from '../../../components/records/StatusPin';
import {AppText, Banner, Row} from '../../../components/ui';
import {useAlignmentPolylines} from '../../../components/useAlignmentPolylines';
import {formatPosition} from '../../../domain/coordinates';
import {computeRegion, useAppConfig, type Position} from '../../../platform';
import {useTheme} from '../../../theme';
import type {ProjectRecord} from '../../../types/entities';

interface MiniMapProps {
  record: ProjectRecord;
  position: Position;
}

/** A map of the record and the alignment. */
export function MiniMap({record, position}: MiniMapProps): ReactElement {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {hasMapsKey} = useAppConfig();
  const polylines = useAlignmentPolylines(record.projectId);
  const positionText = formatPosition(position);

  if (!hasMapsKey) {
    return <Banner tone="neutral" message={t('records.map.unavailableMessage')} />;
  }

  const marker = {
    id: `${record.status},${isDark}`,
    position,
    content: <StatusPin status={record.status} />,
    accessibilityLabel: positionText,
  };
  return (
    <ExpandableMap
      height={168}
      title={record.title}
      accessibilityLabel={t('review.location.map')}
      initialRegion={computeRegion([position])}
      markers={[marker]}
      polylines={polylines}
      unavailableContent={null}
    >
      <AppText variant="sectionTitle">{positionText}</AppText>
      <Row wrap>
        <RecordBadges record={record} />
      </Row>
    </ExpandableMap>
  );
}
