line: [line, lines, straight line, 直线, 直線]
point: [
  point, points, two points, through, passing through, passes through, goes through, going through,
  containing, contains, joining, connecting, between, which passes through,
  点, 點, 两点, 兩點, 过, 過, 经过, 經過, 通过, 通過,
]
origin: [origin, 原点, 原點]
slope: [slope, slopes, gradient, slope formula, whose slope, whose gradient, has slope, has gradient, 斜率]
slope_intercept_form: [slope intercept form, gradient intercept form, 斜截式]
x_intercept: [x intercept, x 截距, 横截距]
y_intercept: [y intercept, y 截距, 纵截距]
intercepts: [intercepts, x and y intercepts]
x_axis: [x axis, x 轴, x 軸]
y_axis: [y axis, y 轴, y 軸]
parallel: [parallel, 平行, 平行于, 平行於]
perpendicular: [perpendicular, 垂直, 垂直于, 垂直於]
horizontal: [horizontal, 水平, 水平线, 水平線]
vertical: [vertical, 竖直, 鉛直, 鉛直線]
midpoint: [midpoint, mid point, midpoint formula, 中点, 中點]
distance: [distance, distance formula, 距离, 距離, 之间的距离, 之間的距離, 间的距离, 間的距離]
segment: [segment, segments, line segment, line segments, endpoints, end points, 线段, 線段]
coordinates: [coordinates, 坐标, 坐標, 座標]
