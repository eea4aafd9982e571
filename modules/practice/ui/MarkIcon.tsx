import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';

export const MARK_STYLES = {
  correct: { icon: 'checkmark-circle', tone: 'primary' },
  incorrect: { icon: 'close-circle', tone: 'danger' },
} as const;

export function MarkIcon({ isCorrect }: { isCorrect: boolean }) {
  const { t } = useTranslation();
  const mark = isCorrect ? 'correct' : 'incorrect';
  const { icon, tone } = MARK_STYLES[mark];
  return <Icon name={icon} color={tone} size={24} label={t(`practice.marks.${mark}`)} />;
}
