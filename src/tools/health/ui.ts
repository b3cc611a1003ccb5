export { HealthForm as Form } from './form';
export { HealthView as ResultView } from './view';
