import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';

import { useIsTablet } from './useIsTablet';

/** Returns the function that opens the drawer, or `undefined` where the sidebar is always shown. */
export function useOpenSidebar(): (() => void) | undefined {
  const navigation = useNavigation();
  return useIsTablet() ? undefined : () => navigation.dispatch(DrawerActions.openDrawer());
}
