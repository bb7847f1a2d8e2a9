export { useDeleteActivity } from './useDeleteActivity';
