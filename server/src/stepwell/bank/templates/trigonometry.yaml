name-the-ratio:
  difficulty: 1
  count: 3
  cases:
    - {ratio: sine, top: opposite, bottom: hypotenuse}
    - {ratio: cosine, top: adjacent, bottom: hypotenuse}
    - {ratio: tangent, top: opposite, bottom: adjacent}
  prompt:
    en: In a right-angled triangle, which ratio of an acute angle is the <top> divided by the <bottom>?
    zh-Hans: 在直角三角形中，一个锐角的<top>与<bottom>的比值，叫做这个角的什么？
    zh-Hant: 在直角三角形中，一個銳角的<top>與<bottom>的比值，叫做這個角的什麼？
  setup:
    en: The <top> divided by the <bottom> is called the <ratio> of the angle.
    zh-Hans: 锐角的<top>与<bottom>的比值，叫做这个角的<ratio>。
    zh-Hant: 銳角的<top>與<bottom>的比值，叫做這個角的<ratio>。
  type: text
  answer: <ratio>

ratio-from-sides:
  difficulty: 1
  cases:
    - {a: 3, b: 4, c: 5}
    - {a: 12, b: 5, c: 13}
    - {a: 8, b: 15, c: 17}
    - {a: 24, b: 7, c: 25}
    - {a: 20, b: 21, c: 29}
    - {a: 9, b: 40, c: 41}
  prompt:
    en: Triangle $ABC$ has a right angle at $C$, with $BC = <2*a>$, $AC = <2*b>$ and $AB = <2*c>$. What is $\sin A$?
    zh-Hans: 在三角形 $ABC$ 中，角 $C$ 是直角，$BC = <2*a>$，$AC = <2*b>$，$AB = <2*c>$。$\sin A$ 的值是多少？
    zh-Hant: 在三角形 $ABC$ 中，角 $C$ 是直角，$BC = <2*a>$，$AC = <2*b>$，$AB = <2*c>$。$\sin A$ 的值是多少？
  setup:
    en: Sine is the opposite side over the hypotenuse. $BC$ is opposite $A$, and $AB$ is the hypotenuse.
    zh-Hans: 正弦等于对边除以斜边。角 $A$ 的对边是 $BC$，斜边是 $AB$。
    zh-Hant: 正弦等於對邊除以斜邊。角 $A$ 的對邊是 $BC$，斜邊是 $AB$。
  math: <2*a>/<2*c>
  check: value
  question: Simplify <math>
  type: choice
  answer: <a>/<c>
  mistakes:
    - <b>/<c> # Finds the cosine.
    - <a>/<b> # Finds the tangent.
    - <c>/<a> # Divides the wrong way round.

exact-values:
  task: calculate
  difficulty: 1
  parameters: {a: 2..6, b: 2..9, c: 1..4}
  require: [a ≠ c]
  math: <2*a>sin(30°) + <b>tan(45°) - <2*c>cos(60°)
  answer: <a+b-c>

opposite-side:
  difficulty: 2
  parameters: {a: [20, 25, 35, 40, 50, 55, 65], h: 6..20}
  prompt:
    en: A right-angled triangle has a hypotenuse of <h> cm and an angle of <a>°. Find the side opposite this angle, in cm to 1 decimal place. You may use a calculator.
    zh-Hans: 直角三角形的斜边长 <h> 厘米，一个锐角是 <a>°。这个角的对边长多少厘米？可以使用计算器，答案保留 1 位小数。
    zh-Hant: 直角三角形的斜邊長 <h> 公分，一個銳角是 <a>°。這個角的對邊長多少公分？可以使用計算機，答案四捨五入到小數點後第 1 位。
  math: sin(<a>°) = x/<h>
  check: solutions
  unknown: x
  question: A right triangle has hypotenuse <h> and angle <a>°. Find the opposite side to 1 decimal place.
  answer: <h> * cos(<90-a>°)
  decimal_places: 1
  unit: cm

hypotenuse:
  difficulty: 2
  parameters: {a: [20, 25, 35, 40, 50, 55, 65], b: 4..15}
  prompt:
    en: In a right-angled triangle, the side adjacent to an angle of <a>° is <b> cm. Find the hypotenuse, in cm to 1 decimal place. You may use a calculator.
    zh-Hans: 直角三角形中，<a>° 角的邻边长 <b> 厘米。斜边长多少厘米？可以使用计算器，答案保留 1 位小数。
    zh-Hant: 直角三角形中，<a>° 角的鄰邊長 <b> 公分。斜邊長多少公分？可以使用計算機，答案四捨五入到小數點後第 1 位。
  math: cos(<a>°) = <b>/x
  check: solutions
  unknown: x
  question: A right triangle has adjacent side <b> and angle <a>°. Find the hypotenuse to 1 decimal place.
  answer: <b>/sin(<90-a>°)
  decimal_places: 1
  unit: cm

kite-string:
  difficulty: 2
  parameters: {h: 12..45}
  prompt:
    en: A straight kite string is tied to level ground and makes an angle of 30° with it. The kite is <h> m above the ground. How long is the string?
    zh-Hans: 一条拉直的风筝线固定在水平地面上，与地面成 30° 角，风筝离地面 <h> 米。风筝线有多长？
    zh-Hant: 一條拉直的風箏線固定在水平地面上，與地面成 30° 角，風箏離地面 <h> 公尺。風箏線有多長？
  setup:
    en: The height is opposite the angle, and the string, $x$, is the hypotenuse.
    zh-Hans: 风筝的高度是这个角的对边，线长 $x$ 是斜边。
    zh-Hant: 風箏的高度是這個角的對邊，線長 $x$ 是斜邊。
  setup_shows_math: false
  math: sin(30°) = <h>/x
  check: solutions
  unknown: x
  question: A right triangle has opposite side <h> and angle 30°. Find the hypotenuse.
  type: choice
  answer: <2*h>
  mistakes:
    - <h/2> # Multiplies by the sine instead of dividing.
    - <h>sqrt(3) # Uses the tangent.
    - <h>sqrt(2) # Uses the sine of 45°.
  unit: m

tree-height:
  difficulty: 3
  parameters: {a: [28, 32, 36, 40, 48, 52], d: 8..20}
  prompt:
    en: From a point on level ground <d> m from a tree, the angle of elevation of its top is <a>°. Find the height of the tree, in metres to 1 decimal place. You may use a calculator.
    zh-Hans: 在水平地面上离一棵树 <d> 米的地方，从地面测得树顶的仰角是 <a>°。树高多少米？可以使用计算器，答案保留 1 位小数。
    zh-Hant: 在水平地面上離一棵樹 <d> 公尺的地方，從地面測得樹頂的仰角是 <a>°。樹高多少公尺？可以使用計算機，答案四捨五入到小數點後第 1 位。
  setup:
    en: The height of the tree, $x$, is opposite the angle, and the ground is adjacent to it.
    zh-Hans: 树高 $x$ 是仰角的对边，地面上的距离是邻边。
    zh-Hant: 樹高 $x$ 是仰角的對邊，地面上的距離是鄰邊。
  setup_shows_math: false
  math: tan(<a>°) = x/<d>
  check: solutions
  unknown: x
  question: A right triangle has adjacent side <d> and angle <a>°. Find the opposite side to 1 decimal place.
  answer: <d>/tan(<90-a>°)
  decimal_places: 1
  unit: m

slide-angle:
  difficulty: 3
  parameters: {h: 1.5..3 by 0.5, d: 3..6}
  require: [h < d]
  prompt:
    en: A straight slide drops <h> m over a horizontal distance of <d> m. What angle does it make with the horizontal, to the nearest degree? You may use a calculator.
    zh-Hans: 一座直滑梯高 <h> 米，水平距离是 <d> 米。它与水平面的夹角约是多少度？可以使用计算器，答案四舍五入到整数。
    zh-Hant: 一座筆直的溜滑梯高 <h> 公尺，水平距離是 <d> 公尺。它與水平面的夾角約是多少度？可以使用計算機，答案四捨五入到整數。
  setup:
    en: The drop is opposite the angle and the horizontal distance is adjacent to it.
    zh-Hans: 滑梯的高度是这个角的对边，水平距离是邻边。
    zh-Hant: 溜滑梯的高度是這個角的對邊，水平距離是鄰邊。
  setup_shows_math: false
  math: tan(θ°) = <h>/<d>
  check: solutions
  unknown: θ
  question: A right triangle has opposite side <h> and adjacent side <d>. Find the angle to the nearest degree.
  answer: arctan(<h>/<d>) * 180/π
  decimal_places: 0
  unit: °
