export { DataRecoveryPage } from './DataRecoveryPage';
