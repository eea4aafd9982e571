rules:
  unify_units:
    example: 'Simplify the ratio 50 cm : 2 m'
    en:
      title: Use the same unit
      body: 'Change to the smaller unit: <conversions>.'
      why: A ratio compares sizes fairly only when every part is measured in the same unit.
      simple: Make the units match, and then you can leave them out.
      hint: Are all the parts in the same unit?
    zh-Hans:
      title: 统一单位
      body: 都换成较小的单位：<conversions>。
      why: 只有单位相同，各个量才能直接比较。
      simple: 先把单位变成一样的，之后就可以不写单位。
      hint: 各个量的单位相同吗？
    zh-Hant:
      title: 統一單位
      body: 都換成較小的單位：<conversions>。
      why: 只有單位相同，各個量才能直接比較。
      simple: 先把單位變成一樣的，之後就可以不寫單位。
      hint: 各個量的單位相同嗎？
  write_fraction:
    example: Write the ratio 20 to 36 as a fraction
    en:
      title: Write it as a fraction
      body: Put the first amount, <first>, over the second, <second>.
      why: A ratio or a rate compares two amounts by division, and a fraction is a division.
      simple: The first number goes on top and the second goes underneath.
      hint: Which amount is named first?
    zh-Hans:
      title: 写成分数
      body: 前一个量 <first> 作分子，后一个量 <second> 作分母。
      why: 比表示两个量相除，而分数也表示除法。
      simple: 前面的数写在上面，后面的数写在下面。
      hint: 题目先提到哪一个量？
    zh-Hant:
      title: 寫成分數
      body: 前一個量 <first> 當分子，後一個量 <second> 當分母。
      why: 比表示兩個量相除，而分數也表示除法。
      simple: 前面的數寫在上面，後面的數寫在下面。
      hint: 題目先提到哪一個量？
  make_whole:
    example: 'Simplify the ratio 1.2 : 1.8'
    en:
      title: Make whole numbers
      body: Multiply <parts> by <number> to get whole numbers.
      why: Multiplying all the numbers by the same amount does not change how they compare.
      simple: Scale everything up until the decimals or fractions are gone.
      hint: What could you multiply by to make every number whole?
    zh-Hans:
      title: 化成整数
      body: 把<parts>同时乘 <number>，都化成整数。
      why: 同时乘同一个不为 $0$ 的数，比值不变。
      simple: 一起放大，直到没有小数或分数。
      hint: 乘多少能让每个数都变成整数？
    zh-Hant:
      title: 化成整數
      body: 把<parts>同時乘以 <number>，都化成整數。
      why: 同時乘以同一個不為 $0$ 的數，比值不變。
      simple: 一起放大，直到沒有小數或分數。
      hint: 乘以多少能讓每個數都變成整數？
  divide_by_common_factor:
    example: 'Simplify the ratio 12 : 18'
    en:
      title: Divide by the highest common factor
      body: The highest common factor is <number>, so divide <parts> by <number>.
      why: Dividing all the numbers by the same amount does not change how they compare. The highest common factor leaves nothing more to cancel.
      simple: Find the biggest number that goes into all of them, and divide by it.
      hint: What is the largest number that divides all of them exactly?
    zh-Hans:
      title: 除以最大公因数
      body: 最大公因数是 <number>，把<parts>同时除以 <number>。
      why: 同时除以同一个不为 $0$ 的数，比值不变。除以最大公因数后，就不能再约了。
      simple: 找出能整除每个数的最大的数，再除以它。
      hint: 能同时整除这些数的最大的数是多少？
    zh-Hant:
      title: 除以最大公因數
      body: 最大公因數是 <number>，把<parts>同時除以 <number>。
      why: 同時除以同一個不為 $0$ 的數，比值不變。除以最大公因數後，就不能再約了。
      simple: 找出能整除每個數的最大的數，再除以它。
      hint: 能同時整除這些數的最大的數是多少？
  already_simplest:
    example: 'Simplify the ratio 4 : 9'
    en:
      title: Look for a common factor
      body: The numbers have no common factor except $1$, so this is already the simplest form.
      why: Only a factor that all the numbers share can be cancelled.
      simple: Nothing divides all the numbers, so leave them as they are.
      hint: Does any number other than $1$ divide all of them?
    zh-Hans:
      title: 检查公因数
      body: 这些数除了 $1$ 以外没有公因数，所以已经是最简形式。
      why: 只有共同的因数才能约去。
      simple: 没有能同时整除它们的数，保持原样就可以。
      hint: 除了 $1$，还有能同时整除它们的数吗？
    zh-Hant:
      title: 檢查公因數
      body: 這些數除了 $1$ 以外沒有公因數，所以已經是最簡形式。
      why: 只有共同的因數才能約掉。
      simple: 沒有能同時整除它們的數，保持原樣就可以。
      hint: 除了 $1$，還有能同時整除它們的數嗎？
  count_parts:
    example: 'Share 60 in the ratio 2 : 3'
    en:
      title: Count the parts
      body: The ratio <ratio> splits the total into <count> equal parts.
      why: Each number in a ratio says how many equal parts that share gets.
      simple: Add up the numbers in the ratio.
      hint: How many equal parts are there altogether?
    zh-Hans:
      title: 求总份数
      body: 按 <ratio> 分配，就是把总量平均分成 <count> 份。
      why: 比中的每个数，表示这一部分占多少份。
      simple: 把比中的各个数加起来。
      hint: 一共要分成多少份？
    zh-Hant:
      title: 求總份數
      body: 依 <ratio> 分配，就是把總量平均分成 <count> 份。
      why: 比中的每個數，表示這一部分占多少份。
      simple: 把比中的各個數加起來。
      hint: 一共要分成多少份？
  find_one_part:
    example: 'Share 60 in the ratio 2 : 3'
    en:
      title: Find one part
      body: Divide the total, <total>, by the <count> parts.
      why: The parts are all the same size, and together they make the total.
      simple: Share the total equally between the parts.
      hint: How much is a single part worth?
    zh-Hans:
      title: 求每份是多少
      body: 用总量 <total> 除以总份数 <count>。
      why: 每一份大小相同，合起来就是总量。
      simple: 把总量平均分到每一份。
      hint: 一份是多少？
    zh-Hant:
      title: 求每份是多少
      body: 用總量 <total> 除以總份數 <count>。
      why: 每一份大小相同，合起來就是總量。
      simple: 把總量平均分到每一份。
      hint: 一份是多少？
  find_shares:
    example: 'Share 60 in the ratio 2 : 3'
    en:
      title: Find each share
      body: One part is <size>. Multiply it by each number in <ratio>.
      why: A share is the size of one part times the number of parts in that share.
      simple: Give each share its number of parts.
      hint: How many parts does each share get?
    zh-Hans:
      title: 求各部分的量
      body: 每份是 <size>，分别乘 <ratio> 中的各个数。
      why: 每一部分的量等于每份的量乘它所占的份数。
      simple: 占几份，就拿几份。
      hint: 每一部分各占几份？
    zh-Hant:
      title: 求各部分的量
      body: 每份是 <size>，分別乘以 <ratio> 中的各個數。
      why: 每一部分的量等於每份的量乘以它所占的份數。
      simple: 占幾份，就拿幾份。
      hint: 每一部分各占幾份？
phrases:
  conversion:
    en: <old> is <new>
    zh-Hans: <old> 等于 <new>
    zh-Hant: <old> 等於 <new>
  every_part:
    en: every part
    zh-Hans: 比的各项
    zh-Hant: 比的各項
  top_and_bottom:
    en: the top and the bottom
    zh-Hans: 分子和分母
    zh-Hant: 分子和分母
  rate_answer:
    en: <amount>/<unit>
    zh-Hans: <amount>/<unit>
    zh-Hant: <amount>/<unit>
  check_cross_products:
    en: The cross products of the two ratios are equal, so the ratios are the same.
    zh-Hans: 外项的积等于内项的积，所以两个比相等。
    zh-Hant: 外項的積等於內項的積，所以兩個比相等。
  check_shares:
    en: The shares are in the given ratio, and they add up to the total.
    zh-Hans: 各部分符合题目中的比，而且加起来等于总量。
    zh-Hant: 各部分符合題目中的比，而且加起來等於總量。
  bar_alt:
    en: A bar split into shares of <shares>.
    zh-Hans: 一个长条被分成 <shares> 这几部分。
    zh-Hant: 一個長條被分成 <shares> 這幾部分。
