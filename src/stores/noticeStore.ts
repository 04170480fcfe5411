import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Notice } from '../types/notices';

export interface NoticeState {
  notices: Notice[];
  /** Does nothing while a notice of the same kind and subject is shown. */
  addNotice(notice: Notice): void;
  dismissNotice(notice: Notice): void;
}

export function createNoticeStore(): StoreApi<NoticeState> {
  return createStore<NoticeState>((set, get) => ({
    notices: [],

    addNotice(notice) {
      const { notices } = get();
      if (!notices.some(({ kind, subject }) => kind === notice.kind && subject === notice.subject)) {
        set({ notices: [...notices, notice] });
      }
    },

    dismissNotice(notice) {
      set({ notices: get().notices.filter((candidate) => candidate !== notice) });
    },
  }));
}
