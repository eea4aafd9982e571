cancel-terms:
  task: simplify
  difficulty: 1
  parameters: {a: 2..5, b: 2..7, k: 2..6, n: 2..4}
  coprime: [a:b]
  math: (<a*k>x^<n> y)/(<b*k>xy^2)
  answer: (<a>x^<n-1>)/(<b>y)

cancel-a-bracket:
  task: simplify
  difficulty: 1
  parameters: {a: -9..9, k: 2..9}
  math: (x^2 + <a>x)/(<k>x + <k*a>)
  answer: x/<k>

factorise-and-cancel:
  task: simplify
  difficulty: 2
  parameters: {a: 2..7, b: 2..6}
  coprime: [a:b]
  math: (x^2 - <a^2>)/(x^2 + <a+b>x + <a*b>)
  type: choice
  answer: (x - <a>)/(x + <b>)
  mistakes:
    - (x + <a>)/(x + <b>) # Cancels the wrong bracket.
    - -<a^2>/(<a+b>x + <a*b>) # Cancels terms instead of factors.
    - -<a>/<b> # Goes on to cancel x from both sums.

divide:
  task: simplify
  difficulty: 2
  parameters: {a: -7..7, b: 2..5, k: 2..6}
  math: (x + <a>)/(<b>x) ÷ ((x + <a>)/(<b*k>x^2))
  answer: <k>x

journey-time:
  task: simplify
  difficulty: 2
  parameters: {a: 2..6, b: 5..15, k: 2..4}
  coprime: [b:k]
  prompt:
    en: Sam walks <a> km at $x$ km/h, then cycles <b> km at $<k>x$ km/h. Write the total number of hours as a single fraction in its simplest form.
    zh-Hans: 小杰以 $x$ km/h 的速度步行 <a> 千米，再以 $<k>x$ km/h 的速度骑行 <b> 千米。全程用了多少小时？用一个最简分式表示。
    zh-Hant: 小傑以 $x$ km/h 的速率步行 <a> 公里，再以 $<k>x$ km/h 的速率騎車 <b> 公里。全程花了多少小時？以一個最簡分式表示。
  setup:
    en: Each time is the distance divided by the speed. Add the two times.
    zh-Hans: 时间等于路程除以速度，把两段时间相加。
    zh-Hant: 時間等於距離除以速率，把兩段時間相加。
  math: <a>/x + <b>/(<k>x)
  answer: <a*k+b>/(<k>x)

add:
  task: simplify
  difficulty: 3
  parameters: {p: 1..5, q: 1..5, a: 1..5, b: -5..-1}
  require: [p*b + q*a ≠ 0, a + b ≠ 0]
  coprime: [(p + q):(p*b + q*a)]
  prompt:
    en: Write this as a single fraction in its simplest form. <math>
    zh-Hans: 计算，结果化成一个最简分式。<math>
    zh-Hant: 計算下式，並化成一個最簡分式。<math>
  math: <p>/(x + <a>) + <q>/(x + <b>)
  answer: (<p+q>x + <p*b+q*a>)/((x + <a>)(x + <b>))

equation:
  task: solve
  difficulty: 3
  parameters: {x: 2..9, p: 2..5, q: 2..7, k: 1..3}
  require: [p ≠ q, p*k ≠ x, q*k ≠ x]
  math: <p>/(x + <p*k-x>) = <q>/(x + <q*k-x>)
  answer: <x>
