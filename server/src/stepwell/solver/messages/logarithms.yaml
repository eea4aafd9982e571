rules:
  undo_power:
    example: log_2(2^7)
    en:
      title: The logarithm and the power cancel
      body: They have the same base, so <working>.
      why: Taking a logarithm and raising to a power with the same base are inverse operations.
      simple: One undoes the other, like adding 5 and then subtracting 5.
      hint: Compare the two bases.
    zh-Hans:
      title: 对数和指数互相抵消
      body: 它们的底数相同，所以 <working>。
      why: 底数相同时，对数运算和指数运算互为逆运算。
      simple: 一个抵消另一个，就像先加 5 再减 5。
      hint: 比较两个底数。
    zh-Hant:
      title: 對數和指數互相抵銷
      body: 它們的底數相同，所以 <working>。
      why: 底數相同時，對數運算和指數運算互為逆運算。
      simple: 一個抵銷另一個，就像先加 5 再減 5。
      hint: 比較兩個底數。

  evaluate:
    example: log_2(8)
    en:
      title: Find the power
      body: Since <reason>, we have <working>.
      why: $\log_{b} a = n$ means exactly that $b^{n} = a$.
      simple: A logarithm asks what power of the base gives this number.
      hint: Write the number as a power of the base.
    zh-Hans:
      title: 求出指数
      body: 因为 <reason>，所以 <working>。
      why: $\log_{b} a = n$ 的意思就是 $b^{n} = a$。
      simple: 对数问的是：底数的几次方等于这个数？
      hint: 把真数写成底数的几次方。
    zh-Hant:
      title: 求出指數
      body: 因為 <reason>，所以 <working>。
      why: $\log_{b} a = n$ 的意思就是 $b^{n} = a$。
      simple: 對數問的是：底數的幾次方等於這個數？
      hint: 把真數寫成底數的幾次方。

  split_product:
    example: Expand log(xy)
    en:
      title: Use the product law
      body: The logarithm of a product is the sum of the logarithms of its factors.
      why: Logarithms are indices, and indices add when powers are multiplied.
      simple: Times inside a logarithm becomes plus outside.
      hint: Which factors are inside the logarithm?
    zh-Hans:
      title: 积的对数
      body: 积的对数等于各因数的对数之和。
      why: 对数就是指数，而同底数幂相乘时指数相加。
      simple: 对数里面的乘，到外面变成加。
      hint: 真数里有哪些因数？
    zh-Hant:
      title: 積的對數
      body: 積的對數等於各因數的對數之和。
      why: 對數就是指數，而同底數的次方相乘時指數相加。
      simple: 對數裡面的乘，到外面變成加。
      hint: 真數裡有哪些因數？

  split_quotient:
    example: Expand log(x/y)
    en:
      title: Use the quotient law
      body: The logarithm of a fraction is the logarithm of the top minus the logarithm of the bottom.
      why: Logarithms are indices, and indices subtract when powers are divided.
      simple: Divide inside a logarithm becomes minus outside.
      hint: Which part gets the minus sign?
    zh-Hans:
      title: 商的对数
      body: 商的对数等于分子的对数减去分母的对数。
      why: 对数就是指数，而同底数幂相除时指数相减。
      simple: 对数里面的除，到外面变成减。
      hint: 哪一部分前面是减号？
    zh-Hant:
      title: 商的對數
      body: 商的對數等於分子的對數減去分母的對數。
      why: 對數就是指數，而同底數的次方相除時指數相減。
      simple: 對數裡面的除，到外面變成減。
      hint: 哪一部分前面是減號？

  lower_exponent:
    example: Expand log(x^3)
    en:
      title: Use the power law
      body: 'Bring the index to the front: <working>.'
      why: 'A power is repeated multiplication, so its logarithm is repeated addition: $\log a^{n} = n \log a$.'
      simple: The index jumps down in front. A root counts as a fractional index.
      hint: Is there a power or a root inside the logarithm?
    zh-Hans:
      title: 把指数移到前面
      body: 真数的指数可以移到对数前面：<working>。
      why: 乘方是连乘，所以它的对数是连加：$\log a^{n} = n \log a$。
      simple: 指数跳到最前面。根号看作分数指数。
      hint: 真数里有指数或根号吗？
    zh-Hant:
      title: 把指數移到前面
      body: 真數的指數可以移到對數前面：<working>。
      why: 乘方是連乘，所以它的對數是連加：$\log a^{n} = n \log a$。
      simple: 指數跳到最前面。根號看成分數指數。
      hint: 真數裡有指數或根號嗎？

  raise_coefficient:
    example: 'Write as a single logarithm: 2 log x + log y'
    en:
      title: Use the power law
      body: 'Move the number in front up to become an index: <working>.'
      why: A power is repeated multiplication, so $n \log a = \log a^{n}$.
      simple: Logarithms can only be joined once nothing stands in front of them.
      hint: Is there a number in front of a logarithm?
    zh-Hans:
      title: 把系数移到指数上
      body: 对数前面的系数可以变成真数的指数：<working>。
      why: 乘方是连乘，所以 $n \log a = \log a^{n}$。
      simple: 对数前面没有系数时才能合并。
      hint: 对数前面有系数吗？
    zh-Hant:
      title: 把係數移到指數上
      body: 對數前面的係數可以變成真數的指數：<working>。
      why: 乘方是連乘，所以 $n \log a = \log a^{n}$。
      simple: 對數前面沒有係數時才能合併。
      hint: 對數前面有係數嗎？

  combine:
    example: log 2 + log 5
    en:
      title: Combine the logarithms
      body: Adding logarithms multiplies what is inside them, and subtracting divides.
      why: Logarithms are indices, which add when powers are multiplied and subtract when they are divided.
      simple: What is added goes on top, and what is subtracted goes underneath.
      hint: Check that the bases are the same.
    zh-Hans:
      title: 合并对数
      body: 对数相加，真数相乘；对数相减，真数相除。
      why: 对数就是指数：同底数幂相乘时指数相加，相除时指数相减。
      simple: 加的放到分子，减的放到分母。
      hint: 先确认底数相同。
    zh-Hant:
      title: 合併對數
      body: 對數相加，真數相乘；對數相減，真數相除。
      why: 對數就是指數：同底數的次方相乘時指數相加，相除時指數相減。
      simple: 加的放到分子，減的放到分母。
      hint: 先確認底數相同。
