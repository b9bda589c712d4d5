import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Badge, Icon, Row, Stack, Touchable} from '../../../components/ui';
import type {ImportedItem} from '../../../domain/catalogs/catalogImport';
import {createStylesHook} from '../../../theme';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One slice of a card that holds a virtualized list. */
export function GroupedRow({index, rowCount, children}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.slice, index === 0 && styles.first, index === rowCount - 1 && styles.last]}
    >
      <View style={index > 0 && styles.divided}>{children}</View>
    </View>
  );
}

interface CatalogItemRowProps {
  item: ImportedItem;
  onPress?: () => void;
}

export function CatalogItemRow({item, onPress}: CatalogItemRowProps): ReactElement {
  const {code, label, active, previousLabel} = item;
  const styles = useStyles();
  const {t} = useTranslation();
  const hasOwnCode = code !== label;
  const inactiveLabel = t('catalogs.items.inactive');
  const content = (
    <Row gap="md" style={styles.row}>
      {hasOwnCode && (
        <View style={styles.code}>
          <AppText variant="captionStrong" tone="neutral" align="center" numberOfLines={2}>
            {code}
          </AppText>
        </View>
      )}
      <Stack fill gap="xxs">
        <AppText variant="value" color={active ? 'text' : 'textSecondary'}>
          {label}
        </AppText>
        {previousLabel !== undefined && (
          <AppText color="textSecondary">
            {t('catalogs.import.previousLabel', {label: previousLabel})}
          </AppText>
        )}
      </Stack>
      {!active && <Badge tone="warning" label={inactiveLabel} />}
      {onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Row>
  );
  const name = [label, hasOwnCode && code, !active && inactiveLabel].filter(Boolean).join(', ');
  return onPress ? (
    <Touchable aria-label={name} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const useStyles = createStylesHook(({colors, radii, sizes, spacing, tones}) => ({
  slice: {paddingHorizontal: spacing.lg, backgroundColor: colors.card},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
  divided: {borderTopWidth: 1, borderTopColor: colors.divider},
  row: {minHeight: sizes.mainButton, paddingVertical: spacing.md},
  code: {
    minWidth: 44,
    maxWidth: '36%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: tones.neutral.background,
  },
}));
