import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { limits } from '@dos/core/limits';
import { PHOTO_SIZES, parsePhotoUrl, photoUrlAtSize } from '@dos/core/photos';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { DOG, addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { users } from '../../db/schema/account/users';
import { messages } from '../../db/schema/chat';
import { media } from '../../db/schema/photos';
import { setPhotos } from './attachments';
import { sweepMedia } from './sweep';
import { signPhotoUrl } from './uploads';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(server.close);
const { context, db, guest } = server;

const statusOf = async (url: string) => (await guest.get(url)).status;
const isOnDisk = (url: string) =>
  existsSync(context.mediaStore.pathOf(parsePhotoUrl(url).id, 'full'));

describe('uploads', () => {
  it('serves every size with immutable caching', async () => {
    const url = await uploadPhoto(await server.signUp());
    for (const size of PHOTO_SIZES) {
      expect((await guest.get(photoUrlAtSize(url, size))).headers).toMatchObject({
        'content-type': 'image/webp',
        'cache-control': expect.stringContaining('immutable'),
      });
    }
    expect(await statusOf(url.replace('full', 'huge'))).toBe(404);
    expect(await statusOf('/media/not-an-id/hash/full.webp')).toBe(404);
  });

  it.each([1, limits.photoBytes])('names the limit when %i bytes over it', async (excess) => {
    const user = await server.signUp();
    const { status, body } = await user.upload(Buffer.alloc(limits.photoBytes + excess));
    expect([status, body.message]).toEqual([413, 'Use a photo of 15 MB or less.']);
  });

  it('says how to send the file', async () => {
    const user = await server.signUp();
    for (const { body } of [
      await user.upload(Buffer.from('x'), 'photo'),
      await user.post('/media', {}),
    ]) {
      expect(body.fields.file).toMatch(/multipart field "file"/);
    }
  });

  it('leaves no record when the disk fails', async () => {
    const user = await server.signUp();
    vi.spyOn(context.mediaStore, 'save').mockRejectedValueOnce(new Error('No space left'));
    await expect(uploadPhoto(user)).rejects.toThrow(/500/);
    expect(await db.$count(media, eq(media.uploaderId, user.id))).toBe(0);
  });
});

describe('attaching', () => {
  it("refuses someone else's photo and makes no dog", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const { body } = await other.post('/dogs', { ...DOG, photoUrls: [await uploadPhoto(owner)] });
    expect(body.code).toBe('photo_unavailable');
    expect((await ok(other.get('/me/dogs'))).items).toEqual([]);
  });

  it('stores our own path whatever host the URL came with', async () => {
    const owner = await server.signUp();
    const url = await uploadPhoto(owner);
    const dog = await addDog(owner, { photoUrls: [`https://elsewhere.example${url}?x=1`, url] });
    expect(dog.photoUrls).toEqual([url]);
  });

  it('opens a chat photo only by a signed link, in every size, for a short time', async () => {
    const [sender, friend] = [await server.signUp(), await server.signUp()];
    const { conversationId } = await server.befriend(sender, friend);
    const [id, url, otherUrl] = [
      randomUUID(),
      await uploadPhoto(sender),
      await uploadPhoto(sender),
    ];
    await db
      .insert(messages)
      .values({ id, conversationId, seq: 1, senderId: sender.id, text: '', sentAt: new Date() });
    await setPhotos(db, sender.id, { type: 'message', id }, [url]);
    const link = signPhotoUrl(context, url);

    expect(await statusOf(url)).toBe(404);
    expect(await statusOf(signPhotoUrl(context, otherUrl).replace(otherUrl, url))).toBe(404);
    expect((await guest.get(link)).headers['cache-control']).toBe('no-store');
    server.clock.advance({ minutes: 29 });
    expect(await statusOf(photoUrlAtSize(link, 'card'))).toBe(200);
    server.clock.advance({ minutes: 31 });
    expect(await statusOf(link)).toBe(404);
  });
});

describe('removal', () => {
  it('stops serving a removed photo at once and sweeps it, unless another dog has it', async () => {
    const owner = await server.signUp();
    const [removed, shared] = [await uploadPhoto(owner), await uploadPhoto(owner)];
    const dog = await addDog(owner, { photoUrls: [removed, shared] });
    await addDog(owner, { photoUrls: [shared] });

    await ok(owner.delete(`/dogs/${dog.id}`));
    expect([await statusOf(removed), await statusOf(shared)]).toEqual([404, 200]);
    await sweepMedia(context);
    expect([isOnDisk(removed), isOnDisk(shared)]).toEqual([false, true]);
  });

  it('sweeps an upload that stays unattached for three days', async () => {
    const url = await uploadPhoto(await server.signUp());
    server.clock.advance({ hours: 70 });
    await sweepMedia(context);
    expect(isOnDisk(url)).toBe(true);
    server.clock.advance({ hours: 4 });
    await sweepMedia(context);
    expect(isOnDisk(url)).toBe(false);
  });

  it("ends a deleted account's photos, but not one that it gave to another's dog", async () => {
    const [user, friend] = [await server.signUp(), await server.signUp()];
    const urls = await Promise.all(Array.from({ length: 4 }, () => uploadPhoto(user)));
    const [avatarUrl, onOwnDog, , gift] = urls;
    await ok(user.patch('/me', { avatarUrl }));
    await addDog(user, { photoUrls: [onOwnDog] });
    const friendsDog = await addDog(friend);
    await server.addCoCarer(friendsDog.id, user);
    await ok(user.patch(`/dogs/${friendsDog.id}`, { photoUrls: [gift] }));

    await db.update(users).set({ deletedAt: new Date() }).where(eq(users.id, user.id));
    expect(await Promise.all(urls.map(statusOf))).toEqual([404, 404, 404, 200]);
    await db.delete(users).where(eq(users.id, user.id));
    await sweepMedia(context);
    expect(urls.map(isOnDisk)).toEqual([false, false, false, true]);
  });
});
