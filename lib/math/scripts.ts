function buildCharacterMap(plain: string, script: string): Map<string, string> {
  return new Map(Array.from(plain, (character, index) => [character, script.charAt(index)]));
}

const SCRIPT_MAPS = {
  superscript: buildCharacterMap(
    '0123456789+−=()abcdefghijklmnoprstuvwxyzT/',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᵀ⁄',
  ),
  subscript: buildCharacterMap(
    '0123456789+−=()aehijklmnoprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  ),
};

export type ScriptPosition = keyof typeof SCRIPT_MAPS;

export const SCRIPT_CHARACTERS = Object.values(SCRIPT_MAPS)
  .flatMap((map) => [...map.values()])
  .concat('°')
  .join('');

export function endsWithSuperscript(text: string): boolean {
  return [...SCRIPT_MAPS.superscript.values()].includes(text.slice(-1));
}

/** Returns `text` in raised or lowered characters, or null if Unicode lacks one of them. */
export function convertToScript(text: string, position: ScriptPosition): string | null {
  const characters = Array.from(text, (character) => SCRIPT_MAPS[position].get(character));
  return characters.includes(undefined) ? null : characters.join('');
}
