export { StoredResultScreen as default } from '../../../features/history/stored-result-screen';
