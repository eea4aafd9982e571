import { useQuery } from '@tanstack/react-query';

import { escapeRichText } from '@/lib/math/richText';
import { useServices } from '@/lib/services/services';
import { buildPreviewOptions } from '@/modules/ask/data/preview';
import { QuestionCard } from '@/modules/solution/ui/QuestionCard';

import type { QuestionSource, WorkingSource } from '../logic/draft';

function TypedQuestionCard({ source: { finalText, subject } }: { source: QuestionSource }) {
  const { data: richText } = useQuery(buildPreviewOptions(useServices().api, finalText));
  return <QuestionCard question={{ richText: richText ?? escapeRichText(finalText), subject }} />;
}

export function SourceCard({ source }: { source: WorkingSource }) {
  if (source.kind === 'question') return <TypedQuestionCard source={source} />;
  return <QuestionCard question={{ richText: source.prompt, subject: 'math' }} />;
}
