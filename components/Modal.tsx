import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { Modal as NativeModal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/lib/theme/ThemeScope';
import { useTheme } from '@/lib/theme/useTheme';

import { ModalQueue } from './ModalQueue';

const ModalQueueContext = createContext(new ModalQueue());

export function ModalQueueProvider({ children }: PropsWithChildren) {
  const [queue] = useState(() => new ModalQueue());
  return <ModalQueueContext value={queue}>{children}</ModalQueueContext>;
}

export type ModalProps = PropsWithChildren<{
  isVisible: boolean;
  /** Also called for Android's back button and the screen reader's escape gesture. */
  onClose: () => void;
}>;

/** A transparent, themed, full-screen layer. It waits for any other modal to finish closing. */
export function Modal({ isVisible, onClose, label, children }: ModalProps & { label?: string }) {
  const { scheme } = useTheme();
  const queue = use(ModalQueueContext);
  const [isPresented, setIsPresented] = useState(false);

  // A caller usually clears its content on close, which would empty the modal as it fades out.
  const [lastChildren, setLastChildren] = useState(children);
  if (isVisible && children !== lastChildren) setLastChildren(children);

  useEffect(() => {
    if (!isVisible) return;
    const release = queue.requestPresentation(() => setIsPresented(true));
    return () => {
      release();
      setIsPresented(false);
    };
  }, [isVisible, queue]);

  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={isVisible && isPresented}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <ThemeScope palette={scheme} aria-hidden={!isVisible} onAccessibilityEscape={onClose}>
          {lastChildren}
        </ThemeScope>
      </GestureHandlerRootView>
    </NativeModal>
  );
}
