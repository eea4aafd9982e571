import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '@/lib/theme/ThemeProvider';

import { ModalQueueProvider } from './Modal';
import { ToastHost } from './Toast';

/** The providers that the design system's components need above them. */
export function UiProviders({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ModalQueueProvider>{children}</ModalQueueProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
