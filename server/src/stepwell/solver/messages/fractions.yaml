rules:
  write_division:
    example: 2 ÷ 3
    en:
      title: Write the division as a fraction
      body: What is being divided goes on top, and the divisor goes underneath.
      why: A fraction bar is another way to write a division sign.
      simple: Two cakes shared by three people is two thirds of a cake each.
      hint: Which part goes on top?
    zh-Hans:
      title: 把除法写成分数
      body: 被除数作分子，除数作分母。
      why: 分数线是除号的另一种写法。
      simple: 两个蛋糕分给三个人，每人得到三分之二个。
      hint: 哪一部分写在分数线上面？
    zh-Hant:
      title: 把除法寫成分數
      body: 被除數當分子，除數當分母。
      why: 分數線是除號的另一種寫法。
      simple: 兩個蛋糕分給三個人，每人得到三分之二個。
      hint: 哪一部分寫在分數線上面？

  convert_mixed_number:
    example: 2 1/3 + 1 3/4
    en:
      title: Change to improper fractions
      body: 'Multiply the whole number by the denominator and add the numerator: <working>. The denominator stays the same.'
      why: Each whole contains as many equal parts as the denominator says.
      simple: Cut the whole pizzas into slices too, then count all the slices.
      hint: How many parts are there in the wholes?
    zh-Hans:
      title: 把带分数化成假分数
      body: 整数部分乘以分母，再加上分子：<working>。分母不变。
      why: 分母是几，每一个整体就包含几等份。
      simple: 把整个的披萨也切成小块，再数一共有几块。
      hint: 整数部分一共包含多少份？
    zh-Hant:
      title: 把帶分數化成假分數
      body: 整數部分乘以分母，再加上分子：<working>。分母不變。
      why: 分母是幾，每一個整體就包含幾等份。
      simple: 把整個的披薩也切成小塊，再數一共有幾塊。
      hint: 整數部分一共包含多少份？

  use_decimals:
    example: 1/2 + 6.5
    en:
      title: Use decimals throughout
      body: 'Divide the numerator by the denominator: <working>.'
      why: A fraction and its decimal are the same number, and numbers in one notation are easier to combine.
      simple: Make both numbers look alike before you calculate.
      hint: Can the fraction be written as an exact decimal?
    zh-Hans:
      title: 统一化成小数
      body: 用分子除以分母：<working>。
      why: 分数和它化成的小数是同一个数，写法统一后更容易计算。
      simple: 先把两个数写成同一种形式，再计算。
      hint: 这个分数能化成有限小数吗？
    zh-Hant:
      title: 統一化成小數
      body: 用分子除以分母：<working>。
      why: 分數和它化成的小數是同一個數，寫法統一後更容易計算。
      simple: 先把兩個數寫成同一種形式，再計算。
      hint: 這個分數能化成有限小數嗎？

  use_fractions:
    example: 1/3 + 0.5
    en:
      title: Write the decimal as a fraction
      body: 'Fractions keep the answer exact: <working>.'
      why: A decimal is a number of tenths, hundredths and so on, so it can be written as a fraction.
      simple: 'Read the decimal aloud: 0.5 is five tenths, which is one half.'
      hint: What is the place value of the last digit?
    zh-Hans:
      title: 把小数化成分数
      body: 用分数计算，结果才精确：<working>。
      why: 小数表示十分之几、百分之几等，所以可以写成分数。
      simple: 读一读这个小数：0.5 是十分之五，也就是二分之一。
      hint: 最后一个数字在哪一位上？
    zh-Hant:
      title: 把小數化成分數
      body: 用分數計算，結果才精確：<working>。
      why: 小數表示十分之幾、百分之幾等，所以可以寫成分數。
      simple: 讀一讀這個小數：0.5 是十分之五，也就是二分之一。
      hint: 最後一個數字在哪一位上？

  reduce:
    example: Simplify 69/120
    en:
      title: Simplify the fraction
      body: Divide the top and the bottom by their common factor <factor>.
      why: Dividing the numerator and the denominator by the same non-zero amount keeps the value of a fraction.
      simple: 'Two quarters of a pizza is the same amount as one half: fewer slices, but bigger ones.'
      hint: What divides exactly into both the top and the bottom?
    zh-Hans:
      title: 约分
      body: 分子和分母同时除以 <factor>。
      why: 分子和分母同时除以一个不为零的数，分数的值不变。
      simple: 四分之二个披萨和二分之一个一样多：块数少了，每块变大了。
      hint: 什么能同时整除分子和分母？
    zh-Hant:
      title: 約分
      body: 分子和分母同時除以 <factor>。
      why: 分子和分母同時除以一個不為零的數，分數的值不變。
      simple: 四分之二個披薩和二分之一個一樣多：塊數少了，每塊變大了。
      hint: 什麼能同時整除分子和分母？

  move_sign:
    example: Simplify 3/(-4)
    en:
      title: Sort out the sign
      body: 'One minus sign makes a fraction negative, and two cancel: <working>.'
      why: A fraction is a division, so it follows the sign rules of division.
      simple: It does not matter whether a minus sign is on top, underneath or in front. In front is neatest.
      hint: How many minus signs does the fraction have?
    zh-Hans:
      title: 确定符号
      body: 有一个负号时分数为负，两个负号互相抵消：<working>。
      why: 分数就是除法，符号规则和除法相同。
      simple: 负号写在分子、分母或分数前面都一样，写在前面最整齐。
      hint: 这个分数里有几个负号？
    zh-Hant:
      title: 確定符號
      body: 有一個負號時分數為負，兩個負號互相抵銷：<working>。
      why: 分數就是除法，符號規則和除法相同。
      simple: 負號寫在分子、分母或分數前面都一樣，寫在前面最整齊。
      hint: 這個分數裡有幾個負號？

  multiply:
    example: 1/3 × 2/5
    en:
      title: Multiply the fractions
      body: 'Multiply the numerators together and the denominators together: <working>.'
      why: Taking a fraction of a fraction splits every part again, so both the parts you have and the parts in a whole are multiplied.
      simple: Top times top, bottom times bottom. A whole number has 1 underneath.
      hint: You do not need a common denominator to multiply.
    zh-Hans:
      title: 分数相乘
      body: 分子乘分子，分母乘分母：<working>。
      why: 求一个分数的几分之几，就是把每一份再平均分，所以取的份数和总份数都要相乘。
      simple: 上面乘上面，下面乘下面。整数的分母看作 1。
      hint: 分数相乘不需要通分。
    zh-Hant:
      title: 分數相乘
      body: 分子乘分子，分母乘分母：<working>。
      why: 求一個分數的幾分之幾，就是把每一份再平分，所以取的份數和總份數都要相乘。
      simple: 上面乘上面，下面乘下面。整數的分母看成 1。
      hint: 分數相乘不需要通分。

  multiply_by_reciprocal:
    example: 3/4 ÷ 9/10
    en:
      title: Multiply by the reciprocal
      body: Dividing by <divisor> is the same as multiplying by <reciprocal>.
      why: A number times its reciprocal is $1$, so multiplying by the reciprocal undoes multiplying by the number.
      simple: Keep the first fraction, change ÷ to ×, and flip the second.
      hint: What do you get if you turn the divisor upside down?
    zh-Hans:
      title: 乘以倒数
      body: 除以 <divisor>，等于乘以 <reciprocal>。
      why: 一个数和它的倒数相乘得 $1$，所以乘以倒数和除以这个数的效果相同。
      simple: 第一个分数不变，除号变乘号，第二个分数上下颠倒。
      hint: 把除数上下颠倒会得到什么？
    zh-Hant:
      title: 乘以倒數
      body: 除以 <divisor>，等於乘以 <reciprocal>。
      why: 一個數和它的倒數相乘得 $1$，所以乘以倒數和除以這個數的效果相同。
      simple: 第一個分數不變，除號變乘號，第二個分數上下顛倒。
      hint: 把除數上下顛倒會得到什麼？

  rewrite_complex:
    example: (2/3)/(5/7)
    en:
      title: Write the big fraction as a division
      body: The main fraction bar means divide the top by the bottom.
      why: A fraction bar is another way to write a division sign.
      simple: Fractions inside a fraction are easier to handle side by side.
      hint: Which is the main fraction bar?
    zh-Hans:
      title: 把繁分数写成除法
      body: 主分数线表示用上面的部分除以下面的部分。
      why: 分数线是除号的另一种写法。
      simple: 分数里还有分数时，并排写更容易计算。
      hint: 哪一条是主分数线？
    zh-Hant:
      title: 把繁分數寫成除法
      body: 主分數線表示用上面的部分除以下面的部分。
      why: 分數線是除號的另一種寫法。
      simple: 分數裡還有分數時，並排寫更容易計算。
      hint: 哪一條是主分數線？

  common_denominator:
    example: 1/2 + 1/7
    en:
      title: Use a common denominator
      body: The lowest common denominator is <denominator>. Multiply the top and bottom of each fraction by the factor its denominator is missing.
      why: Only parts of the same size can be added or subtracted. Multiplying the top and bottom by the same amount keeps a fraction's value.
      simple: Cut everything into slices of the same size so that you can count them together.
      hint: What is the smallest thing that every denominator divides into?
    zh-Hans:
      title: 通分
      body: 公分母取 <denominator>。每个分数的分母缺少什么因数，分子和分母就同时乘以它。
      why: 只有大小相同的份才能直接加减。分子和分母同时乘以一个不为零的数，分数的值不变。
      simple: 先切成一样大的小块，才能放在一起数。
      hint: 各个分母的最小公倍数是什么？
    zh-Hant:
      title: 通分
      body: 公分母取 <denominator>。把每個分數擴分：分母缺少什麼因數，分子和分母就同乘它。
      why: 只有大小相同的份才能直接加減。分子和分母同時乘以一個不為零的數，分數的值不變。
      simple: 先切成一樣大的小塊，才能放在一起數。
      hint: 各個分母的最小公倍數是什麼？

  join_numerators:
    example: x/2 + x/3
    en:
      title: Write as one fraction
      body: The denominators are the same, so put the numerators over one denominator.
      why: Dividing each term by the same amount is the same as dividing their total by it.
      simple: The slices are the same size, so only the tops need adding or subtracting.
      hint: A minus sign in front of a fraction applies to its whole numerator.
    zh-Hans:
      title: 写成一个分数
      body: 分母相同，分母不变，把分子相加减。
      why: 每一项分别除以同一个数，等于它们的和除以这个数。
      simple: 每一份一样大，只需要把上面的部分相加减。
      hint: 分数前面的减号管的是整个分子。
    zh-Hant:
      title: 寫成一個分數
      body: 分母相同，分母不變，把分子相加減。
      why: 每一項分別除以同一個數，等於它們的和除以這個數。
      simple: 每一份一樣大，只需要把上面的部分相加減。
      hint: 分數前面的減號作用在整個分子上。

  add_numerators:
    example: 3/10 + 1/10
    en:
      title: Combine the numerators
      body: Work out <working> and keep the denominator <denominator>.
      why: The denominator gives the size of the parts and the numerator counts them, so only the count changes.
      simple: 3 tenths and 1 tenth make 4 tenths, just as 3 apples and 1 apple make 4 apples.
      hint: The denominator does not change.
    zh-Hans:
      title: 分子相加减
      body: 计算 <working>，分母 <denominator> 不变。
      why: 分母表示每份的大小，分子表示份数，所以只有份数改变。
      simple: 3 个十分之一加 1 个十分之一是 4 个十分之一，就像 3 个苹果加 1 个苹果是 4 个苹果。
      hint: 分母保持不变。
    zh-Hant:
      title: 分子相加減
      body: 計算 <working>，分母 <denominator> 不變。
      why: 分母表示每份的大小，分子表示份數，所以只有份數改變。
      simple: 3 個十分之一加 1 個十分之一是 4 個十分之一，就像 3 個蘋果加 1 個蘋果是 4 個蘋果。
      hint: 分母保持不變。
