# Definitions that every template can use. docs/bank.md describes the fields.

# Default fields for a pattern that names the task.
tasks:
  calculate:
    check: value
    question: Calculate <math>
    supports_working: true
    prompt: {en: Work out the value. <math>, zh-Hans: 计算。<math>, zh-Hant: 計算下式的值。<math>}
  fraction:
    check: value
    question: Calculate <math>
    supports_working: true
    form: fraction
    prompt:
      en: Work this out. Give your answer as a fraction in its simplest form. <math>
      zh-Hans: 计算，结果用最简分数表示。<math>
      zh-Hant: 計算下式，答案以最簡分數表示。<math>
  decimal:
    check: value
    question: Calculate <math>
    supports_working: true
    form: decimal
    prompt:
      en: Work this out. Give your answer as a decimal. <math>
      zh-Hans: 计算，结果用小数表示。<math>
      zh-Hant: 計算下式，答案以小數表示。<math>
  simplify:
    check: value
    question: Simplify <math>
    supports_working: true
    type: expression
    form: simplified
    prompt: {en: Simplify fully. <math>, zh-Hans: 化简。<math>, zh-Hant: 化簡下式。<math>}
  expand:
    check: value
    question: Expand <math>
    supports_working: true
    type: expression
    form: expanded
    prompt: {en: Expand and simplify. <math>, zh-Hans: 展开并化简。<math>, zh-Hant: 展開並化簡。<math>}
  factorise:
    check: value
    question: Factorise <math>
    supports_working: true
    type: expression
    form: factored
    prompt: {en: Factorise fully. <math>, zh-Hans: 因式分解。<math>, zh-Hant: 因式分解下式。<math>}
  substitute:
    check: value
    question: Evaluate <math>
  solve:
    check: solutions
    question: Solve <math>
    supports_working: true
    unknown: x
    prompt: &solve {en: Solve the equation. <math>, zh-Hans: 解方程。<math>, zh-Hant: 解方程式。<math>}
  roots:
    check: solutions
    question: Solve <math>
    supports_working: true
    type: choice
    prompt: *solve
  system:
    check: solutions
    question: Solve <math>
    supports_working: true
    type: choice
    prompt: {en: Solve the simultaneous equations. <math>, zh-Hans: 解方程组。<math>, zh-Hant: 解聯立方程式。<math>}
  inequality:
    check: inequality
    question: Solve <math>
    supports_working: true
    type: choice
    prompt: {en: Solve the inequality. <math>, zh-Hans: 解不等式。<math>, zh-Hant: 解不等式。<math>}
  formula:
    check: solutions
    question: Solve when <math>
  differentiate:
    check: value
    question: <math>
    type: expression
    prompt: {en: Find the derivative. <math>, zh-Hans: 求导数。<math>, zh-Hant: 求導函數。<math>}
  integrate:
    check: antiderivative
    question: <math>
    type: choice
    prompt: {en: Find the integral. <math>, zh-Hans: 求不定积分。<math>, zh-Hant: 求不定積分。<math>}
  definite-integral:
    check: value
    question: <math>
    prompt: {en: Evaluate the integral. <math>, zh-Hans: 计算定积分。<math>, zh-Hant: 計算定積分。<math>}

phrases:
  setup_title: {en: Turn the words into maths, zh-Hans: 根据题意列式, zh-Hant: 依題意列式}
  formula_title: {en: Choose the formula, zh-Hans: 选用公式, zh-Hant: 選用公式}
  recall_title: {en: Recall the definition, zh-Hans: 回顾定义, zh-Hant: 回想定義}
  conclusion_title: {en: Answer the question, zh-Hans: 作答, zh-Hant: 回答問題}
  or: {en: ' or ', zh-Hans: ' 或 ', zh-Hant: ' 或 '}
  and: {en: ', ', zh-Hans: ，, zh-Hant: ，}

# A unit that is not listed, such as m/s or Ω, is the same in every language.
units:
  money: {en: £, zh-Hans: 元, zh-Hant: 元}
  cm: {en: cm, zh-Hans: 厘米, zh-Hant: 公分}
  m: {en: m, zh-Hans: 米, zh-Hant: 公尺}
  km: {en: km, zh-Hans: 千米, zh-Hant: 公里}
  cm²: {en: cm², zh-Hans: 平方厘米, zh-Hant: 平方公分}
  m²: {en: m², zh-Hans: 平方米, zh-Hant: 平方公尺}
  g: {en: g, zh-Hans: 克, zh-Hant: 公克}
  kg: {en: kg, zh-Hans: 千克, zh-Hant: 公斤}
  mL: {en: mL, zh-Hans: 毫升, zh-Hant: 毫升}
  L: {en: L, zh-Hans: 升, zh-Hant: 公升}
  s: {en: s, zh-Hans: 秒, zh-Hant: 秒}
  hours: {en: hours, zh-Hans: 小时, zh-Hant: 小時}
  days: {en: days, zh-Hans: 天, zh-Hant: 天}

# Text answers and text parameters. The first synonym is displayed, and all are accepted.
words:
  acute: {en: acute | acute-angled | acute triangle, zh-Hans: 锐角三角形 | 锐角, zh-Hant: 銳角三角形 | 銳角}
  right-angled:
    en: right-angled | right angled | right | right triangle | right-angled triangle
    zh-Hans: 直角三角形 | 直角
    zh-Hant: 直角三角形 | 直角
  obtuse: {en: obtuse | obtuse-angled | obtuse triangle, zh-Hans: 钝角三角形 | 钝角, zh-Hant: 鈍角三角形 | 鈍角}
  increasing: {en: increasing, zh-Hans: 递增 | 单调递增 | 增, zh-Hant: 遞增}
  stationary: {en: stationary, zh-Hans: 不变, zh-Hant: 不變}
  decreasing: {en: decreasing, zh-Hans: 递减 | 单调递减 | 减, zh-Hant: 遞減}
  left: {en: left | to the left, zh-Hans: 向左 | 左, zh-Hant: 向左 | 左}
  balanced: {en: balanced, zh-Hans: 平衡, zh-Hant: 平衡}
  right: {en: right | to the right, zh-Hans: 向右 | 右, zh-Hant: 向右 | 右}
  above: {en: above | above the line, zh-Hans: 上方 | 直线上方, zh-Hant: 上方 | 直線上方}
  on-line: {en: on the line, zh-Hans: 直线上, zh-Hant: 直線上}
  below: {en: below | below the line, zh-Hans: 下方 | 直线下方, zh-Hant: 下方 | 直線下方}
  sine: {en: sine | sin, zh-Hans: 正弦, zh-Hant: 正弦}
  cosine: {en: cosine | cos, zh-Hans: 余弦, zh-Hant: 餘弦}
  tangent: {en: tangent | tan, zh-Hans: 正切, zh-Hant: 正切}
  opposite: {en: opposite side, zh-Hans: 对边, zh-Hant: 對邊}
  adjacent: {en: adjacent side, zh-Hans: 邻边, zh-Hant: 鄰邊}
  hypotenuse: {en: hypotenuse, zh-Hans: 斜边, zh-Hant: 斜邊}
