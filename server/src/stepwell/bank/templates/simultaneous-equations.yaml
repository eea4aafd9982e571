sum-and-difference:
  task: system
  difficulty: 1
  parameters: {x: 4..12, y: 1..8}
  require: [x > y]
  math: x + y = <x+y>, x - y = <x-y>
  answer: x = <x>, y = <y>
  mistakes:
    - x = <y>, y = <x> # Swaps the values.
    - x = <2*x>, y = <y-x> # Forgets to halve after adding.
    - x = <x>, y = <-y> # Loses a sign when substituting back.

substitution:
  task: solve
  difficulty: 1
  parameters: {x: 1..7, m: 2..4, c: -5..5, a: 1..5}
  prompt:
    en: Solve the simultaneous equations. What is the value of $x$? <math>
    zh-Hans: 解方程组，求 $x$ 的值。<math>
    zh-Hant: 解聯立方程式，求 $x$ 的值。<math>
  math: y = <m>x + <c>, <a>x + y = <(a+m)*x+c>
  answer: <x>

matching-coefficients:
  task: solve
  difficulty: 2
  parameters: {x: 1..6, y: -5..7, a: 4..7, c: 1..3, b: 2..5}
  coprime: [a:b, c:b]
  prompt:
    en: Solve the simultaneous equations. What is the value of $y$? <math>
    zh-Hans: 解方程组，求 $y$ 的值。<math>
    zh-Hant: 解聯立方程式，求 $y$ 的值。<math>
  math: <a>x + <b>y = <a*x+b*y>, <c>x + <b>y = <c*x+b*y>
  unknown: y
  answer: <y>

scale-one-equation:
  task: system
  difficulty: 2
  parameters: {x: 1..6, y: -5..5, a: 2..5, b: 2..4, c: 2..4}
  coprime: [a:b]
  math: <a>x + <b>y = <a*x+b*y>, <c>x - y = <c*x-y>
  answer: x = <x>, y = <y>
  mistakes:
    - x = <x>, y = <-y> # Loses a sign when substituting back.
    - x = <y>, y = <x> # Swaps the values.
    - x = <x+b>, y = <y-a> # Checks only the first equation.

chickens-and-rabbits:
  task: solve
  difficulty: 2
  parameters: {x: 6..25, y: 4..18}
  prompt:
    en: A farm keeps chickens and rabbits. Together they have <x+y> heads and <2*x+4*y> legs. How many rabbits are there?
    zh-Hans: 鸡兔同笼，共有 <x+y> 个头、<2*x+4*y> 只脚。兔有多少只？
    zh-Hant: 雞兔同籠，共有 <x+y> 個頭、<2*x+4*y> 隻腳。兔子有多少隻？
  setup:
    en: Let there be $x$ chickens and $y$ rabbits. Write one equation for the heads and one for the legs.
    zh-Hans: 设鸡有 $x$ 只，兔有 $y$ 只。根据头数和脚数各列一个方程。
    zh-Hant: 設雞有 $x$ 隻，兔子有 $y$ 隻。依頭數和腳數各列一個方程式。
  math: x + y = <x+y>, 2x + 4y = <2*x+4*y>
  conclusion:
    en: $y$ counts the rabbits, so there are <y> rabbits.
    zh-Hans: $y$ 表示兔的只数，所以兔有 <y> 只。
    zh-Hant: $y$ 表示兔子的數量，所以兔子有 <y> 隻。
  unknown: y
  answer: <y>

scale-both-equations:
  task: system
  difficulty: 3
  parameters: {x: -5..5, y: -5..5, a: 2..5, b: 2..5, c: 2..5, d: 2..5}
  coprime: [a:c, b:d, a:b, c:d]
  math: <a>x + <b>y = <a*x+b*y>, <c>x - <d>y = <c*x-d*y>
  answer: x = <x>, y = <y>
  mistakes:
    - x = <x>, y = <-y> # Loses a sign when substituting back.
    - x = <x+b>, y = <y-a> # Checks only the first equation.
    - x = <x+d>, y = <y+c> # Checks only the second equation.

ticket-prices:
  task: solve
  difficulty: 3
  parameters: {x: 20..50 by 5, y: 10..25 by 5, a: 2..3, b: 3..5, c: 3..5, d: 2..3}
  require: [x > y, a*d ≠ b*c]
  prompt:
    en: At a theme park, tickets for <a> adults and <b> children cost £<a*x+b*y>. Tickets for <c> adults and <d> children cost £<c*x+d*y>. What does one adult ticket cost, in pounds?
    zh-Hans: 某景区 <a> 张成人票和 <b> 张儿童票共 <a*x+b*y> 元，<c> 张成人票和 <d> 张儿童票共 <c*x+d*y> 元。一张成人票多少元？
    zh-Hant: 某展覽館 <a> 張全票和 <b> 張兒童票共 <a*x+b*y> 元，<c> 張全票和 <d> 張兒童票共 <c*x+d*y> 元。一張全票多少元？
  setup:
    en: Let an adult ticket cost $x$ pounds and a child ticket $y$ pounds. Each total gives one equation.
    zh-Hans: 设成人票每张 $x$ 元，儿童票每张 $y$ 元。根据两个总价各列一个方程。
    zh-Hant: 設全票每張 $x$ 元，兒童票每張 $y$ 元。依兩個總價各列一個方程式。
  math: <a>x + <b>y = <a*x+b*y>, <c>x + <d>y = <c*x+d*y>
  conclusion:
    en: $x$ is the adult price, so one adult ticket costs £<x>.
    zh-Hans: $x$ 表示成人票价，所以一张成人票 <x> 元。
    zh-Hant: $x$ 表示全票的票價，所以一張全票 <x> 元。
  answer: <x>
  unit: money
