import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { emulateFontScale } from './emulateFontScale';

const PHONE_INSETS = { top: 47, bottom: 34 };
const TABLET_INSETS = { top: 24, bottom: 20 };

/** The phone comes last, so that a test continues at its size. */
const DEVICES = [
  { name: 'tablet-landscape', viewport: { width: 1194, height: 834 }, insets: TABLET_INSETS },
  { name: 'tablet-portrait', viewport: { width: 834, height: 1194 }, insets: TABLET_INSETS },
  { name: 'small-phone', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  {
    name: 'phone-landscape',
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
  },
  { name: 'large-text', viewport: { width: 375, height: 812 }, insets: PHONE_INSETS, fontScale: 2 },
  { name: 'phone', viewport: { width: 390, height: 844 }, insets: PHONE_INSETS },
];

/** Text in a row shrinks by default in CSS, but not in Yoga, where it pushes its neighbors out. */
const YOGA_TEXT_STYLE = ':where([dir=auto]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

/** Covers a resize, a sheet's transition and a list's measurement. */
const SETTLE_DELAY_MS = 400;
const MIN_TOUCH_SIZE = 44;
const CONTROL_ROLES = ['button', 'switch', 'tab', 'radio', 'checkbox', 'link'] as const;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // A touch screen scrolls a region without keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

async function findSmallTargets(page: Page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((all, next) => all.or(next));
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        // A payload's lines are text. Their fold action also has a full-size button.
        .filter((element) => !element.closest('[aria-label="Payload content"]'))
        .filter(({ offsetWidth, offsetHeight }: HTMLElement) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_SIZE,
  );
}

/**
 * Saves `screenshots/<device>/<name>-<scheme>.png` for each device and color scheme, and checks the
 * screen's accessibility at phone size. DEVICES=phone,tablet-landscape limits the devices.
 */
export async function captureScreen(page: Page, name: string) {
  const session = await page.context().newCDPSession(page);
  const deviceNames = process.env.DEVICES?.split(',');
  await page.addStyleTag({ content: YOGA_TEXT_STYLE });

  for (const device of DEVICES.filter((candidate) => deviceNames?.includes(candidate.name) ?? true)) {
    await page.setViewportSize(device.viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      if (device.fontScale) await emulateFontScale(page, device.fontScale);
      await page.screenshot({ path: `screenshots/${device.name}/${name}-${colorScheme}.png` });
      if (device.name === 'phone') {
        expect.soft(await findSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
      }
    }
    if (device.fontScale) await emulateFontScale(page, 1);
  }
  expect.soft(await findSmallTargets(page), `targets under ${MIN_TOUCH_SIZE} pt on ${name}`).toEqual([]);
}
