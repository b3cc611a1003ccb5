export { SubnetForm as Form } from './form';
export { SubnetView as ResultView } from './view';
