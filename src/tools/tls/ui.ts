export { TlsForm as Form } from './form';
export { TlsView as ResultView } from './view';
