import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { IconTile } from '@/components/IconTile';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import type { PlanTaskRead } from '@/lib/api/generated';
import { mergeClasses } from '@/lib/theme/classNames';
import { SHADOWS } from '@/lib/theme/tokens';
import { ACTIVITIES } from '@/modules/home/ui/activities';

import { DragHandle, type DragHandleProps } from './DragHandle';
import { useTaskText } from './useTaskText';

interface TaskItemProps extends Omit<DragHandleProps, 'label'> {
  task: PlanTaskRead;
  onOpen: () => void;
  onDoneChange: (done: boolean) => void;
}

export function TaskItem({ task, onOpen, onDoneChange, ...handleProps }: TaskItemProps) {
  const { t } = useTranslation();
  const { title, detail } = useTaskText(task);
  const { icon, tone } = ACTIVITIES[task.kind];
  const { isDragged } = handleProps;

  return (
    <Card
      className={mergeClasses(
        'mb-2 flex-row items-center p-0 pl-3.5',
        isDragged && 'border-primary',
      )}
      style={isDragged && SHADOWS.raised}
    >
      <Checkbox label={title} isChecked={task.done} onChange={onDoneChange} />
      <PressableScale
        onPress={() => onOpen()}
        className="ml-3 flex-1 flex-row items-center gap-3 py-2.5"
      >
        <IconTile icon={icon} tone={tone} size={36} />
        <View className="flex-1">
          <Text
            weight="semibold"
            color={task.done ? 'textMuted' : 'text'}
            className={task.done ? 'line-through' : 'no-underline'}
          >
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      </PressableScale>
      <DragHandle {...handleProps} label={t('studyPlan.move.title', { task: title })} />
    </Card>
  );
}
