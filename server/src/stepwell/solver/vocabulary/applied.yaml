# Percentages
percentage: [percentage, percentages, percents, 百分数, 百分數, 百分比, 百分率]
what: [what amount]
what_percent: [百分之几, 百分之幾, 百分之多少]
out_of: [out of]
increase: [increase, increases, increased, 增加, 增加了, 增长, 增长了, 增長, 提高, 提高了, 上涨, 上漲, 多]
decrease: [
  decrease, decreases, decreased, reduced by, off, 减少, 減少, 减少了, 減少了, 降低, 降低了, 下降, 少,
]
is: [占, 佔]
from: [从, 從]
to: [到]
number: [a certain number, 一个数, 一個數, 这个数, 這個數, 某数, 某數, 此数, 此數]

# Ratios and rates
ratio: [ratio, ratios, 比, 之比, 整数比, 整數比, 按, 按照, 依]
ratio_value: [比值]
share: [share, split, 分配, 分成两份, 分成兩份, 分成三份]
rate: [rate, rates]
unit_rate: [unit rate, unit rates, unit price]
per: [per]

# Averages
mean: [mean, average, arithmetic mean, 平均数, 平均數, 平均值, 算术平均数, 算術平均數]
median: [median, 中位数, 中位數]
mode: [mode, modes, modal value, 众数, 眾數]
range: [range, 极差, 全距]
data: [
  data, dataset, list, scores, test scores, marks, ages,
  数据, 數據, 资料, 資料, 一组, 一組, 这组, 這組, 这些, 這些,
]

# Precision, in addition to that in equations.yaml
nearest_whole: [
  nearest whole number, nearest integer, nearest degree, nearest percent, nearest whole percent,
  保留整数, 到整數位, 到個位,
]
tenths: [nearest tenth of a percent]
hundredths: [nearest cent, nearest penny]
