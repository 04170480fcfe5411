import { includesReference } from '../../services/topics/topicReferences';
import type { TopicReference } from '../../types/topics';
import { useAppStore } from '../app/useAppStore';
import { useReportFailure } from '../dialogs/useToast';

export interface FavoriteControl {
  isFavorite: boolean;
  /** Names what `toggleFavorite` will do. */
  toggleLabel: string;
  toggleFavorite(): void;
}

export function useFavorite(reference: TopicReference): FavoriteControl {
  const isFavorite = useAppStore('bookmarkStore', (state) => includesReference(state.favorites, reference));
  const toggleFavorite = useAppStore('bookmarkStore', (state) => state.toggleFavorite);
  const reportFailure = useReportFailure();
  return {
    isFavorite,
    toggleLabel: isFavorite ? 'Remove from favorites' : 'Add to favorites',
    toggleFavorite: () => reportFailure(toggleFavorite(reference), 'Could not save your favorites.'),
  };
}
