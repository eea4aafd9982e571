hypotenuse:
  difficulty: 1
  cases: &triples
    - {a: 3, b: 4, c: 5}
    - {a: 5, b: 12, c: 13}
    - {a: 6, b: 8, c: 10}
    - {a: 8, b: 15, c: 17}
    - {a: 9, b: 12, c: 15}
    - {a: 7, b: 24, c: 25}
  prompt:
    en: The two shorter sides of a right-angled triangle are <a> cm and <b> cm. How long is the hypotenuse, in cm?
    zh-Hans: 直角三角形的两条直角边分别长 <a> 厘米和 <b> 厘米，斜边长多少厘米？
    zh-Hant: 直角三角形的兩股分別長 <a> 公分和 <b> 公分，斜邊長多少公分？
  math: sqrt(<a>^2 + <b>^2)
  check: value
  question: &hypotenuse A right triangle has legs <a> and <b>. Find the hypotenuse.
  answer: <c>
  unit: cm

shorter-side:
  difficulty: 1
  cases: *triples
  prompt:
    en: A right-angled triangle has a hypotenuse of <c> cm, and one other side is <b> cm. How long is the third side?
    zh-Hans: 直角三角形的斜边长 <c> 厘米，一条直角边长 <b> 厘米。另一条直角边有多长？
    zh-Hant: 直角三角形的斜邊長 <c> 公分，一股長 <b> 公分。另一股有多長？
  math: sqrt(<c>^2 - <b>^2)
  check: value
  question: &leg A right triangle has hypotenuse <c> and one leg <b>. Find the other leg.
  type: choice
  answer: <a>
  mistakes:
    - <c-b> # Subtracts without squaring.
    - <a^2> # Forgets the square root.
    - sqrt(<c^2+b^2>) # Adds the squares.
  unit: cm

field-diagonal:
  difficulty: 2
  cases:
    - {a: 40, b: 30, c: 50}
    - {a: 60, b: 25, c: 65}
    - {a: 80, b: 60, c: 100}
    - {a: 30, b: 16, c: 34}
    - {a: 36, b: 15, c: 39}
    - {a: 21, b: 20, c: 29}
  prompt:
    en: A rectangular field is <a> m long and <b> m wide. A straight path joins two opposite corners. How many metres long is the path?
    zh-Hans: 一块长方形草地长 <a> 米、宽 <b> 米，沿对角线有一条小路。小路长多少米？
    zh-Hant: 一塊長方形草地長 <a> 公尺、寬 <b> 公尺，沿對角線有一條小路。小路長多少公尺？
  setup:
    en: The path is the hypotenuse, $c$, of a right-angled triangle made with two sides of the field.
    zh-Hans: 小路与草地的长、宽围成一个直角三角形，小路是斜边 $c$。
    zh-Hant: 小路與草地的長、寬圍成一個直角三角形，小路是斜邊 $c$。
  setup_shows_math: false
  math: c = sqrt(<a>^2 + <b>^2)
  check: solutions
  unknown: c
  question: *hypotenuse
  answer: <c>
  unit: m

ladder:
  difficulty: 2
  cases:
    - {a: 2.4, b: 0.7, c: 2.5}
    - {a: 4.8, b: 1.4, c: 5}
    - {a: 6, b: 2.5, c: 6.5}
    - {a: 4, b: 0.9, c: 4.1}
    - {a: 3.5, b: 1.2, c: 3.7}
    - {a: 3.6, b: 1.5, c: 3.9}
  prompt:
    en: A ladder <c> m long leans against a vertical wall. Its foot is on level ground, <b> m from the wall. How many metres up the wall does it reach?
    zh-Hans: 一架长 <c> 米的梯子斜靠在与地面垂直的墙上，梯脚离墙 <b> 米。梯子顶端离地面多少米？
    zh-Hant: 一架長 <c> 公尺的梯子斜靠在與地面垂直的牆上，梯腳離牆 <b> 公尺。梯子頂端離地面多少公尺？
  setup:
    en: The wall and the ground meet at a right angle, so the ladder is the hypotenuse. Call the height $b$.
    zh-Hans: 墙与地面垂直，所以梯子是斜边。设顶端的高度为 $b$ 米。
    zh-Hant: 牆與地面垂直，所以梯子是斜邊。設頂端的高度為 $b$ 公尺。
  setup_shows_math: false
  math: b = sqrt(<c>^2 - <b>^2)
  check: solutions
  unknown: b
  question: *leg
  answer: <a>
  unit: m

surd-answer:
  difficulty: 3
  cases: [{p: 1, q: 2}, {p: 1, q: 3}, {p: 2, q: 3}]
  parameters: {k: 2..5, a: k*p, b: k*q}
  prompt:
    en: The two shorter sides of a right-angled triangle have lengths <a> and <b>. Find the exact length of the hypotenuse as a simplified surd.
    zh-Hans: 直角三角形的两条直角边分别长 <a> 和 <b>。求斜边的长，用最简根式表示。
    zh-Hant: 直角三角形的兩股分別長 <a> 和 <b>。求斜邊的長，用最簡根式表示。
  math: sqrt(<a>^2 + <b>^2)
  check: value
  question: Find the exact hypotenuse of a right triangle with legs <a> and <b>
  type: expression
  form: simplified
  answer: <k>sqrt(<p^2+q^2>)

distance-between-points:
  task: calculate
  difficulty: 3
  cases: *triples
  parameters: {x: -4..3, y: -6..2}
  prompt:
    en: Find the distance between the points $(<x>, <y>)$ and $(<x+a>, <y+b>)$.
    zh-Hans: 求点 $(<x>, <y>)$ 与点 $(<x+a>, <y+b>)$ 之间的距离。
    zh-Hant: 求點 $(<x>, <y>)$ 與點 $(<x+a>, <y+b>)$ 之間的距離。
  setup:
    en: The differences in $x$ and in $y$ are the shorter sides of a right-angled triangle. The distance is its hypotenuse.
    zh-Hans: 两点的 $x$ 坐标之差与 $y$ 坐标之差是直角三角形的两条直角边，所求的距离是斜边。
    zh-Hant: 兩點的 $x$ 坐標之差與 $y$ 坐標之差是直角三角形的兩股，所求的距離是斜邊。
  setup_shows_math: false
  math: sqrt((<x+a> - (<x>))^2 + (<y+b> - (<y>))^2)
  question: Find the distance between (<x>, <y>) and (<x+a>, <y+b>)
  answer: <c>

kind-of-triangle:
  task: calculate
  difficulty: 3
  cases:
    - {a: 9, b: 12, c: 15, kind: right-angled}
    - {a: 6, b: 7, c: 9, kind: acute}
    - {a: 5, b: 8, c: 11, kind: obtuse}
    - {a: 7, b: 9, c: 12, kind: obtuse}
    - {a: 10, b: 24, c: 26, kind: right-angled}
    - {a: 8, b: 11, c: 13, kind: acute}
  prompt:
    en: A triangle has sides of <a> cm, <b> cm and <c> cm. Is it acute, right-angled or obtuse?
    zh-Hans: 三角形的三边长分别是 <a> 厘米、<b> 厘米和 <c> 厘米。它是锐角三角形、直角三角形，还是钝角三角形？
    zh-Hant: 三角形的三邊長分別是 <a> 公分、<b> 公分和 <c> 公分。它是銳角三角形、直角三角形，還是鈍角三角形？
  setup:
    en: Compare the square of the longest side with the sum of the squares of the other two.
    zh-Hans: 比较最长边的平方与另外两边的平方和。
    zh-Hant: 比較最長邊的平方與另外兩邊的平方和。
  math: <c>^2 - (<a>^2 + <b>^2)
  check: sign
  sign_words: [acute, right-angled, obtuse]
  conclusion:
    en: Zero means right-angled, a positive difference obtuse, and a negative one acute. This triangle is <kind>.
    zh-Hans: 差是零时为直角三角形，是正数时为钝角三角形，是负数时为锐角三角形。所以它是<kind>。
    zh-Hant: 差是零時為直角三角形，是正數時為鈍角三角形，是負數時為銳角三角形。所以它是<kind>。
  type: text
  answer: <kind>
