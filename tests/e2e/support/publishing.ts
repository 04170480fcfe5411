import type { Page } from '@playwright/test';

import type { RunningBroker } from '../../../dev/sampleBroker/startBroker';
import type { TestApp } from '../../../dev/testing/createTestApp';
import { createDraft } from '../../../src/services/publishing/createDraft';
import type { PublishDraft } from '../../../src/types/templates';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTopicInput(page: Page) {
  return page.getByRole('textbox', { name: 'Topic', exact: true });
}

export function getPayloadInput(page: Page) {
  return page.getByRole('textbox', { name: 'Payload', exact: true });
}

export async function fillDraft(page: Page, topic: string, mode: 'Text' | 'JSON' | 'Hex', payload: string) {
  await getTopicInput(page).fill(topic);
  await page.getByRole('tab', { name: mode }).click();
  await getPayloadInput(page).fill(payload);
}

/** Returns what the app has published, as `topic payload`. */
export function getPublishedLines(broker: RunningBroker, encoding: BufferEncoding = 'utf8') {
  return broker.clientMessages.map(({ topic, payload }) => `${topic} ${payload.toString(encoding)}`);
}

/** Stores a template, by default one that switches a lamp on. */
export function addTemplate(
  app: TestApp,
  brokerId: string,
  name = 'Lamp on',
  fields: Partial<PublishDraft> = {},
) {
  const draft = { ...createDraft(brokerId, 'home/lamp/set', '{"state":"ON"}'), ...fields };
  return app.stores.templateStore.getState().saveTemplate({ name, draft });
}
