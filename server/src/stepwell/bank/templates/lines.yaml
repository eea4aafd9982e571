point-on-a-line:
  task: substitute
  difficulty: 1
  parameters: {m: -5..5, c: -9..9, x: 2..7}
  prompt:
    en: The point $(<x>, k)$ lies on the line $y = <m>x + <c>$. Find $k$.
    zh-Hans: 点 $(<x>, k)$ 在直线 $y = <m>x + <c>$ 上，求 $k$ 的值。
    zh-Hant: 點 $(<x>, k)$ 在直線 $y = <m>x + <c>$ 上，求 $k$ 的值。
  setup:
    en: $k$ is the value of $y$ when $x = <x>$.
    zh-Hans: $k$ 就是 $x = <x>$ 时 $y$ 的值。
    zh-Hant: $k$ 就是 $x = <x>$ 時 $y$ 的值。
  math: <m>x + <c>, x = <x>
  answer: <m*x+c>

gradient-from-points:
  difficulty: 1
  parameters: {x: -4..4, y: -5..6, d: 2..4, m: -4..5}
  prompt:
    en: Find the gradient of the line through $(<x>, <y>)$ and $(<x+d>, <y+m*d>)$.
    zh-Hans: 求经过点 $(<x>, <y>)$ 和 $(<x+d>, <y+m*d>)$ 的直线的斜率。
    zh-Hant: 求經過點 $(<x>, <y>)$ 和 $(<x+d>, <y+m*d>)$ 的直線的斜率。
  math: (<y+m*d> - (<y>))/(<x+d> - (<x>))
  check: value
  question: Find the gradient of the line through (<x>, <y>) and (<x+d>, <y+m*d>)
  answer: <m>

gradient-from-equation:
  difficulty: 2
  parameters: {a: 2..7, b: 2..5, k: 1..5}
  coprime: [a:b]
  prompt:
    en: What is the gradient of the line $<a>x + <b>y = <b*k>$?
    zh-Hans: 直线 $<a>x + <b>y = <b*k>$ 的斜率是多少？
    zh-Hant: 直線 $<a>x + <b>y = <b*k>$ 的斜率是多少？
  math: d/dx ((<b*k> - <a>x)/<b>)
  check: value
  question: Find the gradient of the line <a>x + <b>y = <b*k>
  type: choice
  answer: -<a>/<b>
  mistakes:
    - <a>/<b> # Loses the sign when rearranging.
    - <a> # Reads the coefficient without rearranging.
    - -<b>/<a> # Divides the wrong way round.

x-intercept:
  task: solve
  difficulty: 2
  parameters: {m: 2..6, x: -7..7}
  prompt:
    en: The line $y = <m>x - <m*x>$ crosses the $x$-axis at $(a, 0)$. Find $a$.
    zh-Hans: 直线 $y = <m>x - <m*x>$ 与 $x$ 轴交于点 $(a, 0)$，求 $a$ 的值。
    zh-Hant: 直線 $y = <m>x - <m*x>$ 與 $x$ 軸交於點 $(a, 0)$，求 $a$ 的值。
  setup:
    en: The point is on the line, so put $x = a$ and $y = 0$ into its equation.
    zh-Hans: 交点在直线上，把 $x = a$，$y = 0$ 代入直线的方程。
    zh-Hant: 交點在直線上，把 $x = a$，$y = 0$ 代入直線的方程式。
  math: <m>a - <m*x> = 0
  unknown: a
  answer: <x>

above-or-below:
  task: calculate
  difficulty: 2
  cases: [{d: 2, position: above}, {d: -3, position: below}, {d: 0, position: on-line}]
  parameters: {m: 2..5, c: -7..7, x: 2..6, y: m*x + c + d}
  prompt:
    en: Where is the point $(<x>, <y>)$ compared with the line $y = <m>x + <c>$? Type “above”, “below” or “on the line”.
    zh-Hans: 点 $(<x>, <y>)$ 在直线 $y = <m>x + <c>$ 的什么位置？请填“上方”、“下方”或“直线上”。
    zh-Hant: 點 $(<x>, <y>)$ 在直線 $y = <m>x + <c>$ 的什麼位置？請填「上方」、「下方」或「直線上」。
  setup:
    en: From the height of the point, subtract the height of the line at $x = <x>$.
    zh-Hans: 用这个点的 $y$ 值，减去直线在 $x = <x>$ 处的 $y$ 值。
    zh-Hant: 用這個點的 $y$ 值，減去直線在 $x = <x>$ 處的 $y$ 值。
  math: <y> - (<m> * <x> + <c>)
  check: sign
  sign_words: [below, on-line, above]
  conclusion:
    en: A positive difference means above, a negative one below, and zero on the line. The answer is “<position>”.
    zh-Hans: 差是正数表示在上方，是负数表示在下方，是零表示在直线上。答案是“<position>”。
    zh-Hant: 差是正數表示在上方，是負數表示在下方，是零表示在直線上。答案是「<position>」。
  type: text
  answer: <position>

equation-from-points:
  difficulty: 3
  parameters: {x: 1..4, d: 2..3, m: [-3, -2, 2, 3, 4], c: -6..6}
  require: [m*x + c ≠ 0, 2*m*x + c ≠ 0]
  prompt:
    en: Which line passes through $(<x>, <m*x+c>)$ and $(<x+d>, <m*(x+d)+c>)$?
    zh-Hans: 哪一条直线经过点 $(<x>, <m*x+c>)$ 和 $(<x+d>, <m*(x+d)+c>)$？
    zh-Hant: 哪一條直線經過點 $(<x>, <m*x+c>)$ 和 $(<x+d>, <m*(x+d)+c>)$？
  math: (<x>, <m*x+c>), (<x+d>, <m*(x+d)+c>)
  check: line
  question: Find the equation of the line through <math>
  type: choice
  answer: y = <m>x + <c>
  mistakes:
    - y = <m>x + <m*x+c> # Uses the first y-coordinate as the intercept.
    - y = <-m>x + <2*m*x+c> # Subtracts the coordinates in opposite orders.
    - y = <c>x + <m> # Swaps the gradient and the intercept.

perpendicular-line:
  difficulty: 3
  parameters: {m: 2..5, b: -6..6, k: 1..3, y: 1..7}
  require: [y ≠ k, y ≠ m*m*k]
  prompt:
    en: Which line is perpendicular to $y = <m>x + <b>$ and passes through $(<m*k>, <y>)$?
    zh-Hans: 哪一条直线与 $y = <m>x + <b>$ 垂直，并且经过点 $(<m*k>, <y>)$？
    zh-Hant: 哪一條直線與 $y = <m>x + <b>$ 垂直，並且經過點 $(<m*k>, <y>)$？
  math: (<m*k>, <y>), (<m*k+m>, <y-1>)
  check: line
  question: Find the equation of the line perpendicular to y = <m>x + <b> through (<m*k>, <y>)
  type: choice
  answer: y = -1/<m> x + <y+k>
  mistakes:
    - y = 1/<m> x + <y-k> # Takes the reciprocal but keeps the sign.
    - y = -<m>x + <y+m*m*k> # Changes the sign but not the size.
    - y = <m>x + <y-m*m*k> # Finds the parallel line.
