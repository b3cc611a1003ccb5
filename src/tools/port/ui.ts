export { PortForm as Form } from './form';
export { PortView as ResultView } from './view';
