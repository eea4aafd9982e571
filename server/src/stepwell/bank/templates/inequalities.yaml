one-step:
  task: inequality
  difficulty: 1
  parameters: {x: -9..12, a: 2..12}
  math: x + <a> > <x+a>
  answer: x > <x>
  mistakes:
    - x < <x> # Reverses the sign when subtracting.
    - x > <x+2*a> # Adds instead of subtracting.
    - x ≥ <x> # Includes the boundary.

two-steps:
  task: inequality
  difficulty: 1
  parameters: {x: 3..10, a: 2..6, k: 1..3}
  math: <a>x - <a*k> ≤ <a*(x-k)>
  answer: x ≤ <x>
  mistakes:
    - x ≥ <x> # Reverses the sign when dividing by a positive number.
    - x ≤ <x-2*k> # Subtracts instead of adding.
    - x ≤ <a*x> # Forgets to divide.

negative-coefficient:
  task: inequality
  difficulty: 2
  parameters: {x: -8..8, a: 2..7, b: 1..15}
  math: <b> - <a>x < <b-a*x>
  answer: x > <x>
  mistakes:
    - x < <x> # Does not reverse the sign.
    - x < <-x> # Drops the minus sign of the coefficient.
    - x > <-x> # Reverses the sign but divides by the positive number.

least-solution:
  task: inequality
  difficulty: 2
  parameters: {x: -6..9, a: 5..9, c: 2..5, b: -9..9, d: (a - c)*x + b}
  require: [a > c + 1, d ≠ 0]
  prompt:
    en: What is the smallest value of $x$ that satisfies this inequality? <math>
    zh-Hans: 求满足下面不等式的 $x$ 的最小值。<math>
    zh-Hant: 求滿足下列不等式的 $x$ 的最小值。<math>
  math: <a>x + <b> ≥ <c>x + <d>
  conclusion:
    en: The solutions start at $<x>$ and include it, so the smallest is $<x>$.
    zh-Hans: 解集从 $<x>$ 开始并且包含 $<x>$，所以最小值是 $<x>$。
    zh-Hant: 解的範圍從 $<x>$ 開始且包含 $<x>$，所以最小值是 $<x>$。
  type: number
  answer: <x>

lift-limit:
  task: inequality
  difficulty: 2
  parameters: {x: 8..24, a: [20, 25, 30, 40], b: 50..90 by 10}
  require: [a*x + b ≥ 400]
  prompt:
    en: A lift can carry at most <a*x+b> kg. A porter with a mass of <b> kg gets in with some <a> kg boxes. What is the greatest number of boxes that the porter can take?
    zh-Hans: 一部电梯最多能载 <a*x+b> 千克。体重 <b> 千克的搬运工带着每箱 <a> 千克的货物乘电梯，一次最多能带多少箱？
    zh-Hant: 一部電梯最多能載 <a*x+b> 公斤。體重 <b> 公斤的搬運工帶著每箱 <a> 公斤的貨物搭電梯，一次最多能帶多少箱？
  setup:
    en: Let $x$ be the number of boxes. “At most” means less than or equal to.
    zh-Hans: 设带 $x$ 箱。“最多”表示小于或等于。
    zh-Hant: 設帶 $x$ 箱。「最多」表示小於或等於。
  math: <a>x + <b> ≤ <a*x+b>
  conclusion:
    en: The porter can take at most <x> boxes.
    zh-Hans: 一次最多能带 <x> 箱。
    zh-Hant: 一次最多能帶 <x> 箱。
  type: number
  answer: <x>

double-inequality:
  task: inequality
  difficulty: 3
  parameters: {p: -5..-1, q: 2..7, a: 2..4, k: 1..3}
  math: <a*(p+k)> ≤ <a>x + <a*k> < <a*(q+k)>
  answer: <p> ≤ x < <q>
  mistakes:
    - <p> < x ≤ <q> # Swaps the included and excluded ends.
    - <p+k> ≤ x < <q> # Subtracts from the right side only.
    - <p+2*k> ≤ x < <q+2*k> # Adds instead of subtracting.

fraction:
  task: inequality
  difficulty: 3
  parameters: {a: 2..9, b: 2..5, c: 2..6}
  require: [a ≠ b*c]
  math: (<a> - x)/<b> ≥ <c>
  answer: x ≤ <a-b*c>
  mistakes:
    - x ≥ <a-b*c> # Does not reverse the sign.
    - x ≥ <b*c-a> # Drops the minus sign of x.
    - x ≤ <a-c> # Multiplies only the left side.
