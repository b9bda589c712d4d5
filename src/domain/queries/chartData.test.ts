import fc from 'fast-check';
import {countByKm} from '../histograms';
import {
  listCatalogBars,
  listHotspots,
  listKilometerTicks,
  rankChartFields,
  toKilometerFilter,
} from './chartData';

test('a bar adds up the templates that share its field key', () => {
  const high = {templateId: 'a', fieldKey: 'severity', code: 'H', label: 'High', count: 2};
  const counts = [
    {...high, code: 'L', label: 'Low', count: 3},
    high,
    {...high, templateId: 'b'},
    {...high, fieldKey: 'risk'},
  ];
  expect(listCatalogBars(counts, 'severity')).toEqual([
    {code: 'H', label: 'High', count: 4},
    {code: 'L', label: 'Low', count: 3},
  ]);
});

test('the chart starts with the single-choice list that has the most records', () => {
  const countsByKey = {lane: 2, work: 9, severity: 5, unused: 0};
  const fields = Object.keys(countsByKey).map((key, order) => ({
    key,
    order,
    label: key,
    type: key === 'work' ? ('multiList' as const) : ('list' as const),
    required: false,
    templateId: 'a',
    templateName: 'Patch',
  }));
  const counts = Object.entries(countsByKey).map(([fieldKey, count]) => ({
    templateId: 'a',
    fieldKey,
    code: 'X',
    label: 'X',
    count,
  }));
  expect(rankChartFields(fields, counts).map(({key}) => key)).toEqual(['severity', 'lane', 'work']);
});

test.each([
  [
    [1, 9, 2, 7, 5],
    [9, 7, 5],
  ],
  [[2, 9, 2, 2, 2], [9]],
  [[1, 0, 3], [3]],
  [[2, 0, 2], []],
  [[], []],
])('bins with the counts %j have the hotspots %j', (counts, expected) => {
  const bins = counts.map((count, km) => ({kmStart: km, kmEnd: km + 1, count}));
  expect(listHotspots(bins).map(bin => bin.count)).toEqual(expected);
});

test('the filter of a bin excludes the first meter of the next bin', () => {
  expect(toKilometerFilter({kmStart: 12.2, kmEnd: 12.3, count: 1})).toEqual({
    kmFrom: 12.2,
    kmTo: 12.299,
  });
});

test('ticks fall on round kilometres', () => {
  expect(listKilometerTicks(countByKm([12.4, 47.8])).map(tick => tick.km)).toEqual([20, 30, 40]);
});

test('any strip chart has from 2 to 5 ticks', () => {
  const kilometerPoints = fc.array(fc.double({min: 0, max: 3000, noNaN: true}), {minLength: 1});
  fc.assert(
    fc.property(kilometerPoints, points => {
      const tickCount = listKilometerTicks(countByKm(points)).length;
      return tickCount >= 2 && tickCount <= 5;
    }),
    {seed: 1},
  );
});
