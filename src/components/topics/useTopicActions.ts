import type { PressableProps } from 'react-native';

import type { TopicReference } from '../../types/topics';
import { useCopy } from '../ui/useCopy';
import { useFavorite } from './useFavorite';

interface TopicActions {
  isFavorite: boolean;
  /** Makes a long press copy the topic, and offers copying and starring to a screen reader. */
  actionProps: Pick<PressableProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'>;
}

export function useTopicActions(reference: TopicReference): TopicActions {
  const copyText = useCopy();
  const { isFavorite, toggleLabel, toggleFavorite } = useFavorite(reference);
  const copyTopic = (): void => copyText(reference.path, 'Topic');

  return {
    isFavorite,
    actionProps: {
      onLongPress: copyTopic,
      accessibilityActions: [
        { name: 'copy', label: 'Copy topic' },
        { name: 'favorite', label: toggleLabel },
      ],
      onAccessibilityAction({ nativeEvent }) {
        if (nativeEvent.actionName === 'copy') copyTopic();
        if (nativeEvent.actionName === 'favorite') toggleFavorite();
      },
    },
  };
}
