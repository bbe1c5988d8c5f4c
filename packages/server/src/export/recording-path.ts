import type { FamilyRecords } from './export-queries';

const FILE_EXTENSIONS: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
  'audio/wav': 'wav',
  'audio/mpeg': 'mp3',
};

/** The path of the take's recording in the archive, or null when its sound was not kept. */
export function getRecordingPath({
  id,
  recordingMediaType,
}: FamilyRecords['takes'][number]): string | null {
  return recordingMediaType && `recordings/${id}.${FILE_EXTENSIONS[recordingMediaType]}`;
}
