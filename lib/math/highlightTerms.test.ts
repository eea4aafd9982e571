import { highlightTerms } from './highlightTerms';
import { joinRuns, splitUnicodeMath } from './runs';

test.each([
  ['solve', 'Solve'],
  ['2x2-3', '2x² − 3'],
  ['(', ''],
])('the term %j highlights %j', (term, expectedText) => {
  const runs = highlightTerms(splitUnicodeMath('Solve 2x² − 3'), [term]);

  expect(joinRuns(runs.filter((run) => run.isHighlighted))).toBe(expectedText);
});
