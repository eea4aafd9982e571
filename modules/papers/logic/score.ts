import { max, mean, sum } from 'd3-array';
import { isBefore } from 'date-fns';

import type {
  PaperAnswer,
  PaperRead,
  PaperSummary,
  PracticeItem,
  TopicScore,
} from '@/lib/api/generated';
import { HIGH_SCORE, MEDIUM_SCORE } from '@/lib/theme/tones';
import { markAnswer } from '@/modules/practice/logic/marking';

export const OUTCOMES = ['wrong', 'blank', 'correct'] as const;
export type Outcome = (typeof OUTCOMES)[number];

type PaperMarks = Pick<PaperRead, 'answers' | 'scoreByTopic'>;

export function isBlank(answer: string): boolean {
  return answer.trim() === '';
}

export function countAnswered(answers: string[]): number {
  return answers.filter((answer) => !isBlank(answer)).length;
}

/** An entirely blank paper earns no quest or plan credit. */
export function hasAnswer({ answers }: Pick<PaperMarks, 'answers'>): boolean {
  return answers.some(({ answer }) => !isBlank(answer));
}

export function isUnreadable(item: PracticeItem, answer: string): boolean {
  return !isBlank(answer) && markAnswer(item, answer) === 'invalid';
}

/** `answerTexts` are in the order of `items`. Blank and unreadable answers are incorrect. */
export function markPaper(items: PracticeItem[], answerTexts: string[]): PaperMarks {
  const answers = items.map((item, index) => {
    const answer = answerTexts[index]?.trim() ?? '';
    const correct = !isBlank(answer) && markAnswer(item, answer) === 'correct';
    return { itemId: item.id, answer, correct };
  });
  const scoreByTopic = [...new Set(items.map(({ topicId }) => topicId))].map((topicId) => {
    const topicAnswers = answers.filter((_, index) => items[index]?.topicId === topicId);
    const correct = topicAnswers.filter((answer) => answer.correct).length;
    return { topicId, correct, total: topicAnswers.length };
  });
  return { answers, scoreByTopic };
}

export function getOutcome({ answer, correct }: PaperAnswer): Outcome {
  if (correct) return 'correct';
  return isBlank(answer) ? 'blank' : 'wrong';
}

export function countCorrect(paper: PaperSummary): number {
  return sum(paper.scoreByTopic, ({ correct }) => correct);
}

/** From 0 to 1. */
export function computePaperScore(paper: PaperSummary): number {
  return countCorrect(paper) / paper.questionCount;
}

/** From 0 to 1. */
export function computeTopicScore({ correct, total }: TopicScore): number {
  return correct / total;
}

export function sortStrongestFirst(scores: TopicScore[]): TopicScore[] {
  return [...scores].sort((left, right) => computeTopicScore(right) - computeTopicScore(left));
}

/** Returns the topics below HIGH_SCORE, weakest first. */
export function findWeakTopics(scores: TopicScore[]): TopicScore[] {
  return sortStrongestFirst(scores)
    .filter((score) => computeTopicScore(score) < HIGH_SCORE)
    .reverse();
}

/** Counts only submitted papers. */
export function computeStatistics(papers: PaperSummary[]) {
  const scores = papers.filter(({ state }) => state === 'submitted').map(computePaperScore);
  return {
    paperCount: scores.length,
    averageScore: mean(scores) ?? 0,
    bestScore: max(scores) ?? 0,
  };
}

export function getResultLevel(paper: PaperSummary, allPapers: PaperSummary[]) {
  const score = computePaperScore(paper);
  const earlier = computeStatistics(
    allPapers.filter(
      ({ id, startedAt }) => id !== paper.id && isBefore(startedAt, paper.startedAt),
    ),
  );
  if (score === 1) return 'perfect';
  if (earlier.paperCount > 0 && score > earlier.bestScore) return 'best';
  if (score >= HIGH_SCORE) return 'high';
  return score >= MEDIUM_SCORE ? 'medium' : 'low';
}
