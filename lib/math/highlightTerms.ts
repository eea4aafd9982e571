import { range } from 'd3-array';

import { joinRuns, type MathRun } from './runs';

/** Folds case, width, superscripts and the minus sign, keeping one UTF-16 unit per input unit. */
function foldText(text: string): string {
  return text
    .replace(/[^]/g, (unit) => unit.normalize('NFKC').toLowerCase().charAt(0))
    .replace(/−/g, '-');
}

/** Spaces are optional, because "2x+5" is typeset as "2x + 5". */
function buildTermPattern(term: string): RegExp {
  const characters = Array.from(foldText(term).replace(/\s/g, ''), (character) =>
    character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'),
  );
  return new RegExp(characters.join('\\s*'), 'g');
}

function findMatchedIndices(text: string, terms: readonly string[]): Set<number> {
  const foldedText = foldText(text);
  const matches = terms.flatMap((term) => [...foldedText.matchAll(buildTermPattern(term))]);
  return new Set(matches.flatMap((match) => range(match.index, match.index + match[0].length)));
}

/** Splits `runs` so that every occurrence of a term, even one that spans runs, is highlighted. */
export function highlightTerms(runs: MathRun[], terms: readonly string[]): MathRun[] {
  if (terms.length === 0) return runs;
  const matchedIndices = findMatchedIndices(joinRuns(runs), terms);
  let textIndex = 0;

  return runs.flatMap((run) => {
    const parts: MathRun[] = [];
    for (const character of run.text) {
      const isHighlighted = matchedIndices.has(textIndex);
      const lastPart = parts.at(-1);
      if (lastPart?.isHighlighted === isHighlighted) lastPart.text += character;
      else parts.push({ ...run, text: character, isHighlighted });
      textIndex += character.length;
    }
    return parts;
  });
}
