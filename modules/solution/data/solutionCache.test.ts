import { readSubmissions, saveSubmission } from '@/modules/history/data/submissions';
import { createAccountWrapper } from '@/tests/accountWrapper';
import { buildQuestionDetail, buildQuestionSummary } from '@/tests/factories/questions';
import { mockEndpoint } from '@/tests/mockServer';

import { downloadRecentSolutions, pruneLocalData } from './solutionCache';

test('30 solutions are downloaded, once each', async () => {
  const { scope } = await createAccountWrapper();
  const requests = mockEndpoint('get', '/questions/:id', buildQuestionDetail());
  const records = Array.from({ length: 35 }, (_, index) =>
    buildQuestionSummary({ id: `id-${index}` }),
  );

  await downloadRecentSolutions(scope, records);
  await downloadRecentSolutions(scope, records);

  expect(requests).toHaveLength(30);
});

test('pruning deletes the data of questions that are neither listed nor submitted', async () => {
  const { scope } = await createAccountWrapper();
  await saveSubmission(scope, buildQuestionSummary({ id: 'submitted' }));
  await scope.storage.writeEntries(
    ['listed', 'submitted', 'deleted'].map((id) => [`question/${id}/detail`, {}]),
  );

  await pruneLocalData(scope, [buildQuestionSummary({ id: 'listed' })]);

  expect(await scope.storage.listKeys('question/')).toEqual([
    'question/listed/detail',
    'question/submitted/detail',
  ]);
});

test('pruning deletes a submission that the feed has delivered', async () => {
  const { scope } = await createAccountWrapper();
  await saveSubmission(scope, buildQuestionSummary());

  await pruneLocalData(scope, [buildQuestionSummary()]);

  expect(await readSubmissions(scope)).toEqual([]);
});
