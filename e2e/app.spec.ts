import { expect, test } from './fixtures';

test('shows the notice only until it is accepted', async ({ page, app }) => {
  await app.launch();
  await app.takeScreenshot('notice');

  await app.tapButton('Continue');
  await app.openTab('History');
  await expect(page.getByText(/^No images yet/)).toBeVisible();
  await app.launch();

  await expect(page.getByRole('heading', { name: 'Receive', exact: true })).toBeVisible();
});

test('keeps a double tap on Continue from reaching the tab bar that replaces it', async ({ page, app }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Continue' }).dblclick({ position: { x: 130, y: 40 } });

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Receive');
});

test('leads from an unknown link back to Receive', async ({ page, app }) => {
  await app.open();
  await app.navigate('/unknown');
  await app.takeScreenshot('not-found');

  await app.tapButton('Go to Receive');

  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('closes a sheet whose content is swiped down', async ({ page, app }) => {
  await app.open();
  await app.tapButton(/Auto \(VIS\)/);
  const sheetTitle = page.getByRole('heading', { name: 'Receive mode' });

  await page.getByText('Fixed mode').hover();
  await page.mouse.down();
  await page.mouse.move(100, 800, { steps: 10 });
  await page.mouse.up();

  await expect(sheetTitle).toHaveCount(0);
});

test('opens and closes a sheet under Reduce Motion', async ({ page, app }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.open();

  await app.tapButton(/Auto \(VIS\)/);
  await page.getByRole('radio', { name: 'PD 90' }).click();

  await expect(page.getByRole('button', { name: /PD 90/ })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('restarts at Receive after a rendering error', async ({ page, app }) => {
  await app.open({ scenario: 'history-crash' });
  // Expo's development overlay would cover the app's own error screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none !important }' });
  await app.openTab('History');
  await app.takeScreenshot('crash');

  await app.tapButton('Try again');

  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('frames the app at phone width in a desktop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 860 });

  await page.goto('/');

  await expect(page.frameLocator('iframe').getByRole('button', { name: 'Continue' })).toBeVisible();
});
