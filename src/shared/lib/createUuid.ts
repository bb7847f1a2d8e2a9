const HEX_DIGITS = '0123456789abcdef';
const VARIANT_DIGITS = '89ab';

function pickRandomDigit(digits: string): string {
  return digits.charAt(Math.floor(Math.random() * digits.length));
}

/** Returns a version 4 UUID from `Math.random`, because Hermes has no `crypto`. Not for secrets. */
export function createUuid(): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder =>
    pickRandomDigit(placeholder === 'x' ? HEX_DIGITS : VARIANT_DIGITS),
  );
}
