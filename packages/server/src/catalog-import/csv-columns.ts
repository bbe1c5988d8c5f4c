/** Each column, with the other headers that are accepted for it. */
const COLUMN_ALIASES = {
  id: [],
  title: ['曲名', '題名', 'タイトル'],
  reading: ['読み', 'よみ', 'ふりがな', 'フリガナ'],
  artist: ['歌手', '歌手名', 'アーティスト'],
  year: ['年', '発売年'],
  genre: ['ジャンル'],
  lyrics: ['歌詞'],
  melody: ['メロディ', 'メロディー', '楽譜'],
  preview: ['試聴'],
  artwork: ['ジャケット'],
  rights: ['権利'],
} satisfies Record<string, string[]>;

export type Column = keyof typeof COLUMN_ALIASES;

const COLUMNS_BY_HEADER = new Map(
  Object.entries(COLUMN_ALIASES).flatMap(([column, aliases]) =>
    [column, ...aliases].map((header) => [header, column as Column]),
  ),
);

export function findColumn(header: string): Column | undefined {
  return COLUMNS_BY_HEADER.get(header.normalize('NFKC').trim().toLowerCase());
}
