import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { Banner } from './Banner';
import { FieldError } from './FieldError';

test.each([
  ['field error', <FieldError key="field" message="Too short" />],
  ['banner', <Banner key="banner" message="Too short" />],
])('a %s is announced where the platform has no live regions', (_name, element) => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  render(element);

  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Too short']] : []);
});
