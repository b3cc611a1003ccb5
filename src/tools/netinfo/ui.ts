export { NetinfoForm as Form } from './form';
export { NetinfoView as ResultView } from './view';
