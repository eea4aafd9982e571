rules:
  divide:
    example: Write 3/8 as a percentage
    en:
      title: Divide
      body: The fraction bar means divide, so work out <dividend> divided by <divisor>.
      why: 'A fraction is a division: $\frac{a}{b}$ has the same value as $a \div b$.'
      simple: Divide the top number by the bottom number.
      hint: Which operation does a fraction bar stand for?
    zh-Hans:
      title: 做除法
      body: 分数线表示除法，计算 <dividend> 除以 <divisor>。
      why: 分数就是除法：$\frac{a}{b}$ 与 $a \div b$ 的值相等。
      simple: 用分子除以分母。
      hint: 分数线表示哪一种运算？
    zh-Hant:
      title: 做除法
      body: 分數線表示除法，計算 <dividend> 除以 <divisor>。
      why: 分數就是除法：$\frac{a}{b}$ 與 $a \div b$ 的值相等。
      simple: 用分子除以分母。
      hint: 分數線表示哪一種運算？
  round:
    example: Find the area of a circle with radius 5 cm
    en:
      title: Round the answer
      body: Work out the exact value as a decimal, then round it to get <value>.
      why: Rounding only at the end stops small errors from building up.
      simple: 'Look at the next digit: $5$ or more rounds up.'
      hint: What is the first digit that you will not keep?
    zh-Hans:
      title: 取近似值
      body: 把准确值算成小数，再四舍五入，得到 <value>。
      why: 到最后一步才取近似值，误差不会累积。
      simple: 看下一位数字，满 $5$ 就进位。
      hint: 要舍去的第一位数字是多少？
    zh-Hant:
      title: 取近似值
      body: 把精確值算成小數，再四捨五入，得到 <value>。
      why: 到最後一步才取近似值，誤差不會累積。
      simple: 看下一位數字，滿 $5$ 就進位。
      hint: 要捨去的第一位數字是多少？
