export { ActivityEditorPage } from './ui/ActivityEditorPage';
