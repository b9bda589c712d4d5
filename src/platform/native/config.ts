import {TRAMO_API_URL, TRAMO_MAPS_API_KEY} from '@env';
import {version} from '../../../app.json';
import type {AppConfig} from '../PlatformContext';

/** Reached only by debug builds: a release does not build without an HTTPS TRAMO_API_URL. */
const DEFAULT_API_URL = 'http://localhost:8080';

export function createAppConfig(): AppConfig {
  return {
    apiUrl: (TRAMO_API_URL || DEFAULT_API_URL).replace(/\/+$/, ''),
    hasMapsKey: Boolean(TRAMO_MAPS_API_KEY),
    appVersion: version,
  };
}
