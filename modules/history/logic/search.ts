import type { Subject } from '@/lib/api/generated';

import type { HistoryItem } from './history';

const SPACED_OPERATOR_PATTERN = /\s*([-+=*/<>×÷≤≥])\s*/g;

type SearchIndex = { item: HistoryItem; text: string }[];

/** Makes "Ｘ² − 2x" equal to "x^2-2x". NFKC turns "²" into "2", so "^" is dropped. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\^\u200b\ufeff]/g, '')
    .replace(/[−–—]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(SPACED_OPERATOR_PATTERN, '$1');
}

export function buildSearchIndex(
  items: HistoryItem[],
  subjectNames: Record<Subject, string>,
): SearchIndex {
  return items.map((item) => ({
    item,
    text: normalizeSearchText(`${item.finalText}\n${subjectNames[item.subject]}`),
  }));
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the items that contain every term. */
export function searchHistory(index: SearchIndex, terms: string[]): HistoryItem[] {
  return index
    .filter(({ text }) => terms.every((term) => text.includes(term)))
    .map(({ item }) => item);
}
