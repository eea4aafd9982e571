import { defineMarkingTests } from '@/tests/markingCases';

describe('single expressions', () => {
  defineMarkingTests('expression', [
    [
      'Expand and simplify (2x - 1)(x + 4).',
      '2x^2 + 7x - 4',
      {
        correct: ['-4+7x+2x²', '2*x**2+7*x-4', '2x^{2}+7x−4', '=2x^2+7x-4'],
        incorrect: [
          '(x+4)(2x-1)',
          '2x^2+8x-x-4',
          'x(2x+7)-4',
          '2y^2+7y-4',
          '2x^2+7x-4=0',
          '2x^2+7x-4.001',
        ],
        invalid: ['2x2+7x-4', '2x^', 'no idea', 'x^((x+1)^999)'],
      },
    ],
    ['展開 $3a(b - 2c)$。', '3ab - 6ac', { correct: ['3ba-6ca'], incorrect: ['3(ab-2ac)'] }],
    [
      'Factorise fully 6x² + 12x.',
      '6x(x + 2)',
      {
        correct: ['(x+2)6x', '-6x(-x-2)', '6·x·(2+x)'],
        incorrect: ['6(x^2+2x)', '3x(2x+4)', '1(6x^2+12x)', '12x+6x^2'],
      },
    ],
    [
      '分解因式：x² - 10x + 25',
      '(x - 5)^2',
      {
        correct: ['(x-5)(x-5)', '(5-x)²', '\\left(x-5\\right)^2'],
        incorrect: ['(x^2-10x+25)', 'x(x-10)+25'],
      },
    ],
    [
      'Simplify 4a + 3b - a + b.',
      '3a + 4b',
      { correct: ['4b+3a'], incorrect: ['3a+3b+b', 'b+4a+3b-a', '3(a+b)+b'] },
    ],
    [
      '化简：$x^5 \\cdot x^2$',
      'x^7',
      { correct: ['x⁷'], incorrect: ['x^2x^5', 'x^(5+2)', 'x*x^6'] },
    ],
    [
      '计算：(x+1)(x-1)',
      'x^2 - 1',
      { correct: ['解：-1+x²'], incorrect: ['x^2-x+x-1', 'x^2+0x-1', '[x-1][x+1]'] },
    ],
    ['Simplify (2x^3)^2.', '4x^6', { incorrect: ['(2x^3)^2', '2^2x^6', '4(x^3)^2'] }],
    [
      'Simplify 6x^2 ÷ (4x^5).',
      '3/(2x^3)',
      {
        correct: ['1.5x^-3', '(3/2)x^(-3)', '1.5/x^3'],
        incorrect: ['6/(4x^3)', '3x/(2x^4)', '3/2x^3'],
      },
    ],
    [
      'Simplify (2x² - 18)/(2x² + 8x + 6).',
      '(x - 3)/(x + 1)',
      {
        correct: ['-(3-x)/(1+x)'],
        incorrect: ['(2x-6)/(2x+2)', '(x^2-9)/(x^2+4x+3)', '(x-3)(x+3)/((x+1)(x+3))'],
      },
    ],
    [
      'Write 1/x + 1/(x + 1) as a single fraction.',
      '(2x + 1)/(x(x + 1))',
      { correct: ['(2x+1)/(x^2+x)'], incorrect: ['1/(x+1)+1/x', '(2+1/x)/(x+1)'] },
    ],
    [
      'Simplify x/2 + x/3.',
      '5x/6',
      { correct: ['(5/6)x', '\\frac{5x}{6}', '⅚x'], incorrect: ['10x/12', '(3x+2x)/6'] },
    ],
    [
      'Complete the square for x² + 6x + 1.',
      '(x + 3)^2 - 8',
      { correct: ['-8+(3+x)^2'], incorrect: ['x(x+6)+1'] },
    ],
    [
      'Differentiate y = sin(2x) + ln(x).',
      '2cos(2x) + 1/x',
      {
        correct: ['dy/dx = 1/x + 2cos(2x)', "y' = 2cos 2x + x^-1", "f'(x)=2\\cos(2x)+\\frac{1}{x}"],
        incorrect: ['cos(2x)+1/x'],
      },
    ],
    ['Differentiate e^(3x).', '3e^(3x)', { correct: ['3e^{3x}', '3e³ˣ'], incorrect: ['3e^3x'] }],
    ['Integrate 1/x.', 'ln|x| + C', { correct: ['c+ln(abs(x))'], incorrect: ['ln(x)+C', 'ln|x|'] }],
    ['Simplify sqrt(a^2 b^2).', '|ab|', { correct: ['abs(a)abs(b)'], incorrect: ['ab', 'a|b|'] }],
    [
      'Write an expression for the perimeter of a rectangle with sides m and 3.',
      '2m + 6',
      { correct: ['2(m+3)', '6+2m', 'P = m+m+3+3'] },
    ],
    ['Find f(x) + g(x), which is (x + 1) + (2x + 3).', '3x + 4', { incorrect: ['(2x+3)+(x+1)'] }],
  ]);
});

describe('solutions and relations', () => {
  defineMarkingTests('expression', [
    [
      'Solve x² + x - 6 = 0 by factorising.',
      'x = 2 or x = -3',
      {
        correct: [
          'x=-3 or x=2',
          '2,-3',
          '-3 and 2',
          'x = 2, -3',
          'x₁=2，x₂=-3',
          'x1=2; x2=-3',
          'x=2或x=-3',
          '{2, -3}',
          'x=2\nx=-3',
          'x=2 x=-3',
        ],
        incorrect: ['2', '2, 2', '2, -3, 4', '-2, 3', 'y=2 or y=-3', '(x-2)(x+3)=0'],
      },
    ],
    ['Solve x² = 9.', '3, -3', { correct: ['x=±3', '+-3', '+/-3', '\\pm 3'], incorrect: ['3'] }],
    ['Solve x² - 2x - 1 = 0.', 'x = 1 ± sqrt(2)', { correct: ['1-√2, √2+1'], incorrect: ['1+√2'] }],
    [
      'Solve x + y = 1 and x - y = 3.',
      'x = 2, y = -1',
      {
        correct: ['y=-1 and x=2', '(2,-1)', '2, -1', '(x,y)=(2,-1)'],
        incorrect: ['x=-1,y=2', '(-1,2)', 'x=2', 'x=2, x=-1', '2 or -1'],
      },
    ],
    [
      'Find the midpoint of (0, 0) and (1, 8).',
      '(1/2, 4)',
      { correct: ['（0.5，4）', 'y=4, x=½'], incorrect: ['(4, 0.5)', '(0.5, 4, 0)'] },
    ],
    [
      'Put 5, -2 and 3 in ascending order.',
      '-2, 3, 5',
      { correct: ['-2,3,5'], incorrect: ['5,-2,3'] },
    ],
    [
      'Solve 4 - 2x ≤ 10.',
      'x >= -3',
      {
        correct: ['x≥-3', '-3 <= x', 'x ≧ −3', 'x \\geq -3', '[-3, ∞)'],
        incorrect: ['x>-3', 'x<=-3', '-3', 'x=-3', '2x>=-6', '4-2x≤10'],
      },
    ],
    [
      'Solve 0 < x + 1 ≤ 4.',
      '-1 < x <= 3',
      {
        correct: ['3≥x>-1', 'x>-1 and x<=3', 'x≤3且x>-1', '(-1, 3]'],
        incorrect: ['x>-1 or x<=3', '-1<x<3', 'x<=3'],
      },
    ],
    [
      'Solve |x| > 2.',
      'x < -2 or x > 2',
      { correct: ['x>2, x<-2', '(-∞,-2)∪(2,∞)'], incorrect: ['2<x<-2', 'x<-2 and x>2'] },
    ],
    [
      'Find the line through (0, 1) and (1, 3).',
      'y = 2x + 1',
      {
        correct: ['2x+1', '1+2x=y', '2x-y+1=0', 'y-3=2(x-1)'],
        incorrect: ['x=2x+1', 'y=2x-1', '0=0'],
      },
    ],
    [
      'Make x the subject of y = 3x - 2.',
      'x = (y + 2)/3',
      { correct: ['x=y/3+2/3', '(2+y)/3'], incorrect: ['y=3x-2', '3x=y+2'] },
    ],
    [
      'Write 12 : 18 in its simplest form.',
      '2:3',
      { correct: ['2 ： 3', '2 to 3', '2比3'], incorrect: ['4:6', '3:2', '12:18', '1:1.5'] },
    ],
    [
      'A class has 12 boys and 18 girls. Find the ratio of boys to girls.',
      '2:3',
      { correct: ['4:6'], incorrect: ['0:0', '2:3:4'] },
    ],
  ]);
});
