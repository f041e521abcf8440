import type { FileChooser, Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';

const PHOTO_PATH = 'dev/assets/rocket.jpg';

async function openPhotoPicker(page: Page, app: AppDriver): Promise<FileChooser> {
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose photo');
  return fileChooser;
}

async function openDraft(page: Page, app: AppDriver, scenario?: string): Promise<void> {
  await app.open({ scenario });
  await app.openTab('Transmit');
  await (await openPhotoPicker(page, app)).setFiles(PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Generate' })).toBeEnabled();
  await app.tapButton(/^Callsign/);
  await page.getByLabel('Callsign text').fill('N0CALL');
  await app.tapButton('Done');
  await expect(page.getByLabel('Callsign text')).toBeHidden();
}

function getRgb({ data, width }: PNG, x: number, y: number): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 3)];
}

test('exports a framed photo as a WAV that the decode command reads back', async ({ page, app }, testInfo) => {
  await openDraft(page, app);
  await page.getByRole('radio', { name: 'Fit' }).click();
  await app.takeScreenshot('transmit-fit');
  await app.tapButton('Generate');
  const download = page.waitForEvent('download');
  await app.tapButton('Export WAV');
  const outputDirectory = testInfo.outputPath('decoded');

  execFileSync('npm', ['run', '-s', 'decode', '--', await (await download).path(), outputDirectory]);

  const { images } = JSON.parse(readFileSync(path.join(outputDirectory, 'result.json'), 'utf8'));
  expect(images).toMatchObject([{ modeId: 'martin1', status: 'complete', visCode: 44, linesDecoded: 256 }]);
  const picture = PNG.sync.read(readFileSync(path.join(outputDirectory, images[0].file)));
  const [skyRed, , skyBlue] = getRgb(picture, 200, 50);
  expect(Math.max(...getRgb(picture, 200, 10)), 'letterbox level').toBeLessThan(8);
  expect(skyBlue - skyRed, 'blue excess of the sky').toBeGreaterThan(20);
});

test('frames a photo with the slider and a drag', async ({ page, app }) => {
  await openDraft(page, app);
  const editor = page.getByRole('img', { name: 'Photo in its frame' });
  await expect(page.getByRole('radio', { name: 'Fill' })).toBeChecked();

  await page.getByRole('slider', { name: 'Scale' }).click();
  await expect(page.getByRole('radio', { name: 'Free' })).toBeChecked();
  const imageBeforeDrag = await editor.screenshot();
  await editor.dragTo(editor, { sourcePosition: { x: 200, y: 200 }, targetPosition: { x: 190, y: 230 }, steps: 10 });

  expect((await editor.screenshot()).equals(imageBeforeDrag)).toBe(false);
  await app.takeScreenshot('transmit-framing');
});

test('shows the callsign and mode sheets', async ({ page, app }) => {
  await openDraft(page, app);

  await app.tapButton(/^Callsign/);
  await expect(page.getByText('6 / 20')).toBeVisible();
  await app.takeScreenshot('transmit-callsign');
  await app.tapButton('Done');
  await app.tapButton(/^Mode, Martin M1/);
  await expect(page.getByRole('radio', { name: /Martin M1/ })).toBeChecked();
  await app.takeScreenshot('transmit-mode');
});

test('explains an unreadable photo', async ({ page, app }) => {
  await app.open();
  await app.openTab('Transmit');
  await app.takeScreenshot('transmit-empty');
  const picker = await openPhotoPicker(page, app);
  await app.takeScreenshot('transmit-loading');

  await picker.setFiles({ name: 'damaged.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a photo') });

  await expect(page.getByText('Couldn’t open this photo')).toBeVisible();
  await app.takeScreenshot('transmit-unreadable');
});

test('explains that the storage is full', async ({ page, app }) => {
  await openDraft(page, app, 'storage-low');

  await app.tapButton('Generate');

  await expect(page.getByText('Not enough storage')).toBeVisible();
  await app.takeScreenshot('transmit-storage-full');
});

test('cancels a generation', async ({ page, app }) => {
  await openDraft(page, app);
  // A desktop generates in a fraction of a second. Longer pauses between the slices make that state observable.
  await page.evaluate(() => {
    const { setTimeout } = window;
    const isPromiseResolver = (handler: TimerHandler) => String(handler).includes('[native code]');
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs?: number) =>
        setTimeout(handler, isPromiseResolver(handler) ? 400 : delayMs),
    });
  });
  await app.tapButton('Generate');
  await expect(page.getByText(/^[34]\d%$/)).toBeVisible();
  await app.takeScreenshot('transmit-generating');

  await app.tapButton('Cancel');

  await expect(page.getByRole('button', { name: 'Generate' })).toBeVisible();
});

test('is ready to play after generating', async ({ page, app }) => {
  await openDraft(page, app);

  await app.tapButton('Generate');

  await expect(page.getByText('0:00 / 1:55')).toBeVisible();
  await app.takeScreenshot('transmit-ready');
});

test('plays the audio, and warns about a low system volume', async ({ page, app }) => {
  await openDraft(page, app, 'low-volume');
  await app.tapButton(/^Mode, Martin M1/);
  await page.getByRole('radio', { name: /Robot 36/ }).click();
  await app.tapButton('Generate');

  await app.tapButton('Play');

  await expect(page.getByText('System volume is below 50%')).toBeVisible();
  await expect(page.getByText(/^0:2\d \/ 0:37$/)).toBeVisible({ timeout: 37_000 });
  await app.takeScreenshot('transmit-playing');
});
