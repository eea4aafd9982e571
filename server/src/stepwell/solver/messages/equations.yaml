rules:
  substitute_values:
    example: Solve d = rt for t when d = 120 and r = 40
    en:
      title: Substitute what you know
      body: Put <assignments> into <equation>.
      why: A letter and its value are equal, so one can take the place of the other.
      simple: Swap each letter that you know for its value.
      hint: Which letters do you already know?
    zh-Hans:
      title: 代入已知的值
      body: 把 <assignments> 代入 <equation>。
      why: 字母和它的值相等，所以可以互相替换。
      simple: 把已知的字母换成它的值。
      hint: 哪些字母的值已经知道了？
    zh-Hant:
      title: 代入已知的值
      body: 把 <assignments> 代入 <equation>。
      why: 文字符號和它的值相等，所以可以互相替換。
      simple: 把已知的文字符號換成它的值。
      hint: 哪些文字符號的值已經知道了？
  take_case:
    example: Solve |x - 2| = 2x - 7
    en:
      title: Case <number>
      body: Solve this case on its own.
      why: A value only has to satisfy one of the cases, so solve each and then put the answers together.
      simple: There is more than one possibility. Take them one at a time.
      hint: What do you get from this case alone?
    zh-Hans:
      title: 第 <number> 种情况
      body: 单独解这一种情况。
      why: 只要满足其中一种情况即可，所以分别求解，再把结果合起来。
      simple: 有不止一种可能，一种一种来。
      hint: 只看这一种情况，能得到什么？
    zh-Hant:
      title: 第 <number> 種情況
      body: 單獨解這一種情況。
      why: 只要滿足其中一種情況即可，所以分別求解，再把結果合起來。
      simple: 有不只一種可能，一種一種來。
      hint: 只看這一種情況，能得到什麼？
  take_root:
    example: Solve (x - 1)^2 = 16
    en:
      title: '<action>'
      body: '<remark>'
      why: A root undoes a power. An even power hides the sign, as in $3^2 = (-3)^2$, so undoing it gives two possibilities.
      simple: Ask which numbers give this value when raised to the power. For a square, remember the negative one.
      hint: What undoes the power? Could there be a negative answer too?
    zh-Hans:
      title: '<action>'
      body: '<remark>'
      why: 开方是乘方的逆运算。偶次方看不出正负，如 $3^2 = (-3)^2$，所以开偶次方有两种可能。
      simple: 想一想哪些数乘方后等于这个值。开平方时别忘了负的那个。
      hint: 怎样去掉乘方？会不会还有负的答案？
    zh-Hant:
      title: '<action>'
      body: '<remark>'
      why: 開方是乘方的逆運算。偶數次方看不出正負，如 $3^2 = (-3)^2$，所以開偶數次方有兩種可能。
      simple: 想一想哪些數乘方後等於這個值。開平方時別忘了負的那個。
      hint: 如何去掉次方？會不會還有負的答案？
  simplify_root:
    example: Solve x^2 = 20
    en:
      title: Simplify the root
      body: In simplest form, <calculation>.
      why: $\sqrt{a^2 b} = a\sqrt{b}$ for positive $a$, and multiplying the top and bottom of a fraction by the same root keeps its value.
      simple: Take perfect powers out of the root, and leave no root in a denominator.
      hint: Does the number under the root have a factor that is a perfect square?
    zh-Hans:
      title: 化简根式
      body: 化成最简形式：<calculation>。
      why: 当 $a$ 为正数时，$\sqrt{a^2 b} = a\sqrt{b}$；分子、分母同乘一个根式，分数的值不变。
      simple: 把开得尽方的因数移到根号外，分母中不留根号。
      hint: 被开方数有没有完全平方的因数？
    zh-Hant:
      title: 化簡根式
      body: 化成最簡根式：<calculation>。
      why: 當 $a$ 為正數時，$\sqrt{a^2 b} = a\sqrt{b}$；分子、分母同乘一個根式，分數的值不變。
      simple: 把可以開出來的因數移到根號外，分母中不留根號。
      hint: 根號內的數有沒有完全平方的因數？
  never_negative:
    example: Solve |x + 1| = -4
    en:
      title: This cannot happen
      body: '<kernel> is never negative, so it cannot equal <value>.'
      why: For real numbers, an absolute value, an even power and an even root are always $0$ or more.
      simple: One side can never be negative and the other side is negative, so they cannot be equal.
      hint: Can this expression ever be negative?
    zh-Hans:
      title: 不可能成立
      body: '<kernel> 不可能是负数，所以不会等于 <value>。'
      why: 在实数范围内，绝对值、偶次方和偶次算术根都大于或等于 $0$。
      simple: 一边不可能是负数，另一边却是负数，两边不会相等。
      hint: 这个式子有可能是负数吗？
    zh-Hant:
      title: 不可能成立
      body: '<kernel> 不可能是負數，所以不會等於 <value>。'
      why: 在實數範圍內，絕對值、偶數次方和偶數次根號的值都大於或等於 $0$。
      simple: 一邊不可能是負數，另一邊卻是負數，兩邊不會相等。
      hint: 這個式子有可能是負數嗎？
  raise_to_power:
    example: Solve sqrt(x + 3) = 4
    en:
      title: '<action>'
      body: 'This undoes the root: <powers>.'
      why: Equal numbers have equal powers. But $2$ and $-2$ have equal squares too, so check each answer in the original equation.
      simple: A power cancels the matching root. Apply it to the whole of each side.
      hint: What undoes this root?
    zh-Hans:
      title: '<action>'
      body: 这样可以去掉根号：<powers>。
      why: 相等的数乘方后仍然相等。但 $2$ 和 $-2$ 的平方也相等，所以要把结果代入原方程检验。
      simple: 乘方能抵消对应的根号，注意是整边一起乘方。
      hint: 怎样去掉这个根号？
    zh-Hant:
      title: '<action>'
      body: 這樣可以去掉根號：<powers>。
      why: 相等的數乘方後仍然相等。但 $2$ 和 $-2$ 的平方也相等，所以要把結果代入原方程式檢驗。
      simple: 乘方能抵銷對應的根號，注意是整邊一起乘方。
      hint: 如何去掉這個根號？
  split_absolute_value:
    example: Solve |x - 3| = 5
    en:
      title: Split into two cases
      body: The expression inside the bars, <content>, is either <value> or <opposite>.
      why: An absolute value is a distance from $0$, and a number and its opposite are the same distance away.
      simple: The bars hide the sign, so try both signs.
      hint: Which two values could the inside of the bars have?
    zh-Hans:
      title: 分两种情况
      body: 绝对值符号里的 <content> 等于 <value> 或 <opposite>。
      why: 绝对值表示到原点的距离，互为相反数的两个数到原点的距离相等。
      simple: 绝对值看不出正负，所以正、负都要试。
      hint: 绝对值符号里的式子可能是哪两个值？
    zh-Hant:
      title: 分兩種情況
      body: 絕對值符號裡的 <content> 等於 <value> 或 <opposite>。
      why: 絕對值表示到原點的距離，互為相反數的兩個數到原點的距離相等。
      simple: 絕對值看不出正負，所以正、負都要試。
      hint: 絕對值符號裡的式子可能是哪兩個值？
  absolute_value_zero:
    example: Solve |2x - 6| = 0
    en:
      title: Remove the bars
      body: Only $0$ has an absolute value of $0$, so <content> must be $0$.
      why: An absolute value is a distance from $0$, and only $0$ itself is at distance $0$.
      simple: Zero has no sign, so there is just one case.
      hint: Which numbers have an absolute value of $0$?
    zh-Hans:
      title: 去掉绝对值符号
      body: 只有 $0$ 的绝对值是 $0$，所以 <content> 必须是 $0$。
      why: 绝对值表示到原点的距离，距离为 $0$ 的只有 $0$ 本身。
      simple: 零没有正负，所以只有一种情况。
      hint: 哪些数的绝对值是 $0$？
    zh-Hant:
      title: 去掉絕對值符號
      body: 只有 $0$ 的絕對值是 $0$，所以 <content> 必須是 $0$。
      why: 絕對值表示到原點的距離，距離為 $0$ 的只有 $0$ 本身。
      simple: 零沒有正負，所以只有一種情況。
      hint: 哪些數的絕對值是 $0$？
  exclude_values:
    example: Solve 6/(x - 1) = 3
    en:
      title: Note the excluded values
      body: 'A denominator is $0$ when <variable> is <values>. You cannot divide by $0$, so:'
      why: Division by $0$ is undefined, so the equation has no meaning at these values.
      simple: You can never divide by $0$. Write down the values that would make that happen.
      hint: Which values make a denominator $0$?
    zh-Hans:
      title: 确定取值范围
      body: 当 <variable> 是 <values> 时分母为 $0$，所以不能取。
      why: 除数不能为 $0$，取这些值时方程没有意义。
      simple: 分母不能是 $0$，先把会让分母为 $0$ 的值记下来。
      hint: 哪些值会使分母为 $0$？
    zh-Hant:
      title: 找出不能取的值
      body: 當 <variable> 是 <values> 時分母為 $0$，所以不能取。
      why: 除數不能為 $0$，取這些值時方程式沒有意義。
      simple: 分母不能是 $0$，先把會讓分母為 $0$ 的值記下來。
      hint: 哪些值會使分母為 $0$？
  cross_multiply:
    example: Solve 3/x = 4/10
    en:
      title: Cross-multiply
      body: Multiply <a> by <d>, and <c> by <b>. The two products are equal.
      why: 'Multiplying both sides of $\frac{a}{b} = \frac{c}{d}$ by $bd$ gives $ad = bc$. The same holds for $a : b = c : d$.'
      simple: When two fractions are equal, each top times the other bottom gives the same result.
      hint: What do you get if you multiply both sides by both denominators?
    zh-Hans:
      title: 交叉相乘
      body: '<a> 与 <d> 的积等于 <c> 与 <b> 的积。'
      why: '$\frac{a}{b} = \frac{c}{d}$ 两边同乘 $bd$，得 $ad = bc$。对 $a : b = c : d$ 就是内项积等于外项积。'
      simple: 两个分数相等时，分子乘对方的分母，结果相同。
      hint: 两边同时乘两个分母，会得到什么？
    zh-Hant:
      title: 交叉相乘
      body: '<a> 與 <d> 的乘積等於 <c> 與 <b> 的乘積。'
      why: '$\frac{a}{b} = \frac{c}{d}$ 兩邊同乘 $bd$，得到 $ad = bc$。對 $a : b = c : d$ 就是內項乘積等於外項乘積。'
      simple: 兩個分數相等時，分子乘對方的分母，結果相同。
      hint: 兩邊同時乘以兩個分母，會得到什麼？
  factorise_denominators:
    example: Solve 1/(x - 2) + 1/(x + 2) = 6/(x^2 - 4)
    en:
      title: Factorise the denominators
      body: 'This shows which factors they share: <equalities>.'
      why: The lowest common denominator needs each factor only as often as it appears in any one denominator.
      simple: Breaking the denominators into factors shows which pieces they share.
      hint: Can any denominator be factorised?
    zh-Hans:
      title: 把分母分解因式
      body: 分解得 <equalities>。
      why: 最简公分母只需取各分母中每个因式的最高次幂。
      simple: 把分母分解开，就能看出它们有哪些相同的因式。
      hint: 有没有分母可以分解因式？
    zh-Hant:
      title: 把分母因式分解
      body: 分解得到 <equalities>。
      why: 最低公分母只需取各分母中每個因式的最高次方。
      simple: 把分母分解開，就能看出它們有哪些相同的因式。
      hint: 有沒有分母可以因式分解？
  multiply_by_denominator:
    example: Solve 1/x + 1/3 = 1/2
    en:
      title: Clear the fractions
      body: Multiply every term by the lowest common denominator, <multiplier>, and cancel.
      why: Multiplying both sides by the same expression keeps them equal. It can add a false answer where that expression is $0$, so check at the end.
      simple: Multiply by something that every denominator goes into, and the fractions disappear.
      hint: What is the simplest expression that every denominator divides into?
    zh-Hans:
      title: 去分母
      body: 每一项都乘最简公分母 <multiplier>，再约分。
      why: 两边同乘一个式子仍然相等。但这个式子为 $0$ 时可能产生增根，所以最后要检验。
      simple: 乘一个能被所有分母整除的式子，分母就没有了。
      hint: 各分母的最简公分母是什么？
    zh-Hant:
      title: 去分母
      body: 每一項都乘以最低公分母 <multiplier>，再約分。
      why: 兩邊同乘一個式子仍然相等。但這個式子為 $0$ 時可能產生增根，所以最後要檢驗。
      simple: 乘上一個能被所有分母整除的式子，分母就不見了。
      hint: 各分母的最低公倍式是什麼？
  substitute:
    example: Solve x^4 - 13x^2 + 36 = 0
    en:
      title: Use a substitution
      body: Let <definition>. The equation becomes one that you know how to solve.
      why: Giving a repeated expression a name changes nothing, but it shows the simpler equation underneath.
      simple: The same piece appears more than once. Call it by one letter for now.
      hint: Is one part of the equation the square of another, or a multiple of it?
    zh-Hans:
      title: 换元
      body: 设 <definition>，方程就变成熟悉的形式。
      why: 用一个字母表示重复出现的式子，方程不变，结构却更清楚。
      simple: 同一个式子出现了不止一次，先用一个字母代替它。
      hint: 方程中有没有一部分是另一部分的平方或倍数？
    zh-Hant:
      title: 變數代換
      body: 令 <definition>，方程式就變成熟悉的形式。
      why: 用一個字母表示重複出現的式子，方程式不變，結構卻更清楚。
      simple: 同一個式子出現了不只一次，先用一個字母代替它。
      hint: 方程式中有沒有一部分是另一部分的平方或倍數？
  substitute_back:
    example: Solve x^4 - 10x^2 + 9 = 0
    en:
      title: Substitute back
      body: Replace <new> with <value>.
      why: The question asks for the original unknown, and the new letter was only a name for an expression in it.
      simple: You have found the new letter, but not the unknown yet. Put the original expression back.
      hint: What did the new letter stand for?
    zh-Hans:
      title: 代回原式
      body: 把 <new> 换回 <value>。
      why: 题目要求的是原来的未知数，新字母只是一个式子的代号。
      simple: 求出的是新字母，还不是未知数，要把原来的式子换回去。
      hint: 新字母代表的是什么？
    zh-Hant:
      title: 代回原式
      body: 把 <new> 換回 <value>。
      why: 題目要求的是原來的未知數，新字母只是一個式子的代號。
      simple: 求出的是新字母，還不是未知數，要把原來的式子換回去。
      hint: 新字母代表的是什麼？
  reject_root:
    example: Solve sqrt(x + 2) = x
    en:
      title: Reject <candidate>
      body: 'Try <candidate> in the original equation: <reason>. It is not a solution.'
      why: Squaring, splitting an absolute value, clearing fractions or combining logarithms can add values that do not fit the original equation.
      simple: The working can produce an answer that does not really work, so test each one.
      hint: Does each answer work in the original equation?
    zh-Hans:
      title: 舍去 <candidate>
      body: 把 <candidate> 代入原方程：<reason>。它是增根，应舍去。
      why: 两边平方、去绝对值、去分母或合并对数，都可能产生不满足原方程的增根。
      simple: 解题过程可能多出不符合的答案，所以每个都要检验。
      hint: 每个答案都满足原方程吗？
    zh-Hant:
      title: 捨去 <candidate>
      body: 把 <candidate> 代入原方程式：<reason>，所以不合。
      why: 兩邊平方、去絕對值、去分母或合併對數，都可能產生不滿足原方程式的增根。
      simple: 解題過程可能多出不合的答案，所以每個都要檢驗。
      hint: 每個答案都滿足原方程式嗎？
  round:
    example: Solve x^2 = 7 to 2 decimal places
    en:
      title: Round the answer
      body: Work out the exact value on a calculator, then round it to <precision>
      why: Rounding only at the end stops small errors from building up.
      simple: 'Look at the next digit: $5$ or more rounds up.'
      hint: What is the first digit that you will not keep?
    zh-Hans:
      title: 取近似值
      body: 用计算器算出数值，再四舍五入，保留 <precision>。
      why: 到最后一步才取近似值，误差不会累积。
      simple: 看下一位数字，满 $5$ 就进一。
      hint: 要舍去的第一位数字是几？
    zh-Hant:
      title: 取近似值
      body: 用計算機算出數值，再四捨五入，取 <precision>。
      why: 到最後一步才取近似值，誤差不會累積。
      simple: 看下一位數字，滿 $5$ 就進位。
      hint: 要捨去的第一位數字是多少？
  show_graph:
    example: Solve |x - 1| = 3
    en:
      title: See it on the graph
      body: The graphs of <left> and <right> <contact>.
      why: Where two graphs meet, they have the same height, so the two sides of the equation are equal.
      simple: Draw each side as a graph. The answers are where they meet.
      hint: Where do the two graphs have the same height?
    zh-Hans:
      title: 从图象上看
      body: '<left> 与 <right> 的图象<contact>。'
      why: 在交点处两个图象的纵坐标相同，也就是方程两边相等。
      simple: 把两边分别画成图象，相交的位置就是答案。
      hint: 两个图象在哪里一样高？
    zh-Hant:
      title: 從圖形上看
      body: '<left> 與 <right> 的圖形<contact>。'
      why: 在交點處兩個圖形的縱坐標相同，也就是方程式兩邊相等。
      simple: 把兩邊分別畫成圖形，相交的位置就是答案。
      hint: 兩個圖形在哪裡一樣高？

phrases:
  decimal_places:
    en: '<count> d.p.'
    zh-Hans: '<count> 位小数'
    zh-Hant: '<count> 位小數'
  significant_figures:
    en: '<count> s.f.'
    zh-Hans: '<count> 位有效数字'
    zh-Hant: '<count> 位有效數字'
  conditional:
    en: '<answer> (a conditional equation)'
    zh-Hans: '<answer>（条件等式）'
    zh-Hant: '<answer>（條件等式）'
  identity:
    en: '<answer> (an identity)'
    zh-Hans: '<answer>（恒等式）'
    zh-Hant: '<answer>（恆等式）'
  contradiction:
    en: '<answer> (a contradiction)'
    zh-Hans: '<answer>（矛盾方程）'
    zh-Hant: '<answer>（矛盾方程式）'
  either:
    en: '<a> or <b>'
    zh-Hans: '<a> 或 <b>'
    zh-Hant: '<a> 或 <b>'
  no_solution:
    en: No solution
    zh-Hans: 无解
    zh-Hant: 無解
  no_real_solution:
    en: No real solution
    zh-Hans: 无实数解
    zh-Hant: 無實數解
  all_reals:
    en: All real numbers
    zh-Hans: 全体实数
    zh-Hant: 所有實數
  all_reals_except:
    en: All real numbers except <values>
    zh-Hans: 除 <values> 以外的全体实数
    zh-Hant: 除了 <values> 以外的所有實數
  root_square:
    en: Take the square root of both sides
    zh-Hans: 两边开平方
    zh-Hant: 兩邊開平方
  root_cube:
    en: Take the cube root of both sides
    zh-Hans: 两边开立方
    zh-Hant: 兩邊開立方
  root_nth:
    en: Undo the power of <index> with a root
    zh-Hans: 两边开 <index> 次方
    zh-Hant: 兩邊開 <index> 次方
  power_square:
    en: Square both sides
    zh-Hans: 两边平方
    zh-Hant: 兩邊平方
  power_cube:
    en: Cube both sides
    zh-Hans: 两边立方
    zh-Hant: 兩邊立方
  power_nth:
    en: Raise both sides to the power of <index>
    zh-Hans: 两边同时 <index> 次方
    zh-Hant: 兩邊同取 <index> 次方
  both_signs:
    en: There are two roots of <value>, one positive and one negative, so keep both signs.
    zh-Hans: 对 <value> 开偶次方，有正、负两个结果，都要保留。
    zh-Hant: 把 <value> 開偶數次方，有正、負兩個結果，都要保留。
  one_sign:
    en: Only one real number gives <value> when raised to this power.
    zh-Hans: 只有一个实数这样乘方后等于 <value>。
    zh-Hant: 只有一個實數這樣乘方後等於 <value>。
  sides_differ:
    en: the left side is <left> but the right side is <right>
    zh-Hans: 左边是 <left>，右边却是 <right>
    zh-Hant: 左邊是 <left>，右邊卻是 <right>
  zero_denominator:
    en: it makes a denominator $0$
    zh-Hans: 分母为 $0$
    zh-Hant: 分母為 $0$
  not_real:
    en: part of the equation has no real value
    zh-Hans: 有一部分在实数范围内没有意义
    zh-Hant: 有一部分在實數範圍內沒有意義
  graphs_meet:
    en: meet at each solution
    zh-Hans: 相交，交点的横坐标就是方程的解
    zh-Hant: 相交，交點的橫坐標就是方程式的解
  graphs_miss:
    en: never meet
    zh-Hans: 没有交点
    zh-Hant: 沒有交點
  graph_alt:
    en: Graph of <curves>.
    zh-Hans: '<curves> 的图象。'
    zh-Hant: '<curves> 的圖形。'
  graph_alt_with_points:
    en: 'Graph of <curves>. Marked: <points>.'
    zh-Hans: '<curves> 的图象，标出了 <points>。'
    zh-Hant: '<curves> 的圖形，標出了 <points>。'
  check_none:
    en: A separate numerical search found no value that fits the original equation.
    zh-Hans: 另用数值方法搜索，也没有找到满足原方程的值。
    zh-Hant: 另外用數值方法搜尋，也沒有找到滿足原方程式的值。
  check_one:
    en: 'This value fits the original equation:'
    zh-Hans: 代入原方程，两边相等：
    zh-Hant: 代入原方程式，兩邊相等：
  check_two:
    en: 'Both values fit the original equation:'
    zh-Hans: 两个值都满足原方程：
    zh-Hant: 兩個值都滿足原方程式：
  check_many:
    en: 'Every value fits the original equation:'
    zh-Hans: 每个值都满足原方程：
    zh-Hant: 每個值都滿足原方程式：
  check_identity:
    en: 'Every value tested fits the original equation, such as <example>:'
    zh-Hans: 检验的每个值都满足原方程，例如 <example>：
    zh-Hant: 檢驗的每個值都滿足原方程式，例如 <example>：
  check_formula:
    en: 'Put back into the original formula, this gave equal sides for every set of numbers tested:'
    zh-Hans: 代回原式，用多组数值检验，两边都相等：
    zh-Hant: 代回原式，用多組數值檢驗，兩邊都相等：
