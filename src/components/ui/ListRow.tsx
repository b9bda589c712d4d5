import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Card, Divider} from './Card';
import {Icon, type IconComponent} from './Icon';
import {IconTile} from './IconTile';
import {Stack} from './Stack';
import {Touchable, type TouchableProps} from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: ReactNode;
  /** The current setting, shown at the trailing edge. */
  value?: string;
  icon?: IconComponent;
  /** Colors the icon tile; `danger` also colors the title. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={36} />)}
      <Stack fill gap="xxs">
        <AppText variant="value" tone={tone === 'danger' ? tone : undefined}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText color="textSecondary">{subtitle}</AppText>
        ) : (
          subtitle
        )}
      </Stack>
      {value !== undefined && (
        <AppText color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows separated by dividers. */
export function ListGroup({title, children}: {title?: string; children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <AppText role="heading" variant="overline" color="textSecondary" style={styles.groupTitle}>
          {title}
        </AppText>
      )}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const useStyles = createStylesHook(({sizes, spacing}) => ({
  row: {
    minHeight: sizes.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: {maxWidth: '40%'},
  group: {gap: 0, paddingVertical: spacing.xxs},
  groupTitle: {paddingHorizontal: spacing.xs},
}));
