square-root:
  task: roots
  difficulty: 1
  parameters: {a: 2..5, x: 3..9}
  math: <a>x^2 = <a*x^2>
  answer: x = -<x> or x = <x>
  mistakes:
    - x = <x> # Forgets the negative root.
    - x = -<x^2> or x = <x^2> # Forgets the square root.
    - x = -<x^2/2> or x = <x^2/2> # Halves instead of taking the root.

no-constant-term:
  task: roots
  difficulty: 1
  parameters: {a: -12..12}
  require: [a^2 > 1]
  math: x^2 - <a>x = 0
  answer: x = 0 or x = <a>
  mistakes:
    - x = <a> # Divides by x and loses a root.
    - x = 0 or x = <-a> # Reads the root with the sign in the bracket.
    - x = <-a> or x = <a> # Treats it as a difference of squares.

factorise:
  task: roots
  difficulty: 2
  parameters: {p: -7..6, q: 2..9}
  require: [p < q, p + q ≠ 0, p^2 > 1]
  math: x^2 - <p+q>x + <p*q> = 0
  answer: x = <p> or x = <q>
  mistakes:
    - x = <-q> or x = <-p> # Reads the roots with the signs in the brackets.
    - x = 1 or x = <p*q> # Uses a factor pair with the wrong sum.
    - x = <-p> or x = <q> # Gets one sign wrong.

rearrange-first:
  task: solve
  difficulty: 2
  parameters: {x: 2..9, n: 1..9}
  require: [x ≠ n]
  prompt:
    en: Find the positive solution of $x^{2} = <x-n>x + <x*n>$.
    zh-Hans: 求方程 $x^{2} = <x-n>x + <x*n>$ 的正根。
    zh-Hant: 求方程式 $x^{2} = <x-n>x + <x*n>$ 的正根。
  math: x^2 = <x-n>x + <x*n>, x > 0
  question: Solve x^2 = <x-n>x + <x*n>
  conclusion:
    en: Of the two solutions, the positive one is $x = <x>$.
    zh-Hans: 两个根中，正根是 $x = <x>$。
    zh-Hant: 兩個根中，正根是 $x = <x>$。
  answer: <x>

rectangle-width:
  task: solve
  difficulty: 3
  parameters: {x: 3..10, d: 2..7}
  prompt:
    en: A rectangular garden is <d> m longer than it is wide. Its area is <x*(x+d)> m². How many metres wide is it?
    zh-Hans: 一块长方形花圃的长比宽多 <d> 米，面积是 <x*(x+d)> 平方米。它的宽是多少米？
    zh-Hant: 一塊長方形花圃的長比寬多 <d> 公尺，面積是 <x*(x+d)> 平方公尺。它的寬是多少公尺？
  setup:
    en: Let the width be $x$ metres, so the length is $x + <d>$. Their product is the area.
    zh-Hans: 设宽为 $x$ 米，则长为 $(x + <d>)$ 米，长乘宽等于面积。
    zh-Hant: 設寬為 $x$ 公尺，則長為 $(x + <d>)$ 公尺，長乘以寬等於面積。
  math: x(x + <d>) = <x*(x+d)>, x > 0
  question: Solve x(x + <d>) = <x*(x+d)>
  conclusion:
    en: A width cannot be negative, so the garden is <x> m wide.
    zh-Hans: 宽不能是负数，舍去负根，所以宽是 <x> 米。
    zh-Hant: 寬不能是負數，負根不合，所以寬是 <x> 公尺。
  answer: <x>
  unit: m

leading-coefficient:
  task: roots
  difficulty: 3
  parameters: {a: [2, 3, 5], b: 1..7, c: 1..5}
  coprime: [a:b]
  math: <a>x^2 + <a*c-b>x - <b*c> = 0
  answer: x = -<c> or x = <b>/<a>
  mistakes:
    - x = -<b>/<a> or x = <c> # Reads the roots with the signs in the brackets.
    - x = -<c> or x = <b> # Forgets to divide by the coefficient.
    - x = -<b> or x = <c> # Makes both mistakes.

irrational-roots:
  task: roots
  difficulty: 3
  parameters: {h: -5..5, d: [2, 3, 5, 6, 7]}
  math: x^2 - <2*h>x + <h^2-d> = 0
  answer: x = <h> - sqrt(<d>) or x = <h> + sqrt(<d>)
  mistakes:
    - x = <-h> - sqrt(<d>) or x = <-h> + sqrt(<d>) # Uses b for -b.
    - x = <h> - 2sqrt(<d>) or x = <h> + 2sqrt(<d>) # Divides only -b by 2a.
    - x = <2*h> - sqrt(<d>) or x = <2*h> + sqrt(<d>) # Divides only the root by 2a.
