voltage:
  task: formula
  difficulty: 1
  parameters: {c: [0.2, 0.3, 0.4, 0.5, 0.6], r: 10..40 by 5}
  prompt:
    en: A current of <c> A flows through a <r> Ω resistor. What is the voltage across it, in V?
    zh-Hans: 通过一个 <r> Ω 电阻的电流是 <c> A。它两端的电压是多少 V？
    zh-Hant: 通過一個 <r> Ω 電阻的電流是 <c> A。它兩端的電壓是多少 V？
  setup:
    en: By Ohm’s law, the voltage, $V$, is the current, $I$, times the resistance, $R$.
    zh-Hans: 根据欧姆定律，电压 $V$ 等于电流 $I$ 乘电阻 $R$。
    zh-Hant: 根據歐姆定律，電壓 $V$ 等於電流 $I$ 乘以電阻 $R$。
  math: V = I * R, I = <c>, R = <r>
  unknown: V
  answer: <c*r>
  unit: V

power:
  task: formula
  difficulty: 1
  parameters: {v: [6, 12, 24], c: 1.5..4 by 0.5}
  prompt:
    en: A lamp takes a current of <c> A from a <v> V supply. What is its power in W?
    zh-Hans: 一盏灯接在 <v> V 的电源上，通过的电流是 <c> A。它的电功率是多少 W？
    zh-Hant: 一盞燈接在 <v> V 的電源上，通過的電流是 <c> A。它的電功率是多少 W？
  setup:
    en: Power, $P$, is the voltage, $V$, times the current, $I$.
    zh-Hans: 电功率 $P$ 等于电压 $V$ 乘电流 $I$。
    zh-Hant: 電功率 $P$ 等於電壓 $V$ 乘以電流 $I$。
  math: P = V * I, V = <v>, I = <c>
  unknown: P
  answer: <v*c>
  unit: W

charge:
  task: formula
  difficulty: 2
  parameters: {c: [0.2, 0.4, 0.5, 2, 2.5], t: 2..6}
  prompt:
    en: A current of <c> A flows through a wire for <t> minutes. How much charge passes a point in the wire?
    zh-Hans: 导线中的电流是 <c> A。<t> 分钟内通过导线横截面的电荷量是多少？
    zh-Hant: 導線中的電流是 <c> A。<t> 分鐘內通過導線截面的電量是多少？
  setup:
    en: Charge, $Q$, is the current times the time in seconds. <t> minutes is <60*t> s.
    zh-Hans: 电荷量 $Q$ 等于电流乘时间，时间要以秒为单位：<t> 分钟是 <60*t> 秒。
    zh-Hant: 電量 $Q$ 等於電流乘以時間，時間要以秒為單位：<t> 分鐘是 <60*t> 秒。
  math: Q = I * t, I = <c>, t = <60*t>
  unknown: Q
  type: choice
  answer: <60*c*t>
  mistakes:
    - <c*t> # Leaves the time in minutes.
    - <60*t/c> # Divides the time by the current.
    - <3600*c*t> # Converts the minutes as if they were hours.
  unit: C

series-current:
  task: formula
  difficulty: 2
  cases: [{v: 12, c: 0.5}, {v: 6, c: 0.2}, {v: 9, c: 0.3}, {v: 12, c: 0.25}, {v: 24, c: 0.6}, {v: 6, c: 0.3}]
  parameters: {a: 4..16 by 2}
  prompt:
    en: Resistors of <a> Ω and <v/c-a> Ω are connected in series to a <v> V supply. What is the current, in A?
    zh-Hans: <a> Ω 和 <v/c-a> Ω 的两个电阻串联，接在 <v> V 的电源上。电路中的电流是多少 A？
    zh-Hant: <a> Ω 和 <v/c-a> Ω 的兩個電阻串聯，接在 <v> V 的電源上。電路中的電流是多少 A？
  setup:
    en: In series, the resistances $R$ and $r$ add. The current is the voltage divided by their total.
    zh-Hans: 串联时，总电阻是 $R$ 与 $r$ 的和，电流等于电压除以总电阻。
    zh-Hant: 串聯時，總電阻是 $R$ 與 $r$ 的和，電流等於電壓除以總電阻。
  math: I = V/(R + r), V = <v>, R = <a>, r = <v/c-a>
  question: Solve as a decimal when <math>
  unknown: I
  answer: <c>
  unit: A

energy-used:
  task: formula
  difficulty: 2
  parameters: {p: [800, 1200, 1500, 1800, 2500], t: 2..6}
  prompt:
    en: A heater with a power of <p> W is on for <t> hours. How much energy does it use, in kWh?
    zh-Hans: 一台功率为 <p> W 的电暖器工作了 <t> 小时，消耗的电能是多少 kWh？
    zh-Hant: 一臺功率為 <p> W 的電暖器工作了 <t> 小時，消耗的電能是多少 kWh？
  setup:
    en: Energy in kWh is the power in kilowatts times the time in hours. <p> W is <p/1000> kW.
    zh-Hans: 以 kWh 为单位的电能，等于功率（kW）乘时间（小时）。<p> W 是 <p/1000> kW。
    zh-Hant: 以 kWh 為單位的電能，等於功率（kW）乘以時間（小時）。<p> W 是 <p/1000> kW。
  math: E = P * t, P = <p/1000>, t = <t>
  unknown: E
  answer: <p*t/1000>
  unit: kWh

parallel-resistance:
  task: calculate
  difficulty: 3
  parameters: {a: 1..3, b: 2..5, k: 1..4}
  require: [a < b]
  coprime: [a:b]
  prompt:
    en: Resistors of <k*a*(a+b)> Ω and <k*b*(a+b)> Ω are connected in parallel. What is their combined resistance, in Ω?
    zh-Hans: <k*a*(a+b)> Ω 和 <k*b*(a+b)> Ω 的两个电阻并联，总电阻是多少 Ω？
    zh-Hant: <k*a*(a+b)> Ω 和 <k*b*(a+b)> Ω 的兩個電阻並聯，總電阻是多少 Ω？
  setup:
    en: For two resistors in parallel, the combined resistance is their product divided by their sum.
    zh-Hans: 两个电阻并联时，总电阻等于它们的乘积除以它们的和。
    zh-Hant: 兩個電阻並聯時，總電阻等於它們的乘積除以它們的和。
  math: (<k*a*(a+b)> * <k*b*(a+b)>)/(<k*a*(a+b)> + <k*b*(a+b)>)
  answer: <k*a*b>
  unit: Ω

heat-in-a-resistor:
  task: formula
  difficulty: 3
  parameters: {c: 2..5, r: 10..40 by 10, t: [10, 20, 30, 60]}
  prompt:
    en: A current of <c> A flows through a <r> Ω heating wire for <t> s. How much heat is produced, in J?
    zh-Hans: 一根 <r> Ω 的电热丝中通过 <c> A 的电流，<t> 秒内产生的热量是多少 J？
    zh-Hant: 一根 <r> Ω 的電熱絲中通過 <c> A 的電流，<t> 秒內產生的熱量是多少 J？
  setup:
    en: The heat, $E$, is the square of the current times the resistance times the time.
    zh-Hans: 根据焦耳定律，热量 $E$ 等于电流的平方、电阻与时间三者的乘积。
    zh-Hant: 根據焦耳定律，熱量 $E$ 等於電流的平方、電阻與時間三者的乘積。
  math: E = I^2 * R * t, I = <c>, R = <r>, t = <t>
  unknown: E
  answer: <(c*r)*(c*t)>
  unit: J
