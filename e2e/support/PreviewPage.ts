import type { Locator, Page } from '@playwright/test';
import type { ScenarioName } from '../../dev/scenarios/ScenarioName';

/** 10:20 in Berlin, so that results do not depend on the hour of the run. */
const START_TIME = new Date('2027-01-12T09:20:00Z');
const SEED_TIMEOUT_MS = 90_000;
const SWIPE_STEP_COUNT = 12;

/** Drives the preview through the names that a user sees or hears. */
export class PreviewPage {
  constructor(readonly page: Page) {}

  async openScenario(scenario: ScenarioName, textSize?: string): Promise<void> {
    await this.page.clock.setSystemTime(START_TIME);
    const query = new URLSearchParams({
      scenario,
      ...(textSize && { textSize }),
    });
    await this.page.goto(`/?${query}`);
    if (scenario !== 'splash') {
      await this.page
        .locator('#splash')
        .waitFor({ state: 'detached', timeout: SEED_TIMEOUT_MS });
    }
  }

  getControl(name: string | RegExp): Locator {
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;
    return roles
      .map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .first();
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();
  }

  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.getControl(name).click();
    }
  }

  /** Pauses the page's clock, so that a slow machine does not separate the taps. */
  async doubleTapControl(name: string): Promise<void> {
    const control = this.getControl(name);
    await control.tap({ trial: true });
    const box = await control.evaluate((element) =>
      element.getBoundingClientRect().toJSON(),
    );
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    await this.page.clock.pauseAt(
      await this.page.evaluate(() => Date.now() + 5_000),
    );
    await this.page.touchscreen.tap(point.x, point.y);
    await this.page.touchscreen.tap(point.x, point.y);
    await this.page.clock.resume();
  }

  async fillFields(textByLabel: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textByLabel)) {
      await this.page
        .getByRole('textbox', { name, exact: true })
        .first()
        .fill(text);
    }
  }

  async importFile(
    file: Parameters<Locator['setInputFiles']>[0],
  ): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressControls('Import backup');
    await (await chooser).setFiles(file);
  }

  /** Scrolls until `offset`. A virtualised list grows as it renders more rows. */
  async scrollList(list: Locator, offset: number): Promise<void> {
    await this.page.waitForFunction(
      ({ element, top }) => {
        element.scrollTop = top;
        return element.scrollTop >= top;
      },
      { element: await list.elementHandle(), top: offset },
    );
  }

  /** Drags a finger from the right of `row` to its middle. */
  async swipeLeft(row: Locator): Promise<void> {
    await row.scrollIntoViewIfNeeded();
    const box = await row.evaluate((element) =>
      element.getBoundingClientRect().toJSON(),
    );
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
      const fraction = 0.9 - (0.5 * step) / SWIPE_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: box.x + box.width * fraction, y: box.y + box.height / 2 },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }
}
