import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listFieldChanges, type FieldChange} from '../../domain/templates/fieldChanges';
import {hasSameValueType} from '../../domain/templates/fieldKeys';
import {selectCatalogsById, useAppSelector} from '../../redux';
import type {Field} from '../../types/api';
import {AppText, Badge, Divider, ListRow} from '../ui';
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
          <ChangeRow {...props} change={change} />
        </View>
      ))}
    </View>
  );
}

function ChangeRow({
  change,
  previousFields,
  fields,
}: FieldChangeListProps & {change: FieldChange}): ReactElement {
  const {t} = useTranslation();
  const catalogsById = useAppSelector(selectCatalogsById);
  if (change.kind === 'reordered') {
    return (
      <ListRow
        icon={ArrowUpDown}
        title={t('templates.changes.reordered')}
        trailing={<Badge tone={TONES.changed} label={t('templates.changes.changed')} />}
      />
    );
  }

  const {field, kind} = change;
  const context = {t, catalogsById, fields};
  const previousContext = {...context, fields: previousFields};
  const details = change.kind === 'changed' && (
    <>
      {change.properties.map(property => (
        <AppText key={property} color="textSecondary">
          {t('templates.changes.property', {
            property: t(`templates.field.${property}`),
            previous: describeProperty(change.previous, property, previousContext),
            next: describeProperty(field, property, context),
          })}
        </AppText>
      ))}
      {!hasSameValueType(change.previous, field) && (
        <AppText tone="warning">{t('templates.changes.retyped')}</AppText>
      )}
    </>
  );
  return (
    <ListRow
      icon={FIELD_TYPE_ICONS[field.type]}
      title={field.label}
      subtitle={details || describeField(field, context)}
      trailing={<Badge tone={TONES[kind]} label={t(`templates.changes.${kind}`)} />}
    />
  );
}
