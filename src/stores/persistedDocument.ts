import type { StoreApi } from 'zustand/vanilla';

import type { DocumentRepository } from '../database/documentRepository';
import { createTaskQueue } from '../services/taskQueue';
import type { NoticeSubject } from '../types/notices';
import type { NoticeState } from './noticeStore';

export interface PersistedDocument<Value> {
  /** Never rejects: an unreadable document becomes a notice. */
  load(): Promise<void>;
  /**
   * Applies `getNextValue` at once. If the write fails, adds a notice, and reverts and rejects this
   * update and those queued after it.
   */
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
  const enqueueTask = createTaskQueue();
  let currentValue = initialValue;
  let savedValue = initialValue;
  let lastWriteError: unknown;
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
      lastWriteError = error;
      setValue(savedValue);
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
      const earlierWriteError = lastWriteError;
      const write = enqueueTask(async () => {
        // After a failure since the call, `value` includes an update whose caller has seen it rejected.
        if (lastWriteError !== earlierWriteError) throw lastWriteError;
        await writeValue(value);
      });
      setValue(value);
      return write;
    },
  };
}
