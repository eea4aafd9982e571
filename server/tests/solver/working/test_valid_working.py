"""Valid working as students write it. Each case is the question, then the lines, split by " ¦ "."""

import pytest

from stepwell.locales import Locale
from stepwell.solver.working.api import check_working

LINEAR_EQUATIONS = r"""
Solve 2x+5=7 ¦ 2x+5=7 ¦ 2x=2 ¦ x=1
2x+5=7 ¦ 7=2x+5 ¦ 2=2x ¦ 1=x
2x+5=7 ¦ 1
2x+5=7 ¦ 2X = 7 − 5 = 2 ¦ X = 2/2 ¦ = 1
2x+5=7 ¦ = 2x = 2 ¦ = x = 1
2x+5=7 ¦ 2x+5=7 ⇒ 2x=2 => x=1
2x+5=7 ¦ so 2x = 2 ¦  ¦ ∴ x = 1.
2x+5=7 ¦ 1. 2x = 2 ¦ 2) x = 1
2x+5=7 ¦ Step 1: Subtract 5 from both sides: 2x=2 ¦ Divide both sides by 2 ¦ Answer: x = 1
2x+5=7 ¦ 2x = 2 (subtract 5) ¦ x = 1 (divide by 2)
2x+5=7 ¦ 2x = 2 (-5) ¦ x = 1 (÷2)
2x+5=7 ¦ 2x+5=7 | -5 ¦ 2x=2 | :2 ¦ x=1
2x+5=7 ¦ -5 -5 ¦ 2x = 2 ¦ ÷2 ¦ x = 1
2x+5=7 ¦ x = 1 ¦ Check: 2(1) + 5 = 7 ✓
2x+5=7 ¦ x = 1 ¦ LHS = 2×1+5 = 7 = RHS
2x+5=7 ¦ x = 1 ¦ 2(1)+5=7 ¦ 7=7
解方程：２ｘ＋５＝７ ¦ 解：移项，得２ｘ＝７－５ ¦ 合并同类项，得 2x=2 ¦ 系数化为1，得 x=1。
解方程 2x+5=7 ¦ 两边减5得2x=2 ¦ x=1 ¦ 检验：把x=1代入原方程，左边=2×1+5=7，右边=7，左边=右边
3(x+2)=2x+11 ¦ 3(x+2) = 3x+6 ¦ 3x+6=2x+11 ¦ x=5
x/2+x/3=5 ¦ LCD = 6 ¦ 6(x/2+x/3)=6×5 ¦ 3x+2x=30 ¦ x=6
x/2+x/3=5 ¦ $\frac{5x}{6} = 5$ ¦ \therefore \boxed{x = 6}
3x=7 ¦ x = 7/3 = 2 1/3
3x=7 ¦ x = 2.33
3x=7 ¦ x = 7/3 ≈ 2.3
3x=2 ¦ x = 0.666...
4x=1 ¦ x = 0.3 (1 d.p.)
0.3x+0.5=1.7 ¦ 3x+5=17 ¦ x=4
2(x+1)=2x+5 ¦ 2x+2=2x+5 ¦ 2=5 ¦ no solution
2(x+1)=2x+2 ¦ 2x+2=2x+2 ¦ 0=0 ¦ all real numbers
2x+5=7 ¦ 2x = 2 = x = 1
2x+5=7 ¦ 答：x 的值为 1
x:3=4:6 ¦ 6x=12 ¦ x=2
Solve 5a-3=12 ¦ 5a=15 ¦ a=3
4x-7=13 ¦ Get x on its own ¦ First I add 7 to each side ¦ 4x=20 ¦ Finally x=5
2(x-3)=10 ¦ 2x-6=10 Distributive Property ¦ x=8 (÷ by 2)
2x+3=11 ¦ 根据等式的性质，2x=8 ¦ 从而x=4 ¦ A：x=4
3x+1=3x+5 ¦ 3x+5=3x+1 ¦ no solution
2(x+1)=2x+5 ¦ 2(x+1)=2x+2 ¦ 2x+2=2x+5 ¦ no solution
3x+4=19 ¦ x = 19 - 4 / 3 ¦ x = 5
2x+6=2x+8 ¦ 3=4 ¦ contradiction
2x+2=2x+6 ¦ 0=2 ¦ 矛盾 ¦ 故无解
2x+6=2x+9 ¦ 9-6=3 ¦ 0=3 ¦ no solution
x/2+1=x/2+1/3 ¦ 6=2 ¦ no solution
2(x+1)=2x+2 ¦ x can be anything
x+3=0 ¦ x = negative 3
x+8=3 ¦ x等于负5
2x=1 ¦ x = 1 over 2
5x=10 ¦ so x must be 2 ¦ done
3x=15 ¦ the number before x must be 1 ¦ x=5
3x=15 ¦ the coefficient of x is 3 ¦ x=5
3x+4=19 ¦ 19 minus 4 is 15 ¦ 15 divided by 3 is 5 ¦ x=5
3x+4=19 ¦ first get rid of the 4 ¦ 3x=15 ¦ now share by 3 ¦ x=5
3x+4=19 ¦ 3x=15 (took away 4) ¦ x=5（除以3）
3x+4=19 ¦ 3x=15 -4 from both sides ¦ x=5
"""
QUADRATIC_EQUATIONS = r"""
x^2-5x+6=0 ¦ (x-2)(x-3)=0 ¦ x = 2 or x = 3
x^2-5x+6=0 ¦ (x-2)(x-3) ¦ x = 2, 3
x^2-5x+6=0 ¦ x₁ = 2, x₂ = 3
x^2-5x+6=0 ¦ x1=2 x2=3
x^2-5x+6=0 ¦ x-2=0或x-3=0 ¦ ∴x＝2 或 3
x^2-5x+6=0 ¦ (x-2)(x-3)=0 ¦ x-2=0 ¦ x=2 ¦ x-3=0 ¦ x=3
x^2-5x+6=0 ¦ either x-2=0 ¦ or x-3=0 ¦ x=2 and x=3
x^2-5x+6=0 ¦ x-2=0 → x=2 ¦ x-3=0 → x=3
x^2-5x+6=0 ¦ sum = -5, product = 6 ¦ x ∈ {2, 3}
x^2-5x+6=0 ¦ x = 2 \text{ or } x = 3 ¦ when x = 2: 4 - 10 + 6 = 0
x^2-x-6=0 ¦ x-3=0   x+2=0 ¦ x=3   x=-2
x^2-x-6=0 ¦ x^2-x-6 ¦ = (x-3)(x+2) ¦ x=3 or x=-2
x^2-x-6=0 ¦ ∵a=1,b=-1,c=-6 ¦ ∴Δ=25＞0 ¦ 方程有两个不相等的实数根 ¦ x=(-b±√Δ)/2a ¦ x₁=3,x₂=-2
x^2-101x+100=0 ¦ x=1,100
x^2=3x ¦ x(x-3)=0 ¦ x=0 or x-3=0 ¦ x=3
x^2=9 ¦ x = ±√9 ¦ x = ±3
x^2=9 ¦ |x| = 3 ¦ x = 3 ¦ x = -3
x^2=9 ¦ x = +-3
x^2=9 ¦ x=正负3
(x+2)^2=9 ¦ 所以方程式的兩根為1和-5
x^2-6x+9=0 ¦ (x-3)²=0 ¦ x₁=x₂=3
x^2-2x-3=0 ¦ a = 1, b = −2, c = −3 ¦ Δ = b²−4ac = 4+12 = 16 > 0 ¦ x = (2±4)/2 = 3 or −1
x^2-2x-3=0 ¦ x = (-b ± √(b²-4ac))/(2a) ¦ x = (2 ± √(4+12))/2(1) ¦ = (2±4)/2 ¦ x=3, x=-1
x^2-2x-3=0 ¦ b^2-4ac = (-2)^2-4(1)(-3) ¦ = 16 ¦ x = (2+4)/2 = 3 ¦ x = (2-4)/2 = -1
x^2-2x-3=0 ¦ D = 16 ¦ √D = 4 ¦ x_{1,2} = \frac{2 \pm \sqrt{16}}{2} ¦ x_1 = 3; x_2 = -1
2x^2-5x+2=0 ¦ x = (5±√9)/2×2 ¦ x = 2 or x = 0.5
x^2-2x-1=0 ¦ (x-1)^2=2 ¦ x-1=±√2 ¦ x=1±√2 ¦ x≈2.41 or x≈-0.41
x^2-2x-1=0 ¦ x = (2±2.83)/2 ¦ x = 2.415 or x = -0.415
x^2-2x-1=0 ¦ x = 2.41, -0.41 (2 d.p.)
x^2+x+1=0 ¦ △=1-4=-3<0 ¦ 原方程没有实数根
p^2=5p+9 ¦ p = 5/2 ± √61/2
x^2+4=0 ¦ x^2=-4 ¦ No real solutions
x^4-5x^2+4=0 ¦ Let u = x^2 ¦ u^2-5u+4=0 ¦ u=1 or u=4 ¦ x=±1, x=±2
x^4-3x^2-4=0 ¦ 设 x²=t ¦ (t-4)(t+1)=0 ¦ t=4 或 t=-1（舍去） ¦ x=±2
x^3-2x^2+x-2=0 ¦ (x^2+1)(x-2)=0 ¦ x-2=0 ¦ x^2+1=0 ¦ no real roots ¦ x=2
x^2-4x+1=0 ¦ x = 4 ± √12 / 2 ¦ x = 2 ± √3
x^2+2x+5=0 ¦ x=(-2±√(-16))/2 ¦ x=-1±2i
x^4+5x^2+4=0 ¦ (x^2+1)(x^2+4)=0 ¦ x^2=-1 ¦ x^2=-4 ¦ no real solutions
"""
OTHER_EQUATIONS = r"""
sqrt(x+2)=x ¦ x+2=x^2 ¦ (x-2)(x+1)=0 ¦ x=2 or x=-1 ¦ x=2
sqrt(x+2)=x ¦ Square both sides: x+2=x^2 ¦ x=2 or x=-1 (rejected)
sqrt(x+2)=x ¦ x≥0 ¦ x²-x-2=0 ¦ x₁=2，x₂=-1（不合题意，舍去）
sqrt(x+2)=x ¦ x²-x-2=0 ¦ x=2 或 -1（不合）
sqrt(x+2)=x ¦ x²-x-2=0 ¦ x=2, x=-1 ¦ x = -1 is extraneous
sqrt(x+2)=x ¦ x²-x-2=0 ¦ x=2, x=-1 ¦ reject x = -1 ¦ so x = 2 is the only solution
sqrt(x+2)=x ¦ x²-x-2=0 ¦ x=2, x=-1 ¦ x=2: √4 = 2 ✓ ¦ x=-1: √1 ≠ -1 ¦ x=2
sqrt(x+2)=x ¦ x²-x-2=0 ¦ x=2, x=-1 ¦ 经检验，x=-1是增根，舍去 ¦ 所以原方程的解是x=2
sqrt(x+7)+5=x ¦ x+7=x^2-10x+25 ¦ x=9 ¦ x=2 (not a solution)
sqrt(x+5)-sqrt(x)=1 ¦ x+5=1+2sqrt(x)+x ¦ sqrt(x)=2 ¦ x=4
sqrt(x-1)=x-7 ¦ x^2-15x+50=0 ¦ x=5 或 x=10（5 不合）
sqrt(x-1)=x-7 ¦ x^2-15x+50=0 ¦ x=10 (reject 5)
sqrt(x-1)=x-7 ¦ x=5 or x=10 ¦ x=5 does not work
sqrt(2x^2-16)=x ¦ x^2=16 ¦ x=±4（负值舍去）
sqrt(2x^2-16)=x ¦ x^2=16 ¦ x=4 (reject the negative root)
sqrt(x-1)=3 ¦ x=10 (not extraneous)
sqrt(x+2)=x ¦ x=2 or x=-1 ¦ x can't be negative so x=2
|x+1|-|x-2|=5 ¦ -x-1+x-2=5 ¦ -3=5 ¦ when x>2 ¦ 3=5 ¦ no solution
|x-1|=|x+3| ¦ x-1=x+3 ¦ -1=3 ¦ x-1=-x-3 ¦ x=-1
x-1=2 ¦ (x-1)^2=4 ¦ x=3 or x=-1 ¦ x=3
2/(x-1)=1 ¦ x ≠ 1 ¦ 2=x-1 ¦ x=3
x^2/(x-1)=1/(x-1) ¦ x^2=1 (x≠1) ¦ x=±1 ¦ x=-1
x/(x-2)=2/(x-2)+3 ¦ x=2+3(x-2), x≠2 ¦ x=2 ¦ but x ≠ 2 ¦ no solution
|2x-1|=5 ¦ 2x-1=5 ¦ x=3 ¦ 2x-1=-5 ¦ x=-2
|x-1|=2x+4 ¦ Case 1: x ≥ 1 ¦ x-1=2x+4 ¦ x=-5 (reject) ¦ Case 2: x < 1 ¦ 1-x=2x+4 ¦ x=-1
|x-1|=2x+4 ¦ 1-x=2x+4 ¦ x=-1 ¦ x-1=2x+4 ¦ x=-5 (reject)
2^(x+1)=16 ¦ 2^(x+1)=2^4 ¦ x+1=4 ¦ x=3
3^x=20 ¦ x ln 3 = ln 20 ¦ x = ln(20)/ln(3) ¦ x ≈ 2.727
ln(x)=9 ¦ x=e^9
(2^x+1)^2=4^x+9 ¦ 2×2^x=8 ¦ x=2
log(x)+log(x-3)=1 ¦ log(x(x-3))=1 ¦ x^2-3x=10 ¦ x=5 or x=-2 ¦ since x>3, x=5
log(x)+log(x+3)=1 ¦ x=2, x=-5 ¦ log(-5) is undefined ¦ x=2
|4-x|=7 ¦ Positive case: 4-x=7, so x=-3 ¦ Negative case: 4-x=-7, i.e. x=11
2^(x+1)=16 ¦ 2^x+1=2^4 ¦ x+1=4 ¦ x=3
"""
INEQUALITIES = r"""
3-2x>7 ¦ -2x>4 ¦ x<-2
3-2x>7 ¦ 3-7>2x ¦ -2>x ¦ (-∞, -2)
3-2x>=7 ¦ -2x \geq 4 ¦ x <= 4/-2 = -2 ¦ {x | x ≤ -2}
3x>1 ¦ x>0.33
5x≥15 ¦ x is 3 or more
-4x>12 ¦ x<-3（同除以負數要變號）
-3<2x+1≤7 ¦ -4<2x≤6 ¦ -2<x≤3 ¦ x ∈ (-2, 3]
-3<2x+1≤7 ¦ -3<2x+1 ¦ x>-2 ¦ 2x+1≤7 ¦ x≤3 ¦ 3≥x>-2
-3<2x+1≤7 ¦ 2x>-4 且 2x≤6 ¦ x>-2, x≤3
x+1<0 or 2x>6 ¦ x<-1 ¦ x>3 ¦ (-∞,-1) U (3,∞)
|x-1|<3 ¦ x-1<3 ¦ x<4 ¦ x-1>-3 ¦ x>-2 ¦ -2<x<4
|x-1|≥3 ¦ x-1≥3 or x-1≤-3 ¦ x≥4, x≤-2
x^2-5x+6>0 ¦ (x-2)(x-3)=0 ¦ critical values: x=2, 3 ¦ test x=0: 6>0 ¦ x<2 or x>3
x^2-5x+6>0 ¦ x-2>0 and x-3>0 ¦ x>3 ¦ x-2<0 and x-3<0 ¦ x<2
(x-1)/(x+2)≥0 ¦ x≠-2 ¦ (x-1)(x+2)≥0 ¦ x<-2 或 x≥1
x+3>x+5 ¦ 3>5 ¦ 无解
3x+2>11 ¦ x is greater than 3 ¦ Interval notation: (3, ∞)
x^2+3x-10<0 ¦ roots are -5 and 2 ¦ from the sketch, -5 < x < 2
x+1<x+3<x+7 ¦ x+1<x+3 ¦ x+3<x+7 ¦ all real numbers
√(x-1)<3 ¦ x≥1 ¦ x-1<9 ¦ x<10
-x≥-8 ¦ 系数化为1（不等号方向改变），得x≤8
"""
EXPRESSIONS = r"""
2+3×4 ¦ = 2+12 ¦ = 14
2+3×4 ¦ 3 x 4 = 12 ¦ 2+12 = 14
2+3×4 ¦ 2+3×4 = 2+12 = 14
1.2×0.3 ¦ 12×3 ¦ =36 ¦ 0.36
Write -3/8 as a decimal ¦ 3÷8 ¦ -0.375
23×14 ¦ 20×14=280 ¦ 3×14=42 ¦ 280+42=322
计算 1/2+1/3 ¦ 解：原式=3/6+2/6 ¦ ＝5/6
1/2+1/3 ¦ 1/2=3/6, 1/3=2/6 ¦ 5/6 ¦ ≈ 0.83
2 1/2 ÷ 3/4 ¦ \frac{5}{2} \times \frac{4}{3} ¦ 20/6 ¦ 3⅓
Simplify sqrt(18) ¦ √9×√2 ¦ 3√2 ¦ = 3×1.41 ¦ = 4.23
Simplify 3(x+2)-2(x-1) ¦ 3x+6-2x+2 ¦ 8+x
Simplify 3(x+2)-2(x-1) ¦ 3(x+2)=3x+6 ¦ -2(x-1)=-2x+2 ¦ Answer = x+8
Expand (x+3)^2 ¦ (x+3)(x+3) ¦ x(x)+3x+3x+9 ¦ x²+6x+9
Factorise 2x^2+7x+3 ¦ 2×3=6 ¦ 6+1=7 ¦ 2x^2+6x+x+3 ¦ 2x(x+3)+1(x+3) ¦ (x+3)(2x+1)
Simplify (x^2-1)/(x-1) ¦ = ((x+1)(x-1))/(x-1) ¦ = x+1, x ≠ 1
Simplify (6x)/(4x^2) ¦ 3/2x
Simplify (a^2 b)^3 ¦ a^(2×3) b^3 ¦ a⁶b³
Evaluate 3x^2-1 when x=-2 ¦ x = -2 ¦ 3x^2-1 = 3(-2)^2-1 ¦ = 11
(3-2i)(3+2i) ¦ 9-4i^2 ¦ 13
2/3+1/4 ¦ common denominator 12 ¦ 8/12+3/12=11/12
1/2+2/5 ¦ 1×5/2×5 + 2×2/5×2 ¦ 5+4/10 ¦ 9/10
2/3+1/4 ¦ each denominator must become 12 ¦ 11/12
2+3×4 ¦ 先乘除後加減 ¦ =2+12 ¦ =14
2/3×4/5 ¦ the denominator is 15 ¦ 8/15
Simplify 2a*b*c*3 ¦ = 6 abc
3/2+2/3 ¦ =13/6 ¦ =2又1/6
Expand (x+2)(x+5) ¦ FOIL ¦ F: x² ¦ O: 5x ¦ I: 2x ¦ L: 10 ¦ x2+7x+10
Simplify √48 ¦ root 16 × root 3 ¦ 4 root 3
1/(x+1)+1/(x-1) ¦ 2x/(x+1)(x-1)
Find 15% of 80 ¦ 10% = 8 ¦ 5% = 4 ¦ 15% = 12
求80的25% ¦ 25%=0.25 ¦ 80×0.25=20
Increase £60 by 20% ¦ 20% of 60 = 12 ¦ 60 + 12 = £72
"""
UNFINISHED = r"""
2x+5=7 ¦ 2x+5=7
2x+5=7 ¦ 2x=2
4x=6 ¦ x=6/4
x^2-2x-3=0 ¦ x=1 (plus or minus 2)
x^2-5x+6=0 ¦ (x-2)(x-3)=0 ¦ x-2=0
sqrt(x+2)=x ¦ x+2=x^2 ¦ x=2 or x=-1
-3<2x+1≤7 ¦ 2x+1≤7 ¦ x≤3
x^2-5x+6>0 ¦ x=2 or x=3
2+3×4 ¦ 3×4=12
1/4+1/4 ¦ 2/4
Expand (x+3)^2 ¦ x^2+3x+3x+9
Factorise 2x^2-18 ¦ 2(x^2-9)
"""


def list_cases(*tables):
    return [row for table in tables for row in table.strip().splitlines()]


def check_case(case):
    text, *lines = case.split(" ¦ ")
    check = check_working(text, lines, Locale.EN)
    return check.status, check.first_error_index, check.unsupported_index, check.is_finished


@pytest.mark.parametrize(
    "case",
    list_cases(LINEAR_EQUATIONS, QUADRATIC_EQUATIONS, OTHER_EQUATIONS, INEQUALITIES, EXPRESSIONS),
)
def test_valid_working_is_correct_and_finished(case):
    assert check_case(case) == ("correct", None, None, True)


@pytest.mark.parametrize("case", list_cases(UNFINISHED))
def test_valid_working_without_a_final_answer_is_unfinished(case):
    assert check_case(case) == ("correct", None, None, False)
