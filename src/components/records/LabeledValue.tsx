import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText, Icon, Row, Stack, type IconComponent} from '../ui';

interface LabeledValueProps {
  label: string;
  /** Undefined for an empty field. */
  value?: string;
  /** Says where the value comes from. */
  note?: {icon: IconComponent; text: string};
}

/** Longer values and labels take both columns. */
const MAX_COLUMN_TEXT_LENGTH = 20;
const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Lays out `LabeledValue`s in two columns. */
export function ValueGrid({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

export function LabeledValue({label, value, note}: LabeledValueProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const isWide =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ||
    Math.max(value?.length ?? 0, label.length / 2) > MAX_COLUMN_TEXT_LENGTH;
  return (
    <Stack accessible gap="xxs" style={[styles.cell, isWide && styles.wideCell]}>
      <AppText variant="bodyStrong" color="textSecondary">
        {label}
      </AppText>
      {value === undefined ? (
        <AppText variant="bodyLarge" color="textSecondary">
          {t('review.noValue')}
        </AppText>
      ) : (
        <AppText variant="value" color="heading">
          {value}
        </AppText>
      )}
      {note && (
        <Row gap="xs">
          <Icon icon={note.icon} size={13} color="textSecondary" />
          <AppText variant="captionStrong" color="textSecondary" style={styles.note}>
            {note.text}
          </AppText>
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm},
  cell: {width: '50%', padding: spacing.sm},
  wideCell: {width: '100%'},
  note: {flexShrink: 1},
}));
