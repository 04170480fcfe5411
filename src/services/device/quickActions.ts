import * as ExpoQuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { QuickActions } from '../../types/shortcuts';

/** The limit of iOS, and the number that Android launchers show. */
const MAX_VISIBLE_ACTION_COUNT = 4;

export function createQuickActions(): QuickActions {
  // On Android, modules/launch-intent delivers each action as a link. The library's `initial` value
  // is ignored there, because it repeats when the app is reopened from Recents.
  let launchAction = Platform.OS === 'ios' ? ExpoQuickActions.initial : undefined;

  return {
    maxCount: Math.min(ExpoQuickActions.maxCount ?? MAX_VISIBLE_ACTION_COUNT, MAX_VISIBLE_ACTION_COUNT),

    setActions: (actions) =>
      ExpoQuickActions.setItems(
        actions.map(({ link, ...action }) => ({ ...action, icon: 'symbol:paperplane', params: { link } })),
      ),

    subscribe(listener) {
      function reportAction(action: ExpoQuickActions.Action | undefined): void {
        if (typeof action?.params?.link === 'string') {
          listener(action.params.link);
        }
      }

      reportAction(launchAction);
      launchAction = undefined;
      const subscription = ExpoQuickActions.addListener(reportAction);
      return () => subscription.remove();
    },
  };
}
