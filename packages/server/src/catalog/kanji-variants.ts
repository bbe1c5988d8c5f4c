/** Each pair is an old or alternative form, followed by the form in common use. */
const VARIANT_PAIRS = `
  唄歌 謠謡 聲声 樂楽 戀恋 螢蛍 櫻桜 國国 學学 鄕郷 鐵鉄 驛駅 濱浜 濵浜 邊辺 邉辺 澤沢 瀧滝 龍竜 廣広
  髙高 﨑崎 嵜崎 嶋島 嶌島 齋斉 齊斉 斎斉 眞真 惠恵 榮栄 壽寿 德徳 藝芸 會会 來来 歸帰 當当 舊旧 體体
  氣気 實実 寶宝 對対 戰戦 晝昼 曉暁 淚涙 燈灯 獨独 發発 畫画 禮礼 絲糸 綠緑 總総 緣縁 繪絵 續続 聽聴
  舍舎 萬万 藏蔵 處処 號号 蟲虫 觀観 變変 豐豊 賣売 轉転 醉酔 關関 隱隠 雙双 靜静 顏顔 髮髪 鷄鶏 麥麦
  黃黄 黑黒 亞亜 惡悪 圓円 團団 圖図 應応 戲戯 拂払 搖揺 數数 斷断 條条 樓楼 橫横 殘残 淺浅 滿満 溫温
  灣湾 爐炉 狹狭 兒児 兩両 亂乱 佛仏 傳伝 假仮 劍剣 勞労 卷巻 嚴厳 墮堕 壯壮 奧奥 孃嬢 寢寝 將将 峽峡
  巖巌 嶽岳 帶帯 彈弾 彌弥 徑径 從従 懷懐 戶戸 拜拝 步歩 每毎 涉渉 瀨瀬 燒焼 爲為 盡尽 祕秘 稻稲 穗穂
  經経 縣県 繩縄 與与 莊荘 薰薫 藥薬 虛虚 覺覚 讀読 輕軽 遙遥 遲遅 錢銭 險険 靈霊 靑青 淸清 餘余 騷騒
  驗験 鹽塩 默黙 齒歯 龜亀 鷗鴎 蟬蝉 鶯鴬 籠篭 檜桧 峯峰 冨富 邨村 凉涼 兔兎 晚晩 讚賛 讃賛 廻回 逢会
  歳才 想思
`;

const COMMON_FORMS = new Map(
  VARIANT_PAIRS.trim()
    .split(/\s+/)
    .map(([variant, commonForm]) => [variant, commonForm]),
);

export function getCommonKanji(kanji: string): string {
  return COMMON_FORMS.get(kanji) ?? kanji;
}
