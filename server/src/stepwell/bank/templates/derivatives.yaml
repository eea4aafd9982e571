single-power:
  task: differentiate
  difficulty: 1
  parameters: {a: 2..9, n: 3..7}
  math: d/dx (<a>x^<n>)
  type: choice
  answer: <a*n>x^<n-1>
  mistakes:
    - <a*n>x^<n> # Keeps the power.
    - <a>x^<n-1> # Does not multiply by the power.
    - <a*(n-1)>x^<n-1> # Lowers the power before multiplying.

polynomial:
  task: differentiate
  difficulty: 1
  parameters: {a: 1..5, b: -7..7, c: -9..9, k: -9..9}
  math: d/dx (<a>x^3 + <b>x^2 + <c>x + <k>)
  answer: <3*a>x^2 + <2*b>x + <c>

velocity:
  difficulty: 2
  parameters: {a: 2..5, b: 1..9, t: 2..5}
  prompt:
    en: After $t$ seconds a cart has moved $s = <a>t^{2} + <b>t$ metres. Find its velocity in m/s when $t = <t>$.
    zh-Hans: 小车在 $t$ 秒内的位移是 $s = <a>t^{2} + <b>t$（米）。求 $t = <t>$ 时的瞬时速度，单位是 m/s。
    zh-Hant: 小車在 $t$ 秒內的位移是 $s = <a>t^{2} + <b>t$（公尺）。求 $t = <t>$ 時的瞬時速度，單位是 m/s。
  setup:
    en: Velocity is the derivative of displacement with respect to time.
    zh-Hans: 瞬时速度是位移对时间的导数。
    zh-Hant: 瞬時速度是位移對時間的導數。
  setup_shows_math: false
  math: d/dt (<a>t^2 + <b>t), t = <t>
  check: value
  question: Find ds/dt when s = <a>t^2 + <b>t at t = <t>
  answer: <2*a*t+b>
  unit: m/s

increasing-or-decreasing:
  difficulty: 2
  cases: [{g: -4, trend: decreasing}, {g: 5, trend: increasing}, {g: 2, trend: increasing}, {g: -6, trend: decreasing}]
  parameters: {x: [-3, -2, 2, 3], c: 1..9, b: 3*x^2 - g}
  prompt:
    en: Is $f(x) = x^{3} - <b>x + <c>$ increasing or decreasing at $x = <x>$? Type “increasing” or “decreasing”.
    zh-Hans: 函数 $f(x) = x^{3} - <b>x + <c>$ 在 $x = <x>$ 附近是递增还是递减？请填“递增”或“递减”。
    zh-Hant: 函數 $f(x) = x^{3} - <b>x + <c>$ 在 $x = <x>$ 附近是遞增還是遞減？請填「遞增」或「遞減」。
  math: d/dx (x^3 - <b>x + <c>), x = <x>
  check: sign
  sign_words: [decreasing, stationary, increasing]
  question: f(x) = x^3 - <b>x + <c>. Find f'(<x>).
  conclusion:
    en: A function increases where its derivative is positive and decreases where it is negative. Here it is <trend>.
    zh-Hans: 导数是正数时函数递增，是负数时函数递减，所以这里是<trend>。
    zh-Hant: 導數是正數時函數遞增，是負數時函數遞減，所以這裡是<trend>。
  type: text
  answer: <trend>

sine-and-exponential:
  task: differentiate
  difficulty: 2
  parameters: {a: 2..6, b: 2..5, c: 2..5}
  math: d/dx (<a>sin(<b>x) + e^(<c>x))
  answer: <a*b>cos(<b>x) + <c>e^(<c>x)

chain-rule:
  task: differentiate
  difficulty: 3
  parameters: {a: 2..5, b: -7..7, n: 3..6}
  coprime: [a:b]
  math: d/dx ((<a>x + <b>)^<n>)
  type: choice
  answer: <a*n>(<a>x + <b>)^<n-1>
  mistakes:
    - <n>(<a>x + <b>)^<n-1> # Forgets the derivative of the inside.
    - <a*n>(<a>x + <b>)^<n> # Keeps the power.
    - <a>(<a>x + <b>)^<n-1> # Does not multiply by the power.

product-rule:
  task: differentiate
  difficulty: 3
  parameters: {n: 2..5, k: 2..4}
  math: d/dx (x^<n> e^(<k>x))
  type: choice
  answer: <n>x^<n-1> e^(<k>x) + <k>x^<n> e^(<k>x)
  mistakes:
    - <n*k>x^<n-1> e^(<k>x) # Multiplies the two derivatives.
    - <n>x^<n-1> e^(<k>x) + x^<n> e^(<k>x) # Forgets the chain rule.
    - <n>x^<n-1> + <k>e^(<k>x) # Adds the two derivatives.
