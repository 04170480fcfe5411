import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, useContext } from 'react';

/** True outside a screen, as in a sheet. */
export const ScreenVisibilityContext = createContext(true);

export function ScreenVisibilityProvider({ children }: { children: ReactNode }): ReactNode {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}

/** False while another screen covers this one. A covered screen stops its clocks and live updates. */
export function useIsScreenVisible(): boolean {
  return useContext(ScreenVisibilityContext);
}
