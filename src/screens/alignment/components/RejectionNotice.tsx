import type {ReactElement} from 'react';
import {ExpandableMap} from '../../../components/ExpandableMap';
import {AppText, Banner, Card} from '../../../components/ui';
import {formatPosition} from '../../../domain/coordinates';
import {computeRegion, useAppConfig} from '../../../platform';
import type {Rejection} from '../describeRejection';
import {WarningSign} from './MapSigns';

/** Why the file cannot be used, and a map of the cause when it has a position. */
export function RejectionNotice({rejection}: {rejection: Rejection}): ReactElement {
  const {title, message, position} = rejection;
  const {hasMapsKey} = useAppConfig();
  return (
    <>
      <Banner tone="danger" title={title} message={message} />
      {position && hasMapsKey && (
        <Card>
          <ExpandableMap
            height={200}
            title={title}
            accessibilityLabel={title}
            initialRegion={computeRegion([position])}
            markers={[
              {
                id: 'cause',
                position,
                content: <WarningSign />,
                accessibilityLabel: formatPosition(position),
              },
            ]}
            unavailableContent={null}
          >
            <AppText variant="sectionTitle">{formatPosition(position)}</AppText>
          </ExpandableMap>
        </Card>
      )}
    </>
  );
}
