export { MainNavigator as default } from '../../features/shell/root-navigator';

// Keeps Home under a screen that a link opens, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
