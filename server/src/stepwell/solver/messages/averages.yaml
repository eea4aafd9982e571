rules:
  add_values:
    example: Find the mean of 3, 8, 2, 2, 5
    en:
      title: Add the values
      body: The <count> values add up to <total>.
      why: The mean shares the total equally, so the total is needed first.
      simple: Put everything into one pile.
      hint: What do the values come to altogether?
    zh-Hans:
      title: 求总和
      body: 这 <count> 个数的和是 <total>。
      why: 平均数是把总和平均分，所以要先求总和。
      simple: 先把所有的数加在一起。
      hint: 这些数加起来是多少？
    zh-Hant:
      title: 求總和
      body: 這 <count> 個數的和是 <total>。
      why: 平均數是把總和平分，所以要先求總和。
      simple: 先把所有的數加在一起。
      hint: 這些數加起來是多少？
  divide_by_count:
    example: Find the mean of 3, 8, 2, 2, 5
    en:
      title: Divide by how many there are
      body: There are <count> values, so divide <total> by <count>.
      why: The mean is the value that each item would have if the total were shared equally.
      simple: Share the total equally between the values.
      hint: How many values are there, counting repeats and zeros?
    zh-Hans:
      title: 除以个数
      body: 一共有 <count> 个数，用 <total> 除以 <count>。
      why: 把总和平均分，每一份的大小就是平均数。
      simple: 有几个数，就把总和平均分成几份。
      hint: 连重复的数和 $0$ 在内，一共有几个数？
    zh-Hant:
      title: 除以個數
      body: 一共有 <count> 個數，用 <total> 除以 <count>。
      why: 把總和平分，每一份的大小就是平均數。
      simple: 有幾個數，就把總和平均分成幾份。
      hint: 連重複的數和 $0$ 在內，一共有幾個數？
  sort_values:
    example: Find the median of 43, 38, 51, 40, 46
    en:
      title: Put the values in order
      body: Write the <count> values from smallest to largest.
      why: The median is the middle value by size, so the list must be in order first.
      simple: Line the numbers up, smallest first.
      hint: Are the values in order yet?
    zh-Hans:
      title: 从小到大排列
      body: 把这 <count> 个数从小到大排列。
      why: 中位数是按大小排在正中间的数，所以必须先排序。
      simple: 让这些数从小到大排好队。
      hint: 这些数已经按大小排好了吗？
    zh-Hant:
      title: 從小到大排列
      body: 把這 <count> 個數從小到大排列。
      why: 中位數是依大小排在正中間的數，所以必須先排序。
      simple: 讓這些數從小到大排好隊。
      hint: 這些數已經依大小排好了嗎？
  find_middle_value:
    example: Find the median of 43, 38, 51, 40, 46
    en:
      title: Pick the middle value
      body: There are <count> values in order. <first> has <side_count> on each side, so it is the median.
      why: The median splits ordered data into two halves of equal size.
      simple: Cross off one number from each end until one is left.
      hint: Which value has as many before it as after it?
    zh-Hans:
      title: 找出正中间的数
      body: 排好的 <count> 个数中，<first> 的两侧各有 <side_count> 个数，所以它是中位数。
      why: 中位数把排好序的数据分成个数相同的两半。
      simple: 从两端各去掉一个数，直到只剩一个。
      hint: 哪个数的前面和后面一样多？
    zh-Hant:
      title: 找出正中間的數
      body: 排好的 <count> 個數中，<first> 的兩側各有 <side_count> 個數，所以它是中位數。
      why: 中位數把排好序的資料分成個數相同的兩半。
      simple: 從兩端各去掉一個數，直到只剩一個。
      hint: 哪個數的前面和後面一樣多？
  find_middle_pair:
    example: Find the median of 8, 7, 5, 10, 9, 12
    en:
      title: Find the middle pair
      body: 'There are <count> values in order. That is an even number, so two share the middle: <first> and <second>.'
      why: An even number of values splits into two halves with no single value between them.
      simple: Cross off one number from each end until two are left.
      hint: Is there one middle value, or two?
    zh-Hans:
      title: 找出中间的两个数
      body: 排好的数共有 <count> 个，是偶数个，中间的两个数是 <first> 和 <second>。
      why: 个数是偶数时，正好分成两半，正中间没有单独的一个数。
      simple: 从两端各去掉一个数，直到剩下两个。
      hint: 中间有一个数，还是两个数？
    zh-Hant:
      title: 找出中間的兩個數
      body: 排好的數共有 <count> 個，是偶數個，中間的兩個數是 <first> 和 <second>。
      why: 個數是偶數時，正好分成兩半，正中間沒有單獨的一個數。
      simple: 從兩端各去掉一個數，直到剩下兩個。
      hint: 中間有一個數，還是兩個數？
  average_middle_pair:
    example: Find the median of 8, 7, 5, 10, 9, 12
    en:
      title: Go halfway between them
      body: The median is the mean of <first> and <second>.
      why: The point halfway between the middle pair has half of the values on each side.
      simple: Add the two middle numbers, then halve.
      hint: Which number is exactly halfway between the two?
    zh-Hans:
      title: 求这两个数的平均数
      body: 中位数是 <first> 和 <second> 的平均数。
      why: 在中间两个数的正中间，两侧的数据各占一半。
      simple: 把中间的两个数相加，再除以 $2$。
      hint: 哪个数正好在这两个数的正中间？
    zh-Hant:
      title: 求這兩個數的平均數
      body: 中位數是 <first> 和 <second> 的平均數。
      why: 在中間兩個數的正中間，兩側的資料各占一半。
      simple: 把中間的兩個數相加，再除以 $2$。
      hint: 哪個數正好在這兩個數的正中間？
  count_values:
    example: Find the mode of 2, 5, 1, 5, 2, 2
    en:
      title: Count each value
      body: Sort the <count> values so that equal ones are together, then count how often each appears.
      why: The mode depends only on how often each value appears, not on its size.
      simple: Make a tally for each different number.
      hint: How many times does each value appear?
    zh-Hans:
      title: 统计出现的次数
      body: 把这 <count> 个数排好，让相同的数在一起，再数出每个数出现的次数。
      why: 众数只与出现的次数有关，与数的大小无关。
      simple: 每个不同的数，都数一数出现了几次。
      hint: 每个数各出现了几次？
    zh-Hant:
      title: 統計出現的次數
      body: 把這 <count> 個數排好，讓相同的數在一起，再數出每個數出現的次數。
      why: 眾數只與出現的次數有關，與數的大小無關。
      simple: 每個不同的數，都數一數出現了幾次。
      hint: 每個數各出現了幾次？
  pick_most_frequent:
    example: Find the mode of 2, 5, 1, 5, 2, 2
    en:
      title: Pick the most frequent
      body: No value appears more often than <modes>, with a count of <frequency>.
      why: The mode is the value that appears most often. If values tie, each of them is a mode.
      simple: Choose the number that you see most, not the number of times that you see it.
      hint: Which value has the highest count?
    zh-Hans:
      title: 找出次数最多的数
      body: 出现次数最多的是 <modes>，有 <frequency> 次。
      why: 众数是出现次数最多的数。如果有几个数并列最多，它们都是众数。
      simple: 答案是出现最多的那个数，而不是它出现的次数。
      hint: 哪个数出现的次数最多？
    zh-Hant:
      title: 找出次數最多的數
      body: 出現次數最多的是 <modes>，有 <frequency> 次。
      why: 眾數是出現次數最多的數。如果有幾個數並列最多，它們都是眾數。
      simple: 答案是出現最多的那個數，而不是它出現的次數。
      hint: 哪個數出現的次數最多？
  find_no_mode:
    example: Find the mode of 2, 5, 1, 7
    en:
      title: Compare the counts
      body: Every value appears only once, so there is no mode.
      why: A mode has to appear more often than some other value.
      simple: Nothing repeats, so nothing is the most common.
      hint: Does any value appear more than once?
    zh-Hans:
      title: 比较次数
      body: 每个数都只出现一次，所以没有众数。
      why: 众数出现的次数必须比其他的数多。
      simple: 没有重复的数，也就没有最常出现的数。
      hint: 有没有出现不止一次的数？
    zh-Hant:
      title: 比較次數
      body: 每個數都只出現一次，所以沒有眾數。
      why: 眾數出現的次數必須比其他的數多。
      simple: 沒有重複的數，也就沒有最常出現的數。
      hint: 有沒有出現不只一次的數？
  find_extremes:
    example: Find the range of 12, 5, 9, 20
    en:
      title: Find the smallest and the largest
      body: The smallest value is <smallest> and the largest is <largest>.
      why: The range measures how spread out the data is, using only its two ends.
      simple: Look for the lowest number and the highest number.
      hint: Which two values are furthest apart?
    zh-Hans:
      title: 找出最小值和最大值
      body: 最小值是 <smallest>，最大值是 <largest>。
      why: 极差只用两端的数来描述数据的分散程度。
      simple: 找出最小的数和最大的数。
      hint: 哪两个数相差最多？
    zh-Hant:
      title: 找出最小值和最大值
      body: 最小值是 <smallest>，最大值是 <largest>。
      why: 全距只用兩端的數來描述資料的分散程度。
      simple: 找出最小的數和最大的數。
      hint: 哪兩個數相差最多？
  subtract_extremes:
    example: Find the range of 12, 5, 9, 20
    en:
      title: Subtract
      body: The range is <largest> minus <smallest>.
      why: The difference between the two ends is the width that all the data fits into.
      simple: Take the smallest from the largest.
      hint: How far is it from the smallest value to the largest?
    zh-Hans:
      title: 相减
      body: 极差等于 <largest> 减去 <smallest>。
      why: 最大值与最小值的差，就是全部数据所在范围的宽度。
      simple: 用最大的数减去最小的数。
      hint: 最小值与最大值相差多少？
    zh-Hant:
      title: 相減
      body: 全距等於 <largest> 減去 <smallest>。
      why: 最大值與最小值的差，就是全部資料所在範圍的寬度。
      simple: 用最大的數減去最小的數。
      hint: 最小值與最大值相差多少？
phrases:
  mean_answer:
    en: mean <value>
    zh-Hans: 平均数 <value>
    zh-Hant: 平均數 <value>
  median_answer:
    en: median <value>
    zh-Hans: 中位数 <value>
    zh-Hant: 中位數 <value>
  mode_answer:
    en: mode <value>
    zh-Hans: 众数 <value>
    zh-Hant: 眾數 <value>
  range_answer:
    en: range <value>
    zh-Hans: 极差 <value>
    zh-Hant: 全距 <value>
  no_mode:
    en: none (no value repeats)
    zh-Hans: 不存在（没有重复的数）
    zh-Hant: 不存在（沒有重複的數）
  value_header:
    en: Value
    zh-Hans: 数值
    zh-Hant: 數值
  frequency_header:
    en: Count
    zh-Hans: 次数
    zh-Hant: 次數
  table_alt:
    en: A table of each value and how many times it appears.
    zh-Hans: 列出每个数及其出现次数的表格。
    zh-Hant: 列出每個數及其出現次數的表格。
  spread_alt:
    en: A number line from <smallest> to <largest>, a distance of <spread>.
    zh-Hans: 数轴上从 <smallest> 到 <largest>，距离是 <spread>。
    zh-Hant: 數線上從 <smallest> 到 <largest>，距離是 <spread>。
