import { buildSpanExcerpt, hasLowConfidence } from './confidence';

test.each([
  [0.69, true],
  [0.7, false],
])('hasLowConfidence is decided by the threshold: %d gives %s', (ocrConfidence, expected) => {
  expect(hasLowConfidence({ ocrText: '', ocrConfidence, lowConfidenceSpans: [] })).toBe(expected);
});

test('span offsets count code points', () => {
  const segments = buildSpanExcerpt({
    ocrText: '2𝑥+3=7',
    ocrConfidence: 0.4,
    lowConfidenceSpans: [{ start: 3, end: 4 }],
  });

  expect(segments).toEqual([
    { text: '2𝑥+', isMarked: false },
    { text: '3', isMarked: true },
    { text: '=7', isMarked: false },
  ]);
});

test('text more than 32 characters from a span becomes an ellipsis', () => {
  const segments = buildSpanExcerpt({
    ocrText: `${'a'.repeat(50)}8${'b'.repeat(50)}`,
    ocrConfidence: 0.4,
    lowConfidenceSpans: [{ start: 50, end: 51 }],
  });

  expect(segments.map(({ text }) => text).join('|')).toMatch(/^…a{32}\|8\|b{32}…$/);
});
