export { PublicIpView as ResultView } from './view';
