import '@expo/metro-runtime';

import { Root } from '@/lib/Root';
import { createSessionApi } from '@/lib/api/sessionApi';
import { nativeServices } from '@/lib/services/nativeServices';
import type { Services } from '@/lib/services/services';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { FakeStoreControl } from './FakeStoreControl';
import { getBrowserApiUrl, getPhoneApiUrl } from './apiUrl';
import { FakeBilling } from './billing.fake';
import { browserServices } from './browser/browserServices';

const isBrowser = Platform.OS === 'web';
const deviceServices = isBrowser ? browserServices : nativeServices;
const apiUrl = isBrowser ? getBrowserApiUrl() : getPhoneApiUrl();
const billing = new FakeBilling(apiUrl);

const services: Services = {
  ...deviceServices,
  apiUrl,
  api: createSessionApi(apiUrl, deviceServices.tokenStorage),
  billing,
  reportError: (error) => console.error(error),
};

function DevRoot() {
  return (
    <>
      <Root services={services} />
      <FakeStoreControl billing={billing} />
    </>
  );
}

// In the browser, provider sign-in ends in a popup, which only passes its URL to the opener.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(DevRoot);
