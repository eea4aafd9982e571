noun: [
  monomial, monomials, binomial, binomials, trinomial, trinomials,
  polynomial, polynomials, conjugate, conjugates, rational, radical, radicals, surd, surds,
  square roots, cube roots, higher roots, complex fraction, complex fractions, complex rational,
  logarithm, logarithms, exponents, indices, like terms, operation, operations,
  property, properties, law, laws, rule, rules, pattern, patterns, definition,
  property of, properties of, laws of, rules of, definition of,
  多项式, 多項式, 单项式, 單項式, 整式, 分式, 根式, 二次根式, 对数, 對數,
]

filler: [
  pair, pairs, set, several, either, choose, variable expression, numerical,
  mixed practice, translate, phrase, phrases, model, draw a picture, completely, fully,
  math notation, absolute value expression, percent problem, percent problems,
  write down, diagram, illustrate, fraction circles, fraction bar, counters,
  as far as possible, as much as possible, 运算, 運算,
  # Laws and methods that the steps follow, or that do not affect the answer
  order of operations, bodmas, bidmas, pemdas, commutative, associative, distributive,
  identities, inverses and zero, properties of zero, index laws, exponent rules,
  grid method, box method, area model, column method, long multiplication,
  special product, special products, binomial squares, product of conjugates,
  product of complex conjugates, pascal's triangle, binomial theorem,
  product property, quotient property, power property, product to a power, quotient to a power,
  quotient to a negative exponent, zero exponent, negative exponent, by writing it as division,
  simplest radical form, simplified radical form,
  surd form, check by adding, check by multiplying, so that absolute values are not needed,
  do not convert any improper fractions to mixed numbers, if the trinomial cannot be factored,
  if it cannot be factored, answer prime, write prime,
  脱式, 简便, 簡便, 方法, 竖式, 直式, 列竖式, 口算, 乘法公式, 分配律, 指數律, 平方差公式, 完全平方公式,
]

simplify: [
  combine, combining, collect, collecting, rationalize, rationalise, rationalizing,
  rationalising, rationalize the denominator, rationalise the denominator,
  rationalizing the denominator, rationalising the denominator, single fraction,
  positive exponents, positive indices, only positive exponents, without negative exponents,
  合并同类项, 合併同類項, 分母有理化, 有理化分母, 有理化,
]
expand: [
  expand, expanding, expansion, multiply out, distribute, expand the brackets, expand the bracket,
  multiply out the brackets, remove the brackets, remove the parentheses, sum of logarithms,
  difference of logarithms, sum or difference of logarithms, 展开, 展開, 乘开, 乘開, 去括号, 去括號,
]

add: [add, sum, 之和, 的和]
subtract: [subtract]
difference: [difference, 差]
multiply: [
  multiply, product, square each binomial, square the binomial, square the following binomial,
  积, 積, 乘积, 乘積,
]
divide: [divide, quotient, long division, 商]
more_than: [more than]
less_than: [less than]
plus: [plus, increased by, added to, 加, 加上]
minus: [minus, decreased by, take away, 减, 減, 减去, 減去]
times: [times, multiplied by, 乘, 乘以]
divided_by: [divided by, 除以]
power_of: [to the power, to the power of, raised to the power of, 次方]
squared: [squared, the square of, 平方]
cubed: [cubed, the cube of, 立方]
# 平方根 is absent: it means both roots.
square_root: [square root of, 算术平方根]
cube_root: [cube root of, 立方根]
reciprocal: [reciprocal, multiplicative inverse, 倒数, 倒數]
additive_inverse: [additive inverse, opposite of, 相反数, 相反數]

fraction: [improper fraction, improper fractions, 假分数, 假分數]
decimal: [ordinary number]
scientific_notation: [
  scientific notation, standard index form, 科学记数法, 科学计数法, 科學記號, 科學記數法,
]
standard_form: [standard form]
radical_form: [as a radical, radical form, 根式形式]
index_form: [
  single power, index form, with a rational exponent, with a fractional exponent,
  分数指数幂, 分數指數, 指数形式, 指數形式,
]
absolute_value: [absolute value of, 绝对值, 絕對值]
absolute_signs: [absolute values, absolute value signs]
assume_positive: [
  assume all variables are positive, assume that all variables are positive,
  assume all variables are greater than or equal to zero, assume all variables are nonnegative,
  assume all variables represent positive real numbers,
]
complex_numbers: [complex number, complex numbers, in terms of i]
integers: [integers, whole numbers]
substitute: [substitute, 代入]
function: [function, functions, 函数, 函數]
composition: [composition, compositions, composite function, 复合函数, 合成函數]

logarithm_laws: [
  properties of logarithms, laws of logarithms, laws of logs, product property of logarithms,
  quotient property of logarithms, power property of logarithms,
]
condense: [condense, single logarithm]

factor: [
  factor, factorise, factorize, factored, factorised, factorized, factoring, factorising,
  factorizing, factorisation, factorization, grouping, ac method,
  difference of squares, differences of squares, difference of two squares, perfect square trinomial,
  perfect square trinomials, sums and differences of cubes, sum of cubes, difference of cubes,
  sum or difference of cubes, 因式分解, 因式分解法, 分解因式,
  分组分解法, 分組分解,
]
trial_and_error: [trial and error, undo foil, 十字相乘, 十字相乘法, 十字交乘, 十字交乘法]
foil: [foil]
vertical_method: [vertical method, 竖式乘法, 直式乘法]
lcd_method: [by using the lcd, using the lcd, lcd method, 同乘最简公分母, 同乘最低公分母]
general_form: [of the form]
common_factor: [
  greatest common factor, highest common factor, greatest common divisor, gcf, hcf, gcd,
  最大公因数, 最大公因數, 最大公约数, 最大公約數, 最高公因式,
]
extract_factor: [factor out, take out, 提公因式, 提取公因式, 提出公因式, 提公因式法]
common_multiple: [least common multiple, lowest common multiple, lcm, 最小公倍数, 最小公倍數]
common_denominator: [
  least common denominator, lowest common denominator, lcd, 最简公分母, 最小公分母,
]
list_multiples: [multiples method, listing multiples]
prime_factors: [
  prime factorization, prime factorisation, prime factors, product of prime factors,
  product of its prime factors, product of primes, factor tree, ladder method,
  分解质因数, 质因数分解, 質因數分解, 標準分解式,
]
