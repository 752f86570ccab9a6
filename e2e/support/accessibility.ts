import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_PIXELS = 48;

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab', 'textbox'] as const;

/** Describes each unlabelled control, and each text whose contrast is below WCAG AA. */
export async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.replace(/ class=".*?"/g, '')}`),
  );
}

/** Describes each control that is narrower or shorter than 48 px. `hitSlop` does not count. */
export async function listSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((a, b) => a.or(b));
  return controls.evaluateAll(
    (elements: HTMLElement[], minPixels) =>
      elements
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minPixels)
        .map((element) => {
          const name = element.ariaLabel ?? element.textContent;
          return `"${name}" is ${element.offsetWidth} × ${element.offsetHeight} px`;
        }),
    MIN_TOUCH_TARGET_PIXELS,
  );
}
