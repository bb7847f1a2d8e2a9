export { createUpdateChecker, type UpdateChecker } from './createUpdateChecker';
export { UpdateCheckerContext, useUpdateCheck } from './useUpdateCheck';
