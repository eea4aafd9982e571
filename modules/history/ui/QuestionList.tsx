import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useNow } from '@/lib/useNow';

import { QuestionRow } from './QuestionRow';
import { buildHistoryRows, type HistoryItem, type HistoryRow } from '../logic/history';
import { buildSearchIndex, parseSearchTerms, searchHistory } from '../logic/search';

const CLOCK_INTERVAL_MS = 60_000;

interface SearchFieldProps {
  query: string;
  resultCount: number;
  onChange: (query: string) => void;
}

function SearchField({ query, resultCount, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={t('history.search.label')}
      isLabelHidden
      placeholder={t('history.search.label')}
      icon="search"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      className="px-4 py-1"
      trailing={
        query !== '' && (
          <>
            <Text aria-live="polite" variant="footnote" color="textMuted">
              {t('history.search.resultCount', { count: resultCount })}
            </Text>
            <IconButton
              variant="plain"
              icon="close-circle"
              color="textMuted"
              label={t('history.search.clear')}
              onPress={() => onChange('')}
              className="-mx-2.5"
            />
          </>
        )
      }
    />
  );
}

interface QuestionListProps {
  items: HistoryItem[];
  onDelete: (questionId: string) => void;
}

export function QuestionList({ items, onDelete }: QuestionListProps) {
  const { t } = useTranslation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  const [query, setQuery] = useState('');

  const searchIndex = useMemo(
    () => buildSearchIndex(items, t('ask.subjects', { returnObjects: true })),
    [items, t],
  );
  const terms = useMemo(() => parseSearchTerms(query), [query]);
  const matches = useMemo(() => searchHistory(searchIndex, terms), [searchIndex, terms]);
  const rows = useMemo(() => buildHistoryRows(matches, now), [matches, now]);

  function changeQuery(nextQuery: string) {
    setQuery(nextQuery);
    listRef.current?.scrollToTop();
  }

  function renderRow({ item: row }: { item: HistoryRow }) {
    if (row.kind === 'heading') {
      return <SectionHeading title={t(`history.${row.key}`)} className="px-5 pb-2.5 pt-4" />;
    }
    return (
      <QuestionRow
        item={row.item}
        isFirst={row.isFirst}
        isLast={row.isLast}
        now={now}
        searchTerms={terms}
        onDelete={onDelete}
      />
    );
  }

  return (
    <>
      <SearchField query={query} resultCount={matches.length} onChange={changeQuery} />
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<OfflineBanner message={t('history.offline')} className="mx-4 mt-2" />}
        ListFooterComponent={<View className="h-12" />}
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('history.noMatches.title')}
            message={t('history.noMatches.message')}
            secondaryAction={{ label: t('history.noMatches.action'), onPress: () => setQuery('') }}
            className="px-4 pt-10"
          />
        }
      />
    </>
  );
}
