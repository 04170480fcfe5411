import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Sheet } from './Sheet';
import { SheetContext, type SheetOptions } from './useDialogs';
import { TRANSITION_DURATION_MS } from './usePresenceProgress';

interface SheetEntry {
  id: number;
  title: string;
  content: ReactNode;
  isOpen: boolean;
  dismiss: () => void;
}

/**
 * Draws sheets as views over the app. Native modals are avoided, because iOS cannot present one,
 * or a share sheet or file picker, while another is being dismissed.
 */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const nextId = useRef(0);

  const closeEntry = useCallback((id: number) => {
    setEntries((current) => current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)));
    setTimeout(
      () => setEntries((current) => current.filter((entry) => entry.id !== id)),
      TRANSITION_DURATION_MS,
    );
  }, []);

  const showSheet = useCallback(
    <Result,>({ title, renderContent }: SheetOptions<Result>) =>
      new Promise<Result | undefined>((resolve) => {
        nextId.current += 1;
        const id = nextId.current;
        function close(result?: Result): void {
          closeEntry(id);
          resolve(result);
        }
        Keyboard.dismiss();
        const entry = { id, title, content: renderContent(close), isOpen: true, dismiss: () => close() };
        setEntries((current) => [...current, entry]);
      }),
    [closeEntry],
  );

  const topmostEntry = entries.filter((entry) => entry.isOpen).pop();

  return (
    <SheetContext value={showSheet}>
      <View aria-hidden={topmostEntry !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {entries.map((entry) => (
        <Sheet
          key={entry.id}
          title={entry.title}
          isOpen={entry.isOpen}
          isTopmost={entry === topmostEntry}
          onDismiss={entry.dismiss}
        >
          {entry.content}
        </Sheet>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
