import { createStore, type StoreApi } from 'zustand/vanilla';

import { createShortcutLink } from '../services/shortcuts/shortcutLinks';
import type { AppDependencies } from '../types/dependencies';
import type { PublishOutcome, PublishTemplate } from '../types/templates';
import { sendDraft, type SendContext } from './sendDraft';
import type { TemplateState } from './templateStore';

export type ShortcutRun = PublishOutcome | { status: 'running' };

export interface ShortcutState {
  /** The latest run under each `runId`: one opening of a link, or one row of the Shortcuts screen. */
  runs: ReadonlyMap<string, ShortcutRun>;
  /** Keeps the home-screen quick actions equal to the first templates. Call it after they have loaded. */
  load(): Promise<void>;
  /**
   * Publishes `template`, and closes a connection that was opened only for it. Resolves with `undefined`
   * and sends nothing while `runId` is running.
   */
  runShortcut(runId: string, template: PublishTemplate): Promise<PublishOutcome | undefined>;
  /** Like `runShortcut`, but sends nothing if `runId` has ever run. */
  runShortcutOnce(runId: string, template: PublishTemplate): Promise<PublishOutcome | undefined>;
  dispose(): void;
}

export function createShortcutStore(
  context: SendContext & { dependencies: AppDependencies; templateStore: StoreApi<TemplateState> },
): StoreApi<ShortcutState> {
  const { dependencies, templateStore } = context;
  let unsubscribe: (() => void) | undefined;

  function updateQuickActions({ templates }: TemplateState): void {
    const { quickActions } = dependencies;
    const actions = templates
      .slice(0, quickActions.maxCount)
      .map(({ id, name, topic }) => ({ id, title: name, subtitle: topic, link: createShortcutLink(id) }));
    // Android refuses the update while the app has no activity. The next launch or edit repeats it.
    quickActions.setActions(actions).catch(() => undefined);
  }

  return createStore<ShortcutState>((set, get) => {
    function setRun(runId: string, run: ShortcutRun): void {
      set({ runs: new Map(get().runs).set(runId, run) });
    }

    return {
      runs: new Map(),

      async load() {
        updateQuickActions(templateStore.getState());
        unsubscribe = templateStore.subscribe(updateQuickActions);
      },

      async runShortcut(runId, template) {
        if (get().runs.get(runId)?.status === 'running') {
          return undefined;
        }
        setRun(runId, { status: 'running' });
        const outcome = await sendDraft(context, template, { keepConnected: false });
        setRun(runId, outcome);
        return outcome;
      },

      runShortcutOnce: async (runId, template) =>
        get().runs.has(runId) ? undefined : get().runShortcut(runId, template),

      dispose: () => unsubscribe?.(),
    };
  });
}
