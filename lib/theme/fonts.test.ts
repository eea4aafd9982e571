import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'opentype.js';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const interFileNames = readdirSync(FONT_DIRECTORY).filter((name) => name.startsWith('Inter'));

test.each(interFileNames)('%s has no contextual alternates', (fileName) => {
  const bytes = new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, fileName)));

  const { features } = parse(bytes.buffer, { lowMemory: true }).tables.gsub!;

  expect(features).not.toContainEqual(expect.objectContaining({ tag: 'calt' }));
});
