rules:
  write_with_same_base:
    example: Solve 2^(x + 1) = 32
    en:
      title: Use the same base
      body: Both sides can be written as powers of <base>.
      why: The laws of indices, such as $(a^m)^n = a^{mn}$, change how a power is written but not its value.
      simple: Powers are easy to compare when they have the same base.
      hint: Is there one number that both sides are powers of?
    zh-Hans:
      title: 化为同底数
      body: 两边都可以写成以 <base> 为底的幂。
      why: 幂的运算性质，如 $(a^m)^n = a^{mn}$，只改变写法，不改变值。
      simple: 底数相同的幂才容易比较。
      hint: 两边是不是同一个数的幂？
    zh-Hant:
      title: 化為同底數
      body: 兩邊都可以寫成 <base> 的次方。
      why: 指數律，如 $(a^m)^n = a^{mn}$，只改變寫法，不改變值。
      simple: 底數相同時才容易比較。
      hint: 兩邊是不是同一個數的次方？
  equate_exponents:
    example: Solve 5^(2x - 1) = 5^7
    en:
      title: Equate the exponents
      body: Both sides have base <base>, so their exponents must be equal.
      why: For a positive base other than $1$, different exponents always give different values.
      simple: Same base and same value means same exponent.
      hint: The bases match. What does that tell you about the exponents?
    zh-Hans:
      title: 令指数相等
      body: 两边的底数都是 <base>，所以指数相等。
      why: 底数为正且不等于 $1$ 时，指数不同，幂就不同。
      simple: 底数相同、值也相同，指数就相同。
      hint: 底数相同，指数有什么关系？
    zh-Hant:
      title: 令指數相等
      body: 兩邊的底數都是 <base>，所以指數相等。
      why: 底數為正且不等於 $1$ 時，指數不同，值就不同。
      simple: 底數相同、值也相同，指數就相同。
      hint: 底數相同，指數有什麼關係？
  always_positive:
    example: Solve 3^x = -9
    en:
      title: This cannot happen
      body: '<power> is always positive, so it cannot equal <value>.'
      why: A positive base raised to any real power is positive. A negative exponent gives a fraction, not a negative number.
      simple: However small this power gets, it never reaches $0$.
      hint: Can a power of a positive number be $0$ or negative?
    zh-Hans:
      title: 不可能成立
      body: '<power> 总是正数，不可能等于 <value>。'
      why: 正数的任何实数次幂都是正数。负指数得到的是倒数，不是负数。
      simple: 这个幂再小也到不了 $0$。
      hint: 正数的幂可能是 $0$ 或负数吗？
    zh-Hant:
      title: 不可能成立
      body: '<power> 永遠是正數，不可能等於 <value>。'
      why: 正數的任何實數次方都是正數。負指數得到的是倒數，不是負數。
      simple: 這個值再小也到不了 $0$。
      hint: 正數的次方可能是 $0$ 或負數嗎？
  take_logarithms:
    example: Solve 3^x = 20
    en:
      title: Take logarithms of both sides
      body: 'A logarithm brings the exponent down: <calculation>.'
      why: Equal positive numbers have equal logarithms, and $\log a^n = n \log a$ in any base.
      simple: The unknown is stuck in an exponent. A logarithm is the tool that gets it out.
      hint: Which operation undoes raising a number to a power?
    zh-Hans:
      title: 两边取对数
      body: 取对数可以把指数移到前面：<calculation>。
      why: 相等的正数，对数也相等；对任何底数都有 $\log a^n = n \log a$。
      simple: 未知数在指数上，取对数就能把它拿下来。
      hint: 指数运算的逆运算是什么？
    zh-Hant:
      title: 兩邊取對數
      body: 取對數可以把指數移到前面：<calculation>。
      why: 相等的正數，對數也相等；對任何底數都有 $\log a^n = n \log a$。
      simple: 未知數在指數上，取對數就能把它拿下來。
      hint: 指數運算的逆運算是什麼？
  divide_by_logarithm:
    example: Solve 5^x = 12
    en:
      title: Divide by <divisor>
      body: '<divisor> is just a number, so divide both sides by it.'
      why: Dividing both sides by the same number, other than $0$, keeps the solutions the same.
      simple: Treat the logarithm like any other number in front of the unknown.
      hint: What is the exponent multiplied by?
    zh-Hans:
      title: 两边除以 <divisor>
      body: '<divisor> 只是一个常数，两边同时除以它。'
      why: 两边同时除以同一个不为 $0$ 的数，解不变。
      simple: 把这个对数当成普通的系数。
      hint: 原来的指数乘了什么？
    zh-Hant:
      title: 兩邊除以 <divisor>
      body: '<divisor> 只是一個常數，兩邊同時除以它。'
      why: 兩邊同時除以同一個不為 $0$ 的數，解不變。
      simple: 把這個對數當成普通的係數。
      hint: 原來的指數乘了什麼？
  state_domain:
    example: Solve log_2(x - 1) = 3
    en:
      title: Note where the logarithms exist
      body: Any solution <variable> must keep every logarithm defined.
      why: Only positive numbers have logarithms, and a base must be positive and not $1$.
      simple: You cannot take the logarithm of $0$ or of a negative number.
      hint: What must be true of the expression inside each logarithm?
    zh-Hans:
      title: 确定定义域
      body: '<variable> 的值必须使每个对数都有意义。'
      why: 真数必须大于 $0$，底数必须大于 $0$ 且不等于 $1$。
      simple: $0$ 和负数没有对数。
      hint: 每个对数的真数要满足什么条件？
    zh-Hant:
      title: 找出對數有意義的條件
      body: '<variable> 的值必須使每個對數都有意義。'
      why: 真數必須大於 $0$，底數必須大於 $0$ 且不等於 $1$。
      simple: $0$ 和負數沒有對數。
      hint: 每個對數的真數要滿足什麼條件？
  gather_logarithms:
    example: Solve log_2(x + 6) = 2 + log_2(x)
    en:
      title: Get the logarithms on one side
      body: '<action>.'
      why: Adding or subtracting the same amount on each side keeps the solutions the same.
      simple: Put the logarithms together on one side and the plain numbers on the other.
      hint: How can you get all the logarithms on the same side?
    zh-Hans:
      title: 把对数移到一边
      body: '<action>。'
      why: 两边同时加上或减去同一个式子，解不变。
      simple: 对数放一边，常数放另一边。
      hint: 怎样把所有对数移到同一边？
    zh-Hant:
      title: 把對數移到一邊
      body: '<action>。'
      why: 兩邊同時加上或減去同一個式子，解不變。
      simple: 對數放一邊，常數放另一邊。
      hint: 如何把所有對數移到同一邊？
  combine_logarithms:
    example: Solve log(x) + log(x - 3) = 1
    en:
      title: Write as a single logarithm
      body: By the laws of logarithms, <equalities>.
      why: $\log a + \log b = \log ab$, $\log a - \log b = \log\frac{a}{b}$ and $n \log a = \log a^n$.
      simple: Adding logarithms multiplies what is inside them, and subtracting divides.
      hint: Which law turns these into one logarithm?
    zh-Hans:
      title: 合并成一个对数
      body: 根据对数的运算性质，<equalities>。
      why: $\log a + \log b = \log ab$，$\log a - \log b = \log\frac{a}{b}$，$n \log a = \log a^n$。
      simple: 对数相加，真数相乘；对数相减，真数相除。
      hint: 用哪条性质可以合并成一个对数？
    zh-Hant:
      title: 合併成一個對數
      body: 根據對數律，<equalities>。
      why: $\log a + \log b = \log ab$，$\log a - \log b = \log\frac{a}{b}$，$n \log a = \log a^n$。
      simple: 對數相加，真數相乘；對數相減，真數相除。
      hint: 用哪一條對數律可以合併成一個對數？
  equate_arguments:
    example: Solve ln(2x + 1) = ln 9
    en:
      title: Remove the logarithms
      body: Both logarithms have base <base>, so what is inside them must be equal.
      why: In one base, different positive numbers always have different logarithms.
      simple: If the logarithms of two things are equal, the two things are equal.
      hint: The bases match. What does that tell you about what is inside?
    zh-Hans:
      title: 令真数相等
      body: 两个对数的底数都是 <base>，所以真数相等。
      why: 底数相同时，不同的正数，对数也不同。
      simple: 两个数的对数相等，这两个数就相等。
      hint: 底数相同，真数有什么关系？
    zh-Hant:
      title: 令真數相等
      body: 兩個對數的底數都是 <base>，所以真數相等。
      why: 底數相同時，不同的正數，對數也不同。
      simple: 兩個數的對數相等，這兩個數就相等。
      hint: 底數相同，真數有什麼關係？
  convert_to_exponential:
    example: Solve log_3(x + 2) = 2
    en:
      title: Write it as a power
      body: The logarithm says that <base> to the power of <exponent> is <argument>.
      why: By definition, $\log_b a = c$ means $b^c = a$.
      simple: 'A logarithm is an exponent: it is the power that the base is raised to.'
      hint: What does this logarithm say about a power of its base?
    zh-Hans:
      title: 化为指数式
      body: 这个对数式表示 <base> 的 <exponent> 次方等于 <argument>。
      why: 根据定义，$\log_b a = c$ 就是 $b^c = a$。
      simple: 对数就是指数：它表示底数要乘方多少次。
      hint: 这个对数式表示底数的几次方等于什么？
    zh-Hant:
      title: 化為指數式
      body: 這個對數式表示 <base> 的 <exponent> 次方等於 <argument>。
      why: 根據定義，$\log_b a = c$ 就是 $b^c = a$。
      simple: 對數就是指數：它表示底數要取幾次方。
      hint: 這個對數式表示底數的幾次方等於什麼？

phrases:
  outside_domain:
    en: a logarithm is undefined
    zh-Hans: 对数没有意义
    zh-Hant: 對數沒有意義
