import askStrings from '@/locales/en/ask.json';
import { buildQuestionSummary } from '@/tests/factories/questions';

import { buildSearchIndex, parseSearchTerms, searchHistory } from './search';

const index = buildSearchIndex(
  [
    buildQuestionSummary({ id: 'quadratic', finalText: 'Solve x^2 - 2x = 3' }),
    buildQuestionSummary({ id: 'chinese', finalText: '解方程式（2x＋5＝7）' }),
    buildQuestionSummary({ id: 'law', finalText: 'State Newton’s law', subject: 'physics' }),
  ],
  askStrings.subjects,
);

test.each([
  ['  ', ['quadratic', 'chinese', 'law']],
  ['SOLVE', ['quadratic']],
  ['ｘ² − 2x', ['quadratic']],
  ['2x + 5', ['chinese']],
  ['方程', ['chinese']],
  ['(2x', ['chinese']],
  ["law newton's", ['law']],
  ['physics', ['law']],
  ['solve law', []],
  ['.*', []],
])('query %j finds %j', (query, expectedIds) => {
  expect(searchHistory(index, parseSearchTerms(query)).map(({ id }) => id)).toEqual(expectedIds);
});
