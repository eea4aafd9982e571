import { readFileSync } from 'node:fs';

import { Converter } from 'opencc-js';
import { parse } from 'opentype.js';

/** OpenCC changes these when they stand alone, but Taiwan writes them too, as in 游泳 and 公里. */
const SHARED_CHARACTERS = '台里后准游干采范群床峰斗划占余伙';

const convertToTraditional = Converter({ from: 'cn', to: 'tw' });

export function isSimplifiedOnly(character: string): boolean {
  return convertToTraditional(character) !== character && !SHARED_CHARACTERS.includes(character);
}

/** Returns a test for whether the shipped Noto Sans TC face lacks a character. */
export function loadMissingGlyphCheck(weight: '400Regular' | '700Bold') {
  const path = `${__dirname}/../node_modules/@expo-google-fonts/noto-sans-tc/${weight}/NotoSansTC_${weight}.ttf`;
  const font = parse(new Uint8Array(readFileSync(path)).buffer, { lowMemory: true });
  return (character: string) => character !== '\n' && font.charToGlyphIndex(character) === 0;
}
