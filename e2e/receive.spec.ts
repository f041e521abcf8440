import type { Page } from '@playwright/test';

import { PHONES, type AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

/** Sample transmissions play in real time. */
const TRANSMISSION_TIMEOUT_MS = 150_000;

async function startScenario(app: AppDriver, scenario: string): Promise<void> {
  await app.open({ scenario });
  await app.tapButton('Start');
}

async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text, { exact: true }).first()).toBeVisible({ timeout: TRANSMISSION_TIMEOUT_MS });
}

async function swipeSheetDown(page: Page): Promise<void> {
  await page.getByText('Partial', { exact: true }).hover();
  await page.mouse.down();
  await page.mouse.move(100, PHONES.regular.viewport.height - 20, { steps: 12 });
  await page.mouse.up();
}

test('receives a picture, saves it to Photos and finds it in History', async ({ page, app }) => {
  await app.open({ scenario: 'fast-forward' });
  await app.takeScreenshot('receive-idle');

  await app.tapButton('Start');
  await waitForText(page, 'Saved in History');
  await app.takeScreenshot('receive-result');
  await app.tapButton('Save to Photos');
  await waitForText(page, 'Saved to Photos');
  await app.tapButton('Listen again');
  await app.openTab('History');

  await expect(page.getByRole('button', { name: /Robot 36.*Complete/ })).toBeVisible();
});

test('builds a picture line by line, also behind another tab', async ({ page, app }) => {
  await startScenario(app, 'pd-120');
  await waitForText(page, 'PD 120 · VIS 95');

  await app.openTab('History');
  await waitForText(page, /^1\d\d \/ 496 lines · /);
  await app.takeScreenshot('receive-progress-bar');
  await app.tapButton('Receiving · PD 120');

  await waitForText(page, /^2[6-9]\d \/ 496 lines$/);
  await app.takeScreenshot('receive-receiving');
});

test('waits for line sync in a fixed mode', async ({ page, app }) => {
  await startScenario(app, 'no-signal');
  await app.tapButton(/Receive mode/);
  await app.takeScreenshot('receive-mode-picker');
  await app.tapButton('Close');
  await app.takeScreenshot('receive-listening');

  await app.tapButton(/Receive mode/);
  await page.getByRole('radio', { name: /Martin M1/ }).click();

  await waitForText(page, 'Waiting for line sync');
});

test('resumes a picture after a fade', async ({ page, app }) => {
  await startScenario(app, 'fade');

  await waitForText(page, 'Waiting for the signal to return');
  await app.takeScreenshot('receive-signal-lost');

  await waitForText(page, 'Complete');
  await waitForText(page, 'Saved in History');
  await app.takeScreenshot('receive-result-after-fade');
});

test('offers to decode after an unknown header', async ({ page, app }) => {
  await startScenario(app, 'unknown-vis');
  await waitForText(page, 'Decode as Robot 36');
  await app.takeScreenshot('receive-unknown-vis');

  await app.tapButton('Decode as Robot 36');

  await waitForText(page, 'Robot 36 · From line sync');
});

test('discards a picture that a call has interrupted', async ({ page, app }) => {
  await startScenario(app, 'phone-call');
  await waitForText(page, 'Saved in History');
  await app.takeScreenshot('receive-interrupted');

  await page.getByRole('radio', { name: 'Discard' }).click();
  await app.takeScreenshot('receive-discard');
  await swipeSheetDown(page);
  await waitForText(page, 'Receiving stopped');
  await app.takeScreenshot('receive-stopped');
  await app.openTab('History');

  await waitForText(page, /^No images yet/);
});

test('keeps a picture on screen when storage is full', async ({ page, app }) => {
  await startScenario(app, 'storage-full');
  await waitForText(page, 'Not enough storage · Retry');
  await app.takeScreenshot('receive-storage-full');

  await app.tapButton('Stop');

  await waitForText(page, 'Not saved yet');
  await app.takeScreenshot('receive-result-unsaved');
});

for (const [scenario, expectedText] of [
  ['microphone-denied', 'Microphone access is off'],
  ['microphone-busy', 'The microphone didn’t start'],
  ['silent-microphone', 'The microphone is silent'],
  ['too-loud', 'Too loud · Turn the radio down'],
  ['weak-signal', 'Quiet · Move closer to the radio'],
]) {
  test(`explains the scenario ${scenario}`, async ({ page, app }) => {
    await startScenario(app, scenario);

    await waitForText(page, expectedText);
    await app.takeScreenshot(`receive-${scenario}`);
  });
}
