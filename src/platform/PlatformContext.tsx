import {createContext, useContext, useMemo, type ReactElement, type ReactNode} from 'react';
import type {PlatformComponents} from './components';
import type {DeviceServices} from './services';

export type PlatformServices = DeviceServices & PlatformComponents;

export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  hasMapsKey: boolean;
  appVersion: string;
}

interface PlatformContextValue {
  services: PlatformServices;
  config: AppConfig;
}

const PlatformContext = createContext<PlatformContextValue | null>(null);

export function PlatformProvider({
  services,
  config,
  children,
}: PlatformContextValue & {children: ReactNode}): ReactElement {
  const value = useMemo(() => ({services, config}), [services, config]);
  return <PlatformContext value={value}>{children}</PlatformContext>;
}

function usePlatformContext(): PlatformContextValue {
  const value = useContext(PlatformContext);
  if (!value) {
    throw new Error('usePlatform and useAppConfig require a PlatformProvider ancestor');
  }
  return value;
}

export function usePlatform(): PlatformServices {
  return usePlatformContext().services;
}

export function useAppConfig(): AppConfig {
  return usePlatformContext().config;
}
