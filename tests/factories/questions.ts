import type { QuestionDetail, QuestionSummary, SolutionRead } from '@/lib/api/generated';

export const QUESTION_ID = '5d0c1f0e-7a52-4c1b-9d55-0a8b8f0f6c11';

export function buildQuestionSummary(overrides: Partial<QuestionSummary> = {}): QuestionSummary {
  return {
    id: QUESTION_ID,
    source: 'typed',
    scanId: null,
    finalText: 'Solve 2x+5=7',
    richText: 'Solve $2x + 5 = 7$',
    subject: 'math',
    topicId: 'linear-equations',
    createdAt: '2027-03-03T12:00:00Z',
    status: 'ready',
    uncertain: false,
    ...overrides,
  };
}

export function buildQuestionDetail(solutionOverrides: Partial<SolutionRead> = {}): QuestionDetail {
  const { status, uncertain, ...question } = buildQuestionSummary();
  return {
    ...question,
    topicName: { en: 'Linear equations', 'zh-Hans': '一元一次方程', 'zh-Hant': '一元一次方程式' },
    imageUrl: null,
    cropRect: null,
    ocrText: null,
    ocrConfidence: null,
    solution: {
      id: 'b7f0a7de-52a3-4f0c-8f43-3f1f4a7c2e90',
      questionId: question.id,
      status,
      failureReason: null,
      modelVersion: 'solver',
      steps: [
        {
          index: 0,
          title: 'Subtract 5',
          body: 'Take 5 from both sides.',
          formula: '2x = 2',
          rationale: null,
          ruleKey: null,
          visual: null,
        },
      ],
      finalAnswer: '$x = 1$',
      check: null,
      uncertain,
      uncertaintyNote: null,
      topicId: question.topicId,
      ...solutionOverrides,
    },
  };
}
