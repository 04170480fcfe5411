import type { QuickAction, QuickActions } from '../../src/types/shortcuts';
import { createEmitter } from './createEmitter';

/** An in-memory home-screen menu. `chooseAction` acts as a tap on one of its `actions`. */
export function createTestQuickActions() {
  const linkEmitter = createEmitter<string>();
  const quickActions = {
    maxCount: 4,
    actions: [] as QuickAction[],
    async setActions(actions: QuickAction[]) {
      quickActions.actions = actions;
    },
    subscribe: linkEmitter.subscribe,
    chooseAction: (index: number) => linkEmitter.emit(quickActions.actions[index].link),
  };
  return quickActions satisfies QuickActions;
}
