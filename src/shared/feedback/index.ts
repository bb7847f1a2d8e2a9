export { SnackbarMessageContext, SnackbarProvider, useSnackbar } from './SnackbarProvider';
export { useAnnouncement } from './useAnnouncement';
export { useOpenUrl } from './useOpenUrl';
export { useTaskRunner } from './useTaskRunner';
