exact-roots:
  task: calculate
  difficulty: 1
  parameters: {a: 6..15, b: 2..5}
  math: sqrt(<a^2>) - cbrt(<b^3>)
  answer: <a-b>

square-patio:
  task: calculate
  difficulty: 1
  parameters: {a: 5..16}
  prompt:
    en: A square lawn has an area of <a^2> m². How many metres of fence go all the way round it?
    zh-Hans: 一块正方形草坪的面积是 <a^2> 平方米。沿四周围一圈栅栏，栅栏长多少米？
    zh-Hant: 一塊正方形草坪的面積是 <a^2> 平方公尺。沿四周圍一圈柵欄，柵欄長多少公尺？
  setup:
    en: One side is the square root of the area, and there are four sides.
    zh-Hans: 边长是面积的算术平方根，周长是边长的 4 倍。
    zh-Hant: 邊長是面積的正平方根，周長是邊長的 4 倍。
  math: 4 * sqrt(<a^2>)
  answer: <4*a>
  unit: m

simplify-root:
  task: simplify
  difficulty: 1
  parameters: {a: 2..6, b: [2, 3, 5, 6, 7]}
  math: sqrt(<a^2*b>)
  answer: <a>sqrt(<b>)

add-roots:
  task: simplify
  difficulty: 2
  parameters: {a: 2..5, c: 2..5, b: [2, 3, 5]}
  require: [a ≠ c]
  math: sqrt(<a^2*b>) + sqrt(<c^2*b>)
  type: choice
  answer: <a+c>sqrt(<b>)
  mistakes:
    - sqrt(<(a^2+c^2)*b>) # Adds under the root.
    - <a+c>sqrt(<2*b>) # Adds the radicands as well as the coefficients.
    - <a^2+c^2>sqrt(<b>) # Takes out the squares without rooting them.

multiply-roots:
  task: simplify
  difficulty: 2
  parameters: {a: 2..5, p: [2, 3, 5], q: [2, 3, 5, 7]}
  require: [p ≠ q]
  math: <a>sqrt(<p>) * sqrt(<p*q>)
  answer: <a*p>sqrt(<q>)

rationalise:
  task: simplify
  difficulty: 2
  parameters: {k: 2..7, b: [2, 3, 5, 7]}
  prompt:
    en: Rationalise the denominator and simplify. <math>
    zh-Hans: 把分母有理化，并化简。<math>
    zh-Hant: 將分母有理化，並化簡。<math>
  math: <k*b>/sqrt(<b>)
  answer: <k>sqrt(<b>)

expand-with-roots:
  task: expand
  difficulty: 3
  parameters: {a: 3..7, c: 1..5, b: [2, 3, 5, 7]}
  require: [a ≠ c, a*c ≠ b]
  math: (<a> + sqrt(<b>))(<c> - sqrt(<b>))
  answer: <a*c-b> + <c-a>sqrt(<b>)
