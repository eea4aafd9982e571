import type { TFunction } from 'i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { playHaptic } from '@/lib/theme/haptics';

import type { Verdict } from '../logic/answers/types';

/** Plays the haptic. For a marked answer it also closes the keyboard and announces the mark. */
export function signalVerdict(verdict: Verdict, t: TFunction): void {
  playHaptic(verdict === 'correct' ? 'success' : 'warning');
  if (verdict === 'invalid') return;
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(t(`practice.feedback.${verdict}.title`));
}
