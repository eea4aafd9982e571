import { Pressable } from 'react-native';

/** The backdrop of a modal. It is hidden from screen readers, which have a labelled control. */
export function Scrim({ onPress }: { onPress: () => void }) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0 bg-scrim/[0.56] web:outline-none"
    />
  );
}
