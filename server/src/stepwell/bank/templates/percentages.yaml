percentage-of-an-amount:
  difficulty: 1
  parameters: {p: 5..85 by 10, w: 40..360 by 20}
  require: [w ≠ 100]
  prompt: {en: 'What is <p>% of <w>?', zh-Hans: <w> 的 <p>% 是多少？, zh-Hant: <w> 的 <p>% 是多少？}
  math: <p>% * <w>
  check: value
  question: What is <p>% of <w>?
  answer: <p*w/100>

fraction-to-percentage:
  difficulty: 1
  parameters: {a: 1..19, b: [4, 5, 8, 20, 25]}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: Write $\frac{<a>}{<b>}$ as a percentage.
    zh-Hans: 把 $\frac{<a>}{<b>}$ 化成百分数。
    zh-Hant: 把 $\frac{<a>}{<b>}$ 化成百分率。
  math: <a>/<b> = x/100
  check: solutions
  unknown: x
  question: Write <a>/<b> as a percentage
  answer: <100*a/b>
  unit: '%'

percentage-to-decimal:
  difficulty: 1
  parameters: {p: [3, 4, 6, 7, 8, 9, 2.5, 7.5]}
  prompt:
    en: Which decimal is equal to <p>%?
    zh-Hans: 下面哪一个数等于 <p>%？
    zh-Hant: 下面哪一個數等於 <p>%？
  math: <p>%
  check: value
  question: Write <p>% as a decimal
  type: choice
  answer: <p/100>
  mistakes:
    - <p/10> # Moves the point one place.
    - <p/1000> # Moves the point three places.
    - <p> # Only removes the sign.

test-score:
  difficulty: 2
  parameters: {p: 55..95 by 5, w: [20, 40, 60, 80, 120]}
  prompt:
    en: Maya scores <p*w/100> marks out of <w> in a test. What is her score as a percentage?
    zh-Hans: 一次测验满分 <w> 分，小美得了 <p*w/100> 分。她的得分是满分的百分之几？
    zh-Hant: 一次測驗滿分 <w> 分，小美得了 <p*w/100> 分。她的得分是滿分的百分之幾？
  setup:
    en: Her marks are the part, and the full marks are the whole.
    zh-Hans: 得分是部分，满分是总量。
    zh-Hant: 得分是部分，滿分是總量。
  setup_shows_math: false
  math: <p*w/100>/<w> = x%
  check: solutions
  unknown: x
  question: What percent of <w> is <p*w/100>?
  answer: <p>
  unit: '%'

sale-price:
  difficulty: 2
  parameters: {p: 10..40 by 5, w: 120..480 by 20}
  prompt:
    en: A bicycle costs £<w>. In a sale its price is reduced by <p>%. What is the sale price?
    zh-Hans: 一个书包原价 <w> 元，现在降价 <p>%。现价是多少？
    zh-Hant: 一個書包原價 <w> 元，現在降價 <p>%。現價是多少？
  math: <w> * (1 - <p>%)
  check: value
  question: Decrease <w> by <p>%
  type: choice
  answer: <w-p*w/100>
  mistakes:
    - <p*w/100> # Gives the discount.
    - <w-p> # Subtracts the percentage as money.
    - <w+p*w/100> # Adds the discount.
  unit: money

percentage-increase:
  difficulty: 3
  parameters: {p: 5..60 by 5, w: 40..240 by 20}
  require: [w ≠ 100]
  prompt:
    en: A sports club had <w> members last year and has <w+p*w/100> this year. What is the percentage increase?
    zh-Hans: 某运动社团去年有 <w> 人，今年有 <w+p*w/100> 人。人数增加了百分之几？
    zh-Hant: 某運動社團去年有 <w> 人，今年有 <w+p*w/100> 人。人數增加了百分之幾？
  math: <w> * (1 + x%) = <w+p*w/100>
  check: solutions
  unknown: x
  question: Find the percentage increase from <w> to <w+p*w/100>
  answer: <p>
  unit: '%'

original-price:
  difficulty: 3
  parameters: {p: [10, 15, 20, 25, 30, 40], w: 60..400 by 20}
  require: [w ≠ 100]
  prompt:
    en: After a <p>% discount, a pair of headphones costs £<w-p*w/100>. What was the original price, in pounds?
    zh-Hans: 一副耳机降价 <p>% 后卖 <w-p*w/100> 元。原价是多少元？
    zh-Hant: 一副耳機降價 <p>% 後賣 <w-p*w/100> 元。原價是多少元？
  setup:
    en: Call the original price $x$. After the discount, $100\% - <p>\% = <100-p>\%$ of it is left.
    zh-Hans: 设原价为 $x$ 元，降价后是原价的 $100\% - <p>\% = <100-p>\%$。
    zh-Hant: 設原價為 $x$ 元，降價後是原價的 $100\% - <p>\% = <100-p>\%$。
  setup_shows_math: false
  math: <100-p>% * x = <w-p*w/100>
  check: solutions
  unknown: x
  question: <w-p*w/100> is <100-p>% of what number?
  answer: <w>
  unit: money
