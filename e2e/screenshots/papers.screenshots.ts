import type { Route } from '@playwright/test';

import { pressFirstButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { answerItems, SETUP_PATH, startPaper } from '../support/papers';
import { enterAnswer } from '../support/practice';
import { postDevRoute } from '../support/student';

const TOPIC_IDS = ['trigonometry', 'linear-equations', 'quadratic-equations', 'fractions'];
const PAST_PAPERS = [
  { topicIds: TOPIC_IDS, correctCount: 8, ageDays: 1 },
  { topicIds: ['percentages'], correctCount: 6, ageDays: 3 },
  { topicIds: TOPIC_IDS.slice(1), correctCount: 4, ageDays: 5 },
  { topicIds: ['simultaneous-equations'], correctCount: null, ageDays: 12 },
];

test('paper list states', async ({ page, signIn, captureScreen, t }) => {
  const { token } = await signIn({ usage: { papers: 1 } });
  const routePromise = new Promise<Route>(
    (resolve) => void page.route(`${API_URL}/papers?*`, resolve),
  );
  await page.goto('/papers');
  const route = await routePromise;
  await captureScreen('papers-loading');
  await route.fulfill({ status: 503, json: {} });
  await captureScreen('papers-error');

  await page.unrouteAll();
  await pressFirstButton(page, t('common.retry'));
  await expect(page.getByText(t('papers.list.empty.title'))).toBeVisible();
  await captureScreen('papers-empty');
  await pressFirstButton(page, t('papers.list.start'));
  await captureScreen('papers-quota');

  for (const paper of PAST_PAPERS) await postDevRoute('/papers', paper, token);
  await page.reload();
  await expect(page.getByText(t('papers.list.past'))).toBeVisible();
  await captureScreen('papers-list');
  await pressFirstButton(page, t('papers.list.states.expired'));
  await expect(page.getByText(t('papers.unsubmitted.overdue.title'))).toBeVisible();
  await captureScreen('paper-expired');
});

test('setup loading', async ({ page, signIn, captureScreen, t }) => {
  await signIn();
  await page.route(`${API_URL}/practice/topics`, () => {});
  await page.goto(SETUP_PATH);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('paper-setup-loading');

  await page.unrouteAll();
  await page.route(`${API_URL}/papers`, () => {});
  await page.reload();
  await pressFirstButton(page, t('papers.setup.start'));
  await captureScreen('paper-starting');
});

test('results loading', async ({ page, signIn, captureScreen, t }) => {
  const { token } = await signIn();
  await postDevRoute('/papers', PAST_PAPERS[0]!, token);
  await page.route(`${API_URL}/papers/*`, () => {});
  await page.goto('/papers');
  await pressFirstButton(page, t('papers.list.topicCount', { count: 4 }));
  await captureScreen('paper-results-loading');

  await page.route(`${API_URL}/papers/*`, (route) => route.fulfill({ status: 503, json: {} }));
  await page.reload();
  await expect(page.getByText(t('components.loadFailed'))).toBeVisible();
  await captureScreen('paper-results-error');
});

test('setup failures', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await signIn();
  await page.route(`${API_URL}/papers`, (route) => route.fulfill({ status: 503, json: {} }));
  await page.goto(SETUP_PATH);
  await expect(page.getByText(t('papers.setup.rules'))).toBeVisible();
  await setOffline(true);
  await expect(page.getByText(t('papers.offline'))).toBeVisible();
  await captureScreen('paper-setup-offline');

  await setOffline(false);
  await pressFirstButton(page, t('papers.setup.start'));
  await expect(page.getByText(t('papers.setup.failed'))).toBeVisible();
  await captureScreen('paper-setup-error');
  await pressFirstButton(page, t('papers.setup.allTopics', { count: 29 }));
  await captureScreen('paper-setup-topics');
});

test('paper from setup to answers', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await signIn();
  await page.clock.install();
  await page.goto(`/papers/new?topicIds=${TOPIC_IDS.join(',')}`);
  await expect(page.getByText(t('papers.setup.rules'))).toBeVisible();
  await captureScreen('paper-setup');

  const { items } = await startPaper(page, t);
  await captureScreen('paper-runner');
  await page.getByRole('checkbox', { name: t('papers.runner.flag') }).click();
  await answerItems(page, t, items.slice(0, 11));
  await enterAnswer(page, t, items[11]!, false);
  await page.getByRole('checkbox', { name: t('papers.runner.flag') }).click();
  await page.clock.fastForward('25:00');
  await captureScreen('paper-runner-warning');
  await pressFirstButton(page, t('papers.grid.title'));
  await captureScreen('paper-grid');
  await pressFirstButton(page, t('papers.grid.cells.blank', { number: 20 }));
  await pressFirstButton(page, t('papers.runner.finish'));
  await captureScreen('paper-submit');
  await pressFirstButton(page, t('papers.keepWorking'));
  await pressFirstButton(page, t('common.close'));
  await captureScreen('paper-leave');

  await page.clock.fastForward('05:00');
  await expect(page.getByText(t('papers.results.byTopic'))).toBeVisible();
  await captureScreen('paper-results');
  await setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('paper-results-offline');
  await pressFirstButton(page, t('papers.results.openAnswers'));
  await captureScreen('paper-answers');
  await pressFirstButton(page, t('practice.summary.seeSteps'));
  await captureScreen('paper-answer-steps');
});

test('running paper states', async ({ page, signIn, setOffline, captureScreen, t }) => {
  await signIn();
  await page.clock.install();
  await page.goto(SETUP_PATH);
  await startPaper(page, t);
  await page.goto('/');
  await captureScreen('home-running-paper', page.getByText(t('papers.resume')));
  await setOffline(true);
  await page.goto('/papers');
  await expect(page.getByText(t('papers.offline'))).toBeVisible();
  await captureScreen('papers-running-offline');

  await pressFirstButton(page, t('papers.resume'));
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await page.clock.fastForward('13:55');
  await expect(page.getByText(t('papers.runner.saveFailed.title'))).toBeVisible();
  await captureScreen('paper-runner-save-failed');
});
