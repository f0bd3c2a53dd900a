/** Two pages with the same layout: five lines of twelve characters. */
export const FIRST_PAGE = [
  "朝早く起きて駅まで歩く。",
  "空は青く風がとても冷たい",
  "ので温かいお茶を買い、電",
  "車の窓から遠くの山を見な",
  "がら友達に手紙を書いた。",
]

export const SECOND_PAGE = [
  "図書館で古い地図を調べて",
  "いると、先生が来て町の歴",
  "史を教えてくれた。昔この",
  "川には大きな橋があり、毎",
  "年夏に祭りが開かれていた",
]
