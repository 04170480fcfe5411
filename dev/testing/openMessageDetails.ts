import { Dimensions } from 'react-native';

import { getMessageHref } from '../../src/components/navigation/routes';
import type { MqttMessage } from '../../src/types/mqtt';
import { advanceTime, createPhoneApp, renderApp } from './renderApp';

type Content = string | Uint8Array;
type Options = Parameters<typeof getMessageHref>[2] & {
  fields?: Partial<MqttMessage>;
  windowSize?: Partial<typeof PHONE_WINDOW>;
};

export const DETAILS_TOPIC = 'home/lamp';
export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Delivers `contents` to one topic in order, and opens that topic's details. */
export async function openMessageDetails(
  contents: Content[],
  { fields, windowSize, ...routeOptions }: Options = {},
) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...windowSize } });
  const app = await createPhoneApp();
  const broker = await app.addConnectedBroker();
  contents.forEach((content) => app.fakeBroker.deliverMessage(DETAILS_TOPIC, content, fields));
  await advanceTime();
  await renderApp(app, getMessageHref(broker.id, DETAILS_TOPIC, routeOptions));

  async function deliverMessage(content: Content, messageFields?: Partial<MqttMessage>) {
    app.fakeBroker.deliverMessage(DETAILS_TOPIC, content, messageFields);
    await advanceTime();
  }
  return { app, broker, deliverMessage };
}
