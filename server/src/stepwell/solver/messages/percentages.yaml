rules:
  write_as_number:
    example: What is 15% of 80?
    en:
      title: Write the percentage as a number
      body: “Per cent” means “out of $100$”, so remove the sign from <rate> and divide by $100$.
      why: A percentage counts hundredths. As a decimal or a fraction, it can be multiplied and divided like any other number.
      simple: Replace the percent sign with “divided by $100$”.
      hint: What does “per cent” mean?
    zh-Hans:
      title: 去掉百分号
      body: 百分号表示“除以 $100$”，把 <rate> 化成小数或分数。
      why: 百分数表示有多少个百分之一。化成小数或分数后，就能直接做乘法或除法。
      simple: 把百分号换成“除以 $100$”。
      hint: 百分号表示什么意思？
    zh-Hant:
      title: 去掉百分號
      body: 百分號表示「除以 $100$」，把 <rate> 化成小數或分數。
      why: 百分率表示有多少個百分之一。化成小數或分數後，就能直接做乘法或除法。
      simple: 把百分號換成「除以 $100$」。
      hint: 百分號表示什麼意思？
  multiply_whole:
    example: What is 15% of 80?
    en:
      title: Multiply by the whole
      body: “Of” means multiply, so work out <number> times <whole>.
      why: Taking a fraction of an amount is multiplying by it, just as half of $10$ is $\frac{1}{2} \times 10$.
      simple: Multiply the whole amount by the percentage, written as a number.
      hint: Which operation does “of” stand for?
    zh-Hans:
      title: 用乘法求部分
      body: 求一个数的百分之几用乘法，计算 <number> 乘 <whole>。
      why: 求一个数的几分之几用乘法，例如 $10$ 的一半是 $\frac{1}{2} \times 10$。
      simple: 把百分数化成小数，再与总量相乘。
      hint: 求一个数的百分之几，要用哪一种运算？
    zh-Hant:
      title: 用乘法求部分
      body: 求一個數的百分之幾用乘法，計算 <number> 乘以 <whole>。
      why: 求一個數的幾分之幾用乘法，例如 $10$ 的一半是 $\frac{1}{2} \times 10$。
      simple: 把百分率化成小數，再與總量相乘。
      hint: 求一個數的百分之幾，要用哪一種運算？
  write_equation:
    example: 84 is 35% of what number?
    en:
      title: Write an equation
      body: Call the unknown whole $x$. The question says that <rate> of $x$ is <part>.
      why: The part always equals the percentage times the whole, whichever of the three is unknown.
      simple: 'Turn the sentence into maths: “of” is times, and “is” is equals.'
      hint: Is the number that you are given the part or the whole?
    zh-Hans:
      title: 列方程
      body: 设这个数为 $x$。根据题意，$x$ 的 <rate> 是 <part>。
      why: 无论哪一个量未知，部分总是等于总量乘百分数。
      simple: 把句子写成算式：“的”是乘法，“是”就是等号。
      hint: 已知的数是部分，还是总量？
    zh-Hant:
      title: 列方程式
      body: 設這個數為 $x$。根據題意，$x$ 的 <rate> 是 <part>。
      why: 無論哪一個量未知，部分總是等於總量乘以百分率。
      simple: 把句子寫成算式：「的」是乘法，「是」就是等號。
      hint: 已知的數是部分，還是總量？
  divide_both_sides:
    example: 84 is 35% of what number?
    en:
      title: Divide to find $x$
      body: Divide both sides by <divisor>.
      why: Division undoes multiplication, and doing it to both sides keeps them equal.
      simple: Undo the multiplication by dividing.
      hint: What has $x$ been multiplied by?
    zh-Hans:
      title: 用除法求 $x$
      body: 等号两边同时除以 <divisor>。
      why: 除法是乘法的逆运算，两边同时除以同一个数，等式仍然成立。
      simple: 用除法把 $x$ 前面的数消掉。
      hint: $x$ 的系数是多少？
    zh-Hant:
      title: 用除法求 $x$
      body: 等號兩邊同時除以 <divisor>。
      why: 除法是乘法的逆運算，兩邊同時除以同一個數，等式仍然成立。
      simple: 用除法把 $x$ 前面的數消掉。
      hint: $x$ 的係數是多少？
  write_share:
    example: What percent of 260 is 78?
    en:
      title: Write the part over the whole
      body: We are comparing <part> with <whole>, so <whole> is the whole and goes underneath.
      why: A percentage says what share of the whole a part is, and a fraction shows that share.
      simple: Make a fraction, with the number after “of” on the bottom.
      hint: Which of the two numbers counts as $100\%$?
    zh-Hans:
      title: 用部分除以总量
      body: 拿 <part> 与 <whole> 比较，<whole> 是总量，写在分母上。
      why: 百分数表示部分占总量的多少，可以先用分数表示。
      simple: 先写成分数，总量作分母。
      hint: 哪一个数相当于 $100\%$？
    zh-Hant:
      title: 用部分除以總量
      body: 拿 <part> 與 <whole> 比較，<whole> 是總量，寫在分母上。
      why: 百分率表示部分占總量的多少，可以先用分數表示。
      simple: 先寫成分數，總量當分母。
      hint: 哪一個數相當於 $100\%$？
  write_as_percentage:
    example: Write 0.17 as a percentage
    en:
      title: Write it as a percentage
      body: Multiply <number> by $100$ and add the percent sign.
      why: $100\%$ equals $1$, so multiplying by it changes how the number is written, not its value.
      simple: Count how many hundredths there are. For a decimal, move the point two places to the right.
      hint: How many hundredths is this number?
    zh-Hans:
      title: 化成百分数
      body: 把 <number> 乘 $100$，再加上百分号。
      why: $100\%$ 等于 $1$，乘上它只改变写法，不改变大小。
      simple: 看看有多少个百分之一。如果是小数，就把小数点向右移动两位。
      hint: 这个数里有多少个百分之一？
    zh-Hant:
      title: 化成百分率
      body: 把 <number> 乘以 $100$，再加上百分號。
      why: $100\%$ 等於 $1$，乘上它只改變寫法，不改變大小。
      simple: 看看有多少個百分之一。如果是小數，就把小數點向右移動兩位。
      hint: 這個數裡有多少個百分之一？
  write_over_hundred:
    example: Write 35% as a fraction
    en:
      title: Write it over $100$
      body: “Per cent” means “out of $100$”, so write <number> over $100$.
      why: A percentage is a fraction whose denominator is always $100$.
      simple: Swap the percent sign for a denominator of $100$.
      hint: What does “per cent” mean?
    zh-Hans:
      title: 写成分母是 $100$ 的分数
      body: 百分号表示“除以 $100$”，用 <number> 作分子，$100$ 作分母。
      why: 百分数就是分母为 $100$ 的分数。
      simple: 去掉百分号，在下面写上分母 $100$。
      hint: 百分号表示什么意思？
    zh-Hant:
      title: 寫成分母是 $100$ 的分數
      body: 百分號表示「除以 $100$」，用 <number> 當分子，$100$ 當分母。
      why: 百分率就是分母為 $100$ 的分數。
      simple: 去掉百分號，在下面寫上分母 $100$。
      hint: 百分號表示什麼意思？
  divide_by_hundred:
    example: Write 9% as a decimal
    en:
      title: Divide by $100$
      body: Move the decimal point of <number> two places to the left.
      why: Dividing by $100$ makes every digit worth one hundredth of what it was.
      simple: Move the point two places left, and fill any gap with a zero.
      hint: Which way does the point move when you divide by $100$?
    zh-Hans:
      title: 除以 $100$
      body: 把 <number> 的小数点向左移动两位。
      why: 除以 $100$ 后，每个数字所表示的值都变成原来的百分之一。
      simple: 小数点向左移两位，位数不够就补 $0$。
      hint: 除以 $100$ 时，小数点向哪边移动？
    zh-Hant:
      title: 除以 $100$
      body: 把 <number> 的小數點向左移動兩位。
      why: 除以 $100$ 後，每個數字所表示的值都變成原來的百分之一。
      simple: 小數點向左移兩位，位數不夠就補 $0$。
      hint: 除以 $100$ 時，小數點向哪邊移動？
  write_proportion:
    example: Solve using proportions. What is 65% of 180?
    en:
      title: Write a proportion
      body: The part over the whole equals the percentage over $100$. Call the unknown $x$.
      why: 'Both fractions describe the same share: one in real amounts, and one out of $100$.'
      simple: Put the part over the whole, and the percentage over $100$.
      hint: 'Which is missing: the part, the whole or the percentage?'
    zh-Hans:
      title: 列比例式
      body: 部分与总量的比，等于百分号前的数与 $100$ 的比。设未知数为 $x$。
      why: 两个分数表示同样的比：一个用实际数量，一个以 $100$ 为总量。
      simple: 一边写部分除以总量，另一边写百分号前的数除以 $100$。
      hint: 未知的是部分、总量，还是百分数？
    zh-Hant:
      title: 列比例式
      body: 部分與總量的比，等於百分號前的數與 $100$ 的比。設未知數為 $x$。
      why: 兩個分數表示同樣的比：一個用實際數量，一個以 $100$ 為總量。
      simple: 一邊寫部分除以總量，另一邊寫百分號前的數除以 $100$。
      hint: 未知的是部分、總量，還是百分率？
  cross_multiply:
    example: Solve using proportions. What is 65% of 180?
    en:
      title: Cross-multiply
      body: Multiply each numerator by the other denominator. Both products equal <product>.
      why: This multiplies both sides by both denominators, which clears the fractions.
      simple: Multiply along each diagonal, and set the two results equal.
      hint: How can you get rid of both denominators?
    zh-Hans:
      title: 交叉相乘
      body: 用每个分子乘另一边的分母，两个乘积都等于 <product>。
      why: 这相当于两边同时乘两个分母，从而去掉分母。
      simple: 沿两条对角线分别相乘，两个结果相等。
      hint: 怎样同时去掉两个分母？
    zh-Hant:
      title: 交叉相乘
      body: 用每個分子乘以另一邊的分母，兩個乘積都等於 <product>。
      why: 這相當於兩邊同時乘以兩個分母，就能去掉分母。
      simple: 沿兩條對角線分別相乘，兩個結果相等。
      hint: 如何同時去掉兩個分母？
  add_increase:
    example: Increase 80 by 15%
    en:
      title: Add the increase
      body: Add the increase, <change>, to the original <original>.
      why: The new amount is the whole original amount plus the extra part.
      simple: You have found the extra bit. Now add it on.
      hint: Should the answer be larger or smaller than the original?
    zh-Hans:
      title: 加上增加的部分
      body: 在原来的 <original> 上加上增加的 <change>。
      why: 增加后的量等于原来的量加上增加的部分。
      simple: 已经算出多了多少，把它加上去。
      hint: 答案应该比原来大，还是比原来小？
    zh-Hant:
      title: 加上增加的部分
      body: 在原來的 <original> 上加上增加的 <change>。
      why: 增加後的量等於原來的量加上增加的部分。
      simple: 已經算出多了多少，把它加上去。
      hint: 答案應該比原來大，還是比原來小？
  subtract_decrease:
    example: Decrease 80 by 15%
    en:
      title: Subtract the decrease
      body: Take the decrease, <change>, away from the original <original>.
      why: The new amount is what is left of the original after the part is removed.
      simple: You have found how much comes off. Now take it away.
      hint: Should the answer be larger or smaller than the original?
    zh-Hans:
      title: 减去减少的部分
      body: 从原来的 <original> 中减去减少的 <change>。
      why: 减少后的量等于原来的量减去减少的部分。
      simple: 已经算出少了多少，把它减掉。
      hint: 答案应该比原来大，还是比原来小？
    zh-Hant:
      title: 減去減少的部分
      body: 從原來的 <original> 中減去減少的 <change>。
      why: 減少後的量等於原來的量減去減少的部分。
      simple: 已經算出少了多少，把它減掉。
      hint: 答案應該比原來大，還是比原來小？
  find_change:
    example: Find the percentage increase from 40 to 50
    en:
      title: Find the size of the change
      body: Going from <original> to <result> is a change of <change>.
      why: A percentage change measures the difference between the two amounts, not the new amount itself.
      simple: Subtract the smaller amount from the larger one.
      hint: By how much did the amount change?
    zh-Hans:
      title: 求变化量
      body: 从 <original> 到 <result>，相差 <change>。
      why: 增减百分之几，比较的是两个量的差，而不是变化后的量。
      simple: 用较大的数减去较小的数。
      hint: 这个量变化了多少？
    zh-Hant:
      title: 求變化量
      body: 從 <original> 到 <result>，相差 <change>。
      why: 增減百分之幾，比較的是兩個量的差，而不是變化後的量。
      simple: 用較大的數減去較小的數。
      hint: 這個量變化了多少？
  compare_with_original:
    example: Find the percentage increase from 40 to 50
    en:
      title: Compare it with the original
      body: Write the change, <change>, as a fraction of the original amount, <original>.
      why: A change is always measured against the starting amount, which counts as $100\%$.
      simple: Divide by the number that you started with, not the one that you ended with.
      hint: Which amount came first?
    zh-Hans:
      title: 与原来的量比较
      body: 用变化量 <change> 除以原来的量 <original>。
      why: 变化总是以原来的量为基准，原来的量相当于 $100\%$。
      simple: 要除以变化前的数，而不是变化后的数。
      hint: 哪一个是原来的量？
    zh-Hant:
      title: 與原來的量比較
      body: 用變化量 <change> 除以原來的量 <original>。
      why: 變化總是以原來的量為基準，原來的量相當於 $100\%$。
      simple: 要除以變化前的數，而不是變化後的數。
      hint: 哪一個是原來的量？
phrases:
  check_share:
    en: Dividing the part by the whole gives the percentage.
    zh-Hans: 用部分除以总量，正好得到这个百分数。
    zh-Hant: 用部分除以總量，正好得到這個百分率。
  check_change:
    en: Applying the percentage to the original amount in one step gives the new amount.
    zh-Hans: 用原来的量直接乘变化后的百分数，正好得到变化后的量。
    zh-Hant: 用原來的量直接乘以變化後的百分率，正好得到變化後的量。
  increase_answer:
    en: <rate> increase
    zh-Hans: 增加 <rate>
    zh-Hant: 增加 <rate>
  decrease_answer:
    en: <rate> decrease
    zh-Hans: 减少 <rate>
    zh-Hant: 減少 <rate>
  bar_alt:
    en: A number line on which <whole> is 100% and <part> is <rate>.
    zh-Hans: 数轴上，<whole> 对应 100%，<part> 对应 <rate>。
    zh-Hant: 數線上，<whole> 對應 100%，<part> 對應 <rate>。
