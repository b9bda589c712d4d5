import Calculator from 'lucide-react-native/icons/calculator';
import Eye from 'lucide-react-native/icons/eye';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ButtonRow, EmptyState, Sheet} from '../../../components/ui';
import {useGuardedClose} from '../../../components/useDiscardGuard';
import type {Field} from '../../../types/api';

interface RuleSheetProps {
  rule: 'condition' | 'formula';
  field: Field;
  /** False when no earlier field can take part in the rule. */
  hasCandidates: boolean;
  isDirty: boolean;
  onApply: () => void;
  onRemove: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** The frame that the condition and formula sheets share. */
export function RuleSheet({
  rule,
  field,
  hasCandidates,
  isDirty,
  onApply,
  onRemove,
  onClose,
  children,
}: RuleSheetProps): ReactElement {
  const {t} = useTranslation();
  const requestClose = useGuardedClose(isDirty, onClose);
  const hasRule = field[rule] !== undefined;
  return (
    <Sheet
      visible
      title={t(`templates.field.${rule}`)}
      subtitle={field.label || undefined}
      onClose={requestClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(hasRule ? `templates.${rule}.remove` : 'common.cancel')}
            onPress={hasRule ? onRemove : onClose}
          />
          {hasCandidates && <Button label={t('common.apply')} onPress={onApply} />}
        </ButtonRow>
      }
    >
      {hasCandidates ? (
        children
      ) : (
        <EmptyState
          icon={rule === 'condition' ? Eye : Calculator}
          title={t(`templates.${rule}.emptyTitle`)}
          message={t(`templates.${rule}.emptyMessage`)}
        />
      )}
    </Sheet>
  );
}
