export { WolForm as Form } from './form';
export { WolView as ResultView } from './view';
