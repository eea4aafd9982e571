has: [has, having, whose, measures, measuring, 有, 一个, 一個, 这个, 這個, 它, 其, 此, 分别, 分別]

is: [取]

right_triangle: [
  right triangle, right angled triangle, right angle triangle, pythagoras, pythagoras theorem,
  pythagoras's theorem, pythagorean theorem, pythagoras theorem to, pythagorean theorem to,
  直角三角形, 一直角三角形, 直角三角形中, 在直角三角形中, 勾股定理, 畢氏定理, rt△, 在rt△,
  直角△, 在直角△,
]
triangle: [triangle, 三角形, 一三角形, △, 在△, 在三角形]
right_angle: [right angle, right angled, 直角]
rectangle: [rectangle, 长方形, 長方形, 矩形, 一長方形]
square: [square, 正方形, 一正方形]
circle: [circle, 圆, 圓, 圆形, 圓形, 一圓]
parallelogram: [parallelogram, 平行四边形, 平行四邊形]
trapezium: [trapezium, trapezoid, 梯形]

area: [area, 面积, 面積]
perimeter: [perimeter, circumference, 周长, 周長]
length: [length, 长, 長, 长度, 長度]
width: [width, breadth, 宽, 寬]
side: [
  side, sides, side length, side lengths, side of length, sides of length, length of the side,
  one side, other side, third side, missing side, length of the other side, length of the third side,
  length of the missing side, 边长, 邊長, 三边长, 三邊長, 第三边, 第三邊, 第三边的长, 第三邊的長,
]
base: [base, bases, parallel sides, 底, 底边, 底邊, 底边长, 底邊長, 上底, 下底]
height: [height, perpendicular height, 高]
radius: [radius, 半径, 半徑]
diameter: [diameter, 直径, 直徑]
long: [long]
wide: [wide]
high: [high, tall]

leg: [
  leg, legs, one leg, two legs, other leg, missing leg, leg of length, legs of length, leg lengths,
  length of the other leg, length of the missing leg, shorter side, shorter sides, two shorter sides,
  直角边, 直角邊, 直角边长, 直角邊長, 两直角边, 两直角边长, 两条直角边, 两条直角边长, 两条直角边的长, 一条直角边,
  一条直角边长, 另一条直角边, 另一条直角边长, 另一条直角边的长, 兩直角邊, 兩股, 兩股長, 一股, 一股長, 另一股,
  另一股長, 另一股的長,
]
hypotenuse: [
  hypotenuse, hypotenuse of length, length of the hypotenuse, length of its hypotenuse,
  斜边, 斜邊, 斜边长, 斜邊長, 斜边的长, 斜邊的長, 斜边的长度, 斜邊的長度,
]
opposite_side: [
  opposite, opposite side, opposite leg, side opposite, length of the opposite side,
  length of the side opposite, 对边, 對邊, 对边长, 對邊長, 对边的长, 對邊的長,
]
adjacent_side: [
  adjacent, adjacent side, adjacent leg, side adjacent to, length of the adjacent side,
  length of the side adjacent to, 邻边, 鄰邊, 邻边长, 鄰邊長, 邻边的长, 鄰邊的長,
]
filler: [的度数, 的度數]
angle: [angle, one angle, acute angle, size of the angle, size of angle, ∠, 角, 锐角, 銳角, 一銳角, 角的度数, 角的度數]
