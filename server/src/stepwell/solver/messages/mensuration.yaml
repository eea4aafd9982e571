rules:
  rectangle_area:
    example: Find the area of a rectangle with length 8 cm and width 5 cm
    en:
      title: Choose the formula
      body: The area of a rectangle is its length times its width.
      why: The length says how many unit squares fit in a row, and the width says how many rows there are.
      simple: Multiply the two sides that meet at a corner.
      hint: How many unit squares would cover the shape?
    zh-Hans:
      title: 选用公式
      body: 长方形的面积等于长乘宽。
      why: 长表示每排能放几个单位正方形，宽表示能放几排。
      simple: 把相邻的两边相乘。
      hint: 要用多少个单位正方形才能铺满它？
    zh-Hant:
      title: 選用公式
      body: 長方形的面積等於長乘以寬。
      why: 長表示每排能放幾個單位正方形，寬表示能放幾排。
      simple: 把相鄰的兩邊相乘。
      hint: 要用多少個單位正方形才能鋪滿它？
  square_area:
    example: Find the area of a square with side 7 cm
    en:
      title: Choose the formula
      body: The area of a square is its side times itself.
      why: A square is a rectangle whose length and width are equal.
      simple: Multiply the side by itself.
      hint: What do you know about the sides of a square?
    zh-Hans:
      title: 选用公式
      body: 正方形的面积等于边长乘边长。
      why: 正方形是长和宽相等的长方形。
      simple: 把边长平方。
      hint: 正方形的各边有什么关系？
    zh-Hant:
      title: 選用公式
      body: 正方形的面積等於邊長乘以邊長。
      why: 正方形是長和寬相等的長方形。
      simple: 把邊長平方。
      hint: 正方形的各邊有什麼關係？
  triangle_area:
    example: Find the area of a triangle with base 10 cm and height 6 cm
    en:
      title: Choose the formula
      body: The area of a triangle is half its base times its height. The base and the height meet at a right angle.
      why: Two copies of a triangle fit together to make a parallelogram with the same base and height.
      simple: Multiply the base by the height, then halve.
      hint: Which two lengths are at right angles to each other?
    zh-Hans:
      title: 选用公式
      body: 三角形的面积等于底乘高，再除以 $2$。底和高互相垂直。
      why: 两个完全一样的三角形，可以拼成一个等底等高的平行四边形。
      simple: 底和高相乘，再取一半。
      hint: 哪两条线段互相垂直？
    zh-Hant:
      title: 選用公式
      body: 三角形的面積等於底乘以高，再除以 $2$。底和高互相垂直。
      why: 兩個完全一樣的三角形，可以拼成一個等底等高的平行四邊形。
      simple: 底和高相乘，再取一半。
      hint: 哪兩條線段互相垂直？
  parallelogram_area:
    example: Find the area of a parallelogram with base 9 cm and height 4 cm
    en:
      title: Choose the formula
      body: The area of a parallelogram is its base times its perpendicular height.
      why: Moving a triangle from one end to the other turns it into a rectangle with the same base and height.
      simple: Multiply the base by the upright height, not by the sloping side.
      hint: How could you rearrange the shape into a rectangle?
    zh-Hans:
      title: 选用公式
      body: 平行四边形的面积等于底乘高。
      why: 把一端的三角形移到另一端，就拼成了等底等高的长方形。
      simple: 要用垂直的高，而不是斜着的边。
      hint: 怎样把它剪拼成一个长方形？
    zh-Hant:
      title: 選用公式
      body: 平行四邊形的面積等於底乘以高。
      why: 把一端的三角形移到另一端，就拼成了等底等高的長方形。
      simple: 要用垂直的高，而不是斜著的邊。
      hint: 如何把它剪開再拼成一個長方形？
  trapezium_area:
    example: Find the area of a trapezium with parallel sides 6 cm and 10 cm and height 4 cm
    en:
      title: Choose the formula
      body: Add the two parallel sides, multiply by the height, and halve.
      why: Two copies of a trapezium make a parallelogram whose base is the sum of the parallel sides.
      simple: Multiply the average of the parallel sides by the height.
      hint: Which two sides are parallel?
    zh-Hans:
      title: 选用公式
      body: 梯形的面积等于上底与下底的和乘高，再除以 $2$。
      why: 两个完全一样的梯形可以拼成一个平行四边形，它的底是上底与下底的和。
      simple: 用上底和下底的平均数乘高。
      hint: 哪两条边互相平行？
    zh-Hant:
      title: 選用公式
      body: 梯形的面積等於上底與下底的和乘以高，再除以 $2$。
      why: 兩個完全一樣的梯形可以拼成一個平行四邊形，它的底是上底與下底的和。
      simple: 用上底和下底的平均數乘以高。
      hint: 哪兩條邊互相平行？
  perimeter:
    example: Find the perimeter of a rectangle with length 8 cm and width 5 cm
    en:
      title: Choose the formula
      body: The perimeter of a <shape> is the total length of all its sides.
      why: The perimeter is the distance once round the edge. Equal sides can be counted by multiplying.
      simple: Walk round the shape and add up every side.
      hint: How many sides are there, and which are equal?
    zh-Hans:
      title: 选用公式
      body: <shape>的周长等于各边长度的和。
      why: 周长是绕图形一圈的长度，相等的边可以用乘法计算。
      simple: 沿着图形走一圈，把每条边都加起来。
      hint: 一共有几条边？哪些边一样长？
    zh-Hant:
      title: 選用公式
      body: <shape>的周長等於各邊長度的和。
      why: 周長是繞圖形一圈的長度，相等的邊可以用乘法計算。
      simple: 沿著圖形走一圈，把每條邊都加起來。
      hint: 一共有幾條邊？哪些邊一樣長？
  circle_area:
    example: Find the area of a circle with radius 5 cm
    en:
      title: Choose the formula
      body: The area of a circle is $\pi$ times the square of its radius.
      why: Thin sectors of a circle fit together into a near-rectangle with length $\pi r$ and width $r$.
      simple: Square the radius, then multiply by $\pi$.
      hint: Do you know the radius or the diameter?
    zh-Hans:
      title: 选用公式
      body: 圆的面积等于 $\pi$ 乘半径的平方。
      why: 把圆分成许多小扇形，可以拼成长约为 $\pi r$、宽约为 $r$ 的长方形。
      simple: 先把半径平方，再乘 $\pi$。
      hint: 已知的是半径，还是直径？
    zh-Hant:
      title: 選用公式
      body: 圓的面積等於 $\pi$ 乘以半徑的平方。
      why: 把圓分成許多小扇形，可以拼成長約為 $\pi r$、寬約為 $r$ 的長方形。
      simple: 先把半徑平方，再乘以 $\pi$。
      hint: 已知的是半徑，還是直徑？
  circumference:
    example: Find the circumference of a circle with diameter 10 cm
    en:
      title: Choose the formula
      body: The circumference is $\pi$ times the diameter, and the diameter is twice the radius.
      why: In every circle, the circumference divided by the diameter is the same number, $\pi$.
      simple: The way round a circle is a little over three times the way across.
      hint: Do you know the radius or the diameter?
    zh-Hans:
      title: 选用公式
      body: 圆的周长等于 $\pi$ 乘直径，直径是半径的 $2$ 倍。
      why: 任何圆的周长除以直径，都得到同一个数 $\pi$。
      simple: 圆的周长是直径的三倍多一点。
      hint: 已知的是半径，还是直径？
    zh-Hant:
      title: 選用公式
      body: 圓的周長等於 $\pi$ 乘以直徑，直徑是半徑的 $2$ 倍。
      why: 任何圓的周長除以直徑，都得到同一個數 $\pi$。
      simple: 圓的周長是直徑的三倍多一點。
      hint: 已知的是半徑，還是直徑？
  halve_diameter:
    example: Find the area of a circle with diameter 10 cm
    en:
      title: Find the radius
      body: The area formula uses the radius, which is half of the diameter <diameter>.
      why: A diameter passes through the centre, so it is made of two radii.
      simple: Halve the distance across the circle.
      hint: How are the radius and the diameter related?
    zh-Hans:
      title: 求半径
      body: 面积公式要用半径，半径是直径 <diameter> 的一半。
      why: 直径经过圆心，由两条半径组成。
      simple: 把直径除以 $2$。
      hint: 半径和直径有什么关系？
    zh-Hant:
      title: 求半徑
      body: 面積公式要用半徑，半徑是直徑 <diameter> 的一半。
      why: 直徑經過圓心，由兩條半徑組成。
      simple: 把直徑除以 $2$。
      hint: 半徑和直徑有什麼關係？
  substitute_lengths:
    example: Find the area of a rectangle with length 8 cm and width 5 cm
    en:
      title: Put in the numbers
      body: Substitute <assignments>.
      why: The formula is true for every shape of this kind, so it is true for these lengths.
      simple: Swap each letter for its length.
      hint: Which length does each letter stand for?
    zh-Hans:
      title: 代入数值
      body: 把 <assignments> 代入。
      why: 公式对所有这类图形都成立，所以对这些长度也成立。
      simple: 把每个字母换成对应的长度。
      hint: 每个字母各表示哪一段长度？
    zh-Hant:
      title: 代入數值
      body: 把 <assignments> 代入。
      why: 公式對所有這類圖形都成立，所以對這些長度也成立。
      simple: 把每個字母換成對應的長度。
      hint: 每個字母各表示哪一段長度？
phrases:
  rectangle:
    en: rectangle
    zh-Hans: 长方形
    zh-Hant: 長方形
  square:
    en: square
    zh-Hans: 正方形
    zh-Hant: 正方形
  triangle:
    en: triangle
    zh-Hans: 三角形
    zh-Hant: 三角形
  right_triangle:
    en: right-angled triangle
    zh-Hans: 直角三角形
    zh-Hant: 直角三角形
  parallelogram:
    en: parallelogram
    zh-Hans: 平行四边形
    zh-Hant: 平行四邊形
  trapezium:
    en: trapezium
    zh-Hans: 梯形
    zh-Hant: 梯形
  circle:
    en: circle
    zh-Hans: 圆
    zh-Hant: 圓
  figure_alt:
    en: A <shape> drawn to scale, marked <lengths>.
    zh-Hans: 按比例画出的<shape>，标有 <lengths>。
    zh-Hant: 依比例畫出的<shape>，標有 <lengths>。
  check_coordinates:
    en: We plotted the shape and measured it from its coordinates, without the formula, and got the same value.
    zh-Hans: 我们不用公式，改用坐标测量这个图形，得到了相同的结果。
    zh-Hant: 我們不用公式，改用坐標測量這個圖形，得到了相同的結果。
