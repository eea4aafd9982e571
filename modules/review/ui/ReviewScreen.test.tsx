import { act, fireEvent, screen } from '@testing-library/react-native';

import type { CardRead } from '@/lib/api/generated';
import { StorageWriteError } from '@/lib/storage/errors';
import { buildQuestionSummary, QUESTION_ID } from '@/tests/factories/questions';
import { buildCard } from '@/tests/factories/review';
import { mockEndpoint } from '@/tests/mockServer';
import { renderScreen } from '@/tests/renderScreen';

import { ReviewScreen } from './ReviewScreen';

function renderReview(items: CardRead[]) {
  mockEndpoint('get', '/cards', { items, deletedIds: [], cursor: 1, hasMore: false });
  return renderScreen(<ReviewScreen />);
}

test('each grade button shows its interval', async () => {
  await renderReview([buildCard({ intervalDays: 4 })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Show answer' }));

  const intervals = screen.getAllByText(/ days?$/).map((text) => text.props.children);
  expect(intervals).toEqual(['1 day', '4.8 days', '10 days', '13 days']);
});

test('the empty state gives the next due time', async () => {
  await renderReview([
    buildCard({ dueAt: '2099-05-04T09:30:00Z', lastReviewedAt: '2020-01-01T00:00:00Z' }),
  ]);

  expect(await screen.findByText('4 May 2099 at 09:30')).toBeOnTheScreen();
});

test('a grade that cannot be stored keeps the card on screen', async () => {
  const { scope } = await renderReview([buildCard()]);
  fireEvent.press(await screen.findByRole('button', { name: 'Show answer' }));
  jest.spyOn(scope.storage, 'writeValue').mockRejectedValue(new StorageWriteError('full'));

  fireEvent.press(screen.getByText('Good'));

  expect(await screen.findByText(/storage|space/i)).toBeOnTheScreen();
  expect(screen.getByText('Forty-two')).toBeOnTheScreen();
});

test('"See all steps" is removed when the question is deleted', async () => {
  mockEndpoint('get', '/questions', {
    items: [buildQuestionSummary()],
    deletedIds: [],
    cursor: 1,
    hasMore: false,
  });
  const { scope } = await renderReview([buildCard({ sourceQuestionId: QUESTION_ID })]);
  fireEvent.press(await screen.findByRole('button', { name: 'Show answer' }));
  await screen.findByText('See all steps');

  await act(() => scope.outbox.enqueueAction({ kind: 'question.delete', questionId: QUESTION_ID }));

  expect(screen.queryByText('See all steps')).toBeNull();
});
