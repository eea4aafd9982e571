import { useEffect, useId } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getErrorMessage } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';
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

interface ToastState {
  toast: Toast | null;
  /** The mounted hosts, topmost last. */
  hostIds: string[];
  /** The hosts from when `toast` was shown, so that a modal that opens later covers it. */
  eligibleHostIds: string[];
}

const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [], eligibleHostIds: [] }));

/** Replaces any toast on screen. A toast outlives navigation and the modal that it appears in. */
export function showToast(toast: Toast): void {
  useToastStore.setState(({ hostIds }) => ({ toast, eligibleHostIds: hostIds }));
  AccessibilityInfo.announceForAccessibility(toast.message);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error, i18n.t), isError: true });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Registers a host, and returns the toast while that host is the one to draw it. */
function useHostedToast(): Toast | null {
  const hostId = useId();

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  return useToastStore(({ toast, hostIds, eligibleHostIds }) =>
    hostIds.filter((id) => eligibleHostIds.includes(id)).at(-1) === hostId ? toast : null,
  );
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
  const toast = useHostedToast();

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
