rules:
  state_pythagoras:
    example: A right-angled triangle has legs of 3 cm and 4 cm. Find the hypotenuse.
    en:
      title: Use Pythagoras’ theorem
      body: The squares on the two shorter sides, <a> and <b>, add up to the square on the hypotenuse, <c>.
      why: Pythagoras’ theorem holds in every right-angled triangle. The hypotenuse is the longest side, opposite the right angle.
      simple: Draw a square on each side. The two small squares together are exactly as big as the large one.
      hint: Which side is opposite the right angle?
    zh-Hans:
      title: 运用勾股定理
      body: 两条直角边 <a>、<b> 的平方和，等于斜边 <c> 的平方。
      why: 勾股定理对任何直角三角形都成立。斜边是直角所对的边，也是最长的边。
      simple: 在每条边上各画一个正方形，两个小正方形合起来，正好和大正方形一样大。
      hint: 直角所对的是哪一条边？
    zh-Hant:
      title: 運用畢氏定理
      body: 兩股 <a>、<b> 的平方和，等於斜邊 <c> 的平方。
      why: 畢氏定理對任何直角三角形都成立。斜邊是直角所對的邊，也是最長的邊。
      simple: 在每條邊上各畫一個正方形，兩個小正方形合起來，正好和大正方形一樣大。
      hint: 直角所對的是哪一條邊？
  square_sides:
    example: A right-angled triangle has legs of 3 cm and 4 cm. Find the hypotenuse.
    en:
      title: Square the known sides
      body: Work out <equalities>.
      why: The theorem is about the squares of the sides, so square before you add or subtract.
      simple: Multiply each length by itself.
      hint: What is each length times itself?
    zh-Hans:
      title: 算出已知边的平方
      body: 计算 <equalities>。
      why: 定理说的是边长的平方之间的关系，所以要先平方，再加减。
      simple: 把每个长度与它自己相乘。
      hint: 每个长度的平方是多少？
    zh-Hant:
      title: 算出已知邊的平方
      body: 計算 <equalities>。
      why: 定理說的是邊長的平方之間的關係，所以要先平方，再加減。
      simple: 把每個長度與它自己相乘。
      hint: 每個長度的平方是多少？
  add_squares:
    example: A right-angled triangle has legs of 3 cm and 4 cm. Find the hypotenuse.
    en:
      title: Add the squares
      body: Add <first> and <second> to get the square of the hypotenuse.
      why: The hypotenuse is the longest side, so its square is the sum of the other two.
      simple: To find the longest side, add.
      hint: Are you looking for the longest side or a shorter one?
    zh-Hans:
      title: 把两个平方相加
      body: <first> 加 <second>，得到斜边的平方。
      why: 斜边最长，它的平方等于另外两边的平方和。
      simple: 求最长的边，用加法。
      hint: 要求的是最长的边，还是较短的边？
    zh-Hant:
      title: 把兩個平方相加
      body: <first> 加 <second>，得到斜邊的平方。
      why: 斜邊最長，它的平方等於另外兩邊的平方和。
      simple: 求最長的邊，用加法。
      hint: 要求的是最長的邊，還是較短的邊？
  subtract_square:
    example: A right-angled triangle has hypotenuse 13 cm and one leg 5 cm. Find the other leg.
    en:
      title: Subtract the known square
      body: Subtract <second> from both sides.
      why: The two smaller squares make up the largest, so the missing one is the difference.
      simple: To find a shorter side, subtract.
      hint: Are you looking for the longest side or a shorter one?
    zh-Hans:
      title: 减去已知的平方
      body: 等号两边同时减去 <second>。
      why: 两个较小的平方合起来等于斜边的平方，所以未知的平方是另外两个的差。
      simple: 求较短的边，用减法。
      hint: 要求的是最长的边，还是较短的边？
    zh-Hant:
      title: 減去已知的平方
      body: 等號兩邊同時減去 <second>。
      why: 兩個較小的平方合起來等於斜邊的平方，所以未知的平方是另外兩個的差。
      simple: 求較短的邊，用減法。
      hint: 要求的是最長的邊，還是較短的邊？
  take_square_root:
    example: A right-angled triangle has legs of 3 cm and 4 cm. Find the hypotenuse.
    en:
      title: Take the square root
      body: A length is positive, so take the positive square root of <square>.
      why: A square root undoes squaring. The negative root cannot be a length.
      simple: You know the area of the square. Now find its side.
      hint: Which positive number times itself gives this?
    zh-Hans:
      title: 开平方
      body: 长度是正数，所以取 <square> 的算术平方根。
      why: 开平方是平方的逆运算，负的平方根不能作为长度。
      simple: 已经知道正方形的面积，再求它的边长。
      hint: 哪个正数的平方等于这个数？
    zh-Hant:
      title: 開平方
      body: 長度是正數，所以取 <square> 的正平方根。
      why: 開平方是平方的逆運算，負的平方根不能作為長度。
      simple: 已經知道正方形的面積，再求它的邊長。
      hint: 哪個正數的平方等於這個數？
  name_sides:
    example: A right-angled triangle has hypotenuse 10 cm and an angle of 35°. Find the opposite side.
    en:
      title: Name the sides
      body: Seen from the angle <angle>, the two sides in this question are the <first> and the <second>.
      why: The hypotenuse faces the right angle. The opposite side faces the chosen angle, and the adjacent side is next to it.
      simple: 'Stand at the angle: which side is across from you, and which is beside you?'
      hint: Which side is the hypotenuse?
    zh-Hans:
      title: 认清各边
      body: 对于角 <angle> 来说，题目涉及的两条边是<first>和<second>。
      why: 斜边是直角所对的边，对边是这个锐角所对的边，邻边是紧邻这个锐角的另一条边。
      simple: 站在这个角上看：哪条边在对面？哪条边在旁边？
      hint: 哪一条边是斜边？
    zh-Hant:
      title: 分辨各邊
      body: 對於角 <angle> 來說，題目用到的兩條邊是<first>和<second>。
      why: 斜邊是直角所對的邊，對邊是這個銳角所對的邊，鄰邊是緊鄰這個銳角的另一條邊。
      simple: 站在這個角上看：哪條邊在對面？哪條邊在旁邊？
      hint: 哪一條邊是斜邊？
  choose_ratio:
    example: A right-angled triangle has hypotenuse 10 cm and an angle of 35°. Find the opposite side.
    en:
      title: Choose the ratio
      body: The <first> divided by the <second> is the <ratio> of the angle.
      why: Right-angled triangles with the same acute angle are similar, so these ratios depend only on the angle.
      simple: Use SOH CAH TOA to pick the ratio that has your two sides.
      hint: Which of sine, cosine and tangent uses these two sides?
    zh-Hans:
      title: 选用正弦、余弦或正切
      body: <first>除以<second>，是这个角的<ratio>。
      why: 有一个锐角相等的直角三角形都相似，所以这些比值只由角的大小决定。
      simple: 正弦是对边比斜边，余弦是邻边比斜边，正切是对边比邻边。
      hint: 正弦、余弦、正切中，哪一个用到这两条边？
    zh-Hant:
      title: 選用正弦、餘弦或正切
      body: <first>除以<second>，是這個角的<ratio>。
      why: 有一個銳角相等的直角三角形都相似，所以這些比值只由角的大小決定。
      simple: 正弦是對邊比斜邊，餘弦是鄰邊比斜邊，正切是對邊比鄰邊。
      hint: 正弦、餘弦、正切中，哪一個用到這兩條邊？
  multiply_by_side:
    example: A right-angled triangle has hypotenuse 10 cm and an angle of 35°. Find the opposite side.
    en:
      title: Get <unknown> on its own
      body: Multiply both sides by <side>.
      why: Multiplying undoes the division, and doing it to both sides keeps them equal.
      simple: When the unknown is on top, multiply.
      hint: What has $x$ been divided by?
    zh-Hans:
      title: 求出 <unknown>
      body: 等号两边同时乘 <side>。
      why: 乘法是除法的逆运算，两边同时乘同一个数，等式仍然成立。
      simple: 未知数在分子上，就用乘法。
      hint: $x$ 下面的分母是多少？
    zh-Hant:
      title: 求出 <unknown>
      body: 等號兩邊同時乘以 <side>。
      why: 乘法是除法的逆運算，兩邊同時乘以同一個數，等式仍然成立。
      simple: 未知數在分子上，就用乘法。
      hint: $x$ 下面的分母是多少？
  divide_by_ratio:
    example: A right-angled triangle has an angle of 35° and opposite side 6 cm. Find the hypotenuse.
    en:
      title: Get <unknown> on its own
      body: Multiply both sides by <unknown>, then divide both sides by <ratio>.
      why: Multiplying takes $x$ out of the denominator, and dividing leaves it on its own.
      simple: When the unknown is underneath, it swaps places with the ratio.
      hint: How can you get $x$ out of the denominator?
    zh-Hans:
      title: 求出 <unknown>
      body: 等号两边先同时乘 <unknown>，再同时除以 <ratio>。
      why: 先用乘法把 $x$ 移出分母，再用除法让它单独留在一边。
      simple: 未知数在分母上，就让它和三角函数值交换位置。
      hint: 怎样把 $x$ 从分母中移出来？
    zh-Hant:
      title: 求出 <unknown>
      body: 等號兩邊先同時乘以 <unknown>，再同時除以 <ratio>。
      why: 先用乘法把 $x$ 移出分母，再用除法讓它單獨留在一邊。
      simple: 未知數在分母上，就讓它和三角比交換位置。
      hint: 如何把 $x$ 從分母中移出來？
  use_exact_value:
    example: A right-angled triangle has hypotenuse 10 cm and an angle of 60°. Find the opposite side.
    en:
      title: Use the exact value
      body: Use <equality>, then simplify.
      why: The ratios of $30^{\circ}$ and $60^{\circ}$ come from half an equilateral triangle, and those of $45^{\circ}$ from half a square.
      simple: This angle has a ratio that is worth remembering, so no calculator is needed.
      hint: Is this one of the special angles?
    zh-Hans:
      title: 用特殊角的三角函数值
      body: 代入 <equality>，再化简。
      why: $30^{\circ}$ 和 $60^{\circ}$ 的比值来自半个正三角形，$45^{\circ}$ 的比值来自半个正方形。
      simple: 这个角的比值值得记住，不需要计算器。
      hint: 这是特殊角吗？
    zh-Hant:
      title: 用特殊角的三角比
      body: 代入 <equality>，再化簡。
      why: $30^{\circ}$ 和 $60^{\circ}$ 的比值來自半個正三角形，$45^{\circ}$ 的比值來自半個正方形。
      simple: 這個角的比值值得記住，不需要計算機。
      hint: 這是特殊角嗎？
  invert_ratio:
    example: A right-angled triangle has opposite side 3 cm and hypotenuse 5 cm. Find the angle.
    en:
      title: Work back to the angle
      body: Find the acute angle whose <ratio> is <value>. On a calculator, use the <key> key in degree mode.
      why: Each value of the ratio belongs to exactly one acute angle, and the inverse function finds it.
      simple: You know the ratio, so go backwards to get the angle.
      hint: Which calculator key turns a ratio back into an angle?
    zh-Hans:
      title: 由比值求角
      body: 求<ratio>等于 <value> 的锐角。使用计算器时，先设为角度模式，再按 <key> 键。
      why: 每个比值只对应一个锐角，用反三角函数可以求出它。
      simple: 已经知道比值，反过来求角。
      hint: 计算器上哪个键能由比值求出角？
    zh-Hant:
      title: 由比值求角
      body: 求<ratio>等於 <value> 的銳角。使用計算機時，先設為角度模式，再按 <key> 鍵。
      why: 每個比值只對應一個銳角，用反三角函數可以求出它。
      simple: 已經知道比值，反過來求角。
      hint: 計算機上哪個鍵能由比值求出角？
  find_hypotenuse:
    example: In triangle ABC, angle C = 90°, AC = 3 and BC = 4. Find AB.
    en:
      title: Identify the hypotenuse
      body: The right angle is at <vertex>, so the side opposite it, <hypotenuse>, is the hypotenuse.
      why: The largest angle of a triangle faces its longest side, and no other angle can reach $90^{\circ}$.
      simple: The hypotenuse is the only side that does not touch the right angle.
      hint: Sketch the triangle and mark the right angle.
    zh-Hans:
      title: 确定斜边
      body: 直角顶点是 <vertex>，所以它的对边 <hypotenuse> 是斜边。
      why: 三角形中大角对大边，而直角是直角三角形中最大的角。
      simple: 只有斜边不经过直角顶点。
      hint: 画出三角形，标出直角。
    zh-Hant:
      title: 找出斜邊
      body: 直角的頂點是 <vertex>，所以它的對邊 <hypotenuse> 是斜邊。
      why: 三角形中大角對大邊，而直角是直角三角形中最大的角。
      simple: 只有斜邊不會碰到直角的頂點。
      hint: 畫出三角形，標出直角。
phrases:
  sin:
    en: sine
    zh-Hans: 正弦
    zh-Hant: 正弦
  cos:
    en: cosine
    zh-Hans: 余弦
    zh-Hant: 餘弦
  tan:
    en: tangent
    zh-Hans: 正切
    zh-Hant: 正切
  opposite_side:
    en: opposite side
    zh-Hans: 对边
    zh-Hant: 對邊
  adjacent_side:
    en: adjacent side
    zh-Hans: 邻边
    zh-Hant: 鄰邊
  hypotenuse:
    en: hypotenuse
    zh-Hans: 斜边
    zh-Hant: 斜邊
  angle:
    en: angle
    zh-Hans: 锐角
    zh-Hant: 銳角
  labelled_part:
    en: <name> <label>
    zh-Hans: <name> <label>
    zh-Hant: <name> <label>
  triangle_alt:
    en: A right-angled triangle drawn to scale, with <parts>.
    zh-Hans: 按比例画出的直角三角形，标有<parts>。
    zh-Hant: 依比例畫出的直角三角形，標有<parts>。
  sides_alt:
    en: A right-angled triangle with shorter sides <first> and <second> and hypotenuse <hypotenuse>.
    zh-Hans: 直角三角形的两条直角边是 <first> 和 <second>，斜边是 <hypotenuse>。
    zh-Hant: 直角三角形的兩股是 <first> 和 <second>，斜邊是 <hypotenuse>。
  check_pythagoras:
    en: The three sides satisfy Pythagoras’ theorem.
    zh-Hans: 三条边满足勾股定理。
    zh-Hant: 三條邊滿足畢氏定理。
  check_ratio:
    en: Putting the answer back into the ratio makes both sides equal.
    zh-Hans: 把答案代回去，等号两边相等。
    zh-Hant: 把答案代回去，等號兩邊相等。
