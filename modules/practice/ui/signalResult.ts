import type { TFunction } from 'i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { playHaptic } from '@/lib/theme/haptics';

import type { MarkingResult } from '../logic/answers/types';

/** Plays the haptic. For a marked answer it also closes the keyboard and announces the mark. */
export function signalResult(result: MarkingResult, t: TFunction): void {
  playHaptic(result === 'correct' ? 'success' : 'warning');
  if (result === 'invalid') return;
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(t(`practice.feedback.${result}.title`));
}
