simplest-form:
  difficulty: 1
  parameters: {a: 2..9, b: 2..11, k: [3, 4, 6, 8, 12]}
  coprime: [a:b]
  prompt:
    en: Write this ratio in its simplest form. <math>
    zh-Hans: 把下面的比化成最简整数比。<math>
    zh-Hant: 把下面的比化成最簡整數比。<math>
  math: <a*k>:<b*k>
  check: ratio
  question: Simplify <math>
  type: expression
  form: simplified
  answer: <a>:<b>

missing-term:
  task: solve
  difficulty: 1
  parameters: {a: 2..7, b: 3..9, k: 3..9}
  coprime: [a:b]
  prompt:
    en: Find the value of $x$ in this proportion. <math>
    zh-Hans: 求比例式中 $x$ 的值。<math>
    zh-Hant: 求比例式中 $x$ 的值。<math>
  math: x/<b*k> = <a>/<b>
  answer: <a*k>

mixed-units:
  difficulty: 2
  parameters: {c: [20, 25, 40, 60, 75, 80], m: 2..3}
  prompt:
    en: Write the ratio of <c> cm to <m> m as a fraction in its simplest form.
    zh-Hans: 求 <c> 厘米与 <m> 米的比值，用最简分数表示。
    zh-Hant: 求 <c> 公分與 <m> 公尺的比值，用最簡分數表示。
  math: <c>/(<m> * 100)
  check: value
  question: Write the ratio <c> cm to <m> m as a fraction
  form: fraction
  answer: <c/100>/<m>

larger-share:
  difficulty: 2
  parameters: {a: 2..4, b: 3..7, k: 6..24 by 6}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: 'Noah and Priya share <(a+b)*k> stickers in the ratio $<a> : <b>$. How many does Priya get?'
    zh-Hans: '小安和小佳按 $<a> : <b>$ 分 <(a+b)*k> 张贴纸。小佳分到多少张？'
    zh-Hant: '小安和小佳按 $<a> : <b>$ 分 <(a+b)*k> 張貼紙。小佳分到多少張？'
  math: <b>/(<a> + <b>) * <(a+b)*k>
  check: value
  question: Share <(a+b)*k> in the ratio <a>:<b>
  conclusion:
    en: Priya is named second, so she gets the second share, <b*k> stickers.
    zh-Hans: 小佳对应比的后项，所以分到 <b*k> 张。
    zh-Hant: 小佳對應比的後項，所以分到 <b*k> 張。
  type: choice
  answer: <b*k>
  mistakes:
    - <a*k> # Gives the other share.
    - <k> # Gives one part.
    - <(a+b)*k/2> # Shares equally.

recipe:
  task: solve
  difficulty: 2
  parameters: {n: [4, 6, 8], m: [3, 9, 10, 14], g: 30..75 by 15}
  prompt:
    en: A recipe for <n> people uses <n*g> g of flour. How many grams of flour are needed for <m> people?
    zh-Hans: 做 <n> 人份的煎饼需要 <n*g> 克面粉。照这样计算，做 <m> 人份需要多少克面粉？
    zh-Hant: 做 <n> 人份的煎餅需要 <n*g> 公克麵粉。照這樣計算，做 <m> 人份需要多少公克麵粉？
  setup:
    en: Let $x$ be the number of grams. The flour per person stays the same.
    zh-Hans: 设需要 $x$ 克面粉。每人份的面粉用量不变。
    zh-Hant: 設需要 $x$ 公克麵粉。每人份的麵粉用量不變。
  math: x/<m> = <n*g>/<n>
  answer: <m*g>
  unit: g

inverse-proportion:
  task: solve
  difficulty: 3
  parameters: {a: 3..8, b: 2..9, k: 2..3}
  require: [a ≠ b]
  prompt:
    en: A team of <a> painters can paint a school in <b*k> days. Working at the same rate, how many days would <b> painters take?
    zh-Hans: 粉刷一所学校，<a> 名工人需要 <b*k> 天。如果每人的工作效率相同，<b> 名工人需要多少天？
    zh-Hant: 粉刷一所學校，<a> 名工人需要 <b*k> 天。如果每人的工作效率相同，<b> 名工人需要多少天？
  setup:
    en: Let $x$ be the number of days. The total work, painters times days, stays the same.
    zh-Hans: 设需要 $x$ 天。工作总量不变，也就是人数与天数的乘积不变。
    zh-Hant: 設需要 $x$ 天。工作總量不變，也就是人數與天數的乘積不變。
  math: <b>x = <a> * <b*k>
  answer: <a*k>
  unit: days

known-difference:
  task: calculate
  difficulty: 3
  parameters: {a: 2..5, b: 5..9, k: 3..9}
  require: [b > a + 1]
  coprime: [a:b]
  prompt:
    en: 'A bag holds red and blue marbles in the ratio $<a> : <b>$. There are <(b-a)*k> more blue marbles than red ones. How many are red?'
    zh-Hans: '袋中红球与蓝球的个数比是 $<a> : <b>$，蓝球比红球多 <(b-a)*k> 个。红球有多少个？'
    zh-Hant: '袋中紅球與藍球的個數比是 $<a> : <b>$，藍球比紅球多 <(b-a)*k> 個。紅球有多少個？'
  setup:
    en: The <(b-a)*k> extra blue marbles are $<b> - <a>$ parts. Divide to find one part, then multiply by the <a> red parts.
    zh-Hans: 蓝球多出的 <(b-a)*k> 个是 $(<b> - <a>)$ 份。先求出每份的个数，再乘红球的份数 <a>。
    zh-Hant: 藍球多出的 <(b-a)*k> 個是 $(<b> - <a>)$ 份。先求出每份的個數，再乘以紅球的份數 <a>。
  math: <(b-a)*k> ÷ (<b> - <a>) * <a>
  answer: <a*k>
