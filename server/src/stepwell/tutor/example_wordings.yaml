# The solver catalogue's example questions, with {} for each formula, number or list of them.
A right-angled triangle has an angle of {} and opposite side {} cm. Find the hypotenuse.:
  zh-Hans: 直角三角形的一个角为 {}，对边为 {} cm，求斜边长。
  zh-Hant: 直角三角形的一個角為 {}，對邊為 {} cm，求斜邊長。
A right-angled triangle has hypotenuse {} cm and an angle of {}. Find the opposite side.:
  zh-Hans: 直角三角形的斜边为 {} cm，一个角为 {}，求这个角的对边长。
  zh-Hant: 直角三角形的斜邊為 {} cm，一個角為 {}，求這個角的對邊長。
A right-angled triangle has hypotenuse {} cm and one leg {} cm. Find the other leg.:
  zh-Hans: 直角三角形的斜边为 {} cm，一条直角边为 {} cm，求另一条直角边的长。
  zh-Hant: 直角三角形的斜邊為 {} cm，一股為 {} cm，求另一股的長。
A right-angled triangle has legs of {} cm and {} cm. Find the hypotenuse.:
  zh-Hans: 直角三角形的两条直角边为 {} cm 和 {} cm，求斜边长。
  zh-Hant: 直角三角形的兩股為 {} cm 和 {} cm，求斜邊長。
A right-angled triangle has opposite side {} cm and hypotenuse {} cm. Find the angle.:
  zh-Hans: 直角三角形中，一个角的对边为 {} cm，斜边为 {} cm，求这个角。
  zh-Hant: 直角三角形中，一個角的對邊為 {} cm，斜邊為 {} cm，求這個角。
Decrease {} by {}%:
  zh-Hans: 把 {} 减少 {}%
  zh-Hant: 把 {} 減少 {}%
Differentiate {}:
  zh-Hans: 求 {} 的导数
  zh-Hant: 求 {} 的導函數
Evaluate {} when {}:
  zh-Hans: 当 {1} 时，求 {0} 的值
  zh-Hant: 當 {1} 時，求 {0} 的值
Expand {}:
  zh-Hans: 展开 {}
  zh-Hant: 展開 {}
Factorise {}:
  zh-Hans: 因式分解 {}
  zh-Hant: 因式分解 {}
Find the HCF of {} and {}:
  zh-Hans: 求 {} 和 {} 的最大公因数
  zh-Hant: 求 {} 和 {} 的最大公因數
Find the LCM of {} and {}:
  zh-Hans: 求 {} 和 {} 的最小公倍数
  zh-Hant: 求 {} 和 {} 的最小公倍數
Find the LCM of {} and {} by listing multiples:
  zh-Hans: 用列举法求 {} 和 {} 的最小公倍数
  zh-Hant: 用列舉法求 {} 和 {} 的最小公倍數
Find the area of a circle with diameter {} cm:
  zh-Hans: 求直径为 {} cm 的圆的面积
  zh-Hant: 求直徑為 {} cm 的圓的面積
Find the area of a circle with radius {} cm:
  zh-Hans: 求半径为 {} cm 的圆的面积
  zh-Hant: 求半徑為 {} cm 的圓的面積
Find the area of a parallelogram with base {} cm and height {} cm:
  zh-Hans: 求底 {} cm、高 {} cm 的平行四边形的面积
  zh-Hant: 求底 {} cm、高 {} cm 的平行四邊形的面積
Find the area of a rectangle with length {} cm and width {} cm:
  zh-Hans: 求长 {} cm、宽 {} cm 的长方形的面积
  zh-Hant: 求長 {} cm、寬 {} cm 的長方形的面積
Find the area of a square with side {} cm:
  zh-Hans: 求边长为 {} cm 的正方形的面积
  zh-Hant: 求邊長為 {} cm 的正方形的面積
Find the area of a trapezium with parallel sides {} cm and {} cm and height {} cm:
  zh-Hans: 求两底为 {} cm 和 {} cm、高为 {} cm 的梯形的面积
  zh-Hant: 求兩底為 {} cm 和 {} cm、高為 {} cm 的梯形的面積
Find the area of a triangle with base {} cm and height {} cm:
  zh-Hans: 求底 {} cm、高 {} cm 的三角形的面积
  zh-Hant: 求底 {} cm、高 {} cm 的三角形的面積
Find the circumference of a circle with diameter {} cm:
  zh-Hans: 求直径为 {} cm 的圆的周长
  zh-Hant: 求直徑為 {} cm 的圓的周長
Find the equation of the horizontal line through {}:
  zh-Hans: 求经过 {} 的水平线的方程
  zh-Hant: 求經過 {} 的水平線的方程式
Find the equation of the line perpendicular to {} through {}:
  zh-Hans: 求与 {} 垂直且经过 {} 的直线方程
  zh-Hant: 求與 {} 垂直且經過 {} 的直線方程式
Find the equation of the line with slope {} through {}:
  zh-Hans: 求斜率为 {} 且经过 {} 的直线方程
  zh-Hant: 求斜率為 {} 且經過 {} 的直線方程式
Find the intercepts of {}:
  zh-Hans: 求 {} 的截距
  zh-Hant: 求 {} 的截距
Find the mean of {}:
  zh-Hans: 求 {} 的平均数
  zh-Hant: 求 {} 的平均數
Find the median of {}:
  zh-Hans: 求 {} 的中位数
  zh-Hant: 求 {} 的中位數
Find the mode of {}:
  zh-Hans: 求 {} 的众数
  zh-Hant: 求 {} 的眾數
Find the percentage increase from {} to {}:
  zh-Hans: 从 {} 到 {} 增加了百分之几？
  zh-Hant: 從 {} 到 {} 增加了百分之幾？
Find the perimeter of a rectangle with length {} cm and width {} cm:
  zh-Hans: 求长 {} cm、宽 {} cm 的长方形的周长
  zh-Hant: 求長 {} cm、寬 {} cm 的長方形的周長
Find the prime factorisation of {}:
  zh-Hans: 把 {} 分解质因数
  zh-Hant: 把 {} 做質因數分解
Find the range of {}:
  zh-Hans: 求 {} 的极差
  zh-Hant: 求 {} 的全距
Find the slope of the line through {} and {}:
  zh-Hans: 求经过 {} 和 {} 的直线的斜率
  zh-Hant: 求經過 {} 和 {} 的直線的斜率
Find the slope of the line {}:
  zh-Hans: 求直线 {} 的斜率
  zh-Hant: 求直線 {} 的斜率
Increase {} by {}%:
  zh-Hans: 把 {} 增加 {}%
  zh-Hant: 把 {} 增加 {}%
Share {} in the ratio {}:
  zh-Hans: 把 {} 按 {} 分配
  zh-Hant: 把 {} 按 {} 分配
Simplify the ratio {}:
  zh-Hans: 把 {} 化为最简整数比
  zh-Hant: 把 {} 化為最簡整數比
'Simplify the ratio {} cm : {} m':
  zh-Hans: '把 {} cm : {} m 化为最简整数比'
  zh-Hant: '把 {} cm : {} m 化為最簡整數比'
Simplify {}:
  zh-Hans: 化简 {}
  zh-Hant: 化簡 {}
'Solve by clearing the decimals: {}':
  zh-Hans: 先把小数化为整数，再解 {}
  zh-Hant: 先把小數化為整數，再解 {}
'Solve by completing the square: {}':
  zh-Hans: 用配方法解 {}
  zh-Hant: 用配方法解 {}
'Solve by graphing: {}':
  zh-Hans: 用图象法解 {}
  zh-Hant: 用圖解法解 {}
'Solve by substitution: {}':
  zh-Hans: 用代入消元法解 {}
  zh-Hant: 用代入消去法解 {}
'Solve graphically: {}':
  zh-Hans: 用图象法解 {}
  zh-Hant: 用圖解法解 {}
'Solve using Cramer''s rule: {}':
  zh-Hans: 用克拉默法则解 {}
  zh-Hant: 用克拉瑪公式解 {}
'Solve using a matrix: {}':
  zh-Hans: 用矩阵解 {}
  zh-Hant: 用矩陣解 {}
Solve using proportions. What is {}% of {}?:
  zh-Hans: 用比例求 {1} 的 {0}%
  zh-Hant: 用比例求 {1} 的 {0}%
Solve {}:
  zh-Hans: 解 {}
  zh-Hant: 解 {}
Solve {} and {}:
  zh-Hans: 解 {} 且 {}
  zh-Hant: 解 {} 且 {}
Solve {} for {}:
  zh-Hans: 由 {} 解出 {}
  zh-Hant: 由 {} 解出 {}
Solve {} for {} when {} and {}:
  zh-Hans: 已知 {0}，{2}，{3}，求 {1}
  zh-Hant: 已知 {0}，{2}，{3}，求 {1}
Solve {} or {}:
  zh-Hans: 解 {} 或 {}
  zh-Hant: 解 {} 或 {}
Solve {} to {} decimal places:
  zh-Hans: 解 {}，精确到小数点后 {} 位
  zh-Hant: 解 {}，精確到小數點後 {} 位
What is {}% of {}?:
  zh-Hans: '{1} 的 {0}% 是多少？'
  zh-Hant: '{1} 的 {0}% 是多少？'
What percent of {} is {}?:
  zh-Hans: '{1} 是 {0} 的百分之几？'
  zh-Hant: '{1} 是 {0} 的百分之幾？'
'Write as a single logarithm: {}':
  zh-Hans: 把 {} 写成一个对数
  zh-Hant: 把 {} 寫成一個對數
Write the ratio {} to {} as a fraction:
  zh-Hans: 把 {} 比 {} 写成分数
  zh-Hant: 把 {} 比 {} 寫成分數
'Write with a rational exponent: {}':
  zh-Hans: 用分数指数表示 {}
  zh-Hant: 用分數指數表示 {}
Write {} as a decimal:
  zh-Hans: 把 {} 化为小数
  zh-Hant: 把 {} 化為小數
Write {} as a fraction:
  zh-Hans: 把 {} 化为分数
  zh-Hant: 把 {} 化為分數
Write {} as a mixed number:
  zh-Hans: 把 {} 化为带分数
  zh-Hant: 把 {} 化為帶分數
Write {} as a percentage:
  zh-Hans: 把 {} 化为百分数
  zh-Hant: 把 {} 化為百分率
Write {} in scientific notation:
  zh-Hans: 用科学记数法表示 {}
  zh-Hant: 用科學記號表示 {}
Write {}% as a decimal:
  zh-Hans: 把 {}% 化为小数
  zh-Hant: 把 {}% 化為小數
Write {}% as a fraction:
  zh-Hans: 把 {}% 化为分数
  zh-Hant: 把 {}% 化為分數
'{} is {}% of what number?':
  zh-Hans: '{} 是哪个数的 {}%？'
  zh-Hant: '{} 是哪個數的 {}%？'
'{}. Find {}.':
  zh-Hans: 已知 {}，求 {}。
  zh-Hant: 已知 {}，求 {}。
'In triangle {}, angle {} and {}. Find {}.':
  zh-Hans: 在三角形 {0} 中，角 {1}，{2}，求 {3}。
  zh-Hant: 在三角形 {0} 中，角 {1}，{2}，求 {3}。
'Find the midpoint of {} and {}':
  zh-Hans: 求 {0} 和 {1} 的中点
  zh-Hant: 求 {0} 和 {1} 的中點
'Find the distance between {} and {}':
  zh-Hans: 求 {0} 和 {1} 之间的距离
  zh-Hant: 求 {0} 和 {1} 之間的距離
'Multiply using FOIL: {}':
  zh-Hans: 用 FOIL 展开：{0}
  zh-Hant: 用 FOIL 展開：{0}
'Multiply using the vertical method: {}':
  zh-Hans: 用竖式乘法计算：{0}
  zh-Hant: 用直式乘法計算：{0}
'Factorise by trial and error: {}':
  zh-Hans: 用十字相乘法因式分解：{0}
  zh-Hant: 用十字交乘法因式分解：{0}
'Simplify using the LCD: {}':
  zh-Hans: 同乘最简公分母，化简：{0}
  zh-Hant: 同乘最低公分母，化簡：{0}
