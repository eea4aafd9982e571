add:
  task: decimal
  difficulty: 1
  parameters: {a: 21..189, b: 105..989}
  coprime: [a:5, b:5]
  math: <a/10> + <b/100>
  answer: <(10*a+b)/100>

fraction-to-decimal:
  task: decimal
  difficulty: 1
  parameters: {a: 1..19, b: [4, 5, 8, 20, 25]}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: Write this fraction as a decimal. <math>
    zh-Hans: 把下面的分数化成小数。<math>
    zh-Hant: 把下面的分數化成小數。<math>
  math: <a>/<b>
  question: Write <math> as a decimal
  answer: <a/b>

ribbon-left:
  task: calculate
  difficulty: 1
  parameters: {a: 4..9 by 0.5, b: 115..385}
  coprime: [b:5]
  prompt:
    en: A ribbon is <a> m long. Leo cuts off <b/100> m. How many metres are left?
    zh-Hans: 一根彩带长 <a> 米，剪去 <b/100> 米后，还剩多少米？
    zh-Hant: 一條緞帶長 <a> 公尺，剪去 <b/100> 公尺後，還剩多少公尺？
  setup:
    en: Subtract the piece that is cut off from the whole length.
    zh-Hans: 用全长减去剪掉的长度。
    zh-Hant: 用全長減去剪掉的長度。
  math: <a> - <b/100>
  answer: <(100*a-b)/100>
  unit: m

multiply:
  task: calculate
  difficulty: 2
  parameters: {a: 2..9, b: 11..39}
  coprime: [b:5]
  math: <a/10> * <b/10>
  type: choice
  answer: <a*b/100>
  mistakes:
    - <a*b/10> # Keeps one decimal place, as in addition.
    - <a*b/1000> # Counts the leading zero as a decimal place.
    - <(a+b)/10> # Adds.

decimal-to-fraction:
  task: fraction
  difficulty: 2
  parameters: {a: 3..23, b: [8, 20, 25, 40]}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: Write this number as a fraction in its simplest form. <math>
    zh-Hans: 把下面的数化成最简分数。<math>
    zh-Hant: 把下面的數化成最簡分數。<math>
  math: <a/b>
  question: Write <math> as a fraction
  answer: <a>/<b>

divide:
  task: decimal
  difficulty: 2
  parameters: {k: 12..89, b: [0.3, 0.4, 0.6, 0.7, 0.8, 1.2]}
  coprime: [k:5]
  math: <k*b/10> ÷ <b>
  answer: <k/10>

glasses-of-juice:
  task: calculate
  difficulty: 3
  parameters: {n: 6..14, g: [0.15, 0.25, 0.35], r: 0.2..0.8 by 0.1}
  prompt:
    en: A jug holds <n*g+r> litres of juice. After some <g>-litre glasses are filled from it, <r> litres are left. How many glasses were filled?
    zh-Hans: 壶里有 <n*g+r> 升果汁，倒满若干个容量为 <g> 升的杯子后，还剩 <r> 升。一共倒满了多少杯？
    zh-Hant: 壺裡有 <n*g+r> 公升果汁，倒滿若干個容量為 <g> 公升的杯子後，還剩 <r> 公升。一共倒滿了多少杯？
  setup:
    en: Find how much was poured out, then divide by the size of one glass.
    zh-Hans: 先求倒出了多少果汁，再除以每杯的容量。
    zh-Hant: 先求倒出了多少果汁，再除以每杯的容量。
  math: (<n*g+r> - <r>) ÷ <g>
  answer: <n>
