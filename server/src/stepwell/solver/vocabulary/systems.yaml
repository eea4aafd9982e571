system: [
  system, systems, simultaneous, simultaneously, nonlinear, non linear, ordered pair,
  方程组, 方程組, 联立, 聯立, 二元一次, 三元一次, 二元二次,
]
intersection: [point of intersection, points of intersection, intersection, 交点, 交點]
substitution: [substitution, 代入法, 代入消元法, 代入消去法]
elimination: [elimination, addition method, 消元法, 消去法, 加减消元法, 加減消去法, 用加减法, 用加減法]
matrix: [
  matrix, matrices, augmented matrix, row operations, row reduction, gaussian elimination,
  矩阵, 矩陣, 增广矩阵, 增廣矩陣, 高斯消元法, 高斯消去法,
]
cramers_rule: [cramer's rule, cramers rule, determinants, 克拉默法则, 克莱姆法则, 克拉瑪公式]
graph: [graph, graphs]
graphing: [graphing, graphically, 图象法, 图像法, 图解法, 圖解法]
