import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listFieldChanges, type FieldChange} from '../../domain/templates/fieldChanges';
import {hasSameValueType} from '../../domain/templates/fieldKeys';
import {selectCatalogsById, useAppSelector} from '../../redux';
import {createStylesHook} from '../../theme';
import type {Field} from '../../types/api';
import {AppText, Badge, Divider, IconTile, Row, Stack, type IconComponent} from '../ui';
import {describeField, describeProperty} from './describeField';
import {FIELD_TYPE_ICONS} from './fieldTypes';

interface FieldChangeListProps {
  previousFields: readonly Field[];
  fields: readonly Field[];
}

const TONES = {added: 'success', changed: 'warning', removed: 'danger'} as const;

export function FieldChangeList(props: FieldChangeListProps): ReactElement {
  return (
    <View>
      {listFieldChanges(props.previousFields, props.fields).map((change, index) => (
        <View key={index}>
          {index > 0 && <Divider />}
          <Change {...props} change={change} />
        </View>
      ))}
    </View>
  );
}

function Change({
  change,
  previousFields,
  fields,
}: FieldChangeListProps & {change: FieldChange}): ReactElement {
  const {t} = useTranslation();
  const catalogsById = useAppSelector(selectCatalogsById);
  if (change.kind === 'reordered') {
    return <ChangeRow icon={ArrowUpDown} title={t('templates.changes.reordered')} kind="changed" />;
  }

  const {field, kind} = change;
  const context = {t, catalogsById, fields};
  const rowProps = {icon: FIELD_TYPE_ICONS[field.type], title: field.label, kind};
  if (change.kind !== 'changed') {
    return (
      <ChangeRow {...rowProps}>
        <AppText color="textSecondary">{describeField(field, context)}</AppText>
      </ChangeRow>
    );
  }
  return (
    <ChangeRow {...rowProps}>
      {change.properties.map(property => (
        <AppText key={property} color="textSecondary">
          {t(
            property === 'condition' || property === 'formula'
              ? 'templates.changes.rule'
              : 'templates.changes.property',
            {
              property: t(`templates.field.${property}`),
              previous: describeProperty(change.previous, property, {
                ...context,
                fields: previousFields,
              }),
              next: describeProperty(field, property, context),
            },
          )}
        </AppText>
      ))}
      {!hasSameValueType(change.previous, field) && (
        <AppText tone="warning">{t('templates.changes.retyped')}</AppText>
      )}
    </ChangeRow>
  );
}

interface ChangeRowProps {
  icon: IconComponent;
  title: string;
  kind: keyof typeof TONES;
  children?: ReactNode;
}

/** The badge shares the title's line, so that long details get the full width. */
function ChangeRow({icon, title, kind, children}: ChangeRowProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Row accessible gap="md" align={children ? 'flex-start' : 'center'} style={styles.row}>
      <IconTile icon={icon} size={36} />
      <Stack fill gap="xxs">
        <Row wrap justify="space-between">
          <AppText variant="value" style={styles.title}>
            {title}
          </AppText>
          <Badge tone={TONES[kind]} label={t(`templates.changes.${kind}`)} />
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  row: {paddingVertical: spacing.md},
  title: {flexShrink: 1},
}));
