import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { solveQuestion } from './support/questions';
import { openThread, sendMessage } from './support/tutor';

test(
  'with 5 messages used, sending is blocked and the reset time is shown',
  { tag: '@acceptance' },
  async ({ page, signIn }) => {
    const student = await signIn({ usage: { tutorMessages: 5 } });
    await page.goto(`/solutions/${await solveQuestion(student, '2x+5=7')}`);

    await page.getByRole('button', { name: 'Ask about this step' }).nth(1).click();

    await expect(page.getByText(/^Resets at \d/)).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Ask about step 2' })).not.toBeEditable();
    await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
    await page.getByRole('button', { name: 'See plans' }).click();
    await expect(page).toHaveURL(/\/plans$/);
  },
);

test('a reply follows the typing indicator, with its doubt and count', async ({
  page,
  signIn,
  t,
}) => {
  await openThread(page, await signIn());

  await sendMessage(page, t, 'Why divide? [slow]');

  await expect(page.getByRole('progressbar', { name: 'The tutor is typing' })).toBeVisible();
  await expect(page.getByText('I’m not sure')).toBeVisible();
  await expect(page.getByText('4 messages left today')).toBeVisible();
});

test('a chip is answered by the solver and counts as a message', async ({ page, signIn }) => {
  await openThread(page, await signIn());

  await page.getByRole('button', { name: 'Give an example' }).click();

  await expect(page.getByText('Here’s the same move in another question.')).toBeVisible();
  await expect(page.getByText('4 messages left today')).toBeVisible();
});

test('a failed message is free and can be retried after a restart', async ({ page, signIn, t }) => {
  await openThread(page, await signIn());
  await sendMessage(page, t, `Why divide? [fail once] ${crypto.randomUUID()}`);
  await expect(page.getByText(/No message was used/)).toBeVisible();

  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('4 messages left today')).toBeVisible();
  await expect(page.getByText(/^Why divide/)).toHaveCount(1);
});

test('a thread can be read offline after a restart', async ({ page, signIn, setOffline, t }) => {
  await openThread(page, await signIn());
  await sendMessage(page, t, 'Why divide?');
  await expect(page.getByText(/^This is a sample/)).toBeVisible();

  await setOffline(true);
  await page.reload();

  await expect(page.getByText('Reconnect to ask a question.')).toBeVisible();
  await expect(page.getByText(/^This is a sample/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a reply to another device appears in the open thread', async ({ page, signIn }) => {
  const student = await signIn();
  const questionId = await openThread(page, student);
  await expect(page.getByText('Stuck on this step?')).toBeVisible();

  await student.api.sendTutorMessage({ body: { questionId, stepIndex: 1, text: 'Why divide?' } });

  await expect(page.getByText('Why divide?')).toBeVisible();
});

test('deleting a question removes its thread from the phone', async ({ page, signIn, t }) => {
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  const questionId = await openThread(page, await signIn());
  await sendMessage(page, t, 'Why divide?');
  await expect.poll(readStorage).toContain('This is a sample');

  await page.goto(`/solutions/${questionId}`);
  await page.getByRole('button', { name: t('solution.menu') }).click();
  await page.getByRole('button', { name: t('solution.deleteQuestion') }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect.poll(readStorage).not.toContain('Why divide?');
});

test('a reply can be reported', async ({ page, signIn }) => {
  await openThread(page, await signIn());
  await page.getByRole('button', { name: 'Hint' }).click();
  await page.getByRole('button', { name: 'Report a problem' }).click();
  await page.getByRole('radio', { name: /Unclear/ }).click();
  const syncResponse = page.waitForResponse(`${API_URL}/sync`);

  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thanks for telling us.')).toBeVisible();
  expect(await (await syncResponse).json()).toMatchObject({ results: [{ status: 'applied' }] });
});
