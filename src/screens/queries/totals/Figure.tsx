import type {ReactElement} from 'react';
import {AppText, Row, Stack} from '../../../components/ui';
import {createStylesHook, useTheme, type Tone} from '../../../theme';
import {Swatch} from '../charts/Swatch';

interface FigureProps {
  label: string;
  value: string;
  unit?: string;
  /** Makes the figure a large tile, which is also the legend of the bars in that tone. */
  tone?: Tone;
}

export function Figure({label, value, unit, tone}: FigureProps): ReactElement {
  const styles = useStyles();
  const {tones} = useTheme();
  const unitSuffix = unit ? ` ${unit}` : '';
  return (
    <Stack
      accessible
      role="group"
      aria-label={`${label}: ${value}${unitSuffix}`}
      gap="xxs"
      style={tone && [styles.tile, {backgroundColor: tones[tone].background}]}
    >
      <Row gap="xs">
        {tone && <Swatch tone={tone} />}
        <AppText variant="captionStrong" color="textSecondary" tone={tone}>
          {label}
        </AppText>
      </Row>
      <AppText variant={tone ? 'barTitle' : 'label'}>
        {value}
        <AppText variant={tone ? 'bodyStrong' : 'caption'}>{unitSuffix}</AppText>
      </AppText>
    </Stack>
  );
}

const useStyles = createStylesHook(({radii, spacing}) => ({
  tile: {flexGrow: 1, minWidth: '45%', padding: spacing.md, borderRadius: radii.input},
}));
