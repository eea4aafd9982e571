weight:
  task: formula
  difficulty: 1
  parameters: {m: 5..30 by 5}
  prompt:
    en: A suitcase has a mass of <m> kg. What is its weight in N? Use $g = 9.8$ N/kg.
    zh-Hans: 一个行李箱的质量是 <m> 千克，它受到的重力是多少 N？取 $g = 9.8$ N/kg。
    zh-Hant: 一個行李箱的質量是 <m> 公斤，它受到的重力是多少 N？取 $g = 9.8$ N/kg。
  setup:
    en: The force of gravity, $F$, is the mass, $m$, times $g$.
    zh-Hans: 重力 $F$ 等于质量 $m$ 乘 $g$。
    zh-Hant: 重力 $F$ 等於質量 $m$ 乘以 $g$。
  math: F = m * g, m = <m>, g = 9.8
  unknown: F
  answer: <9.8*m>
  unit: N

resultant-direction:
  task: calculate
  difficulty: 1
  cases: [{d: 15, direction: right}, {d: -10, direction: left}, {d: 0, direction: balanced}]
  parameters: {a: 20..60 by 5, b: 15..45 by 5}
  prompt:
    en: A box is pulled to the right with a force of <a+b+d> N, and to the left with forces of <a> N and <b> N. Which way is the resultant force? Type “left”, “right” or “balanced”.
    zh-Hans: 一个箱子在水平方向受到三个力：向右 <a+b+d> N，向左 <a> N 和 <b> N。合力的方向如何？请填“向左”、“向右”或“平衡”。
    zh-Hant: 一個箱子在水平方向受到三個力：向右 <a+b+d> N，向左 <a> N 和 <b> N。合力的方向如何？請填「向左」、「向右」或「平衡」。
  setup:
    en: Count forces to the right as positive and forces to the left as negative.
    zh-Hans: 规定向右的力为正，向左的力为负。
    zh-Hant: 規定向右的力為正，向左的力為負。
  math: <a+b+d> - <a> - <b>
  check: sign
  sign_words: [left, balanced, right]
  conclusion:
    en: A positive total means right, a negative one left, and zero balanced. The answer is “<direction>”.
    zh-Hans: 合力是正数表示向右，是负数表示向左，是零表示平衡。答案是“<direction>”。
    zh-Hant: 合力是正數表示向右，是負數表示向左，是零表示平衡。答案是「<direction>」。
  type: text
  answer: <direction>

second-law:
  task: formula
  difficulty: 1
  parameters: {m: 800..1600 by 200, a: 1.5..3 by 0.5}
  prompt:
    en: A car with a mass of <m> kg accelerates at <a> m/s². What is the resultant force on it, in N?
    zh-Hans: 一辆质量为 <m> 千克的汽车，加速度是 <a> m/s²。它受到的合力是多少 N？
    zh-Hant: 一輛質量為 <m> 公斤的汽車，加速度是 <a> m/s²。它受到的合力是多少 N？
  setup:
    en: By Newton’s second law, the resultant force, $F$, is the mass, $m$, times the acceleration, $a$.
    zh-Hans: 根据牛顿第二定律，合力 $F$ 等于质量 $m$ 乘加速度 $a$。
    zh-Hant: 根據牛頓第二運動定律，合力 $F$ 等於質量 $m$ 乘以加速度 $a$。
  math: F = m * a, m = <m>, a = <a>
  unknown: F
  answer: <m*a>
  unit: N

pressure:
  task: formula
  difficulty: 2
  parameters: {p: 400..2000 by 200, s: [0.2, 0.25, 0.4, 0.5]}
  prompt:
    en: A crate presses on the floor with a force of <p*s> N, over an area of <s> m². What is the pressure in Pa?
    zh-Hans: 一个木箱垂直作用在地面上的力是 <p*s> N，接触面积是 <s> 平方米。木箱对地面的压强是多少 Pa？
    zh-Hant: 一個木箱垂直作用在地面上的力是 <p*s> N，接觸面積是 <s> 平方公尺。木箱對地面的壓力是多少 Pa？
  setup:
    en: Pressure, $p$, is the force, $F$, divided by the area, $A$.
    zh-Hans: 压强 $p$ 等于垂直作用力 $F$ 除以受力面积 $A$。
    zh-Hant: 壓力 $p$ 等於垂直作用力 $F$ 除以受力面積 $A$。
  math: p = F/A, F = <p*s>, A = <s>
  unknown: p
  answer: <p>
  unit: Pa

spring-constant:
  task: formula
  difficulty: 2
  parameters: {k: 50..300 by 50, x: 4..12 by 2}
  prompt:
    en: A force of <k*x/100> N stretches a spring by <x> cm. The spring obeys Hooke’s law. What is its spring constant?
    zh-Hans: 在弹性限度内，<k*x/100> N 的拉力使弹簧伸长了 <x> 厘米。弹簧的劲度系数是多少？
    zh-Hant: 在比例限度內，<k*x/100> N 的拉力使彈簧伸長了 <x> 公分。彈簧的彈性常數是多少？
  setup:
    en: The spring constant, $k$, is the force divided by the extension in metres. <x> cm is <x/100> m.
    zh-Hans: 劲度系数 $k$ 等于拉力除以伸长量，伸长量要以米为单位：<x> 厘米是 <x/100> 米。
    zh-Hant: 彈性常數 $k$ 等於拉力除以伸長量，伸長量要以公尺為單位：<x> 公分是 <x/100> 公尺。
  math: k = F/x, F = <k*x/100>, x = <x/100>
  unknown: k
  type: choice
  answer: <k>
  mistakes:
    - <k/100> # Leaves the extension in centimetres.
    - <k/10> # Takes a metre as 10 cm.
    - <k*x*x/10000> # Multiplies the force by the extension.
  unit: N/m

balanced-lever:
  task: solve
  difficulty: 3
  parameters: {a: [1.2, 1.5, 1.8, 2], b: [1.2, 1.5, 1.6, 2], k: 200..300 by 50}
  require: [a ≠ b]
  prompt:
    en: A student weighing <k*b> N sits <a> m from the central pivot of a seesaw. How many metres from the pivot must a student weighing <k*a> N sit to balance it?
    zh-Hans: 跷跷板的支点在正中间，一个重 <k*b> N 的学生坐在离支点 <a> 米处。另一个重 <k*a> N 的学生要坐在离支点多少米处，跷跷板才能平衡？
    zh-Hant: 蹺蹺板的支點在正中間，一個重 <k*b> N 的學生坐在離支點 <a> 公尺處。另一個重 <k*a> N 的學生要坐在離支點多少公尺處，蹺蹺板才能平衡？
  setup:
    en: Let the distance be $x$ metres. The seesaw balances when force times distance is the same on both sides.
    zh-Hans: 设距离为 $x$ 米。两边的力与力臂的乘积相等时，跷跷板平衡。
    zh-Hant: 設距離為 $x$ 公尺。兩邊的力與力臂的乘積相等時，蹺蹺板平衡。
  math: <k*a>x = <k*b> * <a>
  question: Solve <math> as a decimal
  answer: <b>
  unit: m

friction:
  task: formula
  difficulty: 3
  parameters: {m: 4..20 by 2, a: 0.5..3 by 0.5, r: 10..30 by 5}
  prompt:
    en: A sledge with a mass of <m> kg is pulled over level snow with a horizontal force of <m*a+r> N. Friction is <r> N. What is its acceleration in m/s²?
    zh-Hans: 用 <m*a+r> N 的水平拉力，在水平雪地上拉动质量为 <m> 千克的雪橇，摩擦力是 <r> N。雪橇的加速度是多少 m/s²？
    zh-Hant: 用 <m*a+r> N 的水平拉力，在水平雪地上拉動質量為 <m> 公斤的雪橇，摩擦力是 <r> N。雪橇的加速度是多少 m/s²？
  setup:
    en: The resultant force is the pull, $F$, minus the friction, $f$. Divide it by the mass, $m$.
    zh-Hans: 合力等于拉力 $F$ 减去摩擦力 $f$，再除以质量 $m$ 就是加速度。
    zh-Hant: 合力等於拉力 $F$ 減去摩擦力 $f$，再除以質量 $m$ 就是加速度。
  math: a = (F - f)/m, F = <m*a+r>, f = <r>, m = <m>
  question: Solve as a decimal when <math>
  unknown: a
  answer: <a>
  unit: m/s²
