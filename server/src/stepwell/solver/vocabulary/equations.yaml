filler: [hence, clearly]

solve: [
  solve, solving, solution, solutions, solution set, real solution, real solutions, satisfy,
  satisfies, satisfying, such that, for which,
  解, 求解, 解出, 解集, 实数解, 實數解, 满足, 滿足, 取何值,
]
zeros: [
  zeros, zeroes, roots of, real roots, x intercepts,
  的根, 之根, 实数根, 實數根, 实根, 實根, 零点, 零點,
]
equation: [
  equation, equations, linear, quadratic equation, quadratic equations, cubic equation,
  polynomial equation, polynomial equations, exponential equation, exponential equations,
  logarithmic equation, logarithmic equations, radical equation, radical equations,
  rational equation, rational equations, absolute value equation, absolute value equations,
  unknown, unknown variable, for the variable, for the specified variable,
  for the indicated variable, algebraically, in general,
  方程, 方程式, 解析式, 一元一次, 一元二次, 分式方程, 分式方程式, 指数方程, 指數方程式, 对数方程, 對數方程式,
  根式方程, 根式方程式, 无理方程, 绝对值方程, 絕對值方程式, 未知数, 未知數, 关于, 關於,
]
# Describes the exercise without changing how it is solved.
equation_detail: [
  general strategy, both sides, constants, variables and constants, variables on both sides,
  coefficients, requiring simplification, require simplification, quadratic, quadratic form,
  one step, two step, multi step, with absolute value, using the most appropriate method,
  by substituting back,
]
balance_property: [
  property of equality, properties of equality, of equality, addition property, addition properties,
  subtraction property, subtraction properties, multiplication property, multiplication properties,
  division property, division properties, addition and subtraction properties,
  subtraction and addition properties, multiplication and division properties,
  division and multiplication properties,
  等式的性质, 等量公理, 移项, 移項, 移項法則,
]
proportion: [proportion, proportions, cross multiplying, cross multiplication, 比例, 比例式]
classify: [classify, conditional equation, an identity, contradiction]
subject: [make, subject, rearrange, transpose, isolate]
in_terms_of: [in terms of]
clearing: [clearing, clear, 去分母]
zero_product: [zero product property, zero product rule]
square_root_method: [
  square root property, square root method, taking square roots, taking the square root,
  直接开平方法, 开平方法, 直接開平方法, 開平方法, 平方根的概念,
]
completing_the_square: [completing the square, complete the square, 配方法, 配方]
quadratic_formula: [quadratic formula, 求根公式, 公式解]
formula: [formula, formulas, 公式, 公式法]
rounding: [approximate, approximate it, approximation, round, rounding, rounded, correct, 保留, 精确到, 四捨五入, 四舍五入]
decimal_places: [decimal place, decimal places, d.p., dp, 位小数, 位小數]
significant_figures: [
  significant figure, significant figures, significant digits, s.f., sf, sig figs,
  位有效数字, 位有效數字, 个有效数字,
]
tenths: [one decimal place, nearest tenth, 一位小数, 一位小數, 十分位, 到小數點後第一位, 至小數點後第一位]
hundredths: [two decimal places, nearest hundredth, 两位小数, 兩位小數, 百分位, 到小數點後第二位, 至小數點後第二位]
thousandths: [three decimal places, nearest thousandth, 三位小数, 三位小數, 千分位, 到小數點後第三位, 至小數點後第三位]
