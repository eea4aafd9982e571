one-step:
  task: solve
  difficulty: 1
  parameters: {x: -12..25, a: -19..19}
  math: x + <a> = <x+a>
  answer: <x>

two-steps:
  task: solve
  difficulty: 1
  parameters: {x: 2..12, a: 2..9, b: -15..15}
  math: <a>x + <b> = <a*x+b>
  answer: <x>

brackets:
  task: solve
  difficulty: 2
  parameters: {a: 2..5, k: 1..2, b: a*k, n: 2..9}
  math: <a>(x - <b>) = <a*n>
  type: choice
  answer: <n+b>
  mistakes:
    - <n+k> # Multiplies only x when expanding.
    - <n-b> # Subtracts instead of adding.
    - <a*n+a*b> # Forgets to divide.

unknown-on-both-sides:
  task: solve
  difficulty: 2
  parameters: {x: -9..9, a: 4..9, c: 2..7, b: -12..12, d: (a - c)*x + b}
  require: [a > c + 1, d ≠ 0]
  math: <a>x + <b> = <c>x + <d>
  answer: <x>

delivery-charge:
  task: solve
  difficulty: 2
  parameters: {x: 3..12, a: [12, 15, 18, 25], b: [5, 8, 10, 20]}
  prompt:
    en: A club orders T-shirts at £<a> each and pays £<b> for delivery. The total is £<a*x+b>. How many T-shirts did it order?
    zh-Hans: 班里网购笔记本，每本 <a> 元，另付运费 <b> 元，一共花了 <a*x+b> 元。买了多少本笔记本？
    zh-Hant: 班上訂購筆記本，每本 <a> 元，另付包裝費 <b> 元，一共花了 <a*x+b> 元。買了多少本筆記本？
  setup:
    en: Let $x$ be the number of T-shirts. Their cost plus the delivery makes the total.
    zh-Hans: 设买了 $x$ 本。笔记本的钱加上运费等于总费用。
    zh-Hant: 設買了 $x$ 本。筆記本的錢加上包裝費等於總費用。
  math: <a>x + <b> = <a*x+b>
  answer: <x>

fractions:
  task: solve
  difficulty: 3
  parameters: {x: 2..12, p: 2..4, q: 3..5, m: 2..5, n: 1..3}
  require: [p < q, p*m ≠ x, q*n ≠ x, m ≠ n]
  math: (x + <p*m-x>)/<p> - (x + <q*n-x>)/<q> = <m-n>
  answer: <x>

ages:
  task: solve
  difficulty: 3
  parameters: {x: 6..15, k: 3..6, n: (k - 2)*x}
  require: [(k - 1)*x > 21, (k - 1)*x < 38]
  prompt:
    en: A father is <k> times as old as his daughter. In <n> years he will be twice as old as she is. How old is the daughter now?
    zh-Hans: 今年爸爸的年龄是女儿的 <k> 倍，<n> 年后爸爸的年龄是女儿的 2 倍。女儿今年多少岁？
    zh-Hant: 今年爸爸的年齡是女兒的 <k> 倍，<n> 年後爸爸的年齡是女兒的 2 倍。女兒今年幾歲？
  setup:
    en: Let the daughter be $x$ years old, so her father is $<k>x$. In <n> years, both ages go up by <n>.
    zh-Hans: 设女儿今年 $x$ 岁，则爸爸 $<k>x$ 岁。<n> 年后，两人的年龄都增加 <n> 岁。
    zh-Hant: 設女兒今年 $x$ 歲，則爸爸 $<k>x$ 歲。<n> 年後，兩人的年齡都增加 <n> 歲。
  math: <k>x + <n> = 2(x + <n>)
  answer: <x>
