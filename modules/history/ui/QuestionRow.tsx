import { differenceInCalendarDays, isSameYear } from 'date-fns';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { ListGroupRow, type RowPosition } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { InlineRichText } from '@/components/math/InlineRichText';
import { formatClockTime, formatDate } from '@/lib/i18n/dates';
import { SUBJECT_STYLES } from '@/modules/ask/ui/subjects';
import { useSolveState } from '@/modules/solution/data/solve';
import { useLocale } from '@/state/preferences';

import type { HistoryItem } from '../logic/history';

const BADGES = {
  solving: { tone: 'primary', icon: 'hourglass' },
  unsure: { tone: 'warning', icon: 'warning' },
  retry: { tone: 'danger', icon: 'refresh' },
} as const;

function getBadgeName(item: HistoryItem, isSolving: boolean): keyof typeof BADGES | undefined {
  if (item.status === 'ready') return item.uncertain ? 'unsure' : undefined;
  return isSolving || item.status === 'pending' ? 'solving' : 'retry';
}

function useCreationLabel(createdAt: string, now: Date): string {
  const { t } = useTranslation();
  const locale = useLocale();
  const ageDays = differenceInCalendarDays(now, createdAt);
  if (ageDays === 0) return formatClockTime(createdAt);
  if (ageDays === 1) return t('history.yesterday');
  return formatDate(createdAt, isSameYear(createdAt, now) ? 'dayMonth' : 'dayMonthYear', locale);
}

function QuestionDetails({ item, now }: { item: HistoryItem; now: Date }) {
  const { t } = useTranslation();
  const badgeName = getBadgeName(item, useSolveState(item.id).isSolving);
  const creationLabel = useCreationLabel(item.createdAt, now);
  return (
    <View className="min-h-6 flex-row flex-wrap items-center gap-x-1.5">
      <Icon
        name={item.source === 'photo' ? 'camera-outline' : 'text-outline'}
        label={t(`history.sources.${item.source}`)}
        size={15}
        color="textMuted"
      />
      <Text variant="footnote" color="textMuted">
        {`${t(`ask.subjects.${item.subject}`)} · ${creationLabel}`}
      </Text>
      {badgeName && <Badge {...BADGES[badgeName]} label={t(`history.badges.${badgeName}`)} />}
    </View>
  );
}

/** Screen readers use the row's "delete" action instead. */
function DeleteAction({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="bg-danger">
      <PressableScale
        onPress={onPress}
        className="min-w-20 flex-1 items-center justify-center gap-1 px-3"
      >
        <Icon name="trash" color="surface" />
        <Text variant="footnote" weight="semibold" color="surface">
          {t('common.delete')}
        </Text>
      </PressableScale>
    </View>
  );
}

interface QuestionRowProps extends RowPosition {
  item: HistoryItem;
  now: Date;
  searchTerms: string[];
  onDelete: (questionId: string) => void;
}

export function QuestionRow({ item, now, searchTerms, onDelete, ...position }: QuestionRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const { icon, tone } = SUBJECT_STYLES[item.subject];

  // FlashList reuses a row for another question.
  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [item.id]);

  function requestDeletion() {
    swipeableRef.current?.close();
    onDelete(item.id);
  }

  function openSolution() {
    if (!isSwipedRef.current) router.navigate(`/solutions/${item.id}`);
  }

  return (
    <ListGroupRow {...position}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
        onSwipeableClose={() => (isSwipedRef.current = false)}
        renderRightActions={() => <DeleteAction onPress={requestDeletion} />}
      >
        <View className="bg-surface">
          <ListItem
            icon={icon}
            tone={tone}
            title={
              <InlineRichText
                text={item.richText}
                weight="medium"
                numberOfLines={2}
                highlightTerms={searchTerms}
              />
            }
            subtitle={<QuestionDetails item={item} now={now} />}
            accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
            onAccessibilityAction={requestDeletion}
            onPress={openSolution}
            className="py-3.5"
          />
        </View>
      </ReanimatedSwipeable>
    </ListGroupRow>
  );
}
