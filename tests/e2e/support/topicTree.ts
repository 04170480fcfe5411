import type { Page } from '@playwright/test';

import { chooseMenuItem } from './chooseMenuItem';

const SAVE_DELAY_MS = 3_000;

/** Returns the rows of the topmost tree screen. */
export function getTopicRows(page: Page) {
  return page.getByTestId('topic-row').filter({ visible: true });
}

export function getTopicRow(page: Page, name: string) {
  return getTopicRows(page).filter({ has: page.getByText(name, { exact: true }) });
}

/** Returns the breadcrumb's levels, starting with "All topics". */
export function getCrumbs(page: Page) {
  return page.getByRole('navigation', { name: 'Topic levels' }).getByRole('button');
}

export function chooseBrokerAction(page: Page, label: string) {
  return chooseMenuItem(page, 'Broker actions', label);
}

/** A reload is a kill without a visit to the background, so only the topics of a saved batch survive it. */
export function waitForSavedTopics(page: Page) {
  return page.waitForTimeout(SAVE_DELAY_MS);
}
