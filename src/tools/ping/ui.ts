export { PingForm as Form } from './form';
export { PingView as ResultView } from './view';
