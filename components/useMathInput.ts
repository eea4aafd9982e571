import { useRef, useState } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';

import {
  applyInsertion,
  restoreDoubleMinus,
  type MathInsertion,
  type TextSelection,
} from './mathKeys';

/** Spread `inputProps` on a TextField, and pass `insertKey` to MathKeyRow's `onKeyPress`. */
export function useMathInput(value: string, onChangeText: (text: string) => void) {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>(null);
  // Set only from an insertion to the next event: a controlled selection breaks Chinese input.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function insertKey(insertion: MathInsertion) {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const { text, cursorIndex } = applyInsertion(value, selection, insertion);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection(selectionRef.current);
    onChangeText(text);
    inputRef.current?.focus();
  }

  const inputProps = {
    ref: inputRef,
    value,
    selection: forcedSelection,
    autoCapitalize: 'none',
    autoCorrect: false,
    onChangeText: (text: string) => {
      setForcedSelection(undefined);
      onChangeText(restoreDoubleMinus(value, text));
    },
    onSelectionChange: (event: TextInputSelectionChangeEvent) => {
      selectionRef.current = event.nativeEvent.selection;
      setForcedSelection(undefined);
    },
  } as const;

  return { inputProps, insertKey };
}
