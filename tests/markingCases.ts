import type { MarkableItem, Verdict } from '@/modules/practice/logic/answers/types';
import { markAnswer } from '@/modules/practice/logic/marking';

type MarkingCase = [prompt: string, answerKey: string, answers: Partial<Record<Verdict, string[]>>];

/** Declares one test for each answer, which expects the verdict that the answer is listed under. */
export function defineMarkingTests(answerType: MarkableItem['answerType'], cases: MarkingCase[]) {
  describe.each(cases)('%s (key %s)', (prompt, answerKey, answersByVerdict) => {
    const rows = Object.entries(answersByVerdict).flatMap(([verdict, answers]) =>
      answers.map((answer) => [answer, verdict] as const),
    );
    test.each(rows)('%j is %s', (answer, expectedVerdict) => {
      expect(markAnswer({ answerType, answerKey, prompt }, answer)).toBe(expectedVerdict);
    });
  });
}
