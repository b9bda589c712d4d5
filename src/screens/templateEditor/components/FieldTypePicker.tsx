import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {FIELD_TYPE_ICONS, FIELD_TYPES} from '../../../components/editors/fieldTypes';
import {AppText, IconTile, Row, Sheet, Stack, Touchable} from '../../../components/ui';
import {createStylesHook} from '../../../theme';
import type {FieldType} from '../../../types/api';

interface FieldTypeGridProps {
  value?: FieldType;
  onSelect: (type: FieldType) => void;
}

/** Below this width, in points at normal text size, "Coordinates" does not fit in a third. */
const MIN_THREE_COLUMN_WIDTH = 360;

export function FieldTypeGrid({value, onSelect}: FieldTypeGridProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '40%' : '30%';
  return (
    <Row wrap align="stretch">
      {FIELD_TYPES.map(type => (
        <Touchable
          key={type}
          aria-label={t(`templates.types.${type}.name`)}
          accessibilityHint={t(`templates.types.${type}.description`)}
          onPress={() => onSelect(type)}
          style={[styles.tile, {flexBasis}, type === value && styles.selected]}
        >
          <IconTile icon={FIELD_TYPE_ICONS[type]} size={40} />
          <Stack gap="xxs">
            <AppText variant="label" color="heading" align="center">
              {t(`templates.types.${type}.name`)}
            </AppText>
            <AppText variant="caption" color="textSecondary" align="center">
              {t(`templates.types.${type}.description`)}
            </AppText>
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}

interface FieldTypeSheetProps extends FieldTypeGridProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

export function FieldTypeSheet({
  value,
  onSelect,
  ...sheetProps
}: FieldTypeSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <FieldTypeGrid value={value} onSelect={onSelect} />
    </Sheet>
  );
}

const useStyles = createStylesHook(({colors, radii, spacing}) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
}));
