import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { ThemeScope } from '@/lib/theme/ThemeScope';
import { SHADOWS } from '@/lib/theme/tokens';

import { Button } from './Button';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4_000;
const DURATION_WITH_ACTION_MS = 7_000;
/** Clears a Footer, and the tab bar's raised action. */
const BOTTOM_OFFSET = 96;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces any toast on screen. A toast outlives navigation, and lies below an open modal. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

function ToastCard({ message, isError, action }: Toast) {
  return (
    <ThemeScope palette="dark" role="status" className="mx-4">
      <View
        className="min-h-12 flex-row items-center gap-2.5 rounded-control border border-border bg-surfaceMuted pl-3.5 pr-2"
        style={SHADOWS.raised}
      >
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'danger' : 'primary'}
        />
        <Text className="flex-1 py-3">{message}</Text>
        {action && (
          <Button
            variant="text"
            size="medium"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </ThemeScope>
  );
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => hideToast, []);

  useEffect(() => {
    if (toast === null) return;
    const timeoutId = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (toast === null) return null;
  return (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <FadeInView key={toast.message}>
        <ToastCard {...toast} />
      </FadeInView>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({ host: { position: 'absolute', left: 0, right: 0 } });
