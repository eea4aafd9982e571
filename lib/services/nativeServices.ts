import { Linking } from 'react-native';

import { NativeKatexView } from './KatexView';
import { NativeTimePicker } from './TimePicker';
import { nativeLocalFiles } from './localFiles';
import { nativeReminders } from './reminders';
import type { DeviceServices } from './services';
import { secureTokenStorage } from './tokenStorage';

export const nativeServices: DeviceServices = {
  KatexView: NativeKatexView,
  TimePicker: NativeTimePicker,
  localFiles: nativeLocalFiles,
  openSystemSettings: () => Linking.openSettings(),
  reminders: nativeReminders,
  tokenStorage: secureTokenStorage,
};
