export { TraceForm as Form } from './form';
export { TraceView as ResultView } from './view';
