rules:
  reverse_sign:
    example: Solve -3x < 12
    en:
      title: Reverse the inequality sign
      body: '<action><working>. The number is negative, so reverse the inequality sign.'
      why: 'Multiplying or dividing by a negative number reverses the order of numbers: $2 < 3$, but $-2 > -3$.'
      simple: A negative number flips the number line like a mirror, so "less than" becomes "greater than".
      hint: Is the number that you multiply or divide by positive or negative?
    zh-Hans:
      title: 不等号要变向
      body: '<action><working>。这是一个负数，所以不等号的方向要改变。'
      why: 同乘或同除以一个负数，大小顺序会反过来：$2 < 3$，但 $-2 > -3$。
      simple: 负数像镜子一样把数轴翻过来，“小于”就变成了“大于”。
      hint: 两边要乘或除以的数是正数还是负数？
    zh-Hant:
      title: 不等號要變向
      body: '<action><working>。這是一個負數，所以不等號的方向要改變。'
      why: 同乘或同除以一個負數，大小順序會反過來：$2 < 3$，但 $-2 > -3$。
      simple: 負數像鏡子一樣把數線翻過來，「小於」就變成了「大於」。
      hint: 兩邊要乘以或除以的數是正數還是負數？
  split_chain:
    example: Solve x - 1 < 2x + 3 < 9
    en:
      title: Split it into two inequalities
      body: '<chain> means that both of these are true.'
      why: $a < b < c$ is short for "$a < b$ and $b < c$".
      simple: Cover up one end, then the other, to get two ordinary inequalities.
      hint: Which two inequalities are joined together here?
    zh-Hans:
      title: 拆成两个不等式
      body: '<chain> 表示下面两个不等式同时成立。'
      why: $a < b < c$ 就是“$a < b$ 且 $b < c$”。
      simple: 先遮住一头，再遮住另一头，就得到两个普通的不等式。
      hint: 这里连着哪两个不等式？
    zh-Hant:
      title: 拆成兩個不等式
      body: '<chain> 表示下面兩個不等式同時成立。'
      why: $a < b < c$ 就是「$a < b$ 且 $b < c$」。
      simple: 先遮住一端，再遮住另一端，就得到兩個普通的不等式。
      hint: 這裡連著哪兩個不等式？
  solve_part:
    example: Solve 2x > 4 and x - 1 < 6
    en:
      title: Inequality <number>
      body: Solve this inequality on its own.
      why: Each inequality has its own solutions. They are combined at the end.
      simple: Take the inequalities one at a time.
      hint: What does this inequality alone tell you?
    zh-Hans:
      title: 第 <number> 个不等式
      body: 单独解这个不等式。
      why: 每个不等式都有自己的解集，最后再把它们合起来看。
      simple: 一个一个地解。
      hint: 只看这个不等式，能得到什么？
    zh-Hant:
      title: 第 <number> 個不等式
      body: 單獨解這個不等式。
      why: 每個不等式都有自己的解，最後再把它們合起來看。
      simple: 一個一個地解。
      hint: 只看這個不等式，能得到什麼？
  intersect:
    example: Solve x + 1 > 0 and 2x < 8
    en:
      title: Find the overlap
      body: All the inequalities must hold at the same time. <extent>.
      why: '"And" keeps only the values that belong to every solution set.'
      simple: Shade each answer on the same number line and keep the part where the shading overlaps.
      hint: Which values satisfy all of the inequalities at once?
    zh-Hans:
      title: 取公共部分
      body: 各个不等式必须同时成立。<extent>。
      why: '“且”表示只保留同时属于每个解集的值，也就是交集。'
      simple: 把各个解集画在同一条数轴上，取重叠的部分。
      hint: 哪些值能同时满足所有不等式？
    zh-Hant:
      title: 取共同範圍
      body: 各個不等式必須同時成立。<extent>。
      why: '「且」表示只保留同時滿足每個不等式的值，也就是交集。'
      simple: 把各個解畫在同一條數線上，取重疊的部分。
      hint: 哪些值能同時滿足所有不等式？
  unite:
    example: Solve x + 1 < 0 or 2x > 8
    en:
      title: Put the answers together
      body: At least one of the inequalities must hold. <extent>.
      why: '"Or" keeps every value that belongs to at least one solution set.'
      simple: Shade each answer on the same number line and keep everything that is shaded.
      hint: Which values satisfy at least one of the inequalities?
    zh-Hans:
      title: 合并解集
      body: 只要有一个不等式成立即可。<extent>。
      why: '“或”表示保留至少属于一个解集的值，也就是并集。'
      simple: 把各个解集画在同一条数轴上，画到的部分都要。
      hint: 哪些值至少满足其中一个不等式？
    zh-Hant:
      title: 合併範圍
      body: 只要有一個不等式成立即可。<extent>。
      why: '「或」表示保留至少滿足一個不等式的值，也就是聯集。'
      simple: 把各個解畫在同一條數線上，畫到的部分都要。
      hint: 哪些值至少滿足其中一個不等式？
  absolute_value_within:
    example: Solve |x - 2| < 5
    en:
      title: Write it without the bars
      body: '<content> is within <bound> of $0$, so it lies between two limits.'
      why: An absolute value is a distance from $0$, so $|a| < b$ means $-b < a < b$.
      simple: A small distance from $0$ means not too far left and not too far right.
      hint: Which numbers are this close to $0$?
    zh-Hans:
      title: 去掉绝对值符号
      body: '<content> 到原点的距离在 <bound> 以内，所以它夹在两个界限之间。'
      why: 绝对值表示到原点的距离，所以 $|a| < b$ 就是 $-b < a < b$。
      simple: 离原点近，就是往左、往右都不能太远：小于取中间。
      hint: 哪些数离原点这么近？
    zh-Hant:
      title: 去掉絕對值符號
      body: '<content> 到原點的距離在 <bound> 以內，所以它夾在兩個界限之間。'
      why: 絕對值表示到原點的距離，所以 $|a| < b$ 就是 $-b < a < b$。
      simple: 離原點近，就是往左、往右都不能太遠：小於取中間。
      hint: 哪些數離原點這麼近？
  absolute_value_outside:
    example: Solve |x + 1| > 3
    en:
      title: Write it without the bars
      body: '<content> can be beyond a distance of <bound> on either side of $0$, so there are two cases.'
      why: An absolute value is a distance from $0$, so $|a| > b$ means $a < -b$ or $a > b$.
      simple: A large distance from $0$ means far to the left or far to the right.
      hint: Which numbers are this far from $0$?
    zh-Hans:
      title: 去掉绝对值符号
      body: '<content> 可以在原点左侧或右侧距离 <bound> 以外，所以分两种情况。'
      why: 绝对值表示到原点的距离，所以 $|a| > b$ 就是 $a < -b$ 或 $a > b$。
      simple: 离原点远，就是在很左边或很右边：大于取两边。
      hint: 哪些数离原点这么远？
    zh-Hant:
      title: 去掉絕對值符號
      body: '<content> 可以在原點左側或右側距離 <bound> 以外，所以分兩種情況。'
      why: 絕對值表示到原點的距離，所以 $|a| > b$ 就是 $a < -b$ 或 $a > b$。
      simple: 離原點遠，就是在很左邊或很右邊：大於取兩邊。
      hint: 哪些數離原點這麼遠？
  compare_absolute_value:
    example: Solve |x - 4| > -2
    en:
      title: An absolute value is never negative
      body: '<absolute> is always $0$ or more, and we need <statement>. <extent>.'
      why: An absolute value is a distance, so it is greater than every negative number.
      simple: A distance cannot be negative, so you can decide this without any more working.
      hint: What is the smallest value that an absolute value can have?
    zh-Hans:
      title: 绝对值不会是负数
      body: '<absolute> 总是大于或等于 $0$，而题目要求 <statement>。<extent>。'
      why: 绝对值表示距离，所以比任何负数都大。
      simple: 距离不会是负数，不用再计算就能判断。
      hint: 绝对值最小是多少？
    zh-Hant:
      title: 絕對值不會是負數
      body: '<absolute> 永遠大於或等於 $0$，而題目要求 <statement>。<extent>。'
      why: 絕對值表示距離，所以比任何負數都大。
      simple: 距離不會是負數，不用再計算就能判斷。
      hint: 絕對值最小是多少？
  solve_related_equation:
    example: Solve x^2 - x - 6 > 0
    en:
      title: Find the critical values
      body: '<expression> can change sign only where it is $0$, so solve this equation first.'
      why: A polynomial's graph has no breaks, so it cannot go from positive to negative without passing through $0$.
      simple: Pretend for a moment that the sign is an equals sign. That finds the boundaries.
      hint: Where is the expression exactly $0$?
    zh-Hans:
      title: 求分界点
      body: '<expression> 只有在等于 $0$ 的地方才可能变号，所以先解这个方程。'
      why: 多项式的图象是连续的，从正变到负一定经过 $0$。
      simple: 先把不等号当成等号，就能找到分界点。
      hint: 这个式子在哪里正好等于 $0$？
    zh-Hant:
      title: 求分界點
      body: '<expression> 只有在等於 $0$ 的地方才可能變號，所以先解這個方程式。'
      why: 多項式的圖形是連續的，從正變到負一定經過 $0$。
      simple: 先把不等號當成等號，就能找到分界點。
      hint: 這個式子在哪裡正好等於 $0$？
  combine_fractions:
    example: Solve (x + 4)/(x - 1) < 2
    en:
      title: Write it as one fraction
      body: Expand and combine the numerators over <denominator>. Do not multiply both sides by an expression whose sign you do not know.
      why: The sign of a single fraction depends only on the signs of its numerator and denominator.
      simple: Put everything over one denominator, so you only need to ask whether the fraction is positive or negative.
      hint: What is the common denominator of these terms?
    zh-Hans:
      title: 合并成一个分式
      body: 分母取 <denominator>，把分子展开后合并。不要在两边同乘一个正负未知的式子。
      why: 一个分式的正负只取决于分子和分母的正负。
      simple: 合成一个分式后，只需要判断它是正还是负。
      hint: 这几项的公分母是什么？
    zh-Hant:
      title: 合併成一個分式
      body: 分母取 <denominator>，把分子展開後合併。不要在兩邊同乘一個正負未知的式子。
      why: 一個分式的正負只取決於分子和分母的正負。
      simple: 合成一個分式後，只需要判斷它是正還是負。
      hint: 這幾項的公分母是什麼？
  factorise_fraction:
    example: Solve 1/(x^2 - 4) > 0
    en:
      title: Factorise
      body: Factorise the fraction to see where each part is $0$.
      why: A product is $0$ exactly when one of its factors is $0$.
      simple: Factors show the boundary values at a glance.
      hint: Can the top or the bottom be factorised?
    zh-Hans:
      title: 分解因式
      body: 把分子、分母分解因式，看它们在哪里等于 $0$。
      why: 乘积为 $0$，当且仅当某个因式为 $0$。
      simple: 分解之后，分界点一眼就能看出来。
      hint: 分子或分母能分解因式吗？
    zh-Hant:
      title: 因式分解
      body: 把分子、分母因式分解，看它們在哪裡等於 $0$。
      why: 乘積為 $0$，就表示某個因式為 $0$。
      simple: 分解之後，分界點一眼就能看出來。
      hint: 分子或分母能因式分解嗎？
  find_critical_values:
    example: Solve (x - 3)/(x + 2) ≥ 0
    en:
      title: Find the critical values
      body: The numerator <numerator>. The denominator <denominator>. A value that makes the denominator $0$ is never a solution.
      why: A fraction can change sign only where its numerator or its denominator is $0$.
      simple: Find what makes the top $0$ and what makes the bottom $0$. These are the boundaries.
      hint: Where is the top $0$? Where is the bottom $0$?
    zh-Hans:
      title: 求分界点
      body: 分子<numerator>，分母<denominator>。使分母为 $0$ 的值一定不是解。
      why: 分式只有在分子或分母为 $0$ 的地方才可能变号。
      simple: 找出使分子为 $0$ 和使分母为 $0$ 的值，它们就是分界点。
      hint: 分子何时为 $0$？分母何时为 $0$？
    zh-Hant:
      title: 求分界點
      body: 分子<numerator>，分母<denominator>。使分母為 $0$ 的值一定不是解。
      why: 分式只有在分子或分母為 $0$ 的地方才可能變號。
      simple: 找出使分子為 $0$ 和使分母為 $0$ 的值，它們就是分界點。
      hint: 分子何時為 $0$？分母何時為 $0$？
  test_intervals:
    example: Solve (x - 1)(x + 3) < 0
    en:
      title: Test the sign
      body: '<remark>'
      why: The sign can change only at a critical value, so one test value decides a whole interval.
      simple: Pick an easy number from each stretch of the number line and see whether it works.
      hint: Which easy number could you try in each interval?
    zh-Hans:
      title: 判断正负
      body: '<remark>'
      why: 只有经过分界点才可能变号，所以一个区间试一个值就够了。
      simple: 在数轴的每一段挑一个好算的数，看它是否满足。
      hint: 每个区间里可以试哪个好算的数？
    zh-Hant:
      title: 判斷正負
      body: '<remark>'
      why: 只有經過分界點才可能變號，所以一個區間試一個值就夠了。
      simple: 在數線的每一段挑一個好算的數，看它是否滿足。
      hint: 每個區間裡可以試哪個好算的數？
  choose_intervals:
    example: Solve x^2 - 9 ≤ 0
    en:
      title: Keep the values that work
      body: We need <expression> to be <sign>. <extent>.
      why: An interval is part of the answer when its test value works. An end point is included only when it satisfies the inequality itself.
      simple: Keep the stretches that passed the test, then decide about their ends.
      hint: Which intervals passed the test? Do their end points count?
    zh-Hans:
      title: 写出解集
      body: 题目要求 <expression> <sign>。<extent>。
      why: 试验值满足不等式，整个区间就都是解；端点只有本身满足不等式时才能取。
      simple: 保留通过检验的区间，再判断端点能不能取。
      hint: 哪些区间通过了检验？端点能取吗？
    zh-Hant:
      title: 寫出解的範圍
      body: 題目要求 <expression> <sign>。<extent>。
      why: 測試值滿足不等式，整個區間就都是解；端點只有本身滿足不等式時才能取。
      simple: 保留通過檢驗的區間，再判斷端點能不能取。
      hint: 哪些區間通過了檢驗？端點能取嗎？
  read_graph:
    example: 'Solve graphically: x^2 - 4x + 3 < 0'
    en:
      title: Read the answer from the graph
      body: Sketch the graph of <expression> and see where its height is <sign>. <extent>.
      why: An expression is positive where its graph is above the horizontal axis, and negative where it is below.
      simple: Above the axis means positive, and below it means negative.
      hint: Do you need the part of the curve above the axis or below it?
    zh-Hans:
      title: 从图象读出解集
      body: 画出 <expression> 的图象，看纵坐标在哪里<sign>。<extent>。
      why: 图象在横轴上方时式子为正，在横轴下方时式子为负。
      simple: 在横轴上方就是正，在下方就是负。
      hint: 要找的是图象在横轴上方还是下方的部分？
    zh-Hant:
      title: 從圖形讀出解
      body: 畫出 <expression> 的圖形，看縱坐標在哪裡<sign>。<extent>。
      why: 圖形在橫軸上方時式子為正，在橫軸下方時式子為負。
      simple: 在橫軸上方就是正，在下方就是負。
      hint: 要找的是圖形在橫軸上方還是下方的部分？
  show_number_line:
    example: Solve 2x + 1 ≥ 7
    en:
      title: Show it on a number line
      body: 'Shade the solutions: <remarks>.<caption>'
      why: A filled dot or a square bracket includes an end point. A hollow dot or a round bracket leaves it out.
      simple: Colour in every number that works. Fill in the dot only if that exact number works too.
      hint: Does the end point itself satisfy the inequality?
    zh-Hans:
      title: 在数轴上表示
      body: 画出解集：<remarks>。<caption>
      why: 实心点和方括号表示包含端点，空心点和圆括号表示不包含端点。
      simple: 把满足的数都涂上。端点本身也满足时才画实心点。
      hint: 端点本身满足不等式吗？
    zh-Hant:
      title: 在數線上圖示
      body: 畫出解的範圍：<remarks>。<caption>
      why: 實心點和中括號表示包含端點，空心點和小括號表示不包含端點。
      simple: 把滿足的數都塗上。端點本身也滿足時才畫實心點。
      hint: 端點本身滿足不等式嗎？
  test_values:
    example: Solve 3x - 2 < 10
    en:
      title: Test a few values
      body: Try numbers inside and outside the answer in <inequality>.
      why: Testing on each side of an end point shows whether the inequality sign points the right way.
      simple: Numbers in your answer should work, and numbers outside it should not.
      hint: Pick a number from your answer. Does it fit the original inequality?
    zh-Hans:
      title: 试几个值
      body: 在解集内、外各取几个数，代入 <inequality>。
      why: 在端点两侧各试一个值，就能看出不等号的方向对不对。
      simple: 解集里的数应该满足，解集外的数应该不满足。
      hint: 从答案里挑一个数，它满足原不等式吗？
    zh-Hant:
      title: 試幾個值
      body: 在解的範圍內、外各取幾個數，代入 <inequality>。
      why: 在端點兩側各試一個值，就能看出不等號的方向對不對。
      simple: 範圍內的數應該滿足，範圍外的數應該不滿足。
      hint: 從答案裡挑一個數，它滿足原不等式嗎？

phrases:
  interval_caption:
    en: ' In interval notation:'
    zh-Hans: 用区间表示为：
    zh-Hant: 用區間表示為：
  here:
    en: That is true for these values
    zh-Hans: 符合的范围如下
    zh-Hant: 符合的範圍如下
  nowhere:
    en: That is never true
    zh-Hans: 没有符合的值
    zh-Hant: 沒有符合的值
  everywhere:
    en: That is true for every real number
    zh-Hans: 任何实数都符合
    zh-Hant: 任何實數都符合
  positive:
    en: positive
    zh-Hans: 大于 0
    zh-Hant: 大於 0
  negative:
    en: negative
    zh-Hans: 小于 0
    zh-Hant: 小於 0
  non_negative:
    en: positive or zero
    zh-Hans: 大于或等于 0
    zh-Hant: 大於或等於 0
  non_positive:
    en: negative or zero
    zh-Hans: 小于或等于 0
    zh-Hant: 小於或等於 0
  never_zero:
    en: is never $0$
    zh-Hans: 不会是 $0$
    zh-Hant: 不會是 $0$
  zero_at:
    en: is $0$ when <values>
    zh-Hans: 在 <values> 时为 $0$
    zh-Hant: 在 <values> 時為 $0$
  several_intervals:
    en: The critical values split the number line into intervals. Try one number from each.
    zh-Hans: 分界点把数轴分成几个区间，每个区间各试一个数。
    zh-Hant: 分界點把數線分成幾個區間，每個區間各試一個數。
  one_interval:
    en: There is no critical value, so the sign never changes. Try any one number.
    zh-Hans: 没有分界点，所以正负始终不变，任取一个数试一试。
    zh-Hant: 沒有分界點，所以正負始終不變，任取一個數試試看。
  filled_point:
    en: '<value> is included'
    zh-Hans: 包含 <value>
    zh-Hant: 包含 <value>
  hollow_point:
    en: '<value> is not included'
    zh-Hans: 不包含 <value>
    zh-Hant: 不包含 <value>
  whole_line:
    en: they cover the whole line
    zh-Hans: 整条数轴都是
    zh-Hant: 整條數線都是
  included:
    en: included
    zh-Hans: 包含
    zh-Hant: 包含
  excluded:
    en: not included
    zh-Hans: 不包含
    zh-Hant: 不包含
  passes:
    en: Yes
    zh-Hans: 是
    zh-Hant: 是
  fails:
    en: No
    zh-Hans: 否
    zh-Hant: 否
  interval_header:
    en: Interval
    zh-Hans: 区间
    zh-Hant: 區間
  test_header:
    en: Try
    zh-Hans: 试验值
    zh-Hant: 測試值
  value_header:
    en: Result
    zh-Hans: 结果
    zh-Hant: 結果
  result_header:
    en: Works?
    zh-Hans: 满足？
    zh-Hant: 滿足？
  number_line_alt:
    en: 'Number line with this shaded: <pieces>.'
    zh-Hans: 数轴，涂色部分是 <pieces>。
    zh-Hant: 數線，塗色部分是 <pieces>。
  table_alt:
    en: 'Table of which values satisfy the inequality: <outcomes>.'
    zh-Hans: 各个值是否满足不等式的表格：<outcomes>。
    zh-Hant: 各個值是否滿足不等式的表格：<outcomes>。
  check_none:
    en: Values from across the number line were tested in the question, and none of them fits.
    zh-Hans: 在数轴各处取值代入原题，没有一个满足。
    zh-Hant: 在數線各處取值代入原題，沒有一個滿足。
  check_values:
    en: 'Values from across the number line were tested, and they agree with this answer. For example, <example> fits:'
    zh-Hans: 在数轴各处取值检验，结果都与答案一致。例如 <example> 满足：
    zh-Hant: 在數線各處取值檢驗，結果都與答案一致。例如 <example> 滿足：
