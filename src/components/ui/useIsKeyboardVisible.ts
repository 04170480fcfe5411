import { useKeyboardState } from 'react-native-keyboard-controller';

/** iOS reports a suppressed keyboard, and a hardware keyboard's toolbar, as a visible but low one. */
const MIN_KEYBOARD_HEIGHT = 100;

export function useIsKeyboardVisible(): boolean {
  return useKeyboardState((state) => state.isVisible && state.height > MIN_KEYBOARD_HEIGHT);
}
