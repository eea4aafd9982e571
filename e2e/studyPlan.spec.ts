import { expect, test } from './support/fixtures';
import { completeSet } from './support/practice';
import type { Student } from './support/student';
import { addSampleStudy, startDrag } from './support/study';

async function createPlan({ api }: Student): Promise<void> {
  // Too short for a paper, so that today starts with Fractions on any day of the week.
  await api.saveStudyPlan({ body: { topicIds: ['fractions'], dailyMinutes: 10 } });
}

async function fetchTasks({ api }: Student) {
  return (await api.getHome()).plan?.tasks ?? [];
}

test('the first use asks for topics, which stay editable', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  await page.getByRole('button', { name: 'Plan your week' }).click();
  await page.getByRole('button', { name: 'Set up my plan' }).click();
  await page.getByRole('checkbox', { name: 'Fractions', exact: true }).click();
  await page.getByRole('button', { name: 'Build my plan' }).click();

  await page.getByRole('button', { name: '1 topic · 20 min a day' }).click();
  await page.getByRole('checkbox', { name: 'Decimals' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: '2 topics · 20 min a day' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Decimals Practice' }).first()).toBeVisible();
});

test('a task dragged to another day keeps its position after a restart', async ({
  page,
  signIn,
}) => {
  const student = await signIn();
  await addSampleStudy(student);
  await page.goto('/plan');
  const handles = page.getByRole('button', { name: /^Move / });
  const tasks = page.getByRole('button', { name: /· \d+ min$/ });
  await expect(tasks.first()).toBeVisible();
  const taskTexts = await tasks.allTextContents();
  const expectedTexts = [...taskTexts.slice(-1), ...taskTexts.slice(0, -1)];
  const tasksBeforeDrag = await fetchTasks(student);

  await startDrag(handles.last(), -Infinity);
  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  await expect(tasks).toHaveText(expectedTexts);
  await expect.poll(() => fetchTasks(student)).not.toEqual(tasksBeforeDrag);
  await page.reload();

  await expect(tasks).toHaveText(expectedTexts);
});

test('an offline tick survives a restart and syncs later', async ({ page, signIn, setOffline }) => {
  const student = await signIn();
  await createPlan(student);
  await page.goto('/plan');
  const checkbox = page.getByRole('checkbox').first();
  await expect(checkbox).toBeVisible();

  await setOffline(true);
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await page.reload();
  await expect(checkbox).toBeChecked();
  await setOffline(false);

  await expect.poll(async () => (await fetchTasks(student))[0]?.done).toBe(true);
});

test('a task opens its practice set and ticks itself at the end', async ({ page, signIn, t }) => {
  await createPlan(await signIn());
  await page.goto('/plan');
  await page.getByRole('button', { name: 'Fractions Practice' }).first().click();

  await completeSet(page, t);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('tab', { name: 'Plan' }).click();

  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});
