export { SpeedView as ResultView } from './view';
