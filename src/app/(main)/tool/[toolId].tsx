export { ToolScreen as default } from '../../../features/tool/tool-screen';
