export { AppearanceSelector } from './AppearanceSelector';
export { ThemeSelector } from './ThemeSelector';
