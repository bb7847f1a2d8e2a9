import { countCharacters } from '@/shared/lib';

export function formatLength(text: string, maxLength: number): string {
  return `${countCharacters(text.trim())}/${maxLength}`;
}
