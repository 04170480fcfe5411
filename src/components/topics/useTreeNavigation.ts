import { router, useNavigation } from 'expo-router';

import { isInBranch } from '../../services/topics/topicPaths';
import type { BranchPath } from '../../types/topics';
import { useAppStores } from '../app/useAppStore';
import { decodeTextParam, encodeTextParam, getBrokerHref, getMessageHref } from '../navigation/routes';
import { useHasDetailsPane } from './useHasDetailsPane';

export interface TreeNavigation {
  openBranch(path: string): void;
  openAncestor(path: BranchPath): void;
  openMessage(topic: string, messageId?: number): void;
  closeMessage(): void;
}

interface StackRoute {
  name: string;
  params?: { brokerId?: string; path?: string };
}

/** Returns the paths of the broker's tree screens at the top of the stack, topmost first. */
function getStackedPaths(routes: readonly StackRoute[], brokerId: string): BranchPath[] {
  const paths: BranchPath[] = [];
  for (const { name, params } of [...routes].reverse()) {
    if (name !== routes[routes.length - 1].name || params?.brokerId !== brokerId) break;
    paths.push(decodeTextParam(params.path) ?? null);
  }
  return paths;
}

/** Each opened branch is a screen of its own, so that the system's back gesture returns to the level tapped from. */
export function useTreeNavigation(brokerId: string): TreeNavigation {
  const navigation = useNavigation();
  const { topicStore } = useAppStores();
  const hasDetailsPane = useHasDetailsPane();

  function getRoutes(): readonly StackRoute[] {
    return navigation.getState()?.routes ?? [];
  }

  return {
    openBranch(path) {
      const reader = topicStore.getState().getReader(brokerId);
      const branchPath = reader.skipEmptyLevels(path);
      const topic = hasDetailsPane ? reader.getLatestMessage(branchPath)?.topic : undefined;
      router.push(getBrokerHref(brokerId, { path: branchPath, topic }));
    },

    openAncestor(ancestorPath) {
      const stackedPaths = getStackedPaths(getRoutes(), brokerId);
      const outsideIndex = stackedPaths.findIndex(
        (path) => path === null || path === ancestorPath || !isInBranch(path, ancestorPath),
      );
      const descendantCount = outsideIndex === -1 ? stackedPaths.length : outsideIndex;
      if (stackedPaths[descendantCount] === ancestorPath) {
        router.dismiss(descendantCount);
        return;
      }
      // The level was skipped on the way down, so it takes the position of its first descendant.
      if (descendantCount > 1) router.dismiss(descendantCount - 1);
      router.replace(getBrokerHref(brokerId, { path: ancestorPath }));
    },

    openMessage(topic, messageId) {
      if (hasDetailsPane) router.setParams({ topic: encodeTextParam(topic), messageId });
      else router.push(getMessageHref(brokerId, topic, { messageId }));
    },

    closeMessage: () => router.setParams({ topic: undefined, messageId: undefined }),
  };
}
