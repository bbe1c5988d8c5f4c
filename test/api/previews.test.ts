import { decodeClip } from '@anouta/melody';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { encodeWav } from '../../dev/encode-wav';
import { importCsv } from '../support/import-files';
import { startSuiteServer } from '../support/suite-server';
import { startTestServer, type TestServer } from '../support/test-server';

const server = await startSuiteServer();

const PNG_FILE = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');

const getPreview = (songId: string, headers?: Record<string, string>) =>
  server.anonymous.get(`/songs/${songId}/preview`, headers);

async function measureSeconds(file: Uint8Array) {
  const { samples, sampleRate } = await decodeClip(file, { minSeconds: 0, maxSeconds: 60 });
  return samples.length / sampleRate;
}

function createRenderCounter({ context }: TestServer) {
  const logInfo = vi.spyOn(context.logger, 'info');
  onTestFinished(() => logInfo.mockRestore());
  return () => logInfo.mock.calls.filter(([, message]) => message === 'preview rendered').length;
}

describe('GET /songs/:id/preview', () => {
  it('serves 30 seconds of MP3 without a token', async () => {
    const { headers, body } = await getPreview('furusato');
    expect(headers.get('content-type')).toBe('audio/mpeg');
    expect(await measureSeconds(body)).toBeCloseTo(30, 1);
  });

  it('serves a byte range', async () => {
    const whole = await getPreview('furusato');
    const part = await getPreview('furusato', { range: 'bytes=100-199' });
    expect(part.status).toBe(206);
    expect(part.body).toEqual(whole.body.subarray(100, 200));
  });

  it('renders once for parallel first requests', async () => {
    const countRenders = createRenderCounter(server);
    const responses = await Promise.all(Array.from({ length: 5 }, () => getPreview('akatonbo')));
    expect(responses.map(({ status }) => status)).toEqual(Array(5).fill(200));
    expect(countRenders()).toBe(1);
  });

  it('serves what another server has rendered', async () => {
    const { body: expected } = await getPreview('furusato');
    const otherServer = await startTestServer({ databaseUrl: server.databaseUrl });
    onTestFinished(otherServer.stop);
    const countRenders = createRenderCounter(otherServer);
    const { body } = await otherServer.anonymous.get('/songs/furusato/preview');
    expect(body.equals(expected)).toBe(true);
    expect(countRenders()).toBe(0);
  });

  it('renders again after the melody has changed', async () => {
    await importCsv(server, 'id,title,melody\nrevised,Revised,march.abc');
    const before = await getPreview('revised');
    await importCsv(server, 'id,title,melody\nrevised,Revised,lament.abc');
    const after = await getPreview('revised');
    expect(after.body.equals(before.body)).toBe(false);
  });

  it('cuts an imported recording to 30 seconds', async () => {
    const tone = Float32Array.from({ length: 40 * 8000 }, (_, index) => Math.sin(index / 3) / 4);
    await importCsv(server, 'id,title,preview\nrecorded,Recorded,a.wav', {
      'a.wav': encodeWav([tone], 8000),
    });
    expect(await measureSeconds((await getPreview('recorded')).body)).toBeCloseTo(30, 0);
  });

  it('redirects to an imported URL in preference to the melody', async () => {
    await importCsv(
      server,
      'id,title,melody,preview\nhosted,Hosted,march.abc,https://media.example/a.mp3',
    );
    const response = await fetch(`${server.url}/songs/hosted/preview`, { redirect: 'manual' });
    expect(response.headers.get('location')).toBe('https://media.example/a.mp3');
  });

  it.each([
    ['a song without a melody', 'ue-o-muite-aruko', 'not_found'],
    ['an unknown song', 'no-such-song', 'song_not_found'],
  ])('answers 404 for %s', async (_name, songId, code) => {
    expect(await getPreview(songId)).toMatchObject({ status: 404, body: { code } });
  });
});

describe('GET /songs/:id/artwork', () => {
  it('serves an imported image with the type of its content', async () => {
    await importCsv(server, 'id,title,artwork\npictured,Pictured,a.jpg', { 'a.jpg': PNG_FILE });
    const { headers, body } = await server.anonymous.get('/songs/pictured/artwork');
    expect(headers.get('content-type')).toBe('image/png');
    expect(body).toEqual(PNG_FILE);
  });

  it('answers 404 for a song without artwork', async () => {
    expect((await server.anonymous.get('/songs/furusato/artwork')).status).toBe(404);
  });
});
