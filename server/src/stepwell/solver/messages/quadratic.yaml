rules:
  make_side_zero:
    example: Solve x^2 + 3x = 10
    en:
      title: Make one side zero
      body: '<action>.'
      why: Factors tell you when a product is zero, positive or negative, so they only help when the other side is $0$. The quadratic formula needs $0$ there too.
      simple: Move everything to one side, so that the other side is just $0$.
      hint: What would you add or subtract to leave $0$ on the right?
    zh-Hans:
      title: 使右边为 0
      body: '<action>。'
      why: 由因式可以判断乘积是零、是正还是负，所以另一边必须是 $0$。求根公式也要求另一边是 $0$。
      simple: 把所有的项都移到一边，另一边只剩 $0$。
      hint: 两边加上或减去什么，右边就是 $0$？
    zh-Hant:
      title: 使右邊為 0
      body: '<action>。'
      why: 由因式可以判斷乘積是零、是正還是負，所以另一邊必須是 $0$。公式解也要求另一邊是 $0$。
      simple: 把所有的項都移到一邊，另一邊只剩 $0$。
      hint: 兩邊加上或減去什麼，右邊就是 $0$？
  divide_each_term:
    example: Solve 2x^2 + 10x + 12 = 0
    en:
      title: Divide through by <divisor>
      body: Divide every term by <divisor> to make the first coefficient simpler.
      why: Dividing every term on both sides by the same number, other than $0$, keeps the solutions the same.
      simple: Smaller numbers and a positive first term make the next steps easier.
      hint: What could you divide every term by to simplify the first one?
    zh-Hans:
      title: 各项同除以 <divisor>
      body: 每一项都除以 <divisor>，使首项系数更简单。
      why: 两边每一项都除以同一个不为 $0$ 的数，解不变。
      simple: 数字小一些、首项是正的，后面更好算。
      hint: 每一项都除以几，首项会更简单？
    zh-Hant:
      title: 各項同除以 <divisor>
      body: 每一項都除以 <divisor>，使首項係數更簡單。
      why: 兩邊每一項都除以同一個不為 $0$ 的數，解不變。
      simple: 數字小一點、首項是正的，後面更好算。
      hint: 每一項都除以多少，首項會更簡單？
  factorise:
    example: Solve x^2 + 7x + 12 = 0
    en:
      title: Factorise
      body: '<reason>'
      why: 'Factorising reverses expanding: $(x + p)(x + q) = x^2 + (p + q)x + pq$. The value does not change, but a product shows when it is $0$.'
      simple: Write the expression as two things multiplied together.
      hint: Which two factors multiply out to give the left side?
    zh-Hans:
      title: 分解因式
      body: '<reason>'
      why: 分解因式是整式乘法的逆运算：$(x + p)(x + q) = x^2 + (p + q)x + pq$。式子的值不变，但写成乘积就能看出它何时为 $0$。
      simple: 把式子写成两个因式相乘。
      hint: 哪两个因式相乘等于左边？
    zh-Hant:
      title: 因式分解
      body: '<reason>'
      why: 因式分解是展開的逆運算：$(x + p)(x + q) = x^2 + (p + q)x + pq$。式子的值不變，但寫成乘積就能看出它何時為 $0$。
      simple: 把式子寫成兩個因式相乘。
      hint: 哪兩個因式相乘等於左邊？
  split_zero_product:
    example: Solve (x - 4)(x + 2) = 0
    en:
      title: Set each factor to zero
      body: The product is $0$, so <factors> must be $0$.
      why: Numbers other than $0$ never multiply to give $0$. So if $ab = 0$, then $a = 0$ or $b = 0$.
      simple: The only way to get $0$ by multiplying is to multiply by $0$.
      hint: What value makes each factor equal to $0$?
    zh-Hans:
      title: 令每个因式为 0
      body: 乘积是 $0$，所以 <factors> 必须是 $0$。
      why: 不为 $0$ 的数相乘不可能得 $0$。所以若 $ab = 0$，则 $a = 0$ 或 $b = 0$。
      simple: 相乘得 $0$，其中一定有一个是 $0$。
      hint: 未知数取什么值时，各因式等于 $0$？
    zh-Hant:
      title: 令每個因式為 0
      body: 乘積是 $0$，所以 <factors> 必須是 $0$。
      why: 不為 $0$ 的數相乘不可能得到 $0$。所以若 $ab = 0$，則 $a = 0$ 或 $b = 0$。
      simple: 相乘得到 $0$，其中一定有一個是 $0$。
      hint: 未知數是什麼值時，各因式等於 $0$？
  use_repeated_factor:
    example: Solve x^2 - 6x + 9 = 0
    en:
      title: Set the factor to zero
      body: The only factor that can be $0$ is <factor>.
      why: A product or a power is $0$ only when one of its factors is $0$.
      simple: Only one expression here contains the unknown, so that is the one that must be $0$.
      hint: Which factor could be $0$?
    zh-Hans:
      title: 令因式为 0
      body: 可能等于 $0$ 的因式只有 <factor>。
      why: 只有某个因式是 $0$，乘积或乘方才会是 $0$。
      simple: 这里只有一个式子含有未知数，所以它必须是 $0$。
      hint: 哪个因式可能等于 $0$？
    zh-Hant:
      title: 令因式為 0
      body: 可能等於 $0$ 的因式只有 <factor>。
      why: 只有某個因式是 $0$，乘積或次方才會是 $0$。
      simple: 這裡只有一個式子含有未知數，所以它必須是 $0$。
      hint: 哪個因式可能等於 $0$？
  solve_each_factor:
    example: Solve (2x - 1)(3x + 4) = 0
    en:
      title: Solve each equation
      body: In each one, move any number to the right, then divide by the coefficient of <variable>.
      why: 'Each factor gives a linear equation: $ax + b = 0$ has the solution $x = -\frac{b}{a}$.'
      simple: You now have small, separate equations. Solve them one at a time.
      hint: How would you solve each of these on its own?
    zh-Hans:
      title: 分别求解
      body: 分别把常数项移到右边，再除以 <variable> 的系数。
      why: 每个因式给出一个一元一次方程：$ax + b = 0$ 的解是 $x = -\frac{b}{a}$。
      simple: 现在是几个简单的方程，一个一个解就行。
      hint: 单独看每个方程，你会怎么解？
    zh-Hant:
      title: 分別求解
      body: 分別把常數項移到右邊，再除以 <variable> 的係數。
      why: 每個因式都對應一個一元一次方程式：$ax + b = 0$ 的解是 $x = -\frac{b}{a}$。
      simple: 現在是幾個簡單的方程式，一個一個解就可以了。
      hint: 單獨看每個方程式，你會怎麼解？
  separate_constant:
    example: 'Solve by completing the square: x^2 + 4x - 1 = 0'
    en:
      title: Move the number to the right
      body: '<action>.'
      why: With only the unknown's terms on the left, you can add exactly the number that makes a perfect square.
      simple: Clear the plain number out of the way to make room for a better one.
      hint: Which term on the left has no unknown in it?
    zh-Hans:
      title: 把常数项移到右边
      body: '<action>。'
      why: 左边只留下含未知数的项，才方便加上恰好能配成完全平方的数。
      simple: 先把常数项移走，给配方腾出位置。
      hint: 左边哪一项不含未知数？
    zh-Hant:
      title: 把常數項移到右邊
      body: '<action>。'
      why: 左邊只留下含未知數的項，才方便加上恰好能配成完全平方式的數。
      simple: 先把常數項移走，替配方空出位置。
      hint: 左邊哪一項不含未知數？
  complete_square:
    example: 'Solve by completing the square: x^2 + 8x = 9'
    en:
      title: Complete the square
      body: Half of <coefficient> is <half>, and <calculation>. Add <square> to both sides.
      why: $(x + p)^2 = x^2 + 2px + p^2$, so the missing number is the square of half the coefficient of $x$.
      simple: Halve the number in front of the unknown, square it, and add the result to both sides.
      hint: What is half of the middle coefficient, and what is its square?
    zh-Hans:
      title: 配方
      body: '<coefficient> 的一半是 <half>，<calculation>。两边同时加上 <square>。'
      why: $(x + p)^2 = x^2 + 2px + p^2$，所以缺少的常数是一次项系数一半的平方。
      simple: 一次项系数取一半再平方，然后两边都加上它。
      hint: 一次项系数的一半是多少？它的平方呢？
    zh-Hant:
      title: 配方
      body: '<coefficient> 的一半是 <half>，<calculation>。兩邊同時加上 <square>。'
      why: $(x + p)^2 = x^2 + 2px + p^2$，所以缺少的常數是一次項係數一半的平方。
      simple: 一次項係數取一半再平方，然後兩邊都加上它。
      hint: 一次項係數的一半是多少？它的平方呢？
  write_as_square:
    example: 'Solve by completing the square: x^2 - 6x = 7'
    en:
      title: Write the left side as a square
      body: '<trinomial> is the square of <base>.'
      why: $a^2 + 2ab + b^2 = (a + b)^2$ and $a^2 - 2ab + b^2 = (a - b)^2$.
      simple: These three terms are what you get by multiplying one bracket by itself.
      hint: Which bracket, multiplied by itself, gives the left side?
    zh-Hans:
      title: 把左边写成平方
      body: '<trinomial> 是 <base> 的平方。'
      why: 完全平方公式：$a^2 + 2ab + b^2 = (a + b)^2$，$a^2 - 2ab + b^2 = (a - b)^2$。
      simple: 这三项正好是一个式子自己乘自己的结果。
      hint: 哪个式子的平方等于左边？
    zh-Hant:
      title: 把左邊寫成平方
      body: '<trinomial> 是 <base> 的平方。'
      why: 乘法公式：$a^2 + 2ab + b^2 = (a + b)^2$，$a^2 - 2ab + b^2 = (a - b)^2$。
      simple: 這三項正好是一個式子自己乘自己的結果。
      hint: 哪個式子的平方等於左邊？
  identify_coefficients:
    example: Solve x^2 + 3x - 5 = 0
    en:
      title: Read off the coefficients
      body: Compare the equation with $<a><x>^2 + <b><x> + <c> = 0$, keeping each sign with its number.
      why: The quadratic formula is written in terms of $a$, $b$ and $c$, and works for every quadratic equation.
      simple: $a$ goes with the square, $b$ goes with the plain unknown, and $c$ is the number on its own.
      hint: What are $a$, $b$ and $c$, including their signs?
    zh-Hans:
      title: 确定各项系数
      body: 对照一般形式 $<a><x>^2 + <b><x> + <c> = 0$，注意带上符号。
      why: 求根公式是用 $a$、$b$、$c$ 表示的，适用于所有一元二次方程。
      simple: $a$ 是二次项系数，$b$ 是一次项系数，$c$ 是常数项。
      hint: 连同符号，$a$、$b$、$c$ 各是多少？
    zh-Hant:
      title: 找出各項係數
      body: 對照 $<a><x>^2 + <b><x> + <c> = 0$，注意要連同正負號。
      why: 公式解是用 $a$、$b$、$c$ 表示的，適用於所有一元二次方程式。
      simple: $a$ 是二次項係數，$b$ 是一次項係數，$c$ 是常數項。
      hint: 連同正負號，$a$、$b$、$c$ 各是多少？
  compute_discriminant:
    example: Solve 2x^2 + x - 4 = 0
    en:
      title: Work out the discriminant
      body: $<b>^2 - 4<a><c>$ is <value>. <conclusion>
      why: The formula takes the square root of $b^2 - 4ac$. A positive number has two square roots, $0$ has one, and a negative number has no real one.
      simple: This one number tells you how many answers there are before you find them.
      hint: What is $b^2 - 4ac$? Take care with the negative signs.
    zh-Hans:
      title: 计算判别式
      body: $<b>^2 - 4<a><c>$ 等于 <value>。<conclusion>
      why: 求根公式要对 $b^2 - 4ac$ 开平方。正数有两个平方根，$0$ 只有一个，负数没有实数平方根。
      simple: 算出这个数，就能先知道方程有几个解。
      hint: $b^2 - 4ac$ 是多少？注意负号。
    zh-Hant:
      title: 計算判別式
      body: $<b>^2 - 4<a><c>$ 等於 <value>。<conclusion>
      why: 公式解要對 $b^2 - 4ac$ 開平方。正數有兩個平方根，$0$ 只有一個，負數沒有實數平方根。
      simple: 算出這個數，就能先知道方程式有幾個解。
      hint: $b^2 - 4ac$ 是多少？注意負號。
  apply_formula:
    example: Solve x^2 - 5x + 2 = 0
    en:
      title: Use the quadratic formula
      body: Put the numbers into $\frac{-<b> \pm \sqrt{<b>^2 - 4<a><c>}}{2<a>}$.
      why: The formula is what you get by completing the square on $ax^2 + bx + c = 0$, so it solves every quadratic equation.
      simple: Swap each letter in the formula for its number.
      hint: You know $a$, $b$ and the discriminant. Where does each go in the formula?
    zh-Hans:
      title: 代入求根公式
      body: 把数值代入 $\frac{-<b> \pm \sqrt{<b>^2 - 4<a><c>}}{2<a>}$。
      why: 对 $ax^2 + bx + c = 0$ 配方就得到求根公式，所以它适用于所有一元二次方程。
      simple: 把公式里的每个字母换成对应的数。
      hint: 已知 $a$、$b$ 和判别式，它们各在公式的什么位置？
    zh-Hant:
      title: 代入公式解
      body: 把數值代入 $\frac{-<b> \pm \sqrt{<b>^2 - 4<a><c>}}{2<a>}$。
      why: 對 $ax^2 + bx + c = 0$ 配方就得到公式解，所以它適用於所有一元二次方程式。
      simple: 把公式裡的每個字母換成對應的數。
      hint: 已知 $a$、$b$ 和判別式，它們各在公式的什麼位置？
  evaluate_formula:
    example: Solve x^2 + 4x + 1 = 0
    en:
      title: Simplify
      body: '<remark>'
      why: 'The sign $\pm$ stands for two calculations: one that adds the square root and one that subtracts it.'
      simple: Work it out once with plus and once with minus, then cancel if you can.
      hint: Can the square root be simplified? What do you get with plus, and with minus?
    zh-Hans:
      title: 化简
      body: '<remark>'
      why: $\pm$ 表示两个算式：一个加上平方根，一个减去平方根。
      simple: 取加号算一次，取减号再算一次，能约分就约分。
      hint: 根号能化简吗？取加号和取减号各得多少？
    zh-Hant:
      title: 化簡
      body: '<remark>'
      why: $\pm$ 表示兩個算式：一個加上平方根，一個減去平方根。
      simple: 取加號算一次，取減號再算一次，能約分就約分。
      hint: 根號能化簡嗎？取加號和取減號各得到多少？
  show_graph:
    example: Solve x^2 - 4x + 3 = 0
    en:
      title: See it on the graph
      body: The curve <curve> <contact>.
      why: On the horizontal axis the height of the curve is $0$, so the points where they meet are the solutions.
      simple: The answers are the places where the curve meets the horizontal axis.
      hint: Where is the height of the curve $0$?
    zh-Hans:
      title: 从图象上看
      body: '<curve> 的图象<contact>。'
      why: 横轴上的点纵坐标是 $0$，所以图象与横轴交点的横坐标就是方程的解。
      simple: 图象碰到横轴的位置就是答案。
      hint: 图象上哪些点的纵坐标是 $0$？
    zh-Hant:
      title: 從圖形上看
      body: '<curve> 的圖形<contact>。'
      why: 橫軸上的點縱坐標是 $0$，所以圖形與橫軸交點的橫坐標就是方程式的解。
      simple: 圖形碰到橫軸的位置就是答案。
      hint: 圖形上哪些點的縱坐標是 $0$？

phrases:
  two_numbers:
    en: Find two numbers that multiply to <product> and add to <sum>. They are <first> and <second>.
    zh-Hans: 找两个数，积是 <product>，和是 <sum>。它们是 <first> 和 <second>。
    zh-Hant: 找兩個數，乘積是 <product>，和是 <sum>。它們是 <first> 和 <second>。
  common_factor:
    en: Both terms contain <variable>, so take it outside a bracket. Dividing by it would lose a solution.
    zh-Hans: 两项都含有 <variable>，把它提到括号外。直接除以它会丢掉一个解。
    zh-Hant: 兩項都含有 <variable>，把它提到括號外。直接除以它會少掉一個解。
  difference_of_squares:
    en: 'This is a difference of two squares: the square of <first> minus the square of <second>.'
    zh-Hans: 这是 <first> 与 <second> 的平方差。
    zh-Hant: 這是 <first> 與 <second> 的平方差。
  root_is_zero:
    en: '<calculation>, so plus and minus give the same answer.'
    zh-Hans: '<calculation>，所以取加号和减号结果相同。'
    zh-Hant: '<calculation>，所以取加號和減號結果相同。'
  two_roots:
    en: It is positive, so there are two real roots.
    zh-Hans: 它大于 0，所以有两个不相等的实数根。
    zh-Hant: 它大於 0，所以有兩個相異實根。
  one_root:
    en: So there is one repeated root.
    zh-Hans: 所以有两个相等的实数根。
    zh-Hant: 所以有重根。
  no_roots:
    en: It is negative, so there are no real roots.
    zh-Hans: 它小于 0，所以没有实数根。
    zh-Hant: 它小於 0，所以沒有實根。
  root_stays:
    en: '<radical> does not simplify, so <tidied>. Take the plus sign, then the minus sign.'
    zh-Hans: '<radical> 已是最简，所以 <tidied>。分别取加号和减号。'
    zh-Hant: '<radical> 已是最簡根式，所以 <tidied>。分別取加號和減號。'
  root_simplifies:
    en: '<calculation>, so <tidied>. Take the plus sign, then the minus sign, and cancel any common factor.'
    zh-Hans: '<calculation>，所以 <tidied>。分别取加号和减号，能约分就约分。'
    zh-Hant: '<calculation>，所以 <tidied>。分別取加號和減號，能約分就約分。'
  crosses_axis:
    en: crosses the <variable>-axis at both answers
    zh-Hans: 与 <variable> 轴的两个交点对应两个解
    zh-Hant: 與 <variable> 軸的兩個交點對應兩個解
  touches_axis:
    en: just touches the <variable>-axis at the answer
    zh-Hans: 与 <variable> 轴只有一个公共点，对应方程的解
    zh-Hant: 與 <variable> 軸只交於一點，對應方程式的解
  misses_axis:
    en: never meets the <variable>-axis
    zh-Hans: 与 <variable> 轴没有交点
    zh-Hant: 與 <variable> 軸沒有交點
  meets_axis:
    en: meets the <variable>-axis at each answer
    zh-Hans: 与 <variable> 轴的每个交点对应一个解
    zh-Hant: 與 <variable> 軸的每個交點對應一個解
