rules:
  multiply:
    example: sqrt(3) · sqrt(6)
    en:
      title: Multiply the roots
      body: 'Multiply what is outside the roots, and multiply what is inside: <working>.'
      why: For $a, b \ge 0$, both $\sqrt{a} \times \sqrt{b}$ and $\sqrt{ab}$ square to $ab$, so they are equal. Other roots work in the same way.
      simple: Outside times outside, inside times inside. A square root times itself is just what is inside.
      hint: Roots of the same kind can share one root sign.
    zh-Hans:
      title: 根式相乘
      body: 根号外的部分相乘，根号内的部分相乘：<working>。
      why: 当 $a, b \ge 0$ 时，$\sqrt{a} \times \sqrt{b}$ 和 $\sqrt{ab}$ 的平方都是 $ab$，所以两者相等。其他方根也一样。
      simple: 外面乘外面，里面乘里面。一个平方根乘以它自己，就得到根号里的数。
      hint: 开方次数相同的根式可以合写在一个根号里。
    zh-Hant:
      title: 根式相乘
      body: 根號外的部分相乘，根號內的部分相乘：<working>。
      why: 當 $a, b \ge 0$ 時，$\sqrt{a} \times \sqrt{b}$ 和 $\sqrt{ab}$ 的平方都是 $ab$，所以兩者相等。其他方根也一樣。
      simple: 外面乘外面，裡面乘裡面。一個平方根乘以它自己，就得到根號裡的數。
      hint: 開方次數相同的根式可以合寫在一個根號裡。

  imaginary_power:
    example: (2i)(3i)
    en:
      title: Use $i^{2} = -1$
      body: 'Each pair of factors $i$ becomes $-1$, so <working>.'
      why: 'The imaginary unit $i$ is defined by $i^{2} = -1$, so its powers repeat: $i$, $-1$, $-i$, $1$.'
      simple: Treat $i$ like a letter, but swap every $i^{2}$ for $-1$.
      hint: What is $i^{2}$?
    zh-Hans:
      title: 利用 $i^{2} = -1$
      body: 每两个 $i$ 相乘得 $-1$，所以 <working>。
      why: 虚数单位 $i$ 满足 $i^{2} = -1$，所以它的各次方按 $i$、$-1$、$-i$、$1$ 循环。
      simple: 把 $i$ 当作字母来算，遇到 $i^{2}$ 就换成 $-1$。
      hint: $i^{2}$ 等于多少？
    zh-Hant:
      title: 利用 $i^{2} = -1$
      body: 每兩個 $i$ 相乘得 $-1$，所以 <working>。
      why: 虛數單位 $i$ 滿足 $i^{2} = -1$，所以它的各次方依 $i$、$-1$、$-i$、$1$ 循環。
      simple: 把 $i$ 當作字母來算，遇到 $i^{2}$ 就換成 $-1$。
      hint: $i^{2}$ 等於多少？

  imaginary_root:
    example: sqrt(-25)
    en:
      title: The square root of a negative
      body: No real number has a negative square, so this root is not a real number. With the imaginary unit $i = \sqrt{-1}$, <working>.
      why: The square of a real number is never negative. Complex numbers add a new number $i$ with $i^{2} = -1$.
      simple: If you have not met $i$ yet, the answer is "not a real number". If you have, the minus sign comes out of the root as $i$.
      hint: Can a real number times itself be negative?
    zh-Hans:
      title: 负数的平方根
      body: 实数的平方不会是负数，所以它不是实数。引入虚数单位 $i = \sqrt{-1}$，得 <working>。
      why: 实数的平方不会是负数。复数引入了新的数 $i$，规定 $i^{2} = -1$。
      simple: 如果还没学过 $i$，答案就是“不是实数”。学过的话，把负号移出根号写成 $i$。
      hint: 一个实数乘以它自己，可能是负数吗？
    zh-Hant:
      title: 負數的平方根
      body: 實數的平方不會是負數，所以它不是實數。引入虛數單位 $i = \sqrt{-1}$，得 <working>。
      why: 實數的平方不會是負數。複數引入了新的數 $i$，規定 $i^{2} = -1$。
      simple: 如果還沒學過 $i$，答案就是「不是實數」。學過的話，把負號移出根號寫成 $i$。
      hint: 一個實數乘以它自己，可能是負數嗎？

  no_real_root:
    example: sqrt[4](-16)
    en:
      title: An even root of a negative
      body: <root> is not a real number, because an even power is never negative.
      why: Negative factors cancel in pairs, so an even power of any real number is positive or zero.
      simple: 'Try it: a positive number gives a positive result, and so does a negative one.'
      hint: What sign does an even power have?
    zh-Hans:
      title: 负数的偶次方根
      body: 实数的偶次方不会是负数，所以 <root> 不是实数。
      why: 负号两两抵消，所以任何实数的偶次方都是正数或零。
      simple: 试一试：正数的偶次方是正的，负数的偶次方也是正的。
      hint: 偶次方的结果是什么符号？
    zh-Hant:
      title: 負數的偶次方根
      body: 實數的偶次方不會是負數，所以 <root> 不是實數。
      why: 負號兩兩抵銷，所以任何實數的偶次方都是正數或零。
      simple: 試一試：正數的偶次方是正的，負數的偶次方也是正的。
      hint: 偶次方的結果是什麼符號？

  evaluate:
    example: sqrt(49)
    en:
      title: Take the root
      body: Since <reason>, we have <working>.
      why: A root undoes a power. The square root sign always means the root that is not negative.
      simple: Ask which number, multiplied by itself the right number of times, gives the number under the root.
      hint: Is the number under the root a perfect power?
    zh-Hans:
      title: 开方
      body: 因为 <reason>，所以 <working>。
      why: 开方是乘方的逆运算。平方根的根号总是表示非负的那个根。
      simple: 想一想，哪个数自己连乘相应的次数，会得到根号里的数。
      hint: 根号里的数是哪个数的乘方？
    zh-Hant:
      title: 開方
      body: 因為 <reason>，所以 <working>。
      why: 開方是乘方的逆運算。平方根的根號總是表示非負的那個根。
      simple: 想一想，哪個數自己連乘相應的次數，會得到根號裡的數。
      hint: 根號裡的數是哪個數的幾次方？

  undo_root:
    example: (sqrt(21))^2
    en:
      title: The power undoes the root
      body: 'A root and its matching power cancel: <working>.'
      why: The $n$th root of $a$ is defined as the number whose $n$th power is $a$.
      simple: Squaring and taking a square root are opposites, so doing both takes you back to the start.
      hint: Compare the index with the kind of root.
    zh-Hans:
      title: 乘方和开方互相抵消
      body: 开方和相同次数的乘方互相抵消：<working>。
      why: 按照定义，$a$ 的 $n$ 次方根的 $n$ 次方就是 $a$。
      simple: 平方和开平方是相反的运算，两个都做就回到原来的数。
      hint: 比较指数和开方的次数。
    zh-Hant:
      title: 乘方和開方互相抵銷
      body: 開方和相同次數的乘方互相抵銷：<working>。
      why: 根據定義，$a$ 的 $n$ 次方根的 $n$ 次方就是 $a$。
      simple: 平方和開平方是相反的運算，兩個都做就回到原來的數。
      hint: 比較指數和開方的次數。

  move_power:
    example: (sqrt(2))^3
    en:
      title: Move the power inside the root
      body: 'The power and the root can be taken in either order: <working>.'
      why: Both $(\sqrt[n]{a})^{m}$ and $\sqrt[n]{a^{m}}$ equal $a^{m/n}$.
      simple: Several copies of a root multiplied together can share one root sign.
      hint: Write the power as a product of roots.
    zh-Hans:
      title: 把指数移到根号内
      body: 乘方和开方的顺序可以交换：<working>。
      why: $(\sqrt[n]{a})^{m}$ 和 $\sqrt[n]{a^{m}}$ 都等于 $a^{m/n}$。
      simple: 几个相同的根式相乘，可以合写在一个根号里。
      hint: 把乘方写成几个根式相乘。
    zh-Hant:
      title: 把指數移到根號內
      body: 乘方和開方的順序可以交換：<working>。
      why: $(\sqrt[n]{a})^{m}$ 和 $\sqrt[n]{a^{m}}$ 都等於 $a^{m/n}$。
      simple: 幾個相同的根式相乘，可以合寫在一個根號裡。
      hint: 把次方寫成幾個根式相乘。

  divide:
    example: sqrt(50)/sqrt(2)
    en:
      title: Divide under one root
      body: The two roots have a common factor, so put the division under one root sign.
      why: A root of a fraction equals the root of its numerator divided by the root of its denominator.
      simple: Put both parts under one roof, where they can cancel.
      hint: Do the expressions under the roots have a common factor?
    zh-Hans:
      title: 合并到一个根号里
      body: 两个根号里的部分可以约分，先把除法写到一个根号里。
      why: 分数的方根等于分子的方根除以分母的方根。
      simple: 把两部分放进同一个根号，就可以约分了。
      hint: 两个根号里的部分能约分吗？
    zh-Hant:
      title: 合併到一個根號裡
      body: 兩個根號裡的部分可以約分，先把除法寫到一個根號裡。
      why: 分數的方根等於分子的方根除以分母的方根。
      simple: 把兩部分放進同一個根號，就可以約分了。
      hint: 兩個根號裡的部分能約分嗎？

  split_fraction:
    example: sqrt(3/4)
    en:
      title: Take the root of the top and the bottom
      body: 'Split the root of a fraction into two roots: <working>.'
      why: A root of a fraction equals the root of its numerator divided by the root of its denominator.
      simple: Deal with the top and the bottom one at a time.
      hint: Is the top or the bottom a perfect power?
    zh-Hans:
      title: 分子和分母分别开方
      body: 把分数的方根拆成两个方根：<working>。
      why: 分数的方根等于分子的方根除以分母的方根。
      simple: 上面和下面分开处理。
      hint: 分子或分母能直接开方吗？
    zh-Hant:
      title: 分子和分母分別開方
      body: 把分數的方根拆成兩個方根：<working>。
      why: 分數的方根等於分子的方根除以分母的方根。
      simple: 上面和下面分開處理。
      hint: 分子或分母能直接開方嗎？

  find_perfect_power:
    example: sqrt(45)
    en:
      title: Find the largest perfect power
      body: 'Look under the root for the largest factor that has an exact root: <reason>.'
      why: The root of a product is the product of the roots, so a factor with an exact root can be dealt with on its own.
      simple: For a square root, look for 4, 9, 16, 25 and so on hiding inside, and for even powers of letters.
      hint: Write the number as a product of primes and look for repeats.
    zh-Hans:
      title: 找出能开得尽方的因式
      body: 在根号里找出能开得尽方的最大因式：<reason>。
      why: 积的方根等于各因式方根的积，所以能开得尽方的因式可以单独处理。
      simple: 开平方时，找一找里面藏着的 4、9、16、25 等，以及字母的偶次方。
      hint: 把这个数写成质数的乘积，找出重复的因数。
    zh-Hant:
      title: 找出能完全開方的因式
      body: 在根號裡找出能完全開方的最大因式：<reason>。
      why: 積的方根等於各因式方根的積，所以能完全開方的因式可以單獨處理。
      simple: 開平方時，找一找裡面藏著的 4、9、16、25 等，以及字母的偶次方。
      hint: 把這個數寫成質數的乘積，找出重複的因數。

  extract:
    example: sqrt(45)
    en:
      title: Take it out of the root
      body: 'The root undoes the power: <working>.'
      why: The root of a product is the product of the roots, and a root cancels its matching power.
      simple: The perfect power comes out from under the root. Anything else stays inside.
      hint: What is the root of the perfect power?
    zh-Hans:
      title: 移到根号外
      body: 开方和乘方互相抵消：<working>。
      why: 积的方根等于各因式方根的积，而开方和相同次数的乘方互相抵消。
      simple: 能开得尽方的部分移到根号外，其余的留在里面。
      hint: 这一部分开方后是多少？
    zh-Hant:
      title: 移到根號外
      body: 開方和乘方互相抵銷：<working>。
      why: 積的方根等於各因式方根的積，而開方和相同次數的乘方互相抵銷。
      simple: 能完全開方的部分移到根號外，其餘的留在裡面。
      hint: 這一部分開方後是多少？

  extract_absolute:
    example: sqrt(49x^2)
    en:
      title: Take it out of the root
      body: 'An even root is never negative, so use an absolute value: <working>. If your book takes every letter to be positive, leave out the bars.'
      why: $\sqrt{(-3)^{2}}$ is $3$, not $-3$, so the square root of $a^{2}$ is the absolute value of $a$.
      simple: Squaring hides a minus sign, and the square root does not bring it back. The bars keep the answer positive.
      hint: Could the letter stand for a negative number?
    zh-Hans:
      title: 移到根号外
      body: 偶次方根的结果不会是负数，所以要加绝对值：<working>。如果题目规定字母都是正数，可以去掉绝对值符号。
      why: $\sqrt{(-3)^{2}}$ 等于 $3$，不是 $-3$，所以 $a^{2}$ 开平方得到 $a$ 的绝对值。
      simple: 平方会把负号藏起来，开平方也找不回来。绝对值保证结果不是负数。
      hint: 这个字母可能是负数吗？
    zh-Hant:
      title: 移到根號外
      body: 偶次方根的結果不會是負數，所以要加絕對值：<working>。如果題目規定字母都是正數，可以去掉絕對值符號。
      why: $\sqrt{(-3)^{2}}$ 等於 $3$，不是 $-3$，所以 $a^{2}$ 開平方得到 $a$ 的絕對值。
      simple: 平方會把負號藏起來，開平方也找不回來。絕對值保證結果不是負數。
      hint: 這個字母可能是負數嗎？

  rationalize:
    example: 5/sqrt(3)
    en:
      title: Rationalise the denominator
      body: Multiply the top and the bottom by <multiplier>.
      why: Multiplying the top and bottom by the same amount keeps the value, and this choice clears the root from the denominator.
      simple: You are multiplying by 1 in disguise, chosen to get rid of the root underneath.
      hint: What must the denominator be multiplied by to lose its root?
    zh-Hans:
      title: 分母有理化
      body: 分子和分母同时乘以 <multiplier>。
      why: 分子和分母同时乘以一个不为零的数，值不变，而这样乘正好能去掉分母中的根号。
      simple: 其实只是乘以 1，只不过选了一种能去掉分母根号的写法。
      hint: 分母乘以什么才能去掉根号？
    zh-Hant:
      title: 有理化分母
      body: 分子和分母同時乘以 <multiplier>。
      why: 分子和分母同時乘以一個不為零的數，值不變，而這樣乘正好能去掉分母中的根號。
      simple: 其實只是乘以 1，只不過選了一種能去掉分母根號的寫法。
      hint: 分母乘以什麼才能去掉根號？

  multiply_parts:
    example: 5/sqrt(3)
    en:
      title: Multiply the top and the bottom
      body: Work out both products. Underneath, <working>.
      why: Roots of the same kind multiply under one root sign, and a square root times itself is the number inside.
      simple: Do the top first, then the bottom.
      hint: What happens to the denominator?
    zh-Hans:
      title: 分别算出分子和分母
      body: 算出两个乘积，其中分母是 <working>。
      why: 开方次数相同的根式可以在一个根号里相乘，一个平方根乘以它自己就是根号里的数。
      simple: 先算上面，再算下面。
      hint: 分母变成了什么？
    zh-Hant:
      title: 分別算出分子和分母
      body: 算出兩個乘積，其中分母是 <working>。
      why: 開方次數相同的根式可以在一個根號裡相乘，一個平方根乘以它自己就是根號裡的數。
      simple: 先算上面，再算下面。
      hint: 分母變成了什麼？

  use_conjugate:
    example: 3/(5 + sqrt(5))
    en:
      title: Multiply by the conjugate
      body: Change the middle sign of the denominator to get <conjugate>. Multiply the top and the bottom by it.
      why: $(a + b)(a - b) = a^{2} - b^{2}$, and squaring removes a square root.
      simple: The conjugate is the same pair of terms with the opposite sign in between. It makes the roots underneath cancel.
      hint: Which bracket would give a difference of two squares?
    zh-Hans:
      title: 乘以共轭式
      body: 把分母中间的符号改变，得到 <conjugate>，分子和分母同时乘以它。
      why: $(a + b)(a - b) = a^{2} - b^{2}$，而平方可以去掉根号。
      simple: 共轭式的两项不变，只是中间的符号相反，它能让分母中的根号消失。
      hint: 乘以哪个式子可以用平方差公式？
    zh-Hant:
      title: 乘以共軛式
      body: 把分母中間的符號改變，得到 <conjugate>，分子和分母同時乘以它。
      why: $(a + b)(a - b) = a^{2} - b^{2}$，而平方可以去掉根號。
      simple: 共軛式的兩項不變，只是中間的符號相反，它能讓分母中的根號消失。
      hint: 乘以哪個式子可以用平方差公式？

  conjugate_product:
    example: 3/(5 + sqrt(5))
    en:
      title: Work out the denominator
      body: 'It is a difference of two squares: <working>.'
      why: In $(a + b)(a - b)$ the two middle terms cancel, which leaves $a^{2} - b^{2}$.
      simple: Square the first term, square the second, and subtract.
      hint: Use $(a + b)(a - b) = a^{2} - b^{2}$.
    zh-Hans:
      title: 算出分母
      body: 利用平方差公式：<working>。
      why: $(a + b)(a - b)$ 展开后中间两项抵消，只剩下 $a^{2} - b^{2}$。
      simple: 第一项平方，第二项平方，再相减。
      hint: 利用 $(a + b)(a - b) = a^{2} - b^{2}$。
    zh-Hant:
      title: 算出分母
      body: 利用平方差公式：<working>。
      why: $(a + b)(a - b)$ 展開後中間兩項抵銷，只剩下 $a^{2} - b^{2}$。
      simple: 第一項平方，第二項平方，再相減。
      hint: 利用 $(a + b)(a - b) = a^{2} - b^{2}$。

  assume_positive:
    example: Simplify sqrt(x^3)
    en:
      title: Note the allowed values
      body: Take <variables> to be positive, so that every part of the expression is a real number.
      why: Even roots and logarithms of negative numbers are not real, and the laws of indices and logarithms hold for positive bases.
      simple: Some operations do not work on negative numbers, so we agree to use positive ones.
      hint: What would happen if a letter were negative?
    zh-Hans:
      title: 注意取值范围
      body: 设 <variables> 为正数，使式子的每一部分都是实数。
      why: 负数的偶次方根和对数都不是实数，指数和对数的运算性质在底数为正时成立。
      simple: 有些运算不能用在负数上，所以约定字母取正数。
      hint: 如果字母是负数会怎样？
    zh-Hant:
      title: 注意變數的範圍
      body: 設 <variables> 為正數，使式子的每一部分都是實數。
      why: 負數的偶次方根和對數都不是實數，指數律和對數律在底數為正時成立。
      simple: 有些運算不能用在負數上，所以約定字母取正數。
      hint: 如果字母是負數會怎樣？

  order_complex:
    example: 2i(7 - 5i)
    en:
      title: Write it as $a + bi$
      body: Put the real part first and the imaginary part second.
      why: Terms can be added in any order, and $a + bi$ is the standard way to write a complex number.
      simple: The plain number goes first, then the part with $i$.
      hint: Which term has no $i$?
    zh-Hans:
      title: 写成 $a + bi$ 的形式
      body: 实部写在前面，虚部写在后面。
      why: 相加的顺序可以任意调换，而 $a + bi$ 是复数的标准写法。
      simple: 普通的数写在前面，带 $i$ 的部分写在后面。
      hint: 哪一项不含 $i$？
    zh-Hant:
      title: 寫成 $a + bi$ 的形式
      body: 實部寫在前面，虛部寫在後面。
      why: 相加的順序可以任意調換，而 $a + bi$ 是複數的標準寫法。
      simple: 普通的數寫在前面，帶 $i$ 的部分寫在後面。
      hint: 哪一項不含 $i$？
