import type { StoreApi } from 'zustand/vanilla';

import type { DocumentRepository } from '../database/documentRepository';
import type { NoticeSubject } from '../types/notices';
import type { NoticeState } from './noticeStore';

export interface PersistedDocument<Value> {
  /** Never rejects: an unreadable document becomes a notice. */
  load(): Promise<void>;
  /** Applies `getNextValue` at once. If the write fails, reverts, adds a notice and rejects. */
  update(getNextValue: (value: Value) => Value): Promise<void>;
}

interface PersistedDocumentOptions<Value> {
  repository: DocumentRepository<Value>;
  noticeStore: StoreApi<NoticeState>;
  subject: NoticeSubject;
  initialValue: Value;
  /** Receives each new value, to put it into the store's state. */
  onChange: (value: Value) => void;
}

/** Keeps part of a store's state and its stored document in step. Writes run in call order. */
export function createPersistedDocument<Value>({
  repository,
  noticeStore,
  subject,
  initialValue,
  onChange,
}: PersistedDocumentOptions<Value>): PersistedDocument<Value> {
  let currentValue = initialValue;
  let savedValue = initialValue;
  let previousWrite: Promise<unknown> = Promise.resolve();
  let failureKind: 'unreadable' | 'writeFailed' = 'writeFailed';

  function setValue(value: Value): void {
    currentValue = value;
    onChange(value);
  }

  async function startOver(): Promise<void> {
    await repository.archiveAndSave(initialValue);
    failureKind = 'writeFailed';
  }

  function reportFailure(): void {
    noticeStore.getState().addNotice({
      kind: failureKind,
      subject,
      startOver: failureKind === 'unreadable' ? startOver : undefined,
    });
  }

  async function writeValue(value: Value): Promise<void> {
    try {
      await repository.save(value);
      savedValue = value;
    } catch (error) {
      // A later update includes this one, so its write decides the outcome.
      if (currentValue === value) {
        setValue(savedValue);
      }
      reportFailure();
      throw error;
    }
  }

  return {
    async load() {
      try {
        savedValue = (await repository.load()) ?? initialValue;
        setValue(savedValue);
      } catch {
        failureKind = 'unreadable';
        reportFailure();
      }
    },

    update(getNextValue) {
      const value = getNextValue(currentValue);
      const write = previousWrite.then(() => writeValue(value));
      previousWrite = write.catch(() => undefined);
      setValue(value);
      return write;
    },
  };
}
