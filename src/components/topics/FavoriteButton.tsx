import type { ReactNode } from 'react';

import type { TopicReference } from '../../types/topics';
import { IconButton } from '../ui/IconButton';
import { useFavorite } from './useFavorite';

export function FavoriteButton({ brokerId, path }: TopicReference): ReactNode {
  const { isFavorite, toggleLabel, toggleFavorite } = useFavorite({ brokerId, path });
  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'accent'}
      label={toggleLabel}
      onPress={toggleFavorite}
    />
  );
}
