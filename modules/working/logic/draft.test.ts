import { openDraft, type QuestionSource } from './draft';

function buildSource(finalText: string, stage: QuestionSource['stage']): QuestionSource {
  return {
    kind: 'question',
    questionId: finalText,
    finalText,
    subject: 'math',
    scanId: null,
    stage,
  };
}

test('reopening a question keeps its working', () => {
  const draft = { source: buildSource('2x+5=7', 'checked'), text: 'x = 1' };

  expect(openDraft(draft, buildSource('2x+5=7', 'solved')).text).toBe('x = 1');
});

test('correcting a question before its first check keeps the working', () => {
  const draft = { source: buildSource('2x+5=', 'new'), text: 'x = 1' };

  expect(openDraft(draft, buildSource('2x+5=7', 'new')).text).toBe('x = 1');
});

test('the question after a checked one starts empty', () => {
  const draft = { source: buildSource('2x+5=7', 'checked'), text: 'x = 1' };

  expect(openDraft(draft, buildSource('3x=12', 'new')).text).toBe('');
});
