import { z } from 'zod';
import { LIMITS } from '../limits';
import { authorSchema, createTextSchema, languageSchema, uuidSchema } from './common';

export const GENRES = [
  'pop',
  'enka',
  'folk',
  'western',
  'shoka',
  'doyo',
  'traditional',
  'military',
  'other',
] as const;
export const genreSchema = z.enum(GENRES);
export type Genre = z.infer<typeof genreSchema>;

export const songYearSchema = z.int().min(LIMITS.minSongYear).max(LIMITS.maxSongYear);

/** What names a song. It has no URLs, which depend on the host that a client calls. */
export const songSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  /** English or romanised. */
  titleEn: z.string().nullable(),
  /** Empty when unknown. */
  artist: z.string(),
  artistEn: z.string().nullable(),
  year: z.number().nullable(),
  genre: genreSchema,
});
export type SongSummary = z.infer<typeof songSummarySchema>;

export const songSchema = songSummarySchema.extend({
  previewUrl: z.string().nullable(),
  artworkUrl: z.string().nullable(),
  /** Whether the catalog holds a score of it. A family's takes do not count. */
  hasMelody: z.boolean(),
  isFamilySong: z.boolean(),
});
export type Song = z.infer<typeof songSchema>;

export const songListSchema = z.object({ songs: z.array(songSchema) });
export type SongList = z.infer<typeof songListSchema>;

export const songPageSchema = songListSchema.extend({ nextCursor: z.string().nullable() });
export type SongPage = z.infer<typeof songPageSchema>;

export const songSearchQuerySchema = z.object({ q: createTextSchema(1, LIMITS.maxQueryLength) });

export const songMatchSchema = songSchema.extend({ matchedLyric: z.string().nullable() });
export type SongMatch = z.infer<typeof songMatchSchema>;

export const songMatchListSchema = z.object({ songs: z.array(songMatchSchema) });
export type SongMatchList = z.infer<typeof songMatchListSchema>;

const MAX_ERA_SPAN_YEARS = 100;
const queryYearSchema = z.coerce.number().pipe(songYearSchema);

export const eraQuerySchema = z
  .object({ from: queryYearSchema, to: queryYearSchema })
  .refine(({ from, to }) => from <= to && to - from <= MAX_ERA_SPAN_YEARS, {
    error: `must be 0 to ${MAX_ERA_SPAN_YEARS} years after "from"`,
    path: ['to'],
  });

export const lyricsSchema = z.object({
  language: languageSchema,
  lines: z.array(z.string()),
  lyricist: z.string().nullable(),
});
export type Lyrics = z.infer<typeof lyricsSchema>;

export const songDetailSchema = songSchema.extend({
  composer: z.string().nullable(),
  lyrics: z.array(lyricsSchema),
  /** Marked "Don't suggest this song" by the family. */
  isHidden: z.boolean(),
  /** The member who added a family song. */
  addedByUserId: z.string().nullable(),
});
export type SongDetail = z.infer<typeof songDetailSchema>;

/** One of person mode's songs. `audioUrl` is a member's recording when `isRecording`. */
export const playlistItemSchema = z.object({
  song: songSchema,
  audioUrl: z.string(),
  isRecording: z.boolean(),
  sungBy: authorSchema.nullable(),
  lyricLines: z.array(z.string()),
});
export type PlaylistItem = z.infer<typeof playlistItemSchema>;

export const playlistSchema = z.object({ items: z.array(playlistItemSchema) });
export type Playlist = z.infer<typeof playlistSchema>;

/** `id` is made on the phone, so that a repeated request adds the song once. */
export const createFamilySongRequestSchema = z.object({
  id: uuidSchema.optional(),
  title: createTextSchema(1, LIMITS.maxSongTextLength),
  artist: createTextSchema(0, LIMITS.maxSongTextLength).optional(),
  year: songYearSchema.nullish(),
});
export type CreateFamilySongRequest = z.infer<typeof createFamilySongRequestSchema>;
