import { expect, type Page } from '@playwright/test';

export async function checkMoves(page: Page, buckets = ['spend', 'save', 'invest', 'goals']) {
  for (const bucket of buckets) {
    await page.getByTestId(`move-${bucket}`).click();
    await expect(page.getByTestId(`move-${bucket}`)).toBeChecked();
  }
}

export const expectStreak = (page: Page, count: number) =>
  expect(page.getByTestId('streak-count')).toHaveText(String(count));

export const celebrationDone = (page: Page) => page.getByTestId('celebration-done');

/** How many animations are running inside the celebration. */
export const runningAnimations = (page: Page) =>
  page
    .getByTestId('celebration')
    .evaluate(
      (scene) =>
        scene.getAnimations({ subtree: true }).filter(({ playState }) => playState === 'running').length,
    );
