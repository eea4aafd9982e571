rules:
  factor_parts:
    example: Simplify (x^2 - 9)/(x^2 + 3x)
    en:
      title: Factorise the top and the bottom
      body: 'Write each part as a product: <working>.'
      why: Only factors can be cancelled, never single terms of a sum.
      simple: Break each part into pieces that are multiplied, so that matching pieces show up.
      hint: Look for a common factor first, then for a pattern.
    zh-Hans:
      title: 分子和分母分解因式
      body: 把每一部分写成乘积：<working>。
      why: 只有因式才能约去，和里面的某一项不能约。
      simple: 把每一部分拆成相乘的几块，相同的部分就看得出来了。
      hint: 先找公因式，再看能不能用公式。
    zh-Hant:
      title: 分子和分母因式分解
      body: 把每一部分寫成乘積：<working>。
      why: 只有因式才能約掉，和裡面的某一項不能約。
      simple: 把每一部分拆成相乘的幾塊，相同的部分就看得出來了。
      hint: 先找公因式，再看能不能用公式。

  cancel:
    example: Simplify (x^2 - 9)/(x^2 + 3x)
    en:
      title: Cancel the common factor
      body: Divide the top and the bottom by <factor>.
      why: A non-zero factor divided by itself is $1$, so removing it from both parts keeps the value.
      simple: Cross out the pieces that are multiplied on top and underneath.
      hint: Which factors appear in both parts?
    zh-Hans:
      title: 约分
      body: 分子和分母同时除以 <factor>。
      why: 不为零的因式除以它自己等于 $1$，所以上下同时约去，值不变。
      simple: 把上面和下面都乘着的相同部分划掉。
      hint: 哪些因式同时出现在分子和分母中？
    zh-Hant:
      title: 約分
      body: 分子和分母同時除以 <factor>。
      why: 不為零的因式除以它自己等於 $1$，所以上下同時約掉，值不變。
      simple: 把上面和下面都乘著的相同部分劃掉。
      hint: 哪些因式同時出現在分子和分母中？

  multiply:
    example: (x + 1)/x · x^2/(x + 2)
    en:
      title: Multiply the fractions
      body: Multiply the numerators and the denominators, leaving them in factors.
      why: Algebraic fractions multiply as number fractions do, and factors are easier to cancel than expanded brackets.
      simple: Top times top, bottom times bottom. Do not multiply out the brackets.
      hint: 'Keep the brackets: some may cancel.'
    zh-Hans:
      title: 分式相乘
      body: 分子乘分子，分母乘分母，保留因式的形式。
      why: 分式的乘法和分数一样，保留因式更容易约分。
      simple: 上面乘上面，下面乘下面，括号先不要展开。
      hint: 保留括号，有些可能可以约去。
    zh-Hant:
      title: 分式相乘
      body: 分子乘分子，分母乘分母，保留因式的形式。
      why: 分式的乘法和分數一樣，保留因式更容易約分。
      simple: 上面乘上面，下面乘下面，括號先不要展開。
      hint: 保留括號，有些可能可以約掉。

  factor_denominators:
    example: 1/(x^2 - 1) + 1/(x + 1)
    en:
      title: Factorise the denominators
      body: 'This shows which factors they share: <working>.'
      why: The lowest common denominator needs each factor only as often as it appears in any one denominator.
      simple: See what the denominators are made of before you choose a common one.
      hint: Do the denominators share a factor?
    zh-Hans:
      title: 分母分解因式
      body: 这样可以看出它们的相同因式：<working>。
      why: 公分母中的每个因式，只需取它在各分母中出现的最高次数。
      simple: 先看清各个分母由什么组成，再选公分母。
      hint: 这些分母有相同的因式吗？
    zh-Hant:
      title: 分母因式分解
      body: 這樣可以看出它們的相同因式：<working>。
      why: 公分母中的每個因式，只需取它在各分母中出現的最高次數。
      simple: 先看清各個分母由什麼組成，再選公分母。
      hint: 這些分母有相同的因式嗎？

  exclude_values:
    example: Simplify (x^2 - 9)/(x^2 + 3x)
    en:
      title: Note the excluded values
      body: We cannot divide by $0$, so these conditions apply throughout, even after cancelling.
      why: The original expression is undefined wherever it divides by $0$, and simplifying does not change that.
      simple: Some values would put zero underneath a fraction. They are not allowed.
      hint: Which values make a denominator $0$?
    zh-Hans:
      title: 注意取值范围
      body: 除数不能为 $0$，所以即使约分以后，也必须满足这些条件。
      why: 原式在除数为 $0$ 时无意义，化简不会改变这一点。
      simple: 有些值会让分母变成零，这些值不能取。
      hint: 哪些值会使分母为 $0$？
    zh-Hant:
      title: 注意變數的範圍
      body: 除數不能為 $0$，所以即使約分以後，也必須滿足這些條件。
      why: 原式在除數為 $0$ 時無意義，化簡不會改變這一點。
      simple: 有些值會讓分母變成零，這些值不能取。
      hint: 哪些值會使分母為 $0$？

  divide_leading_terms:
    example: (4x^2 - 17x - 15) ÷ (x - 5)
    en:
      title: Divide, multiply, subtract
      body: 'Divide the leading terms: <working>. Then multiply <divisor> by <term> and subtract.'
      why: Each round removes the highest power that is left, as long division of numbers removes the leading digit.
      simple: Ask what you must multiply the divisor by to match the first term. Take that away and see what is left.
      hint: Look only at the first term of each expression.
    zh-Hans:
      title: 相除、相乘、相减
      body: 最高次项相除：<working>。再用 <term> 乘 <divisor>，然后相减。
      why: 每一轮都消去剩下的最高次项，就像整数的长除法逐位消去一样。
      simple: 想一想除式乘以什么才能对上第一项，减掉以后看看还剩什么。
      hint: 只看两个式子的第一项。
    zh-Hant:
      title: 相除、相乘、相減
      body: 最高次項相除：<working>。再用 <term> 乘 <divisor>，然後相減。
      why: 每一輪都消去剩下的最高次項，就像整數的長除法逐位消去一樣。
      simple: 想一想除式乘以什麼才能得到第一項，減掉以後看看還剩什麼。
      hint: 只看兩個式子的第一項。

  write_quotient:
    example: (4x^2 - 17x - 15) ÷ (x - 5)
    en:
      title: Write the quotient
      body: Nothing is left over, so the answer is the sum of the terms that we found.
      why: The multiples that were subtracted add up to the whole dividend.
      simple: Collect the term from each round.
      hint: What did you multiply by in each round?
    zh-Hans:
      title: 写出商式
      body: 没有余式，把每一轮得到的项加起来就是答案。
      why: 各轮减去的部分加起来，正好是整个被除式。
      simple: 把每一轮得到的项收集起来。
      hint: 每一轮乘的是什么？
    zh-Hant:
      title: 寫出商式
      body: 沒有餘式，把每一輪得到的項加起來就是答案。
      why: 各輪減去的部分加起來，正好是整個被除式。
      simple: 把每一輪得到的項收集起來。
      hint: 每一輪乘的是什麼？

  write_remainder:
    example: (x^2 + 1) ÷ (x - 5)
    en:
      title: Write the quotient and remainder
      body: The remainder <remainder> has a lower degree than the divisor, so write it over the divisor after the terms that we found.
      why: Dividend = divisor × quotient + remainder. Dividing through by the divisor leaves the remainder as a fraction.
      simple: 'It is like 7 ÷ 2 being 3 and a half: the leftover becomes a fraction.'
      hint: What is left that cannot be divided any further?
    zh-Hans:
      title: 写出商式和余式
      body: 余式 <remainder> 的次数低于除式，把它作为分子、除式作为分母，写在商式后面。
      why: 被除式 = 除式 × 商式 + 余式。两边除以除式，余式就成了一个分式。
      simple: 就像 7 ÷ 2 等于三又二分之一，剩下的部分写成分数。
      hint: 剩下的哪一部分不能再除了？
    zh-Hant:
      title: 寫出商式和餘式
      body: 餘式 <remainder> 的次數低於除式，把它當分子、除式當分母，寫在商式後面。
      why: 被除式 = 除式 × 商式 + 餘式。兩邊除以除式，餘式就成了一個分式。
      simple: 就像 7 ÷ 2 等於三又二分之一，剩下的部分寫成分數。
      hint: 剩下的哪一部分不能再除了？
  multiply_by_lcd:
    example: 'Simplify using the LCD: (1/x + 1/2)/(3/x - 1)'
    en:
      title: Multiply by the lowest common denominator
      body: The small fractions have the lowest common denominator <multiplier>. Multiply the top and the bottom of the big fraction by it.
      why: Multiplying the top and the bottom by the same non-zero amount keeps the value, and every small denominator cancels.
      simple: One multiplication clears all the small fractions at once.
      hint: List the denominators of all the small fractions.
    zh-Hans:
      title: 同乘最简公分母
      body: 分子、分母中各分式的最简公分母是 <multiplier>，把整个分子和整个分母同时乘以它。
      why: 分子和分母同乘一个不为零的式子，值不变，而里面的分母都能约去。
      simple: 只乘一次，就能去掉里面所有的分母。
      hint: 先列出里面所有的分母。
    zh-Hant:
      title: 同乘最低公分母
      body: 分子、分母中各分式的最低公分母是 <multiplier>，把整個分子和整個分母同時乘以它。
      why: 分子和分母同乘一個不為零的式子，值不變，而裡面的分母都能約掉。
      simple: 只要乘一次，就能去掉裡面所有的分母。
      hint: 先列出裡面所有的分母。
