import { Linking } from 'react-native';

import { NativeKatexView } from './KatexView';
import { nativeLocalFiles } from './localFiles';
import type { DeviceServices } from './services';
import { secureTokenStorage } from './tokenStorage';

export const nativeServices: DeviceServices = {
  KatexView: NativeKatexView,
  localFiles: nativeLocalFiles,
  openSystemSettings: () => Linking.openSettings(),
  tokenStorage: secureTokenStorage,
};
