single-power:
  task: integrate
  difficulty: 1
  parameters: {k: 1..5, n: 2..6, a: k*(n + 1)}
  math: ∫ <a>x^<n> dx
  answer: <k>x^<n+1> + C
  mistakes:
    - <a*n>x^<n-1> + C # Differentiates.
    - <a>x^<n+1> + C # Does not divide by the new power.
    - <k>x^<n> + C # Does not raise the power.

linear-between-limits:
  task: definite-integral
  difficulty: 1
  parameters: {a: 1..4, b: -5..7, q: 2..5}
  math: ∫_0^<q> (<2*a>x + <b>) dx
  answer: <a*q^2+b*q>

polynomial:
  task: integrate
  difficulty: 2
  parameters: {a: 1..4, b: -5..5, c: -9..9}
  math: ∫ (<3*a>x^2 + <2*b>x + <c>) dx
  answer: <a>x^3 + <b>x^2 + <c>x + C
  mistakes:
    - <3*a>x^3 + <2*b>x^2 + <c>x + C # Does not divide by the new powers.
    - <a>x^3 + <b>x^2 + C # Drops the constant term, as in differentiation.
    - <6*a>x + <2*b> + C # Differentiates.

cosine:
  task: integrate
  difficulty: 2
  parameters: {k: 2..6, b: 2..5}
  math: ∫ <k*b>cos(<b>x) dx
  answer: <k>sin(<b>x) + C
  mistakes:
    - -<k>sin(<b>x) + C # Uses the sign of the derivative.
    - <k*b>sin(<b>x) + C # Ignores the inside.
    - <k*b*b>sin(<b>x) + C # Multiplies by the derivative of the inside.

distance-from-velocity:
  task: definite-integral
  difficulty: 2
  parameters: {a: 1..2, b: 2..9, p: 1..3, q: 4..6}
  prompt:
    en: A car’s velocity after $t$ seconds is $(<2*a>t + <b>)$ m/s. How many metres does it travel between $t = <p>$ and $t = <q>$?
    zh-Hans: 汽车在 $t$ 秒时的速度是 $(<2*a>t + <b>)$ m/s。从 $t = <p>$ 到 $t = <q>$，它行驶了多少米？
    zh-Hant: 汽車在 $t$ 秒時的速度是 $(<2*a>t + <b>)$ m/s。從 $t = <p>$ 到 $t = <q>$，它行駛了多少公尺？
  setup:
    en: The velocity is always positive, so the distance is its integral over the time.
    zh-Hans: 速度始终是正的，所以行驶的距离等于速度对时间的定积分。
    zh-Hant: 速度始終是正的，所以行駛的距離等於速度對時間的定積分。
  math: ∫_<p>^<q> (<2*a>t + <b>) dt
  answer: <(a*(p+q)+b)*(q-p)>
  unit: m

area-under-a-curve:
  task: definite-integral
  difficulty: 3
  parameters: {k: 6, r: 2..7}
  prompt:
    en: Find the area enclosed by the curve $y = <k*r>x - <k>x^{2}$ and the $x$-axis.
    zh-Hans: 求曲线 $y = <k*r>x - <k>x^{2}$ 与 $x$ 轴所围成图形的面积。
    zh-Hant: 求曲線 $y = <k*r>x - <k>x^{2}$ 與 $x$ 軸所圍成圖形的面積。
  setup:
    en: The curve is $y = <k>x(<r> - x)$, so it meets the axis at $x = 0$ and $x = <r>$, and is above it in between.
    zh-Hans: 曲线是 $y = <k>x(<r> - x)$，与 $x$ 轴交于 $x = 0$ 和 $x = <r>$，中间的部分在 $x$ 轴上方。
    zh-Hant: 曲線是 $y = <k>x(<r> - x)$，與 $x$ 軸交於 $x = 0$ 和 $x = <r>$，中間的部分在 $x$ 軸上方。
  math: ∫_0^<r> (<k*r>x - <k>x^2) dx
  answer: <k*r^3/6>

substitution:
  task: integrate
  difficulty: 3
  parameters: {k: 1..3, n: 3..5, c: 1..7}
  math: ∫ <2*k*(n+1)>x(x^2 + <c>)^<n> dx
  answer: <k>(x^2 + <c>)^<n+1> + C
  mistakes:
    - <2*k>(x^2 + <c>)^<n+1> + C # Loses the 2 from du.
    - <k*(n+1)>(x^2 + <c>)^<n+1> + C # Does not divide by the new power.
    - <k>x^2 (x^2 + <c>)^<n+1> + C # Integrates the factors separately.
