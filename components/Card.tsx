import { View, type ViewProps } from 'react-native';

import { ThemeScope } from '@/lib/theme/ThemeScope';
import { mergeClasses } from '@/lib/theme/classNames';
import { SHADOWS } from '@/lib/theme/tokens';

import { GradientFill } from './GradientFill';
import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, className, style, ...viewProps }: CardProps) {
  const cardProps = {
    ...viewProps,
    className: mergeClasses('rounded-card border border-border bg-surface p-4', className),
    style: [SHADOWS.card, style],
  };
  return onPress ? <PressableScale {...cardProps} onPress={onPress} /> : <View {...cardProps} />;
}

interface HeroCardProps extends Omit<ViewProps, 'style'> {
  gradient?: 'hero' | 'review';
}

/** A gradient card. Inside it, text and primary buttons turn white and soft fills turn dark. */
export function HeroCard({ gradient = 'hero', className, children, ...viewProps }: HeroCardProps) {
  return (
    <ThemeScope
      {...viewProps}
      palette={gradient}
      className={mergeClasses('overflow-hidden rounded-hero p-5', className)}
    >
      <GradientFill gradient={gradient} />
      {children}
    </ThemeScope>
  );
}
