formula-mass:
  task: calculate
  difficulty: 1
  cases:
    - {compound: 'C_{2}H_{6}', first: C, a: 12, p: 2, second: H, b: 1, q: 6}
    - {compound: 'N_{2}O_{4}', first: N, a: 14, p: 2, second: O, b: 16, q: 4}
    - {compound: 'C_{3}H_{8}', first: C, a: 12, p: 3, second: H, b: 1, q: 8}
    - {compound: 'H_{2}O_{2}', first: H, a: 1, p: 2, second: O, b: 16, q: 2}
    - {compound: 'N_{2}O_{5}', first: N, a: 14, p: 2, second: O, b: 16, q: 5}
    - {compound: 'C_{4}H_{10}', first: C, a: 12, p: 4, second: H, b: 1, q: 10}
  prompt:
    en: Find the relative formula mass of $\mathrm{<compound>}$. The relative atomic masses are <first> = <a> and <second> = <b>.
    zh-Hans: 求 $\mathrm{<compound>}$ 的相对分子质量。（相对原子质量：<first> = <a>，<second> = <b>）
    zh-Hant: 求 $\mathrm{<compound>}$ 的分子量。（原子量：<first> = <a>，<second> = <b>）
  setup:
    en: Multiply each relative atomic mass by the number of those atoms, then add.
    zh-Hans: 把每种原子的相对原子质量乘它的个数，再相加。
    zh-Hant: 把每種原子的原子量乘以它的個數，再相加。
  math: <p> * <a> + <q> * <b>
  answer: <p*a+q*b>

moles-from-mass:
  task: formula
  difficulty: 1
  cases: &compounds
    - {compound: 'H_{2}O', w: 18}
    - {compound: 'CO_{2}', w: 44}
    - {compound: NaOH, w: 40}
    - {compound: 'CaCO_{3}', w: 100}
    - {compound: 'CH_{4}', w: 16}
    - {compound: CuO, w: 80}
  parameters: {n: [0.25, 0.5, 1.5, 2, 3]}
  prompt:
    en: The molar mass of $\mathrm{<compound>}$ is <w> g/mol. How many moles (mol) are in <n*w> g of it?
    zh-Hans: $\mathrm{<compound>}$ 的摩尔质量是 <w> g/mol。<n*w> 克 $\mathrm{<compound>}$ 是多少 mol？
    zh-Hant: $\mathrm{<compound>}$ 的莫耳質量是 <w> g/mol。<n*w> 公克 $\mathrm{<compound>}$ 是多少 mol？
  setup:
    en: The amount in moles, $n$, is the mass, $m$, divided by the molar mass, $M$.
    zh-Hans: 物质的量 $n$ 等于质量 $m$ 除以摩尔质量 $M$。
    zh-Hant: 莫耳數 $n$ 等於質量 $m$ 除以莫耳質量 $M$。
  math: n = m/M, m = <n*w>, M = <w>
  question: Solve as a decimal when <math>
  unknown: n
  answer: <n>
  unit: mol

mass-from-moles:
  task: formula
  difficulty: 1
  cases: *compounds
  parameters: {n: [0.2, 0.4, 0.5, 2.5, 4]}
  prompt:
    en: The molar mass of $\mathrm{<compound>}$ is <w> g/mol. What is the mass of <n> mol of it?
    zh-Hans: $\mathrm{<compound>}$ 的摩尔质量是 <w> g/mol。<n> mol $\mathrm{<compound>}$ 的质量是多少？
    zh-Hant: $\mathrm{<compound>}$ 的莫耳質量是 <w> g/mol。<n> mol $\mathrm{<compound>}$ 的質量是多少？
  setup:
    en: The mass, $m$, is the amount in moles, $n$, times the molar mass, $M$.
    zh-Hans: 质量 $m$ 等于物质的量 $n$ 乘摩尔质量 $M$。
    zh-Hant: 質量 $m$ 等於莫耳數 $n$ 乘以莫耳質量 $M$。
  math: m = n * M, n = <n>, M = <w>
  unknown: m
  type: choice
  answer: <n*w>
  mistakes:
    - <w/n> # Divides instead of multiplying.
    - <w> # Gives the mass of one mole.
    - <n*w/1000> # Converts to kilograms.
  unit: g

gas-volume:
  task: formula
  difficulty: 2
  cases: [{compound: 'O_{2}', w: 32}, {compound: 'CO_{2}', w: 44}, {compound: 'N_{2}', w: 28}]
  parameters: {n: [0.25, 0.5, 2, 3]}
  prompt:
    en: At 0 °C and 1 atm, one mole of gas occupies 22.4 L. How many litres do <n*w> g of $\mathrm{<compound>}$ (<w> g/mol) occupy?
    zh-Hans: 在 0 °C、1 atm 下，1 mol 气体的体积是 22.4 升。此时 <n*w> 克 $\mathrm{<compound>}$（<w> g/mol）的体积是多少升？
    zh-Hant: 在 0 °C、1 atm 下，1 mol 氣體的體積是 22.4 公升。此時 <n*w> 公克 $\mathrm{<compound>}$（<w> g/mol）的體積是多少公升？
  setup:
    en: The mass, $m$, divided by the molar mass, $M$, gives the moles. Each mole occupies 22.4 L.
    zh-Hans: 质量 $m$ 除以摩尔质量 $M$ 得到物质的量，每 1 mol 气体的体积是 22.4 升。
    zh-Hant: 質量 $m$ 除以莫耳質量 $M$ 得到莫耳數，每 1 mol 氣體的體積是 22.4 公升。
  math: V = m/M * 22.4, m = <n*w>, M = <w>
  question: Solve as a decimal when <math>
  unknown: V
  answer: <22.4*n>
  unit: L

percentage-by-mass:
  task: calculate
  difficulty: 2
  cases:
    - {compound: 'CH_{4}', element: H, a: 1, p: 4, w: 16}
    - {compound: 'SO_{3}', element: O, a: 16, p: 3, w: 80}
    - {compound: 'Fe_{2}O_{3}', element: Fe, a: 56, p: 2, w: 160}
    - {compound: 'CaCO_{3}', element: O, a: 16, p: 3, w: 100}
    - {compound: 'NH_{4}NO_{3}', element: N, a: 14, p: 2, w: 80}
    - {compound: 'C_{2}H_{6}', element: C, a: 12, p: 2, w: 30}
  prompt:
    en: The relative formula mass of $\mathrm{<compound>}$ is <w>, and the relative atomic mass of <element> is <a>. What percentage of the compound’s mass is <element>?
    zh-Hans: $\mathrm{<compound>}$ 的相对分子质量是 <w>，<element> 的相对原子质量是 <a>。其中 <element> 元素的质量分数是百分之几？
    zh-Hant: $\mathrm{<compound>}$ 的式量是 <w>，<element> 的原子量是 <a>。其中 <element> 元素的質量占百分之幾？
  setup:
    en: The formula has <p> atoms of <element>. Divide their mass by the formula mass, and multiply by $100$.
    zh-Hans: 化学式中有 <p> 个 <element> 原子。用它们的质量除以整个化学式的质量，再乘 $100$。
    zh-Hant: 化學式中有 <p> 個 <element> 原子。用它們的質量除以整個化學式的質量，再乘以 $100$。
  math: (<p> * <a>)/<w> * 100
  answer: <100*p*a/w>
  unit: '%'

mole-ratio:
  task: solve
  difficulty: 2
  cases:
    - {reaction: 'N_{2} + 3H_{2} \rightarrow 2NH_{3}', reactant: 'H_{2}', p: 3, product: 'NH_{3}', q: 2}
    - {reaction: '4Al + 3O_{2} \rightarrow 2Al_{2}O_{3}', reactant: 'O_{2}', p: 3, product: 'Al_{2}O_{3}', q: 2}
    - {reaction: '2KClO_{3} \rightarrow 2KCl + 3O_{2}', reactant: 'KClO_{3}', p: 2, product: 'O_{2}', q: 3}
  parameters: {k: 2..5}
  prompt:
    en: In the reaction $\mathrm{<reaction>}$, how many moles (mol) of $\mathrm{<product>}$ form when <k*p> mol of $\mathrm{<reactant>}$ react?
    zh-Hans: 在反应 $\mathrm{<reaction>}$ 中，消耗 <k*p> mol $\mathrm{<reactant>}$ 时，生成多少 mol $\mathrm{<product>}$？
    zh-Hant: 在反應 $\mathrm{<reaction>}$ 中，消耗 <k*p> mol $\mathrm{<reactant>}$ 時，生成多少 mol $\mathrm{<product>}$？
  setup:
    en: Let $x$ mol form. The equation shows that <q> mol form for every <p> mol that react.
    zh-Hans: 设生成 $x$ mol。由反应式可知，每消耗 <p> mol 就生成 <q> mol。
    zh-Hant: 設生成 $x$ mol。由反應式可知，每消耗 <p> mol 就生成 <q> mol。
  math: x/<k*p> = <q>/<p>
  answer: <k*q>
  unit: mol

reacting-masses:
  task: calculate
  difficulty: 3
  cases:
    - {reaction: 'CaCO_{3} \rightarrow CaO + CO_{2}', reactant: 'CaCO_{3}', a: 100, product: CaO, b: 56}
    - {reaction: '2Mg + O_{2} \rightarrow 2MgO', reactant: Mg, a: 24, product: MgO, b: 40}
    - {reaction: 'C + O_{2} \rightarrow CO_{2}', reactant: C, a: 12, product: 'CO_{2}', b: 44}
  parameters: {n: 2..5}
  prompt:
    en: In the reaction $\mathrm{<reaction>}$, how many grams of $\mathrm{<product>}$ (<b> g/mol) form when <n*a> g of $\mathrm{<reactant>}$ (<a> g/mol) react completely?
    zh-Hans: 在反应 $\mathrm{<reaction>}$ 中，<n*a> 克 $\mathrm{<reactant>}$（<a> g/mol）完全反应，生成多少克 $\mathrm{<product>}$（<b> g/mol）？
    zh-Hant: 在反應 $\mathrm{<reaction>}$ 中，<n*a> 公克 $\mathrm{<reactant>}$（<a> g/mol）完全反應，生成多少公克 $\mathrm{<product>}$（<b> g/mol）？
  setup:
    en: Divide by <a> to get the moles of $\mathrm{<reactant>}$. Each mole gives one mole of $\mathrm{<product>}$, so multiply by <b>.
    zh-Hans: 先除以 <a>，得到 $\mathrm{<reactant>}$ 的物质的量。每 1 mol 生成 1 mol $\mathrm{<product>}$，所以再乘 <b>。
    zh-Hant: 先除以 <a>，得到 $\mathrm{<reactant>}$ 的莫耳數。每 1 mol 生成 1 mol $\mathrm{<product>}$，所以再乘以 <b>。
  math: <n*a> ÷ <a> * <b>
  answer: <n*b>
  unit: g
