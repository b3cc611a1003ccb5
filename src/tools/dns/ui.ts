export { DnsForm as Form } from './form';
export { DnsView as ResultView } from './view';
