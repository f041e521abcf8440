import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';

function getRow(page: Page, modeName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${modeName}, (Received|Transmitted)`) });
}

async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error('row is not visible');
  await page.mouse.down();
  await page.mouse.move(bounds.x + 40, bounds.y + bounds.height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a received picture and its note survive a reload, until the session is deleted', async ({ page, app }) => {
  const note = 'Heard on 14.230 MHz';
  const row = getRow(page, 'Robot 36');
  const emptyMessage = page.getByText('No images yet — start receiving or transmit a photo');
  await app.open({ scenario: 'fast-forward' });
  await app.tapButton('Start');
  await app.openTab('History');
  await expect(row).toContainText('Receiving');
  await expect(row).toContainText('Complete', { timeout: 90_000 });

  await row.click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await app.tapButton('Back');
  await app.launch({ path: '/history' });
  await row.click();
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue(note);
  await expect(page.getByLabel('Received Robot 36 picture').locator('img')).toHaveJSProperty('naturalHeight', 240);

  await app.tapButton('Back');
  await swipeLeft(page, row);
  await app.tapButton('Delete session');
  await app.tapButton('Delete');
  await expect(emptyMessage).toBeVisible();
  await app.launch({ path: '/history' });
  await expect(emptyMessage).toBeVisible();
});

test('History states', async ({ page, app }) => {
  await app.open({ scenario: 'history' });
  await app.openTab('History');
  await expect(getRow(page, 'Scottie S2')).toContainText('67%');
  await app.takeScreenshot('history-list');

  await swipeLeft(page, getRow(page, 'Martin M1'));
  await app.takeScreenshot('history-swiped');
  await app.tapButton('Delete session');
  await app.takeScreenshot('history-delete');
  await app.tapButton('Cancel');
  await expect(page.getByRole('button', { name: 'Delete session' })).toBeHidden();

  await app.openTab('Receive');
  await app.tapButton('Start');
  await app.openTab('History');
  await expect(getRow(page, 'Robot 36').first()).toContainText('Receiving');
  await app.takeScreenshot('history-receiving');
});

test('a history of 10,000 sessions loads as it scrolls, and keeps its position behind a session', async ({
  page,
  app,
}) => {
  const list = page.getByLabel('Sessions');
  const scrollToEnd = () => list.evaluate((element) => (element.scrollTop = element.scrollHeight));
  const getScrollOffset = () => list.evaluate((element) => element.scrollTop);
  await app.open({ scenario: 'history-large' });
  await app.openTab('History');

  await expect.poll(scrollToEnd, { intervals: [100], timeout: 60_000 }).toBeGreaterThan(20_000);
  expect(await getRow(page, 'Robot 36').count()).toBeLessThan(80);

  await getRow(page, 'Robot 36').last().click();
  await app.tapButton('Back');
  await expect.poll(getScrollOffset).toBeGreaterThan(19_000);
});

test('the focused note stays in view when the keyboard shortens the screen', async ({ page, app }) => {
  const note = page.getByRole('textbox', { name: 'Note' });
  await app.open({ scenario: 'history' });
  await app.openTab('History');
  await getRow(page, 'Scottie S1').click();

  await note.click();
  await page.setViewportSize({ width: 390, height: 500 });

  await expect(note).toBeInViewport({ ratio: 1 });
});

test('a pinch magnifies the picture', async ({ page, app, context }) => {
  const devTools = await context.newCDPSession(page);
  const getTouchPoints = (radius: number) => [-radius, radius].map((offset, id) => ({ id, x: 195 + offset, y: 260 }));
  const image = page.getByLabel('Received Scottie S1 picture').locator('img');
  await app.open({ scenario: 'history' });
  await app.openTab('History');
  await getRow(page, 'Scottie S1').click();
  await expect(image).toBeVisible();

  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(30) });
  for (let radius = 35; radius <= 150; radius += 5) {
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(radius) });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await image.boundingBox())?.width).toBeGreaterThan(2 * 390);
});

test('session detail states', async ({ page, app }) => {
  await app.open({ scenario: 'photos-denied' });
  await app.openTab('History');
  await getRow(page, 'Scottie S1').click();
  await app.takeScreenshot('session-received');

  const picture = page.getByLabel('Received Scottie S1 picture');
  await picture.dblclick({ position: { x: 130, y: 130 }, delay: 40 });
  await expect.poll(async () => (await picture.locator('img').boundingBox())?.width).toBeCloseTo(2.5 * 390);
  await app.tapButton('Play audio');
  await expect(page.getByText(/^0:0[2-9] \//)).toBeVisible();
  await app.takeScreenshot('session-zoomed-playing');

  await app.tapButton('Back');
  await getRow(page, 'Martin M1').click();
  await app.takeScreenshot('session-transmitted');

  await app.tapButton('Back');
  await getRow(page, 'Scottie S2').click();
  await app.tapButton('Save to Photos');
  await expect(page.getByText('Photos access is off')).toBeVisible();
  await app.takeScreenshot('session-partial-photos-denied');

  await app.navigate('/session/unknown');
  await expect(page.getByText('Session not found')).toBeVisible();
  await app.takeScreenshot('session-not-found');
});

test('a session whose files are missing', async ({ page, app }) => {
  await app.open({ scenario: 'missing-files' });
  await app.openTab('History');
  await app.takeScreenshot('history-missing-file');
  await getRow(page, 'Scottie S1').click();
  await expect(page.getByText('Image unavailable')).toBeVisible();
  await app.takeScreenshot('session-missing-files');
});

test('Settings states, and the empty History after "Delete all history"', async ({ page, app }) => {
  await app.open({ scenario: 'history' });
  await app.openTab('Settings');
  await expect(page.getByText('7 sessions')).toBeVisible();
  await app.takeScreenshot('settings');
  await app.tapButton(/^Default TX mode/);
  await app.takeScreenshot('settings-mode-picker');
  await page.getByRole('radio', { name: /^Martin M1/ }).click();
  await page.getByText('No account, ads, tracking or cloud sync').scrollIntoViewIfNeeded();
  await app.takeScreenshot('settings-end');
  await app.tapButton('Delete all history');
  await app.takeScreenshot('settings-delete-all');
  await app.tapButton('Delete all');
  await page.getByText('History deleted').click();

  await app.openTab('History');
  for (const filter of ['All', 'Received', 'Transmitted']) {
    await app.openTab(filter);
    await expect(page.getByText(/images yet/)).toBeVisible();
    await app.takeScreenshot(`history-empty-${filter.toLowerCase()}`);
  }
});

for (const [state, role] of [
  ['loading', 'progressbar'],
  ['error', 'heading'],
] as const) {
  test(`History and session detail in the ${state} state`, async ({ page, app }) => {
    await app.open({ scenario: `history-${state}`, path: '/history' });
    await expect(page.getByRole(role, { name: /load.* history/i })).toBeVisible();
    await app.takeScreenshot(`history-${state}`);
    await app.navigate('/session/any');
    await expect(page.getByRole(role, { name: /load.* session/i })).toBeVisible();
    await app.takeScreenshot(`session-${state}`);
  });
}

for (const scenario of ['database-newer', 'database-damaged']) {
  test(`the ${scenario} scenario is reported`, async ({ page, app }) => {
    await app.launch({ scenario });
    await expect(page.getByText(/Nothing has been changed/)).toBeVisible();
    await app.takeScreenshot(scenario);
  });
}
