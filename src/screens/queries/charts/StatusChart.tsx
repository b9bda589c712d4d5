import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {STATUS_APPEARANCE} from '../../../components/StatusChip';
import {AppText, Row, Stack} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {StatusCount} from '../../../types/api';
import {StackedBar} from './StackedBar';
import {Swatch} from './Swatch';

export function StatusChart({counts}: {counts: readonly StatusCount[]}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  // The counts arrive in workflow order, and approved records matter most.
  const parts = [...counts]
    .reverse()
    .map(({status, count}) => ({status, tone: STATUS_APPEARANCE[status].tone, value: count}));
  return (
    <Stack gap="sm">
      <StackedBar parts={parts} height={8} />
      <View style={styles.legend}>
        {parts.map(({status, tone, value}) => (
          <Row key={status} gap="xs">
            <Swatch tone={tone} />
            <AppText variant="captionStrong">
              {t(`common.recordStatus.${status}`)} {formatNumber(value)}
            </AppText>
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs},
}));
