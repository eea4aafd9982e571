import { buildCardFront, splitCardBack } from './cardFaces';

test.each([
  ['Solve $2x = 6$.', 'Solve\n\n$$2x = 6$$'],
  ['$1 + 2$', '$$1 + 2$$'],
  ['Find $y$ when $x = 2$.', 'Find $y$ when $x = 2$.'],
  ['Add \\$5 to 3\\$', 'Add \\$5 to 3\\$'],
])('the front for %j is %j', (question, expectedFront) => {
  expect(buildCardFront(question)).toBe(expectedFront);
});

test.each([
  ['$x = 3$\n\n$$2x = 6$$\n\n$$x = 3$$', { answer: '$x = 3$', working: '$$2x = 6$$\n\n$$x = 3$$' }],
  ['$$x = 3$$', { answer: '$$x = 3$$', working: '' }],
])('the back %j splits into %j', (back, expectedParts) => {
  expect(splitCardBack(back)).toEqual(expectedParts);
});
