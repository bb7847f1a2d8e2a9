export { LanguageStep } from './LanguageStep';
export { PermissionStep } from './PermissionStep';
export { ThemeStep } from './ThemeStep';
