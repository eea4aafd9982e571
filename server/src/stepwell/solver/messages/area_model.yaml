phrases:
  alt:
    en: 'An area model: a rectangle with sides <height> and <width>, split into one box for each product.'
    zh-Hans: 面积模型：边长为 <height> 和 <width> 的长方形，每个乘积占一格。
    zh-Hant: 面積模型：邊長為 <height> 和 <width> 的長方形，每個乘積佔一格。
  label_sides_title:
    en: Label the sides
    zh-Hans: 标出两条边
    zh-Hant: 標出兩條邊
  label_sides_caption:
    en: Write <height> down the side and <width> along the top, one term for each box.
    zh-Hans: 左边写 <height>，上边写 <width>，每格对应一项。
    zh-Hant: 左邊寫 <height>，上方寫 <width>，每格對應一項。
  fill_boxes_title:
    en: Fill in each box
    zh-Hans: 填写每一格
    zh-Hant: 填寫每一格
  fill_boxes_caption:
    en: 'Multiply the term at the side by the term on top: <products>.'
    zh-Hans: 用左边的项乘上边的项：<products>。
    zh-Hant: 用左邊的項乘上方的項：<products>。
  add_boxes_title:
    en: Add the boxes
    zh-Hans: 把各格相加
    zh-Hant: 把各格相加
  add_boxes_caption:
    en: The whole area is the sum of all the boxes.
    zh-Hans: 整个面积就是所有格子的和。
    zh-Hant: 整個面積就是所有格子的和。
  place_corners_title:
    en: Place the first and last terms
    zh-Hans: 放好首项和末项
    zh-Hant: 放好首項和末項
  place_corners_caption:
    en: <first> and <last> go in opposite corners.
    zh-Hans: 把 <first> 和 <last> 放在对角的两格。
    zh-Hant: 把 <first> 和 <last> 放在對角的兩格。
  split_middle_title:
    en: Split the middle term
    zh-Hans: 拆开中间项
    zh-Hant: 拆開中間項
  split_middle_caption:
    en: 'The two parts of <middle> fill the other boxes: <parts>.'
    zh-Hans: 把 <middle> 拆成两部分，填入另外两格：<parts>。
    zh-Hant: 把 <middle> 拆成兩部分，填入另外兩格：<parts>。
  find_sides_title:
    en: Find the sides
    zh-Hans: 找出两条边
    zh-Hant: 找出兩條邊
  find_sides_caption:
    en: Take the common factor out of each row and each column.
    zh-Hans: 横着看、竖着看，分别提出公因式。
    zh-Hant: 每一列、每一行，分別提出公因式。
  add_middle_title:
    en: Add the two middle terms
    zh-Hans: 把中间两项相加
    zh-Hant: 把中間兩項相加
  add_middle_caption:
    en: They make <middle>, the middle term we need, so the sides of the box are the factors.
    zh-Hans: 它们的和正是中间项 <middle>，所以长方形的两条边就是因式。
    zh-Hant: 它們的和正是中間項 <middle>，所以長方形的兩條邊就是因式。
  read_factors_title:
    en: Read off the factors
    zh-Hans: 写出因式
    zh-Hant: 寫出因式
  read_factors_caption:
    en: The sides are <height> and <width>.
    zh-Hans: 两条边分别是 <height> 和 <width>。
    zh-Hant: 兩條邊分別是 <height> 和 <width>。
