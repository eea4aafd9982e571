# concept: [phrases]. Matching ignores case, hyphens and punctuation; the longest phrase wins.
# A filler never changes the task. A word that could change it must be a concept or be absent.
# A noun is a filler that could itself be the task, as in "the logarithm of 100"; see remove_nouns.
filler: [
  a, an, the, this, these, that, each, every, all, both, any, its, it, them, your, you, me, please,
  following, given, below, in, on, then, also, now, here, be, can, help, do, must, should,
  exercise, exercises, problem, problems, question, questions, expression, expressions, algebraic,
  find, determine, give, giving, write, writing, express, state, show, identify, get, leave, leaving,
  answer, answers, result, results, value, values, exact, exactly, working, work, steps,
  step by step, use, using, by using, apply, applying, with, method, methods, appropriate, form,
  if possible, when possible, where possible, if necessary, when necessary, as necessary,
  if needed, as needed, when needed, check, verify, indicated, various, how do i, how to,
  without a calculator, without using a calculator, do not use a calculator,
  pls, plz, thanks, thank you, thx, hi, hey, hello, can u, how do you, i need help, here is,
  here are,
  谢谢, 謝謝, 怎么, 怎麼, 怎么做, 怎麼做, 如何, 一下, 这道题, 这题, 這題,
  请, 請, 求, 求出, 试, 試, 下列, 下面, 以下, 各, 式, 各式, 题, 題, 式子, 算式, 代数式, 代數式, 值, 的值, 之值,
  结果, 結果, 答案, 写出, 寫出, 用, 利用, 使用, 运用, 運用, 时, 時, 则, 則, 那么, 那麼, 先, 再, 帮我, 幫我,
  过程, 過程, 步骤, 步驟, 检验, 檢驗, 验算, 驗算, 把, 将, 將, 问, 問, 中,
]

# Connectives: every family accepts them, and reads their position from Question.outline.
and: [and, as well as, 和, 与, 與, 且, 并, 並, 并且, 並且, 及]
or: [or, 或, 或者]
of: [of, 的]
to: [to, into]
from: [from]
by: [by]
for: [for]
as: [as]
is: [is, are, equals, equal to, is equal to, 是, 为, 為, 等于, 等於]
when: [when, if, where, at, let, given that, 当, 當, 若, 如果, 已知, 其中, 设, 設]
what: [what, wat, how much, 多少, 几, 幾, 何, 什么, 什麼]

calculate: [calculate, calc, compute, work out, evaluate, perform, 计算, 計算, 算, 算出, 求值]
simplify: [
  simplify, simplifying, simplified, simplification, simplest, lowest terms, simplest terms, reduce,
  化简, 化簡, 简化, 簡化, 最简, 最簡, 约分, 約分,
]
convert: [
  convert, converting, change, changing, rewrite, rewriting, turn,
  化成, 化为, 化為, 写成, 寫成, 改写, 改寫, 转换, 轉換, 转换成, 轉換成, 表示, 表示成,
]
fraction: [fraction, fractions, 分数, 分數]
decimal: [decimal, decimals, 小数, 小數]
mixed_number: [mixed number, mixed numbers, mixed fraction, 带分数, 帶分數]
number: [number, numbers, 数, 數]
