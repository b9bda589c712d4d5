import isDeepEqual from 'fast-deep-equal';

/** Ignores key order and undefined properties, as storage and the API do. */
export function isEqualAsJson(left: object, right: object): boolean {
  return isDeepEqual(JSON.parse(JSON.stringify(left)), JSON.parse(JSON.stringify(right)));
}
