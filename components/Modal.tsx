import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { Modal as NativeModal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/lib/theme/ThemeScope';
import { useTheme } from '@/lib/theme/useTheme';

import { ModalQueue } from './ModalQueue';
import { ToastHost } from './Toast';

/** The enclosing modal, or the app itself. */
const ParentContext = createContext({ queue: new ModalQueue(), isOpen: true });

export function ModalQueueProvider({ children }: PropsWithChildren) {
  const [root] = useState(() => ({ queue: new ModalQueue(), isOpen: true }));
  return <ParentContext value={root}>{children}</ParentContext>;
}

export type ModalProps = PropsWithChildren<{
  isVisible: boolean;
  /** Also called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
}>;

/** A transparent, themed, full-screen layer. Siblings take turns; a nested one stacks on top. */
export function Modal({ isVisible, onClose, label, children }: ModalProps & { label?: string }) {
  const { scheme } = useTheme();
  const { queue: siblingQueue, isOpen: isParentOpen } = use(ParentContext);
  const [childQueue] = useState(() => new ModalQueue());
  const [isPresented, setIsPresented] = useState(false);
  const isOpen = isVisible && isParentOpen;

  // A caller usually clears its content on close, which would empty the modal as it fades out.
  const [lastChildren, setLastChildren] = useState(children);
  if (isOpen && children !== lastChildren) setLastChildren(children);

  useEffect(() => {
    if (!isOpen) return;
    const release = siblingQueue.requestPresentation(() => setIsPresented(true));
    // On iOS, dismissing a modal that still presents another dismisses only the other.
    return () =>
      childQueue.runWhenIdle(() => {
        setIsPresented(false);
        release();
      });
  }, [childQueue, isOpen, siblingQueue]);

  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isPresented}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope
          palette={scheme}
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          className={isOpen ? 'flex-1' : 'pointer-events-none flex-1'}
        >
          <ParentContext value={{ queue: childQueue, isOpen }}>{lastChildren}</ParentContext>
          {isOpen && <ToastHost />}
        </ThemeScope>
      </GestureHandlerRootView>
    </NativeModal>
  );
}
