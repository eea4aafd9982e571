import type { QuestRead } from '@/lib/api/generated';
import { buildCard } from '@/tests/factories/review';
import { buildHome, buildOutboxEntry, buildQuest } from '@/tests/factories/study';

import { applyQuestEntry, projectQuestDay } from './quests';

const card = buildCard();
const gradeEntry = buildOutboxEntry('grade', {
  kind: 'card.grade',
  cardId: card.id,
  grade: 'good',
  schedule: card,
});

function projectReviewQuest(quests: QuestRead[], dueCardCount: number | undefined) {
  const questDay = projectQuestDay(buildHome({ quests }), '2027-03-03', () => dueCardCount);
  return questDay.quests.find(({ kind }) => kind === 'review10');
}

test.each([
  [0, { progress: 1, target: 1, completed: true }],
  [3, { progress: 1, target: 4, completed: false }],
  [30, { progress: 1, target: 10, completed: false }],
])('an unsent grade with %i cards still due gives %o', (dueCardCount, expected) => {
  expect(projectReviewQuest(applyQuestEntry([], gradeEntry), dueCardCount)).toMatchObject(expected);
});

test('the review quest is left out when no card is due', () => {
  expect(projectReviewQuest([], 0)).toBeUndefined();
});

test('the server’s review target applies until the cards are downloaded', () => {
  expect(projectReviewQuest([buildQuest({ target: 7 })], undefined)?.target).toBe(7);
});

test('an outdated copy of the cards does not complete the review quest', () => {
  const quest = buildQuest({ target: 3, progress: 1, activityIds: ['grade'] });

  expect(projectReviewQuest([quest], 0)?.completed).toBe(false);
});

test('an entry that the server has counted is not counted again', () => {
  const quests = applyQuestEntry([buildQuest({ activityIds: ['grade'] })], gradeEntry);

  expect(projectReviewQuest(quests, 5)?.progress).toBe(1);
});

test('undoing the last grade reopens the quest', () => {
  const undoEntry = buildOutboxEntry('undo', {
    kind: 'card.undoGrade',
    cardId: card.id,
    reviewId: 'grade',
    previousProgress: card,
  });

  const quests = applyQuestEntry(
    [buildQuest({ activityIds: ['grade'], completed: true })],
    undoEntry,
  );

  expect(projectReviewQuest(quests, 1)).toMatchObject({ progress: 0, completed: false });
});

test('yesterday’s unsent work counts for the streak and not for today’s quests', () => {
  const home = buildHome({ quests: applyQuestEntry([], gradeEntry) });

  const { quests, streak } = projectQuestDay(home, '2027-03-04', () => 0);

  expect(quests.map(({ progress }) => progress)).toEqual([0, 0, 0]);
  expect(streak.current).toBe(1);
});

test.each([
  ['7', ['paper1']],
  ['', []],
])('a paper whose only answer is %j is credited to %j', (answer, expectedKinds) => {
  const entry = buildOutboxEntry('submission', {
    kind: 'paper.submit',
    paperId: 'paper',
    submittedAt: '2027-03-03T12:00:00Z',
    answers: [{ itemId: 'item', answer, correct: false }],
    scoreByTopic: [],
  });

  expect(applyQuestEntry([], entry).map(({ kind }) => kind)).toEqual(expectedKinds);
});
