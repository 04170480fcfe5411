import { type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { straightenTypedQuote } from '../../services/publishing/curlyQuotes';
import { type EditedText, regroupHex, type TextSelection } from '../../services/publishing/hexEditing';
import type { PayloadMode } from '../../types/templates';

/** Longer JSON is edited without colors, line numbers and suggestions, which would delay each keystroke. */
export const MAX_ASSISTED_TEXT_LENGTH = 4_000;

/** The payload input's cursor, shared by the input and the bar that types into it. */
export interface PayloadEditor {
  text: string;
  selection: TextSelection;
  /** Set from an edit until the input reports a cursor. Otherwise the input owns its cursor. */
  requestedSelection: TextSelection | undefined;
  /** Applies an edit that did not come from the system keyboard, and focuses the input. */
  applyEdit(edit: EditedText): void;
  /** Call it when the whole text is replaced. */
  resetCursor(text: string, mode: PayloadMode): void;
  handleChangeText(text: string): void;
  handleSelectionChange(selection: TextSelection): void;
}

function createCursor(offset: number): TextSelection {
  return { start: offset, end: offset };
}

/** Returns the end of the text, or in JSON the end of the last value, where a new member can follow. */
function getInitialCursor(text: string, mode: PayloadMode): TextSelection {
  let offset = text.length;
  while (mode === 'json' && offset > 0 && '}] \n'.includes(text[offset - 1])) {
    offset -= 1;
  }
  return createCursor(offset);
}

export function usePayloadEditor(
  text: string,
  mode: PayloadMode,
  setText: (text: string) => void,
): [editor: PayloadEditor, inputRef: RefObject<TextInput | null>] {
  const inputRef = useRef<TextInput>(null);
  const [reportedSelection, setReportedSelection] = useState(() => getInitialCursor(text, mode));
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const [editCount, setEditCount] = useState(0);
  const { start, end } = requestedSelection ?? reportedSelection;
  const selection = { start: Math.min(start, text.length), end: Math.min(end, text.length) };

  // Focusing before the input has the new text would make it report a cursor in the old one.
  useEffect(() => {
    if (editCount > 0) {
      inputRef.current?.focus();
    }
  }, [editCount]);

  function applyEdit({ text: editedText, cursorOffset }: EditedText): void {
    setText(editedText);
    setRequestedSelection(createCursor(cursorOffset));
    setEditCount((count) => count + 1);
  }

  function resetCursor(newText: string, newMode: PayloadMode): void {
    setRequestedSelection(getInitialCursor(newText, newMode));
  }

  function handleSelectionChange(newSelection: TextSelection): void {
    setReportedSelection(newSelection);
    setRequestedSelection(undefined);
  }

  function handleChangeText(typedText: string): void {
    const textAfter = text.slice(selection.end);
    const cursorOffset = typedText.length - (typedText.endsWith(textAfter) ? textAfter.length : 0);
    const edit =
      mode === 'hex'
        ? regroupHex(typedText.slice(0, cursorOffset), typedText.slice(cursorOffset))
        : { text: mode === 'json' ? straightenTypedQuote(text, typedText) : typedText, cursorOffset };

    if (edit.text !== typedText) {
      applyEdit(edit);
      return;
    }
    setText(typedText);
    handleSelectionChange(createCursor(cursorOffset));
  }

  return [
    { text, selection, requestedSelection, applyEdit, resetCursor, handleChangeText, handleSelectionChange },
    inputRef,
  ];
}
