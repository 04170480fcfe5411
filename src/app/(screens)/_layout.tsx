export { StackNavigator as default } from '../../components/navigation/StackNavigator';

/** Keeps the broker list under a screen that a link opens at launch. */
export const unstable_settings = { anchor: 'index' };
