import { expect, test } from '../support/fixtures';
import { solveQuestion } from '../support/questions';

const QUESTIONS_BY_KIND = {
  graph: 'Solve by factorising: x^2 - 2x = 3',
  numberline: 'Solve -1 <= 2x + 3 < 9',
  table: 'Solve -1 <= 2x + 3 < 9',
  geometry: 'A right-angled triangle has legs of 3 cm and 4 cm. Find the hypotenuse.',
};

test('diagrams', async ({ page, signIn, captureScreen }) => {
  const student = await signIn({ tier: 'plus' });

  for (const [kind, text] of Object.entries(QUESTIONS_BY_KIND)) {
    const questionId = await solveQuestion(student, text);
    const { solution } = await student.api.getQuestion({ path: { questionId } });
    const visual = solution.steps.find((step) => step.visual?.kind === kind)?.visual;
    await page.goto(`/solutions/${questionId}`);
    await captureScreen(
      `visual-${kind}`,
      page.getByRole('img', { name: String(visual?.spec.alt) }),
    );
  }
});

test('whiteboard', async ({ page, signIn, t, captureScreen }) => {
  const questionId = await solveQuestion(await signIn(), 'Factorise x^2 - 2x - 3');
  await page.goto(`/solutions/${questionId}`);
  await page
    .getByRole('button', { name: t('math.steps.why') })
    .first()
    .click();
  await captureScreen('step-rationale');

  await page.getByRole('button', { name: t('visuals.whiteboard.title') }).click();
  await page.getByRole('button', { name: t('visuals.whiteboard.next') }).click({ clickCount: 3 });
  await captureScreen('visual-whiteboard');
});

test('unknown link', async ({ page, t, captureScreen }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText(t('components.notFound.title'))).toBeVisible();
  await captureScreen('not-found');
});
