import { joinRuns, type MathRun } from './runs';

/** One unit of a formula. Its kind decides the spaces and brackets around it, as in TeX. */
export interface Atom {
  kind:
    | 'operand'
    | 'fraction'
    | 'radical'
    | 'function'
    | 'binary'
    | 'relation'
    | 'open'
    | 'close'
    | 'punctuation'
    | 'text';
  runs: MathRun[];
  /** True when one line of text represents the atom poorly. */
  isComplex?: boolean;
}

/** Only a leading zero tells "1,000" from the list "1, 250". */
const THOUSANDS_GROUP_PATTERN = /^0\d\d/;
const TERM_END_KINDS = new Set(['operand', 'fraction', 'radical', 'close']);
const TERM_START_KINDS = new Set(['operand', 'fraction', 'radical', 'open', 'function']);

export function buildRun(text: string): MathRun {
  return { text, font: 'upright' };
}

export function addBrackets(runs: MathRun[]): MathRun[] {
  const isHighlighted = runs.every((run) => run.isHighlighted);
  return [{ ...buildRun('('), isHighlighted }, ...runs, { ...buildRun(')'), isHighlighted }];
}

function matchesText(atom: Atom | undefined, pattern: RegExp): boolean {
  return atom !== undefined && pattern.test(joinRuns(atom.runs));
}

function endsTerm(atom: Atom | undefined): boolean {
  if (atom?.kind === 'text') return matchesText(atom, /\S$/);
  return atom !== undefined && TERM_END_KINDS.has(atom.kind);
}

function startsTerm(atom: Atom | undefined): boolean {
  return atom !== undefined && TERM_START_KINDS.has(atom.kind);
}

function isMixedNumber(whole: Atom | undefined, fraction: Atom): boolean {
  return (
    matchesText(whole, /^\d+$/) &&
    fraction.kind === 'fraction' &&
    matchesText(fraction, /^\d+\/\d+$/)
  );
}

/** "1/2x", "√2x" and "2³√5" would each have two readings. */
function needsBrackets(previous: Atom | undefined, atom: Atom, next: Atom | undefined): boolean {
  if (atom.kind === 'radical') {
    const hasDegree = !matchesText(atom, /^√/);
    return (startsTerm(next) && next?.kind !== 'radical') || (hasDegree && endsTerm(previous));
  }
  if (atom.kind !== 'fraction' || isMixedNumber(previous, atom)) return false;
  const isBesideDivision = [previous, next].some((neighbor) => matchesText(neighbor, /^[÷/]$/));
  return (
    isBesideDivision || previous?.kind === 'function' || endsTerm(previous) || startsTerm(next)
  );
}

function needsSpaceBefore(atoms: Atom[], index: number): boolean {
  const [atom, previous, beforePrevious] = [atoms[index], atoms[index - 1], atoms[index - 2]];
  if (!atom || !previous) return false;
  if (atom.kind === 'relation' || previous.kind === 'relation') return true;
  if ((atom.kind === 'binary' || atom.kind === 'function') && endsTerm(previous)) return true;
  if (previous.kind === 'binary') return endsTerm(beforePrevious);
  if (previous.kind === 'function') return atom.kind !== 'open' && atom.kind !== 'fraction';
  if (previous.kind === 'punctuation') return !matchesText(atom, THOUSANDS_GROUP_PATTERN);
  return isMixedNumber(previous, atom);
}

export function joinAtoms(atoms: Atom[]): MathRun[] {
  return atoms.flatMap((atom, index) => {
    const previous = atoms[index - 1];
    const runs = needsBrackets(previous, atom, atoms[index + 1])
      ? addBrackets(atom.runs)
      : atom.runs;
    if (!needsSpaceBefore(atoms, index)) return runs;
    const isHighlighted = previous?.runs.at(-1)?.isHighlighted && runs[0]?.isHighlighted;
    return [{ ...buildRun(' '), isHighlighted }, ...runs];
  });
}

/** Returns the atoms outside all brackets; a bracketed group is represented by its closer. */
export function getTopLevelAtoms(atoms: Atom[]): Atom[] {
  let depth = 0;
  return atoms.filter(({ kind }) => {
    if (kind === 'open') depth += 1;
    if (kind === 'close') depth -= 1;
    return depth <= 0;
  });
}
