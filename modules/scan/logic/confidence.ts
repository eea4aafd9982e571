import type { RecognizedText } from '@/lib/api/generated';

const LOW_CONFIDENCE_THRESHOLD = 0.7;
const CONTEXT_LENGTH = 32;

interface ExcerptSegment {
  text: string;
  isMarked: boolean;
}

export function hasLowConfidence({ ocrConfidence }: RecognizedText): boolean {
  return ocrConfidence < LOW_CONFIDENCE_THRESHOLD;
}

/** Returns each low-confidence span with the text around it. Longer gaps become an ellipsis. */
export function buildSpanExcerpt({
  ocrText,
  lowConfidenceSpans,
}: RecognizedText): ExcerptSegment[] {
  if (lowConfidenceSpans.length === 0) return [];
  const isNearSpan = (index: number, distance: number) =>
    lowConfidenceSpans.some(
      ({ start, end }) => index >= start - distance && index < end + distance,
    );

  const segments: ExcerptSegment[] = [];
  // Span offsets count code points, not UTF-16 units.
  Array.from(ocrText).forEach((character, index) => {
    const isIncluded = isNearSpan(index, CONTEXT_LENGTH);
    const isGapStart = index === 0 || isNearSpan(index - 1, CONTEXT_LENGTH);
    if (!isIncluded && !isGapStart) return;

    const text = isIncluded ? character : '…';
    const isMarked = isNearSpan(index, 0);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMarked === isMarked) lastSegment.text += text;
    else segments.push({ text, isMarked });
  });
  return segments;
}
