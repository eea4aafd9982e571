import { act, screen } from '@testing-library/react-native';

import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { usePreferencesStore } from '@/state/preferences';
import { renderScreen } from '@/tests/renderScreen';

import { ThemeScope } from './ThemeScope';

beforeEach(() => usePreferencesStore.setState({ appearance: 'system' }));

test('the appearance preference recolours the app at once', async () => {
  await renderScreen(<Text>Hello</Text>);

  await act(async () => usePreferencesStore.setState({ appearance: 'dark' }));

  expect(screen.getByText('Hello')).toHaveStyle({ color: '#F9FAFB' });
});

test('a dark scope affects its subtree only', async () => {
  await renderScreen(
    <>
      <Text>Outside</Text>
      <ThemeScope palette="dark">
        <Text>Camera</Text>
      </ThemeScope>
    </>,
  );

  expect(screen.getByText('Camera')).toHaveStyle({ color: '#F9FAFB' });
  expect(screen.getByText('Outside')).toHaveStyle({ color: '#111827' });
});

test('a modal opened from a gradient takes the colours of the screen', async () => {
  await renderScreen(
    <ThemeScope palette="hero">
      <Dialog
        isVisible
        title="Start?"
        confirmLabel="Start"
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
    </ThemeScope>,
  );

  expect(screen.getByText('Start?')).toHaveStyle({ color: '#111827' });
});
