import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card, HeroCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { AnswerText } from '@/components/math/AnswerText';
import { RichText } from '@/components/math/RichText';
import type { AnswerCheck, SolutionRead } from '@/lib/api/generated';

const CHECK_FORMULA_SIZE = 17;

function Answer({ text, badge }: { text: string; badge: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" variant="overline" color="textMuted">
          {t('solution.finalAnswer')}
        </Text>
        {badge}
      </View>
      <AnswerText text={text} />
    </>
  );
}

function CheckDetails({ check }: { check: AnswerCheck }) {
  return (
    <View className="mt-1 gap-1 border-t border-border pt-3">
      <RichText text={check.description} variant="footnote" color="textSecondary" align="left" />
      {check.formulas.map((latex, index) => (
        <RichText
          key={index}
          text={`$${latex.trim()}$`}
          align="left"
          formulaSize={CHECK_FORMULA_SIZE}
        />
      ))}
    </View>
  );
}

interface AnswerCardProps {
  solution: Pick<SolutionRead, 'finalAnswer' | 'check' | 'uncertain'>;
}

export function AnswerCard({ solution: { finalAnswer, check, uncertain } }: AnswerCardProps) {
  const { t } = useTranslation();
  if (uncertain) {
    return (
      <Card className="gap-2 rounded-hero border-2 border-reward p-5">
        <Answer
          text={finalAnswer}
          badge={<Badge tone="warning" icon="warning" label={t('solution.pleaseVerify')} />}
        />
      </Card>
    );
  }
  return (
    <HeroCard className="gap-2">
      <Answer
        text={finalAnswer}
        badge={check && <Badge isSolid icon="checkmark-circle" label={t('solution.checked')} />}
      />
      {check && <CheckDetails check={check} />}
    </HeroCard>
  );
}
