import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { createAppStores, loadAppStores } from '../../stores/createAppStores';
import type { AppDependencies } from '../../types/dependencies';
import { FONT_ASSETS } from '../theme/fonts';
import { AppContext } from './useAppStore';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

/** Starts loading the stored data and the fonts, and returns the root component that waits for both. */
export function createApp(dependencies: AppDependencies, routeContext: RouteContext): ComponentType {
  void preventAutoHideAsync();
  const context = { dependencies, stores: createAppStores(dependencies) };
  const loading = Promise.allSettled([loadAppStores(context.stores), loadFonts(FONT_ASSETS)]);

  return function App(): ReactNode {
    const [isLoaded, setIsLoaded] = useState(false);

    useEffect(() => {
      void loading.then(() => setIsLoaded(true));
    }, []);

    useEffect(() => {
      if (isLoaded) {
        hideSplashScreen();
      }
    }, [isLoaded]);

    return <AppContext value={context}>{isLoaded && <ExpoRoot context={routeContext} />}</AppContext>;
  };
}
