phrases:
  same_decimal:
    en: We worked out the question and the answer as decimals, and they agree.
    zh-Hans: 把题目和答案分别算成小数，结果一致。
    zh-Hant: 把題目和答案分別算成小數，結果一致。
  recalculated:
    en: We calculated the question again, separately from these steps, and got the same value.
    zh-Hans: 另外把题目独立计算一次，得到相同的值。
    zh-Hant: 另外把題目獨立計算一次，得到相同的值。
  inverse_operation:
    en: Working backwards from the answer gives the number in the question.
    zh-Hans: 从答案倒着算回去，正好得到题目中的数。
    zh-Hant: 從答案倒著算回去，正好得到題目中的數。
  same_value:
    en: The question and the answer have the same value when <assignments>, and at the other values we tried.
    zh-Hans: 当 <assignments> 时，题目和答案的值相同，代入其他几组值也一样。
    zh-Hant: 當 <assignments> 時，題目和答案的值相同，代入其他幾組值也一樣。
  multiplied_out:
    en: Multiplying out the factors gives the original expression.
    zh-Hans: 把因式乘开，正好得到原式。
    zh-Hant: 把因式乘開，正好得到原式。
  irreducible:
    en: A separate, complete search found no factors with integer coefficients.
    zh-Hans: 另外做了一次完整的查找，没有找到整系数的因式。
    zh-Hant: 另外做了一次完整的搜尋，沒有找到整係數的因式。
  coprime_quotients:
    en: Every division is exact, and the results have no common factor left.
    zh-Hans: 每个除法都能整除，而且所得的商没有公因数。
    zh-Hant: 每個除法都能整除，而且所得的商沒有公因數。
  zero_divisor:
    en: A separate calculation of the question also divides by zero.
    zh-Hans: 重新计算题目，同样遇到除数为零。
    zh-Hant: 重新計算題目，同樣遇到除數為零。
  no_real_value:
    en: A separate calculation of the question also gives no real value.
    zh-Hans: 重新计算题目，同样得不到实数。
    zh-Hant: 重新計算題目，同樣得不到實數。
  undefined:
    en: Undefined
    zh-Hans: 无意义
    zh-Hant: 無意義
  not_real:
    en: Not a real number
    zh-Hans: 不是实数
    zh-Hant: 不是實數
  prime:
    en: Prime (it does not factorise)
    zh-Hans: 不能分解因式
    zh-Hant: 不能因式分解
