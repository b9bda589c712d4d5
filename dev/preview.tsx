import {createRoot} from 'react-dom/client';
import {AccessibilityInfo} from 'react-native';
import {version} from '../app.json';
import App from '../src/App';
import type {AppConfig} from '../src/platform';
import {createBrowserServices} from './fakes/browser/services';

// React Native Web lacks this method. Its other screen reader methods do nothing either.
AccessibilityInfo.sendAccessibilityEvent = () => {};

/** Reads a query parameter and keeps it for reloads, since navigation can rewrite the URL. */
function readParameter(name: string, defaultValue: string): string {
  const value =
    new URLSearchParams(window.location.search).get(name) ??
    sessionStorage.getItem(name) ??
    defaultValue;
  sessionStorage.setItem(name, value);
  return value;
}

async function renderPreview(): Promise<void> {
  const config: AppConfig = {
    apiUrl: readParameter('apiUrl', 'http://localhost:8080'),
    hasMapsKey: readParameter('hasMapsKey', 'true') === 'true',
    appVersion: version,
  };
  const services = await createBrowserServices();
  createRoot(document.getElementById('root')!).render(<App services={services} config={config} />);
}

void renderPreview();
