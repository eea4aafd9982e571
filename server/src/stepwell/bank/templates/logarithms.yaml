evaluate:
  task: calculate
  difficulty: 1
  parameters: {b: 2..6, n: 2..6}
  require: [b^n < 260, b^n > 4]
  math: log_<b>(<b^n>)
  answer: <n>

find-the-argument:
  task: solve
  difficulty: 1
  parameters: {b: 2..7, n: 2..5}
  require: [b^n < 350]
  math: log_<b>(x) = <n>
  type: choice
  answer: <b^n>
  mistakes:
    - <b*n> # Multiplies the base by the logarithm.
    - <n^b> # Swaps the base and the exponent.
    - <b+n> # Adds the base to both sides.

logarithm-of-a-fraction:
  task: calculate
  difficulty: 2
  parameters: {b: 2..5, n: 2..5}
  require: [b^n < 130]
  math: log_<b>(1/<b^n>)
  answer: -<n>

subtraction-law:
  task: calculate
  difficulty: 2
  parameters: {b: [2, 3, 5], n: 2..4, k: 2..7}
  require: [b^n < 82]
  coprime: [b:k]
  math: log_<b>(<k*b^n>) - log_<b>(<k>)
  answer: <n>

linear-argument:
  task: solve
  difficulty: 2
  parameters: {b: 2..5, n: 2..4, a: 2..5, x: 2..15, c: b^n - a*x}
  require: [c ≠ 0, c^2 < 100]
  math: log_<b>(<a>x + <c>) = <n>
  answer: <x>

sound-level:
  task: substitute
  difficulty: 2
  parameters: {n: 2..9}
  prompt:
    en: A sound that is $r$ times as intense as the quietest sound we can hear has a level of $10\log_{10} r$ decibels. Find the level in dB when $r = 10^{<n>}$.
    zh-Hans: 若某声音的强度是人耳能听到的最弱声音的 $r$ 倍，则它的声强级是 $10\log_{10} r$ 分贝。当 $r = 10^{<n>}$ 时，声强级是多少分贝（dB）？
    zh-Hant: 若某聲音的強度是人耳能聽到的最弱聲音的 $r$ 倍，則它的音量是 $10\log_{10} r$ 分貝。當 $r = 10^{<n>}$ 時，音量是多少分貝（dB）？
  setup:
    en: Use the formula for the level, with $r = <10^n>$. The logarithm has base $10$.
    zh-Hans: 使用题目中的公式，其中 $r = <10^n>$，对数的底数是 $10$。
    zh-Hant: 使用題目中的公式，其中 $r = <10^n>$，對數的底數是 $10$。
  math: 10 log(r), r = <10^n>
  answer: <10*n>
  unit: dB

sum-of-logarithms:
  task: solve
  difficulty: 3
  parameters: {b: 2..4, m: [0, 1, 2], n: 1..4}
  require: [m < n, b^(m + n) < 82, m + n > 1]
  math: log_<b>(x) + log_<b>(x - <b^n-b^m>) = <m+n>
  answer: <b^n>
