number-times-bracket:
  task: expand
  difficulty: 1
  parameters: {k: 2..9, a: 1..6, b: -9..9}
  math: <k>(<a>x + <b>)
  answer: <k*a>x + <k*b>

negative-term-times-bracket:
  task: expand
  difficulty: 1
  parameters: {k: 2..6, a: 2..5, b: 2..9}
  math: -<k>x(<a>x - <b>)
  type: choice
  answer: -<k*a>x^2 + <k*b>x
  mistakes:
    - -<k*a>x^2 - <k*b>x # Keeps the minus sign of the second term.
    - -<k*a>x^2 - <b> # Multiplies only the first term.
    - -<k*a>x^2 + <k*b> # Leaves x out of the second product.

two-brackets:
  task: expand
  difficulty: 2
  parameters: {a: 1..9, b: -9..9}
  require: [a^2 ≠ b^2]
  math: (x + <a>)(x + <b>)
  answer: x^2 + <a+b>x + <a*b>

square-of-a-bracket:
  task: expand
  difficulty: 2
  parameters: {a: 1..3, b: 2..9}
  coprime: [a:b]
  math: (<a>x - <b>)^2
  type: choice
  answer: <a^2>x^2 - <2*a*b>x + <b^2>
  mistakes:
    - <a^2>x^2 + <b^2> # Squares each term.
    - <a^2>x^2 - <a*b>x + <b^2> # Counts the middle term once.
    - <a^2>x^2 - <2*a*b>x - <b^2> # Makes the last square negative.

sum-times-difference:
  task: expand
  difficulty: 2
  parameters: {a: 2..7, b: 1..9}
  coprime: [a:b]
  math: (<a>x + <b>y)(<a>x - <b>y)
  answer: <a^2>x^2 - <b^2>y^2

rectangle-area:
  task: expand
  difficulty: 3
  parameters: {a: 3..5, b: 1..7, c: 1..2, d: 1..5}
  require: [b*c ≠ a*d]
  prompt:
    en: A rectangle has length $<a>x + <b>$ and width $<c>x - <d>$. Write an expression for its area, then expand and simplify it.
    zh-Hans: 长方形的长是 $<a>x + <b>$，宽是 $<c>x - <d>$。用含 $x$ 的式子表示它的面积，展开并化简。
    zh-Hant: 長方形的長是 $<a>x + <b>$，寬是 $<c>x - <d>$。用含 $x$ 的式子表示它的面積，展開並化簡。
  setup:
    en: The area is the length times the width.
    zh-Hans: 长方形的面积等于长乘宽。
    zh-Hant: 長方形的面積等於長乘以寬。
  math: (<a>x + <b>)(<c>x - <d>)
  answer: <a*c>x^2 + <b*c-a*d>x - <b*d>

difference-of-products:
  task: expand
  difficulty: 3
  parameters: {a: 2..7, b: 1..6, c: 1..6}
  require: [b ≠ c, 2*a - b + c ≠ 0, a ≠ b]
  math: (x + <a>)^2 - (x + <b>)(x - <c>)
  answer: <2*a-b+c>x + <a^2+b*c>
