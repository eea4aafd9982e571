one-letter:
  task: simplify
  difficulty: 1
  parameters: {a: 3..12, b: 2..9, c: 2..9}
  require: [a + b ≠ c, b ≠ c, a ≠ c]
  math: <a>x + <b>x - <c>x
  answer: <a+b-c>x

two-letters:
  task: simplify
  difficulty: 1
  parameters: {a: 5..9, b: 2..8, c: 1..4, d: 2..7}
  require: [b ≠ d]
  math: <a>a + <b>b - <c>a + <d>b
  type: choice
  answer: <a-c>a + <b+d>b
  mistakes:
    - <a+c>a + <b+d>b # Ignores the minus sign.
    - <a+c>a + <b-d>b # Gives the minus sign to the term before it.
    - <a-c+b+d>ab # Combines unlike terms.

multiply-terms:
  task: simplify
  difficulty: 1
  parameters: {a: 2..9, b: 2..8}
  math: <a>x * (-<b>xy)
  answer: -<a*b>x^2 y

squares-and-linear-terms:
  task: simplify
  difficulty: 2
  parameters: {a: 2..8, b: -9..-2, c: -6..6, d: 1..9, k: -9..9}
  require: [a + c > 0, b + d ≠ 0]
  math: <a>x^2 + <b>x + <k> + <c>x^2 + <d>x
  answer: <a+c>x^2 + <b+d>x + <k>

triangle-perimeter:
  task: simplify
  difficulty: 2
  parameters: {a: 2..4, b: 1..7, c: 2..4, d: 1..4, k: 3..5}
  require: [b ≠ d, a + c > k]
  prompt:
    en: The sides of a triangle are $<a>x + <b>$, $<c>x - <d>$ and $<k>x$. Write its perimeter as a simplified expression.
    zh-Hans: 三角形的三边长分别是 $<a>x + <b>$、$<c>x - <d>$ 和 $<k>x$。用含 $x$ 的式子表示它的周长，并化简。
    zh-Hant: 三角形的三邊長分別是 $<a>x + <b>$、$<c>x - <d>$ 和 $<k>x$。用含 $x$ 的式子表示它的周長，並化簡。
  setup:
    en: The perimeter is the sum of the three sides.
    zh-Hans: 周长等于三边长的和。
    zh-Hant: 周長等於三邊長的和。
  math: <a>x + <b> + <c>x - <d> + <k>x
  answer: <a+c+k>x + <b-d>

subtract-a-bracket:
  task: simplify
  difficulty: 2
  parameters: {a: 5..12, b: -9..9, c: 1..4, d: 2..9}
  require: [b + d ≠ 0]
  math: (<a>x + <b>) - (<c>x - <d>)
  answer: <a-c>x + <b+d>

two-brackets:
  task: simplify
  difficulty: 3
  parameters: {p: 2..6, q: 2..5, a: 2..4, b: -5..5, c: 1..3, d: -6..-1}
  require: [p*a ≠ q*c, p*b ≠ q*d]
  math: <p>(<a>x + <b>y) - <q>(<c>x + <d>y)
  answer: <p*a-q*c>x + <p*b-q*d>y
