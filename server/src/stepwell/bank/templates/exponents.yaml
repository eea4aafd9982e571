evaluate-powers:
  task: calculate
  difficulty: 1
  parameters: {a: 2..5, b: 3..9}
  require: [a ≠ b]
  math: <a>^3 + (-<b>)^2
  answer: <a*a*a+b*b>

product-rule:
  task: simplify
  difficulty: 1
  parameters: {a: 2..7, b: 3..8, m: 2..7, n: 3..6}
  math: <a>x^<m> * <b>x^<n>
  type: choice
  answer: <a*b>x^<m+n>
  mistakes:
    - <a*b>x^<m*n> # Multiplies the exponents.
    - <a+b>x^<m+n> # Adds the coefficients.
    - <a+b>x^<m*n> # Swaps the two rules.

quotient-rule:
  task: simplify
  difficulty: 1
  parameters: {k: 2..9, b: 2..6, d: 2..6, n: 2..5}
  math: (<k*b>y^<n+d>)/(<b>y^<n>)
  answer: <k>y^<d>

power-of-a-product:
  task: simplify
  difficulty: 2
  parameters: {a: 2..5, m: 2..5, k: 1..3, n: 2..3}
  math: (<a>x^<m> y^<k>)^<n>
  answer: <a^n>x^<m*n> y^<k*n>

negative-exponent:
  task: calculate
  difficulty: 2
  parameters: {a: 2..7, n: 2..4}
  require: [a^n < 130]
  math: <a>^(-<n>)
  type: choice
  answer: 1/<a^n>
  mistakes:
    - -<a^n> # Makes the value negative.
    - -<a*n> # Multiplies the base by the exponent.
    - 1/<a*n> # Takes the reciprocal, then multiplies.

doubling-time:
  task: solve
  difficulty: 3
  parameters: {a: [5, 10, 20, 50], n: 3..7}
  prompt:
    en: A dish starts with <a> bacteria, and the number doubles every hour. After how many hours are there <a*2^n> bacteria?
    zh-Hans: 培养皿中起初有 <a> 个细菌，数量每小时变为原来的 2 倍。经过多少小时后有 <a*2^n> 个细菌？
    zh-Hant: 培養皿中起初有 <a> 個細菌，數量每小時變為原來的 2 倍。經過多少小時後有 <a*2^n> 個細菌？
  setup:
    en: After $x$ hours, the starting number has been multiplied by $2^{x}$.
    zh-Hans: 经过 $x$ 小时，细菌数量是起初的 $2^{x}$ 倍。
    zh-Hant: 經過 $x$ 小時，細菌數量是起初的 $2^{x}$ 倍。
  math: <a> * 2^x = <a*2^n>
  answer: <n>
  unit: hours

fractional-exponent:
  task: calculate
  difficulty: 3
  parameters: {a: 2..5, n: 2..4, m: 2..5}
  require: [a^n < 130, a^m < 250]
  coprime: [m:n]
  math: <a^n>^(<m>/<n>)
  answer: <a^m>
