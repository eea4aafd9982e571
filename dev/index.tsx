import '@expo/metro-runtime';

import { Root } from '@/lib/Root';
import { createSessionApi } from '@/lib/api/sessionApi';
import { nativeServices } from '@/lib/services/nativeServices';
import type { Services } from '@/lib/services/services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { browserServices } from './browser/browserServices';

const isBrowser = Platform.OS === 'web';
const deviceServices = isBrowser ? browserServices : nativeServices;
const apiUrl = isBrowser ? getBrowserApiUrl() : getPhoneApiUrl();

const services: Services = {
  ...deviceServices,
  apiUrl,
  api: createSessionApi(apiUrl, deviceServices.tokenStorage),
};

registerRootComponent(() => <Root services={services} />);
