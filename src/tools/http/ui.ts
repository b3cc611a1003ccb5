export { HttpForm as Form } from './form';
export { HttpView as ResultView } from './view';
