// Each library's own Jest stand-in for its native side.
jest.requireActual('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout engine, so FlashList is told that its viewport is 400 × 900 and its rows are 20 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 20 }),
}));

// The drawer library reads this deprecated API at import, which would log a stack trace in every test file.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', { value: undefined });

// expo-router's test library installs Reanimated's stand-in, which lacks hooks that the reorderable list
// calls. Reanimated itself runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Metro bundles this component's source. In its CommonJS build, the gesture callbacks are not worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
