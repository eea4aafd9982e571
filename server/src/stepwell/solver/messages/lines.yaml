rules:
  apply_slope_formula:
    example: Find the slope of the line through (1, 2) and (4, 8)
    en:
      title: Use the slope formula
      body: The slope, or gradient, is $m = \frac{y_2 - y_1}{x_2 - x_1}$. Put in <first> and <second>.
      why: A straight line rises by the same amount for every step across, so any two of its points give the same slope.
      simple: Slope is how far you go up, divided by how far you go across.
      hint: How much does $y$ change between the points? How much does $x$ change?
    zh-Hans:
      title: 代入斜率公式
      body: 斜率 $m = \frac{y_2 - y_1}{x_2 - x_1}$，把 <first> 和 <second> 代入。
      why: 直线每向右一个单位，上升的量都相同，所以任取两点算出的斜率都一样。
      simple: 斜率就是上升了多少除以向右走了多少。
      hint: 两点之间 $y$ 变化了多少？$x$ 呢？
    zh-Hant:
      title: 代入斜率公式
      body: 斜率 $m = \frac{y_2 - y_1}{x_2 - x_1}$，把 <first> 和 <second> 代入。
      why: 直線每向右一個單位，上升的量都相同，所以任取兩點算出的斜率都一樣。
      simple: 斜率就是上升了多少除以向右走了多少。
      hint: 兩點之間 $y$ 變化了多少？$x$ 呢？
  divide_rise_by_run:
    example: Find the slope of the line through (0, 1) and (4, 3)
    en:
      title: Work out the slope
      body: The change in $y$ is <rise> and the change in $x$ is <run>.
      why: Dividing the change in $y$ by the change in $x$ gives the change in $y$ for one step across.
      simple: Do the two subtractions, then divide. A line that goes downhill has a negative slope.
      hint: What are the top and the bottom of the fraction?
    zh-Hans:
      title: 算出斜率
      body: $y$ 的变化量是 <rise>，$x$ 的变化量是 <run>。
      why: $y$ 的变化量除以 $x$ 的变化量，就是向右一个单位时 $y$ 的变化量。
      simple: 先做两个减法再相除。向右下降的直线，斜率是负的。
      hint: 分子和分母各是多少？
    zh-Hant:
      title: 算出斜率
      body: $y$ 的變化量是 <rise>，$x$ 的變化量是 <run>。
      why: $y$ 的變化量除以 $x$ 的變化量，就是向右一個單位時 $y$ 的變化量。
      simple: 先做兩個減法再相除。向右下降的直線，斜率是負的。
      hint: 分子和分母各是多少？
  zero_run:
    example: Find the slope of the line through (3, 1) and (3, 5)
    en:
      title: The line is vertical
      body: The change in $y$ is <rise>, but the change in $x$ is $0$, so the slope is undefined.
      why: The slope formula divides by the change in $x$, and division by $0$ is undefined.
      simple: The line goes straight up without going across, so it has no slope.
      hint: What is the bottom of the fraction?
    zh-Hans:
      title: 这是竖直的直线
      body: $y$ 的变化量是 <rise>，但 $x$ 的变化量是 $0$，所以斜率不存在。
      why: 斜率公式要除以 $x$ 的变化量，而除数不能为 $0$。
      simple: 这条直线只向上、不向右，所以没有斜率。
      hint: 分母是多少？
    zh-Hant:
      title: 這是鉛直線
      body: $y$ 的變化量是 <rise>，但 $x$ 的變化量是 $0$，所以斜率不存在。
      why: 斜率公式要除以 $x$ 的變化量，而除數不能為 $0$。
      simple: 這條直線只向上、不向右，所以沒有斜率。
      hint: 分母是多少？
  write_slope_intercept_form:
    example: Find the slope of the line y = 6 - 2x
    en:
      title: Write it in slope–intercept form
      body: Write <value> with the $x$ term first and the number last.
      why: In $y = mx + c$, $m$ is the slope and $c$ is where the line crosses the $y$-axis.
      simple: Split the right side into an $x$ part and a number part.
      hint: Can you write the right side as a multiple of $x$ plus a number?
    zh-Hans:
      title: 写成斜截式
      body: 把 <value> 写成含 $x$ 的项在前、常数项在后的形式。
      why: 在 $y = mx + b$ 中，$m$ 是斜率，$b$ 是直线在 $y$ 轴上的截距。
      simple: 把右边拆成含 $x$ 的部分和常数部分。
      hint: 右边能写成 $x$ 的倍数加一个常数吗？
    zh-Hant:
      title: 寫成斜截式
      body: 把 <value> 寫成含 $x$ 的項在前、常數項在後的形式。
      why: 在 $y = mx + b$ 中，$m$ 是斜率，$b$ 是直線的 $y$ 截距。
      simple: 把右邊拆成含 $x$ 的部分和常數部分。
      hint: 右邊能寫成 $x$ 的倍數加一個常數嗎？
  recognise_vertical:
    example: Find the slope of the line x = 4
    en:
      title: The line is vertical
      body: Every point on <line> has the same $x$, so its slope is undefined.
      why: The slope formula divides by the change in $x$, which is $0$ on a vertical line.
      simple: The line goes straight up without going across, so it has no slope.
      hint: What does a line look like when $x$ never changes?
    zh-Hans:
      title: 这是竖直的直线
      body: '<line> 上每个点的 $x$ 都相同，所以斜率不存在。'
      why: 斜率公式要除以 $x$ 的变化量，而竖直的直线上它是 $0$。
      simple: 这条直线只向上、不向右，所以没有斜率。
      hint: $x$ 始终不变的直线是什么样的？
    zh-Hant:
      title: 這是鉛直線
      body: '<line> 上每個點的 $x$ 都相同，所以斜率不存在。'
      why: 斜率公式要除以 $x$ 的變化量，而鉛直線上它是 $0$。
      simple: 這條直線只向上、不向右，所以沒有斜率。
      hint: $x$ 始終不變的直線是什麼樣子？
  read_slope:
    example: Find the slope of the line y = 3x - 2
    en:
      title: Read off the slope
      body: '<reason>'
      why: In $y = mx + c$, $y$ changes by $m$ whenever $x$ goes up by $1$.
      simple: With $y$ on its own, the slope is the number in front of $x$.
      hint: What is the coefficient of $x$?
    zh-Hans:
      title: 读出斜率
      body: '<reason>'
      why: 在 $y = mx + b$ 中，$x$ 每增加 $1$，$y$ 就改变 $m$。
      simple: $y$ 单独在一边时，$x$ 前面的数就是斜率。
      hint: $x$ 的系数是多少？
    zh-Hant:
      title: 讀出斜率
      body: '<reason>'
      why: 在 $y = mx + b$ 中，$x$ 每增加 $1$，$y$ 就改變 $m$。
      simple: $y$ 單獨在一邊時，$x$ 前面的數就是斜率。
      hint: $x$ 的係數是多少？
  relate_slopes:
    example: Find the equation of the line perpendicular to y = 2x + 1 through (4, 3)
    en:
      title: Find the slope of the new line
      body: '<reason>'
      why: Parallel lines are equally steep. Turning a line through $90^{\circ}$ swaps its rise and run and changes one sign, so the two slopes multiply to $-1$.
      simple: 'Parallel: keep the slope. Perpendicular: flip it over and change its sign.'
      hint: How are the slopes of the two lines related?
    zh-Hans:
      title: 求所求直线的斜率
      body: '<reason>'
      why: 平行线的倾斜程度相同。直线旋转 $90^{\circ}$ 后，横、纵变化量互换且一个变号，所以两个斜率的积是 $-1$。
      simple: 平行：斜率不变。垂直：取倒数再变号。
      hint: 两条直线的斜率有什么关系？
    zh-Hant:
      title: 求新直線的斜率
      body: '<reason>'
      why: 平行線的傾斜程度相同。直線旋轉 $90^{\circ}$ 後，橫、縱變化量互換且一個變號，所以兩個斜率的乘積是 $-1$。
      simple: 平行：斜率不變。垂直：取倒數再變號。
      hint: 兩條直線的斜率有什麼關係？
  fix_coordinate:
    example: Find the equation of the horizontal line through (2, 5)
    en:
      title: Write the equation
      body: The line is <direction> and passes through <point>, so <name> is always <value>.
      why: On a horizontal line $y$ never changes, and on a vertical line $x$ never changes.
      simple: One coordinate is the same all along this line. The equation just says what it is.
      hint: Which coordinate stays the same along this line?
    zh-Hans:
      title: 写出方程
      body: 这条直线是<direction>，且经过 <point>，所以 <name> 恒等于 <value>。
      why: 水平直线上 $y$ 不变，竖直直线上 $x$ 不变。
      simple: 这条直线上有一个坐标始终不变，方程就是把它写出来。
      hint: 这条直线上哪个坐标始终不变？
    zh-Hant:
      title: 寫出方程式
      body: 這條直線是<direction>，且通過 <point>，所以 <name> 恆等於 <value>。
      why: 水平線上 $y$ 不變，鉛直線上 $x$ 不變。
      simple: 這條直線上有一個坐標始終不變，方程式就是把它寫出來。
      hint: 這條直線上哪個坐標始終不變？
  use_intercept:
    example: Find the equation of the line with slope 2 through (0, 3)
    en:
      title: Use the slope–intercept form
      body: The slope is <slope> and the line crosses the $y$-axis at <intercept>. Put these into $y = mx + c$.
      why: In $y = mx + c$, $x = 0$ gives $y = c$, and $y$ changes by $m$ whenever $x$ goes up by $1$.
      simple: The slope goes in front of $x$, and the intercept goes on the end.
      hint: Where does the line cross the $y$-axis?
    zh-Hans:
      title: 用斜截式
      body: 斜率是 <slope>，在 $y$ 轴上的截距是 <intercept>，代入 $y = mx + b$。
      why: 在 $y = mx + b$ 中，$x = 0$ 时 $y = b$；$x$ 每增加 $1$，$y$ 就改变 $m$。
      simple: 斜率写在 $x$ 前面，截距写在最后。
      hint: 直线与 $y$ 轴交于哪里？
    zh-Hant:
      title: 用斜截式
      body: 斜率是 <slope>，$y$ 截距是 <intercept>，代入 $y = mx + b$。
      why: 在 $y = mx + b$ 中，$x = 0$ 時 $y = b$；$x$ 每增加 $1$，$y$ 就改變 $m$。
      simple: 斜率寫在 $x$ 前面，截距寫在最後。
      hint: 直線與 $y$ 軸交於哪裡？
  apply_point_slope_form:
    example: Find the equation of the line with slope 3 through (2, 1)
    en:
      title: Use the point–slope form
      body: Put the slope <slope> and the point <point> into $y - y_1 = m(x - x_1)$.
      why: For any other point $(x, y)$ on the line, the slope from the known point is $m$. This form says exactly that.
      simple: One point and a slope are enough to fix a line.
      hint: You know a point and the slope. Which form of a line's equation uses those?
    zh-Hans:
      title: 用点斜式
      body: 把斜率 <slope> 和点 <point> 代入 $y - y_1 = m(x - x_1)$。
      why: 直线上任一点 $(x, y)$ 与已知点连线的斜率都是 $m$，点斜式说的就是这件事。
      simple: 一个点加上斜率，就能确定一条直线。
      hint: 已知一点和斜率，可以用直线方程的哪种形式？
    zh-Hant:
      title: 用點斜式
      body: 把斜率 <slope> 和點 <point> 代入 $y - y_1 = m(x - x_1)$。
      why: 直線上任一點 $(x, y)$ 與已知點連線的斜率都是 $m$，點斜式說的就是這件事。
      simple: 一個點加上斜率，就能決定一條直線。
      hint: 已知一點和斜率，可以用直線方程式的哪種形式？
  find_intercept:
    example: Find the intercepts of 2x + 3y = 12
    en:
      title: Find the <axis>-intercept
      body: On the <axis>-axis, <other> is $0$, so solve <equation>.
      why: Every point on the $x$-axis has $y = 0$, and every point on the $y$-axis has $x = 0$.
      simple: To see where a line crosses one axis, make the other letter $0$.
      hint: What do you know about every point on this axis?
    zh-Hans:
      title: 求与 <axis> 轴的交点
      body: 在 <axis> 轴上 <other> 是 $0$，所以解 <equation>。
      why: $x$ 轴上的点都有 $y = 0$，$y$ 轴上的点都有 $x = 0$。
      simple: 求与一条坐标轴的交点，就令另一个字母为 $0$。
      hint: 这条坐标轴上的点有什么共同点？
    zh-Hant:
      title: 求與 <axis> 軸的交點
      body: 在 <axis> 軸上 <other> 是 $0$，所以解 <equation>。
      why: $x$ 軸上的點都有 $y = 0$，$y$ 軸上的點都有 $x = 0$。
      simple: 求與一條坐標軸的交點，就令另一個未知數為 $0$。
      hint: 這條坐標軸上的點有什麼共同點？
  show_graph:
    example: Find the slope of the line through (1, 1) and (3, 5)
    en:
      title: See it on the graph
      body: The graph shows <lines>.
      why: A line's graph is the set of all points whose coordinates fit its equation.
      simple: A picture lets you check that the line slopes the right way and goes through the right places.
      hint: Should this line go up or down from left to right?
    zh-Hans:
      title: 从图象上看
      body: 图中画出了 <lines>。
      why: 直线就是坐标满足它的方程的所有点。
      simple: 看图可以检查直线的方向和经过的位置对不对。
      hint: 这条直线从左到右应该上升还是下降？
    zh-Hant:
      title: 從圖形上看
      body: 圖中畫出了 <lines>。
      why: 直線就是坐標滿足它的方程式的所有點。
      simple: 看圖可以檢查直線的方向和通過的位置對不對。
      hint: 這條直線從左到右應該上升還是下降？
  apply_midpoint_formula:
    example: Find the midpoint of (1, 2) and (5, -8)
    en:
      title: Use the midpoint formula
      body: Take the mean of the $x$-coordinates of <first> and <second>, and the mean of their $y$-coordinates.
      why: The midpoint is halfway across and halfway up, and the number halfway between two numbers is their mean.
      simple: Add the two values and halve, once for $x$ and once for $y$.
      hint: Which number is halfway between the two $x$-coordinates?
    zh-Hans:
      title: 用中点坐标公式
      body: 分别求 <first> 和 <second> 横坐标的平均数、纵坐标的平均数。
      why: 中点在横向和纵向上都位于正中间，而两个数正中间的数就是它们的平均数。
      simple: 两个数相加再除以 $2$，横、纵坐标各算一次。
      hint: 哪个数在两个横坐标的正中间？
    zh-Hant:
      title: 用中點公式
      body: 分別求 <first> 和 <second> 的 $x$ 坐標平均、$y$ 坐標平均。
      why: 中點在水平和鉛直方向都位於正中間，而兩數正中間的數就是它們的平均數。
      simple: 兩數相加再除以 $2$，$x$、$y$ 坐標各算一次。
      hint: 哪個數在兩個 $x$ 坐標的正中間？
  apply_distance_formula:
    example: Find the distance between (1, 2) and (4, 6)
    en:
      title: Use the distance formula
      body: Put <first> and <second> into $d = \sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}$.
      why: The changes in $x$ and $y$ are the shorter sides of a right-angled triangle, so Pythagoras’ theorem gives the distance.
      simple: Go across, then up. The straight route is the hypotenuse.
      hint: How far apart are the points across, and how far up?
    zh-Hans:
      title: 用两点间的距离公式
      body: 把 <first> 和 <second> 代入 $d = \sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}$。
      why: 横、纵坐标的差对应直角三角形的两条直角边，由勾股定理就得到距离。
      simple: 先横着走，再竖着走，直接连起来的就是斜边。
      hint: 两点横向相差多少？纵向呢？
    zh-Hant:
      title: 用兩點距離公式
      body: 把 <first> 和 <second> 代入 $d = \sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}$。
      why: '$x$、$y$ 坐標的差對應直角三角形的兩股，由畢氏定理就能得到距離。'
      simple: 先水平走，再鉛直走，直接連起來的就是斜邊。
      hint: 兩點的 $x$ 坐標相差多少？$y$ 坐標呢？

phrases:
  coefficient_is_slope:
    en: In <line>, the slope, or gradient, is the coefficient of $x$.
    zh-Hans: 在 <line> 中，$x$ 的系数就是斜率。
    zh-Hant: 在 <line> 中，$x$ 的係數就是斜率。
  line_is_horizontal:
    en: Every point on <line> has the same $y$, so the line is horizontal.
    zh-Hans: '<line> 上每个点的 $y$ 都相同，所以它是水平直线。'
    zh-Hant: '<line> 上每個點的 $y$ 都相同，所以它是水平線。'
  same_slope:
    en: Parallel lines have the same slope, so it is <slope> too.
    zh-Hans: 平行线的斜率相等，所以也是 <slope>。
    zh-Hant: 平行線的斜率相等，所以也是 <slope>。
  also_vertical:
    en: A line parallel to a vertical line is vertical too.
    zh-Hans: 与竖直直线平行的直线也是竖直的。
    zh-Hant: 與鉛直線平行的直線也是鉛直線。
  perpendicular_to_vertical:
    en: A line perpendicular to a vertical line is horizontal.
    zh-Hans: 与竖直直线垂直的直线是水平的。
    zh-Hant: 與鉛直線垂直的直線是水平線。
  perpendicular_to_horizontal:
    en: A line perpendicular to a horizontal line is vertical, so its slope is undefined.
    zh-Hans: 与水平直线垂直的直线是竖直的，斜率不存在。
    zh-Hant: 與水平線垂直的直線是鉛直線，斜率不存在。
  negative_reciprocal:
    en: The slopes of perpendicular lines multiply to $-1$, so take the negative reciprocal of <slope>.
    zh-Hans: 互相垂直的直线斜率之积是 $-1$，所以取 <slope> 的负倒数。
    zh-Hant: 互相垂直的直線斜率乘積是 $-1$，所以取 <slope> 的倒數再變號。
  vertical:
    en: vertical
    zh-Hans: 竖直的
    zh-Hant: 鉛直線
  horizontal:
    en: horizontal
    zh-Hans: 水平的
    zh-Hant: 水平線
  undefined_slope:
    en: The slope is undefined
    zh-Hans: 斜率不存在
    zh-Hant: 斜率不存在
  intercept:
    en: '<axis>-intercept <point>'
    zh-Hans: 与 <axis> 轴交于 <point>
    zh-Hant: 與 <axis> 軸交於 <point>
  check_points:
    en: 'The equation holds at <points>:'
    zh-Hans: 代入 <points>，方程成立：
    zh-Hant: 代入 <points>，方程式成立：
  check_slope:
    en: 'Starting at <first>, this slope leads to <second>:'
    zh-Hans: 从 <first> 出发，按这个斜率正好到达 <second>：
    zh-Hant: 從 <first> 出發，依這個斜率正好到達 <second>：
  check_vertical:
    en: '<first> and <second> have the same $x$-coordinate.'
    zh-Hans: '<first> 和 <second> 的横坐标相同。'
    zh-Hant: '<first> 和 <second> 的 $x$ 坐標相同。'
  check_midpoint:
    en: 'The midpoint is the same distance from both ends, across and up:'
    zh-Hans: 中点到两个端点的横向距离相等，纵向距离也相等：
    zh-Hant: 中點到兩個端點的水平距離相等，鉛直距離也相等：
  segment_alt:
    en: A line segment with the points <points> marked.
    zh-Hans: 一条线段，标出了 <points>。
    zh-Hant: 一條線段，標出了 <points>。
