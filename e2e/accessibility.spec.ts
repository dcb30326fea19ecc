import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { runSteps, SCREEN_STATES } from './support/screenStates';

const NAME_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'role-img-alt',
];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listUnnamedControls(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(NAME_RULES)
    .analyze();
  return violations.flatMap(({ nodes }) => nodes.map(({ html }) => html));
}

function listSmallControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter(
          (control) => Math.min(control.offsetWidth, control.offsetHeight) < 48,
        )
        .map((control) => control.ariaLabel),
    );
}

// Controls are at their smallest on the narrowest screen.
test.use({ viewport: { width: 320, height: 640 } });

for (const [stateName, [scenario, ...steps]] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has only named controls of at least 48 × 48`, async ({
    app,
    page,
  }) => {
    await app.openScenario(scenario);

    await runSteps(app, steps);

    expect(await listUnnamedControls(page)).toEqual([]);
    expect(await listSmallControls(page)).toEqual([]);
  });
}
