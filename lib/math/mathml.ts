import { XmlElement } from '@rgrove/parse-xml';

import { addBrackets, buildRun, getTopLevelAtoms, joinAtoms, type Atom } from './atoms';
import { joinRuns, type MathRun } from './runs';
import { convertToScript, endsWithSuperscript, type ScriptPosition } from './scripts';

/** The `mathcolor` that marks a highlighted term. */
export const HIGHLIGHT_COLOR_NAME = 'highlight';

const FUNCTION_APPLICATION = '\u2061';
const DERIVATIVE_PATTERN = /^d[²³]?[A-Za-z]?\/d[a-zθ][²³]?$/;
const ROOT_SIGN = '√';

const OPERATOR_KINDS: [RegExp, Atom['kind']][] = [
  [/^[+−±∓×÷⋅∗∘∪∩]$/, 'binary'],
  [/^[([{⟨⌊⌈]$/, 'open'],
  [/^[)\]}⟩⌋⌉]$/, 'close'],
  [/^[,;]$/, 'punctuation'],
  [/^[∫∬∮∑∏]$/, 'function'],
  [/^[!′|∥…⋯/]+$/, 'operand'],
];

const RAISED_SYMBOLS: Record<string, string> = { '∘': '°', '′': '′', '′′': '″' };
const COMBINING_ACCENTS: Record<string, string> = {
  '‾': '\u0305',
  ˉ: '\u0304',
  '˙': '\u0307',
  '^': '\u0302',
  '~': '\u0303',
  '\u20D7': '\u20D7',
  '→': '\u20D7',
};

function getChildElements(element: XmlElement): XmlElement[] {
  return element.children.filter((child) => child instanceof XmlElement);
}

function hasComplexAtom(...groups: Atom[][]): boolean {
  return groups.flat().some((atom) => atom.isComplex);
}

/** Brackets `atoms` unless they are one number, one letter or one bracketed group. */
function joinAsFactor(atoms: Atom[]): MathRun[] {
  const [first, ...others] = getTopLevelAtoms(atoms);
  const isSingleFactor = others.length === 0 && first?.kind !== 'fraction';
  return isSingleFactor ? joinAtoms(atoms) : addBrackets(joinAtoms(atoms));
}

/** As `joinAsFactor`, but also brackets a power or root: "√x²" and "x²³" would be misread. */
function joinAsBase(atoms: Atom[]): MathRun[] {
  const runs = joinAsFactor(atoms);
  const isRoot = atoms.length === 1 && atoms[0]?.kind === 'radical';
  return isRoot || endsWithSuperscript(joinRuns(runs)) ? addBrackets(runs) : runs;
}

function convertFraction([numerator = [], denominator = []]: Atom[][], hasBar: boolean): Atom {
  if (!hasBar) {
    const runs = [...joinAsFactor(numerator), buildRun(' C '), ...joinAsFactor(denominator)];
    return { kind: 'operand', runs, isComplex: true };
  }
  const isProduct = getTopLevelAtoms(numerator).every(
    ({ kind }, index) =>
      ['operand', 'close', 'radical'].includes(kind) || (kind === 'binary' && index === 0),
  );
  const numeratorRuns = isProduct ? joinAtoms(numerator) : addBrackets(joinAtoms(numerator));
  const isDerivative = DERIVATIVE_PATTERN.test(
    `${joinRuns(numeratorRuns)}/${joinRuns(joinAtoms(denominator))}`,
  );
  const denominatorRuns = isDerivative ? joinAtoms(denominator) : joinAsFactor(denominator);
  const isNested = [...numerator, ...denominator].some(({ kind }) => kind === 'fraction');
  return {
    kind: 'fraction',
    runs: [...numeratorRuns, buildRun('/'), ...denominatorRuns],
    isComplex: isNested || hasComplexAtom(numerator, denominator),
  };
}

function convertScript(atoms: Atom[], position: ScriptPosition): Omit<Atom, 'kind'> {
  const runs = joinAtoms(atoms);
  const raisedSymbol = RAISED_SYMBOLS[joinRuns(runs)];
  if (typeof raisedSymbol === 'string') return { runs: [{ text: raisedSymbol, font: 'script' }] };

  const scriptRuns = runs.flatMap((run): MathRun[] => {
    const text = convertToScript(run.text.replace(/ /g, ''), position);
    return text === null ? [] : [{ ...run, text, font: 'script' }];
  });
  // Without its space, the mixed number "1 1/2" would read as 11/2.
  const hasMixedNumber = /\d \d/.test(joinRuns(runs));
  if (scriptRuns.length === runs.length && !hasMixedNumber) return { runs: scriptRuns };
  if (position === 'subscript') return { runs: runs.map((run) => ({ ...run, isSmall: true })) };
  return { runs: [buildRun('^'), ...joinAsBase(atoms)], isComplex: true };
}

function attachScripts(base: Atom[], subscript: Atom[], superscript: Atom[]): Atom {
  const lower = convertScript(subscript, 'subscript');
  const upper = convertScript(superscript, 'superscript');
  const baseKind = base.length === 1 ? base[0]?.kind : undefined;
  return {
    kind: baseKind === 'close' || baseKind === 'function' ? baseKind : 'operand',
    runs: [...joinAsBase(base), ...lower.runs, ...upper.runs],
    isComplex: upper.isComplex || hasComplexAtom(base),
  };
}

function convertRoot(radicand: Atom[], degree: Atom[]): Atom {
  return {
    kind: 'radical',
    runs: [
      ...convertScript(degree, 'superscript').runs,
      buildRun(ROOT_SIGN),
      ...joinAsBase(radicand),
    ],
    isComplex: hasComplexAtom(radicand),
  };
}

function convertOverscript([base = [], overscript = []]: Atom[][]): Atom {
  const accent = COMBINING_ACCENTS[joinRuns(joinAtoms(overscript))];
  if (typeof accent !== 'string') return attachScripts(base, [], overscript);
  const runs = joinAtoms(base).map((run) => ({
    ...run,
    text: run.text.replace(/\S/gu, `$&${accent}`),
  }));
  return { kind: 'operand', runs };
}

function joinGroups(groups: Atom[][], separator: Atom): Atom[] {
  return groups
    .filter((group) => group.length > 0)
    .flatMap((group, index) => (index === 0 ? group : [separator, ...group]));
}

function convertToken(element: XmlElement): Atom[] {
  const text = element.text.replace(/\s+/g, ' ').replace(/∣/g, '|');
  if (text === '' || text === FUNCTION_APPLICATION) return [];
  if (element.name === 'mtext') return [{ kind: 'text', runs: [{ text, font: 'prose' }] }];
  if (element.name === 'mo') {
    const kind = OPERATOR_KINDS.find(([pattern]) => pattern.test(text))?.[1] ?? 'relation';
    return [{ kind, runs: [buildRun(text)] }];
  }
  const isVariable = /^[A-Za-zα-ω]$/.test(text) && element.attributes.mathvariant !== 'normal';
  return [{ kind: 'operand', runs: [{ text, font: isVariable ? 'italic' : 'upright' }] }];
}

function highlightAtom(atom: Atom): Atom {
  return { ...atom, runs: atom.runs.map((run) => ({ ...run, isHighlighted: true })) };
}

function convertChildren(element: XmlElement): Atom[][] {
  const children = getChildElements(element);
  return children.map((child, index) => {
    const atoms = convertMathml(child);
    const isFunctionName = children[index + 1]?.text === FUNCTION_APPLICATION;
    return isFunctionName ? [{ kind: 'function', runs: joinAtoms(atoms) }] : atoms;
  });
}

/** MathML does not say which bar of "|−3|" opens, so they are paired from the left. */
function pairBars(atoms: Atom[]): Atom[] {
  const bars = atoms.filter(
    (atom) => atom.kind === 'operand' && joinRuns(atom.runs).startsWith('|'),
  );
  if (bars.length % 2 === 1) return atoms;
  return atoms.map((atom) =>
    bars.includes(atom) ? { ...atom, kind: bars.indexOf(atom) % 2 === 0 ? 'open' : 'close' } : atom,
  );
}

/** Converts KaTeX's presentation MathML to atoms that read correctly on one line. */
export function convertMathml(element: XmlElement): Atom[] {
  if (['mi', 'mn', 'mo', 'mtext'].includes(element.name)) return convertToken(element);

  const groups = convertChildren(element);
  const [first = [], second = [], third = []] = groups;
  const space: Atom = { kind: 'text', runs: [buildRun(' ')] };
  switch (element.name) {
    case 'annotation':
    case 'mphantom':
      return [];
    case 'mspace':
      return [space];
    case 'mfrac':
      return [convertFraction(groups, element.attributes.linethickness !== '0px')];
    case 'msqrt':
      return [convertRoot(groups.flat(), [])];
    case 'mroot':
      return [convertRoot(first, second)];
    case 'msup':
      return [attachScripts(first, [], second)];
    case 'msub':
    case 'munder':
    case 'msubsup':
    case 'munderover':
      return [attachScripts(first, second, third)];
    case 'mover':
      return [convertOverscript(groups)];
    case 'mtr':
      return joinGroups(groups, space);
    case 'mtable':
      return joinGroups(groups, { kind: 'punctuation', runs: [buildRun(';')], isComplex: true });
    default: {
      const atoms = pairBars(groups.flat());
      return element.attributes.mathcolor === HIGHLIGHT_COLOR_NAME
        ? atoms.map(highlightAtom)
        : atoms;
    }
  }
}
