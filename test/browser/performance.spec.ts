import {expect, test} from '@playwright/test';
import {newId} from '../../src/shared/database';
import {expectAccessible, goBack, openApp, openTab, saveRows} from './app';

test.beforeEach(async ({page}) => {
  await openApp(page);
  await openTab(page, 'Performance');
});

test('results older than 30 days show once Premium is bought', async ({
  page,
}) => {
  const rows = [45, 32, 29, 1].map(daysAgo => ({
    id: newId(),
    task: 'memory',
    score: 100 - daysAgo,
    metrics: {span: 8},
    durationMs: 90000,
    createdAt: Date.now() - daysAgo * 86400000,
  }));
  await saveRows(page, 'taskResults', rows);
  const dots = page.getByTestId('task-card-memory').locator('circle');
  await expect(dots).toHaveCount(2);
  await expect(page.getByTestId('hidden-results')).toContainText(
    '2 older results are kept',
  );
  await expectAccessible(page);

  await page.getByRole('button', {name: 'See Premium'}).click();
  page.once('dialog', paymentSheet => paymentSheet.accept());
  await page.getByTestId('buy-premium').click();
  await goBack(page);
  await expect(dots).toHaveCount(4);
  await expect(page.getByTestId('hidden-results')).toBeHidden();
});

test('the hub leads to the scope statement and the sources', async ({page}) => {
  await page.getByTestId('open-scope').click();
  for (const point of [
    'performance only',
    'no brain recording',
    'Correlation is not causation',
    'No gain in intelligence or IQ',
    'No academic or creative benefit',
    'No far transfer',
    'No clinical validity',
  ]) {
    await expect(page.getByText(point)).toBeVisible();
  }
  await expectAccessible(page);
  await goBack(page);
  await page.getByTestId('open-sources').click();
  await expect(page.getByTestId('citation')).toHaveCount(10);
  await expectAccessible(page);
});
