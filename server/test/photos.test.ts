import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { MAX_PHOTO_BYTES } from '@kaurimi/core/api/photos';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createFamily, createTask } from '../../test/support/families';
import { createImage, uploadPhoto } from '../../test/support/photos';
import { completeTask, createFamilyWithTask } from '../../test/support/tasks';
import { setUpTestServer } from '../../test/support/testServer';

const server = setUpTestServer();

async function getStoredMetadata(file) {
  const { child } = await createFamily(server);
  const { url } = await uploadPhoto(child, file);
  return sharp(await child.get(url)).metadata();
}

function listPhotoFiles(family) {
  return readdir(path.join(server.runtime.settings.PHOTO_DIR, family.id));
}

function setUpPhotoTask() {
  return createFamilyWithTask(server, () => ({ photoRequired: true }));
}

async function setUpCompletionWithPhoto() {
  const setup = await setUpPhotoTask();
  const photo = await uploadPhoto(setup.mia);
  return { ...setup, photo, request: await completeTask(setup.mia, setup.task, { photoId: photo.id }) };
}

describe('upload', () => {
  test('a portrait photo is stored upright', async () => {
    const sidewaysJpeg = await createImage({ width: 400, height: 300 })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await getStoredMetadata(sidewaysJpeg)).toMatchObject({ width: 300, height: 400 });
  });

  test('location data is removed', async () => {
    const geotaggedJpeg = await createImage()
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } })
      .jpeg()
      .toBuffer();
    expect((await sharp(geotaggedJpeg).metadata()).exif).toBeDefined();
    expect((await getStoredMetadata(geotaggedJpeg)).exif).toBeUndefined();
  });

  test.each(['jpeg', 'png', 'webp'])('a large %s is stored as a JPEG of 1280 pixels', async (format) => {
    const file = await createImage({ width: 2000, height: 1000 }).toFormat(format).toBuffer();
    expect(await getStoredMetadata(file)).toMatchObject({ format: 'jpeg', width: 1280, height: 640 });
  });

  test.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['a text file', async () => Buffer.from('not a photo')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a GIF', () => createImage().gif().toBuffer()],
    ['a truncated JPEG', async () => (await createImage().jpeg().toBuffer()).subarray(0, 500)],
  ])('%s is refused', async (_description, createFile) => {
    const { child } = await createFamily(server);
    await expect(uploadPhoto(child, await createFile())).rejects.toMatchObject({ code: 'invalid_photo' });
  });

  test.each([
    ['bytes', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['pixels', () => createImage({ width: 8001, height: 8000 }).jpeg({ optimiseCoding: false }).toBuffer()],
  ])('a file with too many %s is refused with the limits', async (_unit, createFile) => {
    const { child } = await createFamily(server);
    await expect(uploadPhoto(child, await createFile())).rejects.toThrow('at most 15 MB and 64 megapixels');
  });

  test('a body that is not multipart is refused', async () => {
    const { child } = await createFamily(server);
    await expect(child.post('/photos', {})).rejects.toMatchObject({ code: 'invalid_photo' });
  });

  test('concurrent uploads with one id store one photo', async () => {
    const { family, child } = await createFamily(server);
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => uploadPhoto(child, undefined, `?id=${id}`)));
    expect(await listPhotoFiles(family)).toEqual([`${id}.jpg`]);
  });

  test("an upload cannot replace another member's photo", async () => {
    const { leo, photo } = await setUpCompletionWithPhoto();
    await expect(uploadPhoto(leo, undefined, `?id=${photo.id}`)).rejects.toMatchObject({
      code: 'already_exists',
    });
  });
});

describe('access', () => {
  test("a parent can download a completion's photo", async () => {
    const { parent, request } = await setUpCompletionWithPhoto();
    expect((await parent.request('GET', request.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
  });

  test('another family cannot download it', async () => {
    const { photo } = await setUpCompletionWithPhoto();
    const { parent: otherParent } = await createFamily(server);
    await expect(otherParent.get(photo.url)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('a task that requires a photo is refused without one', async () => {
    const { mia, task } = await setUpPhotoTask();
    await expect(completeTask(mia, task)).rejects.toMatchObject({ code: 'photo_required' });
  });

  test("a completion cannot use a sibling's photo", async () => {
    const { mia, leo, task } = await setUpPhotoTask();
    const photo = await uploadPhoto(leo);
    await expect(completeTask(mia, task, { photoId: photo.id })).rejects.toMatchObject({
      code: 'photo_unavailable',
    });
  });

  test('two pending completions cannot share a photo', async () => {
    const { parent, mia, photo } = await setUpCompletionWithPhoto();
    await expect(completeTask(mia, await createTask(parent), { photoId: photo.id })).rejects.toMatchObject({
      code: 'photo_unavailable',
    });
  });
});

describe('retention', () => {
  async function countFilesAfterDays(family, dayCount) {
    server.clock.advanceBy(dayCount * DAY_MS);
    await server.runJobs();
    return (await listPhotoFiles(family)).length;
  }

  test.each(['approve', 'reject'])(
    'the file is deleted 30 days after the decision to %s',
    async (decision) => {
      const { family, parent, request } = await setUpCompletionWithPhoto();
      await parent.post(`/requests/${request.id}/${decision}`);
      expect(await countFilesAfterDays(family, 29)).toBe(1);
      expect(await countFilesAfterDays(family, 1)).toBe(0);
    },
  );

  test('an expired photo is neither linked nor served before the job runs', async () => {
    const { parent, request, photo } = await setUpCompletionWithPhoto();
    await parent.post(`/requests/${request.id}/approve`);
    server.clock.advanceBy(30 * DAY_MS);
    expect((await parent.get(`/requests/${request.id}/receipt`)).request.photoUrl).toBeNull();
    await expect(parent.get(photo.url)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('the photo of a pending completion is kept', async () => {
    const { family } = await setUpCompletionWithPhoto();
    expect(await countFilesAfterDays(family, 90)).toBe(1);
  });

  test('undoing an approval keeps the photo', async () => {
    const { family, parent, request } = await setUpCompletionWithPhoto();
    await parent.post(`/requests/${request.id}/approve`);
    await parent.post(`/requests/${request.id}/undo`);
    expect(await countFilesAfterDays(family, 90)).toBe(1);
  });

  test('a photo that no record uses is deleted after 8 days', async () => {
    const { family, child } = await createFamily(server);
    await uploadPhoto(child);
    expect(await countFilesAfterDays(family, 8)).toBe(0);
  });

  test("a file that cannot be deleted does not keep another family's photos", async () => {
    const blockedFamily = await createFamily(server);
    const { id } = await uploadPhoto(blockedFamily.child);
    const blockedPath = path.join(server.runtime.settings.PHOTO_DIR, blockedFamily.family.id, `${id}.jpg`);
    // Deleting a directory as a file fails, even for root.
    await rm(blockedPath);
    await mkdir(blockedPath);
    onTestFinished(() => rm(blockedPath, { recursive: true }));
    const { family, child } = await createFamily(server);
    await uploadPhoto(child);
    server.clock.advanceBy(9 * DAY_MS);

    await expect(server.runJobs()).rejects.toThrow('delete-expired-photos');
    expect(await listPhotoFiles(family)).toEqual([]);
  });
});
