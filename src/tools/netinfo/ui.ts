export { NetinfoView as ResultView } from './view';
