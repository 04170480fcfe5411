import type { QuickAction, QuickActions } from '../../src/types/shortcuts';

/** An in-memory home-screen menu. `chooseAction` acts as a tap on one of its `actions`. */
export function createTestQuickActions() {
  const listeners = new Set<(link: string) => void>();
  const quickActions = {
    maxCount: 4,
    actions: [] as QuickAction[],
    async setActions(actions: QuickAction[]) {
      quickActions.actions = actions;
    },
    subscribe(listener: (link: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    chooseAction(index: number) {
      listeners.forEach((listener) => listener(quickActions.actions[index].link));
    },
  };
  return quickActions satisfies QuickActions;
}
