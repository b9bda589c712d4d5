import {createServerRecord} from '../../../../dev/testing/fixtures';
import {computeRegion} from '../../../platform';
import {createClusterIndex, listClusters, type LocatedRecord} from './recordClusters';

const MAP_SIZE = {width: 358, height: 400};
const METERS_PER_DEGREE = 111_195;

function createRecordsAt(...northingsInMeters: number[]): LocatedRecord[] {
  return northingsInMeters.map((meters, index) => ({
    ...createServerRecord({id: `record-${index}`}),
    photos: [],
    syncState: 'synced',
    lat: 19.3 + meters / METERS_PER_DEGREE,
    lng: -99.7,
  }));
}

function listFittedClusters(records: LocatedRecord[]) {
  return listClusters(createClusterIndex(records), computeRegion(records), MAP_SIZE);
}

it('groups the records that are close at the zoom level of the region', () => {
  const clusters = listFittedClusters(createRecordsAt(0, 300, 30_000));

  expect(clusters.map(cluster => cluster.records.length).sort()).toEqual([1, 2]);
});

it.each([0, 20, 60, 95, 120, 200, 400])(
  'reports two records %d m apart as separable only if fitting the map to them splits them',
  distance => {
    const records = createRecordsAt(0, distance);
    const region = {...computeRegion(records), latDelta: 1, lngDelta: 1};

    const [cluster] = listClusters(createClusterIndex(records), region, MAP_SIZE);

    expect(cluster?.isSeparable).toBe(listFittedClusters(records).length === 2);
  },
);
