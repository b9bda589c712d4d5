import Calculator from 'lucide-react-native/icons/calculator';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement} from 'react';
import {
  describeCondition,
  describeField,
  type FieldContext,
} from '../../../components/editors/describeField';
import {FIELD_TYPE_ICONS} from '../../../components/editors/fieldTypes';
import {
  AppText,
  Card,
  FieldMessage,
  Icon,
  IconButton,
  IconTile,
  Row,
  Stack,
  Touchable,
  type IconComponent,
  type LabeledAction,
} from '../../../components/ui';
import {describeFormula} from '../../../domain/formulaText';
import type {FieldViolations} from '../../../domain/templates/fieldForm';
import {translateFieldError} from '../../../i18n';
import {createStylesHook} from '../../../theme';
import type {Field} from '../../../types/api';

interface FieldCardProps {
  field: Field;
  context: FieldContext;
  violations: FieldViolations;
  dragHandle: ReactElement;
  /** What screen readers offer in place of dragging. */
  moves: readonly (LabeledAction & {name: string})[];
  onPress: () => void;
  onOpenMenu: () => void;
}

export function FieldCard({
  field,
  context,
  violations,
  dragHandle,
  moves,
  onPress,
  onOpenMenu,
}: FieldCardProps): ReactElement {
  const styles = useStyles();
  const {t, fields, catalogsById} = context;
  const [violation] = Object.values(violations);
  const summary = describeField(field, context);
  const formula = field.formula && describeFormula(field.formula, fields);
  const condition = field.condition && describeCondition(field.condition, context);
  const error = violation && translateFieldError(t, violation);
  const isCatalogEmpty = catalogsById[field.catalogId ?? '']?.items.every(item => !item.active);
  const warning = isCatalogEmpty && t('templates.field.emptyCatalog');
  const required = field.required && t('templates.field.required');

  return (
    <Card style={[styles.card, error !== undefined && styles.invalid]}>
      {dragHandle}
      <Touchable
        aria-label={[field.label, required, summary, formula, condition, error, warning]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={moves.map(({name, label}) => ({name, label}))}
        onAccessibilityAction={({nativeEvent}) =>
          moves.find(({name}) => name === nativeEvent.actionName)?.onPress()
        }
        onPress={onPress}
        style={styles.content}
      >
        <IconTile icon={FIELD_TYPE_ICONS[field.type]} size={40} />
        <Stack fill gap="xxs">
          <AppText variant="cardTitle">
            {field.label}
            {field.required && (
              <AppText variant="cardTitle" tone="danger">
                {'\u00a0*'}
              </AppText>
            )}
          </AppText>
          <AppText color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
          {formula !== undefined && <RuleLine icon={Calculator} text={formula} />}
          {condition !== undefined && <RuleLine icon={Eye} text={condition} />}
          {error !== undefined && <FieldMessage message={error} />}
          {warning && <FieldMessage tone="warning" message={warning} />}
        </Stack>
      </Touchable>
      <IconButton
        variant="plain"
        icon={EllipsisVertical}
        label={t('templates.fields.actions', {label: field.label})}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

function RuleLine({icon, text}: {icon: IconComponent; text: string}): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={icon} size={15} color="accent" />
      <AppText variant="captionStrong" color="accent" numberOfLines={3} style={styles.rule}>
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({spacing, tones}) => ({
  card: {flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0},
  invalid: {borderColor: tones.danger.foreground},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  rule: {flex: 1},
}));
