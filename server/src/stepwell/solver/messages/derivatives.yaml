rules:
  sum_rule:
    example: Differentiate x^3 - 4x + 7
    en:
      title: Differentiate term by term
      body: There are <count> terms. Differentiate each one, and keep the signs between them.
      why: 'The change in a sum is the sum of the changes in its terms: $(u + v)'' = u'' + v''$.'
      simple: Deal with one term at a time.
      hint: Can you split the function into simpler terms?
    zh-Hans:
      title: 逐项求导
      body: 函数有 <count> 项，分别求导，各项之间的符号不变。
      why: 和的变化量等于各项变化量的和：$(u + v)' = u' + v'$。
      simple: 一次只处理一项。
      hint: 能把函数拆成几个简单的项吗？
    zh-Hant:
      title: 逐項微分
      body: 函數有 <count> 項，分別微分，各項之間的符號不變。
      why: 和的變化量等於各項變化量的和：$(u + v)' = u' + v'$。
      simple: 一次只處理一項。
      hint: 能把函數拆成幾個簡單的項嗎？
  constant_rule:
    example: Differentiate x^3 - 4x + 7
    en:
      title: A constant gives $0$
      body: A constant does not change, so <working>.
      why: The graph of a constant is a horizontal line, whose gradient is $0$ everywhere.
      simple: A term without the variable disappears.
      hint: Does this term change when the variable changes?
    zh-Hans:
      title: 常数的导数是 $0$
      body: 常数不会变化，所以 <working>。
      why: 常数函数的图象是水平直线，斜率处处为 $0$。
      simple: 不含变量的项，求导后就消失了。
      hint: 变量改变时，这一项会变吗？
    zh-Hant:
      title: 常數的導數是 $0$
      body: 常數不會變化，所以 <working>。
      why: 常數函數的圖形是水平線，斜率都是 $0$。
      simple: 不含變數的項，微分後就消失了。
      hint: 變數改變時，這一項會變嗎？
  power_rule:
    example: Differentiate x^3 - 4x + 7
    en:
      title: Use the power rule
      body: 'Multiply by the power, then lower the power by $1$, so <working>.'
      why: The derivative of $x^{n}$ is $nx^{n - 1}$ for any constant $n$. A constant factor stays as it is.
      simple: Bring the power down to the front, and take one off it.
      hint: What is the power of the variable?
    zh-Hans:
      title: 用幂函数的求导公式
      body: 把指数乘到前面，再把指数减 $1$，所以 <working>。
      why: 对任意常数 $n$，$x^{n}$ 的导数是 $nx^{n - 1}$，常数倍保持不变。
      simple: 指数移到前面，原来的指数减一。
      hint: 变量的指数是多少？
    zh-Hant:
      title: 用冪函數的微分公式
      body: 把指數乘到前面，再把指數減 $1$，所以 <working>。
      why: 對任意常數 $n$，$x^{n}$ 的導數是 $nx^{n - 1}$，常數倍保持不變。
      simple: 指數移到前面，原來的指數減一。
      hint: 變數的指數是多少？
  polynomial_rule:
    example: Differentiate (2x + 3)/(3x + 2)
    en:
      title: Differentiate the bracket
      body: Use the power rule on each term; a constant gives $0$. So <working>.
      why: A sum is differentiated term by term, and the derivative of $x^{n}$ is $nx^{n - 1}$.
      simple: Bring each power down and take one off it. Plain numbers disappear.
      hint: What is the derivative of each term in the bracket?
    zh-Hans:
      title: 对括号内的式子求导
      body: 逐项使用幂函数的求导公式，常数项得 $0$，所以 <working>。
      why: 和可以逐项求导，而 $x^{n}$ 的导数是 $nx^{n - 1}$。
      simple: 每一项的指数移到前面再减一，常数项消失。
      hint: 括号里每一项的导数是什么？
    zh-Hant:
      title: 對括號內的式子微分
      body: 逐項使用冪函數的微分公式，常數項得 $0$，所以 <working>。
      why: 和可以逐項微分，而 $x^{n}$ 的導數是 $nx^{n - 1}$。
      simple: 每一項的指數移到前面再減一，常數項消失。
      hint: 括號裡每一項的導數是什麼？
  write_as_powers:
    example: Differentiate 3/sqrt(x)
    en:
      title: Rewrite using powers
      body: Write <working>, so that the power rule applies.
      why: A root is a fractional power, and dividing by a power makes its exponent negative.
      simple: Turn roots and fractions into powers first.
      hint: How can you write this with exponents only?
    zh-Hans:
      title: 写成幂的形式
      body: 先写成 <working>，就能使用幂函数的求导公式。
      why: 根式可以写成分数指数，分母中的幂可以写成负指数。
      simple: 先把根号和分式都改写成指数形式。
      hint: 怎样只用指数来表示它？
    zh-Hant:
      title: 寫成冪的形式
      body: 先寫成 <working>，就能使用冪函數的微分公式。
      why: 根式可以寫成分數指數，分母中的冪可以寫成負指數。
      simple: 先把根號和分式都改寫成指數形式。
      hint: 如何只用指數來表示它？
  constant_factor_rule:
    example: Differentiate 5(x^2 + sin x)
    en:
      title: Take out the constant factor
      body: Keep <constant> in front, and differentiate the rest.
      why: 'Scaling a function scales its gradient by the same amount: $(cu)'' = cu''$.'
      simple: A constant multiplier just waits outside.
      hint: Which factor does not contain the variable?
    zh-Hans:
      title: 提出常数
      body: 把 <constant> 留在前面，对其余部分求导。
      why: 函数变为几倍，斜率也变为几倍：$(cu)' = cu'$。
      simple: 常数倍先放在外面不动。
      hint: 哪个因式不含变量？
    zh-Hant:
      title: 提出常數
      body: 把 <constant> 留在前面，對其餘部分微分。
      why: 函數變為幾倍，斜率也變為幾倍：$(cu)' = cu'$。
      simple: 常數倍先放在外面不動。
      hint: 哪個因式不含變數？
  product_rule:
    example: Differentiate x^2 sin x
    en:
      title: Use the product rule
      body: The factors are <first> and <second>. Differentiate one at a time, multiply by the other, and add.
      why: 'Both factors change, and each change is scaled by the other factor: $(uv)'' = vu'' + uv''$.'
      simple: Each factor takes a turn at being differentiated while the other stays the same.
      hint: Which two functions are multiplied together?
    zh-Hans:
      title: 用乘积的求导法则
      body: 两个因式是 <first> 和 <second>。每次对其中一个求导，与另一个相乘，再相加。
      why: 两个因式都在变化，每个变化都要乘上另一个因式：$(uv)' = vu' + uv'$。
      simple: 两个因式轮流求导，另一个保持不变。
      hint: 这是哪两个函数相乘？
    zh-Hant:
      title: 用乘積的微分法則
      body: 兩個因式是 <first> 和 <second>。每次對其中一個微分，與另一個相乘，再相加。
      why: 兩個因式都在變化，每個變化都要乘上另一個因式：$(uv)' = vu' + uv'$。
      simple: 兩個因式輪流微分，另一個保持不變。
      hint: 這是哪兩個函數相乘？
  quotient_rule:
    example: Differentiate (2x + 3)/(3x + 2)
    en:
      title: Use the quotient rule
      body: The top, $u$, is <top> and the bottom, $v$, is <bottom>. Work out $vu' - uv'$ and divide it by $v^{2}$.
      why: It follows from applying the product rule and the chain rule to $uv^{-1}$.
      simple: Bottom times the derivative of the top, minus top times the derivative of the bottom, all over the bottom squared.
      hint: Is the variable in both the top and the bottom?
    zh-Hans:
      title: 用商的求导法则
      body: 分子 $u$ 是 <top>，分母 $v$ 是 <bottom>。计算 $vu' - uv'$，再除以 $v^{2}$。
      why: 对 $uv^{-1}$ 使用乘积的求导法则和链式法则，就得到这个公式。
      simple: 分母乘分子的导数，减去分子乘分母的导数，再除以分母的平方。
      hint: 分子和分母都含有变量吗？
    zh-Hant:
      title: 用商的微分法則
      body: 分子 $u$ 是 <top>，分母 $v$ 是 <bottom>。計算 $vu' - uv'$，再除以 $v^{2}$。
      why: 對 $uv^{-1}$ 使用乘積的微分法則和連鎖律，就得到這個公式。
      simple: 分母乘以分子的導數，減去分子乘以分母的導數，再除以分母的平方。
      hint: 分子和分母都含有變數嗎？
  chain_rule:
    example: Differentiate (3x + 1)^5
    en:
      title: Use the chain rule
      body: Treat <inner> as the inside. Differentiating the outside gives <outer>. Multiply that by the derivative of the inside, <slope>.
      why: When one function is inside another, their rates of change multiply.
      simple: Differentiate the outside, leave the inside alone, then multiply by the derivative of the inside.
      hint: Which function is inside the other?
    zh-Hans:
      title: 用链式法则
      body: 把 <inner> 看作内层。对外层求导得到 <outer>，再乘内层的导数 <slope>。
      why: 一个函数套在另一个函数里面时，两层的变化率相乘。
      simple: 先对外层求导，里面不动，再乘里面的导数。
      hint: 哪个函数在内层？
    zh-Hant:
      title: 用連鎖律
      body: 把 <inner> 看成內層。對外層微分得到 <outer>，再乘以內層的導數 <slope>。
      why: 一個函數套在另一個函數裡面時，兩層的變化率相乘。
      simple: 先對外層微分，裡面不動，再乘以裡面的導數。
      hint: 哪個函數在內層？
  trigonometric_rule:
    example: Differentiate x^2 sin x
    en:
      title: Use a standard derivative
      body: 'This is a result to remember: <working>.'
      why: With angles in radians, the gradient of $\sin x$ is $\cos x$ and the gradient of $\cos x$ is $-\sin x$. The other standard results are proved in a similar way.
      simple: Look the function up in your table of derivatives.
      hint: Which standard derivative matches this function?
    zh-Hans:
      title: 用基本求导公式
      body: 根据基本公式，<working>。
      why: 角用弧度表示时，$\sin x$ 的导数是 $\cos x$，$\cos x$ 的导数是 $-\sin x$。其他基本公式可以用类似的方法证明。
      simple: 在公式表里找到这个函数。
      hint: 这个函数对应哪一个基本公式？
    zh-Hant:
      title: 用基本微分公式
      body: 根據基本公式，<working>。
      why: 角用弧度表示時，$\sin x$ 的導數是 $\cos x$，$\cos x$ 的導數是 $-\sin x$。其他基本公式可以用類似的方法證明。
      simple: 在公式表裡找到這個函數。
      hint: 這個函數對應哪一個基本公式？
  exponential_rule:
    example: Differentiate 3e^x
    en:
      title: Differentiate the exponential
      body: 'Keep the power and multiply by the natural logarithm of its base, where $\ln e = 1$, so <working>.'
      why: $e^{x}$ is its own derivative. Any other base can be written as $a^{x} = e^{x\ln a}$, which gives the factor $\ln a$.
      simple: An exponential stays the same, apart from a constant factor.
      hint: Is the variable in the base or in the exponent?
    zh-Hans:
      title: 求指数函数的导数
      body: 指数函数本身不变，再乘底数的自然对数，其中 $\ln e = 1$，所以 <working>。
      why: $e^{x}$ 的导数是它本身。其他底数可以写成 $a^{x} = e^{x\ln a}$，所以多出 $\ln a$。
      simple: 指数函数求导后，只相差一个常数倍。
      hint: 变量在底数上，还是在指数上？
    zh-Hant:
      title: 求指數函數的導數
      body: 指數函數本身不變，再乘以底數的自然對數，其中 $\ln e = 1$，所以 <working>。
      why: $e^{x}$ 的導數是它本身。其他底數可以寫成 $a^{x} = e^{x\ln a}$，所以多出 $\ln a$。
      simple: 指數函數微分後，只相差一個常數倍。
      hint: 變數在底數上，還是在指數上？
  logarithm_rule:
    example: Differentiate 3 ln x
    en:
      title: Differentiate the logarithm
      body: 'A logarithm differentiates to a reciprocal: <working>.'
      why: $\ln x$ is the inverse of $e^{x}$, so its gradient is $\frac{1}{x}$. For another base, divide by the natural logarithm of that base.
      simple: The derivative of $\ln x$ is one over $x$.
      hint: What is the derivative of $\ln x$?
    zh-Hans:
      title: 求对数函数的导数
      body: 对数函数求导后得到倒数的形式：<working>。
      why: $\ln x$ 是 $e^{x}$ 的反函数，所以导数是 $\frac{1}{x}$。底数不是 $e$ 时，还要除以底数的自然对数。
      simple: $\ln x$ 的导数是 $x$ 的倒数。
      hint: $\ln x$ 的导数是什么？
    zh-Hant:
      title: 求對數函數的導數
      body: 對數函數微分後得到倒數的形式：<working>。
      why: $\ln x$ 是 $e^{x}$ 的反函數，所以導數是 $\frac{1}{x}$。底數不是 $e$ 時，還要除以底數的自然對數。
      simple: $\ln x$ 的導數是 $x$ 的倒數。
      hint: $\ln x$ 的導數是什麼？
  write_with_base_e:
    example: Differentiate x^x
    en:
      title: Rewrite with base $e$
      body: The variable is in both the base and the exponent, so write <working>.
      why: For a positive base, $u = e^{\ln u}$. This leaves the variable only in the exponent, where the chain rule applies.
      simple: Move everything that varies up into the exponent.
      hint: Can the power rule work when the exponent is not a constant?
    zh-Hans:
      title: 改写成以 $e$ 为底
      body: 底数和指数都含有变量，先写成 <working>。
      why: 底数为正时，$u = e^{\ln u}$。这样变量只出现在指数上，就能使用链式法则。
      simple: 把会变化的部分都移到指数上。
      hint: 指数不是常数时，还能用幂函数的公式吗？
    zh-Hant:
      title: 改寫成以 $e$ 為底
      body: 底數和指數都含有變數，先寫成 <working>。
      why: 底數為正時，$u = e^{\ln u}$。這樣變數只出現在指數上，就能使用連鎖律。
      simple: 把會變化的部分都移到指數上。
      hint: 指數不是常數時，還能用冪函數的公式嗎？
  simplify:
    example: Differentiate (3x + 1)^5
    en:
      title: Simplify
      body: Everything has been differentiated, so tidy up the result.
      why: Multiplying out numbers, collecting like terms and taking out common factors do not change the value.
      simple: Write the same answer more neatly.
      hint: Can any terms or factors be combined?
    zh-Hans:
      title: 化简
      body: 每一部分都已经求导，再整理结果。
      why: 计算系数、合并同类项和提出公因式，都不会改变式子的值。
      simple: 把答案写得更简洁。
      hint: 有没有可以合并的项或因式？
    zh-Hant:
      title: 化簡
      body: 每一部分都已經微分，再整理結果。
      why: 計算係數、合併同類項和提出公因式，都不會改變式子的值。
      simple: 把答案寫得更簡潔。
      hint: 有沒有可以合併的項或因式？
  substitute_point:
    example: f(x) = x^2 - 3x. Find f'(2).
    en:
      title: Substitute the value
      body: Put <assignment> into the derivative.
      why: The derivative is a formula for the gradient of the tangent at any point. Differentiate first, because a number on its own would differentiate to $0$.
      simple: Swap the variable for the given number.
      hint: At which value is the derivative needed?
    zh-Hans:
      title: 代入数值
      body: 把 <assignment> 代入导函数。
      why: 导函数给出任意一点处切线的斜率。必须先求导再代入，因为常数的导数是 $0$。
      simple: 把变量换成题目给的数。
      hint: 要求的是哪一点的导数？
    zh-Hant:
      title: 代入數值
      body: 把 <assignment> 代入導函數。
      why: 導函數的值就是各點的切線斜率。必須先微分再代入，因為常數的導數是 $0$。
      simple: 把變數換成題目給的數。
      hint: 要求的是哪一點的導數？
phrases:
  check_slopes:
    en: We measured the gradient of the function numerically, without the rules, and it matches the answer.
    zh-Hans: 我们不用求导法则，改用数值方法测量函数的斜率，结果与答案一致。
    zh-Hant: 我們不用微分法則，改用數值方法測量函數的斜率，結果與答案一致。
