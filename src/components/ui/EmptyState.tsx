import type {ReactElement} from 'react';
import {createStylesHook, type Tone} from '../../theme';
import {AppText} from './AppText';
import type {LabeledAction} from './Banner';
import {Button} from './Button';
import type {IconComponent} from './Icon';
import {IconTile} from './IconTile';
import {Stack} from './Stack';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabeledAction & {icon?: IconComponent};
}

export function EmptyState({icon, title, message, tone, action}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="lg" align="center" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Stack gap="sm" style={styles.text}>
        <AppText role="heading" variant="sectionTitle" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Stack>
      {action && <Button {...action} style={styles.action} />}
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  container: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl + spacing.sm},
  text: {maxWidth: 300},
  action: {paddingHorizontal: spacing.xxl},
}));
