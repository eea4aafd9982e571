import { createContext, use, type ComponentType } from 'react';

import type { Api } from '@/lib/api/generated';

import type { KatexViewProps } from './KatexView';
import type { TimePickerProps } from './TimePicker';
import type { Billing } from './billing';
import type { ReportError } from './crashReports';
import type { LocalFiles } from './localFiles';
import type { Reminders } from './reminders';
import type { TokenStorage } from './tokenStorage';

/** Platform features that the browser preview lacks. */
export interface DeviceServices {
  KatexView: ComponentType<KatexViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
  localFiles: LocalFiles;
  openSystemSettings: () => Promise<void>;
  reminders: Reminders;
  tokenStorage: TokenStorage;
}

/** Everything outside the app that screens call. Each entry point builds one. */
export interface Services extends DeviceServices {
  api: Api;
  apiUrl: string;
  billing: Billing;
  reportError: ReportError;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
