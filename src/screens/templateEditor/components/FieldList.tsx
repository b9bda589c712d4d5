import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  AppText,
  Banner,
  Card,
  FieldMessage,
  ReorderableList,
  ScrollContent,
  SectionHeader,
} from '../../../components/ui';
import {getFieldViolations} from '../../../domain/templates/fieldForm';
import {selectCatalogsById, useAppSelector} from '../../../redux';
import {createStylesHook} from '../../../theme';
import type {Field, FieldError, FieldType} from '../../../types/api';
import type {FieldActions} from '../useFieldActions';
import {FieldCard} from './FieldCard';
import {FieldTypeGrid} from './FieldTypePicker';

interface FieldListProps {
  fields: readonly Field[];
  errors: readonly FieldError[];
  actions: FieldActions;
  header: ReactElement;
  onEdit: (field: Field) => void;
  onAdd: (type: FieldType) => void;
}

export function FieldList({
  fields,
  errors,
  actions,
  header,
  onEdit,
  onAdd,
}: FieldListProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const catalogsById = useAppSelector(selectCatalogsById);
  const [menuKey, setMenuKey] = useState<string | null>(null);
  const menuIndex = fields.findIndex(field => field.key === menuKey);
  const menuField = fields[menuIndex];

  if (fields.length === 0) {
    return (
      <ScrollContent>
        {header}
        <Card>
          <SectionHeader
            title={t('templates.fields.emptyTitle')}
            caption={t('templates.fields.emptyMessage')}
          />
          {errors.length > 0 && <FieldMessage message={t('templates.fields.required')} />}
          <FieldTypeGrid onSelect={onAdd} />
        </Card>
      </ScrollContent>
    );
  }

  const listMoves = ({key}: Field, index: number) =>
    [
      {name: 'moveUp', icon: ArrowUp, toIndex: index - 1} as const,
      {name: 'moveDown', icon: ArrowDown, toIndex: index + 1} as const,
    ]
      .filter(({toIndex}) => toIndex >= 0 && toIndex < fields.length)
      .map(({name, icon, toIndex}) => ({
        name,
        icon,
        label: t(`templates.fields.${name}`),
        onPress: () => actions.move(key, toIndex),
      }));
  const photoLimit = errors.find(error => error.code === 'too_many_photos')?.limit;

  return (
    <>
      <ReorderableList
        items={fields}
        onMove={actions.move}
        revealedKey={actions.addedKey}
        header={
          <>
            {header}
            {photoLimit !== undefined && (
              <Banner
                tone="danger"
                message={t('templates.fields.tooManyPhotos', {limit: photoLimit})}
              />
            )}
          </>
        }
        renderItem={(field, index, dragHandle) => (
          <FieldCard
            field={field}
            context={{t, fields, catalogsById}}
            violations={getFieldViolations(errors, field.key)}
            dragHandle={dragHandle}
            moves={listMoves(field, index)}
            onPress={() => onEdit(field)}
            onOpenMenu={() => setMenuKey(field.key)}
          />
        )}
        footer={
          <AppText color="textSecondary" align="center" style={styles.note}>
            {t('templates.fields.builtIn')}
          </AppText>
        }
      />
      {menuField && (
        <ActionSheet
          visible
          title={menuField.label}
          onClose={() => setMenuKey(null)}
          actions={[
            {icon: Pencil, label: t('common.edit'), onPress: () => onEdit(menuField)},
            {
              icon: Copy,
              label: t('templates.fields.duplicate'),
              onPress: () => actions.duplicate(menuField),
            },
            ...listMoves(menuField, menuIndex),
            {
              icon: Trash,
              label: t('common.delete'),
              destructive: true,
              onPress: () => actions.remove(menuField),
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({spacing}) => ({
  note: {paddingTop: spacing.sm, paddingHorizontal: spacing.xxl},
}));
