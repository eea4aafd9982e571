mean:
  difficulty: 1
  parameters: {m: 6..15, a: 2..20, b: 2..20, c: 2..20, d: 2..20, f: 5*m - a - b - c - d}
  require: [0 < f < 25]
  prompt:
    en: Find the mean of <a>, <b>, <c>, <d> and <f>.
    zh-Hans: 求 <a>、<b>、<c>、<d>、<f> 的平均数。
    zh-Hant: 求 <a>、<b>、<c>、<d>、<f> 的平均數。
  math: <a>, <b>, <c>, <d>, <f>
  check: mean
  question: Find the mean of <math>
  answer: <m>

mode:
  difficulty: 1
  parameters: {m: 1..6, a: 1..6, b: 1..6, c: 1..7}
  require: [(m - a)*(m - b)*(m - c)*(a - b)*(a - c)*(b - c) ≠ 0]
  prompt:
    en: Eight students were asked how many books they read last month. They answered <a>, <m>, <b>, <m>, <c>, <a>, <m> and <b>. What is the mode?
    zh-Hans: 八名学生上个月读书的本数分别是 <a>、<m>、<b>、<m>、<c>、<a>、<m>、<b>。这组数据的众数是多少？
    zh-Hant: 八名學生上個月讀書的本數分別是 <a>、<m>、<b>、<m>、<c>、<a>、<m>、<b>。這組資料的眾數是多少？
  math: <a>, <m>, <b>, <m>, <c>, <a>, <m>, <b>
  check: mode
  question: Find the mode of <math>
  answer: <m>

median-of-five:
  difficulty: 1
  parameters: {m: 10..30, a: 1..3, b: 4..8, c: 1..4, k: 1..2, d: 5*k + a + b - c}
  prompt:
    en: What is the median of <m-a>, <m+d>, <m-b>, <m> and <m+c>?
    zh-Hans: <m-a>、<m+d>、<m-b>、<m>、<m+c> 的中位数是多少？
    zh-Hant: <m-a>、<m+d>、<m-b>、<m>、<m+c> 的中位數是多少？
  math: <m-a>, <m+d>, <m-b>, <m>, <m+c>
  check: median
  question: Find the median of <math>
  type: choice
  answer: <m>
  mistakes:
    - <m-b> # Does not sort the values.
    - <m+k> # Finds the mean.
    - <d+b> # Finds the range.

temperature-range:
  difficulty: 2
  parameters: {l: -9..-4, h: 6..12, a: -3..-1, b: 1..3, c: 4..5}
  prompt:
    en: The lowest temperatures on five nights, in °C, were $<b>$, $<l>$, $<c>$, $<h>$ and $<a>$. What is their range, in °C?
    zh-Hans: 某地连续五天的最低气温分别是 $<b>$、$<l>$、$<c>$、$<h>$、$<a>$（单位：°C）。这组数据的极差是多少 °C？
    zh-Hant: 某地連續五天的最低氣溫分別是 $<b>$、$<l>$、$<c>$、$<h>$、$<a>$（單位：°C）。這組資料的全距是多少 °C？
  math: <b>, <l>, <c>, <h>, <a>
  check: range
  question: Find the range of <math>
  answer: <h-l>
  unit: °C

median-of-six:
  difficulty: 2
  parameters: {m: 152..166, g: 1..4, a: 1..3, b: 4..9, c: 5..7, d: 8..13}
  prompt:
    en: The heights of six students, in cm, are <m+c>, <m>, <m-b>, <m+d>, <m+g> and <m-a>. What is the median height in cm?
    zh-Hans: 六名学生的身高分别是 <m+c>、<m>、<m-b>、<m+d>、<m+g>、<m-a>（单位：厘米）。身高的中位数是多少厘米？
    zh-Hant: 六名學生的身高分別是 <m+c>、<m>、<m-b>、<m+d>、<m+g>、<m-a>（單位：公分）。身高的中位數是多少公分？
  math: <m+c>, <m>, <m-b>, <m+d>, <m+g>, <m-a>
  check: median
  question: Find the median of <math>
  answer: <m+g/2>
  unit: cm

score-needed:
  task: solve
  difficulty: 3
  parameters: {m: 70..85 by 5, a: 60..90, b: 60..90, c: 60..90, x: 4*m - a - b - c}
  require: [m < x < 100]
  prompt:
    en: Omar scored <a>, <b> and <c> in three tests. What must he score in the fourth test to have a mean of exactly <m>?
    zh-Hans: 小华前三次测验的成绩是 <a>、<b>、<c> 分。要使四次的平均成绩正好是 <m> 分，第四次要考多少分？
    zh-Hant: 小華前三次測驗的成績是 <a>、<b>、<c> 分。要使四次的平均成績正好是 <m> 分，第四次要考多少分？
  setup:
    en: Let the fourth score be $x$. The total of the four scores must be $4$ times the mean.
    zh-Hans: 设第四次考 $x$ 分。四次的总分应该是平均成绩的 $4$ 倍。
    zh-Hant: 設第四次考 $x$ 分。四次的總分應該是平均成績的 $4$ 倍。
  math: <a> + <b> + <c> + x = 4 * <m>
  answer: <x>

combined-mean:
  task: calculate
  difficulty: 3
  cases: [{p: 20, q: 30}, {p: 30, q: 20}, {p: 10, q: 15}]
  parameters: {a: 60..75, k: 1..3}
  prompt:
    en: One group of <p> students has a mean score of <a>. Another group of <q> students has a mean score of <a+5*k>. What is the mean score of all the students?
    zh-Hans: 甲组 <p> 名学生的平均成绩是 <a> 分，乙组 <q> 名学生的平均成绩是 <a+5*k> 分。两组合起来的平均成绩是多少分？
    zh-Hant: 甲組 <p> 名學生的平均成績是 <a> 分，乙組 <q> 名學生的平均成績是 <a+5*k> 分。兩組合起來的平均成績是多少分？
  setup:
    en: Each group’s total is its size times its mean. Divide the overall total by the number of students.
    zh-Hans: 每组的总分等于人数乘平均成绩，再用两组的总分除以总人数。
    zh-Hant: 每組的總分等於人數乘以平均成績，再用兩組的總分除以總人數。
  math: (<p> * <a> + <q> * <a+5*k>)/(<p> + <q>)
  answer: <a+5*k*q/(p+q)>
