import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {AppText} from '../../../components/ui';
import {RECORD_STATUSES} from '../../../domain/recordList';
import {useTheme} from '../../../theme';
import type {RecordStatus} from '../../../types/api';

const SIZE = 48;
const CENTER = SIZE / 2;
const RING_RADIUS = 19;
const RING_WIDTH = 6;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** The record count of a cluster, in a ring that is divided by status. */
export function ClusterPin({counts}: {counts: Record<RecordStatus, number>}): ReactElement {
  const {colors, tones} = useTheme();
  const sumCounts = (statuses: RecordStatus[]) =>
    statuses.reduce((sum, status) => sum + counts[status], 0);
  const totalCount = sumCounts(RECORD_STATUSES);
  const toLength = (count: number) => (count / totalCount) * RING_LENGTH;

  return (
    <View style={styles.pin}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} fill={colors.surface} />
        {RECORD_STATUSES.map((status, index) => (
          <Circle
            key={status}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={tones[STATUS_APPEARANCE[status].tone].solid}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[toLength(counts[status]), RING_LENGTH]}
            strokeDashoffset={-toLength(sumCounts(RECORD_STATUSES.slice(0, index)))}
          />
        ))}
      </Svg>
      <AppText
        variant={totalCount < 1000 ? 'label' : 'captionStrong'}
        color="heading"
        allowFontScaling={false}
      >
        {totalCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center'},
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
