rules:
  subtract_negative:
    example: 13 - (-7)
    en:
      title: Two minus signs make a plus
      body: 'Taking away a negative is the same as adding: <working>.'
      why: Subtracting a number means adding its opposite, and the opposite of a negative number is positive.
      simple: If someone takes away a debt of 7, you are 7 better off. So minus a minus becomes plus.
      hint: Look for two minus signs next to each other.
    zh-Hans:
      title: 负负得正
      body: 减去一个负数，等于加上它的相反数：<working>。
      why: 减去一个数就是加上它的相反数，而负数的相反数是正数。
      simple: 别人免去你 7 元的欠款，你就相当于多了 7 元。所以两个负号连在一起变成加号。
      hint: 找一找连在一起的两个负号。
    zh-Hant:
      title: 負負得正
      body: 減去一個負數，等於加上它的相反數：<working>。
      why: 減去一個數就是加上它的相反數，而負數的相反數是正數。
      simple: 別人說你欠的 7 元不用還了，你就等於多了 7 元。所以兩個負號連在一起變成加號。
      hint: 找一找連在一起的兩個負號。

  add_negative:
    example: 5 + (-9)
    en:
      title: Adding a negative is subtracting
      body: 'Replace each plus and minus pair with a minus: <working>.'
      why: Adding a negative number moves left on the number line, exactly as subtracting does.
      simple: Adding a debt leaves you with less. So plus a minus becomes minus.
      hint: Look for a plus sign followed by a minus sign.
    zh-Hans:
      title: 加负数就是做减法
      body: 把连在一起的加号和负号写成减号：<working>。
      why: 加上一个负数，在数轴上是向左移动，和做减法一样。
      simple: 多了一笔欠款，钱就变少了。所以加上负数就是减。
      hint: 找一找后面跟着负号的加号。
    zh-Hant:
      title: 加負數就是做減法
      body: 把連在一起的加號和負號寫成減號：<working>。
      why: 加上一個負數，在數線上是向左移動，和做減法一樣。
      simple: 多了一筆欠款，錢就變少了。所以加上負數就是減。
      hint: 找一找後面跟著負號的加號。

  combine_signs:
    example: 5 + (-9) - (-2)
    en:
      title: Tidy the signs
      body: Adding a negative is subtracting, and subtracting a negative is adding.
      why: Subtracting a number means adding its opposite, so two signs in a row can be written as one.
      simple: Two signs that are the same make a plus. Two different signs make a minus.
      hint: Where do two signs stand next to each other?
    zh-Hans:
      title: 化简符号
      body: 加上负数就是减，减去负数就是加。
      why: 减去一个数就是加上它的相反数，所以连在一起的两个符号可以写成一个。
      simple: 两个符号相同就写加号，不同就写减号。
      hint: 哪些地方有两个符号连在一起？
    zh-Hant:
      title: 化簡符號
      body: 加上負數就是減，減去負數就是加。
      why: 減去一個數就是加上它的相反數，所以連在一起的兩個符號可以寫成一個。
      simple: 兩個符號相同就寫加號，不同就寫減號。
      hint: 哪些地方有兩個符號連在一起？

  absolute_value:
    example: '|3 - 8| + 1'
    en:
      title: Take the absolute value
      body: 'The absolute value is the distance from $0$, so it is never negative: <working>.'
      why: A number and its opposite are the same distance from $0$ on the number line.
      simple: The bars ask how far the number is from zero. Direction does not matter.
      hint: How far is the number inside the bars from $0$?
    zh-Hans:
      title: 求绝对值
      body: 绝对值是到 $0$ 的距离，不会是负数：<working>。
      why: 在数轴上，一个数和它的相反数到 $0$ 的距离相等。
      simple: 绝对值只问这个数离零有多远，不管方向。
      hint: 绝对值符号里的数离 $0$ 有多远？
    zh-Hant:
      title: 求絕對值
      body: 絕對值是到 $0$ 的距離，不會是負數：<working>。
      why: 在數線上，一個數和它的相反數到 $0$ 的距離相等。
      simple: 絕對值只問這個數離零有多遠，不管方向。
      hint: 絕對值符號裡的數離 $0$ 有多遠？

  convert_percentage:
    example: 5 + 15% × 80
    en:
      title: Write the percentage as a decimal
      body: 'Divide by $100$, so <working>.'
      why: Per cent means out of one hundred.
      simple: Move the decimal point two places to the left and drop the % sign.
      hint: What does per cent mean?
    zh-Hans:
      title: 把百分数化成小数
      body: 除以 $100$，所以 <working>。
      why: 百分数表示一百份中的几份。
      simple: 把小数点向左移两位，再去掉百分号。
      hint: 百分号表示什么？
    zh-Hant:
      title: 把百分率化成小數
      body: 除以 $100$，所以 <working>。
      why: 百分率表示一百份中的幾份。
      simple: 把小數點向左移兩位，再去掉百分號。
      hint: 百分號表示什麼？

  add:
    example: 2 + 4
    en:
      title: Add
      body: 'Add the numbers: <working>.'
      why: Numbers can be added in any order. Addition comes after brackets, powers, multiplication and division.
      simple: Put the amounts together to get the total.
      hint: Start with the larger number and count on.
    zh-Hans:
      title: 相加
      body: 把这些数加起来：<working>。
      why: 加数的顺序不影响结果。加法排在括号、乘方和乘除之后。
      simple: 把几个数量合在一起，就得到总数。
      hint: 从较大的数开始往上加。
    zh-Hant:
      title: 相加
      body: 把這些數加起來：<working>。
      why: 加數的順序不影響結果。加法排在括號、乘方和乘除之後。
      simple: 把幾個數量合在一起，就得到總數。
      hint: 從較大的數開始往上加。

  subtract:
    example: 9 - 4
    en:
      title: Subtract
      body: 'Take the second number from the first: <working>.'
      why: Subtraction undoes addition, so adding the result back gives the number you started with.
      simple: Find what is left when you take one amount from the other.
      hint: What must you add to the second number to reach the first?
    zh-Hans:
      title: 相减
      body: 用第一个数减去第二个数：<working>。
      why: 减法是加法的逆运算，把差加回去就得到原来的数。
      simple: 从一个数量里拿走另一个，看看还剩多少。
      hint: 第二个数加上多少等于第一个数？
    zh-Hant:
      title: 相減
      body: 用第一個數減去第二個數：<working>。
      why: 減法是加法的逆運算，把差加回去就得到原來的數。
      simple: 從一個數量裡拿走另一個，看看還剩多少。
      hint: 第二個數加上多少等於第一個數？

  add_in_order:
    example: 8 - 3 + 6
    en:
      title: Work from left to right
      body: 'Add and subtract in order: <working>.'
      why: Addition and subtraction have equal priority, so they are done in the order they are written.
      simple: Keep a running total, like a score in a game.
      hint: Start with the first two numbers.
    zh-Hans:
      title: 从左到右计算
      body: 按顺序做加减：<working>。
      why: 加法和减法是同级运算，要按书写顺序计算。
      simple: 像记比分一样，一步一步算出当前的总数。
      hint: 先算最前面的两个数。
    zh-Hant:
      title: 從左到右計算
      body: 依序做加減：<working>。
      why: 只有加減時，要由左而右計算。
      simple: 像比賽計分一樣，一步一步算出目前的總數。
      hint: 先算最前面的兩個數。

  move_left:
    example: 2(8 - 11)
    en:
      title: Subtract
      body: 'Start at <start> and move <distance> to the left on the number line: <working>.'
      why: Subtracting a positive number always moves left on the number line, even below $0$.
      simple: 'Think of a thermometer: when the temperature falls it can go below zero.'
      hint: Will you end up above or below $0$?
    zh-Hans:
      title: 相减
      body: 在数轴上从 <start> 向左移动 <distance>，所以 <working>。
      why: 减去一个正数，在数轴上总是向左移动，可以越过 $0$。
      simple: 想想温度计：温度下降时，可能降到零下。
      hint: 结果会比 $0$ 大还是比 $0$ 小？
    zh-Hant:
      title: 相減
      body: 在數線上從 <start> 向左移動 <distance>，所以 <working>。
      why: 減去一個正數，在數線上總是向左移動，可以越過 $0$。
      simple: 想想溫度計：溫度下降時，可能降到零下。
      hint: 結果會比 $0$ 大還是比 $0$ 小？

  move_right:
    example: 2(-8 + 11)
    en:
      title: Add
      body: 'Start at <start> and move <distance> to the right on the number line: <working>.'
      why: Adding a positive number always moves right on the number line, wherever you start.
      simple: Think of a thermometer that starts below zero and then warms up.
      hint: Do you move far enough to pass $0$?
    zh-Hans:
      title: 相加
      body: 在数轴上从 <start> 向右移动 <distance>，所以 <working>。
      why: 不管从哪里出发，加上一个正数都是在数轴上向右移动。
      simple: 想想温度计从零下开始升温。
      hint: 移动的距离够不够越过 $0$？
    zh-Hant:
      title: 相加
      body: 在數線上從 <start> 向右移動 <distance>，所以 <working>。
      why: 不管從哪裡出發，加上一個正數都是在數線上向右移動。
      simple: 想想溫度計從零下開始升溫。
      hint: 移動的距離夠不夠越過 $0$？

  multiply:
    example: 4 × 7
    en:
      title: Multiply
      body: 'Multiply the numbers: <working>.'
      why: Multiplication is repeated addition, so it is done before adding or subtracting.
      simple: Count the total in several groups of the same size.
      hint: Which times table helps here?
    zh-Hans:
      title: 相乘
      body: 把这些数相乘：<working>。
      why: 乘法是相同加数的连加，所以要先于加减计算。
      simple: 有几组同样多的东西，求一共有多少。
      hint: 可以用哪一句乘法口诀？
    zh-Hant:
      title: 相乘
      body: 把這些數相乘：<working>。
      why: 乘法是相同加數的連加，所以要先於加減計算。
      simple: 有幾組同樣多的東西，求一共有多少。
      hint: 可以用九九乘法表的哪一個算式？

  multiply_by_zero:
    example: 99 × 0
    en:
      title: Multiply by zero
      body: 'Anything times $0$ is $0$, so <working>.'
      why: Zero groups of any amount contain nothing.
      simple: However many empty boxes you have, there is nothing in them.
      hint: Is one of the factors $0$?
    zh-Hans:
      title: 乘以零
      body: 任何数乘以 $0$ 都得 $0$，所以 <working>。
      why: 不管每组有多少，零组就是没有。
      simple: 空盒子再多，里面也没有东西。
      hint: 有没有一个因数是 $0$？
    zh-Hant:
      title: 乘以零
      body: 任何數乘以 $0$ 都得 $0$，所以 <working>。
      why: 不管每組有多少，零組就是沒有。
      simple: 空盒子再多，裡面也沒有東西。
      hint: 有沒有一個因數是 $0$？

  multiply_unlike_signs:
    example: 1 + 3(-5)
    en:
      title: Multiply
      body: 'An odd number of negative factors gives a negative product: <working>.'
      why: Each negative factor reverses the sign of the product once.
      simple: 'Multiply as if there were no signs. Then count the minus signs: an odd number means negative.'
      hint: Count the negative factors first.
    zh-Hans:
      title: 相乘
      body: 负因数有奇数个，积为负：<working>。
      why: 每乘一个负数，积的符号就改变一次。
      simple: 先不看符号直接相乘，再数负号：有奇数个，结果就是负的。
      hint: 先数一数有几个负因数。
    zh-Hant:
      title: 相乘
      body: 負因數有奇數個，積為負：<working>。
      why: 每乘一個負數，積的符號就改變一次。
      simple: 先不看符號直接相乘，再數負號：有奇數個，結果就是負的。
      hint: 先數一數有幾個負因數。

  multiply_negatives:
    example: 1 + (-2)(-7)
    en:
      title: Multiply
      body: 'A negative times a negative is positive: <working>.'
      why: Each negative factor reverses the sign of the product, so a pair of them restores it.
      simple: Turn round twice and you face the way you started. Minus signs cancel in pairs.
      hint: Count the negative factors first.
    zh-Hans:
      title: 相乘
      body: 负数乘以负数得正数：<working>。
      why: 每乘一个负数，积的符号就改变一次，改变两次又回到原来的符号。
      simple: 向后转两次，又面向原来的方向。负号两两抵消。
      hint: 先数一数有几个负因数。
    zh-Hant:
      title: 相乘
      body: 負數乘以負數得正數：<working>。
      why: 每乘一個負數，積的符號就改變一次，改變兩次又回到原來的符號。
      simple: 向後轉兩次，又面向原來的方向。負號兩兩抵銷。
      hint: 先數一數有幾個負因數。

  scale_division:
    example: 9 ÷ 0.045
    en:
      title: Make the divisor a whole number
      body: Multiply both numbers by <scale>.
      why: Multiplying both numbers of a division by the same amount does not change the result.
      simple: Move both decimal points the same number of places to the right.
      hint: How many places must the decimal point move?
    zh-Hans:
      title: 把除数化成整数
      body: 被除数和除数同时乘以 <scale>。
      why: 被除数和除数同时乘以一个不为零的数，商不变。
      simple: 把两个数的小数点向右移动相同的位数。
      hint: 小数点需要移动几位？
    zh-Hant:
      title: 把除數化成整數
      body: 被除數和除數同時乘以 <scale>。
      why: 被除數和除數同時乘以一個不為零的數，商不變。
      simple: 把兩個數的小數點向右移動相同的位數。
      hint: 小數點需要移動幾位？

  divide:
    example: 20 ÷ 4
    en:
      title: Divide
      body: 'Do the division: <working>.'
      why: Division undoes multiplication, so the result times the divisor gives the number you started with.
      simple: Ask how many times the second number fits into the first.
      hint: What times the divisor gives the first number?
    zh-Hans:
      title: 相除
      body: 做除法：<working>。
      why: 除法是乘法的逆运算，商乘以除数就得到被除数。
      simple: 想一想，第一个数里有几个第二个数。
      hint: 除数乘以多少等于被除数？
    zh-Hant:
      title: 相除
      body: 做除法：<working>。
      why: 除法是乘法的逆運算，商乘以除數就得到被除數。
      simple: 想一想，第一個數裡有幾個第二個數。
      hint: 除數乘以多少等於被除數？

  divide_unlike_signs:
    example: 1 + 56 ÷ (-8)
    en:
      title: Divide
      body: 'The signs are different, so the result is negative: <working>.'
      why: Division undoes multiplication, so it follows the same sign rules.
      simple: Divide as if there were no signs. One minus sign makes the result negative.
      hint: Are the two signs the same or different?
    zh-Hans:
      title: 相除
      body: 两数异号，商为负：<working>。
      why: 除法是乘法的逆运算，符号规则和乘法相同。
      simple: 先不看符号直接相除。只有一个负号，结果就是负的。
      hint: 两个数的符号相同还是不同？
    zh-Hant:
      title: 相除
      body: 兩數異號，商為負：<working>。
      why: 除法是乘法的逆運算，符號規則和乘法相同。
      simple: 先不看符號直接相除。只有一個負號，結果就是負的。
      hint: 兩個數的符號相同還是不同？

  divide_negatives:
    example: 1 + (-56) ÷ (-8)
    en:
      title: Divide
      body: 'Both numbers are negative, so the result is positive: <working>.'
      why: Division undoes multiplication, so it follows the same sign rules.
      simple: Divide as if there were no signs. The two minus signs cancel.
      hint: Are the two signs the same or different?
    zh-Hans:
      title: 相除
      body: 两数都是负数，商为正：<working>。
      why: 除法是乘法的逆运算，符号规则和乘法相同。
      simple: 先不看符号直接相除，两个负号互相抵消。
      hint: 两个数的符号相同还是不同？
    zh-Hant:
      title: 相除
      body: 兩數都是負數，商為正：<working>。
      why: 除法是乘法的逆運算，符號規則和乘法相同。
      simple: 先不看符號直接相除，兩個負號互相抵銷。
      hint: 兩個數的符號相同還是不同？

  divide_by_zero:
    example: 7 ÷ (4 - 4)
    en:
      title: Division by zero
      body: This divides by $0$, so it is undefined.
      why: Dividing by $0$ asks which number times $0$ gives the number being divided. No single number does.
      simple: You cannot share something between zero people, so there is no answer.
      hint: What are you dividing by?
    zh-Hans:
      title: 除数为零
      body: 这里的除数是 $0$，所以式子无意义。
      why: 除以 $0$ 就是问哪个数乘以 $0$ 等于被除数，而这个问题没有唯一的答案。
      simple: 东西没办法分给零个人，所以没有答案。
      hint: 看看除数是多少。
    zh-Hant:
      title: 除數為零
      body: 這裡的除數是 $0$，所以式子無意義。
      why: 除以 $0$ 就是問哪個數乘以 $0$ 等於被除數，而這個問題沒有唯一的答案。
      simple: 東西沒辦法分給零個人，所以沒有答案。
      hint: 看看除數是多少。

  special_angle:
    example: 2 sin 30° + 1
    en:
      title: Use the exact value
      body: 'This is one of the special angles: <working>.'
      why: These values come from half an equilateral triangle, half a square and the symmetry of the unit circle.
      simple: A few angles have neat values that are worth learning by heart.
      hint: Recall the table for $0^{\circ}$, $30^{\circ}$, $45^{\circ}$, $60^{\circ}$ and $90^{\circ}$.
    zh-Hans:
      title: 代入特殊角的值
      body: 这是一个特殊角：<working>。
      why: 这些值来自等边三角形的一半、正方形的一半和单位圆的对称性。
      simple: 有几个角的三角函数值很简洁，值得记住。
      hint: 回想 $0^{\circ}$、$30^{\circ}$、$45^{\circ}$、$60^{\circ}$ 和 $90^{\circ}$ 的三角函数值。
    zh-Hant:
      title: 代入特殊角的值
      body: 這是一個特殊角：<working>。
      why: 這些值來自正三角形的一半、正方形的一半和單位圓的對稱性。
      simple: 有幾個角的三角函數值很簡潔，值得記住。
      hint: 回想 $0^{\circ}$、$30^{\circ}$、$45^{\circ}$、$60^{\circ}$ 和 $90^{\circ}$ 的三角函數值。
