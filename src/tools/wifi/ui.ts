export { WifiView as ResultView } from './view';
