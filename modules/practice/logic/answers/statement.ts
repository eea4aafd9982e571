import { areEquivalent } from './equivalence';
import { parseQuantity, type Quantity } from './quantity';

/** A value, with the name that it is given in "x = 2". */
export interface ValuePart {
  kind: 'value';
  name: string | undefined;
  value: Quantity;
}

/** A point, or the solution of simultaneous equations. */
export interface TuplePart {
  kind: 'tuple';
  members: ValuePart[];
}

export interface RatioPart {
  kind: 'ratio';
  terms: Quantity[];
}

export interface RelationPart {
  kind: 'relation';
  left: Quantity;
  operator: string;
  right: Quantity;
}

export type Part = ValuePart | TuplePart | RatioPart | RelationPart;

/** A whole answer. `connective` is undefined when only commas separate its parts. */
export interface Statement {
  parts: Part[];
  connective: 'and' | 'or' | undefined;
}

const OR_PATTERN = /(?<![a-z])or(?![a-z])|或者?|∪/g;
const AND_PATTERN = /(?<![a-z])and(?![a-z])|[并並]?且|[和与與及&]/g;
const RELATION_PATTERN = /(<=|>=|[<>=≠])/;
const NAME_PATTERN = /^([a-z])(?:_?\{?\d\}?)? ?=([^=<>]*)$/;
const TRAILING_NAME_PATTERN = /^([^=<>]*)= ?([a-z])$/;
/** Labels that name no unknown: "dy/dx =", "f'(x) =", "area =", "(x, y) =" and a bare "=". */
const LABEL_PATTERN =
  /^(?:d[a-z]\/d[a-z]|\\frac\{d[a-z]\}\{d[a-z]\}|[fghp](?:'*|\^-1)\([-\w]+\)|[a-z]'+(?:\([a-z]\))?|[a-z ]{4,}|[\u4e00-\u9fff]+|[?□]|∠ ?[a-z]+|\([a-z](?:, ?[a-z])+\))? ?=/;

/** Parses normalised `text`, or returns undefined when any part of it is unreadable. */
export function parseStatement(text: string, variables: string): Statement | undefined {
  const listText = removeConnectives(text.replace(LABEL_PATTERN, '').trim()).replace(
    /^(?:[a-z] ?[=∈] ?)?\{([^{}]*)\}$/,
    '$1',
  );
  const partTexts = splitList(listText).flatMap(expandPlusMinus);
  const parts = requireAll(partTexts.map((partText) => parseParts(partText, variables)))?.flat();
  if (parts === undefined || parts.length === 0) return undefined;

  const isConjunction = parts.length > partTexts.length || text.search(AND_PATTERN) >= 0;
  if (text.search(OR_PATTERN) >= 0) return { parts, connective: 'or' };
  return { parts: groupNamedValues(parts), connective: isConjunction ? 'and' : undefined };
}

export function removeConnectives(text: string): string {
  return text.replace(OR_PATTERN, ',').replace(AND_PATTERN, ',');
}

export function isValuePart(part: Part): part is ValuePart {
  return part.kind === 'value';
}

/** Splits at the separators that are outside every bracket. */
function splitList(text: string): string[] {
  const members = [''];
  let depth = 0;
  for (const character of text) {
    if ('([{'.includes(character)) depth += 1;
    if (')]}'.includes(character)) depth -= 1;
    if (depth === 0 && ',;、'.includes(character)) members.push('');
    else members[members.length - 1] += character;
  }
  return members
    .flatMap((member) => member.split(/(?<==[^=]*[\d)]) (?=[a-z] ?=)/))
    .map((member) => member.trim())
    .filter((member) => member !== '');
}

function expandPlusMinus(text: string): string[] {
  const signedText = text.replace(/(^|= ?)\+-/, '$1±');
  if (!signedText.includes('±')) return [text];
  return ['+', '-'].map((sign) => signedText.replaceAll('±', sign).replace(/([({])\+/g, '$1'));
}

/** Returns several parts for a chain such as "1 < x < 3". */
function parseParts(text: string, variables: string): Part[] | undefined {
  const [, name, namedText] = NAME_PATTERN.exec(text) ?? [];
  const [, precedingText, trailingName] = TRAILING_NAME_PATTERN.exec(text) ?? [];
  const valueText = namedText ?? precedingText ?? text;
  if (RELATION_PATTERN.test(valueText)) {
    const relations = parseRelations(text, variables);
    return relations && collapseCalculation(relations);
  }

  const parseAll = (texts: string[]) =>
    requireAll(texts.map((member) => parseQuantity(member.trim(), variables)));

  const ratioTexts = valueText.split(/:|比| to /);
  if (ratioTexts.length > 1) {
    const terms = parseAll(ratioTexts);
    return terms && [{ kind: 'ratio', terms }];
  }
  const memberTexts = splitList(/^\((.*)\)$/.exec(valueText.trim())?.[1] ?? '');
  if (memberTexts.length > 1) {
    const members = parseAll(memberTexts)?.map((value) => buildValuePart(value, undefined));
    return members && [{ kind: 'tuple', members }];
  }
  return parseAll([valueText])?.map((value) => buildValuePart(value, name ?? trailingName));
}

function parseRelations(text: string, variables: string): RelationPart[] | undefined {
  const [leftText = '', operator, rightText = '', ...rest] = text.split(RELATION_PATTERN);
  if (operator === undefined) return [];
  const left = parseQuantity(leftText.trim(), variables);
  const right = parseQuantity(rightText.trim(), variables);
  const laterRelations = parseRelations([rightText, ...rest].join(''), variables);
  if (!left || !right || !laterRelations) return undefined;
  return [{ kind: 'relation', left, operator, right }, ...laterRelations];
}

/** Reads "x = 15/3 = 5" as "x = 5", provided that the calculation is true. */
function collapseCalculation(relations: RelationPart[]): Part[] {
  const [first, ...steps] = relations;
  const result = steps.at(-1)?.right;
  if (first === undefined || result === undefined) return relations;
  const isCalculation =
    /^[a-z]$/.test(first.left.text) &&
    relations.every(({ operator }) => operator === '=') &&
    steps.every(({ left, right }) => areEquivalent(left.expression, right.expression));
  return isCalculation ? [buildValuePart(result, first.left.text)] : relations;
}

/** Reads "x = 2, y = 3" as one solution, and "x = 2, x = 3" as two. */
function groupNamedValues(parts: Part[]): Part[] {
  if (parts.length < 2 || !parts.every(isValuePart)) return parts;
  const names = new Set(parts.map((part) => part.name));
  const isSystem = names.size === parts.length && !names.has(undefined);
  return isSystem ? [{ kind: 'tuple', members: parts }] : parts;
}

function buildValuePart(value: Quantity, name: string | undefined): ValuePart {
  return { kind: 'value', name, value };
}

function requireAll<T>(values: (T | undefined)[]): T[] | undefined {
  return values.every((value) => value !== undefined) ? values : undefined;
}
