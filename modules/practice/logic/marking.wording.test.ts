import { defineMarkingTests } from '@/tests/markingCases';

describe('a value inside a sentence or a calculation', () => {
  defineMarkingTests('number', [
    [
      'Solve 3x - 2 = 13.',
      '5',
      {
        correct: ['x is 5', 'x equals 5', "it's 5", '∴ x = 5', '所以x=5', 'x為5', 'x = 15/3 = 5'],
        incorrect: ['y is 5', 'x = 12/3 = 5', 'y = 15/3 = 5'],
        invalid: ['x:5'],
      },
    ],
    [
      '小明有36顆糖，平分給3個人，每人有幾顆？',
      '12',
      { correct: ['每人12顆', '36÷3=12'], incorrect: ['36÷3'] },
    ],
    [
      'Write 60% as a fraction in its simplest form.',
      '3/5',
      { correct: ['60% = 3/5', '3 over 5'], incorrect: ['50% = 3/5', '6 out of 10'] },
    ],
    ['Write 9/4 as a mixed number.', '2 1/4', { correct: ['2 and 1/4'] }],
    ['Round 3.14159 to 2 decimal places.', '3.14', { correct: ['3.14 (2 d.p.)', '3.14 to 2dp'] }],
    [
      'What is the probability of rolling a six?',
      '1/6',
      { correct: ['P(6) = 1/6', '1 in 6'], invalid: ['0.16 recurring'] },
    ],
  ]);
});

describe('operators in words', () => {
  defineMarkingTests('expression', [
    [
      'Solve 2x - 3 > 5.',
      'x > 4',
      { correct: ['x is greater than 4', 'x大於4'], incorrect: ['x大于等于4', 'x不大于4'] },
    ],
    ['Expand x(x + 6).', 'x^2 + 6x', { correct: ['x squared + 6x', 'x的平方+6x'] }],
    ['Simplify a^3 × a^4.', 'a^7', { correct: ['a的7次方', 'a to the power of 7'] }],
    ['Simplify √12.', '2sqrt(3)', { correct: ['2 root 3'], incorrect: ['root 12'] }],
    ['Solve x^2 + x - 6 = 0.', 'x = 2 or x = -3', { correct: ['x=2 / x=-3'] }],
    ['求半径为5的圆的面积。', '25pi', { correct: ['25兀'] }],
  ]);
});

describe('casual text', () => {
  defineMarkingTests('text', [
    ['Is 17 prime?', 'yes', { correct: ['yeah', 'yes it is'], incorrect: ['nope'] }],
    ['90°的角叫做什麼角？', '直角', { correct: ['叫做直角'], incorrect: ['不是直角'] }],
    ['Solve x + 1 = x + 2.', 'no solution', { correct: ['answer: no soln', '原方程无解'] }],
  ]);
});

describe('working before the result', () => {
  defineMarkingTests('number', [
    [
      'Solve 4x + 15 = 3.',
      '-3',
      {
        correct: ['解得x=-3', 'negative 3'],
        incorrect: ['4x=-12, x=3', 'x=3, x=-3', 'x<0, x=-3'],
        invalid: ['4x=-12, x=-3', '4x=-12 => x=-3', '4x=-12 so x=-3', 'x=(3-15)/4, x=-3'],
      },
    ],
    [
      'Calculate 1 + 2 × 5.',
      '11',
      {
        correct: ['1+2×5=1+10=11', '2×5=10, 10+1=11'],
        incorrect: ['1+2×5=15=11'],
        invalid: ['3×5=15 or 10+1=11'],
      },
    ],
  ]);
  defineMarkingTests('expression', [
    ['Solve 3x - 1 > 5.', 'x > 2', { incorrect: ['x<9, x>2'], invalid: ['3x>6, x>2'] }],
    ['Solve x^2 = x.', 'x = 0 or x = 1', { invalid: ['x(x-1)=0, x=0 or x=1'] }],
  ]);
});

describe('constants of integration', () => {
  defineMarkingTests('expression', [
    ['Integrate 2x.', 'x^2 + C', { correct: ['x² + k'], incorrect: ['x^2 + x', 'x^2 + kx'] }],
    ['求 2x 的不定积分。', 'x^2', { correct: ['x^2 + C'], incorrect: ['2x^2 + C'] }],
    ['Integrate 2x from 0 to 3.', '9', { incorrect: ['9 + C'] }],
    ['Differentiate x^2.', '2x', { incorrect: ['2x + C'] }],
  ]);
});

describe('other wordings of a term', () => {
  defineMarkingTests('text', [
    ['30°的角叫做什麼角？', '銳角', { correct: ['锐角'], incorrect: ['钝角'] }],
    ['√2是有理数还是无理数？', '无理数', { correct: ['無理數'], incorrect: ['有理數'] }],
    ['Name the middle value.', 'median', { correct: ['It’s called the median'] }],
    ['Solve 0x = 0.', 'infinitely many solutions', { correct: ['all real numbers'] }],
    ['Solve x = y, 2x = 2y.', 'infinitely many solutions', { incorrect: ['all real numbers'] }],
    ['Solve 0x = 1.', 'no solution', { correct: ['impossible'] }],
    [
      'How are y = x and y = x + 3 related?',
      'parallel',
      { correct: ['Parallel lines'], incorrect: ['perpendicular lines'] },
    ],
  ]);
});
