linear:
  task: substitute
  difficulty: 1
  parameters: {a: 2..9, b: -12..12, x: 2..9}
  prompt: &one-value
    en: Find the value of this expression when $x = <x>$. <math>
    zh-Hans: 当 $x = <x>$ 时，求下式的值。<math>
    zh-Hant: 當 $x = <x>$ 時，求下式的值。<math>
  math: <a>x + <b>, x = <x>
  answer: <a*x+b>

hire-cost:
  task: substitute
  difficulty: 1
  parameters: {a: 20..60 by 10, b: 15..45 by 5, h: 2..6}
  prompt:
    en: Hiring a boat for $h$ hours costs $(<a> + <b>h)$ pounds. What does it cost to hire the boat for <h> hours, in pounds?
    zh-Hans: 租一条小船 $h$ 小时的费用是 $(<a> + <b>h)$ 元。租 <h> 小时需要多少元？
    zh-Hant: 租一輛腳踏車 $h$ 小時的費用是 $(<a> + <b>h)$ 元。租 <h> 小時需要多少元？
  setup:
    en: Use the expression for the cost, with $h = <h>$.
    zh-Hans: 使用表示费用的式子，其中 $h = <h>$。
    zh-Hant: 使用表示費用的式子，其中 $h = <h>$。
  math: <a> + <b>h, h = <h>
  answer: <a+b*h>
  unit: money

two-letters:
  task: substitute
  difficulty: 2
  parameters: {a: 2..7, b: 2..7, x: 2..8, y: -7..-2}
  prompt: &two-values
    en: Find the value of this expression when $x = <x>$ and $y = <y>$. <math>
    zh-Hans: 当 $x = <x>$，$y = <y>$ 时，求下式的值。<math>
    zh-Hant: 當 $x = <x>$，$y = <y>$ 時，求下式的值。<math>
  math: <a>x - <b>y, x = <x>, y = <y>
  answer: <a*x-b*y>

square-of-a-negative:
  task: substitute
  difficulty: 2
  parameters: {a: 2..4, b: 1..9, x: -6..-3}
  prompt: *one-value
  math: <a>x^2 + <b>, x = <x>
  type: choice
  answer: <a*x^2+b>
  mistakes:
    - <b-a*x^2> # Makes the square negative.
    - <(a*x)^2+b> # Multiplies before squaring.
    - <2*a*x+b> # Doubles instead of squaring.

temperature-scales:
  task: substitute
  difficulty: 2
  parameters: {c: -20..40 by 5}
  prompt:
    en: A temperature of $c$ °C is $1.8c + 32$ in degrees Fahrenheit. What is $<c>$ °C in °F?
    zh-Hans: 摄氏温度 $c$ °C 换算成华氏温度是 $(1.8c + 32)$ °F。$<c>$ °C 是多少 °F？
    zh-Hant: 攝氏溫度 $c$ °C 換算成華氏溫度是 $(1.8c + 32)$ °F。$<c>$ °C 是多少 °F？
  setup:
    en: Use the conversion, with $c = <c>$.
    zh-Hans: 使用换算公式，其中 $c = <c>$。
    zh-Hant: 使用換算公式，其中 $c = <c>$。
  math: 1.8c + 32, c = <c>
  answer: <9*c/5+32>
  unit: °F

quadratic:
  task: substitute
  difficulty: 3
  parameters: {a: -3..3, b: -7..-2, c: -9..9, x: -5..-2}
  prompt: *one-value
  math: <a>x^2 + <b>x + <c>, x = <x>
  answer: <(a*x+b)*x+c>

fraction:
  task: substitute
  difficulty: 3
  parameters: {x: 3..7, y: -5..-1, k: 2..6, a: 2..5, b: k*(x - y) - x^2 - a*y}
  require: [b ≠ 0, b^2 < 200]
  prompt: *two-values
  math: (x^2 + <a>y + <b>)/(x - y), x = <x>, y = <y>
  answer: <k>
