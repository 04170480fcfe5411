import { createClientId, createId } from './identifiers';

test('creates IDs that differ', () => {
  expect(createId()).not.toBe(createId());
});

test('creates client IDs of at most 23 alphanumeric characters', () => {
  expect(createClientId()).toMatch(/^[0-9a-z]{1,23}$/);
});
