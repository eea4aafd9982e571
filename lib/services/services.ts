import { createContext, use, type ComponentType } from 'react';

import type { Api } from '@/lib/api/generated';

import type { KatexViewProps } from './KatexView';
import type { LocalFiles } from './localFiles';
import type { TokenStorage } from './tokenStorage';

/** Platform features that the browser preview lacks. */
export interface DeviceServices {
  KatexView: ComponentType<KatexViewProps>;
  localFiles: LocalFiles;
  openSystemSettings: () => Promise<void>;
  tokenStorage: TokenStorage;
}

/** Everything outside the app that screens call. Each entry point builds one. */
export interface Services extends DeviceServices {
  api: Api;
  apiUrl: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
