import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { AnswerText } from '@/components/math/AnswerText';
import { RichText } from '@/components/math/RichText';

const CORRECTION_FONT_SIZE = 21;

function Correction({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  if (!isRevealed) {
    return (
      <Button
        variant="soft"
        size="medium"
        icon="eye-outline"
        label={t('working.result.showCorrection')}
        onPress={() => setIsRevealed(true)}
      />
    );
  }
  return (
    <FadeInView riseDistance={-4}>
      <View aria-live="polite" className="gap-1 rounded-tile bg-primarySoft p-3">
        <Text variant="overline" color="primary">
          {t('working.result.correction')}
        </Text>
        <AnswerText text={text} fontSize={CORRECTION_FONT_SIZE} align="left" />
      </View>
    </FadeInView>
  );
}

export function MistakeHelp({
  hint,
  correctedLine,
}: {
  hint: string;
  correctedLine: string | null;
}) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 rounded-tile bg-surface p-3">
      <View className="flex-row gap-2">
        <Icon name="bulb" color="primary" label={t('working.result.hint')} />
        <RichText text={hint} className="flex-1" />
      </View>
      {correctedLine !== null && <Correction text={correctedLine} />}
    </View>
  );
}
