rules:
  multiply_coefficients:
    example: 3(4x)
    en:
      title: Multiply the numbers
      body: Work out <working> and keep the other factors.
      why: Factors can be regrouped and reordered without changing their product.
      simple: Three bags with four apples in each hold twelve apples. Only the numbers change.
      hint: Bring the numbers together first.
    zh-Hans:
      title: 系数相乘
      body: 计算 <working>，其他因式不变。
      why: 调换因数的顺序或重新分组，积不变。
      simple: 三袋苹果，每袋四个，一共十二个。只有数字在变。
      hint: 先把数字放在一起。
    zh-Hant:
      title: 係數相乘
      body: 計算 <working>，其他因式不變。
      why: 調換因數的順序或重新分組，積不變。
      simple: 三袋蘋果，每袋四個，一共十二個。只有數字在變。
      hint: 先把數字放在一起。

  tidy_term:
    example: x × 3
    en:
      title: Write the product neatly
      body: 'Put the number first and leave out the multiplication sign: <working>.'
      why: The order of factors does not matter, and a factor of $1$ changes nothing.
      simple: In algebra, things written side by side are multiplied.
      hint: Which factor is usually written first?
    zh-Hans:
      title: 整理乘积
      body: 数字写在前面，省略乘号：<working>。
      why: 因数的顺序不影响积，乘以 $1$ 也不改变结果。
      simple: 在代数里，并排写就表示相乘。
      hint: 通常把哪个因数写在最前面？
    zh-Hant:
      title: 整理乘積
      body: 數字寫在前面，省略乘號：<working>。
      why: 因數的順序不影響積，乘以 $1$ 也不改變結果。
      simple: 在代數裡，並排寫就表示相乘。
      hint: 通常把哪個因數寫在最前面？

  split_numerator:
    example: (6x + 9)/3
    en:
      title: Split the fraction
      body: Every term on top is divided by <divisor>.
      why: Dividing a sum is the same as dividing each of its terms.
      simple: When you share out a mixed bag, you share out each kind of thing in it.
      hint: Give each term its own fraction.
    zh-Hans:
      title: 拆成几个分数
      body: 分子的每一项都要除以 <divisor>。
      why: 几项的和除以一个数，等于每一项分别除以这个数。
      simple: 分一袋混在一起的东西时，每一种都要分。
      hint: 把每一项各写成一个分数。
    zh-Hant:
      title: 拆成幾個分數
      body: 分子的每一項都要除以 <divisor>。
      why: 幾項的和除以一個數，等於每一項分別除以這個數。
      simple: 分一袋混在一起的東西時，每一種都要分。
      hint: 把每一項各寫成一個分數。

  divide_each:
    example: (6x + 9)/3
    en:
      title: Simplify each fraction
      body: 'Take them one at a time: <working>.'
      why: A common factor of the top and bottom cancels. For powers of one base, this subtracts the indices.
      simple: Divide the numbers, then cancel any letters that appear on top and underneath.
      hint: Take care with the sign of each term.
    zh-Hans:
      title: 逐项化简
      body: 一项一项地算：<working>。
      why: 分子和分母的公因式可以约去，底数相同时就是指数相减。
      simple: 先把数字相除，再约去上下都有的字母。
      hint: 注意每一项的符号。
    zh-Hant:
      title: 逐項化簡
      body: 一項一項地算：<working>。
      why: 分子和分母的公因式可以約掉，底數相同時就是指數相減。
      simple: 先把數字相除，再約掉上下都有的字母。
      hint: 注意每一項的符號。

  cancel_in_terms:
    example: (6x + 2)/4
    en:
      title: Cancel the common factor
      body: Divide the denominator and every term of the numerator by <factor>.
      why: A fraction keeps its value when the whole numerator and the whole denominator are divided by the same amount.
      simple: You may only cancel something that goes into every term.
      hint: What divides into all the terms, top and bottom?
    zh-Hans:
      title: 约分
      body: 分母和分子的每一项同时除以 <factor>。
      why: 整个分子和整个分母同时除以一个不为零的数，分数的值不变。
      simple: 只有每一项都含有的因数才能约去。
      hint: 什么能整除上下的每一项？
    zh-Hant:
      title: 約分
      body: 分母和分子的每一項同時除以 <factor>。
      why: 整個分子和整個分母同時除以一個不為零的數，分數的值不變。
      simple: 只有每一項都含有的因數才能約掉。
      hint: 什麼能整除上下的每一項？

  subtract_bracket:
    example: 5x - (x - 9)
    en:
      title: Remove the brackets
      body: 'A minus sign in front of a bracket changes the sign of every term inside: <working>.'
      why: Subtracting a bracket is the same as multiplying each of its terms by $-1$.
      simple: The minus sign belongs to everything in the bracket, not only the first term.
      hint: What happens to the last term in the bracket?
    zh-Hans:
      title: 去括号
      body: 括号前是负号，括号里每一项都要变号：<working>。
      why: 减去一个括号，等于括号里的每一项都乘以 $-1$。
      simple: 负号管的是整个括号，不只是第一项。
      hint: 括号里最后一项的符号会怎样？
    zh-Hant:
      title: 去括號
      body: 括號前是負號，括號裡每一項都要變號：<working>。
      why: 減去一個括號，等於括號裡的每一項都乘以 $-1$。
      simple: 負號作用在整個括號上，不只是第一項。
      hint: 括號裡最後一項的符號會怎樣？

  remove_brackets:
    example: (y + 12) + 28
    en:
      title: Remove the brackets
      body: These brackets are only being added, so every term keeps its sign.
      why: The way terms are grouped does not change their sum.
      simple: Nothing multiplies the bracket and there is no minus sign in front, so you can just rub it out.
      hint: Check what stands in front of each bracket.
    zh-Hans:
      title: 去括号
      body: 括号前是加号或没有符号，括号里每一项的符号不变。
      why: 加数怎样分组都不影响和。
      simple: 括号前没有乘数，也没有负号，可以直接去掉。
      hint: 看看每个括号前面是什么。
    zh-Hant:
      title: 去括號
      body: 括號前是加號或沒有符號，括號裡每一項的符號不變。
      why: 加數怎樣分組都不影響和。
      simple: 括號前沒有乘數，也沒有負號，可以直接去掉。
      hint: 看看每個括號前面是什麼。

  distribute:
    example: 3(y + 13)
    en:
      title: Multiply out the bracket
      body: 'Multiply every term inside by the factor outside: <working>.'
      why: 'This is the distributive law: $a(b + c) = ab + ac$.'
      simple: Three lunch boxes, each with a sandwich and an apple, hold three sandwiches and three apples.
      hint: The factor outside multiplies every term, not only the first.
    zh-Hans:
      title: 用分配律去括号
      body: 括号里的每一项都乘以括号外的因式：<working>。
      why: 这是乘法分配律：$a(b + c) = ab + ac$。
      simple: 三个餐盒，每个装一个三明治和一个苹果，一共是三个三明治和三个苹果。
      hint: 括号外的因式要乘每一项，不只是第一项。
    zh-Hant:
      title: 用分配律去括號
      body: 括號裡的每一項都乘以括號外的因式：<working>。
      why: 這是乘法分配律：$a(b + c) = ab + ac$。
      simple: 三個餐盒，每個裝一個三明治和一個蘋果，一共是三個三明治和三個蘋果。
      hint: 括號外的因式要乘每一項，不只是第一項。

  multiply_each:
    example: 3(y + 13)
    en:
      title: Work out each product
      body: 'Take them one at a time: <working>.'
      why: Each product is a separate term. Like signs give a positive product and unlike signs give a negative one.
      simple: For each product, find the sign first, then the number, then any letters.
      hint: Start with the sign of each product.
    zh-Hans:
      title: 算出每个乘积
      body: 逐个计算：<working>。
      why: 每个乘积都是单独的一项。同号得正，异号得负。
      simple: 每个乘积都先定符号，再算数字，最后写字母。
      hint: 先确定每个乘积的符号。
    zh-Hant:
      title: 算出每個乘積
      body: 逐一計算：<working>。
      why: 每個乘積都是單獨的一項。同號得正，異號得負。
      simple: 每個乘積都先定符號，再算數字，最後寫字母。
      hint: 先確定每個乘積的符號。

  multiply_brackets:
    example: (x + 4)(x - 1)
    en:
      title: Multiply out the brackets
      body: Multiply each term of <left> by the whole of <right>.
      why: The distributive law is used twice, so every term of one bracket multiplies every term of the other.
      simple: Picture a rectangle with one bracket along each side. Its area is the total of the small boxes inside.
      hint: How many products should there be?
    zh-Hans:
      title: 多项式相乘
      body: 用 <left> 的每一项分别去乘 <right>。
      why: 连续使用两次分配律，一个括号里的每一项都要乘另一个括号里的每一项。
      simple: 想象一个长方形，两个括号分别是长和宽，它的面积就是里面各个小格的总和。
      hint: 一共应该有几个乘积？
    zh-Hant:
      title: 多項式相乘
      body: 用 <left> 的每一項分別去乘 <right>。
      why: 連續使用兩次分配律，一個括號裡的每一項都要乘另一個括號裡的每一項。
      simple: 想像一個長方形，兩個括號分別是長和寬，它的面積就是裡面各個小格的總和。
      hint: 一共應該有幾個乘積？

  multiply_conjugates:
    example: (3p + 8)(3p - 8)
    en:
      title: Use the difference of two squares
      body: The brackets differ only in one sign. Use $(a + b)(a - b) = a^{2} - b^{2}$ with <a> and <b>.
      why: The two middle products, $-ab$ and $ab$, cancel.
      simple: Square the first term, square the second, and subtract.
      hint: Compare the two brackets. What is different?
    zh-Hans:
      title: 利用平方差公式
      body: 两个括号只差一个符号。对 <a> 和 <b> 使用 $(a + b)(a - b) = a^{2} - b^{2}$。
      why: 中间两个乘积 $-ab$ 和 $ab$ 互相抵消。
      simple: 第一项平方，第二项平方，再相减。
      hint: 比较两个括号，哪里不同？
    zh-Hant:
      title: 利用平方差公式
      body: 兩個括號只差一個符號。對 <a> 和 <b> 使用 $(a + b)(a - b) = a^{2} - b^{2}$。
      why: 中間兩個乘積 $-ab$ 和 $ab$ 互相抵銷。
      simple: 第一項平方，第二項平方，再相減。
      hint: 比較兩個括號，哪裡不同？

  write_as_product:
    example: (x + y + 1)^2
    en:
      title: Write the power as a product
      body: Write the bracket once for each factor in the power.
      why: A power is repeated multiplication. It cannot be given to each term of a sum separately.
      simple: A bracket squared means the bracket times itself.
      hint: How many copies of the bracket are there?
    zh-Hans:
      title: 把乘方写成连乘
      body: 指数是几，就把括号写几次。
      why: 乘方是相同因式的连乘，不能把指数分别给和里的每一项。
      simple: 括号的平方就是括号乘以它自己。
      hint: 一共有几个这样的括号？
    zh-Hant:
      title: 把次方寫成連乘
      body: 指數是幾，就把括號寫幾次。
      why: 乘方是相同因式的連乘，不能把指數分別給和裡的每一項。
      simple: 括號的平方就是括號乘以它自己。
      hint: 一共有幾個這樣的括號？

  square_binomial:
    example: (x + 9)^2
    en:
      title: Square the bracket
      body: Use $(a + b)^{2} = a^{2} + 2ab + b^{2}$ with the terms <a> and <b>.
      why: Multiplying $(a + b)(a + b)$ gives $a^{2}$, $b^{2}$ and two copies of $ab$.
      simple: Square the first term, square the last, and put twice their product in the middle.
      hint: Do not forget the middle term.
    zh-Hans:
      title: 利用完全平方公式
      body: 对 <a> 和 <b> 这两项使用 $(a + b)^{2} = a^{2} + 2ab + b^{2}$。
      why: $(a + b)(a + b)$ 展开后得到 $a^{2}$、$b^{2}$ 和两个 $ab$。
      simple: 首项平方，末项平方，乘积的两倍放中间。
      hint: 别漏掉中间项。
    zh-Hant:
      title: 利用和的平方公式
      body: 對 <a> 和 <b> 這兩項使用 $(a + b)^{2} = a^{2} + 2ab + b^{2}$。
      why: $(a + b)(a + b)$ 展開後得到 $a^{2}$、$b^{2}$ 和兩個 $ab$。
      simple: 首項平方，末項平方，乘積的兩倍放中間。
      hint: 別漏掉中間項。

  use_pascal:
    example: (x + 5)^3
    en:
      title: Use Pascal's triangle
      body: Row <exponent> gives the coefficients <row>. The powers of the first term count down while those of the second count up.
      why: Each coefficient counts the ways of choosing the second term from that many of the brackets. This is the binomial theorem.
      simple: Pascal's triangle saves multiplying bracket after bracket. Each number in it is the sum of the two above.
      hint: In every term, the two indices add up to the power of the bracket.
    zh-Hans:
      title: 利用杨辉三角
      body: <exponent> 次方的系数是 <row>。第一项的指数逐个减小，第二项的指数逐个增大。
      why: 每个系数表示从这些括号中选出第二项的方法数，这就是二项式定理。
      simple: 有了杨辉三角，就不用一个一个括号去乘。其中每个数都是上方两个数的和。
      hint: 每一项中，两个指数的和都等于括号的次数。
    zh-Hant:
      title: 利用巴斯卡三角形
      body: <exponent> 次方的係數是 <row>。第一項的指數依序減少，第二項的指數依序增加。
      why: 每個係數表示從這些括號中選出第二項的方法數，這就是二項式定理。
      simple: 有了巴斯卡三角形，就不用一個一個括號去乘。其中每個數都是上方兩個數的和。
      hint: 每一項中，兩個指數的和都等於括號的次數。

  drop_zero:
    example: x + 0
    en:
      title: Leave out the zero
      body: Adding or subtracting $0$ changes nothing.
      why: '$0$ is the identity for addition: $a + 0 = a$.'
      simple: Add nothing and you still have what you had.
      hint: Which term makes no difference?
    zh-Hans:
      title: 去掉零
      body: 加上或减去 $0$，结果不变。
      why: 任何数加 $0$ 都等于它本身：$a + 0 = a$。
      simple: 什么都没加，原来有多少还是多少。
      hint: 哪一项不影响结果？
    zh-Hant:
      title: 去掉零
      body: 加上或減去 $0$，結果不變。
      why: 任何數加 $0$ 都等於它本身：$a + 0 = a$。
      simple: 什麼都沒加，原來有多少還是多少。
      hint: 哪一項不影響結果？

  group_like_terms:
    example: 10a + 7 + 5a - 2
    en:
      title: Group the like terms
      body: Put terms of the same kind next to each other. Each term takes its sign with it.
      why: Terms can be added in any order, as long as each keeps its own sign.
      simple: 'Sort first, count later: apples with apples and oranges with oranges.'
      hint: Which terms are the same apart from the number in front?
    zh-Hans:
      title: 把同类项放在一起
      body: 把同类的项排在一起，移动时每一项都带着自己的符号。
      why: 只要每一项带着自己的符号，相加的顺序可以任意调换。
      simple: 先分类再数：苹果和苹果放一起，橘子和橘子放一起。
      hint: 哪些项除了系数以外完全相同？
    zh-Hant:
      title: 把同類項放在一起
      body: 把同類的項排在一起，移動時每一項都帶著自己的符號。
      why: 只要每一項帶著自己的符號，相加的順序可以任意調換。
      simple: 先分類再數：蘋果和蘋果放一起，橘子和橘子放一起。
      hint: 哪些項除了係數以外完全相同？

  combine:
    example: 4x + 7x
    en:
      title: Combine like terms
      body: 'Add or subtract the terms of the same kind: <working>.'
      why: 'This is the distributive law in reverse: $ax + bx = (a + b)x$.'
      simple: 4 apples and 7 apples make 11 apples. The number changes but the kind of thing does not.
      hint: Only the numbers in front change.
    zh-Hans:
      title: 合并同类项
      body: 把同类的项相加减：<working>。
      why: 这是反过来使用分配律：$ax + bx = (a + b)x$。
      simple: 4 个苹果加 7 个苹果是 11 个苹果。数量变了，种类不变。
      hint: 只有系数会改变。
    zh-Hant:
      title: 合併同類項
      body: 把同類的項相加減：<working>。
      why: 這是反過來使用分配律：$ax + bx = (a + b)x$。
      simple: 4 個蘋果加 7 個蘋果是 11 個蘋果。數量變了，種類不變。
      hint: 只有係數會改變。

  expand_all:
    example: 2/(x + 1) + 3/(x - 1)
    en:
      title: Multiply out the inner brackets
      body: 'Expand each part, watching the signs: <working>.'
      why: The distributive law removes the brackets, so that like terms can be combined.
      simple: Whatever stands in front of a bracket, even a minus sign, multiplies every term inside.
      hint: Is there a minus sign in front of a bracket?
    zh-Hans:
      title: 去掉里面的括号
      body: 把每一部分展开，注意符号：<working>。
      why: 用分配律去掉括号以后，才能合并同类项。
      simple: 括号前面的部分，哪怕只是一个负号，都要乘括号里的每一项。
      hint: 括号前面有负号吗？
    zh-Hant:
      title: 去掉裡面的括號
      body: 把每一部分展開，注意符號：<working>。
      why: 用分配律去掉括號以後，才能合併同類項。
      simple: 括號前面的部分，即使只是一個負號，都要乘括號裡的每一項。
      hint: 括號前面有負號嗎？

  substitute:
    example: Evaluate 7x + 8 when x = 2
    en:
      title: Substitute
      body: Put <assignments> into the expression.
      why: A letter stands for a number, so replacing it with that number everywhere keeps the meaning.
      simple: Swap each letter for its value. Put negative values and fractions in brackets.
      hint: A number next to a letter means multiply.
    zh-Hans:
      title: 代入
      body: 把 <assignments> 代入式子。
      why: 字母代表一个数，把每一处的字母都换成这个数，式子的意义不变。
      simple: 把每个字母换成它的值，负数和分数要加括号。
      hint: 数字和字母写在一起表示相乘。
    zh-Hant:
      title: 代入
      body: 把 <assignments> 代入式子。
      why: 字母代表一個數，把每一處的字母都換成這個數，式子的意義不變。
      simple: 把每個字母換成它的值，負數和分數要加括號。
      hint: 數字和字母寫在一起表示相乘。

  apply_inner_function:
    example: f(x) = 2x + 1, g(x) = x^2. Find f(g(3)).
    en:
      title: Start with the inner function
      body: Work out <inner> first. Its value is the input of the outer function.
      why: The output of the inner function becomes the input of the outer one, so the order matters.
      simple: Work from the inside out, as with any brackets.
      hint: Which function is closest to the number?
    zh-Hans:
      title: 先算内层函数
      body: 先求 <inner>，再把它的值代入外层函数。
      why: 内层函数的值是外层函数的自变量，所以顺序不能颠倒。
      simple: 和去括号一样，从里往外算。
      hint: 哪个函数离这个数最近？
    zh-Hant:
      title: 先算內層函數
      body: 先求 <inner>，再把它的值代入外層函數。
      why: 內層函數的值是外層函數的自變數，所以順序不能顛倒。
      simple: 和去括號一樣，由內往外算。
      hint: 哪個函數離這個數最近？

  already_simple:
    example: Simplify 3x + 2y
    en:
      title: Already in simplest form
      body: There are no like terms to combine and no common factors to cancel.
      why: Only like terms can be combined, and only common factors can be cancelled.
      simple: Sometimes there is nothing left to do.
      hint: Look for like terms or common factors.
    zh-Hans:
      title: 已经是最简形式
      body: 没有可以合并的同类项，也没有可以约去的公因数。
      why: 只有同类项才能合并，只有公因数才能约去。
      simple: 有时候式子已经不能再化简了。
      hint: 找一找有没有同类项或公因数。
    zh-Hant:
      title: 已經是最簡形式
      body: 沒有可以合併的同類項，也沒有可以約掉的公因數。
      why: 只有同類項才能合併，只有公因數才能約掉。
      simple: 有時候式子已經不能再化簡了。
      hint: 找一找有沒有同類項或公因數。

  negate_parts:
    example: (x + 3)/(-2)
    en:
      title: Make the denominator positive
      body: Multiply the top and the bottom by $-1$, which changes every sign.
      why: Multiplying the numerator and the denominator by the same non-zero number keeps the value of a fraction.
      simple: A minus sign underneath is untidy. Flip all the signs, top and bottom.
      hint: What is the sign of the denominator?
    zh-Hans:
      title: 把分母化为正数
      body: 分子和分母同时乘以 $-1$，每一项都变号。
      why: 分子和分母同时乘以一个不为零的数，分数的值不变。
      simple: 分母带负号不整齐，把上下所有的符号都反过来。
      hint: 分母是什么符号？
    zh-Hant:
      title: 把分母化為正數
      body: 分子和分母同時乘以 $-1$，每一項都變號。
      why: 分子和分母同時乘以一個不為零的數，分數的值不變。
      simple: 分母帶負號不整齊，把上下所有的符號都反過來。
      hint: 分母是什麼符號？
  use_foil:
    example: 'Multiply using FOIL: (x + 3)(2x - 5)'
    en:
      title: Use FOIL
      body: Multiply the First terms, <first>; the Outer terms, <outer>; the Inner terms, <inner>; and the Last terms, <last>.
      why: Each term of one bracket multiplies each term of the other. FOIL names the four products so that none is missed.
      simple: Two terms times two terms makes four products. Write all four, then add them.
      hint: Keep each sign with the term that follows it.
    zh-Hans:
      title: 用 FOIL 法展开
      body: 依次把首项相乘（<first>）、外项相乘（<outer>）、内项相乘（<inner>）、末项相乘（<last>）。
      why: 一个括号的每一项都要乘另一个括号的每一项。按“首、外、内、末”的顺序，就不会漏乘。
      simple: 两项乘两项，一共有四个积。全部写出来再相加。
      hint: 每一项都要带上它前面的符号。
    zh-Hant:
      title: 用 FOIL 法展開
      body: 依序把首項相乘（<first>）、外項相乘（<outer>）、內項相乘（<inner>）、末項相乘（<last>）。
      why: 一個括號的每一項都要乘另一個括號的每一項。依「首、外、內、末」的順序，就不會漏乘。
      simple: 兩項乘兩項，共有四個乘積。全部寫出來再相加。
      hint: 每一項都要連同前面的正負號。
