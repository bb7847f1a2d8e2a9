export { ExportMenuRow } from './ExportMenuRow';
export { useSaveFile } from './useSaveFile';
