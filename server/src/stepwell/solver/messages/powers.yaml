rules:
  first_power:
    example: 7^1 + 2
    en:
      title: A power of one
      body: 'Anything to the power $1$ is itself: <working>.'
      why: The index counts the factors, and here there is only one.
      simple: A little 1 changes nothing, so you can leave it out.
      hint: How many factors does an index of $1$ stand for?
    zh-Hans:
      title: 一次方
      body: 任何数的 $1$ 次方都是它本身：<working>。
      why: 指数表示因数的个数，这里只有一个。
      simple: 指数是 1 时数值不变，可以省略不写。
      hint: 指数 $1$ 表示有几个因数？
    zh-Hant:
      title: 一次方
      body: 任何數的 $1$ 次方都是它本身：<working>。
      why: 指數表示因數的個數，這裡只有一個。
      simple: 指數是 1 時數值不變，可以省略不寫。
      hint: 指數 $1$ 表示有幾個因數？

  zero_exponent:
    example: 13^0
    en:
      title: A power of zero
      body: 'Anything except $0$ to the power $0$ is $1$, so <working>.'
      why: $a^{n} \div a^{n}$ is $1$, and subtracting the indices gives $a^{0}$.
      simple: 'Each time the index drops by 1 you divide by the base: 8, 4, 2 and then 1.'
      hint: What exactly is the index $0$ attached to?
    zh-Hans:
      title: 零次方
      body: 任何不为 $0$ 的数的 $0$ 次方都等于 $1$，所以 <working>。
      why: $a^{n} \div a^{n}$ 等于 $1$，而指数相减得到 $a^{0}$。
      simple: 指数每减少 1，就除以一次底数：8、4、2，接着就是 1。
      hint: 指数 $0$ 的底数到底是哪一部分？
    zh-Hant:
      title: 零次方
      body: 任何不為 $0$ 的數的 $0$ 次方都等於 $1$，所以 <working>。
      why: $a^{n} \div a^{n}$ 等於 $1$，而指數相減得到 $a^{0}$。
      simple: 指數每減少 1，就除以一次底數：8、4、2，接著就是 1。
      hint: 指數 $0$ 的底數到底是哪一部分？

  add_exponents:
    example: x^4 · x^5
    en:
      title: Add the indices
      body: To multiply powers of the same base, keep the base and add the indices.
      why: An index counts equal factors. Multiplying puts the factors together, so $a^{m} \times a^{n} = a^{m+n}$.
      simple: Two $x$s multiplied by three more $x$s makes five $x$s multiplied together.
      hint: Which powers have the same base?
    zh-Hans:
      title: 指数相加
      body: 同底数幂相乘，底数不变，指数相加。
      why: 指数表示相同因数的个数，相乘就是把这些因数合在一起，所以 $a^{m} \times a^{n} = a^{m+n}$。
      simple: 两个 $x$ 相乘，再乘三个 $x$，一共是五个 $x$ 相乘。
      hint: 哪些部分的底数相同？
    zh-Hant:
      title: 指數相加
      body: 同底數的次方相乘，底數不變，指數相加。
      why: 指數表示相同因數的個數，相乘就是把這些因數合在一起，所以 $a^{m} \times a^{n} = a^{m+n}$。
      simple: 兩個 $x$ 相乘，再乘三個 $x$，一共是五個 $x$ 相乘。
      hint: 哪些部分的底數相同？

  subtract_exponents:
    example: x^9/x^5
    en:
      title: Subtract the indices
      body: To divide powers of the same base, keep the base and subtract the indices.
      why: Each factor underneath cancels one on top, so $a^{m} \div a^{n} = a^{m-n}$ when $a \ne 0$.
      simple: 'Five $x$s on top and two underneath: two pairs cancel and three are left.'
      hint: Which bases appear both on top and underneath?
    zh-Hans:
      title: 指数相减
      body: 同底数幂相除，底数不变，指数相减。
      why: 分母的每个因数都和分子的一个因数约掉，所以当 $a \ne 0$ 时，$a^{m} \div a^{n} = a^{m-n}$。
      simple: 上面五个 $x$，下面两个 $x$，约掉两对，还剩三个。
      hint: 哪些底数同时出现在分子和分母中？
    zh-Hant:
      title: 指數相減
      body: 同底數的次方相除，底數不變，指數相減。
      why: 分母的每個因數都和分子的一個因數約掉，所以當 $a \ne 0$ 時，$a^{m} \div a^{n} = a^{m-n}$。
      simple: 上面五個 $x$，下面兩個 $x$，約掉兩對，還剩三個。
      hint: 哪些底數同時出現在分子和分母中？

  finish_term:
    example: (3x^4)(2x^5)
    en:
      title: Work out the numbers
      body: 'Finish the calculation: <working>.'
      why: Factors can be multiplied in any order, so the number in front and each index can be worked out separately.
      simple: Deal with the ordinary numbers and the little raised numbers one at a time.
      hint: Take care with any negative signs.
    zh-Hans:
      title: 算出结果
      body: 完成计算：<working>。
      why: 因数相乘的顺序可以任意调换，所以系数和各个指数可以分别计算。
      simple: 前面的数和右上角的小数字分开来算。
      hint: 注意负号。
    zh-Hant:
      title: 算出結果
      body: 完成計算：<working>。
      why: 因數相乘的順序可以任意調換，所以係數和各個指數可以分別計算。
      simple: 前面的數和右上角的小數字分開來算。
      hint: 注意負號。

  multiply_exponents:
    example: (x^2)^5
    en:
      title: Multiply the indices
      body: 'For a power of a power, multiply the indices: <working>.'
      why: $(a^{m})^{n}$ is $n$ groups of $m$ factors, which is $a^{mn}$.
      simple: Five bags with two $x$s in each hold ten $x$s.
      hint: How many times is the inner power repeated?
    zh-Hans:
      title: 指数相乘
      body: 幂的乘方，底数不变，指数相乘：<working>。
      why: $(a^{m})^{n}$ 是 $n$ 组因数，每组 $m$ 个，也就是 $a^{mn}$。
      simple: 五个袋子，每袋两个 $x$，一共是十个 $x$。
      hint: 括号里的部分重复相乘了几次？
    zh-Hant:
      title: 指數相乘
      body: 次方的次方，底數不變，指數相乘：<working>。
      why: $(a^{m})^{n}$ 是 $n$ 組因數，每組 $m$ 個，也就是 $a^{mn}$。
      simple: 五個袋子，每袋兩個 $x$，一共是十個 $x$。
      hint: 括號裡的部分重複相乘了幾次？

  negative_exponent:
    example: 5^(-2)
    en:
      title: Rewrite the negative index
      body: 'A negative index means one over the positive power: <working>.'
      why: $a^{n} \times a^{-n} = a^{0} = 1$, so $a^{-n}$ is the reciprocal of $a^{n}$.
      simple: A minus sign in the index does not make the number negative. It sends the power under the fraction bar.
      hint: A negative index means a reciprocal.
    zh-Hans:
      title: 改写负指数
      body: 负指数表示取倒数：<working>。
      why: $a^{n} \times a^{-n} = a^{0} = 1$，所以 $a^{-n}$ 是 $a^{n}$ 的倒数。
      simple: 指数里的负号不会让结果变成负数，它表示把这一部分移到分母。
      hint: 负指数表示倒数。
    zh-Hant:
      title: 改寫負指數
      body: 負指數表示取倒數：<working>。
      why: $a^{n} \times a^{-n} = a^{0} = 1$，所以 $a^{-n}$ 是 $a^{n}$ 的倒數。
      simple: 指數裡的負號不會讓結果變成負數，它表示把這一部分移到分母。
      hint: 負指數表示倒數。

  invert_fraction:
    example: (2/3)^(-2)
    en:
      title: Flip the fraction
      body: Turn the fraction upside down and make the index positive.
      why: A negative index means a reciprocal, and the reciprocal of a fraction is that fraction upside down.
      simple: The minus sign in the index tells you to flip. Once you have flipped, it is used up.
      hint: What is the reciprocal of the base?
    zh-Hans:
      title: 取底数的倒数
      body: 把分数上下颠倒，指数变为正数。
      why: 负指数表示倒数，而分数的倒数就是把分子和分母对调。
      simple: 指数里的负号叫你把分数倒过来，倒过来以后负号就用掉了。
      hint: 底数的倒数是什么？
    zh-Hant:
      title: 取底數的倒數
      body: 把分數上下顛倒，指數變為正數。
      why: 負指數表示倒數，而分數的倒數就是把分子和分母對調。
      simple: 指數裡的負號叫你把分數倒過來，倒過來以後負號就用掉了。
      hint: 底數的倒數是什麼？

  evaluate:
    example: 2^3 + 1
    en:
      title: Work out the power
      body: 'The index says how many copies of the base to multiply: <working>.'
      why: A power is short for repeated multiplication, and is worked out before other multiplication.
      simple: $2^{3}$ means $2 \times 2 \times 2$, not $2 \times 3$.
      hint: Write the power out as a multiplication.
    zh-Hans:
      title: 计算乘方
      body: 指数是几，就把几个底数相乘：<working>。
      why: 乘方是相同因数连乘的简写，要先于乘除计算。
      simple: $2^{3}$ 表示 $2 \times 2 \times 2$，不是 $2 \times 3$。
      hint: 把乘方写成连乘的形式。
    zh-Hant:
      title: 計算次方
      body: 指數是幾，就把幾個底數相乘：<working>。
      why: 乘方是相同因數連乘的簡寫，要先於乘除計算。
      simple: $2^{3}$ 表示 $2 \times 2 \times 2$，不是 $2 \times 3$。
      hint: 把次方寫成連乘的形式。

  write_as_root:
    example: 8^(2/3)
    en:
      title: Write the fractional index as a root
      body: The denominator of the index gives the root, and the numerator gives the power.
      why: Raising $a^{1/n}$ to the power $n$ gives $a$, so $a^{1/n}$ is the $n$th root of $a$.
      simple: An index of one half means square root, and one third means cube root.
      hint: Which root does the denominator of the index name?
    zh-Hans:
      title: 把分数指数写成根式
      body: 指数的分母表示开几次方，分子表示几次方。
      why: $a^{1/n}$ 的 $n$ 次方等于 $a$，所以 $a^{1/n}$ 是 $a$ 的 $n$ 次方根。
      simple: 指数是二分之一表示开平方，是三分之一表示开立方。
      hint: 指数的分母表示开几次方？
    zh-Hant:
      title: 把分數指數寫成根式
      body: 指數的分母表示開幾次方，分子表示幾次方。
      why: $a^{1/n}$ 的 $n$ 次方等於 $a$，所以 $a^{1/n}$ 是 $a$ 的 $n$ 次方根。
      simple: 指數是二分之一表示開平方，是三分之一表示開立方。
      hint: 指數的分母表示開幾次方？

  write_as_power:
    example: 'Write with a rational exponent: cbrt(x^2)'
    en:
      title: Write the root as a power
      body: 'The order of the root becomes the denominator of the index: <working>.'
      why: Raising $a^{1/n}$ to the power $n$ gives $a$, so $a^{1/n}$ is the $n$th root of $a$.
      simple: A square root is a power of one half, and a cube root is a power of one third.
      hint: Which root is it?
    zh-Hans:
      title: 把根式写成分数指数
      body: 开几次方，指数的分母就是几：<working>。
      why: $a^{1/n}$ 的 $n$ 次方等于 $a$，所以 $a^{1/n}$ 是 $a$ 的 $n$ 次方根。
      simple: 开平方就是二分之一次方，开立方就是三分之一次方。
      hint: 这是开几次方？
    zh-Hant:
      title: 把根式寫成分數指數
      body: 開幾次方，指數的分母就是幾：<working>。
      why: $a^{1/n}$ 的 $n$ 次方等於 $a$，所以 $a^{1/n}$ 是 $a$ 的 $n$ 次方根。
      simple: 開平方就是二分之一次方，開立方就是三分之一次方。
      hint: 這是開幾次方？

  raise_fraction:
    example: (x/3)^2
    en:
      title: Raise the top and the bottom
      body: 'The index applies to every factor of the numerator and the denominator: <working>.'
      why: Multiplying a fraction by itself multiplies the numerators together and the denominators together.
      simple: The index outside the bracket belongs to everything inside, top and bottom.
      hint: Do not forget the denominator.
    zh-Hans:
      title: 分子和分母分别乘方
      body: 分子和分母的每个因式都要乘方：<working>。
      why: 分数自己连乘时，分子和分子相乘，分母和分母相乘。
      simple: 括号外的指数管的是括号里的全部，上面和下面都算。
      hint: 别忘了分母。
    zh-Hant:
      title: 分子和分母分別取次方
      body: 分子和分母的每個因式都要取次方：<working>。
      why: 分數自己連乘時，分子和分子相乘，分母和分母相乘。
      simple: 括號外的指數要用在括號裡的全部，上面和下面都算。
      hint: 別忘了分母。

  raise_product:
    example: (4xy)^3
    en:
      title: Raise each factor
      body: 'The index applies to every factor in the bracket, numbers included: <working>.'
      why: Factors can be multiplied in any order, so $(ab)^{n} = a^{n}b^{n}$.
      simple: The index outside the bracket belongs to everything that is multiplied inside.
      hint: Do not forget the number in the bracket.
    zh-Hans:
      title: 每个因式分别乘方
      body: 括号里的每个因式（包括系数）都要乘方：<working>。
      why: 因数相乘的顺序可以任意调换，所以 $(ab)^{n} = a^{n}b^{n}$。
      simple: 括号外的指数管的是括号里相乘的每一部分。
      hint: 别忘了括号里的系数。
    zh-Hant:
      title: 每個因式分別取次方
      body: 括號裡的每個因式（包括係數）都要取次方：<working>。
      why: 因數相乘的順序可以任意調換，所以 $(ab)^{n} = a^{n}b^{n}$。
      simple: 括號外的指數要用在括號裡相乘的每一部分。
      hint: 別忘了括號裡的係數。

  make_exponents_positive:
    example: 3q^(-1)
    en:
      title: Make the indices positive
      body: 'A factor with a negative index moves across the fraction bar: <working>.'
      why: $a^{-n}$ is the reciprocal of $a^{n}$, so multiplying by one is the same as dividing by the other.
      simple: Move the power to the other side of the fraction bar and its index changes sign. Everything else stays put.
      hint: Which factors have a negative index?
    zh-Hans:
      title: 把指数化为正数
      body: 把带负指数的因式移到分数线的另一边：<working>。
      why: $a^{-n}$ 是 $a^{n}$ 的倒数，乘以其中一个就等于除以另一个。
      simple: 移到分数线的另一边，指数就变号，其他部分不动。
      hint: 哪些因式的指数是负数？
    zh-Hant:
      title: 把指數化為正數
      body: 把帶負指數的因式移到分數線的另一邊：<working>。
      why: $a^{-n}$ 是 $a^{n}$ 的倒數，乘以其中一個就等於除以另一個。
      simple: 移到分數線的另一邊，指數就變號，其他部分不動。
      hint: 哪些因式的指數是負數？
