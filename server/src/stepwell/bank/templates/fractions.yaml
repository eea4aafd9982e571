simplest-form:
  task: fraction
  difficulty: 1
  parameters: {a: 2..8, b: 3..11, k: [4, 6, 8, 9, 12]}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: Write this fraction in its simplest form. <math>
    zh-Hans: 把下面的分数化成最简分数。<math>
    zh-Hant: 把下面的分數化成最簡分數。<math>
  math: <a*k>/<b*k>
  answer: <a>/<b>

fraction-of-an-amount:
  task: calculate
  difficulty: 1
  parameters: {a: 2..7, b: [3, 4, 5, 8], k: 20..45 by 5}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: A book has <b*k> pages. Amira has read $\frac{<a>}{<b>}$ of it. How many pages has she read?
    zh-Hans: 一本书有 <b*k> 页，小雨已经读了全书的 $\frac{<a>}{<b>}$。她读了多少页？
    zh-Hant: 一本書有 <b*k> 頁，小雨已經讀了全書的 $\frac{<a>}{<b>}$。她讀了多少頁？
  setup:
    en: To find a fraction of an amount, multiply.
    zh-Hans: 求一个数的几分之几，用乘法。
    zh-Hant: 求一個數的幾分之幾，用乘法。
  math: <a>/<b> * <b*k>
  answer: <a*k>

add-unlike-denominators:
  task: calculate
  difficulty: 1
  parameters: {a: 1..4, b: 2..7, c: 1..4, d: 3..9}
  require: [a/b + c/d < 1]
  coprime: [a:b, c:d, b:d]
  math: <a>/<b> + <c>/<d>
  type: choice
  answer: <a*d+c*b>/<b*d>
  mistakes:
    - <a+c>/<b+d> # Adds the numerators and the denominators.
    - <a+c>/<b*d> # Changes the denominators but not the numerators.
    - <a*b+c*d>/<b*d> # Multiplies each numerator by its own denominator.

multiply:
  task: fraction
  difficulty: 2
  parameters: {a: 1..4, b: 3..9, c: 2..7, d: 2..5, k: 2..4}
  require: [a*k < b, c < d*k]
  coprime: [a*k:b, c:d*k]
  math: <a*k>/<b> * <c>/<d*k>
  answer: <a*c>/<b*d>

divide:
  task: fraction
  difficulty: 2
  parameters: {a: 2..7, b: 3..10, c: 2..9, d: 3..12}
  require: [a < b, c < d, b ≠ d]
  coprime: [a:b, c:d]
  math: <a>/<b> ÷ <c>/<d>
  answer: <a*d>/<b*c>

subtract-mixed-numbers:
  task: fraction
  difficulty: 3
  parameters: {w: 4..6, v: 1..2, a: 1..3, b: 2..6, c: 1..5, d: 3..8}
  require: [c < d, a/b < c/d, b ≠ d]
  coprime: [a:b, c:d]
  prompt:
    en: Work this out. Give your answer as an improper fraction in its simplest form. <math>
    zh-Hans: 计算，结果用最简的假分数表示。<math>
    zh-Hant: 計算下式，答案以最簡的假分數表示。<math>
  math: <w> <a>/<b> - <v> <c>/<d>
  question: Calculate <math> as a fraction
  answer: <w+a/b-v-c/d>

remaining-share:
  task: fraction
  difficulty: 3
  parameters: {a: 1..3, b: 3..6, c: 1..3, d: 4..10}
  require: [a/b + c/d < 1, b ≠ d]
  coprime: [a:b, c:d]
  prompt:
    en: Tomatoes take up $\frac{<a>}{<b>}$ of a garden and beans take up $\frac{<c>}{<d>}$ of it. The rest is grass. What fraction of the garden is grass? Give it in its simplest form.
    zh-Hans: 一块园地的 $\frac{<a>}{<b>}$ 种西红柿，$\frac{<c>}{<d>}$ 种豆角，其余是草地。草地占这块园地的几分之几？用最简分数表示。
    zh-Hant: 一塊園地的 $\frac{<a>}{<b>}$ 種番茄，$\frac{<c>}{<d>}$ 種四季豆，其餘是草地。草地占這塊園地的幾分之幾？以最簡分數表示。
  setup:
    en: The whole garden is $1$. Take away the two planted parts.
    zh-Hans: 把整块园地看作单位“1”，减去种菜的两部分。
    zh-Hant: 把整塊園地看成 $1$，減去種菜的兩個部分。
  math: 1 - (<a>/<b> + <c>/<d>)
  answer: <b*d-a*d-c*b>/<b*d>
