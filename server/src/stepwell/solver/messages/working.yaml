# Hints for checked working, named after `ErrorKind` and `Progress`.
phrases:
  does_not_follow:
    en: Compare it with the line before. Try that step again, changing one thing at a time.
    zh-Hans: 和上一行对照一下。重做这一步，每次只改变一处。
    zh-Hant: 和上一行對照一下。重做這一步，每次只改變一處。
  sign_lost:
    en: Look at the term you moved to the other side. What should happen to its sign?
    zh-Hans: 看看你移到另一边的那一项。它的符号应该怎样变？
    zh-Hant: 看看你移到另一邊的那一項。它的正負號應該怎麼變？
  bracket_partly_multiplied:
    en: Whatever is in front of a bracket, including a minus sign, multiplies every term inside. Which term was missed?
    zh-Hans: 括号前的因式（包括负号）要乘括号里的每一项。哪一项漏乘了？
    zh-Hant: 括號前的因式（包括負號）要乘以括號裡的每一項。哪一項漏乘了？
  inequality_not_reversed:
    en: Check which way the sign points. It turns round when you multiply or divide by a negative number, or swap the sides.
    zh-Hans: 检查不等号的方向。两边同乘或同除以负数，或者左右交换时，方向要改变。
    zh-Hant: 檢查不等號的方向。兩邊同乘或同除以負數，或是左右交換時，方向要改變。
  square_of_sum:
    en: $(a + b)^2$ means $(a + b)(a + b)$. Multiply it out in full. Which term is missing from yours?
    zh-Hans: $(a + b)^2$ 就是 $(a + b)(a + b)$。把它完整展开，看看你少了哪一项？
    zh-Hant: $(a + b)^2$ 就是 $(a + b)(a + b)$。把它完整展開，看看你少了哪一項？
  denominators_added:
    en: Fractions need the same denominator first. Then only the numerators are added or subtracted.
    zh-Hans: 分数相加减要先通分，然后分母不变，只把分子相加减。
    zh-Hant: 分數相加減要先通分，然後分母不變，只把分子相加減。
  root_lost_by_division:
    en: You divided by something that could be $0$. Move everything to one side and factorise instead.
    zh-Hans: 你除以的式子可能等于 $0$。试着把各项移到一边，再分解因式。
    zh-Hant: 你除以的式子可能等於 $0$。試著把各項移到一邊，再因式分解。
  solution_missing:
    en: Another value also fits the question. Have you kept every case, both positive and negative?
    zh-Hans: 还有别的值也符合题目。正、负各种情况都考虑到了吗？
    zh-Hant: 還有別的值也符合題目。正、負各種情況都考慮到了嗎？
  extraneous_solution:
    en: Your answer includes a value that does not fit. Put it back into the original question to find which.
    zh-Hans: 答案中有不符合原题的值。代回原题检验，把它找出来。
    zh-Hant: 答案中有不符合原題的值。代回原題檢驗，把它找出來。
  arithmetic:
    en: One number in this line is off. Work it out again from the line before.
    zh-Hans: 这一行有一个数不对。根据上一行再算一次。
    zh-Hant: 這一行有一個數不對。根據上一行再算一次。
  unsimplified:
    en: Keep going until there is nothing left to work out, collect or cancel.
    zh-Hans: 继续做，直到不能再计算、合并或约分为止。
    zh-Hant: 繼續做，直到不能再計算、合併或約分為止。
  unfactorized:
    en: Keep going until it is a product and no factor can be split further.
    zh-Hans: 继续做，直到写成乘积，并且每个因式都不能再分解。
    zh-Hant: 繼續做，直到寫成乘積，而且每個因式都不能再分解。
  unsolved:
    en: Keep going until the letter is on its own and the numbers are as simple as they can be.
    zh-Hans: 继续做，直到未知数单独在一边，并把结果化到最简。
    zh-Hant: 繼續做，直到未知數單獨在一邊，並把結果化到最簡。
  roots_unchecked:
    en: Put each value back into the original question. Does every one of them work?
    zh-Hans: 把每个值代回原题检验。它们都成立吗？
    zh-Hant: 把每個值代回原題檢驗。它們都成立嗎？
