import CheckCheck from 'lucide-react-native/icons/check-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Row, useChangeAnnouncement} from '../../../components/ui';
import {useFormatters} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {RecordList} from '../useRecordList';

interface RecordCountLineProps {
  list: RecordList;
  /** Absent when the user has nothing to approve in one batch. */
  onStartBatch?: () => void;
}

export function RecordCountLine({list, onStartBatch}: RecordCountLineProps): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const count = list.matches.length;
  const value = formatNumber(count);
  const label = list.isPartial
    ? t('records.partialCount', {value})
    : t('records.count', {count, value});
  useChangeAnnouncement(label);
  if (count === 0) {
    return null;
  }
  return (
    <Row wrap justify="space-between" style={styles.line}>
      <AppText variant="label" color="heading">
        {label}
      </AppText>
      {onStartBatch && (
        <Button
          variant="text"
          icon={CheckCheck}
          label={t('records.batch.start')}
          onPress={onStartBatch}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  line: {minHeight: 40, alignContent: 'center', paddingLeft: spacing.xs},
  button: {marginVertical: -spacing.xs, marginRight: -spacing.xs},
}));
