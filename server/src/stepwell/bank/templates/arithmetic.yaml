add-and-subtract-negatives:
  task: calculate
  difficulty: 1
  parameters: {a: -20..-3, b: 4..25, c: 2..15}
  math: <a> + <b> - (-<c>)
  answer: <a+b+c>

multiply-before-adding:
  task: calculate
  difficulty: 1
  parameters: {a: 3..15, b: 2..9, c: 4..9, d: 1..3}
  math: <a> + <b> * <c> - <d>
  type: choice
  answer: <a+b*c-d>
  mistakes:
    - <(a+b)*c-d> # Works from left to right.
    - <a+b*(c-d)> # Subtracts before multiplying.
    - <(a+b)*(c-d)> # Multiplies last.

long-multiplication:
  task: calculate
  difficulty: 1
  parameters: {a: 112..489, b: 13..48}
  coprime: [a:5, b:5]
  math: <a> * <b>
  answer: <a*b>

temperature-change:
  task: calculate
  difficulty: 1
  parameters: {a: -12..-2, b: 5..14, c: 6..16}
  require: [b ≠ c]
  prompt:
    en: At dawn the temperature is $<a>$ °C. It rises by <b> °C by noon, then falls by <c> °C by midnight. What is the temperature at midnight, in °C?
    zh-Hans: 某地清晨的气温是 $<a>$ °C，到中午上升了 <b> °C，到半夜又下降了 <c> °C。半夜的气温是多少 °C？
    zh-Hant: 某地清晨的氣溫是 $<a>$ °C，到中午上升了 <b> °C，到半夜又下降了 <c> °C。半夜的氣溫是多少 °C？
  setup:
    en: Add the rise and subtract the fall.
    zh-Hans: 气温上升用加法，下降用减法。
    zh-Hant: 氣溫上升用加法，下降用減法。
  math: <a> + <b> - <c>
  answer: <a+b-c>
  unit: °C

multiply-and-divide-negatives:
  task: calculate
  difficulty: 2
  parameters: {a: 2..9, b: 3..9, c: 2..8, k: 2..9}
  math: (-<a>) * (-<b>) + <c*k> ÷ (-<c>)
  answer: <a*b-k>

empty-seats:
  task: calculate
  difficulty: 2
  parameters: {r: 14..24, s: 16..25, c: 6..12, n: 24..32}
  require: [r*s > c*n, r*s < c*n + 120]
  prompt:
    en: A school hall has <r> rows of <s> seats. There are <c> classes of <n> students in the hall, and every student sits down. How many seats are empty?
    zh-Hans: 学校礼堂有 <r> 排座位，每排 <s> 个。<c> 个班的学生全部入座，每班 <n> 人。还剩多少个空座位？
    zh-Hant: 學校禮堂有 <r> 排座位，每排 <s> 個。<c> 個班的學生全部入座，每班 <n> 人。還剩多少個空位？
  setup:
    en: Subtract the number of students from the number of seats.
    zh-Hans: 用座位总数减去学生总数。
    zh-Hant: 用座位總數減去學生總數。
  math: <r> * <s> - <c> * <n>
  answer: <r*s-c*n>

brackets-and-powers:
  task: calculate
  difficulty: 3
  parameters: {a: 20..60, b: 2..4, c: 1..6, d: 2..5, f: 2..6, k: 2..9}
  math: <a> - <b> * (<c> - <c+d>)^2 + <f*k> ÷ <f>
  answer: <a-b*d^2+k>
