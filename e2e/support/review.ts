import { randomUUID } from 'node:crypto';

import { createSchedule } from '@/modules/review/logic/schedule';

import { sendActions } from './actions';
import type { Student } from './student';

/** Creates new cards, which are due in the order of their roots: x = 3, x = 4 and so on. */
export async function createCards(student: Student, cardCount: number): Promise<void> {
  const roots = Array.from({ length: cardCount }, (_, index) => index + 3);
  await sendActions(
    student,
    roots.map((root) => ({
      kind: 'card.create',
      cardId: randomUUID(),
      front: `Solve by factorising.\n\n$$x^2 - ${root - 1}x = ${root}$$`,
      back: [
        `$x = ${root}$ or $x = -1$`,
        `$$x^2 - ${root - 1}x - ${root} = 0$$`,
        `$$\\hl{(x - ${root})(x + 1)} = 0$$`,
      ].join('\n\n'),
      sourceQuestionId: null,
      schedule: createSchedule(new Date(2020, 0, root)),
    })),
  );
}

export async function fetchCards({ api }: Student) {
  return (await api.listCardChanges()).items;
}
