import type { Page } from '@playwright/test';

/** Opens the menu of the button named `menuName`, and presses its item `label`. */
export async function chooseMenuItem(page: Page, menuName: string, label: string) {
  await page.getByRole('button', { name: menuName }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}
