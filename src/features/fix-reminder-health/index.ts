export { FixChip } from './FixChip';
export { useHealthFixes } from './useHealthFixes';
