rules:
  simplify_terms:
    example: Solve 2x + 3^2 = 15
    en:
      title: Simplify
      body: 'Work out what you can: <equalities>.'
      why: Replacing a term with one of equal value changes how it looks, not what is true.
      simple: Do any small calculation first, so there is less to keep track of.
      hint: Is there a term that you can already work out?
    zh-Hans:
      title: 化简
      body: 先算出 <equalities>。
      why: 用值相等的项去替换，只改变写法，不改变大小。
      simple: 先把能算的算出来，式子就简单了。
      hint: 有没有哪一项可以先算出来？
    zh-Hant:
      title: 化簡
      body: 先算出 <equalities>。
      why: 用值相等的項去替換，只改變寫法，不改變大小。
      simple: 先把能算的算出來，式子就簡單了。
      hint: 有沒有哪一項可以先算出來？
  expand_brackets:
    example: Solve 3(x - 2) + x = 10
    en:
      title: Expand the brackets
      body: 'Multiply out every term: <equalities>.'
      why: By the distributive law, $a(b + c) = ab + ac$. A minus sign in front changes the sign of every term inside.
      simple: Whatever is outside a bracket multiplies everything inside it, not only the first term.
      hint: What does each term inside the bracket get multiplied by?
    zh-Hans:
      title: 去括号
      body: 每一项都要乘到：<equalities>。
      why: 根据乘法分配律，$a(b + c) = ab + ac$。括号前是负号时，括号内各项都要变号。
      simple: 括号外的数要乘括号里的每一项，不能只乘第一项。
      hint: 括号里的每一项要乘什么？
    zh-Hant:
      title: 去括號
      body: 每一項都要乘到：<equalities>。
      why: 根據分配律，$a(b + c) = ab + ac$。括號前是負號時，括號內各項都要變號。
      simple: 括號外的數要乘括號裡的每一項，不能只乘第一項。
      hint: 括號裡的每一項要乘什麼？
  remove_brackets:
    example: Solve (x + 2) + (x + 3) = 11
    en:
      title: Remove the brackets
      body: These brackets are only added, so every sign stays the same.
      why: 'Numbers can be added in any grouping: $a + (b - c) = a + b - c$.'
      simple: With nothing multiplying a bracket and no minus sign in front, you can just rub it out.
      hint: What is in front of each bracket?
    zh-Hans:
      title: 去括号
      body: 括号前不是负号，去掉括号后各项都不变号。
      why: 加法可以任意结合：$a + (b - c) = a + b - c$。
      simple: 括号前没有系数也没有负号，就可以直接去掉。
      hint: 每个括号前面是什么符号？
    zh-Hant:
      title: 去括號
      body: 括號前不是負號，去掉括號後各項都不變號。
      why: 加法可以任意結合：$a + (b - c) = a + b - c$。
      simple: 括號前沒有係數也沒有負號，就可以直接去掉。
      hint: 每個括號前面是什麼符號？
  collect_like_terms:
    example: Solve 5x + 2 - 3x = 10
    en:
      title: Collect like terms
      body: 'Combine the terms of the same kind: <equalities>.'
      why: 'Like terms count the same thing, so their coefficients add: $ax + bx = (a + b)x$.'
      simple: Put the letters with the same letters, and the plain numbers with the plain numbers.
      hint: Which terms on the same side are of the same kind?
    zh-Hans:
      title: 合并同类项
      body: 把同类项合在一起：<equalities>。
      why: 同类项的系数可以直接相加：$ax + bx = (a + b)x$。
      simple: 字母部分相同的放在一起算，常数和常数一起算。
      hint: 同一边有哪些项是同类项？
    zh-Hant:
      title: 合併同類項
      body: 把同類項合在一起：<equalities>。
      why: 同類項的係數可以直接相加：$ax + bx = (a + b)x$。
      simple: 文字部分相同的放在一起算，常數和常數一起算。
      hint: 同一邊有哪些項是同類項？
  clear_fractions:
    example: Solve x/2 + x/3 = 10
    en:
      title: Clear the fractions
      body: The lowest common denominator is <multiplier>, so multiply every term by <multiplier>.
      why: Multiplying every side by the same positive number keeps the solutions the same, and each denominator cancels.
      simple: Pick a number that all the denominators go into. Multiply everything by it and the fractions disappear.
      hint: What is the smallest number that every denominator divides into?
    zh-Hans:
      title: 去分母
      body: 分母的最小公倍数是 <multiplier>，每一项都乘 <multiplier>。
      why: 两边同乘一个正数，解不变，而每个分母都能约掉。
      simple: 找一个能被所有分母整除的数，每一项都乘它，分数就没有了。
      hint: 各分母的最小公倍数是多少？
    zh-Hant:
      title: 去分母
      body: 分母的最小公倍數是 <multiplier>，每一項都乘以 <multiplier>。
      why: 兩邊同乘一個正數，解不變，而每個分母都能約掉。
      simple: 找一個能被所有分母整除的數，每一項都乘上它，分數就不見了。
      hint: 各分母的最小公倍數是多少？
  clear_decimals:
    example: 'Solve by clearing the decimals: 0.4x + 1.2 = 2'
    en:
      title: Clear the decimals
      body: Multiply every term by <multiplier> to get whole numbers.
      why: Multiplying every side by the same positive number keeps the solutions the same.
      simple: Move every decimal point the same number of places to the right.
      hint: Which number has the most decimal places?
    zh-Hans:
      title: 化小数为整数
      body: 每一项都乘 <multiplier>，把系数化成整数。
      why: 两边同乘一个正数，解不变。
      simple: 把每个数的小数点都向右移动相同的位数。
      hint: 哪个数的小数位数最多？
    zh-Hant:
      title: 化小數為整數
      body: 每一項都乘以 <multiplier>，把係數化成整數。
      why: 兩邊同乘一個正數，解不變。
      simple: 把每個數的小數點都向右移動相同的位數。
      hint: 哪個數的小數位數最多？
  gather_unknown:
    example: Solve 7x - 4 = 3x + 8
    en:
      title: Get <unknown> on one side
      body: '<action><working>.'
      why: Adding or subtracting the same amount on each side keeps the solutions the same, even when that amount contains the unknown.
      simple: The unknown is on both sides. Take it away from one side, and do the same to the other.
      hint: What could you add or subtract so that the unknown is on one side only?
    zh-Hans:
      title: 把含 <unknown> 的项移到一边
      body: '<action><working>。'
      why: 两边同时加上或减去同一个式子，解不变，即使这个式子含有未知数。
      simple: 两边都有未知数，就把一边的消掉，另一边也做同样的运算。
      hint: 两边同时加上或减去什么，未知数就只在一边？
    zh-Hant:
      title: 把含 <unknown> 的項移到一邊
      body: '<action><working>。'
      why: 兩邊同時加上或減去同一個式子，解不變，即使這個式子含有未知數。
      simple: 兩邊都有未知數，就把一邊的消掉，另一邊也做同樣的運算。
      hint: 兩邊同時加上或減去什麼，未知數就只在一邊？
  move_constant:
    example: Solve 3x + 4 = 19
    en:
      title: Get the <unknown> term on its own
      body: '<action><working>.'
      why: Adding or subtracting the same amount on each side keeps the solutions the same.
      simple: 'Think of a balance: if you add or take away the same amount on each side, it does not tip.'
      hint: What has been added to or taken from the unknown's term, and what would undo it?
    zh-Hans:
      title: 移项，留下含 <unknown> 的项
      body: '<action><working>。'
      why: 两边同时加上或减去同一个数或式子，解不变。
      simple: 就像天平：两边加上或拿走同样多，天平不会改变。
      hint: 含未知数的项被加上或减去了什么？怎样抵消它？
    zh-Hant:
      title: 移項，留下含 <unknown> 的項
      body: '<action><working>。'
      why: 兩邊同時加上或減去同一個數或式子，解不變。
      simple: 就像天平：兩邊加上或拿走一樣多，天平不會改變。
      hint: 含未知數的項被加上或減去了什麼？如何抵銷它？
  remove_coefficient:
    example: Solve 6x = 42
    en:
      title: Get <unknown> on its own
      body: '<action><working>.'
      why: Multiplying and dividing undo each other. Doing the same to each side, with a number other than $0$, keeps the solutions the same.
      simple: The unknown has been multiplied or divided by a number. Do the opposite to each side.
      hint: What is the unknown multiplied or divided by, and what would undo it?
    zh-Hans:
      title: 把 <unknown> 的系数化为 1
      body: '<action><working>。'
      why: 乘法和除法互为逆运算。两边同时乘或除以同一个不为 $0$ 的数，解不变。
      simple: 未知数被乘或除以了一个数，两边做相反的运算就行。
      hint: 未知数的系数是多少？怎样把它变成 1？
    zh-Hant:
      title: 把 <unknown> 的係數化為 1
      body: '<action><working>。'
      why: 乘法和除法互為逆運算。兩邊同時乘以或除以同一個不為 $0$ 的數，解不變。
      simple: 未知數被乘以或除以了一個數，兩邊做相反的運算就可以了。
      hint: 未知數的係數是多少？如何把它變成 1？
  divide_by_parameter:
    example: Solve d = rt for t
    en:
      title: Get <unknown> on its own
      body: '<action>, assuming that <operand> is not $0$.'
      why: Letters stand for numbers, so you can divide both sides by them, as long as the divisor is not $0$.
      simple: Treat the other letters as if they were numbers, and divide as usual.
      hint: What is the letter that you want multiplied by?
    zh-Hans:
      title: 把 <unknown> 的系数化为 1
      body: 当 <operand> 不为 $0$ 时，<action>。
      why: 字母表示数，只要除数不为 $0$，两边就可以同时除以它。
      simple: 把其他字母当成已知数，照常去除。
      hint: 要求的字母乘了什么？
    zh-Hant:
      title: 把 <unknown> 的係數化為 1
      body: 當 <operand> 不為 $0$ 時，<action>。
      why: 文字符號代表數，只要除數不為 $0$，兩邊就可以同時除以它。
      simple: 把其他文字符號當成已知數，照常去除。
      hint: 要求的未知數乘了什麼？
  factor_out_unknown:
    example: Solve ax + bx = c for x
    en:
      title: Take <unknown> out as a factor
      body: '<unknown> is in every term on its side, so write it once, outside a bracket.'
      why: 'This is the distributive law in reverse: $ax + bx = x(a + b)$.'
      simple: The letter you want appears more than once. Taking it outside a bracket makes it appear only once.
      hint: What do all the terms on this side have in common?
    zh-Hans:
      title: 提取公因式 <unknown>
      body: 这一边每一项都含有 <unknown>，把它提到括号外。
      why: 这是乘法分配律的逆用：$ax + bx = x(a + b)$。
      simple: 要求的字母出现了不止一次，提到括号外就只剩一个。
      hint: 这一边的各项有什么公因式？
    zh-Hant:
      title: 提出公因式 <unknown>
      body: 這一邊每一項都含有 <unknown>，把它提到括號外。
      why: 這是反過來使用分配律：$ax + bx = x(a + b)$。
      simple: 要求的未知數出現了不只一次，提到括號外就只剩一個。
      hint: 這一邊的各項有什麼公因式？
  swap_sides:
    example: Solve x + 6 = x^2
    en:
      title: Swap the sides
      body: '<before> says the same as <after>.'
      why: $a = b$ means the same as $b = a$, and $a < b$ means the same as $b > a$.
      simple: Read the line from right to left. An inequality sign still opens towards the bigger side.
      hint: How does the line read from right to left?
    zh-Hans:
      title: 左右两边对调
      body: '<before> 就是 <after>。'
      why: $a = b$ 和 $b = a$ 意思相同，$a < b$ 和 $b > a$ 意思相同。
      simple: 从右往左读一遍。不等号的开口仍然朝向较大的一边。
      hint: 这个式子从右往左怎么读？
    zh-Hant:
      title: 左右兩邊對調
      body: '<before> 就是 <after>。'
      why: $a = b$ 和 $b = a$ 意思相同，$a < b$ 和 $b > a$ 意思相同。
      simple: 從右往左讀一遍。不等號的開口仍然朝向較大的一邊。
      hint: 這個式子從右往左怎麼讀？
  always_true:
    example: Solve 3(x + 1) = 3x + 3
    en:
      title: This is always true
      body: '<variable> has cancelled out, and <statement> is true whatever <variable> is.'
      why: Every step kept the same solutions, and the last line is true for every value, so the first line is too, wherever it is defined.
      simple: The unknown has gone and what is left is true, so any allowed number works.
      hint: The unknown has gone. Is what is left true or false?
    zh-Hans:
      title: 恒成立
      body: '<variable> 被消去了，不论 <variable> 取什么值，<statement> 都成立。'
      why: 每一步都不改变解。最后一行总是成立，所以原式在有意义时也总是成立。
      simple: 未知数消失了，剩下的式子是对的，所以任何允许的数都可以。
      hint: 未知数消失了，剩下的式子成立吗？
    zh-Hant:
      title: 恆成立
      body: '<variable> 被消去了，不論 <variable> 是什麼值，<statement> 都成立。'
      why: 每一步都不改變解。最後一個式子永遠成立，所以原式在有意義時也永遠成立。
      simple: 未知數消失了，剩下的式子是對的，所以任何允許的數都可以。
      hint: 未知數消失了，剩下的式子成立嗎？
  never_true:
    example: Solve 2x + 1 = 2x + 5
    en:
      title: This is never true
      body: '<variable> has cancelled out, and <statement> is false, so no value of <variable> works here.'
      why: Any solution of the first line would also make the last line true, and nothing can.
      simple: The unknown has gone and what is left is false, so no number works.
      hint: The unknown has gone. Is what is left true or false?
    zh-Hans:
      title: 不可能成立
      body: '<variable> 被消去了，而 <statement> 不成立，所以这里没有符合的 <variable>。'
      why: 原式的解一定能使最后一行成立，但最后一行不可能成立。
      simple: 未知数消失了，剩下的式子是错的，所以没有数符合。
      hint: 未知数消失了，剩下的式子成立吗？
    zh-Hant:
      title: 不可能成立
      body: '<variable> 被消去了，而 <statement> 不成立，所以這裡沒有符合的 <variable>。'
      why: 原式的解一定能使最後的式子成立，但它不可能成立。
      simple: 未知數消失了，剩下的式子是錯的，所以沒有數符合。
      hint: 未知數消失了，剩下的式子成立嗎？

phrases:
  add:
    en: Add <operand> to <target>
    zh-Hans: '<target>同时加上 <operand>'
    zh-Hant: '<target>同時加上 <operand>'
  subtract:
    en: Subtract <operand> from <target>
    zh-Hans: '<target>同时减去 <operand>'
    zh-Hant: '<target>同時減去 <operand>'
  multiply:
    en: Multiply <target> by <operand>
    zh-Hans: '<target>同时乘 <operand>'
    zh-Hant: '<target>同時乘以 <operand>'
  divide:
    en: Divide <target> by <operand>
    zh-Hans: '<target>同时除以 <operand>'
    zh-Hant: '<target>同時除以 <operand>'
  both_sides:
    en: both sides
    zh-Hans: 两边
    zh-Hant: 兩邊
  each_part:
    en: all three parts
    zh-Hans: 三部分
    zh-Hant: 三個部分
  balance_alt:
    en: Doing the same to both sides turns <before> into <after>.
    zh-Hans: 两边做同样的运算，<before> 变成 <after>。
    zh-Hant: 兩邊做同樣的運算，<before> 變成 <after>。
  balance_start_title:
    en: The two sides balance
    zh-Hans: 两边是平衡的
    zh-Hant: 兩邊是平衡的
  balance_start_caption:
    en: The left side has the same value as the right side.
    zh-Hans: 等号左边和右边的值相等。
    zh-Hant: 等號左邊和右邊的值相等。
  balance_apply_title:
    en: Do the same to both sides
    zh-Hans: 两边做同样的运算
    zh-Hant: 兩邊做同樣的運算
  balance_apply_caption:
    en: '<action>, so they still balance.'
    zh-Hans: '<action>，仍然相等。'
    zh-Hant: '<action>，仍然相等。'
  balance_result_title:
    en: Work out each side
    zh-Hans: 分别算出两边
    zh-Hant: 分別算出兩邊
  balance_result_caption:
    en: The equation is simpler and has the same solution.
    zh-Hans: 方程变简单了，解没有变。
    zh-Hant: 方程式變簡單了，解沒有變。
  working:
    en: ', using <equalities>'
    zh-Hans: '，其中 <equalities>'
    zh-Hant: '，其中 <equalities>'
