export type Replacement = readonly [pattern: RegExp, replacement: string];

/** Names that KAS reads as a function or constant instead of a product of variables. */
export const FUNCTION_NAME_PATTERN =
  /sqrt|frac|abs|log|ln|(?:arc)?(?:sin|cos|tan|sec|csc|cot)|pi|theta/g;

const LATEX_REPLACEMENTS: Replacement[] = [
  [/\\(?:left|right|displaystyle)(?![a-z])|\\[()[\]!]|(?:nt|hk|us)?\\?\$/g, ''],
  [/\\[,;: ]|\\q?quad|~/g, ' '],
  [/\\(?:text|textrm|mathrm|operatorname)\s*\{([^{}]*)\}/g, ' $1'],
  [/\{,\}/g, ','],
  [/\\([%{}])/g, '$1'],
  [/\^\{\\circ\}|\^\\circ|\\degree/g, '°'],
  [/\\[dt]?frac\s*/g, '\\frac'],
  [/\}\s+\{/g, '}{'],
  [/\\frac(\w)(\w)/g, '\\frac{$1}{$2}'],
  [/(?<![\^\d.])(\d+)\s*\\frac\{(\d+)\}\{(\d+)\}/g, '$1 $2/$3'],
  [/\\frac\{(-?\d+)\}\{(-?\d+)\}/g, '($1/$2)'],
  [/\\(?:times|cdot)/g, '*'],
  [/\\div/g, '÷'],
  [/\\pm/g, '±'],
  [/\\le(?:q|qslant)?(?![a-z])/g, '<='],
  [/\\ge(?:q|qslant)?(?![a-z])/g, '>='],
  [/\\lt/g, '<'],
  [/\\gt/g, '>'],
  [/\\neq?(?![a-z])/g, '≠'],
  [/\\approx/g, '='],
  [/\\infty/g, '∞'],
  [/\\cup/g, '∪'],
  [/\\omega/g, 'ω'],
  [/\\[lr]?vert/g, '|'],
  [/\\(?=sqrt|pi|theta|log|ln|sin|cos|tan)/g, ' '],
];

const SYMBOL_REPLACEMENTS: Replacement[] = [
  [/[负負]/g, '-'],
  [/[×✕✖⋅·∙•∗]/g, '*'],
  [/[⁄∕]/g, '/'],
  [/\*\*|ˆ/g, '^'],
  [/[≤⩽≦]|=</g, '<='],
  [/[≥⩾≧]|=>/g, '>='],
  [/([<>]) =/g, '$1='],
  [/!=|<>/g, '≠'],
  [/[≈≒]|(?<![不于於或])等[于於]/g, '='],
  [/\+\/-/g, '±'],
  [/∶/g, ':'],
  [/∣/g, '|'],
  [/[£€¥]/g, ''],
  [/π/g, ' pi '],
  [/θ/g, ' theta '],
  [/(\d)。(?=\d)/g, '$1.'],
  [/(\d+)分之(\d+)/g, '$2/$1'],
  [/(\d)又(?=\d)/g, '$1 '],
  [/√|根[号號]/g, 'sqrt'],
  [/sqrt\s*(\d+(?:\.\d+)?|pi|[a-z])/g, 'sqrt($1)'],
  [/(?:∛|cbrt)\s*(\d+|[a-z]|\([^()]*\))/g, 'sqrt[3]{$1}'],
  [/(sqrt\[\d+\])(\([^()]*\))/g, '$1{$2}'],
  [/\^\s*[({](-?\d+)[)}](?![\d.])/g, '^$1'],
  // KAS reads bars only at the start of a product.
  [/\|([^|]+)\|/g, ' abs($1)'],
  [/\s+/g, ' '],
];

export function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (current, [pattern, replacement]) => current.replace(pattern, replacement),
    text,
  );
}

/** Folds width, case, dashes and apostrophes, and removes invisible characters. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2064\ufeff]|\ufe0f/g, '')
    .replace(/[\u2010-\u2015−ー]/g, '-')
    .replace(/[‘’′]/g, "'")
    .toLowerCase();
}

/** Rewrites Unicode, Chinese and LaTeX notation as the lower-case keyboard notation of KAS. */
export function normalizeNotation(text: string): string {
  // NFKC alone would turn x² into x2, 1¾ into 13/4 and 30º into 30o.
  const explicitText = text
    .replace(/[⁰¹²³⁴-⁹]+[⁄/][₀-₉]+|[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/[⁰¹²³⁴-⁹⁺⁻ⁿˣ]+/g, '^($&)')
    .replace(/[₀-₉]+/g, '_$&')
    .replace(/[º˚]/g, '°');
  const keyboardText = applyReplacements(normalizeCharacters(explicitText), LATEX_REPLACEMENTS);
  return applyReplacements(keyboardText, SYMBOL_REPLACEMENTS).trim();
}
