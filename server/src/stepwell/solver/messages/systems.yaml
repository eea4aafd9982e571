rules:
  write_in_standard_form:
    example: Solve x/2 + y = 4, 3x - 2y = 0
    en:
      title: Tidy the equations
      body: Rewrite <equations> with whole-number coefficients, the unknowns in order on the left and a number on the right.
      why: Expanding, moving terms and multiplying both sides by a number other than $0$ all keep the same solutions.
      simple: Line the equations up in the same layout so that they are easy to compare.
      hint: Are the unknowns in the same order and on the same side in each equation?
    zh-Hans:
      title: 整理方程
      body: 整理 <equations>：系数化为整数，未知数按顺序放在左边，常数放在右边。
      why: 去括号、移项、两边同乘一个不为 $0$ 的数，都不改变方程的解。
      simple: 把各个方程写成同样的格式，才方便比较。
      hint: 每个方程的未知数都在同一边、顺序也一样吗？
    zh-Hant:
      title: 整理方程式
      body: 整理 <equations>：係數化為整數，未知數依序放在左邊，常數放在右邊。
      why: 去括號、移項、兩邊同乘一個不為 $0$ 的數，都不改變方程式的解。
      simple: 把各個方程式寫成同樣的格式，才方便比較。
      hint: 每個方程式的未知數都在同一邊、順序也一樣嗎？
  choose_subject:
    example: 'Solve by substitution: x + 2y = 7, 3x - 2y = 5'
    en:
      title: Choose an unknown to isolate
      body: '<variable> is easiest to get on its own in this equation.'
      why: Substitution needs one unknown written in terms of the rest. A coefficient of $1$ or $-1$ avoids fractions.
      simple: Pick the letter that takes the least work to get on its own.
      hint: Which unknown has the simplest coefficient?
    zh-Hans:
      title: 选一个未知数来表示
      body: 这个方程最容易解出 <variable>。
      why: 代入法要先用其他未知数表示一个未知数。选系数为 $1$ 或 $-1$ 的可以避免分数。
      simple: 挑最容易单独放到一边的字母。
      hint: 哪个未知数的系数最简单？
    zh-Hant:
      title: 選一個未知數來表示
      body: 這個方程式最容易解出 <variable>。
      why: 代入消去法要先用其他未知數表示一個未知數。選係數為 $1$ 或 $-1$ 的可以避免分數。
      simple: 挑最容易單獨放到一邊的未知數。
      hint: 哪個未知數的係數最簡單？
  substitute:
    example: Solve y = 2x, x + y = 9
    en:
      title: Substitute for <variable>
      body: Replace <variable> with <value> in <equations>.
      why: The equations are true at the same time, so an unknown has the same value in all of them.
      simple: One equation tells you what a letter equals. Use that in place of the letter.
      hint: One equation gives an unknown on its own. Where else could you use that?
    zh-Hans:
      title: 代入消去 <variable>
      body: 把 <equations> 中的 <variable> 换成 <value>。
      why: 各个方程同时成立，同一个未知数在每个方程中的值都相同。
      simple: 一个方程告诉了你某个字母等于什么，就用它去替换这个字母。
      hint: 有一个未知数已经单独表示出来了，可以把它用在哪里？
    zh-Hant:
      title: 代入消去 <variable>
      body: 把 <equations> 中的 <variable> 換成 <value>。
      why: 各個方程式同時成立，同一個未知數在每個方程式中的值都相同。
      simple: 一個方程式告訴你某個未知數等於什麼，就用它去替換這個未知數。
      hint: 有一個未知數已經單獨表示出來了，可以把它用在哪裡？
  match_coefficients:
    example: Solve 2x + 3y = 12, 5x - y = 13
    en:
      title: Match the <unknown> terms
      body: Multiply <actions>. The <unknown> terms are then the same size.
      why: Multiplying a whole equation by a number other than $0$ keeps the same solutions.
      simple: Scale the equations until one letter has the same number in front of it in both.
      hint: What could you multiply by so that one unknown has matching coefficients?
    zh-Hans:
      title: 使 <unknown> 的系数绝对值相等
      body: 把 <actions>，<unknown> 的系数就相等或互为相反数。
      why: 方程两边同乘一个不为 $0$ 的数，解不变。
      simple: 把方程放大，让某个字母在两个方程中的系数一样大。
      hint: 乘几可以让某个未知数的系数一样大？
    zh-Hant:
      title: 使 <unknown> 的係數絕對值相等
      body: 把 <actions>，<unknown> 的係數就相等或互為相反數。
      why: 方程式兩邊同乘一個不為 $0$ 的數，解不變。
      simple: 把方程式放大，讓某個未知數在兩個方程式中的係數一樣大。
      hint: 乘以多少可以讓某個未知數的係數一樣大？
  add_equations:
    example: Solve x + y = 9, x - y = 1
    en:
      title: Add to eliminate <unknown>
      body: The <unknown> terms have opposite signs, so add <first> and <second>.
      why: Adding equal amounts to equal amounts gives equal totals.
      simple: Add the left sides, and add the right sides. One letter cancels out.
      hint: What happens if you add the two equations?
    zh-Hans:
      title: 相加消去 <unknown>
      body: '<unknown> 的系数互为相反数，把 <first> 和 <second> 相加。'
      why: 等量加等量，和仍相等。
      simple: 左边加左边，右边加右边，一个字母就抵消了。
      hint: 把两个方程相加会怎样？
    zh-Hant:
      title: 相加消去 <unknown>
      body: '<unknown> 的係數互為相反數，把 <first> 和 <second> 相加。'
      why: 等量加等量，和仍相等。
      simple: 左邊加左邊，右邊加右邊，一個未知數就抵銷了。
      hint: 把兩個方程式相加會怎樣？
  subtract_equations:
    example: Solve 3x + 2y = 16, x + 2y = 8
    en:
      title: Subtract to eliminate <unknown>
      body: The <unknown> terms are the same, so subtract <second> from <first>.
      why: Taking equal amounts from equal amounts leaves equal amounts.
      simple: Subtract the left sides, and subtract the right sides. One letter cancels out.
      hint: What happens if you subtract one equation from the other?
    zh-Hans:
      title: 相减消去 <unknown>
      body: '<unknown> 的系数相同，用 <first> 减去 <second>。'
      why: 等量减等量，差仍相等。
      simple: 左边减左边，右边减右边，一个字母就抵消了。
      hint: 把两个方程相减会怎样？
    zh-Hant:
      title: 相減消去 <unknown>
      body: '<unknown> 的係數相同，用 <first> 減去 <second>。'
      why: 等量減等量，差仍相等。
      simple: 左邊減左邊，右邊減右邊，一個未知數就抵銷了。
      hint: 把兩個方程式相減會怎樣？
  substitute_back:
    example: Solve 2x + y = 7, x - y = 2
    en:
      title: Substitute back to find <variable>
      body: Put <assignments> into <equation>.
      why: The same values satisfy every equation, so any equation can give the remaining unknown.
      simple: You know one letter now. Put its value into an equation to find the other.
      hint: Which equation is easiest to put this value into?
    zh-Hans:
      title: 代回求 <variable>
      body: 把 <assignments> 代入 <equation>。
      why: 同一组值满足每个方程，所以任选一个方程都能求出剩下的未知数。
      simple: 已经求出一个字母，把它代入方程就能求另一个。
      hint: 把这个值代入哪个方程最好算？
    zh-Hant:
      title: 代回求 <variable>
      body: 把 <assignments> 代入 <equation>。
      why: 同一組值滿足每個方程式，所以任選一個方程式都能求出剩下的未知數。
      simple: 已經求出一個未知數，把它代入方程式就能求另一個。
      hint: 把這個值代入哪個方程式最好算？
  find_other_unknown:
    example: Solve y = x + 1, 2x + y = 10
    en:
      title: Substitute back to find <variable>
      body: Put <assignments> into <equation>. <remark>
      why: The same values satisfy every equation, so what you have found so far gives the next unknown.
      simple: Use the values that you know to find the one that you do not.
      hint: Which equation links the values you know to the missing one?
    zh-Hans:
      title: 代回求 <variable>
      body: 把 <assignments> 代入 <equation>。<remark>
      why: 同一组值满足每个方程，所以由已求出的值可以求下一个未知数。
      simple: 用已经知道的值，求还不知道的值。
      hint: 哪个方程把已知的值和要求的值联系在一起？
    zh-Hant:
      title: 代回求 <variable>
      body: 把 <assignments> 代入 <equation>。<remark>
      why: 同一組值滿足每個方程式，所以由已求出的值可以求下一個未知數。
      simple: 用已經知道的值，求還不知道的值。
      hint: 哪個方程式把已知的值和要求的值連在一起？
  inconsistent:
    example: Solve x + y = 2, 2x + 2y = 7
    en:
      title: The equations contradict each other
      body: Every unknown has cancelled out, and <statement> is false.
      why: Any solution of the system would make this statement true, so there cannot be one.
      simple: The equations ask for things that cannot all be true at once.
      hint: The unknowns have gone. Is what is left true or false?
    zh-Hans:
      title: 方程互相矛盾
      body: 未知数全被消去了，而 <statement> 不成立。
      why: 如果方程组有解，这个式子就应该成立，所以方程组无解。
      simple: 这几个方程的要求不可能同时满足。
      hint: 未知数都消失了，剩下的式子成立吗？
    zh-Hant:
      title: 方程式互相矛盾
      body: 未知數全被消去了，而 <statement> 不成立。
      why: 如果聯立方程式有解，這個式子就應該成立，所以無解。
      simple: 這幾個方程式的要求不可能同時滿足。
      hint: 未知數都消失了，剩下的式子成立嗎？
  dependent:
    example: Solve x + y = 2, 2x + 2y = 4
    en:
      title: One equation adds nothing new
      body: Every unknown has cancelled out, and <statement> is always true.
      why: One equation follows from the rest, so there are too few conditions to fix every unknown.
      simple: One equation only repeats what you already knew.
      hint: The unknowns have gone. Is what is left true or false?
    zh-Hans:
      title: 有一个方程是多余的
      body: 未知数全被消去了，而 <statement> 总是成立。
      why: 有一个方程可以由其余方程推出，条件不够，不能确定所有未知数。
      simple: 有一个方程只是重复了已知的条件。
      hint: 未知数都消失了，剩下的式子成立吗？
    zh-Hant:
      title: 有一個方程式是多餘的
      body: 未知數全被消去了，而 <statement> 永遠成立。
      why: 有一個方程式可以由其餘方程式推出，條件不夠，不能確定所有未知數。
      simple: 有一個方程式只是重複了已知的條件。
      hint: 未知數都消失了，剩下的式子成立嗎？
  describe_family:
    example: Solve x - y = 1, 3x - 3y = 3
    en:
      title: Describe all the solutions
      body: Choose any value for <free>. Each choice gives one solution.
      why: With fewer independent equations than unknowns, one unknown is free, so there are infinitely many solutions.
      simple: Pick any number for the free letter and you get a solution.
      hint: If you pick a value for one unknown, can you always find the rest?
    zh-Hans:
      title: 表示所有的解
      body: '<free> 可以取任意值，每取一次就得到一组解。'
      why: 独立的方程比未知数少时，有未知数可以自由取值，所以有无数组解。
      simple: 给可以自由取值的字母任选一个数，就得到一组解。
      hint: 给一个未知数任取一个值，总能求出其余的吗？
    zh-Hant:
      title: 表示所有的解
      body: '<free> 可以是任意實數，每取一次就得到一組解。'
      why: 獨立的方程式比未知數少時，有未知數可以自由取值，所以有無限多組解。
      simple: 給可以自由取值的未知數任選一個數，就得到一組解。
      hint: 給一個未知數任取一個值，都能求出其餘的嗎？
  write_matrix:
    example: 'Solve using a matrix: x + y = 5, 2x - y = 4'
    en:
      title: Write the augmented matrix
      body: 'Each row is one equation: the coefficients of <variables>, then the number on the right.'
      why: The position of each number shows which unknown it belongs to, so the letters can be left out.
      simple: Copy just the numbers into a grid.
      hint: What are the coefficients and the constant of each equation?
    zh-Hans:
      title: 写出增广矩阵
      body: 每一行是一个方程：先写 <variables> 的系数，再写右边的常数。
      why: 每个数的位置已经表明它属于哪个未知数，所以字母可以省略。
      simple: 只把数字抄成一张表。
      hint: 每个方程的系数和常数各是多少？
    zh-Hant:
      title: 寫出增廣矩陣
      body: 每一列是一個方程式：先寫 <variables> 的係數，再寫右邊的常數。
      why: 每個數的位置已經表明它屬於哪個未知數，所以字母可以省略。
      simple: 只把數字抄成一張表。
      hint: 每個方程式的係數和常數各是多少？
  swap_rows:
    example: 'Solve using a matrix: 2x + y = 8, x - y = 1'
    en:
      title: Swap two rows
      body: Swap rows <row> and <other> to get a more useful entry in row <row>.
      why: The order of the equations does not affect their solutions.
      simple: Move the most convenient row up.
      hint: Does a lower row already start with a $1$?
    zh-Hans:
      title: 交换两行
      body: 交换第 <row> 行和第 <other> 行，让第 <row> 行更好用。
      why: 方程的顺序不影响方程组的解。
      simple: 把最好用的一行换到上面。
      hint: 下面有没有一行已经以 $1$ 开头？
    zh-Hant:
      title: 交換兩列
      body: 交換第 <row> 列和第 <other> 列，讓第 <row> 列更好用。
      why: 方程式的順序不影響聯立方程式的解。
      simple: 把最好用的一列換到上面。
      hint: 下面有沒有一列已經以 $1$ 開頭？
  scale_row:
    example: 'Solve using a matrix: 2x + 4y = 10, 3x - y = 1'
    en:
      title: Get a leading 1 in row <row>
      body: Divide row <row> by <divisor>.
      why: Dividing a row divides both sides of its equation, which keeps the same solutions.
      simple: Divide the whole row by its first number that is not $0$.
      hint: What would turn the first non-zero entry of this row into $1$?
    zh-Hans:
      title: 把第 <row> 行的首项化为 1
      body: 第 <row> 行除以 <divisor>。
      why: 一行除以一个数，就是方程两边同除以这个数，解不变。
      simple: 整行都除以这一行第一个不为 $0$ 的数。
      hint: 怎样把这一行第一个非零的数变成 $1$？
    zh-Hant:
      title: 把第 <row> 列的首項化為 1
      body: 第 <row> 列除以 <divisor>。
      why: 一列除以一個數，就是方程式兩邊同除以這個數，解不變。
      simple: 整列都除以這一列第一個不為 $0$ 的數。
      hint: 如何把這一列第一個非零的數變成 $1$？
  clear_column:
    example: 'Solve using a matrix: x + 2y = 4, 3x + y = 7'
    en:
      title: Clear column <column>
      body: Make the other entries in the column $0$ with <operations>.
      why: Adding a multiple of one row to another adds equal amounts to both sides of an equation.
      simple: Use the row with the $1$ to cancel the other numbers in its column.
      hint: How many times the row with the $1$ would cancel this entry?
    zh-Hans:
      title: 消去第 <column> 列
      body: 用 <operations> 把这一列其余的数化为 $0$。
      why: 把一行的倍数加到另一行，就是在方程两边加上相等的量。
      simple: 用含 $1$ 的那一行，消掉同一列的其他数。
      hint: 含 $1$ 的那一行乘几，才能抵消这个数？
    zh-Hant:
      title: 消去第 <column> 行
      body: 用 <operations> 把這一行其餘的數化為 $0$。
      why: 把一列的倍數加到另一列，就是在方程式兩邊加上相等的量。
      simple: 用含 $1$ 的那一列，消掉同一行的其他數。
      hint: 含 $1$ 的那一列乘以多少，才能抵銷這個數？
  read_matrix:
    example: 'Solve using a matrix: x - y = 2, 2x + y = 10'
    en:
      title: Read off the solution
      body: Each row now gives the value of one unknown.
      why: Row operations keep the same solutions, so this simple system has the same solution as the original.
      simple: The last column holds the answers, in order.
      hint: What equation does each row stand for now?
    zh-Hans:
      title: 读出解
      body: 现在每一行都给出一个未知数的值。
      why: 行变换不改变解，所以这个简单的方程组与原方程组同解。
      simple: 最后一列依次就是答案。
      hint: 现在每一行表示什么方程？
    zh-Hant:
      title: 讀出解
      body: 現在每一列都代表一個未知數的值。
      why: 列運算不改變解，所以這組簡單的方程式與原來的解相同。
      simple: 最後一行依序就是答案。
      hint: 現在每一列表示什麼方程式？
  compute_determinant:
    example: 'Solve using Cramer''s rule: 2x + y = 7, x - y = 2'
    en:
      title: Find the determinant $D$
      body: Use the coefficients of the unknowns, and expand along the first row.
      why: The system has exactly one solution when the determinant of its coefficients is not $0$.
      simple: For two rows, multiply along each diagonal and subtract.
      hint: Which numbers multiply the unknowns?
    zh-Hans:
      title: 求系数行列式 $D$
      body: 用未知数的系数组成行列式，按第一行展开。
      why: 系数行列式不为 $0$ 时，方程组有唯一解。
      simple: 二阶行列式就是两条对角线上的乘积相减。
      hint: 各个未知数的系数是多少？
    zh-Hant:
      title: 求係數行列式 $D$
      body: 用未知數的係數組成行列式，依第一列展開。
      why: 係數行列式不為 $0$ 時，聯立方程式恰有一組解。
      simple: 二階行列式就是兩條對角線上的乘積相減。
      hint: 各個未知數的係數是多少？
  zero_determinant:
    example: 'Solve using Cramer''s rule: x + y = 1, 2x + 2y = 5'
    en:
      title: Cramer's rule gives no answer
      body: $D = 0$, so there is no single solution. Use elimination to see whether there are none or infinitely many.
      why: Cramer's rule divides by $D$, and division by $0$ is undefined.
      simple: A determinant of $0$ means that the equations either clash or repeat each other.
      hint: Can you divide by this determinant?
    zh-Hans:
      title: 不能用克拉默法则
      body: $D = 0$，所以没有唯一解。改用加减消元法，判断是无解还是有无数组解。
      why: 克拉默法则要除以 $D$，而除数不能为 $0$。
      simple: 行列式为 $0$，说明方程互相矛盾或有重复。
      hint: 可以除以这个行列式吗？
    zh-Hant:
      title: 不能用克拉瑪公式
      body: $D = 0$，所以不是恰有一組解。改用加減消去法，判斷是無解還是有無限多組解。
      why: 克拉瑪公式要除以 $D$，而除數不能為 $0$。
      simple: 行列式為 $0$，表示方程式互相矛盾或有重複。
      hint: 可以除以這個行列式嗎？
  replace_column:
    example: 'Solve using Cramer''s rule: 3x + y = 5, x + 2y = 5'
    en:
      title: Find the determinant for <variable>
      body: Replace the coefficients of <variable> with the numbers on the right of the equations.
      why: Replacing a column in this way multiplies the determinant by the value of that column's unknown.
      simple: Swap one column for the right-hand numbers and work it out as before.
      hint: Which column belongs to this unknown?
    zh-Hans:
      title: 求 <variable> 对应的行列式
      body: 把 <variable> 的系数换成方程右边的常数。
      why: 这样替换一列后，行列式变为原来的值乘这一列对应的未知数。
      simple: 把一列换成右边的常数，再照样计算。
      hint: 哪一列是这个未知数的系数？
    zh-Hant:
      title: 求 <variable> 對應的行列式
      body: 把 <variable> 的係數換成方程式右邊的常數。
      why: 這樣替換一行後，行列式變為原來的值乘以這一行對應的未知數。
      simple: 把一行換成右邊的常數，再照樣計算。
      hint: 哪一行是這個未知數的係數？
  divide_determinants:
    example: 'Solve using Cramer''s rule: x + y = 6, x - 2y = 0'
    en:
      title: Use Cramer's rule
      body: Divide each unknown's determinant by $D$, which is <determinant>.
      why: Each unknown's determinant is $D$ times that unknown, as in $D_x = Dx$.
      simple: Each answer is one determinant divided by the first one.
      hint: How do the determinants give each unknown?
    zh-Hans:
      title: 用克拉默法则
      body: $D$ 等于 <determinant>，用各未知数对应的行列式除以它。
      why: 每个未知数对应的行列式等于 $D$ 乘这个未知数，如 $D_x = Dx$。
      simple: 每个答案都是一个行列式除以第一个行列式。
      hint: 怎样由这些行列式得到未知数？
    zh-Hant:
      title: 用克拉瑪公式
      body: $D$ 等於 <determinant>，用各未知數對應的行列式除以它。
      why: 每個未知數對應的行列式等於 $D$ 乘以這個未知數，如 $D_x = Dx$。
      simple: 每個答案都是一個行列式除以第一個行列式。
      hint: 如何由這些行列式得到未知數？
  rearrange_for_graph:
    example: 'Solve by graphing: x + y = 5, 2x - y = 1'
    en:
      title: Get <variable> on its own
      body: Move the other terms to the right and divide by the coefficient of <variable>, so that the graphs are easy to draw.
      why: Rearranging an equation does not change its graph. For a line, this form shows the slope and the intercept.
      simple: In this form you can pick a value along the bottom and work out the height.
      hint: Which form of an equation is easiest to plot?
    zh-Hans:
      title: 解出 <variable>
      body: 把其他项移到右边，再除以 <variable> 的系数，方便画图。
      why: 方程变形不改变图象。对直线来说，这种形式能直接看出斜率和截距。
      simple: 写成这样，给一个横坐标就能算出纵坐标。
      hint: 方程写成什么形式最好画图？
    zh-Hant:
      title: 解出 <variable>
      body: 把其他項移到右邊，再除以 <variable> 的係數，方便畫圖。
      why: 整理方程式不改變圖形。對直線來說，這種形式能直接看出斜率和截距。
      simple: 寫成這樣，給一個橫坐標就能算出縱坐標。
      hint: 方程式寫成什麼形式最好畫圖？
  draw_graphs:
    example: 'Solve by graphing: y = x + 1, y = -x + 5'
    en:
      title: Draw both graphs
      body: Plot both equations on the same axes. <relationship>
      why: A graph shows every point that fits its equation, so a point on both graphs fits both equations.
      simple: The answer is where the graphs meet.
      hint: Which points are on both graphs?
    zh-Hans:
      title: 画出两个图象
      body: 在同一坐标系中画出两个方程的图象。<relationship>
      why: 图象上的点都满足对应的方程，所以公共点同时满足两个方程。
      simple: 图象相交的地方就是答案。
      hint: 哪些点同时在两个图象上？
    zh-Hant:
      title: 畫出兩個圖形
      body: 在同一個坐標平面上畫出兩個方程式的圖形。<relationship>
      why: 圖形上的點都滿足對應的方程式，所以交點同時滿足兩個方程式。
      simple: 圖形相交的地方就是答案。
      hint: 哪些點同時在兩個圖形上？
  show_graph:
    example: Solve x + y = 4, x - y = 2
    en:
      title: See it on the graph
      body: '<relationship>'
      why: A graph shows every point that fits its equation, so a point on both graphs fits both equations.
      simple: The answer is where the graphs meet.
      hint: Which points are on both graphs?
    zh-Hans:
      title: 从图象上看
      body: '<relationship>'
      why: 图象上的点都满足对应的方程，所以公共点同时满足两个方程。
      simple: 图象相交的地方就是答案。
      hint: 哪些点同时在两个图象上？
    zh-Hant:
      title: 從圖形上看
      body: '<relationship>'
      why: 圖形上的點都滿足對應的方程式，所以交點同時滿足兩個方程式。
      simple: 圖形相交的地方就是答案。
      hint: 哪些點同時在兩個圖形上？

phrases:
  scaling:
    en: '<equation> by <factor>'
    zh-Hans: '<equation> 两边乘 <factor>'
    zh-Hant: '<equation> 兩邊乘以 <factor>'
  gives_values:
    en: 'This gives <equation>, so:'
    zh-Hans: 得 <equation>，所以：
    zh-Hant: 得到 <equation>，所以：
  gives_no_value:
    en: This gives <equation>, which has no real solution.
    zh-Hans: 得 <equation>，没有实数解。
    zh-Hant: 得到 <equation>，沒有實數解。
  lines_meet:
    en: The two lines cross at <points>.
    zh-Hans: 两条直线相交于 <points>。
    zh-Hant: 兩條直線相交於 <points>。
  lines_miss:
    en: The two lines are parallel, so they never meet.
    zh-Hans: 两条直线平行，没有交点。
    zh-Hant: 兩條直線平行，沒有交點。
  curves_meet:
    en: The two graphs meet at <points>.
    zh-Hans: 两个图象相交于 <points>。
    zh-Hant: 兩個圖形相交於 <points>。
  curves_miss:
    en: The two graphs never meet.
    zh-Hans: 两个图象没有交点。
    zh-Hant: 兩個圖形沒有交點。
  same_line:
    en: Both equations give the same line, so every point on it is a solution.
    zh-Hans: 两条直线重合，直线上每个点都是解。
    zh-Hant: 兩條直線重合，直線上每個點都是解。
  either:
    en: '<a>; or <b>'
    zh-Hans: '<a>；或 <b>'
    zh-Hant: '<a>；或 <b>'
  infinitely_many:
    en: Infinitely many solutions
    zh-Hans: 有无数组解
    zh-Hant: 有無限多組解
  check_values:
    en: 'These values fit every original equation:'
    zh-Hans: 这些值满足原来的每个方程：
    zh-Hant: 這些值滿足原來的每個方程式：
  check_none:
    en: A second, independent method also found no solution.
    zh-Hans: 用另一种方法独立计算，结果也是无解。
    zh-Hant: 用另一種方法獨立計算，結果也是無解。
  check_infinite:
    en: A second, independent method also found infinitely many solutions.
    zh-Hans: 用另一种方法独立计算，结果也是有无数组解。
    zh-Hant: 用另一種方法獨立計算，結果也是有無限多組解。
