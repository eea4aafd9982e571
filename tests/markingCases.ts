import type { MarkableItem, MarkingResult } from '@/modules/practice/logic/answers/types';
import { markAnswer } from '@/modules/practice/logic/marking';

type MarkingCase = [
  prompt: string,
  answerKey: string,
  answers: Partial<Record<MarkingResult, string[]>>,
];

/** Declares one test for each answer, which expects the result that the answer is listed under. */
export function defineMarkingTests(answerType: MarkableItem['answerType'], cases: MarkingCase[]) {
  describe.each(cases)('%s (key %s)', (prompt, answerKey, answersByResult) => {
    const rows = Object.entries(answersByResult).flatMap(([result, answers]) =>
      answers.map((answer) => [answer, result] as const),
    );
    test.each(rows)('%j is %s', (answer, expectedResult) => {
      expect(markAnswer({ answerType, answerKey, prompt }, answer)).toBe(expectedResult);
    });
  });
}
