import { readFileSync } from 'node:fs';
import type { Author, Language } from '@anouta/core';
import Mustache from 'mustache';
import { ALBUM_PAGE_TEXT } from './album-page-text';
import type { FamilyRecords } from './export-queries';
import { getRecordingPath } from './recording-path';

const TEMPLATE = readFileSync(new URL('album-page.mustache', import.meta.url), 'utf8');

interface AlbumPageOptions {
  personName: string;
  language: Language;
  timeZone: string;
}

/** The album as one HTML page to read or print. Mustache escapes every value. */
export function renderAlbumPage(
  records: FamilyRecords,
  { personName, language, timeZone }: AlbumPageOptions,
): string {
  const text = ALBUM_PAGE_TEXT[language];
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: 'long', timeZone });
  const getName = (author: Author | null): string => author?.displayName ?? text.deletedAuthor;
  const formatByline = (author: Author | null, date: Date): string =>
    `${dateFormat.format(date)} · ${getName(author)}`;
  const selectTranslation = (japanese: string, english: string | null): string =>
    (language === 'en' && english) || japanese;

  const cardsBySong = groupBySong(records.cards);
  const reactionsBySong = groupBySong(records.reactions);
  const recordedTakesBySong = groupBySong(records.takes.filter(getRecordingPath));

  const songs = selectAlbumSongs(records).map((song) => {
    const cards = cardsBySong.get(song.id) ?? [];
    return {
      title: selectTranslation(song.title, song.titleEn),
      credits: [selectTranslation(song.artist, song.artistEn), song.year]
        .filter(Boolean)
        .join(' · '),
      card: cards.find((card) => card.language === language) ?? cards[0],
      reactions: reactionsBySong.get(song.id)?.map(({ type, note, author, at }) => ({
        label: text.reactions[type],
        byline: formatByline(author, at),
        note,
      })),
      recordings: recordedTakesBySong.get(song.id)?.map((take) => ({
        singer: text.formatSinger(getName(take.singer)),
        path: getRecordingPath(take),
      })),
    };
  });

  return Mustache.render(TEMPLATE, {
    language,
    pageTitle: text.formatTitle(personName),
    messagesHeading: text.messagesHeading,
    songs,
    messages: records.messages.map((message) => ({
      byline: formatByline(message.author, message.createdAt),
      text: message.text,
    })),
  });
}

/** Omits hidden songs that the family never saved: the page may be read with the person. */
function selectAlbumSongs({ songs, entries, hiddenSongs }: FamilyRecords): FamilyRecords['songs'] {
  const savedIds = new Set(entries.map(({ songId }) => songId));
  const hiddenIds = new Set(hiddenSongs.map(({ songId }) => songId));
  return songs.filter(({ id }) => savedIds.has(id) || !hiddenIds.has(id));
}

function groupBySong<Row extends { songId: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.songId) ?? [];
    group.push(row);
    groups.set(row.songId, group);
  }
  return groups;
}
