import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('a nested Text inherits what it does not override', () => {
  render(
    <Text variant="footnote" color="danger">
      Sent to <Text weight="bold">Mia</Text>
    </Text>,
  );

  expect(screen.getByText('Mia')).toHaveStyle({
    fontSize: 13,
    color: '#B91C1C',
    fontFamily: 'Inter_700Bold',
  });
});

test('Simplified Chinese uses the system font without tracking', () => {
  render(
    <Text variant="display" locale="zh-Hans">
      简体中文
    </Text>,
  );

  expect(screen.getByText('简体中文')).toHaveStyle({
    fontFamily: 'System',
    fontWeight: '800',
    letterSpacing: 0,
  });
});
