rules:
  decimal_to_fraction:
    example: Write 0.375 as a fraction
    en:
      title: Write the decimal as a fraction
      body: The last digit of <decimal> counts parts out of <denominator>, so that is the denominator.
      why: The decimal places stand for tenths, hundredths, thousandths and so on.
      simple: Put the digits on top. Underneath, write a 1 with one zero for each decimal place.
      hint: What is the place value of the last digit?
    zh-Hans:
      title: 把小数写成分数
      body: <decimal> 的最后一位表示 <denominator> 分之几，所以用它作分母。
      why: 小数点后的各位依次表示十分之几、百分之几、千分之几。
      simple: 数字写在上面；有几位小数，下面就在 1 后面写几个零。
      hint: 最后一个数字在哪一位上？
    zh-Hant:
      title: 把小數寫成分數
      body: <decimal> 的最後一位表示 <denominator> 分之幾，所以用它當分母。
      why: 小數點後的各位依序表示十分之幾、百分之幾、千分之幾。
      simple: 數字寫在上面；有幾位小數，下面就在 1 後面寫幾個零。
      hint: 最後一個數字在哪一位上？

  write_mixed_number:
    example: Write 7/3 as a mixed number
    en:
      title: Write as a mixed number
      body: <division> is <whole> with remainder <remainder>. The remainder stays over the denominator.
      why: The denominator says how many parts make one whole, so dividing counts the wholes.
      simple: Make as many whole pizzas as you can from the slices. The rest stay as slices.
      hint: How many times does the denominator go into the numerator?
    zh-Hans:
      title: 化成带分数
      body: <division> 的商是 <whole>，余数是 <remainder>。余数作分子，分母不变。
      why: 分母表示几份组成一个整体，所以相除就能得到整体的个数。
      simple: 把小块尽量拼成整个的披萨，剩下的还是小块。
      hint: 分子里有几个分母？
    zh-Hant:
      title: 化成帶分數
      body: <division> 的商是 <whole>，餘數是 <remainder>。餘數當分子，分母不變。
      why: 分母表示幾份組成一個整體，所以相除就能得到整體的個數。
      simple: 把小塊盡量拼成整個的披薩，剩下的還是小塊。
      hint: 分子裡有幾個分母？

  fraction_as_division:
    example: Write 3/8 as a decimal
    en:
      title: Divide the top by the bottom
      body: A fraction is a division, so divide the numerator by the denominator.
      why: A fraction bar is another way to write a division sign.
      simple: Three eighths is what each person gets when 8 people share 3 cakes.
      hint: Which number is the divisor?
    zh-Hans:
      title: 用分子除以分母
      body: 分数就是除法，用分子除以分母。
      why: 分数线是除号的另一种写法。
      simple: 八分之三就是 8 个人分 3 个蛋糕时每人得到的数量。
      hint: 哪个数是除数？
    zh-Hant:
      title: 用分子除以分母
      body: 分數就是除法，用分子除以分母。
      why: 分數線是除號的另一種寫法。
      simple: 八分之三就是 8 個人分 3 個蛋糕時每人得到的數量。
      hint: 哪個數是除數？

  recurring_decimal:
    example: Write 1/3 as a decimal
    en:
      title: Mark the recurring digits
      body: A remainder comes round again, so the digits under the bar repeat for ever.
      why: There are only so many possible remainders. Once one repeats, the same digits must follow.
      simple: The division never ends, so a bar shows the part that keeps repeating.
      hint: Watch for a remainder that you have seen before.
    zh-Hans:
      title: 标出循环节
      body: 余数重复出现，所以横线下的数字会一直循环。
      why: 可能的余数只有有限个，一旦余数重复，后面的数字也会重复。
      simple: 这个除法永远除不完，用横线标出不断重复的部分。
      hint: 留意有没有出现过的余数。
    zh-Hant:
      title: 標出循環節
      body: 餘數重複出現，所以橫線下的數字會一直循環。
      why: 可能的餘數只有有限個，一旦餘數重複，後面的數字也會重複。
      simple: 這個除法永遠除不完，用橫線標出不斷重複的部分。
      hint: 留意有沒有出現過的餘數。

  write_decimal:
    example: Write 3/8 as a decimal
    en:
      title: Write the decimal
      body: The division ends with no remainder, so the decimal is exact.
      why: A fraction in lowest terms gives a decimal that ends when its denominator has no prime factors but $2$ and $5$.
      simple: It is the same number, written with a decimal point.
      hint: Multiply the decimal by the denominator to check.
    zh-Hans:
      title: 写出小数
      body: 正好除尽，所以这个小数是精确值。
      why: 最简分数的分母只含质因数 $2$ 和 $5$ 时，就能化成有限小数。
      simple: 还是同一个数，只是用小数来写。
      hint: 用小数乘以分母来验算。
    zh-Hant:
      title: 寫出小數
      body: 正好除盡，所以這個小數是精確值。
      why: 最簡分數的分母只含質因數 $2$ 和 $5$ 時，就能化成有限小數。
      simple: 還是同一個數，只是用小數來寫。
      hint: 用小數乘以分母來驗算。

  group_powers_of_ten:
    example: (4 × 10^5)(2 × 10^(-7))
    en:
      title: Separate the powers of ten
      body: Deal with the front numbers together, and use the laws of indices on the powers of $10$.
      why: Factors can be regrouped in any order. Indices add when powers are multiplied and subtract when they are divided.
      simple: 'It is two small questions: one about the front numbers and one about the tens.'
      hint: Should the indices be added or subtracted?
    zh-Hans:
      title: 把 $10$ 的乘方分开算
      body: 前面的数放在一起算，$10$ 的乘方按指数的运算性质来算。
      why: 因数可以任意分组。同底数幂相乘时指数相加，相除时指数相减。
      simple: 这是两道小题：一道算前面的数，一道算 10 的指数。
      hint: 指数应该相加还是相减？
    zh-Hant:
      title: 把 $10$ 的次方分開算
      body: 前面的數放在一起算，$10$ 的次方用指數律來算。
      why: 因數可以任意分組。同底數的次方相乘時指數相加，相除時指數相減。
      simple: 這是兩個小題：一題算前面的數，一題算 10 的指數。
      hint: 指數應該相加還是相減？

  write_scientific:
    example: Write 45000 in scientific notation
    en:
      title: Write in scientific notation
      body: 'Move the point so that one non-zero digit is in front of it: <working>.'
      why: Moving the point one place changes a number by a factor of ten, and the power of $10$ makes up for it.
      simple: Count how many places the point moves. Moving left raises the index and moving right lowers it.
      hint: The front number must be at least 1 and less than 10.
    zh-Hans:
      title: 用科学记数法表示
      body: 移动小数点，使它前面只有一个不为零的数字：<working>。
      why: 小数点每移动一位，数就相差十倍，用 $10$ 的乘方补回来。
      simple: 数一数小数点移了几位。向左移，指数增加；向右移，指数减少。
      hint: 前面的数要大于或等于 1，并且小于 10。
    zh-Hant:
      title: 用科學記號表示
      body: 移動小數點，使它前面只有一個不為零的數字：<working>。
      why: 小數點每移動一位，數就相差十倍，用 $10$ 的次方補回來。
      simple: 數一數小數點移了幾位。向左移，指數增加；向右移，指數減少。
      hint: 前面的數要大於或等於 1，並且小於 10。

  move_point_left:
    example: Write 4.5 × 10^(-3) as a decimal
    en:
      title: Move the point to the left
      body: The index is <exponent>, so move the decimal point that many places to the left.
      why: A negative power of $10$ means dividing by $10$ that many times.
      simple: A negative index gives a small number. Fill the gaps with zeros.
      hint: Should the number get bigger or smaller?
    zh-Hans:
      title: 小数点向左移
      body: 指数是 <exponent>，把小数点向左移动相应的位数。
      why: $10$ 的负几次方，就是除以几次 $10$。
      simple: 指数是负的，数就变小，空位用零补上。
      hint: 这个数应该变大还是变小？
    zh-Hant:
      title: 小數點向左移
      body: 指數是 <exponent>，把小數點向左移動相應的位數。
      why: $10$ 的負幾次方，就是除以幾次 $10$。
      simple: 指數是負的，數就變小，空位用零補上。
      hint: 這個數應該變大還是變小？

  move_point_right:
    example: Write 4.5 × 10^3 as a decimal
    en:
      title: Move the point to the right
      body: The index is <exponent>, so move the decimal point that many places to the right.
      why: A positive power of $10$ means multiplying by $10$ that many times.
      simple: A positive index gives a big number. Fill the gaps with zeros.
      hint: Should the number get bigger or smaller?
    zh-Hans:
      title: 小数点向右移
      body: 指数是 <exponent>，把小数点向右移动相应的位数。
      why: $10$ 的几次方，就是乘以几次 $10$。
      simple: 指数是正的，数就变大，空位用零补上。
      hint: 这个数应该变大还是变小？
    zh-Hant:
      title: 小數點向右移
      body: 指數是 <exponent>，把小數點向右移動相應的位數。
      why: $10$ 的幾次方，就是乘以幾次 $10$。
      simple: 指數是正的，數就變大，空位用零補上。
      hint: 這個數應該變大還是變小？

  divide_by_prime:
    example: Find the prime factorisation of 60
    en:
      title: Divide by <prime>
      body: <prime> is the smallest prime that goes into <number>.
      why: Dividing by primes in order finds every prime factor and misses none.
      simple: Keep splitting the number until no piece can be split again.
      hint: Try 2, 3, 5, 7 and so on.
    zh-Hans:
      title: 除以 <prime>
      body: <prime> 是能整除 <number> 的最小质数。
      why: 按从小到大的顺序用质数去除，就不会漏掉任何质因数。
      simple: 不断把数拆开，直到每一部分都不能再拆。
      hint: 依次试一试 2、3、5、7 等。
    zh-Hant:
      title: 除以 <prime>
      body: <prime> 是能整除 <number> 的最小質數。
      why: 由小到大用質數去除，就不會漏掉任何質因數。
      simple: 不斷把數拆開，直到每一部分都不能再拆。
      hint: 依序試一試 2、3、5、7 等。

  write_prime_product:
    example: Find the prime factorisation of 60
    en:
      title: Write the product of primes
      body: <prime> is prime, so stop. Collect all the primes, using indices for repeats.
      why: Every whole number above $1$ is a product of primes in exactly one way, apart from their order.
      simple: Primes are the building blocks of the number.
      hint: Multiply them together to check.
    zh-Hans:
      title: 写成质数的乘积
      body: <prime> 是质数，不能再分。把所有质因数写在一起，重复的用指数表示。
      why: 不计顺序，每个大于 $1$ 的整数写成质数乘积的方式只有一种。
      simple: 质数就是搭出这个数的积木。
      hint: 把它们乘起来验算。
    zh-Hant:
      title: 寫成質數的乘積
      body: <prime> 是質數，不能再分。把所有質因數寫在一起，重複的用指數表示。
      why: 不計順序，每個大於 $1$ 的整數寫成質數乘積的方式只有一種。
      simple: 質數就是拼出這個數的積木。
      hint: 把它們乘起來驗算。

  prime_number:
    example: Find the prime factorisation of 59
    en:
      title: <number> is prime
      body: No prime up to its square root divides <number>, so it is its own only prime factor.
      why: Factors come in pairs, and one of each pair is no larger than the square root.
      simple: This number cannot be split into smaller whole factors.
      hint: Try dividing by 2, 3, 5, 7 and so on.
    zh-Hans:
      title: <number> 是质数
      body: 不超过它平方根的质数都不能整除 <number>，所以它的质因数只有它自己。
      why: 因数成对出现，每一对中总有一个不超过平方根。
      simple: 这个数不能拆成更小的整数相乘。
      hint: 依次用 2、3、5、7 等去除。
    zh-Hant:
      title: <number> 是質數
      body: 不超過它平方根的質數都不能整除 <number>，所以它的質因數只有它自己。
      why: 因數成對出現，每一對中總有一個不超過平方根。
      simple: 這個數不能拆成更小的整數相乘。
      hint: 依序用 2、3、5、7 等去除。

  split_into_primes:
    example: Find the HCF of 12 and 18
    en:
      title: Factorise <number>
      body: Split <number> into factors that cannot be split any further.
      why: Common factors and common multiples can be read from the prime factors.
      simple: Find the building blocks first, then compare them.
      hint: Start with the smallest prime that divides it.
    zh-Hans:
      title: 分解 <number>
      body: 把 <number> 分解到不能再分为止。
      why: 从质因数可以直接看出公因数和公倍数。
      simple: 先找出各自的积木，再来比较。
      hint: 从能整除它的最小质数开始。
    zh-Hant:
      title: 分解 <number>
      body: 把 <number> 分解到不能再分為止。
      why: 從質因數可以直接看出公因數和公倍數。
      simple: 先找出各自的積木，再來比較。
      hint: 從能整除它的最小質數開始。

  take_highest_powers:
    example: Find the LCM of 12 and 18
    en:
      title: Take the highest power of each factor
      body: Use every factor that appears, with its highest index, and multiply.
      why: A common multiple must contain all the factors of each one, and the lowest contains nothing extra.
      simple: Collect just enough building blocks to make any one of them.
      hint: What is the most times that each factor appears?
    zh-Hans:
      title: 每个因数取最高次方
      body: 出现过的因数都要取，各取最高的次数，再相乘。
      why: 公倍数必须包含每一个数的全部因数，最小的那个没有多余的因数。
      simple: 准备刚好够用的积木，能搭出其中任何一个。
      hint: 每个因数最多出现几次？
    zh-Hant:
      title: 每個因數取最高次方
      body: 出現過的因數都要取，各取最高的次數，再相乘。
      why: 公倍數必須包含每一個數的全部因數，最小的那個沒有多餘的因數。
      simple: 準備剛好夠用的積木，能拼出其中任何一個。
      hint: 每個因數最多出現幾次？

  take_shared_factors:
    example: Find the HCF of 12 and 18
    en:
      title: Multiply the shared factors
      body: Use only the factors that appear in all of them, each with its lowest index.
      why: A common factor can only contain factors that all of them have. If there are none, it is $1$.
      simple: Keep the building blocks that they all have.
      hint: Which factors are in every list?
    zh-Hans:
      title: 把共同的因数相乘
      body: 只取每一个都含有的因数，各取最低的次数。
      why: 公因数只能包含大家都有的因数。如果没有，就是 $1$。
      simple: 只留下大家都有的积木。
      hint: 哪些因数在每一个里面都出现？
    zh-Hant:
      title: 把共同的因數相乘
      body: 只取每一個都含有的因數，各取最低的次數。
      why: 公因數只能包含大家都有的因數。如果沒有，就是 $1$。
      simple: 只留下大家都有的積木。
      hint: 哪些因數在每一個裡面都出現？

  list_multiples:
    example: Find the LCM of 12 and 16 by listing multiples
    en:
      title: List the multiples of <number>
      body: Count up in steps of <number>.
      why: The multiples of a number are that number times $1$, $2$, $3$ and so on.
      simple: Write out its times table.
      hint: Keep adding the same number.
    zh-Hans:
      title: 列出 <number> 的倍数
      body: 每次加 <number>，依次写下去。
      why: 一个数的倍数就是它的 $1$ 倍、$2$ 倍、$3$ 倍等。
      simple: 把它的乘法表写出来。
      hint: 不断加上同一个数。
    zh-Hant:
      title: 列出 <number> 的倍數
      body: 每次加 <number>，依序寫下去。
      why: 一個數的倍數就是它的 $1$ 倍、$2$ 倍、$3$ 倍等。
      simple: 把它的乘法表寫出來。
      hint: 不斷加上同一個數。

  first_shared_multiple:
    example: Find the LCM of 12 and 16 by listing multiples
    en:
      title: Find the first match
      body: <number> is the smallest number in every list.
      why: A number in every list is a common multiple, and the first one is the lowest.
      simple: Look for the first place where the times tables meet.
      hint: Compare the lists from the start.
    zh-Hans:
      title: 找出第一个相同的数
      body: <number> 是各组倍数中都有的最小的数。
      why: 各组中都有的数是公倍数，第一个就是最小公倍数。
      simple: 找出几张乘法表第一次相遇的地方。
      hint: 从头开始比较。
    zh-Hant:
      title: 找出第一個相同的數
      body: <number> 是各組倍數中都有的最小的數。
      why: 各組中都有的數是公倍數，第一個就是最小公倍數。
      simple: 找出幾張乘法表第一次相遇的地方。
      hint: 從頭開始比較。
  attach_whole_part:
    example: Write 2.75 as a mixed number
    en:
      title: Write as a mixed number
      body: Put the whole number <whole> in front of <fraction>.
      why: A mixed number is a whole number plus a fraction, written without the plus sign.
      simple: The part before the decimal point stays as it is. Only the part after it becomes a fraction.
      hint: Which part of the decimal is already a whole number?
    zh-Hans:
      title: 写成带分数
      body: 把整数部分 <whole> 写在 <fraction> 前面。
      why: 带分数是整数与真分数的和，只是省略了加号。
      simple: 小数点前面的部分不变，只把后面的部分化成分数。
      hint: 这个小数的整数部分是多少？
    zh-Hant:
      title: 寫成帶分數
      body: 把整數部分 <whole> 寫在 <fraction> 前面。
      why: 帶分數是整數與真分數的和，只是省略了加號。
      simple: 小數點前面的部分不變，只把後面的部分化成分數。
      hint: 這個小數的整數部分是多少？
