import { z } from 'zod';

import { escapePercentSigns } from './latex';

/** Connectives and Chinese are set in the interface font; units stay in the serif. */
const PROSE_PATTERN = /^\s*(or|and)\s*$|[\u2E80-\uFFEF]/;

const formulaSizeSchema = z.object({ width: z.number().positive(), height: z.number().positive() });

export type FormulaSize = z.infer<typeof formulaSizeSchema>;

interface FormulaAppearance {
  fontSize: number;
  color: string;
  highlightColor: string;
  highlightBackground: string;
}

function buildStyleSheet({
  fontSize,
  color,
  highlightColor,
  highlightBackground,
}: FormulaAppearance): string {
  return `
    html, body { overflow: hidden; background: transparent; -webkit-text-size-adjust: none; }
    #formula { position: absolute; top: 0; left: 0; width: max-content; padding: 3px 1px; color: ${color}; }
    #formula .katex-display { margin: 0; }
    #formula .katex { font-size: ${fontSize}px; }
    #formula .prose { margin: 0 0.2em; font-family: system-ui, sans-serif; font-size: max(0.52em, min(1em, 14px)); }
    #formula .hl { display: inline-block; padding: 0.14em 0.22em; border-radius: 0.32em; color: ${highlightColor}; background: ${highlightBackground}; }
    #formula .vlist .hl { padding: 0 0.14em; line-height: 1; border-radius: 0.2em; }`;
}

/** Returns a JavaScript string literal that is also inert inside an HTML script element. */
function encodeString(value: string): string {
  return JSON.stringify(value).replace(
    /[<\u2028\u2029]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/**
 * Returns the script that draws `latex` in react-native-katex's document and posts its size.
 * The library's `expression` prop is not used, because it lets "</script>" run code.
 */
export function buildKatexScript(latex: string, appearance: FormulaAppearance): string {
  return String.raw`(() => {
    window.onload = window.onerror = null;
    const createElement = (tagName, properties) => Object.assign(document.createElement(tagName), properties);
    const formula = createElement('div', { id: 'formula' });
    document.head.append(createElement('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1' }));
    document.body.textContent = '';
    document.body.append(createElement('style', { textContent: ${encodeString(buildStyleSheet(appearance))} }), formula);

    katex.render(${encodeString(escapePercentSigns(latex))}, formula, {
      displayMode: true,
      output: 'html',
      strict: 'ignore',
      maxSize: 10,
      macros: { '\\hl': '\\htmlClass{hl}{#1}' },
      trust: (context) => context.command === '\\htmlClass' && context.class === 'hl',
    });
    for (const space of formula.querySelectorAll('.hl > .mspace:last-child')) space.parentNode.after(space);
    for (const text of formula.querySelectorAll('.text')) text.classList.toggle('prose', ${PROSE_PATTERN}.test(text.textContent));

    const postSize = () => window.ReactNativeWebView.postMessage(JSON.stringify({ width: formula.offsetWidth, height: formula.offsetHeight }));
    formula.getBoundingClientRect(); /* Layout starts the font loads. */
    document.fonts.ready.then(() => {
      postSize();
      new ResizeObserver(postSize).observe(formula);
    });
  })(); true;`;
}

/** Returns the size in a message from the script; a hidden document has none. */
export function parseFormulaSize(message: string): FormulaSize | undefined {
  return formulaSizeSchema.safeParse(JSON.parse(message)).data;
}
