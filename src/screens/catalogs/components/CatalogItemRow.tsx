import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Badge, Icon, Row, Stack, Touchable} from '../../../components/ui';
import type {ImportedItem} from '../../../domain/catalogs/catalogImport';
import {createStylesHook} from '../../../theme';

interface CatalogItemRowProps {
  item: ImportedItem;
  onPress?: () => void;
}

/** A longer code goes above the label, which it would otherwise squeeze. */
const MAX_INLINE_CODE_LENGTH = 8;

export function CatalogItemRow({item, onPress}: CatalogItemRowProps): ReactElement {
  const {code, label, active, previousLabel} = item;
  const styles = useStyles();
  const {t} = useTranslation();
  const hasOwnCode = code !== label;
  const inactiveLabel = t('catalogs.items.inactive');
  const isCodeInline = code.length <= MAX_INLINE_CODE_LENGTH;
  const codeBadge = hasOwnCode && (
    <View style={[styles.code, !isCodeInline && styles.longCode]}>
      <AppText variant="captionStrong" tone="neutral" align="center">
        {code}
      </AppText>
    </View>
  );
  const content = (
    <Row gap="md" style={styles.row}>
      {isCodeInline && codeBadge}
      <Stack fill gap="xxs">
        {!isCodeInline && codeBadge}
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

const useStyles = createStylesHook(({radii, sizes, spacing, tones}) => ({
  row: {minHeight: sizes.mainButton, paddingVertical: spacing.md},
  code: {
    minWidth: 44,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderColor: tones.neutral.border,
    backgroundColor: tones.neutral.background,
  },
  longCode: {alignSelf: 'flex-start', maxWidth: '100%', marginBottom: spacing.xxs},
}));
