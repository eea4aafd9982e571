average-speed:
  task: formula
  difficulty: 1
  parameters: {v: 3..8, t: [20, 25, 40, 50]}
  prompt:
    en: A runner covers <v*t> m in <t> s. What is her average speed in m/s?
    zh-Hans: 一名运动员用 <t> 秒跑了 <v*t> 米。她的平均速度是多少 m/s？
    zh-Hant: 一名運動員用 <t> 秒跑了 <v*t> 公尺。她的平均速率是多少 m/s？
  setup:
    en: Speed, $v$, is the distance, $s$, divided by the time, $t$.
    zh-Hans: 速度 $v$ 等于路程 $s$ 除以时间 $t$。
    zh-Hant: 速率 $v$ 等於路徑長 $s$ 除以時間 $t$。
  math: v = s/t, s = <v*t>, t = <t>
  unknown: v
  answer: <v>
  unit: m/s

distance:
  task: formula
  difficulty: 1
  parameters: {v: 60..160 by 20, t: 1.5..4 by 0.5}
  prompt:
    en: A train travels at a steady <v> km/h for <t> hours. How many kilometres does it travel?
    zh-Hans: 一列火车以 <v> km/h 匀速行驶了 <t> 小时，一共行驶了多少千米？
    zh-Hant: 一列火車以 <v> km/h 等速行駛了 <t> 小時，一共行駛了多少公里？
  setup:
    en: At a steady speed, the distance, $s$, is the speed, $v$, times the time, $t$.
    zh-Hans: 匀速运动时，行驶的距离 $s$ 等于速度 $v$ 乘时间 $t$。
    zh-Hant: 等速運動時，行駛的距離 $s$ 等於速度 $v$ 乘以時間 $t$。
  math: s = v * t, v = <v>, t = <t>
  unknown: s
  answer: <v*t>
  unit: km

convert-speed:
  task: calculate
  difficulty: 2
  parameters: {v: 5..35 by 5}
  prompt:
    en: A car is moving at <3.6*v> km/h. What is this speed in m/s?
    zh-Hans: 一辆汽车的速度是 <3.6*v> km/h，相当于多少 m/s？
    zh-Hant: 一輛汽車的速度是 <3.6*v> km/h，相當於多少 m/s？
  setup:
    en: One kilometre is 1000 m, and one hour is 3600 s.
    zh-Hans: 1 千米等于 1000 米，1 小时等于 3600 秒。
    zh-Hant: 1 公里等於 1000 公尺，1 小時等於 3600 秒。
  math: (<3.6*v> * 1000)/3600
  type: choice
  answer: <v>
  mistakes:
    - <60*v> # Takes an hour as 60 seconds.
    - <3.6*3.6*v> # Multiplies by 3.6 instead of dividing.
    - <3600*v> # Converts only the distance.
  unit: m/s

acceleration:
  task: formula
  difficulty: 2
  parameters: {u: 4..14 by 2, a: 1.5..3 by 0.5, t: 4..8 by 2}
  prompt:
    en: A car on a straight road speeds up steadily from <u> m/s to <u+a*t> m/s in <t> s. What is its acceleration in m/s²?
    zh-Hans: 一辆汽车沿直线做匀加速运动，速度在 <t> 秒内从 <u> m/s 增加到 <u+a*t> m/s。加速度是多少 m/s²？
    zh-Hant: 一輛汽車沿直線做等加速運動，速度在 <t> 秒內從 <u> m/s 增加到 <u+a*t> m/s。加速度是多少 m/s²？
  setup:
    en: Acceleration is the change in velocity, from $u$ to $v$, divided by the time, $t$.
    zh-Hans: 加速度等于末速度 $v$ 与初速度 $u$ 的差除以时间 $t$。
    zh-Hant: 加速度等於末速度 $v$ 與初速度 $u$ 的差除以時間 $t$。
  math: a = (v - u)/t, v = <u+a*t>, u = <u>, t = <t>
  question: Solve as a decimal when <math>
  unknown: a
  answer: <a>
  unit: m/s²

echo:
  task: formula
  difficulty: 2
  parameters: {t: [0.6, 0.8, 1.2, 1.5, 2, 2.4, 3]}
  prompt:
    en: A hiker shouts towards a cliff and hears the echo <t> s later. Sound travels at 340 m/s. How many metres away is the cliff?
    zh-Hans: 一名登山者对着山崖大喊，<t> 秒后听到回声。声速是 340 m/s，他离山崖多少米？
    zh-Hant: 一名登山者對著山崖大喊，<t> 秒後聽到回聲。聲速是 340 m/s，他離山崖多少公尺？
  setup:
    en: The sound goes to the cliff and back, so the distance, $s$, is half of the speed times the time.
    zh-Hans: 声音传到山崖再返回，所以距离 $s$ 是声速与时间乘积的一半。
    zh-Hant: 聲音傳到山崖再返回，所以距離 $s$ 是聲速與時間乘積的一半。
  math: s = (v * t)/2, v = 340, t = <t>
  unknown: s
  answer: <170*t>
  unit: m

distance-while-accelerating:
  task: formula
  difficulty: 3
  parameters: {u: 3..12, a: 2..4, t: 2..6 by 2}
  prompt:
    en: A car moving at <u> m/s accelerates in a straight line at <a> m/s² for <t> s. How many metres does it travel in that time?
    zh-Hans: 一辆汽车的初速度是 <u> m/s，以 <a> m/s² 的加速度沿直线加速 <t> 秒。这段时间内它前进了多少米？
    zh-Hant: 一輛汽車的初速度是 <u> m/s，以 <a> m/s² 的加速度沿直線加速 <t> 秒。這段時間內它前進了多少公尺？
  setup:
    en: The acceleration, $a$, is constant, and we know the initial velocity, $u$, and the time, $t$.
    zh-Hans: 加速度 $a$ 不变，已知初速度 $u$ 和时间 $t$，用匀加速运动的位移公式。
    zh-Hant: 加速度 $a$ 不變，已知初速度 $u$ 和時間 $t$，用等加速運動的位移公式。
  math: s = u * t + (a * t^2)/2, u = <u>, a = <a>, t = <t>
  unknown: s
  answer: <(2*u+a*t)*t/2>
  unit: m

braking-distance:
  task: formula
  difficulty: 3
  parameters: {u: [10, 20, 30], a: [2, 2.5, 4, 5]}
  prompt:
    en: A car moving at <u> m/s brakes with a steady deceleration of <a> m/s². How many metres does it travel before it stops?
    zh-Hans: 一辆汽车以 <u> m/s 的速度行驶，刹车后做匀减速直线运动，加速度的大小是 <a> m/s²。它停下前滑行了多少米？
    zh-Hant: 一輛汽車以 <u> m/s 的速度行駛，煞車後沿直線均勻減速，加速度的量值是 <a> m/s²。它停下前滑行了多少公尺？
  setup:
    en: The final velocity, $v$, is $0$. The car is slowing down, so its acceleration, $a$, is negative.
    zh-Hans: 末速度 $v$ 是 $0$，初速度是 $u$。汽车在减速，所以加速度 $a$ 取负值。
    zh-Hant: 末速度 $v$ 是 $0$，初速度是 $u$。汽車在減速，所以加速度 $a$ 取負值。
  math: s = (v^2 - u^2)/(2 * a), v = 0, u = <u>, a = -<a>
  question: Solve as a decimal when <math>
  unknown: s
  answer: <(u/a)*(u/2)>
  unit: m
