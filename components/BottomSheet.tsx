import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { mergeClasses } from '@/lib/theme/classNames';
import { DURATIONS_MS, EASE_OUT } from '@/lib/theme/motion';

import { Modal, type ModalProps } from './Modal';
import { Scrim } from './Scrim';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const HANDLE_HIT_SLOP = 8;
const SLIDE_TIMING = { duration: DURATIONS_MS.enter, easing: EASE_OUT };

interface BottomSheetProps extends ModalProps {
  title?: string;
  /** Actions pinned below the scrolling content. */
  footer?: ReactNode;
  contentClassName?: string;
}

function useSheetMotion(onClose: () => void) {
  const offset = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
      else offset.set(withTiming(0, SLIDE_TIMING));
    });
  return { slideStyle, dragGesture };
}

function SheetPanel({
  title,
  footer,
  contentClassName,
  onClose,
  children,
}: Omit<BottomSheetProps, 'isVisible'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { slideStyle, dragGesture } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top }]}
    >
      <Scrim onPress={onClose} />
      <Animated.View style={[styles.panel, slideStyle]}>
        <View
          className="-mx-px shrink rounded-t-sheet border border-b-0 border-border bg-surface"
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <Pressable
                role="button"
                aria-label={t('components.dismiss')}
                hitSlop={HANDLE_HIT_SLOP}
                onPress={() => onClose()}
                className="h-7 self-center px-6 pt-2"
              >
                <View className="h-[5px] w-10 rounded-full bg-borderStrong/40" />
              </Pressable>
              {!!title && (
                <Text role="heading" variant="title2" className="px-5 pb-3">
                  {title}
                </Text>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            className="grow-0"
            contentContainerClassName={mergeClasses('gap-3 px-5 pb-4', contentClassName)}
          >
            {children}
          </ScrollView>
          {footer && <View className="gap-1 px-5 pb-3 pt-1">{footer}</View>}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function BottomSheet({ isVisible, ...panelProps }: BottomSheetProps) {
  return (
    <Modal isVisible={isVisible} onClose={panelProps.onClose} label={panelProps.title}>
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, marginTop: 24 },
});
