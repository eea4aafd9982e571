import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';

import type { useQuestionForm } from './useQuestionForm';

interface QuestionActionsProps {
  form: ReturnType<typeof useQuestionForm>;
  isDisabled?: boolean;
}

export function QuestionActions({
  form: { solveButtonProps, onCheckWorking },
  isDisabled = false,
}: QuestionActionsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {onCheckWorking && (
        <Button
          variant="outline"
          label={t('working.title')}
          isDisabled={isDisabled}
          onPress={onCheckWorking}
          className="grow"
        />
      )}
      <Button
        {...solveButtonProps}
        isDisabled={isDisabled || solveButtonProps.isDisabled}
        className="grow-[8]"
      />
    </View>
  );
}
