import {useTranslation} from 'react-i18next';
import {formatKilometerPoint, formatKilometerRange} from '../../domain/kilometerPoint';
import {getMemberName} from '../../domain/memberships';
import type {KilometerFilter} from '../../domain/queries/queryFilters';
import {useFormatters} from '../../i18n';
import {selectCatalogsById, selectMembers, selectTemplates, useAppSelector} from '../../redux';
import type {CatalogFilter, DateFilter, QueryFilters} from '../../types/api';
import {useQueryFields} from './useQueryFields';

interface FilterDescriptions {
  /** "Approved: Last month". */
  describeDateFilter: (filter: DateFilter) => string;
  /** "km 12+000 – 15+000". Undefined when the range is open at both ends. */
  describeKilometerFilter: (filter: KilometerFilter) => string | undefined;
  /** "Severity: High, Medium". */
  describeCatalogFilter: (filter: CatalogFilter) => string;
  /** Every filter in one line. */
  describeFilters: (filters: QueryFilters) => string;
}

export function useFilterDescriptions(projectId: string): FilterDescriptions {
  const {t} = useTranslation();
  const {formatCalendarDate} = useFormatters();
  const fields = useQueryFields(projectId);
  const catalogsById = useAppSelector(selectCatalogsById);
  const templates = useAppSelector(state => selectTemplates(state, projectId));
  const members = useAppSelector(state => selectMembers(state, projectId));

  function describeDateRange({preset, from, to}: DateFilter): string {
    if (preset) {
      return t(`filters.date.preset.${preset}`);
    }
    if (from && to) {
      return from === to
        ? formatCalendarDate(from)
        : `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
    }
    if (from) {
      return t('filters.date.since', {date: formatCalendarDate(from)});
    }
    return to ? t('filters.date.until', {date: formatCalendarDate(to)}) : t('filters.date.any');
  }

  function describeDateFilter(filter: DateFilter): string {
    const range = describeDateRange(filter);
    return filter.basis === 'approved' ? t('filters.date.approvedRange', {range}) : range;
  }

  function describeKilometerFilter({kmFrom, kmTo}: KilometerFilter): string | undefined {
    if (kmFrom === undefined) {
      return kmTo === undefined ? undefined : t('filters.km.to', {km: formatKilometerPoint(kmTo)});
    }
    return kmTo === undefined
      ? t('filters.km.from', {km: formatKilometerPoint(kmFrom)})
      : t('common.kilometerPoint', {value: formatKilometerRange(kmFrom, kmTo)});
  }

  function describeCatalogFilter({fieldKey, codes}: CatalogFilter): string {
    const field = fields.find(({key}) => key === fieldKey);
    const items = catalogsById[field?.catalogId ?? '']?.items;
    const labels = codes.map(code => items?.find(item => item.code === code)?.label ?? code);
    return `${field?.label ?? t('filters.catalog.unknownField')}: ${labels.join(', ')}`;
  }

  function describeAuthor(userId: string): string {
    const member = members.find(membership => membership.userId === userId);
    return member ? getMemberName(member) : t('filters.removedMember');
  }

  function describeFilters(filters: QueryFilters): string {
    const {templateIds = [], statuses = [], date, authorIds = [], catalogValues = []} = filters;
    const parts = [
      templates
        .filter(({id}) => templateIds.includes(id))
        .map(({name}) => name)
        .join(', '),
      statuses.map(status => t(`common.recordStatus.${status}`)).join(', '),
      date && describeDateFilter(date),
      describeKilometerFilter(filters),
      authorIds.map(describeAuthor).join(', '),
      ...catalogValues.map(describeCatalogFilter),
    ];
    return parts.filter(Boolean).join(' · ') || t('filters.none');
  }

  return {describeDateFilter, describeKilometerFilter, describeCatalogFilter, describeFilters};
}
