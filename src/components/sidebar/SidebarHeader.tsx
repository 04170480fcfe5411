import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../services/formatting';
import { useAppStore } from '../app/useAppStore';
import { MAX_CHROME_FONT_SCALE, SPACING } from '../theme/tokens';
import { AppText } from '../ui/AppText';
import { SidebarLink } from './SidebarLink';

function formatTotal(count: number, state: string): string {
  return `${count === 0 ? 'None' : formatNumber(count)} ${state}`;
}

export function SidebarHeader({ onNavigate }: { onNavigate: () => void }): ReactNode {
  const pathname = usePathname();
  const connectedCount = useAppStore(
    'connectionStore',
    ({ connections }) =>
      Object.values(connections).filter((connection) => connection?.status === 'connected').length,
  );
  const templateCount = useAppStore('templateStore', (state) => state.templates.length);

  return (
    <>
      <AppText
        role="heading"
        variant="subtitle"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.title}
      >
        Topicscope
      </AppText>
      <SidebarLink
        icon="server-outline"
        title="Brokers"
        subtitle={formatTotal(connectedCount, 'connected')}
        isSelected={pathname === '/'}
        onPress={() => {
          onNavigate();
          router.dismissTo('/');
        }}
      />
      <SidebarLink
        icon="flash-outline"
        title="Shortcuts"
        subtitle={formatTotal(templateCount, 'saved')}
        isSelected={pathname === '/shortcuts'}
        onPress={() => {
          onNavigate();
          router.navigate('/shortcuts');
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 10, paddingTop: 14, paddingBottom: SPACING.md },
});
