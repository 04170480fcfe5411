import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { decodeTextParam } from '../../../components/navigation/routes';
import { ShortcutLinkScreen } from '../../../components/shortcuts/ShortcutLinkScreen';

export default function ShortcutRoute(): ReactNode {
  const { templateId, openingId, successUrl, errorUrl } = useLocalSearchParams<{
    templateId: string;
    openingId?: string;
    successUrl?: string;
    errorUrl?: string;
  }>();
  return (
    <ShortcutLinkScreen
      templateId={templateId}
      openingId={openingId}
      successUrl={decodeTextParam(successUrl)}
      errorUrl={decodeTextParam(errorUrl)}
    />
  );
}
