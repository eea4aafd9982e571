common-number:
  task: factorise
  difficulty: 1
  parameters: {k: 2..9, a: 2..5, b: -9..9}
  coprime: [a:b]
  math: <k*a>x + <k*b>
  answer: <k>(<a>x + <b>)

common-term:
  task: factorise
  difficulty: 1
  parameters: {k: 2..6, a: 1..5, b: -7..7}
  coprime: [a:b]
  math: <k*a>x^2 + <k*b>x
  answer: <k>x(<a>x + <b>)

trinomial:
  task: factorise
  difficulty: 2
  parameters: {a: 1..9, b: 1..9}
  require: [a ≠ b]
  math: x^2 + <a-b>x - <a*b>
  type: choice
  answer: (x + <a>)(x - <b>)
  mistakes:
    - (x - <a>)(x + <b>) # Swaps the signs.
    - (x - <a>)(x - <b>) # Copies the minus sign into both brackets.
    - (x + <a>)(x + <b>) # Ignores the sign of the constant.

difference-of-squares:
  task: factorise
  difficulty: 2
  parameters: {a: 1..6, b: 2..11}
  coprime: [a:b]
  math: <a^2>x^2 - <b^2>
  answer: (<a>x - <b>)(<a>x + <b>)

rectangle-sides:
  task: factorise
  difficulty: 2
  parameters: {a: 1..6, b: 2..9}
  require: [a < b]
  prompt:
    en: A rectangle has area $x^{2} + <a+b>x + <a*b>$. Factorise this to write the area as a product of two side lengths.
    zh-Hans: 一个长方形的面积是 $x^{2} + <a+b>x + <a*b>$。用因式分解把面积写成宽与长的乘积。
    zh-Hant: 一個長方形的面積是 $x^{2} + <a+b>x + <a*b>$。用因式分解把面積寫成寬與長的乘積。
  setup:
    en: The two sides are factors of the area.
    zh-Hans: 宽和长是面积的两个因式。
    zh-Hant: 寬和長是面積的兩個因式。
  math: x^2 + <a+b>x + <a*b>
  answer: (x + <a>)(x + <b>)

leading-coefficient:
  task: factorise
  difficulty: 3
  parameters: {a: [2, 3, 5], b: -7..7, c: -5..5}
  require: [a*c + b ≠ 0]
  coprime: [a:b]
  math: <a>x^2 + <a*c+b>x + <b*c>
  answer: (<a>x + <b>)(x + <c>)

common-factor-then-square:
  task: factorise
  difficulty: 3
  parameters: {k: 2..5, a: -6..6}
  math: <k>x^3 + <2*k*a>x^2 + <k*a^2>x
  answer: <k>x(x + <a>)^2
