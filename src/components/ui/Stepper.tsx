import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {useChangeAnnouncement} from './useChangeAnnouncement';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** A labeled row that sets a small integer. */
export function Stepper({label, value, min, max, onChange}: StepperProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  useChangeAnnouncement(String(value));
  return (
    <Row role="group" aria-label={label}>
      <AppText variant="label" color="heading" style={styles.label}>
        {label}
      </AppText>
      <Row gap="xxs" style={styles.control}>
        <IconButton
          variant="plain"
          tone="info"
          icon={Minus}
          label={t('common.decrease', {label})}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="sectionTitle" align="center" style={styles.value}>
          {value}
        </AppText>
        <IconButton
          variant="plain"
          tone="info"
          icon={Plus}
          label={t('common.increase', {label})}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  label: {flex: 1},
  control: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inputFill,
  },
  value: {minWidth: spacing.xxl},
}));
