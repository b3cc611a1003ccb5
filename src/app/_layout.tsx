export { ErrorScreen as ErrorBoundary } from '../features/shell/error-screen';
export { RootNavigator as default } from '../features/shell/root-navigator';
