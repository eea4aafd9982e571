rules:
  reveal_bracket:
    example: Factorise a(x - y) + b(y - x)
    en:
      title: Make the brackets match
      body: Take any common factor or minus sign out of each bracket, so that the same bracket appears in every term.
      why: 'Reversing a subtraction changes its sign: $b - a = -(a - b)$. Brackets that look different can hide the same factor.'
      simple: The brackets are nearly the same. Tidy them until they match exactly.
      hint: How are the brackets related?
    zh-Hans:
      title: 把括号化成相同的
      body: 从每个括号中提出公因式或负号，使每一项都含有相同的括号。
      why: 交换减法的顺序要变号：$b - a = -(a - b)$。看起来不同的括号可能含有相同的因式。
      simple: 这些括号很像，整理一下就完全一样了。
      hint: 这些括号之间有什么关系？
    zh-Hant:
      title: 把括號化成相同的
      body: 從每個括號中提出公因式或負號，使每一項都含有相同的括號。
      why: 交換減法的順序要變號：$b - a = -(a - b)$。看起來不同的括號可能含有相同的因式。
      simple: 這些括號很像，整理一下就完全一樣了。
      hint: 這些括號之間有什麼關係？

  common_bracket:
    example: Factorise 5x(x + 1) + 3(x + 1)
    en:
      title: Take out the common bracket
      body: <factor> is a factor of each part, so write it once, times what is left.
      why: This is the distributive law in reverse, with a whole bracket as the common factor.
      simple: Treat the bracket as one object. Five of it plus three of it is (five plus three) of it.
      hint: Which bracket appears more than once?
    zh-Hans:
      title: 提出相同的括号
      body: 每一部分都含有因式 <factor>，把它提出来，再乘以剩下的部分。
      why: 这是反过来使用分配律，把整个括号当作公因式。
      simple: 把括号看成一样东西：五个它加三个它，就是（五加三）个它。
      hint: 哪个括号出现了不止一次？
    zh-Hant:
      title: 提出相同的括號
      body: 每一部分都含有因式 <factor>，把它提出來，再乘以剩下的部分。
      why: 這是反過來使用分配律，把整個括號當作公因式。
      simple: 把括號看成一樣東西：五個它加三個它，就是（五加三）個它。
      hint: 哪個括號出現了不只一次？

  extract_sign:
    example: Factorise -x^2 + 5x - 6
    en:
      title: Take out a minus sign
      body: Taking out $-1$ makes the first term positive. Every term changes sign.
      why: Multiplying the bracket by $-1$ gives back the original terms.
      simple: It is easier to factorise when the first term is positive.
      hint: What is the sign of the first term?
    zh-Hans:
      title: 提出负号
      body: 提出 $-1$，使第一项为正，括号里每一项都要变号。
      why: 括号乘以 $-1$ 就得到原来的各项。
      simple: 第一项是正的，分解起来更容易。
      hint: 第一项是什么符号？
    zh-Hant:
      title: 提出負號
      body: 提出 $-1$，使第一項為正，括號裡每一項都要變號。
      why: 括號乘以 $-1$ 就得到原來的各項。
      simple: 第一項是正的，分解起來更容易。
      hint: 第一項是什麼符號？

  find_common_factor:
    example: Factorise 6x^2 + 9x
    en:
      title: Find the common factor
      body: Every term is a multiple of <factor>.
      why: The highest common factor uses the largest number and the lowest power of each letter that divide every term.
      simple: Look for the biggest piece that all the terms share.
      hint: Check the numbers first, then each letter.
    zh-Hans:
      title: 找出公因式
      body: 每一项都含有因式 <factor>。
      why: 公因式取各项系数的最大公因数，以及相同字母的最低次方。
      simple: 找出所有项都含有的最大的那一部分。
      hint: 先看系数，再看每个字母。
    zh-Hant:
      title: 找出公因式
      body: 每一項都含有因式 <factor>。
      why: 公因式取各項係數的最大公因數，以及相同字母的最低次方。
      simple: 找出所有項都含有的最大的那一部分。
      hint: 先看係數，再看每個字母。

  extract_common_factor:
    example: Factorise 6x^2 + 9x
    en:
      title: Take out the common factor
      body: Write <factor> in front of a bracket, with what is left of each term inside.
      why: 'This is the distributive law in reverse: $ab + ac = a(b + c)$.'
      simple: Write the shared part once, outside. The leftovers go in the bracket.
      hint: Multiply back out in your head to check.
    zh-Hans:
      title: 提出公因式
      body: 把 <factor> 写在括号前，每一项剩下的部分写在括号里。
      why: 这是反过来使用分配律：$ab + ac = a(b + c)$。
      simple: 共同的部分只在外面写一次，剩下的放进括号。
      hint: 在心里乘回去检验一下。
    zh-Hant:
      title: 提出公因式
      body: 把 <factor> 寫在括號前，每一項剩下的部分寫在括號裡。
      why: 這是反過來使用分配律：$ab + ac = a(b + c)$。
      simple: 共同的部分只在外面寫一次，剩下的放進括號。
      hint: 在心裡乘回去檢驗一下。

  order_terms:
    example: Factorise 6 + x^2 + 5x
    en:
      title: Put the terms in order
      body: Write the highest power first. Each term keeps its sign.
      why: Terms can be added in any order, and the usual patterns are written with falling powers.
      simple: Patterns are easier to spot when the terms are lined up.
      hint: Which term has the highest power?
    zh-Hans:
      title: 按降幂排列
      body: 把次数最高的项写在最前面，每一项都带着自己的符号。
      why: 相加的顺序可以任意调换，而常用的公式都是按降幂排列的。
      simple: 排好顺序，更容易看出规律。
      hint: 哪一项的次数最高？
    zh-Hant:
      title: 依降冪排列
      body: 把次數最高的項寫在最前面，每一項都帶著自己的符號。
      why: 相加的順序可以任意調換，而常用的公式都是依降冪排列的。
      simple: 排好順序，更容易看出規律。
      hint: 哪一項的次數最高？

  find_squares:
    example: Factorise 4y^2 - 25
    en:
      title: Spot two squares
      body: This is the square of <a> minus the square of <b>.
      why: An expression of the form $a^{2} - b^{2}$ always factorises, so it helps to find $a$ and $b$.
      simple: Both parts are something times itself, with a minus sign between them.
      hint: What was squared to make each part?
    zh-Hans:
      title: 写成两个平方的差
      body: 这是 <a> 的平方减去 <b> 的平方。
      why: 形如 $a^{2} - b^{2}$ 的式子一定可以分解，所以先找出 $a$ 和 $b$。
      simple: 两部分都是某个式子乘以它自己，中间是减号。
      hint: 每一部分分别是什么的平方？
    zh-Hant:
      title: 寫成兩個平方的差
      body: 這是 <a> 的平方減去 <b> 的平方。
      why: 形如 $a^{2} - b^{2}$ 的式子一定可以分解，所以先找出 $a$ 和 $b$。
      simple: 兩部分都是某個式子乘以它自己，中間是減號。
      hint: 每一部分分別是什麼的平方？

  difference_of_squares:
    example: Factorise 4y^2 - 25
    en:
      title: Use the difference of two squares
      body: Use $a^{2} - b^{2} = (a - b)(a + b)$ with <a> and <b>.
      why: When $(a - b)(a + b)$ is multiplied out, the middle terms cancel and $a^{2} - b^{2}$ is left.
      simple: Write the same two things in both brackets, once with a minus and once with a plus.
      hint: The two brackets differ only in a sign.
    zh-Hans:
      title: 利用平方差公式
      body: 对 <a> 和 <b> 使用 $a^{2} - b^{2} = (a - b)(a + b)$。
      why: $(a - b)(a + b)$ 展开后中间两项抵消，只剩下 $a^{2} - b^{2}$。
      simple: 两个括号里写同样的两部分，一个用减号，一个用加号。
      hint: 两个括号只差一个符号。
    zh-Hant:
      title: 利用平方差公式
      body: 對 <a> 和 <b> 使用 $a^{2} - b^{2} = (a - b)(a + b)$。
      why: $(a - b)(a + b)$ 展開後中間兩項抵銷，只剩下 $a^{2} - b^{2}$。
      simple: 兩個括號裡寫同樣的兩部分，一個用減號，一個用加號。
      hint: 兩個括號只差一個符號。

  find_cubes:
    example: Factorise x^3 + 8
    en:
      title: Spot two cubes
      body: The terms are the cubes of <a> and <b>.
      why: A sum or a difference of two cubes always factorises, so it helps to find what was cubed.
      simple: Each term is three copies of something multiplied together.
      hint: The first cube numbers are 1, 8, 27, 64 and 125.
    zh-Hans:
      title: 写成两个立方
      body: 这两项分别是 <a> 和 <b> 的立方。
      why: 两个立方的和或差一定可以分解，所以先找出它们各是什么的立方。
      simple: 每一项都是三个相同的式子相乘。
      hint: 最小的几个立方数是 1、8、27、64、125。
    zh-Hant:
      title: 寫成兩個立方
      body: 這兩項分別是 <a> 和 <b> 的立方。
      why: 兩個立方的和或差一定可以分解，所以先找出它們各是什麼的立方。
      simple: 每一項都是三個相同的式子相乘。
      hint: 最小的幾個立方數是 1、8、27、64、125。

  sum_of_cubes:
    example: Factorise x^3 + 8
    en:
      title: Use the sum of two cubes
      body: Use $a^{3} + b^{3} = (a + b)(a^{2} - ab + b^{2})$ with <a> and <b>.
      why: When the brackets are multiplied out, everything cancels except $a^{3}$ and $b^{3}$.
      simple: 'The three signs go: same, opposite, always plus.'
      hint: The first bracket holds the two cube roots.
    zh-Hans:
      title: 利用立方和公式
      body: 对 <a> 和 <b> 使用 $a^{3} + b^{3} = (a + b)(a^{2} - ab + b^{2})$。
      why: 把括号展开，除了 $a^{3}$ 和 $b^{3}$，其他项都抵消了。
      simple: 三个符号依次是：相同、相反、一定是加。
      hint: 第一个括号里是两个立方根。
    zh-Hant:
      title: 利用立方和公式
      body: 對 <a> 和 <b> 使用 $a^{3} + b^{3} = (a + b)(a^{2} - ab + b^{2})$。
      why: 把括號展開，除了 $a^{3}$ 和 $b^{3}$，其他項都抵銷了。
      simple: 三個符號依序是：相同、相反、一定是加。
      hint: 第一個括號裡是兩個立方根。

  difference_of_cubes:
    example: Factorise x^3 - 8
    en:
      title: Use the difference of two cubes
      body: Use $a^{3} - b^{3} = (a - b)(a^{2} + ab + b^{2})$ with <a> and <b>.
      why: When the brackets are multiplied out, everything cancels except $a^{3}$ and $-b^{3}$.
      simple: 'The three signs go: same, opposite, always plus.'
      hint: The first bracket holds the two cube roots.
    zh-Hans:
      title: 利用立方差公式
      body: 对 <a> 和 <b> 使用 $a^{3} - b^{3} = (a - b)(a^{2} + ab + b^{2})$。
      why: 把括号展开，除了 $a^{3}$ 和 $-b^{3}$，其他项都抵消了。
      simple: 三个符号依次是：相同、相反、一定是加。
      hint: 第一个括号里是两个立方根。
    zh-Hant:
      title: 利用立方差公式
      body: 對 <a> 和 <b> 使用 $a^{3} - b^{3} = (a - b)(a^{2} + ab + b^{2})$。
      why: 把括號展開，除了 $a^{3}$ 和 $-b^{3}$，其他項都抵銷了。
      simple: 三個符號依序是：相同、相反、一定是加。
      hint: 第一個括號裡是兩個立方根。

  factor_pairs:
    example: Factorise mn - 6m - 4n + 24
    en:
      title: Factorise in pairs
      body: Take <left> out of <left_pair>, and <right> out of <right_pair>.
      why: If both pairs leave the same bracket, that bracket is a common factor of the whole expression.
      simple: Split the four terms into two teams and find what each team shares.
      hint: Choose the signs so that both brackets are the same.
    zh-Hans:
      title: 分组提公因式
      body: 从 <left_pair> 中提出 <left>，从 <right_pair> 中提出 <right>。
      why: 如果两组剩下的括号相同，这个括号就是整个式子的公因式。
      simple: 把四项分成两组，分别找出每组共同的部分。
      hint: 选好符号，让两个括号完全相同。
    zh-Hant:
      title: 分組提公因式
      body: 從 <left_pair> 中提出 <left>，從 <right_pair> 中提出 <right>。
      why: 如果兩組剩下的括號相同，這個括號就是整個式子的公因式。
      simple: 把四項分成兩組，分別找出每組共同的部分。
      hint: 選好符號，讓兩個括號完全相同。

  factor_theorem:
    example: Factorise x^3 - 7x + 6
    en:
      title: Use the factor theorem
      body: Trying <root> gives <working>, so <factor> is a factor. Dividing by it leaves <quotient>.
      why: If a polynomial is $0$ when $x = r$, then $x - r$ divides it exactly.
      simple: Find a number that makes the expression zero. It tells you one of the brackets.
      hint: Try the factors of the constant term.
    zh-Hans:
      title: 利用因式定理
      body: 代入 <root>，得 <working>，所以 <factor> 是一个因式。除以它得到 <quotient>。
      why: 如果多项式在 $x = r$ 时的值为 $0$，那么它能被 $x - r$ 整除。
      simple: 找一个使式子等于零的数，就知道其中一个括号了。
      hint: 试一试常数项的因数。
    zh-Hant:
      title: 利用因式定理
      body: 代入 <root>，得 <working>，所以 <factor> 是一個因式。除以它得到 <quotient>。
      why: 如果多項式在 $x = r$ 時的值為 $0$，那麼它能被 $x - r$ 整除。
      simple: 找一個使式子等於零的數，就知道其中一個括號了。
      hint: 試一試常數項的因數。

  find_perfect_square:
    example: Factorise x^2 + 6x + 9
    en:
      title: Spot a perfect square
      body: The outer terms are the squares of <a> and <b>, and the middle term is twice their product.
      why: Squaring a bracket with two terms always gives two squares and twice the product.
      simple: Check the two ends first, then see whether the middle fits.
      hint: Are the first and last terms squares?
    zh-Hans:
      title: 找出完全平方式
      body: 首末两项分别是 <a> 和 <b> 的平方，中间项是它们乘积的两倍。
      why: 两项的和或差的平方，展开后总是两个平方项和乘积的两倍。
      simple: 先看两头，再看中间对不对得上。
      hint: 首项和末项都是平方吗？
    zh-Hant:
      title: 找出完全平方式
      body: 首末兩項分別是 <a> 和 <b> 的平方，中間項是它們乘積的兩倍。
      why: 兩項的和或差的平方，展開後總是兩個平方項和乘積的兩倍。
      simple: 先看頭尾，再看中間是否符合。
      hint: 首項和末項都是平方嗎？

  perfect_square:
    example: Factorise x^2 + 6x + 9
    en:
      title: Write it as a square
      body: Put <a> and <b> in one bracket, with the sign of the middle term, and square it.
      why: $a^{2} + 2ab + b^{2} = (a + b)^{2}$ and $a^{2} - 2ab + b^{2} = (a - b)^{2}$.
      simple: Both brackets are the same, so write one of them squared.
      hint: The sign in the bracket matches the middle term.
    zh-Hans:
      title: 写成平方的形式
      body: 把 <a> 和 <b> 写进一个括号，符号和中间项相同，再平方。
      why: $a^{2} + 2ab + b^{2} = (a + b)^{2}$，$a^{2} - 2ab + b^{2} = (a - b)^{2}$。
      simple: 两个括号相同，写成一个括号的平方就可以了。
      hint: 括号里的符号和中间项相同。
    zh-Hant:
      title: 寫成平方的形式
      body: 把 <a> 和 <b> 寫進一個括號，符號和中間項相同，再平方。
      why: $a^{2} + 2ab + b^{2} = (a + b)^{2}$，$a^{2} - 2ab + b^{2} = (a - b)^{2}$。
      simple: 兩個括號相同，寫成一個括號的平方就可以了。
      hint: 括號裡的符號和中間項相同。

  split_middle:
    example: Factorise x^2 - 2x - 3
    en:
      title: Split the middle term
      body: Find two numbers with product <product> and sum <sum>. They are <first> and <second>, so use them to split <middle>.
      why: When two brackets are multiplied out to $ax^{2} + bx + c$, the two middle coefficients add to $b$ and multiply to $ac$.
      simple: 'It is a number puzzle: list the pairs that multiply to the right number, then pick the pair with the right total.'
      hint: If the product is negative, the two numbers have different signs.
    zh-Hans:
      title: 拆开中间项
      body: 找两个数，使它们的积为 <product>，和为 <sum>。这两个数是 <first> 和 <second>，用它们拆开 <middle>。
      why: 两个括号展开成 $ax^{2} + bx + c$ 时，中间两项的系数之和是 $b$，乘积是 $ac$。
      simple: 这是一道猜数题：列出乘积符合的各组数，再挑出和也符合的那一组。
      hint: 如果积是负数，这两个数的符号不同。
    zh-Hant:
      title: 拆開中間項
      body: 找兩個數，使它們的積為 <product>，和為 <sum>。這兩個數是 <first> 和 <second>，用它們拆開 <middle>。
      why: 兩個括號展開成 $ax^{2} + bx + c$ 時，中間兩項的係數之和是 $b$，乘積是 $ac$。
      simple: 這是一個猜數遊戲：列出乘積符合的各組數，再挑出和也符合的那一組。
      hint: 如果積是負數，這兩個數的符號不同。

  substitute:
    example: Factorise (x - 3)^2 - 5(x - 3) - 36
    en:
      title: Substitute a new letter
      body: Let <working>, which makes the pattern easier to see.
      why: A letter can stand for a whole expression, and the usual factorising patterns still hold.
      simple: Give the bracket a short name for now.
      hint: Which part could be treated as one object?
    zh-Hans:
      title: 换元
      body: 设 <working>，这样更容易看出规律。
      why: 一个字母可以代表整个式子，分解因式的方法仍然适用。
      simple: 先给括号取一个简短的名字。
      hint: 哪一部分可以看成一个整体？
    zh-Hant:
      title: 變數代換
      body: 設 <working>，這樣更容易看出規律。
      why: 一個字母可以代表整個式子，因式分解的方法仍然適用。
      simple: 先給括號取一個簡短的名字。
      hint: 哪一部分可以看成一個整體？

  substitute_back:
    example: Factorise (x - 3)^2 - 5(x - 3) - 36
    en:
      title: Substitute back
      body: Use <working> to return to the letters of the question.
      why: The new letter was only a name for the bracket, so the two can be swapped.
      simple: Swap the short name for the real thing.
      hint: Keep the brackets when you substitute.
    zh-Hans:
      title: 代回原式
      body: 把 <working> 代回去，换回题目中的字母。
      why: 新的字母只是括号的名字，两者可以互换。
      simple: 把简短的名字换回原来的式子。
      hint: 代回时要保留括号。
    zh-Hant:
      title: 代回原式
      body: 把 <working> 代回去，換回題目中的字母。
      why: 新的字母只是括號的名字，兩者可以互換。
      simple: 把簡短的名字換回原來的式子。
      hint: 代回時要保留括號。

  collect_factors:
    example: Factorise x^3 + x^2 - x - 1
    en:
      title: Tidy the factors
      body: Put single terms at the front and write repeated brackets as powers.
      why: Factors can be multiplied in any order.
      simple: It is the same product, written more neatly.
      hint: Does any factor appear twice?
    zh-Hans:
      title: 整理因式
      body: 单项式写在最前面，相同的括号写成乘方。
      why: 因式相乘的顺序可以任意调换。
      simple: 还是同一个乘积，只是写得更整齐。
      hint: 有没有重复出现的因式？
    zh-Hant:
      title: 整理因式
      body: 單項式寫在最前面，相同的括號寫成次方。
      why: 因式相乘的順序可以任意調換。
      simple: 還是同一個乘積，只是寫得更整齊。
      hint: 有沒有重複出現的因式？

  no_common_factor:
    example: Factorise y^2 + 10y + 15
    en:
      title: Look for a common factor
      body: The terms have no common factor other than $1$.
      why: A common factor is the first thing to look for, because it makes every other method easier.
      simple: Nothing goes into all of the terms.
      hint: Check the numbers first, then each letter.
    zh-Hans:
      title: 先找公因式
      body: 各项除了 $1$ 以外没有公因式。
      why: 分解因式要先找公因式，提出以后其他方法都会更容易。
      simple: 没有哪一部分是所有项都含有的。
      hint: 先看系数，再看每个字母。
    zh-Hant:
      title: 先找公因式
      body: 各項除了 $1$ 以外沒有公因式。
      why: 因式分解要先找公因式，提出以後其他方法都會更容易。
      simple: 沒有哪一部分是所有項都含有的。
      hint: 先看係數，再看每個字母。

  no_factor_pair:
    example: Factorise y^2 + 10y + 15
    en:
      title: Look for two numbers
      body: We need two integers with product <product> and sum <sum>. No pair works, so it does not factorise with integers.
      why: $ax^{2} + bx + c$ factorises with integers only if two integers multiply to $ac$ and add to $b$.
      simple: Every pair has been tried and none has the right total. Like a prime number, the expression cannot be split.
      hint: List every factor pair, negatives included.
    zh-Hans:
      title: 寻找两个数
      body: 需要两个整数，积为 <product>，和为 <sum>。没有一组符合，所以它不能分解成整系数的因式。
      why: 只有存在积为 $ac$、和为 $b$ 的两个整数时，$ax^{2} + bx + c$ 才能分解成整系数的因式。
      simple: 每一组都试过了，和都不对。这个式子就像质数一样，不能再拆开。
      hint: 列出所有的因数组合，别忘了负数。
    zh-Hant:
      title: 尋找兩個數
      body: 需要兩個整數，積為 <product>，和為 <sum>。沒有一組符合，所以它不能分解成整係數的因式。
      why: 只有存在積為 $ac$、和為 $b$ 的兩個整數時，$ax^{2} + bx + c$ 才能分解成整係數的因式。
      simple: 每一組都試過了，和都不對。這個式子就像質數一樣，不能再拆開。
      hint: 列出所有的因數組合，別忘了負數。

  no_pattern:
    example: Factorise x^2 + 9
    en:
      title: Look for a pattern
      body: It is not a difference of squares or a sum or difference of cubes, and grouping does not help. It does not factorise with integers.
      why: Not every polynomial is a product of simpler ones. For example, $a^{2} + b^{2}$ is not.
      simple: Like a prime number, this expression cannot be split.
      hint: Count the terms and check their signs.
    zh-Hans:
      title: 看看能否用公式
      body: 它不是平方差、立方和或立方差，也不能分组分解，所以不能分解成整系数的因式。
      why: 不是每个多项式都能写成更简单的式子的乘积，例如 $a^{2} + b^{2}$ 就不能。
      simple: 这个式子就像质数一样，不能再拆开。
      hint: 数一数有几项，再看看符号。
    zh-Hant:
      title: 看看能否用公式
      body: 它不是平方差、立方和或立方差，也不能分組分解，所以不能分解成整係數的因式。
      why: 不是每個多項式都能寫成更簡單的式子的乘積，例如 $a^{2} + b^{2}$ 就不能。
      simple: 這個式子就像質數一樣，不能再拆開。
      hint: 數一數有幾項，再看看符號。
  factor_end_terms:
    example: 'Factorise by trial and error: 2x^2 + 7x + 3'
    en:
      title: Factorise the first and last terms
      body: The first terms of the two brackets must multiply to <first>, and their last terms to <last>.
      why: When two brackets are multiplied out, only their first terms make the first term, and only their last terms make the last.
      simple: The two ends leave only a few pairs of brackets to try.
      hint: List the factor pairs, including negative ones.
    zh-Hans:
      title: 分解首项和末项
      body: 两个括号的首项之积必须是 <first>，末项之积必须是 <last>。
      why: 两个括号相乘时，首项只来自两个首项的积，末项只来自两个末项的积。
      simple: 看一看两头，就只剩几种组合需要试了。
      hint: 列出所有的因数组合，别忘了负数。
    zh-Hant:
      title: 分解首項和末項
      body: 兩個括號的首項相乘必須是 <first>，末項相乘必須是 <last>。
      why: 兩個括號相乘時，首項只來自兩個首項的乘積，末項只來自兩個末項的乘積。
      simple: 先看頭尾兩項，就只剩幾種組合需要試。
      hint: 列出所有的因數組合，別忘了負數。
  test_brackets:
    example: 'Factorise by trial and error: 2x^2 + 7x + 3'
    en:
      title: Test the middle term
      body: 'Try each pair of brackets until the outer and inner products add up to the middle term: <working>.'
      why: Every trial gives the right first and last terms, so only the middle term needs testing.
      simple: Guess, test the middle, and try again if it does not match.
      hint: If only the sign is wrong, change both signs in the brackets.
    zh-Hans:
      title: 十字相乘，检验中间项
      body: 逐一尝试各种组合，直到交叉相乘的和等于中间项：<working>。
      why: 每种组合的首项和末项都是对的，所以只需检验中间项。
      simple: 先猜一组，再看中间项，不对就换一组。
      hint: 如果只是符号不对，就把两个括号里的符号都改变。
    zh-Hant:
      title: 十字交乘，檢查中間項
      body: 逐一嘗試各種組合，直到交叉相乘的和等於中間項：<working>。
      why: 每種組合的首項和末項都是對的，所以只需要檢查中間項。
      simple: 先猜一組，再看中間項，不對就換一組。
      hint: 如果只有正負號不對，就把兩個括號裡的正負號都改變。

phrases:
  pairs_alt:
    en: A table of every factor pair and its sum. None has the sum that we need.
    zh-Hans: 列出每组因数和它们的和的表格，没有一组符合。
    zh-Hant: 列出每組因數和它們的和的表格，沒有一組符合。
  pair_header:
    en: Pair
    zh-Hans: 两个数
    zh-Hant: 兩個數
  sum_header:
    en: Sum
    zh-Hans: 和
    zh-Hant: 和
  trials_alt:
    en: A table of pairs of brackets and their middle terms. The last pair is correct.
    zh-Hans: 列出各种组合及其中间项的表格，最后一组符合。
    zh-Hant: 列出各種組合及其中間項的表格，最後一組符合。
  trial_header:
    en: Brackets
    zh-Hans: 组合
    zh-Hant: 組合
  middle_header:
    en: Middle term
    zh-Hans: 中间项
    zh-Hant: 中間項
