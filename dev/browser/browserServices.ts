import type { DeviceServices } from '@/lib/services/services';

import { BrowserKatexView } from './BrowserKatexView';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserLocalFiles } from './browserLocalFiles';
import { browserReminders } from './browserReminders';
import { TOKEN_KEY } from './storageKeys';

export const browserServices: DeviceServices = {
  KatexView: BrowserKatexView,
  TimePicker: BrowserTimePicker,
  localFiles: browserLocalFiles,
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings.'),
  reminders: browserReminders,
  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
};
