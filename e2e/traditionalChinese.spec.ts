import type { Page } from '@playwright/test';

import { i18n } from '@/lib/i18n/i18n';
import { isSimplifiedOnly, loadMissingGlyphCheck } from '@/tests/traditionalChinese';

import { buildEmail, fetchSignInCode } from './support/account';
import { test } from './support/camera';
import { openTab, pressButton, pressFirstButton } from './support/controls';
import { expect } from './support/fixtures';
import { answerItems, SETUP_PATH, startPaper, submitPaper } from './support/papers';
import { enterAnswer, startSet } from './support/practice';
import { readScreenText } from './support/screenText';
import { checkLines, openWorking } from './support/working';

const CHINESE_CHARACTER_PATTERN = /[\p{Script=Han}\u3000-\u303F\uFF00-\uFFEF]/gu;

const t = i18n.getFixedT('zh-Hant');

// The phone is in English until the student chooses.
test.use({ appLocale: 'zh-Hant', locale: 'en-GB' });

/** Waits for `expectedText`, then checks every Chinese character on the screen. */
type ScreenCheck = (expectedText: string) => Promise<void>;

function createScreenCheck(page: Page): ScreenCheck {
  const faultChecks = [
    isSimplifiedOnly,
    loadMissingGlyphCheck('400Regular'),
    loadMissingGlyphCheck('700Bold'),
  ];
  return async (expectedText) => {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    const characters = (await readScreenText(page)).match(CHINESE_CHARACTER_PATTERN) ?? [];
    const faultyCharacters = characters.filter((character) =>
      faultChecks.some((isFaulty) => isFaulty(character)),
    );
    expect.soft(faultyCharacters, `screen with "${expectedText}"`).toEqual([]);
  };
}

async function browseOnboarding(page: Page, checkScreen: ScreenCheck) {
  const email = buildEmail();
  await page.goto('/');
  await page.getByRole('radio', { name: 'Traditional Chinese' }).click();
  await checkScreen(t('onboarding.welcome.title'));
  await pressButton(page, t('onboarding.welcome.start'));
  await checkScreen(t('onboarding.honesty.title'));
  await pressButton(page, t('onboarding.honesty.accept'));
  await checkScreen(t('onboarding.signIn.google'));
  await page.getByRole('textbox').fill(email);
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await checkScreen(t('onboarding.code.title'));
  await page.getByLabel(t('onboarding.code.label')).fill(await fetchSignInCode(email));
  await pressButton(page, t('onboarding.code.verify'));
  await checkScreen(t('quests.title'));
}

async function browseScan(
  page: Page,
  checkScreen: ScreenCheck,
  pickGalleryImage: (html: string) => Promise<void>,
) {
  await pressButton(page, t('home.scan'));
  await checkScreen(t('scan.denied.title'));
  await pickGalleryImage('x<sup>2</sup> − 2x = 3');
  await checkScreen(t('scan.crop.title'));
  await pressButton(page, t('scan.crop.confirm'));
  await checkScreen(t('scan.recrop'));
  await page.getByRole('textbox').fill('用因式分解法解方程式 x^2 - 2x = 3');
  await pressButton(page, t('ask.solve'));
}

async function browseSolution(page: Page, checkScreen: ScreenCheck) {
  await pressFirstButton(page, t('math.steps.why'));
  await checkScreen(t('solution.checked'));
  await pressButton(page, t('review.makeCard'));
  await pressFirstButton(page, t('visuals.whiteboard.title'));
  await pressButton(page, t('visuals.whiteboard.next'));
  await checkScreen(t('visuals.whiteboard.title'));
  await pressButton(page, t('common.close'));
  await pressFirstButton(page, t('math.steps.ask'));
  await pressButton(page, t('tutor.chips.example'));
  await checkScreen(t('tutor.notices.solver'));
  await pressButton(page, t('common.back'));
  await pressFirstButton(page, t('working.similar.action'));
  await checkScreen(t('practice.checkAnswer'));

  await page.goto('/type');
  await checkScreen(t('ask.preview.empty'));
  await openWorking(page, t, '解方程式 3(x + 2) = 12');
  await checkScreen(t('working.form.check'));
  await checkLines(page, t, ['3x + 2 = 12']);
  await checkScreen(t('working.result.showCorrection'));
}

async function browsePractice(page: Page, checkScreen: ScreenCheck) {
  await page.goto('/practice?topicId=percentages');
  await checkScreen(t('practice.source.subtitle'));
  const items = (await startSet(page, t)).slice(0, 5);
  for (const item of items) {
    await enterAnswer(page, t, item);
    await pressButton(page, t('practice.checkAnswer'));
    await checkScreen(t('practice.feedback.correct.message'));
    await pressButton(
      page,
      t(item === items.at(-1) ? 'practice.seeResults' : 'practice.nextQuestion'),
    );
  }
  await checkScreen(t('practice.masteryChange.up.title'));
}

async function browsePapers(page: Page, checkScreen: ScreenCheck) {
  await page.goto(SETUP_PATH);
  await checkScreen(t('papers.setup.rules'));
  const { items } = await startPaper(page, t);
  await answerItems(page, t, items.slice(0, 1));
  await checkScreen(t('papers.runner.position', { number: 2, total: 10 }));
  await submitPaper(page, t);
  await checkScreen(t('papers.results.byTopic'));
  await pressButton(page, t('papers.results.openAnswers'));
  await checkScreen(t('papers.answers.blank'));
  await page.goto('/papers');
  await checkScreen(t('papers.list.past'));
  await pressButton(page, t('common.back'));
}

async function browseReviewAndEssay(page: Page, checkScreen: ScreenCheck) {
  await pressFirstButton(page, t('home.dueCount', { count: 1 }));
  await pressButton(page, t('review.showAnswer'));
  await checkScreen(t('review.gradePrompt'));
  await pressFirstButton(page, t('review.grades.good'));
  await checkScreen(t('review.nextDue'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('home.activities.essay'));
  await checkScreen(t('essay.hero.title'));
  await page.getByLabel(t('essay.prompt.label')).fill('幫我寫一篇作文');
  await pressButton(page, t('essay.modes.plan.action'));
  await checkScreen(t('essay.refusal.title'));
  await pressButton(page, t('essay.modes.plan.name'));
  await checkScreen(t('essay.result.plan'));
}

async function browseTabsAndSettings(page: Page, checkScreen: ScreenCheck) {
  await page.goto('/plan');
  await pressButton(page, t('studyPlan.settings.start'));
  await checkScreen(t('studyPlan.settings.dailyMinutes'));
  await pressButton(page, t('studyPlan.settings.create'));
  await checkScreen(t('studyPlan.today'));
  await openTab(page, t('components.tabs.history'));
  await checkScreen('用因式分解法');
  await pressButton(page, t('common.settings'));
  await checkScreen(t('settings.deletion.action'));
  await pressButton(page, t('settings.tiers.free.action'));
  await checkScreen(t('plans.noFreeTrial'));
}

test(
  'after choosing Traditional Chinese, no screen has Simplified or missing-glyph text',
  { tag: '@acceptance' },
  async ({ page, pickGalleryImage }) => {
    test.slow();
    const checkScreen = createScreenCheck(page);

    await browseOnboarding(page, checkScreen);
    await browseScan(page, checkScreen, pickGalleryImage);
    await browseSolution(page, checkScreen);
    await browsePractice(page, checkScreen);
    await browsePapers(page, checkScreen);
    await browseReviewAndEssay(page, checkScreen);
    await browseTabsAndSettings(page, checkScreen);

    await expect(page.getByText(t('plans.tagline'))).toHaveCSS('font-family', /^NotoSansTC/);
  },
);
