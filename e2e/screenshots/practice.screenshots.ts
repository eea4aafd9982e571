import { randomUUID } from 'node:crypto';

import type { Route } from '@playwright/test';

import type { TopicId } from '@/lib/api/generated';

import { sendActions } from '../support/actions';
import { pressFirstButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { enterAnswer, startSet } from '../support/practice';
import type { Student } from '../support/student';

const STARTED_TOPIC_IDS: TopicId[] = [
  'factoring',
  'simplifying',
  'exponents',
  'decimals',
  'fractions',
];

async function seedMastery(student: Student) {
  for (const [index, topicId] of STARTED_TOPIC_IDS.entries()) {
    const { items } = await student.api.listNextItems({ path: { topicId } });
    await sendActions(
      student,
      items.slice(0, index + 1).map((item) => ({
        kind: 'attempt.create',
        setId: randomUUID(),
        itemId: item.id,
        answer: item.answerKey,
        correct: true,
      })),
    );
  }
}

test('topic list states', async ({ page, signIn, captureScreen, t }) => {
  await signIn({ usage: { aiSets: 3 } });
  const routePromise = new Promise<Route>(
    (resolve) => void page.route(`${API_URL}/practice/topics`, resolve),
  );
  await page.goto('/practice');
  const route = await routePromise;
  await captureScreen('practice-loading');
  await route.fulfill({ status: 503, json: {} });
  await captureScreen('practice-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('practice.moreTopics'))).toBeVisible();
  await captureScreen('practice-not-started');

  await page.getByRole('button', { name: t('practice.practiseNow') }).click();
  await page.getByRole('radio', { name: t('practice.origins.ai') }).click();
  await page.getByRole('button', { name: t('practice.source.start', { count: 5 }) }).click();
  await captureScreen('practice-quota');
});

test('bank set', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await seedMastery(await signIn());
  await page.goto('/practice?topicId=quadratic-equations');
  await expect(page.getByText(t('practice.source.subtitle'))).toBeVisible();
  await captureScreen('practice-source');

  const items = (await startSet(page, t)).slice(0, 5);
  for (const item of items) {
    const isFirstOfType = item === items.find(({ answerType }) => answerType === item.answerType);
    await enterAnswer(page, t, item, !isFirstOfType);
    if (isFirstOfType) await captureScreen(`practice-${item.answerType}`);
    await pressFirstButton(page, t('practice.checkAnswer'));
    if (isFirstOfType) await captureScreen(`practice-${item.answerType}-incorrect`);
    await pressFirstButton(
      page,
      t(item === items.at(-1) ? 'practice.seeResults' : 'practice.nextQuestion'),
    );
  }
  await expect(page.getByText(t('practice.masteryChange.up.title'))).toBeVisible();
  await captureScreen('practice-summary');
  await pressFirstButton(page, t('practice.summary.seeSteps'));
  await captureScreen('practice-explanation');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('components.dismiss') })
    .click();
  await pressFirstButton(page, t('common.done'));
  await captureScreen('practice-topics');

  await setOffline(true);
  await pressFirstButton(page, t('practice.practiseNow'));
  await expect(page.getByText(t('practice.source.notSaved'))).toBeVisible();
  await captureScreen('practice-offline');
  await page.getByRole('radio', { name: t('practice.origins.ai') }).click();
  await pressFirstButton(page, t('practice.source.start', { count: 5 }));
  await expect(page.getByText(t('offline.message'))).toBeVisible();
  await captureScreen('practice-ai-offline');
});

test('AI set', async ({ page, signIn, captureScreen, t }) => {
  await signIn();
  await page.goto('/practice?topicId=linear-equations');
  await page.getByRole('radio', { name: t('practice.origins.ai') }).click();
  const [item] = await startSet(page, t);

  await page.getByRole('textbox').fill('7 +');
  await page.getByRole('button', { name: t('practice.checkAnswer') }).click();
  await captureScreen('practice-unreadable');
  await enterAnswer(page, t, item!);
  await page.getByRole('button', { name: t('practice.checkAnswer') }).click();
  await captureScreen('practice-correct');
});
