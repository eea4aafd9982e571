import { defineMarkingTests } from '@/tests/markingCases';

describe('currencies', () => {
  defineMarkingTests('number', [
    [
      'A ticket costs $6. Find the cost of 3 tickets.',
      '18',
      { correct: ['$18.00', '18$', '18 USD'], incorrect: ['£18', '18 euros', '18 cents'] },
    ],
    [
      'Write £0.45 in pence.',
      '45',
      { correct: ['45p', '45 pence'], incorrect: ['£45', '45 pounds'] },
    ],
    ['Write $0.30 in cents.', '30', { correct: ['30c', '30¢'], incorrect: ['$30'] }],
    ['What percentage of £40 is £10?', '25', { incorrect: ['£25'] }],
    ['How many pens at £2 each can you buy with £10?', '5', { incorrect: ['£5'] }],
    ['一枝筆15元，4枝要多少錢？', '60', { correct: ['NT$60', '￥60', '60塊'], incorrect: ['€60'] }],
    ['Calculate 6 × 7.', '42', { correct: ['$42$'], incorrect: ['£42', '42元'] }],
  ]);
});

describe('magnitude words', () => {
  defineMarkingTests('number', [
    [
      'Calculate 1100 × 1000.',
      '1100000',
      { correct: ['1.1 million', '110万'], incorrect: ['11万'] },
    ],
    ['Write 2 million in figures.', '2000000', { incorrect: ['2 million'] }],
    ['每年收入2万元，4年收入多少万元？', '8', { correct: ['8万元'], incorrect: ['8元', '8亿元'] }],
  ]);
});

describe('units and nouns', () => {
  defineMarkingTests('number', [
    [
      'A cube has edges of 2 cm. Find their total length in cm.',
      '24',
      { correct: ['24 cm long', '24cms'], incorrect: ['24 edges', '24 square units'] },
    ],
    ['Convert 5000 kg to tonnes.', '5', { correct: ['5 t', '5吨'], incorrect: ['5 kg'] }],
    ['Convert 14 days to weeks.', '2', { correct: ['2 wks'], incorrect: ['2 days'] }],
    ['Convert 2 feet to inches.', '24', { correct: ['24 in.'], incorrect: ['24 yd'] }],
    ['How many pages does Jo read in 2 hours?', '60', { incorrect: ['60 hours'] }],
    ['Jo reads 30 pages an hour. How long do 60 pages take?', '2', { correct: ['2 hours'] }],
    ['AB = 3 cm and BC = 4 cm. Find the distance from A to C.', '5', { correct: ['5 cm'] }],
    [
      '2小时行90千米，每小时行多少千米？',
      '45',
      { correct: ['45 km/h', '45千米/时', '每小时45千米'], incorrect: ['45 km/s'] },
    ],
    ['每小时行45千米，2小时行多少千米？', '90', { incorrect: ['90 km/h'] }],
    ['Find the volume of a 2 cm cube.', '8', { correct: ['8 cc', '8 cu cm'] }],
    ['How many players are in 2 teams of 5?', '10', { correct: ['10 people'] }],
    ['The line y = x - 2 passes through (a, 0). Find a.', '2', { correct: ['2 units'] }],
    ['A ball rolls 8 m in 2 s. Find its speed.', '4', { correct: ['4 mps'] }],
    ['Find the complement of 50° in degrees.', '40', { incorrect: ['40°C'] }],
    ['Water cools from 9°C to 4°C. By how many degrees?', '5', { correct: ['5℃', '5 C'] }],
    ['每盒有6顆糖，3盒有幾顆？', '18', { correct: ['18颗'], incorrect: ['18盒', '18顆以上'] }],
    ['每组6人，3组共有多少名学生？', '18', { correct: ['18人'], incorrect: ['18组'] }],
  ]);
  defineMarkingTests('expression', [
    ['Simplify 5t - 3t.', '$2 t$', { correct: ['2t'], incorrect: ['2', '2p'] }],
  ]);
});
