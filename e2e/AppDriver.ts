import { expect, type CDPSession, type Page } from '@playwright/test';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  compact: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
};

type Phone = (typeof PHONES)[keyof typeof PHONES];

const SCREENSHOT_DIRECTORY = 'e2e/output/screenshots';
/** Covers a cold Metro cache. */
const LAUNCH_TIMEOUT_MS = 240_000;
/** Longer than any of the app's transitions, including a sheet's move after a resize. */
const TRANSITION_TIMEOUT_MS = 1000;
/** The app ignores a tap that follows sooner at the same position. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** Operates the preview as a user would. */
export class AppDriver {
  private phone = PHONES.regular;

  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  async emulatePhone(phone: Phone): Promise<void> {
    this.phone = phone;
    await this.page.setViewportSize(phone.viewport);
    await this.devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  }

  /** Loads the app, and waits for its first screen. */
  async launch({ scenario, path = '/' }: { scenario?: string; path?: string } = {}): Promise<void> {
    await this.page.goto(scenario ? `${path}?scenario=${scenario}` : path);
    await expect(this.page.getByRole('heading').first()).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Loads the app, and accepts the first-run notice if it shows. */
  async open(options: { scenario?: string; path?: string } = {}): Promise<void> {
    await this.launch(options);
    if (!(await this.page.getByRole('button', { name: 'Continue' }).isVisible())) return;
    await this.tapButton('Continue');
    await expect(this.page.getByRole('tablist')).toBeVisible();
    if (options.path) await this.navigate(options.path);
  }

  /** Follows a link without a reload, which would reset the in-memory fakes. */
  async navigate(path: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
    await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  /** Writes the current screen at each phone size, ending at the size that it started with. */
  async takeScreenshot(name: string): Promise<void> {
    const otherPhones = Object.values(PHONES).filter((phone) => phone !== this.phone);
    for (const phone of [...otherPhones, this.phone]) {
      const { width, height } = phone.viewport;
      await this.emulatePhone(phone);
      await this.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
      await this.page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}-${width}x${height}.png` });
    }
  }
}
