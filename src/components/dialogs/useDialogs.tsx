import { createContext, type ReactNode, useContext, useMemo } from 'react';

import { ConfirmContent, type ConfirmOptions } from './ConfirmContent';
import { MenuContent, type MenuItem } from './MenuContent';
import { PromptContent, type PromptOptions } from './PromptContent';

export interface SheetOptions<Result> {
  title: string;
  /** The content is placed in a scroll view, under the app's providers but outside the screen's. */
  renderContent: (close: (result?: Result) => void) => ReactNode;
}

/** Resolves with the value passed to `close`, or with `undefined` when the sheet is dismissed. */
export type ShowSheet = <Result = void>(options: SheetOptions<Result>) => Promise<Result | undefined>;

export const SheetContext = createContext<ShowSheet>(() => {
  throw new Error('useDialogs requires a DialogProvider ancestor');
});

export interface Dialogs {
  showSheet: ShowSheet;
  showMenu(options: { title: string; items: MenuItem[] }): void;
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves with `undefined` when the user cancels. */
  prompt(options: PromptOptions): Promise<string | undefined>;
}

function createDialogs(showSheet: ShowSheet): Dialogs {
  return {
    showSheet,
    showMenu: ({ title, items }) =>
      void showSheet({ title, renderContent: (close) => <MenuContent items={items} onClose={close} /> }),
    confirm: async (options) =>
      (await showSheet<boolean>({
        title: options.title,
        renderContent: (close) => <ConfirmContent {...options} onAnswer={close} />,
      })) === true,
    prompt: (options) =>
      showSheet<string>({
        title: options.title,
        renderContent: (close) => <PromptContent {...options} onAnswer={close} />,
      }),
  };
}

export function useDialogs(): Dialogs {
  const showSheet = useContext(SheetContext);
  return useMemo(() => createDialogs(showSheet), [showSheet]);
}
