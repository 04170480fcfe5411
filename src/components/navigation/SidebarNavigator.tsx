import { Drawer, type DrawerContentComponentProps, useDrawerStatus } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sidebar } from '../sidebar/Sidebar';
import { useColors } from '../theme/ThemeContext';
import { ScreenVisibilityContext } from './ScreenVisibility';
import { SIDEBAR_WIDTH, useIsTablet } from './useIsTablet';

const PHONE_DRAWER_WIDTH = 290;

function DrawerContent({ navigation }: DrawerContentComponentProps): ReactNode {
  const isDrawerOpen = useDrawerStatus() === 'open';
  const isVisible = useIsTablet() || isDrawerOpen;
  return (
    <ScreenVisibilityContext value={isVisible}>
      <View aria-hidden={!isVisible} style={styles.sidebar}>
        <Sidebar onNavigate={() => navigation.closeDrawer()} />
      </View>
    </ScreenVisibilityContext>
  );
}

/** Puts the sidebar beside the screens on a tablet, and in a drawer on a phone. */
export function SidebarNavigator(): ReactNode {
  const colors = useColors();
  const isTablet = useIsTablet();

  return (
    <Drawer
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: isTablet ? 'permanent' : 'front',
        // An edge swipe is the system's back gesture, so only a button opens the drawer.
        swipeEdgeWidth: 0,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: 'Close sidebar',
        sceneStyle: { backgroundColor: colors.background },
        drawerStyle: {
          width: isTablet ? SIDEBAR_WIDTH : PHONE_DRAWER_WIDTH,
          backgroundColor: colors.background,
          borderRightColor: colors.border,
        },
      }}
    />
  );
}

const styles = StyleSheet.create({ sidebar: { flex: 1 } });
