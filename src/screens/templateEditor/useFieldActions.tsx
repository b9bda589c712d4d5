import Calculator from 'lucide-react-native/icons/calculator';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {createFieldKey} from '../../components/editors/fieldTypes';
import {ListRow, useConfirm, useToast} from '../../components/ui';
import {MAX_FIELD_COUNT} from '../../domain/limits';
import {
  deleteField,
  duplicateField,
  moveField,
  putField,
  restoreField,
  type FieldEdit,
} from '../../domain/templates/fieldEdits';
import type {Field} from '../../types/api';
import type {DraftState} from './useTemplateDraft';

/** An action that resolves to false was declined by the user, or could not be stored. */
export interface FieldActions {
  /** Tells the user when the template is full. */
  checkCapacity: () => boolean;
  save: (field: Field) => Promise<boolean>;
  move: (key: string, toIndex: number) => Promise<boolean>;
  duplicate: (field: Field) => Promise<void>;
  remove: (field: Field) => Promise<void>;
  /** The key of the field that was added last. */
  addedKey?: string;
}

export function useFieldActions({getLatestFields, saveFields}: DraftState): FieldActions {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [addedKey, setAddedKey] = useState<string>();

  /** Asks first when the edit removes a condition or formula. */
  async function applyEdit(
    {fields, removedReferences}: FieldEdit,
    action: 'save' | 'move' | 'delete',
  ) {
    const isConfirmed =
      removedReferences.length === 0 ||
      (await confirm({
        icon: Unlink,
        destructive: true,
        title: t('templates.references.title'),
        message: t('templates.references.message'),
        confirmLabel: t(`templates.references.${action}`),
        children: (
          <View>
            {removedReferences.map(({field, property}) => (
              <ListRow
                key={`${field.key}.${property}`}
                icon={property === 'condition' ? Eye : Calculator}
                tone="warning"
                title={field.label}
                subtitle={t(`templates.references.${property}`)}
              />
            ))}
          </View>
        ),
      }));
    return isConfirmed && saveFields(fields);
  }

  function checkCapacity() {
    const isFull = getLatestFields().length >= MAX_FIELD_COUNT;
    if (isFull) {
      showToast({tone: 'danger', title: t('templates.fields.tooMany', {limit: MAX_FIELD_COUNT})});
    }
    return !isFull;
  }

  return {
    addedKey,
    checkCapacity,
    save(field) {
      const fields = getLatestFields();
      if (!fields.some(({key}) => key === field.key)) {
        setAddedKey(field.key);
      }
      return applyEdit(putField(fields, field), 'save');
    },
    async move(key, toIndex) {
      const edit = moveField(getLatestFields(), key, toIndex);
      const isMoved = await applyEdit(edit, 'move');
      if (isMoved) {
        const {label} = edit.fields[toIndex] ?? {};
        AccessibilityInfo.announceForAccessibility(
          t('templates.fields.moved', {label, position: toIndex + 1, total: edit.fields.length}),
        );
      }
      return isMoved;
    },
    async duplicate({key}) {
      if (checkCapacity()) {
        const copyKey = createFieldKey();
        setAddedKey(copyKey);
        await saveFields(duplicateField(getLatestFields(), key, copyKey).fields);
      }
    },
    async remove({key, label}) {
      const previousFields = getLatestFields();
      const undo = () =>
        checkCapacity() && saveFields(restoreField(getLatestFields(), previousFields, key).fields);
      if (await applyEdit(deleteField(previousFields, key), 'delete')) {
        showToast({
          icon: Trash,
          tone: 'neutral',
          title: t('templates.fields.deleted', {label}),
          action: {label: t('common.undo'), onPress: undo},
        });
      }
    },
  };
}
