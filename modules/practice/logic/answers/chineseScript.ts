/**
 * Traditional and Simplified forms of the characters in school maths and science terms and in measure
 * words. A complete conversion table is too large for the bundle.
 */
const CHARACTER_PAIRS = `
鈍钝 銳锐 邊边 圓圆 線线 點点 數数 質质 實实 虛虚 無无 負负 對对 稱称 軸轴 頂顶 徑径 長长
寬宽 積积 體体 錐锥 稜棱 橢椭 雙双 拋抛 補补 餘余 鄰邻 內内 錯错 夾夹 規规 則则 圖图 標标
係系 項项 單单 冪幂 約约 簡简 帶带 純纯 環环 眾众 頻频 機机 樣样 離离 變变 統统 計计 導导
極极 遞递 減减 關关 間间 區区 開开 閉闭 轉转 縮缩 與与 於于 為为 號号 組组 復复 複复 盡尽
窮穷 箏筝 週周 條条 幾几 題题 證证 論论 義义 歸归 異异 確确 隨随 陣阵 橫横 縱纵 側侧 須须
電电 壓压 熱热 溫温 動动 勢势 聯联 並并 慣惯 勻匀 靜静 聲声 鏡镜 頓顿 歐欧 氣气 氫氢 鹼碱
鹽盐 鈉钠 鉀钾 鈣钙 鎂镁 鋁铝 鐵铁 銅铜 鋅锌 銀银 劑剂 濃浓 應应 還还 換换 鍵键 價价 發发
華华 飽饱 學学 個个 顆颗 輛辆 張张 隻只 塊块 頭头 頁页 歲岁 層层 種种 場场 冊册 筆笔 書书
門门 臺台 盤盘 籃篮 隊队 節节 級级 萬万 億亿`;

const SIMPLIFIED_CHARACTERS = new Map(
  CHARACTER_PAIRS.trim()
    .split(/\s/)
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

export function convertToSimplified(text: string): string {
  return [...text].map((character) => SIMPLIFIED_CHARACTERS.get(character) ?? character).join('');
}
