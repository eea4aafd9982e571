rectangle-area:
  difficulty: 1
  parameters: {l: 6..15, w: 3..9}
  require: [l > w]
  prompt:
    en: A rectangle is <l> cm long and <w> cm wide. What is its area in cm²?
    zh-Hans: 一个长方形长 <l> 厘米、宽 <w> 厘米，面积是多少平方厘米？
    zh-Hant: 一個長方形長 <l> 公分、寬 <w> 公分，面積是多少平方公分？
  math: <l> * <w>
  check: value
  question: Find the area of a rectangle with length <l> cm and width <w> cm
  answer: <l*w>
  unit: cm²

fence-length:
  difficulty: 1
  parameters: {l: 9..25, w: 4..12}
  require: [l > w]
  prompt:
    en: A rectangular vegetable plot is <l> m long and <w> m wide. How long is a fence that goes all the way round it?
    zh-Hans: 一块长方形菜园长 <l> 米、宽 <w> 米。沿四周围一圈篱笆，篱笆有多长？
    zh-Hant: 一塊長方形菜園長 <l> 公尺、寬 <w> 公尺。沿四周圍一圈籬笆，籬笆有多長？
  math: <l> + <w> + <l> + <w>
  check: value
  question: Find the perimeter of a rectangle with length <l> m and width <w> m
  type: choice
  answer: <2*(l+w)>
  mistakes:
    - <l+w> # Adds only two sides.
    - <l*w> # Finds the area.
    - <2*l+w> # Doubles only the length.
  unit: m

triangle-area:
  difficulty: 1
  parameters: {b: 6..18 by 2, h: 3..11}
  prompt:
    en: A triangle has a base of <b> cm and a perpendicular height of <h> cm. What is its area in cm²?
    zh-Hans: 一个三角形的底是 <b> 厘米，高是 <h> 厘米，面积是多少平方厘米？
    zh-Hant: 一個三角形的底是 <b> 公分，高是 <h> 公分，面積是多少平方公分？
  math: 1/2 * <b> * <h>
  check: value
  question: Find the area of a triangle with base <b> cm and height <h> cm
  answer: <b*h/2>
  unit: cm²

trapezium-area:
  difficulty: 2
  parameters: {a: 3..9, d: 2..8 by 2, h: 3..9}
  prompt:
    en: The parallel sides of a trapezium are <a> cm and <a+d> cm long, and they are <h> cm apart. What is its area in cm²?
    zh-Hans: 一个梯形的上底是 <a> 厘米，下底是 <a+d> 厘米，高是 <h> 厘米，面积是多少平方厘米？
    zh-Hant: 一個梯形的上底是 <a> 公分，下底是 <a+d> 公分，高是 <h> 公分，面積是多少平方公分？
  math: (<a> + <a+d>) * <h>/2
  check: value
  question: Find the area of a trapezium with parallel sides <a> cm and <a+d> cm and height <h> cm
  answer: <a*h+d*h/2>
  unit: cm²

circle-area:
  difficulty: 2
  parameters: {r: 3..12}
  prompt:
    en: A circle has a diameter of <2*r> cm. What is its area, in terms of $\pi$?
    zh-Hans: 一个圆的直径是 <2*r> 厘米，它的面积是多少？
    zh-Hant: 一個圓的直徑是 <2*r> 公分，它的面積是多少？
  math: π * (<2*r>/2)^2
  check: value
  question: Find the exact area of a circle with diameter <2*r> cm
  type: choice
  answer: <r^2>π
  mistakes:
    - <4*r^2>π # Uses the diameter as the radius.
    - <2*r>π # Finds the circumference.
    - <2*r^2>π # Halves after squaring the diameter.
  unit: cm²

wheel-circumference:
  difficulty: 2
  parameters: {r: 20..36}
  prompt:
    en: A bicycle wheel has a radius of <r> cm. How far does it roll in one full turn, in cm? Use $\pi = 3.14$.
    zh-Hans: 自行车车轮的半径是 <r> 厘米。车轮滚动一圈，前进多少厘米？$\pi$ 取 $3.14$。
    zh-Hant: 腳踏車車輪的半徑是 <r> 公分。車輪滾動一圈，前進多少公分？$\pi$ 取 $3.14$。
  setup:
    en: In one turn, the wheel rolls a distance equal to its circumference.
    zh-Hans: 车轮滚动一圈，前进的距离等于它的周长。
    zh-Hant: 車輪滾動一圈，前進的距離等於它的周長。
  setup_shows_math: false
  math: 2 * 3.14 * <r>
  check: value
  question: Find the circumference of a circle with radius <r> cm. Use π = 3.14
  answer: <6.28*r>
  unit: cm

missing-width:
  task: solve
  difficulty: 3
  parameters: {l: 8..20, w: 3..12}
  require: [l > w]
  prompt:
    en: A rectangle has a perimeter of <2*(l+w)> cm and a length of <l> cm. What is its width in cm?
    zh-Hans: 一个长方形的周长是 <2*(l+w)> 厘米，长是 <l> 厘米，宽是多少厘米？
    zh-Hant: 一個長方形的周長是 <2*(l+w)> 公分，長是 <l> 公分，寬是多少公分？
  setup:
    en: Let the width be $x$ cm. The perimeter is twice the sum of the width and the length.
    zh-Hans: 设宽为 $x$ 厘米。周长是长与宽之和的 $2$ 倍。
    zh-Hant: 設寬為 $x$ 公分。周長是長與寬之和的 $2$ 倍。
  math: 2(x + <l>) = <2*(l+w)>
  answer: <w>
  unit: cm

path-round-a-pond:
  task: calculate
  difficulty: 3
  parameters: {l: 6..14, w: 3..8, p: 1..2}
  require: [l > w]
  prompt:
    en: A rectangular pond is <l> m by <w> m. A path <p> m wide, with square corners, runs round the outside. What is the area of the path in m²?
    zh-Hans: 一个长方形水池长 <l> 米、宽 <w> 米，四周有一条宽 <p> 米的小路，小路的外缘也是长方形。小路的面积是多少平方米？
    zh-Hant: 一個長方形水池長 <l> 公尺、寬 <w> 公尺，四周有一條寬 <p> 公尺的小路，小路的外緣也是長方形。小路的面積是多少平方公尺？
  setup:
    en: The path adds <p> m at both ends of each side. Subtract the pond from the outer rectangle.
    zh-Hans: 算上小路，长和宽各增加 <2*p> 米。用大长方形的面积减去水池的面积。
    zh-Hant: 算上小路，長和寬各增加 <2*p> 公尺。用大長方形的面積減去水池的面積。
  math: <l+2*p> * <w+2*p> - <l> * <w>
  answer: <2*p*(l+w)+4*p^2>
  unit: m²
