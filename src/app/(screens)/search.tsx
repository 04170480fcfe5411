import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchScreen } from '../../components/search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { brokerId } = useLocalSearchParams<{ brokerId?: string }>();
  return <SearchScreen initialBrokerId={brokerId} />;
}
