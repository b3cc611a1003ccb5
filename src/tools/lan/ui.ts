export { LanForm as Form } from './form';
export { LanView as ResultView } from './view/lan-view';
