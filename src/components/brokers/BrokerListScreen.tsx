import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../app/useAppStore';
import { getBrokerEditorHref, getSearchHref } from '../navigation/routes';
import { useIsLowWindow } from '../navigation/useIsLowWindow';
import { useOpenSidebar } from '../navigation/useOpenSidebar';
import { MAX_CHROME_FONT_SCALE, MAX_CONTENT_WIDTH, SPACING } from '../theme/tokens';
import { useImportBrokers } from '../transfer/useImportBrokers';
import { AppText } from '../ui/AppText';
import { BannerList } from '../ui/BannerList';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { HeaderBar } from '../ui/ScreenHeader';
import { SearchButton } from '../ui/SearchButton';
import { BrokerList } from './BrokerList';
import { NoticeBanners } from './NoticeBanners';

function openNewBrokerEditor(): void {
  router.push(getBrokerEditorHref());
}

function Welcome(): ReactNode {
  const importBrokers = useImportBrokers();
  return (
    <EmptyState
      title="Add your first broker"
      message="See every topic, read any message and publish your own. Everything stays on this device."
      illustration={<Logo size={104} />}
    >
      <Button label="Add broker" icon="add" onPress={openNewBrokerEditor} />
      <Button label="Import from a file" variant="secondary" onPress={importBrokers} />
    </EmptyState>
  );
}

export function BrokerListScreen(): ReactNode {
  const hasBrokers = useAppStore('brokerStore', (state) => state.brokers.length > 0);
  const openSidebar = useOpenSidebar();
  const isLowWindow = useIsLowWindow();

  return (
    <Screen>
      <HeaderBar>
        {openSidebar && <IconButton icon="menu" label="Open sidebar" onPress={openSidebar} />}
        <View style={styles.spacer}>
          {isLowWindow && (
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              Brokers
            </AppText>
          )}
        </View>
        <IconButton icon="ribbon-outline" label="Certificates" onPress={() => router.push('/certificates')} />
        <IconButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
      </HeaderBar>
      <View style={styles.heading}>
        {!isLowWindow && (
          <AppText
            role="heading"
            variant="title"
            style={styles.title}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            Brokers
          </AppText>
        )}
        <BannerList>
          <NoticeBanners />
        </BannerList>
      </View>
      {hasBrokers ? (
        <>
          <BrokerList />
          <BottomBar>
            <SearchButton onPress={() => router.push(getSearchHref())} />
            <Button label="Add" aria-label="Add broker" icon="add" onPress={openNewBrokerEditor} />
          </BottomBar>
        </>
      ) : (
        <Welcome />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { flex: 1 },
  heading: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  title: { paddingHorizontal: SPACING.lg },
});
