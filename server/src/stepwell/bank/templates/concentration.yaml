grams-per-litre:
  task: formula
  difficulty: 1
  parameters: {c: 8..40 by 4, v: [0.5, 1.5, 2, 2.5]}
  prompt:
    en: A salt solution has a volume of <v> L and contains <c*v> g of salt. What is its concentration in g/L?
    zh-Hans: <v> 升食盐水中含有 <c*v> 克食盐。它的浓度是多少 g/L？
    zh-Hant: <v> 公升食鹽水中含有 <c*v> 公克食鹽。它的濃度是多少 g/L？
  setup:
    en: The concentration, $c$, is the mass of solute, $m$, divided by the volume of solution, $V$.
    zh-Hans: 浓度 $c$ 等于溶质的质量 $m$ 除以溶液的体积 $V$。
    zh-Hant: 濃度 $c$ 等於溶質的質量 $m$ 除以溶液的體積 $V$。
  math: c = m/V, m = <c*v>, V = <v>
  unknown: c
  answer: <c>
  unit: g/L

moles-per-litre:
  task: formula
  difficulty: 1
  parameters: {c: [0.2, 0.4, 0.8, 1.2, 2], v: [0.25, 0.5, 2, 2.5]}
  prompt:
    en: <c*v> mol of sodium chloride is dissolved to make <v> L of solution. What is the concentration in mol/L?
    zh-Hans: 把 <c*v> mol 氯化钠溶于水，配成 <v> 升溶液。它的物质的量浓度是多少 mol/L？
    zh-Hant: 把 <c*v> mol 氯化鈉溶於水，配成 <v> 公升溶液。它的體積莫耳濃度是多少 mol/L？
  setup:
    en: The concentration, $c$, is the amount in moles, $n$, divided by the volume in litres, $V$.
    zh-Hans: 浓度 $c$ 等于溶质的物质的量 $n$ 除以溶液的体积 $V$。
    zh-Hant: 濃度 $c$ 等於溶質的莫耳數 $n$ 除以溶液的體積 $V$。
  math: c = n/V, n = <c*v>, V = <v>
  question: Solve as a decimal when <math>
  unknown: c
  answer: <c>
  unit: mol/L

moles-in-a-sample:
  task: formula
  difficulty: 2
  parameters: {c: [0.2, 0.4, 0.5, 2], v: [50, 200, 250, 400]}
  prompt:
    en: How many moles of solute are in <v> mL of a solution with a concentration of <c> mol/L?
    zh-Hans: <v> 毫升浓度为 <c> mol/L 的溶液中，含有多少溶质？
    zh-Hant: <v> 毫升濃度為 <c> mol/L 的溶液中，含有多少莫耳溶質？
  setup:
    en: The amount, $n$, is the concentration times the volume in litres. <v> mL is <v/1000> L.
    zh-Hans: 物质的量 $n$ 等于浓度乘体积，体积要以升为单位：<v> 毫升是 <v/1000> 升。
    zh-Hant: 莫耳數 $n$ 等於濃度乘以體積，體積要以公升為單位：<v> 毫升是 <v/1000> 公升。
  math: n = c * V, c = <c>, V = <v/1000>
  unknown: n
  type: choice
  answer: <c*v/1000>
  mistakes:
    - <c*v> # Leaves the volume in millilitres.
    - <c*v/100> # Takes a litre as 100 mL.
    - <1000*c/v> # Divides by the volume.
  unit: mol

percentage-by-mass:
  task: calculate
  difficulty: 2
  parameters: {p: [4, 8, 10, 12, 20], t: [50, 150, 200, 250]}
  prompt:
    en: <p*t/100> g of sugar is dissolved in <t-p*t/100> g of water. What percentage of the solution’s mass is sugar?
    zh-Hans: 把 <p*t/100> 克糖完全溶解在 <t-p*t/100> 克水中。所得溶液的溶质质量分数是百分之几？
    zh-Hant: 把 <p*t/100> 公克糖完全溶解在 <t-p*t/100> 公克水中。所得溶液的重量百分濃度是百分之幾？
  setup:
    en: The solution is the sugar and the water together. Divide the sugar by that total, and multiply by $100$.
    zh-Hans: 溶液的质量是糖与水的质量之和。用糖的质量除以它，再乘 $100$。
    zh-Hant: 溶液的質量是糖與水的質量之和。用糖的質量除以它，再乘以 $100$。
  math: <p*t/100>/(<p*t/100> + <t-p*t/100>) * 100
  answer: <p>
  unit: '%'

dilution:
  task: solve
  difficulty: 2
  parameters: {c: [0.1, 0.2, 0.4, 0.5], k: [4, 5, 10], v: [20, 25, 50]}
  prompt:
    en: Water is added to <v> mL of a <c*k> mol/L solution until its volume is <v*k> mL. What is the new concentration in mol/L?
    zh-Hans: 把 <v> 毫升 <c*k> mol/L 的溶液加水稀释到 <v*k> 毫升。稀释后的浓度是多少 mol/L？
    zh-Hant: 把 <v> 毫升 <c*k> mol/L 的溶液加水稀釋到 <v*k> 毫升。稀釋後的濃度是多少 mol/L？
  setup:
    en: Let the new concentration be $x$. Adding water does not change the amount of solute, so volume times concentration stays the same.
    zh-Hans: 设稀释后的浓度为 $x$ mol/L。加水不改变溶质的多少，所以体积与浓度的乘积不变。
    zh-Hant: 設稀釋後的濃度為 $x$ mol/L。加水不改變溶質的多少，所以體積與濃度的乘積不變。
  math: <v*k>x = <v> * <c*k>
  question: Solve <math> as a decimal
  answer: <c>
  unit: mol/L

mass-to-weigh:
  task: formula
  difficulty: 3
  cases: [{compound: NaOH, w: 40}, {compound: 'Na_{2}CO_{3}', w: 106}, {compound: 'CuSO_{4}', w: 160}]
  parameters: {c: [0.2, 0.4, 0.5], v: [200, 250, 500]}
  prompt:
    en: How many grams of $\mathrm{<compound>}$ (<w> g/mol) are needed to make <v> mL of a <c> mol/L solution?
    zh-Hans: 配制 <v> 毫升 <c> mol/L 的 $\mathrm{<compound>}$ 溶液，需要多少克 $\mathrm{<compound>}$（<w> g/mol）？
    zh-Hant: 配製 <v> 毫升 <c> mol/L 的 $\mathrm{<compound>}$ 溶液，需要多少公克 $\mathrm{<compound>}$（<w> g/mol）？
  setup:
    en: The concentration, $c$, times the volume in litres, $V$, gives the moles. Multiply by the molar mass, $M$.
    zh-Hans: 浓度 $c$ 乘体积 $V$（以升为单位）得到物质的量，再乘摩尔质量 $M$。
    zh-Hant: 濃度 $c$ 乘以體積 $V$（以公升為單位）得到莫耳數，再乘以莫耳質量 $M$。
  math: m = c * V * M, c = <c>, V = <v/1000>, M = <w>
  unknown: m
  answer: <c*v*w/1000>
  unit: g

titration:
  task: solve
  difficulty: 3
  parameters: {c: [0.1, 0.2, 0.5], v: [10, 25], b: 15..40 by 5}
  require: [b ≠ v]
  prompt:
    en: <v> mL of sulfuric acid is exactly neutralised by <b> mL of <c> mol/L sodium hydroxide. One mole of the acid reacts with two moles of the alkali. What is the concentration of the acid in mol/L?
    zh-Hans: <v> 毫升硫酸恰好被 <b> 毫升 <c> mol/L 的氢氧化钠溶液中和。已知 1 mol 硫酸与 2 mol 氢氧化钠反应，硫酸的浓度是多少 mol/L？
    zh-Hant: <v> 毫升硫酸恰好被 <b> 毫升 <c> mol/L 的氫氧化鈉溶液中和。已知 1 mol 硫酸與 2 mol 氫氧化鈉反應，硫酸的濃度是多少 mol/L？
  setup:
    en: Let the concentration of the acid be $x$. Each amount is volume times concentration, and twice the amount of acid equals the amount of alkali.
    zh-Hans: 设硫酸的浓度为 $x$ mol/L。物质的量等于体积乘浓度，而氢氧化钠的物质的量是硫酸的 $2$ 倍。
    zh-Hant: 設硫酸的濃度為 $x$ mol/L。莫耳數等於體積乘以濃度，而氫氧化鈉的莫耳數是硫酸的 $2$ 倍。
  math: 2 * <v>x = <b> * <c>
  question: Solve <math> as a decimal
  answer: <b*c/(2*v)>
  unit: mol/L
