import { MAX_LINE_COUNT, splitLines, workingFormSchema } from './workingForm';

test('blank lines and invisible characters are dropped', () => {
  expect(splitLines('\ufeff2x = 2\r\n\u200b\r\n x = 1 \n')).toEqual(['2x = 2', 'x = 1']);
});

test('the line limit comes from the API schema', () => {
  expect(MAX_LINE_COUNT).toBe(30);
});

test.each([
  ['empty', ' \n'],
  ['tooManyLines', 'x = 1\n'.repeat(31)],
  ['lineTooLong', '1'.repeat(301)],
  [undefined, 'x = 1\n\n'.repeat(30)],
])('validation reports %s', (expectedMessage, text) => {
  expect(workingFormSchema.safeParse({ text }).error?.issues[0]?.message).toBe(expectedMessage);
});
