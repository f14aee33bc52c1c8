import { DAY_MS, HOUR_MS } from '@traffic/core/time/clock';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { createImage, createNoiseImage, createPhotoBase64 } from './test-images.ts';

const community = await createTestCommunity();
const { http, clock, createUser, listPhotoFiles, signedOut } = community;

const getStatus = async (photoPath) => (await http.inject(photoPath)).statusCode;

async function postPhoto(image?) {
  const author = await createUser();
  const id = await author.postReport({ photoBase64: await createPhotoBase64(image) });
  const { photoPath } = await signedOut.getIncident(id);
  return { author, id, photoPath, response: await http.inject(photoPath) };
}

async function getStoredState() {
  const rowCounts = await Promise.all(
    ['incidents', 'photos'].map((table) => community.countRows(table)),
  );
  return { rowCounts, files: await listPhotoFiles() };
}

test('stores a photo upright and without metadata', async () => {
  const image = createImage(64, 48)
    .jpeg()
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: 'PrivateCamera' }, IFD3: { GPSLatitudeRef: 'N' } });
  expect((await image.toBuffer()).includes('PrivateCamera')).toBe(true);
  const { response } = await postPhoto(image);
  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=60',
    'x-content-type-options': 'nosniff',
  });
  const { width, height, exif, icc } = await sharp(response.rawPayload).metadata();
  expect({ width, height, exif, icc }).toEqual({ width: 48, height: 64 });
});

test.each([
  ['a PNG', createImage().png(), 64],
  ['a WebP', createImage().webp(), 64],
  ['a photo that a rounding error made too wide', createImage(1281, 960).jpeg(), 1280],
  ['noise that re-encoding enlarges', createNoiseImage(1280, 1280).jpeg({ quality: 30 }), 1280],
])('stores %s as a JPEG within the limits', async (_title, image, width) => {
  const { rawPayload } = (await postPhoto(image)).response;
  expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'jpeg', width });
  expect(rawPayload.length).toBeLessThanOrEqual(500_000);
});

const jpeg = await createNoiseImage(200, 200).jpeg().toBuffer();
const png = await createNoiseImage(100, 100).png().toBuffer();
const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

test.each([
  ['500,001 bytes', 'photo_too_large', Buffer.concat([jpeg], 500_001)],
  ['2 MB', 'payload_too_large', Buffer.concat([jpeg], 2_000_000)],
  ['too many pixels', 'photo_too_large', await createImage(2000, 2000).png().toBuffer()],
  ['a truncated JPEG', 'invalid_photo', jpeg.subarray(0, jpeg.length >> 1)],
  ['a truncated JPEG header', 'invalid_photo', jpeg.subarray(0, 40)],
  ['a truncated PNG', 'invalid_photo', png.subarray(0, png.length >> 1)],
  ['an SVG', 'invalid_photo', Buffer.from(svg)],
  ['HTML', 'invalid_photo', Buffer.from('<script>alert(1)</script>')],
  ['no bytes', 'invalid_photo', Buffer.alloc(0)],
  ['malformed base64', 'invalid_photo', '%%%'],
])('refuses an upload of %s with %s and stores nothing', async (_title, code, upload) => {
  const stateBefore = await getStoredState();
  const user = await createUser();
  expect(await user.submitReport({ photoBase64: upload.toString('base64') })).toMatchObject({
    code,
  });
  expect(await getStoredState()).toEqual(stateBefore);
});

test('a report over the rate limit leaves no photo', async () => {
  const user = await createUser();
  await runInParallel(10, () => user.postReport());
  const stateBefore = await getStoredState();
  expect((await user.submitReport({ photoBase64: await createPhotoBase64() })).statusCode).toBe(
    429,
  );
  expect(await getStoredState()).toEqual(stateBefore);
});

test('the photo of a hidden report needs a signed path, which only its author and moderators get', async () => {
  const [{ author, id, photoPath }, other] = [await postPhoto(), await postPhoto()];
  await community.castVotes(other.id, 'flag', 5);
  await community.castVotes(id, 'flag', 4);
  const lastFlag = await (await createUser()).vote(id, { type: 'flag', reason: 'offensive' });
  expect(lastFlag).toMatchObject({ incident: { status: 'hidden' }, photoPath: null });
  expect(await getStatus(photoPath)).toBe(404);

  const moderator = await community.createModerator();
  const signedPath = (await moderator.getIncidentReview(id)).photoPath;
  expect(await getStatus(signedPath)).toBe(200);
  expect(await getStatus((await author.getIncident(id)).photoPath)).toBe(200);
  expect(await getStatus(signedPath.replace(photoPath, other.photoPath))).toBe(404);
  expect(await getStatus(`${photoPath}?signature=${moderator.token}`)).toBe(404);
  clock.advanceTime(2 * HOUR_MS);
  expect(await getStatus(signedPath)).toBe(404);

  await moderator.restoreIncident(id);
  expect(await getStatus(photoPath)).toBe(200);
  await moderator.removeIncident(id);
  expect(await getStatus(photoPath)).toBe(404);
});

test.each([false, true])(
  'deleting a report deletes its photo file (removed by a moderator: %s)',
  async (isRemoved) => {
    const filesBefore = await listPhotoFiles();
    const { author, id, photoPath } = await postPhoto();
    if (isRemoved) await (await community.createModerator()).removeIncident(id);
    await author.deleteIncident(id);
    expect(await getStatus(photoPath)).toBe(404);
    expect(await listPhotoFiles()).toEqual(filesBefore);
  },
);

test('a job deletes the file of an upload that failed after its write', async () => {
  const { photoStore } = community;
  async function putPhoto(storageId, bytes) {
    await photoStore.putPhoto(storageId, bytes);
    throw new Error('connection reset');
  }
  const node = await community.createNode({ photoStore: { ...photoStore, putPhoto } });
  const stateBefore = await getStoredState();
  await (await node.createUser()).submitReport({ photoBase64: await createPhotoBase64() });
  expect(await listPhotoFiles()).toHaveLength(stateBefore.files.length + 1);
  clock.advanceTime(2 * HOUR_MS);
  await community.runAllJobs();
  expect(await getStoredState()).toEqual(stateBefore);
});

const otherDatabaseCommunity = await createTestCommunity({ photoStore: community.photoStore });

test('no job of another database that shares the photo store deletes a photo', async () => {
  const { photoPath } = await postPhoto();
  otherDatabaseCommunity.clock.advanceTime(365 * DAY_MS);
  await otherDatabaseCommunity.runAllJobs();
  expect(await getStatus(photoPath)).toBe(200);
});
