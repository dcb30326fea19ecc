import { test } from '../../e2e/support/fixtures';
import { runSteps, SCREEN_STATES } from '../../e2e/support/screenStates';

const OUTPUT_DIRECTORY = 'screenshots';
// Long enough for history to load and for an entrance animation to end.
const SETTLE_DELAY_MS = 500;
const TEXT_SIZES = ['standard', 'largest'] as const;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];

for (const [stateName, [scenario, ...steps]] of Object.entries(SCREEN_STATES)) {
  for (const viewport of VIEWPORTS) {
    for (const textSize of TEXT_SIZES) {
      const variant = `${viewport.width}x${viewport.height}-${textSize}`;

      test(`${variant} ${stateName}`, async ({ app, page }) => {
        await page.setViewportSize(viewport);
        await app.openScenario(scenario, textSize);
        await runSteps(app, steps);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(SETTLE_DELAY_MS);
          await page.screenshot({
            path: `${OUTPUT_DIRECTORY}/${variant}-${colorScheme}/${stateName}.png`,
          });
        }
      });
    }
  }
}
