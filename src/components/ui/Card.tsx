import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {createStylesHook} from '../../theme';
import {AppText} from './AppText';
import {Row, Stack} from './Stack';
import {Touchable} from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button. It must then contain no other control. */
  onPress?: () => void;
  selected?: boolean;
}

export function Card({onPress, selected, style, ...props}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, selected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

interface SectionHeaderProps {
  title: string;
  caption?: string;
  /** A trailing control or count. */
  action?: ReactNode;
}

export function SectionHeader({title, caption, action}: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Stack fill gap="xxs">
        <AppText role="heading" variant="sectionTitle">
          {title}
        </AppText>
        {caption !== undefined && <AppText color="textSecondary">{caption}</AppText>}
      </Stack>
      {action}
    </Row>
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(({colors, radii, shadows, spacing}) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  separator: {height: spacing.md},
  divider: {height: 1, backgroundColor: colors.divider},
}));
