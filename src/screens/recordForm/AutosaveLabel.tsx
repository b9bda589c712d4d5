import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Icon, Row} from '../../components/ui';
import type {RecordStatus} from '../../types/api';
import type {AutosaveState} from './autosaver';

interface AutosaveLabelProps {
  status: AutosaveState['status'];
  /** Absent for a new record. */
  recordStatus?: RecordStatus;
}

export function AutosaveLabel({status, recordStatus}: AutosaveLabelProps): ReactElement {
  const {t} = useTranslation();
  const unchangedText = t(
    recordStatus ? `common.recordStatus.${recordStatus}` : 'form.autosave.new',
  );
  return (
    <Row gap="xs">
      {status === 'saved' && <Icon icon={CircleCheck} size={14} tone="success" />}
      {status === 'failed' && <Icon icon={CircleAlert} size={14} tone="danger" />}
      <AppText
        color="textSecondary"
        tone={status === 'failed' ? 'danger' : undefined}
        // A second line would move the form each time the status changes.
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.text}
      >
        {status === 'unchanged' ? unchangedText : t(`form.autosave.${status}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
