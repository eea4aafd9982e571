import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { PracticeItem } from '@/lib/api/generated';

import { getChoiceLetter } from './answers/choiceAnswer';
import type { MarkingResult } from './answers/types';
import { markAnswer } from './marking';

const items = execFileSync('.venv/bin/python', ['-m', 'dev.export_bank'], {
  cwd: path.join(__dirname, '../../../server'),
  encoding: 'utf8',
  maxBuffer: Infinity,
})
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line) as PracticeItem);

function listMismatches(
  listAnswers: (item: PracticeItem) => string[],
  expectedResults: MarkingResult[],
) {
  return items.flatMap((item) =>
    listAnswers(item)
      .filter((answer) => !expectedResults.includes(markAnswer(item, answer)))
      .map((answer) => `${item.prompt} -> ${answer}`),
  );
}

test('the exported bank has all four answer types', () => {
  expect(new Set(items.map((item) => item.answerType)).size).toBe(4);
});

test('every key is correct', () => {
  const listKeys = (item: PracticeItem) => [item.answerKey, ...item.acceptedAnswers];

  expect(listMismatches(listKeys, ['correct'])).toEqual([]);
});

test('every key followed by its unit is correct', () => {
  const appendUnit = ({ answerKey, unit }: PracticeItem) => (unit ? [`${answerKey} ${unit}`] : []);

  expect(listMismatches(appendUnit, ['correct'])).toEqual([]);
});

test('every wrong choice is incorrect', () => {
  const listWrongLetters = ({ answerKey, choices }: PracticeItem) =>
    (choices ?? [])
      .map((_, index) => getChoiceLetter(index))
      .filter((letter) => letter !== answerKey);

  expect(listMismatches(listWrongLetters, ['incorrect'])).toEqual([]);
});

test('no question typed back is correct', () => {
  const listQuestions = ({ mathText }: PracticeItem) => (mathText ? [mathText] : []);

  expect(listMismatches(listQuestions, ['incorrect', 'invalid'])).toEqual([]);
});
