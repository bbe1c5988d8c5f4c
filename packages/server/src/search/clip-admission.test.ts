import { expect, test } from 'vitest';
import { createClipAdmission, MAX_CLIPS_PER_WORKER } from './clip-admission';

function createAdmissionWithPendingClips(familyIds) {
  const admitClip = createClipAdmission(1);
  for (const familyId of familyIds) {
    for (let count = 0; count < MAX_CLIPS_PER_WORKER / 2; count++)
      admitClip(familyId, () => new Promise(() => {}));
  }
  return admitClip;
}

test('a family that has used its share does not block another', async () => {
  const admitClip = createAdmissionWithPendingClips(['a']);
  await expect(admitClip('a', async () => 'done')).rejects.toMatchObject({ code: 'server_busy' });
  await expect(admitClip('b', async () => 'done')).resolves.toBe('done');
});

test('a full queue refuses every family', async () => {
  const admitClip = createAdmissionWithPendingClips(['a', 'b']);
  await expect(admitClip('c', async () => 'done')).rejects.toMatchObject({ code: 'server_busy' });
});

test('a failed clip releases its capacity', async () => {
  const admitClip = createClipAdmission(1);
  for (let count = 0; count <= MAX_CLIPS_PER_WORKER; count++) {
    await expect(admitClip('a', () => Promise.reject(new Error('crash')))).rejects.toThrow('crash');
  }
});
