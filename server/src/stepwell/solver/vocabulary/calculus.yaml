derivative: [
  derivative, derivatives, first derivative,
  differentiate, differential coefficient, differential coefficients,
  gradient function, formula for the derivative, 导数, 導數, 导函数, 導函數, 求导, 求導, 求导数, 求導數, 求導函數,
  求导函数, 一阶导数, 一階導數, 一階導函數,
  gradient of the curve, slope of the curve, gradient of the tangent to, slope of the tangent to,
  gradient of the tangent to the curve, slope of the tangent line to,
]
second_derivative: [second derivative, 2nd derivative, 二阶导数, 二階導數, 二階導函數]
third_derivative: [third derivative, 3rd derivative, 三阶导数, 三階導數, 三階導函數]
with_respect_to: [with respect to, wrt, w.r.t., 对, 對]
chain_rule: [chain rule, 链式法则, 連鎖律]
product_rule: [product rule]
quotient_rule: [quotient rule]
power_rule: [power rule]

integral: [
  integral, integrals, integrate, definite integral, definite integrals, indefinite integral,
  indefinite integrals, improper integral, antiderivative, antiderivatives, general antiderivative,
  fundamental theorem of calculus, 积分, 積分, 定积分, 定積分, 不定积分, 不定積分, 原函数, 反導函數,
]
by_parts: [by parts, integration by parts, 分部积分, 分部积分法, 分部積分, 分部積分法]
substitution: [integration by substitution, 换元法, 换元积分法, 變數變換]
partial_fractions: [partial fractions, method of partial fractions, 部分分式]
