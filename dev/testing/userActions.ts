import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './renderApp';

/** Covers a sheet's transition and a topic revision. */
const SETTLE_DURATION_MS = 300;

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_DURATION_MS);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(SETTLE_DURATION_MS);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SETTLE_DURATION_MS);
}
