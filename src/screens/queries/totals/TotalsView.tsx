import Sigma from 'lucide-react-native/icons/sigma';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useQueryFields} from '../../../components/filters/useQueryFields';
import {EmptyState} from '../../../components/ui';
import {listFieldTotals, type FieldTotals} from '../../../domain/queries/fieldTotals';
import {selectTemplates, useAppSelector} from '../../../redux';
import type {QueryAggregates} from '../../../types/api';
import {TemplateTotalsCard} from './TemplateTotalsCard';

interface TotalsViewProps {
  projectId: string;
  aggregates: QueryAggregates;
}

function getRecordCount(fieldTotals: FieldTotals[]): number {
  return Math.max(...fieldTotals.map(({summary}) => summary.count));
}

/** A card per template, the most used first. Nothing is added across templates, fields or units. */
export function TotalsView({projectId, aggregates}: TotalsViewProps): ReactElement {
  const {t} = useTranslation();
  const fields = useQueryFields(projectId);
  const sections = useAppSelector(state => selectTemplates(state, projectId))
    .map(template => ({
      template,
      fieldTotals: listFieldTotals(
        aggregates,
        fields.filter(field => field.templateId === template.id),
      ),
    }))
    .filter(({fieldTotals}) => fieldTotals.length > 0)
    .sort((a, b) => getRecordCount(b.fieldTotals) - getRecordCount(a.fieldTotals));

  if (sections.length === 0) {
    return (
      <EmptyState
        icon={Sigma}
        title={t('queries.totals.emptyTitle')}
        message={t('queries.totals.emptyMessage')}
      />
    );
  }
  return (
    <>
      {sections.map(({template, fieldTotals}) => (
        <TemplateTotalsCard key={template.id} title={template.name} fieldTotals={fieldTotals} />
      ))}
    </>
  );
}
