import type {Page} from '@playwright/test';
import {uploadFile} from '../../dev/seed/account';
import {createRoadGeoJson, getRoadPosition, roadKmEnd, roadKmStart} from '../../dev/seed/road';
import type {Team} from '../../dev/seed/team';
import type {Position} from '../../src/types/api';
import {fillInput, pressButton} from './controls';
import {configureDevice, supplyFile} from './device';
import {chooseProjectAction} from './projects';
import {acceptPrivacyNotice} from './recordForm';

const STEP_KM = 0.05;

/** The seed road from `kmStart` up to one step before `kmEnd`. */
export function getRoadSection(kmStart: number, kmEnd: number): Position[] {
  const length = Math.round((kmEnd - kmStart) / STEP_KM);
  return Array.from({length}, (_, index) => getRoadPosition(kmStart + index * STEP_KM));
}

export function createGeoJson(linesByName: Record<string, Position[]>): Buffer {
  const features = Object.entries(linesByName).map(([name, positions]) => ({
    type: 'Feature',
    properties: {name},
    geometry: {type: 'LineString', coordinates: positions.map(({lat, lng}) => [lng, lat])},
  }));
  return Buffer.from(JSON.stringify({type: 'FeatureCollection', features}));
}

/** The seed road, and a separate road of 3.3 km that is too short for the project's km range. */
export function createTwoRoadsGeoJson(): Buffer {
  const {lat, lng} = getRoadPosition(30);
  return createGeoJson({
    'Route 15': getRoadSection(roadKmStart, roadKmEnd),
    'Quarry road': [
      {lat: lat + 0.06, lng: lng + 0.06},
      {lat: lat + 0.09, lng: lng + 0.06},
    ],
  });
}

/** The seed road without its part from km 30 to km 30.3. */
export function createGapGeoJson(): Buffer {
  return createGeoJson({
    'First part': getRoadSection(roadKmStart, 30 + STEP_KM),
    'Second part': getRoadSection(30.3, roadKmEnd),
  });
}

/** A header and one post every 2 km, from 12 to 46. Those in `displacedKms` are 1 km to the north. */
export function createPostsCsv(displacedKms: number[] = []): string {
  const rows = Array.from({length: 18}, (_, index) => {
    const km = roadKmStart + 2 * index;
    const {lat, lng} = getRoadPosition(km);
    return `${km}+000\t${(lat + (displacedKms.includes(km) ? 0.009 : 0)).toFixed(6)}\t${lng}`;
  });
  return ['Km\tLatitude\tLongitude', ...rows].join('\n');
}

export function uploadSeedRoad({admin, project}: Team): Promise<void> {
  return uploadFile(admin, 'PUT', `/projects/${project.id}/alignment`, createRoadGeoJson());
}

export function openAlignmentScreen(page: Page): Promise<void> {
  return chooseProjectAction(page, 'Road line');
}

export function chooseRoadFile(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  return supplyFile(page, buttonName, {name: 'route-15.geojson', mimeType: 'text/plain', buffer});
}

export async function enterPosts(page: Page, postsCsv: string): Promise<void> {
  await page.getByRole('button', {name: /^Kilometre posts/}).click();
  await fillInput(page, 'Km, latitude, longitude', postsCsv);
  await pressButton(page, 'Apply');
}

/** Saves the previewed file, and waits until the device has downloaded the result. */
export async function saveRoadFile(page: Page): Promise<void> {
  await pressButton(page, 'Save road line');
  await page.getByRole('button', {name: 'Replace', exact: true}).waitFor();
  await page.getByText('Calibrated with').waitFor();
}

export function moveDeviceToKm(page: Page, km: number, accuracyMeters = 5): Promise<void> {
  return configureDevice(page, {position: {...getRoadPosition(km), accuracyMeters}});
}

export async function requestCurrentKm(page: Page): Promise<void> {
  await page.getByRole('button', {name: /^(Which km am I at|¿En qué km estoy)/}).click();
  await acceptPrivacyNotice(page);
}
