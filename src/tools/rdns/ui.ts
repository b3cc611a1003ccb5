export { RdnsForm as Form } from './form';
export { RdnsView as ResultView } from './view';
