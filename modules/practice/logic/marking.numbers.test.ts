import { defineMarkingTests } from '@/tests/markingCases';

describe('notation', () => {
  defineMarkingTests('number', [
    [
      'Work out 4 - 19.',
      '-15',
      {
        correct: [
          '—15',
          '- 15',
          '(-15)',
          '﹣１５',
          '\u200b-15\ufeff',
          '-15.',
          '= -15',
          '负15',
          '答：-15。',
          '$-15$',
          '-15.00',
          '-30/2',
          'The answer is -15\r\n',
        ],
        incorrect: [
          '15',
          '4 - 19',
          '-14 - 1',
          '-3*5',
          '-3(5)',
          '±15',
          '-15x',
          '-15 or 15',
          'no solution',
        ],
        invalid: [
          '',
          '  ',
          '-',
          '-1 5',
          '-1.5.0',
          'fifteen',
          '😀',
          '-15 +',
          '(-15',
          '0/0',
          'NaN',
          'Infinity',
        ],
      },
    ],
    [
      '计算：$\\frac{3}{2} + 1$',
      '5/2',
      {
        correct: [
          '2½',
          '2 ½',
          '2 1/2',
          '2又1/2',
          '2分之5',
          '2\\frac{1}{2}',
          '\\dfrac52',
          '⁵⁄₂',
          '５／２',
          '2。5',
          '+2.5',
          '10/4',
          '5 / 2',
          '250%',
        ],
        incorrect: ['21/2', '2/5', '3/2 + 1', '2.49', '2.5%'],
        invalid: ['2,5', '5//2'],
      },
    ],
    [
      'Calculate 1/4 - 3.',
      '-2 3/4',
      { correct: ['-11/4', '11/-4', '-2¾', '-\\frac{11}{4}', '-2.75'], incorrect: ['-5/4'] },
    ],
    ['Calculate 1 - 1/3.', '2/3', { incorrect: ['0.67', '0.6666666667'] }],
    [
      'Calculate 1200 × 1000.',
      '1,200,000',
      {
        correct: [
          '1200000',
          '1，200，000',
          '1\u202f200\u202f000',
          '1.2e6',
          '1.2E+6',
          '1.2x10^6',
          '1.2×10⁶',
          '1.2\\times 10^{6}',
        ],
        incorrect: ['1200001', '1000 × 1200'],
        invalid: ['12,00,000'],
      },
    ],
    [
      'Calculate 10^6 × 10^6.',
      '1000000000000',
      { incorrect: ['1000000000001', '9^9'], invalid: ['9^9^9^9', '9'.repeat(201)] },
    ],
    [
      'Find the charge.',
      '1.6*10^-19',
      { correct: ['1.6e-19', '1.6×10⁻¹⁹'], incorrect: ['0', '1.7e-19'] },
    ],
    [
      'Calculate 3 - 3.',
      '0',
      { correct: ['0', '-0', '0.0'], incorrect: ['3 - 3', '0.0000000000000001'] },
    ],
    [
      'Solve 5y + 1 = 16.',
      '3',
      {
        correct: ['y=3', '3 = y', 'ｙ＝３'],
        incorrect: ['x = 3', '5y = 15', 'y > 3', 'y ≠ 3', '5y + 1 = 16', '3, 4'],
        invalid: ['not 3', 'y ='],
      },
    ],
    [
      'Find the gradient of y = 2x + 1.',
      '2',
      { correct: ['m = 2', 'gradient = 2'], incorrect: ['2x'] },
    ],
    ['Solve x = x + 3.', 'no solution', { correct: ['No solutions.', '无解'], incorrect: ['0'] }],
  ]);
});

describe('required forms', () => {
  defineMarkingTests('number', [
    [
      'Calculate 84 ÷ 7.',
      '12',
      { incorrect: ['84/7', '84 ÷ 7', '(84/7)', '\\frac{84}{7}', 'sqrt(144)'] },
    ],
    ['2. Calculate 3 ÷ 4.', '0.75', { correct: ['3/4', '\\frac {3} {4}'], incorrect: ['3÷4'] }],
    [
      'Calculate 2 + 1/3.',
      '7/3',
      { correct: ['2 1/3'], incorrect: ['2 + 1/3'], invalid: ['2.(3)'] },
    ],
    [
      'Calculate 125 × 8.',
      '1000',
      { correct: ['10³', '125 × 8 = 1000', '? = 1000'], incorrect: ['1 = 1000'] },
    ],
    ['Evaluate 10^3.', '1000', { incorrect: ['10^3', '10³', '10*10*10'] }],
    ['Simplify 18/24.', '3/4', { correct: ['¾'], incorrect: ['18/24', '6/8', '0.75'] }],
    ['把 18/24 約分成最簡分數。', '3/4', { correct: ['3/4'], incorrect: ['9/12'] }],
    ['Which is greater, 3/4 or 0.7?', '0.75', { correct: ['3/4'] }],
    [
      'Write the decimal 0.35 as a fraction.',
      '7/20',
      { correct: ['35/100'], incorrect: ['0.35', '35%'] },
    ],
    [
      '把分数 3/8 化成小数。',
      '0.375',
      { correct: ['.375'], incorrect: ['3/8', '375/1000', '37.5%'] },
    ],
    ['Write the percentage 45% as a decimal.', '0.45', { incorrect: ['45%', '0.45%'] }],
    [
      'Write 11/4 as a mixed number.',
      '2 3/4',
      { correct: ['2¾'], incorrect: ['11/4', '1 7/4', '2.75'] },
    ],
    ['Write 2 3/4 as an improper fraction.', '11/4', { incorrect: ['2 3/4', '2.75'] }],
    ['Write 2 3/4 as a fraction.', '11/4', { incorrect: ['2¾'] }],
    [
      'Write 0.4 as a percentage.',
      '40',
      { correct: ['40%', '40 per cent', '４０％'], incorrect: ['0.4', '4000%'] },
    ],
    ['12 是 30 的百分之几？', '40%', { correct: ['40', '40 %'], incorrect: ['0.4', '2/5'] }],
    ['Find 15% of 200.', '30', { incorrect: ['30%'] }],
    [
      'Write 52 000 in standard form.',
      '5.2 × 10^4',
      { correct: ['5.2*10^4', '5.2e4'], incorrect: ['52000', '52×10^3'] },
    ],
    ['用科學記號表示 0.003。', '3*10^-3', { correct: ['3×10^(-3)'], incorrect: ['0.003'] }],
    [
      'Round 2.496 to 2 decimal places.',
      '2.50',
      { correct: ['≈2.50'], incorrect: ['2.496', '5/2', '2.5', '2.500'] },
    ],
    ['把2.718保留一位小数。', '2.7', { correct: ['2.7'], incorrect: ['2.70'] }],
    ['Find 9 ÷ 2 to 2 decimal places.', '4.5', { correct: ['4.5', '4.50'] }],
    [
      'Simplify √48.',
      '4sqrt(3)',
      {
        correct: ['4√3', '√3×4', '4\\sqrt{3}', '4根号3'],
        incorrect: ['√48', '2√12', '6.928', 'sqrt(16)sqrt(3)'],
      },
    ],
    ['Rationalise 3/√6.', 'sqrt(6)/2', { correct: ['(1/2)√6'], incorrect: ['3/√6', '√3/√2'] }],
    [
      'Write 2^3 × 2^4 as a single power.',
      '2^7',
      { correct: ['2⁷'], incorrect: ['128', '2^(3+4)', '2^4*2^3'] },
    ],
    [
      'Write 72 as a product of prime factors.',
      '2^3 * 3^2',
      { correct: ['3²×2³', '2×2×2×3×3'], incorrect: ['72', '8*9'] },
    ],
  ]);
});

describe('units', () => {
  defineMarkingTests('number', [
    [
      'A rectangle is 4 m by 6 m. Find its area.',
      '24',
      {
        correct: ['24 m²', '24m^2', '24 m2', '24 square metres', 'A = 24 sq m'],
        incorrect: ['24 m', '24 cm²', '24 kg'],
      },
    ],
    [
      'A square has an area of 49 cm². Find the length of a side.',
      '7',
      { correct: ['7cm'], incorrect: ['7 mm'] },
    ],
    [
      'A circle has radius $5\\,\\text{cm}$. Find its exact area.',
      '25pi',
      { correct: ['25π cm²', '25πcm²', 'π×25', '25\\pi'], incorrect: ['78.5', '5^2 pi'] },
    ],
    [
      'Convert 2.5 km to metres.',
      '2500',
      { correct: ['2,500 m', '2500 meters'], incorrect: ['2500 km', '2.5 km'] },
    ],
    [
      'A car covers 120 km in 2 hours. Find its speed in km/h.',
      '60',
      {
        correct: ['60 km/h', '60kph', '60 kilometres per hour', '60 km h⁻¹'],
        incorrect: ['60 km', '60 m/s'],
      },
    ],
    [
      'A 3 kg mass accelerates at 4 m/s². Find the force.',
      '12',
      { correct: ['12 N', '12 newtons'] },
    ],
    [
      'How many minutes are there in 2 hours?',
      '120',
      { correct: ['120 mins'], incorrect: ['120 hours'] },
    ],
    [
      'Two angles of a triangle are 50° and 60°. Find the third.',
      '70',
      { correct: ['70°', '70º', '70 degrees', '70度', '70^\\circ'], incorrect: ['70 cm'] },
    ],
    [
      'There are 8 sweets in a bag. How many sweets are in 5 bags?',
      '40',
      { correct: ['40 sweets'], incorrect: ['40 bags', '40 thousand'] },
    ],
    [
      'Pens cost £1.50 each. Find the cost of 3 pens.',
      '4.5',
      { correct: ['£4.50', '4.50 pounds'], incorrect: ['4.5 pence'] },
    ],
    [
      '長方形的長是 8 公分，寬是 3 公分，面積是多少平方公分？',
      '24',
      { correct: ['24平方公分', '24 cm²', '24平方厘米'], incorrect: ['24公分', '24平方公尺'] },
    ],
    [
      '每箱有 6 瓶水，7 箱共有多少瓶？',
      '42',
      { correct: ['42瓶', '42 瓶水', '42（瓶）'], incorrect: ['42箱', '42万'] },
    ],
    ['Tom has 12 apples and eats 5. How many are left?', '7', { correct: ['7 apples'] }],
    [
      'A train covers 100 m in 20 s. What is its speed?',
      '5',
      { correct: ['5米每秒'], incorrect: ['5 m'] },
    ],
    ['Find the mass.', '5 kg', { correct: ['5', '5 kilograms', '5公斤'], incorrect: ['5 g'] }],
  ]);
});
