export { WhoisForm as Form } from './form';
export { WhoisView as ResultView } from './view';
