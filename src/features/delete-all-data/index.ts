export { DeleteAllDialog } from './DeleteAllDialog';
