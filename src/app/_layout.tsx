import type { ReactNode } from 'react';

import { AppProviders } from '../components/app/AppProviders';
import { SidebarNavigator } from '../components/navigation/SidebarNavigator';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <SidebarNavigator />
    </AppProviders>
  );
}
