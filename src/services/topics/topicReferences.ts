import type { TopicReference } from '../../types/topics';

export function isSameReference(firstReference: TopicReference, secondReference: TopicReference): boolean {
  return firstReference.brokerId === secondReference.brokerId && firstReference.path === secondReference.path;
}

export function includesReference(references: readonly TopicReference[], reference: TopicReference): boolean {
  return references.some((candidate) => isSameReference(candidate, reference));
}

/** Returns a string that identifies `reference`. Broker IDs hold no slash. */
export function getReferenceKey({ brokerId, path }: TopicReference): string {
  return `${brokerId}/${path}`;
}
