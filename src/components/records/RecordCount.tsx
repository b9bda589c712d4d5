import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useFormatters} from '../../i18n';
import {useTheme} from '../../theme';
import {AppText, Row, useChangeAnnouncement} from '../ui';

interface RecordCountProps {
  count: number;
  /** `count` belongs to the previous filters. */
  isStale: boolean;
}

/** The number of matching records, as the headline of a card. */
export function RecordCount({count, isStale}: RecordCountProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {colors} = useTheme();
  const value = formatNumber(count);
  const label = t('records.count', {count, value});
  useChangeAnnouncement(label);
  return (
    <Row accessible role="heading" aria-label={label} aria-busy={isStale}>
      <Row wrap align="baseline">
        <AppText variant="display" color={isStale ? 'textSecondary' : 'heading'}>
          {value}
        </AppText>
        <AppText variant="value" color="textSecondary">
          {t('records.countUnit', {count})}
        </AppText>
      </Row>
      {isStale && <ActivityIndicator aria-hidden color={colors.accent} />}
    </Row>
  );
}
