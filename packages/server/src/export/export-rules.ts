import { PassThrough, Readable } from 'node:stream';
import type { Language } from '@anouta/core';
import { ZipFile } from 'yazl';
import type { Member } from '../accounts/caller';
import type { ServerContext } from '../context';
import { getFamilyRow, getPerson } from '../families/family-queries';
import { listMembers } from '../families/membership-queries';
import { findRecording } from '../takes/recording-queries';
import { renderAlbumPage } from './album-page';
import { readFamilyRecords } from './export-queries';
import { getRecordingPath } from './recording-path';

const FORMAT_VERSION = 1;

/** Streams a ZIP archive of album.html, album.json and the family's recordings. */
export async function exportFamily(
  context: ServerContext,
  member: Member,
  language: Language,
): Promise<Readable> {
  const { database } = context;
  await context.rateLimiter.consume('exportsPerUser', member.userId);
  const family = await getFamilyRow(database, member.familyId);
  const person = await getPerson(database, member.familyId);
  const members = await listMembers(database, member.familyId);
  const records = await readFamilyRecords(database, member.familyId);

  const takes = records.takes.map((take) => ({ ...take, recordingPath: getRecordingPath(take) }));
  const data = {
    formatVersion: FORMAT_VERSION,
    exportedAt: context.getNow(),
    person,
    members,
    ...records,
    takes,
  };
  const page = renderAlbumPage(records, {
    personName: person.name,
    language,
    timeZone: member.timeZone ?? family.timeZone,
  });

  const archive = new ZipFile();
  const output = archive.outputStream.pipe(new PassThrough());
  archive.on('error', (error) => output.destroy(error));
  archive.addBuffer(Buffer.from(page), 'album.html');
  archive.addBuffer(Buffer.from(JSON.stringify(data)), 'album.json');
  for (const { id, recordingPath } of takes) {
    if (!recordingPath) continue;
    // Lazy, so that only one recording is in memory at a time.
    archive.addReadStreamLazy(recordingPath, (callback) => {
      findRecording(database, id, member.userId).then(
        // A take that was deleted during the download becomes an empty file.
        (recording) => callback(null, Readable.from(recording ? [recording.bytes] : [])),
        (error) => output.destroy(error),
      );
    });
  }
  archive.end();
  return output;
}
