import type { Quantity } from './quantity';

const DECIMAL = String.raw`(?:\d+\.?\d*|\.\d+)`;

const NUMERAL_PATTERNS = {
  decimal: new RegExp(`^-?${DECIMAL}$`),
  fraction: /^-?\d+[/÷]-?\d+$/,
  mixedNumber: /^-?\d+ \d+\/\d+$/,
  scientific: new RegExp(String.raw`^-?(?:${DECIMAL}\*)?10\^-?\d+$`),
};

type NumeralKind = keyof typeof NUMERAL_PATTERNS;

/** True when `quantity` is written as one number of the given `kind`. */
export function isNumeral({ text }: Quantity, kind: NumeralKind): boolean {
  const compactText = text
    .replace(/(?<=[\d)]) ?\(|\) ?(?=\d)/g, '*')
    .replace(/[(){}]/g, '')
    .replace(/ ?([-*/÷^]) ?/g, '$1')
    .trim();
  return NUMERAL_PATTERNS[kind].test(compactText);
}

export function isAnyNumeral(quantity: Quantity): boolean {
  return (Object.keys(NUMERAL_PATTERNS) as NumeralKind[]).some((kind) => isNumeral(quantity, kind));
}

export function listNumbers(text: string): number[] {
  return (text.match(new RegExp(DECIMAL, 'g')) ?? []).map(Number);
}
