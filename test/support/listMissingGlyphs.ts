import { readFileSync } from 'node:fs';

import { create as parseFont } from 'fontkit';

import { resolveProjectPath } from './projectFiles';

export function listMissingGlyphs(fontFamily, text) {
  const font = parseFont(readFileSync(resolveProjectPath(`assets/fonts/${fontFamily}.ttf`)));
  return [...new Set(text)].filter(
    character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
  );
}
