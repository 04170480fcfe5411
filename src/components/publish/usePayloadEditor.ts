import { type RefObject, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { straightenTypedQuote } from '../../services/publishing/curlyQuotes';
import { type EditedText, regroupHex, type TextSelection } from '../../services/publishing/hexEditing';
import type { PayloadMode } from '../../types/templates';

/** Longer JSON is edited without colors, line numbers and suggestions, which would delay each keystroke. */
export const MAX_ASSISTED_TEXT_LENGTH = 8_000;

/** The payload input's cursor, shared by the input and the bar that types into it. */
export interface PayloadEditor {
  text: string;
  selection: TextSelection;
  /** Set from an edit until the input reports a cursor. Otherwise the input owns its cursor. */
  requestedSelection: TextSelection | undefined;
  /** Applies an edit that did not come from the system keyboard. */
  applyEdit(edit: EditedText): void;
  handleChangeText(text: string): void;
  handleSelectionChange(selection: TextSelection): void;
}

export function usePayloadEditor(
  text: string,
  mode: PayloadMode,
  setText: (text: string) => void,
): [editor: PayloadEditor, inputRef: RefObject<TextInput | null>] {
  const inputRef = useRef<TextInput>(null);
  const [reportedSelection, setReportedSelection] = useState({ start: text.length, end: text.length });
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();
  const { start, end } = requestedSelection ?? reportedSelection;
  const selection = { start: Math.min(start, text.length), end: Math.min(end, text.length) };

  function applyEdit({ text: editedText, cursorOffset }: EditedText): void {
    setText(editedText);
    setRequestedSelection({ start: cursorOffset, end: cursorOffset });
    inputRef.current?.focus();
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
    handleSelectionChange({ start: cursorOffset, end: cursorOffset });
  }

  return [
    { text, selection, requestedSelection, applyEdit, handleChangeText, handleSelectionChange },
    inputRef,
  ];
}
