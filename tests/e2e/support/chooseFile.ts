import type { Locator } from '@playwright/test';

/** Presses `control` and answers the file picker that it opens with `filePath`. */
export async function chooseFile(control: Locator, filePath: string) {
  const fileChooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await fileChooser).setFiles(filePath);
}
