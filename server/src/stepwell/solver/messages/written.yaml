rules:
  same_signs:
    example: -3 - 5
    en:
      title: Both numbers are negative
      body: Add their sizes and keep the minus sign.
      why: Both moves go left on the number line, so their distances add up.
      simple: Owing 3 and then owing 5 more means owing 8.
      hint: Do the two moves go the same way?
    zh-Hans:
      title: 两个数都是负数
      body: 把绝对值相加，结果取负号。
      why: 在数轴上两次都向左移动，所以距离相加。
      simple: 先欠 3 元，又欠 5 元，一共欠 8 元。
      hint: 两次移动的方向相同吗？
    zh-Hant:
      title: 兩個數都是負數
      body: 把絕對值相加，結果取負號。
      why: 在數線上兩次都向左移動，所以距離相加。
      simple: 先欠 3 元，又欠 5 元，一共欠 8 元。
      hint: 兩次移動的方向相同嗎？

  different_signs:
    example: 7 - 12
    en:
      title: The signs are different
      body: <larger> is further from $0$ than <smaller>, so the answer takes its sign. Subtract the smaller size from the larger.
      why: The two moves go in opposite directions on the number line, so the longer one decides where you end up.
      simple: 'It is a tug of war: the bigger side wins, by the difference.'
      hint: Which number is further from $0$?
    zh-Hans:
      title: 两个数异号
      body: <larger> 的绝对值比 <smaller> 大，所以结果取它的符号，再用较大的绝对值减去较小的。
      why: 在数轴上两次移动的方向相反，较长的一次决定最后落在哪一边。
      simple: 就像拔河：力气大的一边赢，赢的就是两边的差。
      hint: 哪个数离 $0$ 更远？
    zh-Hant:
      title: 兩個數異號
      body: <larger> 的絕對值比 <smaller> 大，所以結果取它的符號，再用較大的絕對值減去較小的。
      why: 在數線上兩次移動的方向相反，較長的一次決定最後落在哪一邊。
      simple: 就像拔河：力氣大的一邊贏，贏的就是兩邊的差。
      hint: 哪個數離 $0$ 更遠？

  add_column:
    example: 47 + 38
    en:
      title: Add the <column>
      body: <incoming>Write <digit> in this column<outgoing>.
      why: Digits in the same column have the same place value. Ten in one column make one in the next.
      simple: Line the numbers up and add one column at a time, from the right.
      hint: Is the column total 10 or more?
    zh-Hans:
      title: <column>相加
      body: <incoming>这一位写 <digit><outgoing>。
      why: 同一位上的数字单位相同，满十就向前一位进一。
      simple: 把各位对齐，从右往左一位一位地加。
      hint: 这一位的和满十了吗？
    zh-Hant:
      title: <column>相加
      body: <incoming>這一位寫 <digit><outgoing>。
      why: 同一位上的數字單位相同，滿十就向前一位進一。
      simple: 把各位對齊，從右往左一位一位地加。
      hint: 這一位的和滿十了嗎？

  subtract_column:
    example: 81 - 39
    en:
      title: Subtract the <column>
      body: <incoming><outgoing>This column gives <digit>.
      why: One in any column is worth ten in the column to its right, so exchanging does not change the number.
      simple: Line the numbers up and subtract from the right. If the top digit is too small, swap one from next door for ten.
      hint: Is the top digit big enough?
    zh-Hans:
      title: <column>相减
      body: <incoming><outgoing>这一位得 <digit>。
      why: 前一位的一等于这一位的十，所以借位不会改变原来的数。
      simple: 把各位对齐，从右往左减。不够减就向前一位借一当十。
      hint: 上面的数字够减吗？
    zh-Hant:
      title: <column>相減
      body: <incoming><outgoing>這一位得 <digit>。
      why: 前一位的一等於這一位的十，所以借位不會改變原來的數。
      simple: 把各位對齊，從右往左減。不夠減就向前一位借一當十。
      hint: 上面的數字夠減嗎？

  read_columns:
    example: 47 + 38
    en:
      title: Read off the answer
      body: Put the digits together, each in its own column.
      why: Each digit keeps the place value of the column that it came from.
      simple: Read the bottom row from left to right.
      hint: Estimate to see whether the answer is sensible.
    zh-Hans:
      title: 写出结果
      body: 把各位上的数字按位置写在一起。
      why: 每个数字的位值和它所在的那一位相同。
      simple: 从左到右读出最下面的数。
      hint: 估算一下，看看结果是否合理。
    zh-Hant:
      title: 寫出結果
      body: 把各位上的數字依位值寫在一起。
      why: 每個數字的位值和它所在的那一位相同。
      simple: 從左到右讀出最下面的數。
      hint: 估算一下，看看結果是否合理。

  negative_result:
    example: 13 × (-5)
    en:
      title: Decide the sign
      body: One number is negative and the other is positive, so the answer is negative.
      why: When you multiply or divide, each negative number reverses the sign once.
      simple: Different signs give a minus.
      hint: Are the two signs the same or different?
    zh-Hans:
      title: 确定符号
      body: 两个数一正一负，所以结果是负数。
      why: 做乘除时，每有一个负数，符号就改变一次。
      simple: 异号得负。
      hint: 两个数的符号相同还是不同？
    zh-Hant:
      title: 確定符號
      body: 兩個數一正一負，所以結果是負數。
      why: 做乘除時，每有一個負數，符號就改變一次。
      simple: 異號得負。
      hint: 兩個數的符號相同還是不同？

  positive_result:
    example: (-13) × (-5)
    en:
      title: Decide the sign
      body: Both numbers are negative, so the answer is positive.
      why: When you multiply or divide, each negative number reverses the sign, so two of them restore it.
      simple: The same signs give a plus.
      hint: Are the two signs the same or different?
    zh-Hans:
      title: 确定符号
      body: 两个数都是负数，所以结果是正数。
      why: 做乘除时，每有一个负数，符号就改变一次，改变两次又回到正号。
      simple: 同号得正。
      hint: 两个数的符号相同还是不同？
    zh-Hant:
      title: 確定符號
      body: 兩個數都是負數，所以結果是正數。
      why: 做乘除時，每有一個負數，符號就改變一次，改變兩次又回到正號。
      simple: 同號得正。
      hint: 兩個數的符號相同還是不同？

  multiply_by_ten:
    example: 0.563 × 100
    en:
      title: Move the decimal point
      body: Move the point one place to the right for each zero in <factor>.
      why: Multiplying by $10$ makes every digit worth ten times as much.
      simple: The digits stay the same. Fill any empty places with zeros.
      hint: Count the zeros.
    zh-Hans:
      title: 移动小数点
      body: <factor> 里有几个零，小数点就向右移动几位。
      why: 乘以 $10$，每个数字表示的值都变成原来的十倍。
      simple: 数字不变，空出的位置补零。
      hint: 数一数有几个零。
    zh-Hant:
      title: 移動小數點
      body: <factor> 裡有幾個零，小數點就向右移動幾位。
      why: 乘以 $10$，每個數字表示的值都變成原來的十倍。
      simple: 數字不變，空出的位置補零。
      hint: 數一數有幾個零。

  ignore_points:
    example: 1.2 × 0.4
    en:
      title: Leave out the decimal points
      body: Multiply as whole numbers first, and put the point back at the end.
      why: Removing a decimal point multiplies a number by a power of ten, which can be undone afterwards.
      simple: Whole numbers are easier. Sort out the point later.
      hint: What would the question be without decimal points?
    zh-Hans:
      title: 先不看小数点
      body: 先按整数相乘，最后再点上小数点。
      why: 去掉小数点相当于把数放大十倍、百倍等，最后再缩小回来就可以了。
      simple: 整数比较好算，小数点稍后再处理。
      hint: 去掉小数点以后，算式是什么？
    zh-Hant:
      title: 先不看小數點
      body: 先當成整數相乘，最後再點上小數點。
      why: 去掉小數點相當於把數放大十倍、百倍等，最後再縮小回來就可以了。
      simple: 整數比較好算，小數點稍後再處理。
      hint: 去掉小數點以後，算式是什麼？

  place_point:
    example: 1.2 × 0.4
    en:
      title: Put the decimal point back
      body: The total number of decimal places in the two factors is <count>, so count that many places from the right.
      why: Each decimal place that was ignored made the product ten times too big.
      simple: Count the digits after the points in the question. Move the point that many places left.
      hint: Estimate to check the size of the answer.
    zh-Hans:
      title: 点上小数点
      body: 两个因数一共有 <count> 位小数，就从积的右边数出同样多的位数。
      why: 每忽略一位小数，积就变成原来的十倍。
      simple: 数一数题目里小数点后一共有几位，就把小数点向左移几位。
      hint: 估算一下，检查结果的大小。
    zh-Hant:
      title: 點上小數點
      body: 兩個因數一共有 <count> 位小數，就從積的右邊數出同樣多的位數。
      why: 每忽略一位小數，積就變成原來的十倍。
      simple: 數一數題目裡小數點後一共有幾位，就把小數點向左移幾位。
      hint: 估算一下，檢查結果的大小。

  partition:
    example: 79 × 5
    en:
      title: Split by place value
      body: Write <partition> and multiply each part by <factor>.
      why: 'This is the distributive law: $a(b + c) = ab + ac$.'
      simple: Break one hard multiplication into a few easy ones.
      hint: Split one number into ones, tens, hundreds and so on.
    zh-Hans:
      title: 按位拆分
      body: 写成 <partition>，每一部分分别乘以 <factor>。
      why: 这是乘法分配律：$a(b + c) = ab + ac$。
      simple: 把一道难算的乘法拆成几道容易的。
      hint: 把其中一个数按个位、十位、百位拆开。
    zh-Hant:
      title: 依位值拆開
      body: 寫成 <partition>，每一部分分別乘以 <factor>。
      why: 這是乘法分配律：$a(b + c) = ab + ac$。
      simple: 把一個難算的乘法拆成幾個容易的。
      hint: 把其中一個數依個位、十位、百位拆開。

  divide_part:
    example: 936 ÷ 4
    en:
      title: The next part of the answer is <part>
      body: <working> fits into <remainder>. Subtract to see what is left.
      why: Division counts how many times the divisor can be taken away. Long division does this one place value at a time.
      simple: Share out the big chunks first, then the smaller ones.
      hint: What is the largest round multiple of the divisor that fits?
    zh-Hans:
      title: 商的下一部分是 <part>
      body: <working>，没有超过 <remainder>。相减，看看还剩多少。
      why: 除法就是看能减去多少个除数，长除法从高位到低位逐位进行。
      simple: 先分大份的，再分小份的。
      hint: 这一位上最大能商几？
    zh-Hant:
      title: 商的下一部分是 <part>
      body: <working>，沒有超過 <remainder>。相減，看看還剩多少。
      why: 除法就是看能減去多少個除數，長除法從高位到低位逐位進行。
      simple: 先分大份的，再分小份的。
      hint: 這一位上的商最大是多少？

  add_quotient_parts:
    example: 936 ÷ 4
    en:
      title: Add the parts
      body: Nothing is left over, so add the parts of the answer.
      why: The amounts that were subtracted add up to the whole dividend.
      simple: Count up all the chunks that you shared out.
      hint: Multiply your answer by the divisor to check.
    zh-Hans:
      title: 把商的各部分相加
      body: 没有剩余，把商的各部分加起来。
      why: 各次减去的数加起来，正好是整个被除数。
      simple: 把每一次分到的加在一起。
      hint: 用商乘以除数来验算。
    zh-Hant:
      title: 把商的各部分相加
      body: 沒有剩餘，把商的各部分加起來。
      why: 各次減去的數加起來，正好是整個被除數。
      simple: 把每一次分到的加在一起。
      hint: 用商乘以除數來驗算。

  align_points:
    example: 20 - 14.65
    en:
      title: Line up the decimal points
      body: Write the numbers in columns with the points under each other. Fill any gaps with zeros.
      why: Only digits with the same place value can be combined, and zeros at the end of a decimal do not change its value.
      simple: Tenths go under tenths and ones go under ones.
      hint: A whole number has its point just after the last digit.
    zh-Hans:
      title: 对齐小数点
      body: 把小数点上下对齐，位数不够的用零补齐。
      why: 只有位值相同的数字才能直接加减，而小数末尾添上零，大小不变。
      simple: 十分位对十分位，个位对个位。
      hint: 整数的小数点在最后一个数字的后面。
    zh-Hant:
      title: 對齊小數點
      body: 把小數點上下對齊，位數不夠的用零補齊。
      why: 只有位值相同的數字才能直接加減，而小數末尾補上零，大小不變。
      simple: 十分位對十分位，個位對個位。
      hint: 整數的小數點在最後一個數字的後面。
  multiply_row:
    example: 'Multiply using the vertical method: (x + 3)(2x - 5)'
    en:
      title: Multiply by <multiplier>
      body: Multiply each term of the top row, <top>, by <multiplier>. This gives one row of the working.
      why: As in long multiplication, the distributive law splits the product into one row for each term underneath.
      simple: Treat it like long multiplication, with terms instead of digits.
      hint: Start with the term on the right.
    zh-Hans:
      title: 乘以 <multiplier>
      body: 把上面的 <top> 的每一项都乘以 <multiplier>，得到一个部分积。
      why: 和整数的竖式乘法一样，根据分配律，下面的每一项都对应一个部分积。
      simple: 就像竖式乘法，只是把数字换成了项。
      hint: 从最右边的一项开始。
    zh-Hant:
      title: 乘以 <multiplier>
      body: 把上方 <top> 的每一項都乘以 <multiplier>，得到直式中的一列。
      why: 和整數的直式乘法一樣，根據分配律，下方的每一項都會乘出一列。
      simple: 就像直式乘法，只是把數字換成了項。
      hint: 從最右邊的一項開始。
  add_rows:
    example: 'Multiply using the vertical method: (x + 3)(2x - 5)'
    en:
      title: Add the columns
      body: Line up the like terms in columns and add them to get <total>.
      why: Only like terms can be combined, and each column holds one kind of term.
      simple: Put terms of the same kind underneath each other, then add downwards.
      hint: Which terms belong in the same column?
    zh-Hans:
      title: 同类项对齐相加
      body: 把同类项上下对齐再相加，得到 <total>。
      why: 只有同类项才能合并，所以要把它们上下对齐。
      simple: 同类的项上下对齐，再竖着加。
      hint: 哪些项应该上下对齐？
    zh-Hant:
      title: 同類項對齊相加
      body: 把同類項上下對齊再相加，得到 <total>。
      why: 只有同類項才能合併，所以要把它們上下對齊。
      simple: 同類的項上下對齊，再由上往下加。
      hint: 哪些項應該上下對齊？

phrases:
  ten_thousandths:
    en: ten-thousandths
    zh-Hans: 万分位
    zh-Hant: 萬分位
  thousandths:
    en: thousandths
    zh-Hans: 千分位
    zh-Hant: 千分位
  hundredths:
    en: hundredths
    zh-Hans: 百分位
    zh-Hant: 百分位
  tenths:
    en: tenths
    zh-Hans: 十分位
    zh-Hant: 十分位
  ones:
    en: ones
    zh-Hans: 个位
    zh-Hant: 個位
  tens:
    en: tens
    zh-Hans: 十位
    zh-Hant: 十位
  hundreds:
    en: hundreds
    zh-Hans: 百位
    zh-Hant: 百位
  thousands:
    en: thousands
    zh-Hans: 千位
    zh-Hant: 千位
  ten_thousands:
    en: ten thousands
    zh-Hans: 万位
    zh-Hant: 萬位
  hundred_thousands:
    en: hundred thousands
    zh-Hans: 十万位
    zh-Hant: 十萬位
  millions:
    en: millions
    zh-Hans: 百万位
    zh-Hant: 百萬位
  include_carry:
    en: 'Include the carried <carry>. '
    zh-Hans: 加上进位的 <carry>。
    zh-Hant: 加上進位的 <carry>。
  carry:
    en: ' and carry <carry>'
    zh-Hans: ，向前一位进 <carry>
    zh-Hant: ，向前一位進 <carry>
  repay_borrow:
    en: 'Take off the $1$ that was borrowed. '
    zh-Hans: 先减去被借走的 $1$。
    zh-Hant: 先減去被借走的 $1$。
  borrow:
    en: 'The top digit is too small, so borrow from the next column to make <upper>. '
    zh-Hans: 不够减，向前一位借一当十，得到 <upper>。
    zh-Hant: 不夠減，向前一位借一當十，得到 <upper>。
  number_line_alt:
    en: A number line with a jump from <start> to <end>.
    zh-Hans: 数轴上从 <start> 移动到 <end>。
    zh-Hant: 數線上從 <start> 移動到 <end>。
  columns_alt:
    en: The numbers and the answer, lined up by place value.
    zh-Hans: 各数和结果按位对齐的表格。
    zh-Hant: 各數和結果依位值對齊的表格。
