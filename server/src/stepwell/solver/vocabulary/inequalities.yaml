inequality: [
  inequality, inequalities, compound inequality, compound inequalities, double inequality,
  quadratic inequality, quadratic inequalities, rational inequality, rational inequalities,
  absolute value inequality, absolute value inequalities, range of values,
  set of values,
  不等式, 分式不等式, 绝对值不等式, 絕對值不等式, 取值范围, 取值範圍, 的範圍,
]
system: [不等式组, 不等式組]
interval_notation: [interval notation, as an interval, 用区间表示, 用區間表示, 以區間表示]
number_line: [
  number line, represent,
  在数轴上表示, 在数轴上表示出来, 表示在数轴上, 在數線上表示, 在數線上圖示, 在數線上圖示其,
]
