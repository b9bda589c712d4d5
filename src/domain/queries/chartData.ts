import type {CatalogCount, KmBin} from '../../types/api';
import {toMeters} from '../kilometerPoint';
import {removeRepeatedKeys, type QueryField} from './queryFields';
import type {KilometerFilter} from './queryFilters';

export type CatalogBar = Pick<CatalogCount, 'code' | 'label' | 'count'>;

interface KilometerTick {
  km: number;
  /** From 0 at the start of the first bin to 1 at the end of the last. */
  position: number;
}

const MAX_HOTSPOT_COUNT = 3;
const MAX_TICK_COUNT = 5;
const TICK_FACTORS = [1, 2, 5, 10, 20];

/** Longest first. A filter matches a key in every template, so its counts are added up. */
export function listCatalogBars(counts: readonly CatalogCount[], fieldKey: string): CatalogBar[] {
  const barsByCode = new Map<string, CatalogBar>();
  for (const {code, label, count} of counts.filter(entry => entry.fieldKey === fieldKey)) {
    barsByCode.set(code, {code, label, count: count + (barsByCode.get(code)?.count ?? 0)});
  }
  return [...barsByCode.values()].sort((a, b) => b.count - a.count);
}

/** The fields that have counts. Single-choice lists come first, those with more records earlier. */
export function rankChartFields(
  fields: readonly QueryField[],
  counts: readonly CatalogCount[],
): QueryField[] {
  const ranked = fields
    .map(field => ({
      field,
      total: counts
        .filter(
          ({templateId, fieldKey}) => templateId === field.templateId && fieldKey === field.key,
        )
        .reduce((sum, {count}) => sum + count, 0),
    }))
    .filter(({total}) => total > 0)
    .sort((a, b) => b.total - a.total)
    .map(({field}) => field);
  return removeRepeatedKeys([...ranked.filter(field => field.type === 'list'), ...ranked]);
}

/** The fullest bins, fullest first. A bin that ties with an unlisted one does not stand out. */
export function listHotspots(bins: readonly KmBin[]): KmBin[] {
  const ranked = bins.filter(bin => bin.count > 0).sort((a, b) => b.count - a.count);
  const ordinaryCount = (ranked[MAX_HOTSPOT_COUNT] ?? ranked.at(-1))?.count ?? 0;
  return ranked.filter(bin => bin.count > ordinaryCount);
}

/** A bin excludes its end and a filter includes it, so the filter ends one meter earlier. */
export function toKilometerFilter({kmStart, kmEnd}: KmBin): KilometerFilter {
  return {kmFrom: kmStart, kmTo: (toMeters(kmEnd) - 1) / 1000};
}

export function getBinLengthMeters({kmStart, kmEnd}: KmBin): number {
  return toMeters(kmEnd) - toMeters(kmStart);
}

/** Picks evenly spaced, round bin edges to label. */
export function listKilometerTicks(bins: readonly KmBin[]): KilometerTick[] {
  const [firstBin] = bins;
  if (!firstBin) {
    return [];
  }
  const factor = TICK_FACTORS.find(candidate => bins.length / candidate < MAX_TICK_COUNT) ?? 1;
  const stepMeters = factor * getBinLengthMeters(firstBin);
  return [firstBin.kmStart, ...bins.map(bin => bin.kmEnd)]
    .map((km, index) => ({km, position: index / bins.length}))
    .filter(({km}) => toMeters(km) % stepMeters === 0);
}
