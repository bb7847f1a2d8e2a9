export { ImportFlow } from './ImportFlow';
