import { GRADIENTS, PALETTES } from './tokens';
import { getScoreColor, TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

function computeLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      luminance +
      weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(...colors: [string, string]): number {
  const luminances = colors.map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

test.each(['light', 'dark', 'hero', 'review'] as const)(
  'every tone is legible in the %s palette',
  (name) => {
    const colors = PALETTES[name];

    const illegibleTones = Object.values(TONES).filter(
      ({ foreground, background }) =>
        computeContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(illegibleTones).toEqual([]);
  },
);

test.each(['hero', 'review'] as const)(
  'muted text is legible on the light end of the %s gradient',
  (name) => {
    expect(computeContrast(PALETTES[name].textMuted, GRADIENTS[name][1])).toBeGreaterThan(
      MIN_TEXT_CONTRAST,
    );
  },
);

test.each([
  [0.49, 'warningAccent'],
  [0.5, 'practiceAccent'],
  [0.75, 'accent'],
])('a score of %d is coloured %s', (score, expectedColor) => {
  expect(getScoreColor(score)).toBe(expectedColor);
});
