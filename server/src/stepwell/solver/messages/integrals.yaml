rules:
  assume_constants:
    example: ∫ (x^2 + a) dx
    en:
      title: Identify the constants
      body: The variable is <variable>. We take <constants> to be constant and positive.
      why: The letter after $d$ is the only one that varies. The result may need a different form if a constant is zero or negative.
      simple: Treat the other letters as ordinary numbers.
      hint: Which letter comes after the $d$?
    zh-Hans:
      title: 认清常数
      body: 积分变量是 <variable>，把 <constants> 看作正的常数。
      why: 只有 $d$ 后面的字母是变量。如果常数是零或负数，结果的形式可能不同。
      simple: 把其他字母当作普通的数。
      hint: $d$ 后面是哪个字母？
    zh-Hant:
      title: 分辨常數
      body: 積分變數是 <variable>，把 <constants> 看成正的常數。
      why: 只有 $d$ 後面的字母是變數。如果常數是零或負數，結果的形式可能不同。
      simple: 把其他字母當作普通的數。
      hint: $d$ 後面是哪個字母？
  sum_rule:
    example: ∫ (3x^2 + 4) dx
    en:
      title: Integrate term by term
      body: Split the integral into its <count> terms, and move constant factors to the front.
      why: Differentiation works term by term and keeps constant factors, so its reverse does too.
      simple: Deal with one term at a time.
      hint: Can you split the function into simpler terms?
    zh-Hans:
      title: 逐项积分
      body: 把积分拆成 <count> 项，并把常数倍提到积分号外面。
      why: 求导可以逐项进行，常数倍保持不变；积分是它的逆运算，所以也一样。
      simple: 一次只处理一项。
      hint: 能把函数拆成几个简单的项吗？
    zh-Hant:
      title: 逐項積分
      body: 把積分拆成 <count> 項，並把常數倍提到積分號外面。
      why: 微分可以逐項進行，常數倍保持不變；積分是它的逆運算，所以也一樣。
      simple: 一次只處理一項。
      hint: 能把函數拆成幾個簡單的項嗎？
  constant_rule:
    example: ∫ (3x^2 + 4) dx
    en:
      title: Integrate the constant
      body: Multiply the constant <constant> by the variable.
      why: The derivative of $kx$ is $k$, so $kx$ is an antiderivative of $k$.
      simple: A plain number gains the variable.
      hint: Which function has this constant as its gradient?
    zh-Hans:
      title: 对常数积分
      body: 把常数 <constant> 与积分变量相乘。
      why: $kx$ 的导数是 $k$，所以 $kx$ 是 $k$ 的一个原函数。
      simple: 在常数后面添上变量。
      hint: 哪个函数的导数是这个常数？
    zh-Hant:
      title: 對常數積分
      body: 把常數 <constant> 與積分變數相乘。
      why: $kx$ 的導數是 $k$，所以 $kx$ 是 $k$ 的一個反導函數。
      simple: 在常數後面補上變數。
      hint: 哪個函數的導數是這個常數？
  power_rule:
    example: ∫ (3x^2 + 4) dx
    en:
      title: Use the power rule
      body: In <function>, the power is <exponent>. Add $1$ to get <raised>, and divide by <raised>.
      why: This reverses the power rule for derivatives. It works for every power except $-1$.
      simple: Add one to the power, then divide by the new power.
      hint: What would you differentiate to get this power?
    zh-Hans:
      title: 用幂函数的积分公式
      body: <function> 的指数是 <exponent>，加 $1$ 得到 <raised>，再除以 <raised>。
      why: 这是把幂函数的求导公式反过来用，除了指数是 $-1$ 以外都适用。
      simple: 指数加一，再除以新的指数。
      hint: 对什么函数求导会得到它？
    zh-Hant:
      title: 用冪函數的積分公式
      body: <function> 的指數是 <exponent>，加 $1$ 得到 <raised>，再除以 <raised>。
      why: 這是把冪函數的微分公式反過來用，除了指數是 $-1$ 以外都適用。
      simple: 指數加一，再除以新的指數。
      hint: 對什麼函數微分會得到它？
  reciprocal_rule:
    example: ∫ 3/x dx
    en:
      title: Integrate the reciprocal
      body: The power rule would divide by $0$ here. Instead, <function> integrates to <antiderivative>.
      why: The derivative of $\ln|x|$ is $\frac{1}{x}$ for both positive and negative $x$.
      simple: One over the variable becomes a natural logarithm.
      hint: Which function has the derivative $\frac{1}{x}$?
    zh-Hans:
      title: 对倒数积分
      body: 这里用幂函数的公式会除以 $0$。<function> 的原函数是 <antiderivative>。
      why: 无论 $x$ 是正是负，$\ln|x|$ 的导数都是 $\frac{1}{x}$。
      simple: 变量的倒数，积分后是自然对数。
      hint: 哪个函数的导数是 $\frac{1}{x}$？
    zh-Hant:
      title: 對倒數積分
      body: 這裡用冪函數的公式會除以 $0$。<function> 的反導函數是 <antiderivative>。
      why: 無論 $x$ 是正是負，$\ln|x|$ 的導數都是 $\frac{1}{x}$。
      simple: 變數的倒數，積分後是自然對數。
      hint: 哪個函數的導數是 $\frac{1}{x}$？
  exponential_rule:
    example: ∫ 2e^x dx
    en:
      title: Integrate the exponential
      body: <function> integrates to <antiderivative>.
      why: Differentiating $a^{x}$ multiplies it by $\ln a$, so integrating divides by $\ln a$. For base $e$, that factor is $1$.
      simple: An exponential stays the same, apart from a constant factor.
      hint: What is the derivative of this exponential?
    zh-Hans:
      title: 对指数函数积分
      body: <function> 的原函数是 <antiderivative>。
      why: 对 $a^{x}$ 求导要乘 $\ln a$，所以积分要除以 $\ln a$。底数是 $e$ 时，这个数是 $1$。
      simple: 指数函数积分后，只相差一个常数倍。
      hint: 这个指数函数的导数是什么？
    zh-Hant:
      title: 對指數函數積分
      body: <function> 的反導函數是 <antiderivative>。
      why: 對 $a^{x}$ 微分要乘以 $\ln a$，所以積分要除以 $\ln a$。底數是 $e$ 時，這個數是 $1$。
      simple: 指數函數積分後，只相差一個常數倍。
      hint: 這個指數函數的導數是什麼？
  trigonometric_rule:
    example: ∫ 2 cos x dx
    en:
      title: Reverse a standard derivative
      body: The derivative of <antiderivative> is <function>, so use that result backwards.
      why: Integration undoes differentiation, so every standard derivative gives a standard integral.
      simple: Read your table of derivatives from right to left.
      hint: Which function has this as its derivative?
    zh-Hans:
      title: 反过来用求导公式
      body: <antiderivative> 的导数是 <function>，把这个公式反过来用。
      why: 积分是求导的逆运算，所以每个求导公式都对应一个积分公式。
      simple: 把求导公式从右往左读。
      hint: 哪个函数的导数是它？
    zh-Hant:
      title: 反過來用微分公式
      body: <antiderivative> 的導數是 <function>，把這個公式反過來用。
      why: 積分是微分的逆運算，所以每個微分公式都對應一個積分公式。
      simple: 把微分公式從右往左讀。
      hint: 哪個函數的導數是它？
  standard_result:
    example: ∫ 1/(1 + x^2) dx
    en:
      title: Use a standard integral
      body: <function> matches a form in the table of standard integrals.
      why: Each result in the table can be confirmed by differentiating it.
      simple: Find the matching form in your formula sheet, and put in the numbers.
      hint: Which standard integral has this shape?
    zh-Hans:
      title: 用基本积分公式
      body: <function> 符合积分表中的一个公式。
      why: 积分表中的每个公式，都可以用求导来验证。
      simple: 在公式表里找到相同的形式，再代入数值。
      hint: 哪一个积分公式是这种形式？
    zh-Hant:
      title: 用基本積分公式
      body: <function> 符合積分表中的一個公式。
      why: 積分表中的每個公式，都可以用微分來驗證。
      simple: 在公式表裡找到相同的形式，再代入數值。
      hint: 哪一個積分公式是這種形式？
  linear_inner_rule:
    example: ∫ (x + cos 3x) dx
    en:
      title: Reverse the chain rule
      body: The inside, <inner>, has the constant derivative <slope>. Integrate the outside, then divide by <slope>.
      why: Differentiating the result multiplies by the derivative of the inside, and the division cancels that factor.
      simple: Integrate as usual, then divide by the number in front of the variable.
      hint: What extra factor would the chain rule produce?
    zh-Hans:
      title: 反过来用链式法则
      body: 内层 <inner> 的导数是常数 <slope>。先对外层积分，再除以 <slope>。
      why: 对结果求导时会多出内层的导数，先除以它，正好抵消。
      simple: 照常积分，再除以变量前面的系数。
      hint: 用链式法则求导时，会多出哪个数？
    zh-Hant:
      title: 反過來用連鎖律
      body: 內層 <inner> 的導數是常數 <slope>。先對外層積分，再除以 <slope>。
      why: 對結果微分時會多出內層的導數，先除以它，正好抵銷。
      simple: 照常積分，再除以變數前面的係數。
      hint: 用連鎖律微分時，會多出哪個數？
  shifted_rule:
    example: ∫ (x + 1/(x + 2)) dx
    en:
      title: Treat the bracket as one letter
      body: The derivative of <inner> is $1$, so integrate as if <inner> were the variable.
      why: Adding a constant to the variable only shifts the graph sideways, so the chain rule gives no extra factor.
      simple: Use the usual rule, with the whole bracket in place of the letter.
      hint: Which standard integral does this look like?
    zh-Hans:
      title: 把括号看作一个整体
      body: <inner> 的导数是 $1$，所以可以把 <inner> 当作变量直接积分。
      why: 变量加上一个常数，只是把图象左右平移，求导时不会多出系数。
      simple: 照常使用公式，把字母换成整个括号。
      hint: 它像哪一个基本积分公式？
    zh-Hant:
      title: 把括號看成一個整體
      body: <inner> 的導數是 $1$，所以可以把 <inner> 當作變數直接積分。
      why: 變數加上一個常數，只是把圖形左右平移，微分時不會多出係數。
      simple: 照常使用公式，把字母換成整個括號。
      hint: 它像哪一個基本積分公式？
  substitute:
    example: ∫ 2x cos(x^2) dx
    en:
      title: Substitute
      body: Let <substitution>, so <derivative>. Use these to replace every <variable>, including the differential.
      why: 'Substitution reverses the chain rule: the derivative of the inside becomes part of the new differential.'
      simple: Give the awkward inside part a new name, so that the integral looks simpler.
      hint: Which part of the function is inside another?
    zh-Hans:
      title: 换元
      body: 令 <substitution>，则 <derivative>。用它们换掉积分中所有的 <variable>，包括 $d$ 后面的部分。
      why: 换元是把链式法则反过来用：内层的导数并入了新的微分。
      simple: 给复杂的内层取一个新名字，让积分变简单。
      hint: 函数的哪一部分在内层？
    zh-Hant:
      title: 變數變換
      body: 令 <substitution>，則 <derivative>。用它們換掉積分中所有的 <variable>，連同微分符號裡的變數。
      why: 變數變換是把連鎖律反過來用：內層的導數併入了新的微分。
      simple: 給複雜的內層取一個新名字，讓積分變簡單。
      hint: 函數的哪一部分在內層？
  substitute_trigonometric:
    example: ∫ 1/(x^2 sqrt(4 - x^2)) dx
    en:
      title: Use a trigonometric substitution
      body: Let <substitution>, so <derivative>. A Pythagorean identity then removes the square root.
      why: $1 - \sin^{2}\theta = \cos^{2}\theta$ and $1 + \tan^{2}\theta = \sec^{2}\theta$ turn what is under the root into a perfect square.
      simple: Choose a substitution that makes the root disappear.
      hint: Which identity looks like the expression under the root?
    zh-Hans:
      title: 三角代换
      body: 令 <substitution>，则 <derivative>。再用平方关系去掉根号。
      why: $1 - \sin^{2}\theta = \cos^{2}\theta$ 和 $1 + \tan^{2}\theta = \sec^{2}\theta$ 能把根号里的式子变成完全平方。
      simple: 选一个能让根号消失的代换。
      hint: 根号里的式子像哪一个三角恒等式？
    zh-Hant:
      title: 三角代換
      body: 令 <substitution>，則 <derivative>。再用平方關係去掉根號。
      why: $1 - \sin^{2}\theta = \cos^{2}\theta$ 和 $1 + \tan^{2}\theta = \sec^{2}\theta$ 能把根號裡的式子變成完全平方。
      simple: 選一個能讓根號消失的代換。
      hint: 根號裡的式子像哪一個三角恆等式？
  substitute_back:
    example: ∫ 2x cos(x^2) dx
    en:
      title: Substitute back
      body: Use <substitution> to write the result in terms of <variable> again.
      why: The new letter was only a helper. The answer must use the variable of the question.
      simple: Swap the helper letter back for what it stands for.
      hint: What did the new letter stand for?
    zh-Hans:
      title: 代回原来的变量
      body: 根据 <substitution>，把结果重新用 <variable> 表示。
      why: 新的字母只是辅助，答案必须用题目中的变量表示。
      simple: 把辅助字母换回它所代表的式子。
      hint: 新的字母代表什么？
    zh-Hant:
      title: 代回原來的變數
      body: 根據 <substitution>，把結果重新用 <variable> 表示。
      why: 新的字母只是輔助，答案必須用題目中的變數表示。
      simple: 把輔助字母換回它所代表的式子。
      hint: 新的字母代表什麼？
  expand:
    example: ∫ (x + 2)(x - 1) dx
    en:
      title: Write it as separate terms
      body: Rewrite <function> as a sum, so that each term can be integrated on its own.
      why: A sum can be integrated term by term, but a product or a quotient cannot be integrated factor by factor.
      simple: Multiply out or split up first, and integrate afterwards.
      hint: Can you turn this into a sum of simple terms?
    zh-Hans:
      title: 化成几项的和
      body: 把 <function> 化成几项的和，就能逐项积分。
      why: 和可以逐项积分，但积或商不能把各个因式分开积分。
      simple: 先展开或拆开，再积分。
      hint: 能把它化成几个简单项的和吗？
    zh-Hant:
      title: 化成幾項的和
      body: 把 <function> 化成幾項的和，就能逐項積分。
      why: 和可以逐項積分，但積或商不能把各個因式分開積分。
      simple: 先展開或拆開，再積分。
      hint: 能把它化成幾個簡單項的和嗎？
  divide:
    example: ∫ (x^2 + 3)/(x + 1) dx
    en:
      title: Divide first
      body: In <function>, the degree of the top is at least that of the bottom, so divide the polynomials.
      why: Division leaves a polynomial and a proper fraction, and both are easier to integrate.
      simple: 'Treat it like an improper fraction: take out the whole part first.'
      hint: Which has the higher degree, the top or the bottom?
    zh-Hans:
      title: 先做除法
      body: <function> 中分子的次数不低于分母，先做多项式除法。
      why: 相除后得到一个多项式和一个真分式，两者都更容易积分。
      simple: 就像把假分数化成带分数，先分出多项式部分。
      hint: 分子和分母，哪一个的次数比较高？
    zh-Hant:
      title: 先做除法
      body: <function> 中分子的次數不低於分母，先做多項式除法。
      why: 相除後得到一個多項式和一個真分式，兩者都更容易積分。
      simple: 就像把假分數化成帶分數，先分出多項式部分。
      hint: 分子和分母，哪一個的次數比較高？
  partial_fractions:
    example: ∫ 2/(x^2 - 1) dx
    en:
      title: Split into partial fractions
      body: The denominator is <denominator>. Write a simpler fraction for each factor, with numerators that make the sum equal <function>.
      why: Adding the simpler fractions gives the original one back, and each of them is easier to integrate.
      simple: Undo the adding of fractions.
      hint: How does the denominator factorise?
    zh-Hans:
      title: 拆成部分分式
      body: 分母是 <denominator>。每个因式对应一个较简单的分式，选取分子，使它们的和等于 <function>。
      why: 这些简单的分式相加就是原来的分式，而且每一个都更容易积分。
      simple: 把通分的过程倒过来做。
      hint: 分母可以怎样因式分解？
    zh-Hant:
      title: 拆成部分分式
      body: 分母是 <denominator>。每個因式對應一個較簡單的分式，選取分子，使它們的和等於 <function>。
      why: 這些簡單的分式相加就是原來的分式，而且每一個都更容易積分。
      simple: 把通分的過程倒過來做。
      hint: 分母可以如何因式分解？
  use_identity:
    example: ∫ sin^2 x dx
    en:
      title: Use a trigonometric identity
      body: Rewrite <function> in an equal form that is easier to integrate.
      why: An identity is true for every angle, so it changes the form of the function but not its values.
      simple: Swap it for an equal expression that you can integrate.
      hint: Which identity involves this function?
    zh-Hans:
      title: 用三角恒等式
      body: 把 <function> 改写成更容易积分的形式。
      why: 恒等式对每个角都成立，只改变函数的形式，不改变它的值。
      simple: 换成一个相等而且会积分的式子。
      hint: 哪个恒等式里有这个函数？
    zh-Hant:
      title: 用三角恆等式
      body: 把 <function> 改寫成更容易積分的形式。
      why: 恆等式對每個角都成立，只改變函數的形式，不改變它的值。
      simple: 換成一個相等而且會積分的式子。
      hint: 哪個恆等式裡有這個函數？
  rewrite:
    example: ∫ (sin^2 x + sin x)/(sin x + 1) dx
    en:
      title: Rewrite the function
      body: Rewrite <function> in an equal form that is easier to integrate.
      why: Equal functions have the same integral.
      simple: Change how it looks before you integrate.
      hint: Is there another way to write this function?
    zh-Hans:
      title: 改写被积函数
      body: 把 <function> 改写成更容易积分的形式。
      why: 相等的函数，积分也相同。
      simple: 先变形，再积分。
      hint: 这个函数还能写成什么形式？
    zh-Hant:
      title: 改寫被積分函數
      body: 把 <function> 改寫成更容易積分的形式。
      why: 相等的函數，積分也相同。
      simple: 先變形，再積分。
      hint: 這個函數還能寫成什麼形式？
  choose_parts:
    example: ∫ x e^x dx
    en:
      title: Choose the parts
      body: Take <first> and <second>. Differentiate the first and integrate the second.
      why: Integration by parts helps when one factor gets simpler on differentiating and the other is easy to integrate.
      simple: Pick one factor to differentiate and one to integrate.
      hint: Which factor gets simpler when you differentiate it?
    zh-Hans:
      title: 选定两个部分
      body: 取 <first>，<second>。对前者求导，对后者积分。
      why: 一个因式求导后变简单、另一个因式容易积分时，适合用分部积分。
      simple: 选一个因式求导，另一个因式积分。
      hint: 哪个因式求导后会变简单？
    zh-Hant:
      title: 選定兩個部分
      body: 取 <first>，<second>。對前者微分，對後者積分。
      why: 一個因式微分後變簡單、另一個因式容易積分時，適合用分部積分。
      simple: 選一個因式微分，另一個因式積分。
      hint: 哪個因式微分後會變簡單？
  apply_parts:
    example: ∫ x e^x dx
    en:
      title: Integrate by parts
      body: The integral of <integrand> is <product> minus the integral of <remainder>.
      why: Integrating both sides of the product rule, $(uv)' = u'v + uv'$, and rearranging gives this formula.
      simple: Trade the integral for an easier one.
      hint: What are $uv$ and $u'v$ here?
    zh-Hans:
      title: 分部积分
      body: <integrand> 的积分等于 <product> 减去 <remainder> 的积分。
      why: 对 $(uv)' = u'v + uv'$ 两边积分，再移项，就得到这个公式。
      simple: 把原来的积分换成一个更容易的积分。
      hint: 这里的 $uv$ 和 $u'v$ 分别是什么？
    zh-Hant:
      title: 分部積分
      body: <integrand> 的積分等於 <product> 減去 <remainder> 的積分。
      why: 對 $(uv)' = u'v + uv'$ 兩邊積分，再移項，就得到這個公式。
      simple: 把原來的積分換成一個更容易的積分。
      hint: 這裡的 $uv$ 和 $u'v$ 分別是什麼？
  notice_repeat:
    example: ∫ e^x cos x dx
    en:
      title: Spot the original integral
      body: Put the two rounds together. The integral that we started with appears again on the right.
      why: Differentiating a sine or a cosine twice gives a multiple of the same function.
      simple: We have gone round in a circle, and that gives an equation.
      hint: Have you seen the remaining integral before?
    zh-Hans:
      title: 发现原来的积分
      body: 把两次分部积分合在一起，右边又出现了原来的积分。
      why: 正弦或余弦求导两次后，会得到它本身的倍数。
      simple: 绕了一圈回到原处，正好得到一个方程。
      hint: 剩下的积分是不是出现过？
    zh-Hant:
      title: 發現原來的積分
      body: 把兩次分部積分合在一起，右邊又出現了原來的積分。
      why: 正弦或餘弦微分兩次後，會得到它本身的倍數。
      simple: 繞了一圈回到原處，正好得到一個方程式。
      hint: 剩下的積分是不是出現過？
  solve_for_integral:
    example: ∫ e^x cos x dx
    en:
      title: Solve for the integral
      body: Collect both copies of the integral on the left, then divide by <divisor>.
      why: The integral is the unknown in a linear equation, so it can be found like any other unknown.
      simple: Treat the whole integral as one letter.
      hint: How many of the integral are there once both are on one side?
    zh-Hans:
      title: 解出积分
      body: 把两个相同的积分都移到左边，再除以 <divisor>。
      why: 把积分看作一次方程中的未知数，就能像解方程一样求出它。
      simple: 把整个积分当作一个字母。
      hint: 移到同一边后，积分的系数是多少？
    zh-Hant:
      title: 解出積分
      body: 把兩個相同的積分都移到左邊，再除以 <divisor>。
      why: 把積分看成一次方程式中的未知數，就能像解方程式一樣求出它。
      simple: 把整個積分當作一個字母。
      hint: 移到同一邊後，積分的係數是多少？
  add_constant:
    example: ∫ (3x^2 + 4) dx
    en:
      title: Add the constant
      body: Write out the whole result, and add the constant of integration, $C$.
      why: A constant differentiates to $0$, so adding any constant gives another antiderivative.
      simple: An indefinite integral always ends with $+ C$.
      hint: Is this the only function with that derivative?
    zh-Hans:
      title: 加上积分常数
      body: 写出完整的结果，再加上积分常数 $C$。
      why: 常数的导数是 $0$，所以加上任何常数，仍然是原函数。
      simple: 不定积分的最后都要写 $+ C$。
      hint: 只有这一个函数的导数是它吗？
    zh-Hant:
      title: 加上積分常數
      body: 寫出完整的結果，再加上積分常數 $C$。
      why: 常數的導數是 $0$，所以加上任何常數，仍然是反導函數。
      simple: 不定積分的最後都要寫 $+ C$。
      hint: 只有這一個函數的導數是它嗎？
  apply_limits:
    example: ∫_0^2 3x^2 dx
    en:
      title: Write it with the limits
      body: Write out the whole antiderivative, to be evaluated from <lower> to <upper>.
      why: By the fundamental theorem of calculus, a definite integral is the change in an antiderivative. Any $+ C$ would cancel.
      simple: The square brackets mean “value at the top limit minus value at the bottom limit”.
      hint: Where does the integral start and end?
    zh-Hans:
      title: 写出上下限
      body: 写出完整的原函数，下限是 <lower>，上限是 <upper>。
      why: 根据微积分基本定理，定积分等于原函数的变化量，常数 $C$ 会抵消。
      simple: 方括号表示“上限处的值减去下限处的值”。
      hint: 积分从哪里开始，到哪里结束？
    zh-Hant:
      title: 寫出上下限
      body: 寫出完整的反導函數，下限是 <lower>，上限是 <upper>。
      why: 根據微積分基本定理，定積分等於反導函數的變化量，常數 $C$ 會抵銷。
      simple: 方括號表示「上限處的值減去下限處的值」。
      hint: 積分從哪裡開始，到哪裡結束？
  substitute_limits:
    example: ∫_0^2 3x^2 dx
    en:
      title: Substitute the limits
      body: Put <upper> into the antiderivative, then subtract its value at <lower>.
      why: The change in the antiderivative is its value at the end minus its value at the start.
      simple: Top limit first, bottom limit second, with a minus sign between them.
      hint: Which limit goes in first?
    zh-Hans:
      title: 代入上下限
      body: 把 <upper> 代入原函数，再减去它在 <lower> 处的值。
      why: 原函数的变化量等于终点的值减去起点的值。
      simple: 先代入上限，再代入下限，中间用减号。
      hint: 应该先代入哪一个？
    zh-Hant:
      title: 代入上下限
      body: 把 <upper> 代入反導函數，再減去它在 <lower> 處的值。
      why: 反導函數的變化量等於終點的值減去起點的值。
      simple: 先代入上限，再代入下限，中間用減號。
      hint: 應該先代入哪一個？
  subtract_values:
    example: ∫_0^2 3x^2 dx
    en:
      title: Subtract
      body: The antiderivative is <upper_value> at <upper> and <lower_value> at <lower>. Subtract the second from the first.
      why: 'The difference is the signed area: parts above the axis count as positive, and parts below it as negative.'
      simple: Top value minus bottom value.
      hint: What is the antiderivative at each limit?
    zh-Hans:
      title: 相减
      body: 原函数在 <upper> 处的值是 <upper_value>，在 <lower> 处的值是 <lower_value>。用前者减去后者。
      why: 这个差是带正负号的面积：横轴上方的部分为正，下方的部分为负。
      simple: 上限处的值减去下限处的值。
      hint: 原函数在上限和下限处的值各是多少？
    zh-Hant:
      title: 相減
      body: 反導函數在 <upper> 處的值是 <upper_value>，在 <lower> 處的值是 <lower_value>。用前者減去後者。
      why: 這個差是帶正負號的面積：橫軸上方的部分為正，下方的部分為負。
      simple: 上限處的值減去下限處的值。
      hint: 反導函數在上限和下限處的值各是多少？
  take_limits:
    example: ∫_1^∞ 1/x^2 dx
    en:
      title: Take limits and subtract
      body: The integral is improper, so use limits. The antiderivative tends to <upper_value> towards <upper>, and to <lower_value> towards <lower>.
      why: An improper integral is defined as the limit of ordinary integrals whose ends approach the given ones.
      simple: See which value the antiderivative gets close to at each end.
      hint: What happens to the antiderivative near each end?
    zh-Hans:
      title: 取极限再相减
      body: 这个积分不能直接代入端点，要取极限。趋近 <upper> 时原函数趋近 <upper_value>，趋近 <lower> 时趋近 <lower_value>。
      why: 这类积分定义为：上下限趋近给定的端点时，定积分的极限。
      simple: 看看原函数在两端各接近什么值。
      hint: 靠近两端时，原函数怎样变化？
    zh-Hant:
      title: 取極限再相減
      body: 這個積分不能直接代入端點，要取極限。趨近 <upper> 時反導函數趨近 <upper_value>，趨近 <lower> 時趨近 <lower_value>。
      why: 這類積分定義為：上下限趨近給定的端點時，定積分的極限。
      simple: 看看反導函數在兩端各接近什麼值。
      hint: 靠近兩端時，反導函數怎樣變化？
phrases:
  check_derivative:
    en: We measured the gradient of the answer numerically, and it matches the function in the question.
    zh-Hans: 我们用数值方法测量答案的斜率，结果与被积函数一致。
    zh-Hant: 我們用數值方法測量答案的斜率，結果與被積分函數一致。
  check_area:
    en: We added up the area under the curve numerically, without the rules, and got the same value.
    zh-Hans: 我们不用积分公式，改用数值方法计算，得到了相同的结果。
    zh-Hant: 我們不用積分公式，改用數值方法計算，得到了相同的結果。
