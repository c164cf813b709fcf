import type { PhotoSize } from '@island-ride/core/photos';
import { refusals } from '@island-ride/core/protocol';
import { DAY, earlier } from '@island-ride/core/time';
import { sql } from 'kysely';
import type { Change } from '../../change';
import { type Db, notFound } from '../../db';
import type { Services } from '../../services';
import { resizePhoto } from './resizing';

const PATH = '/photos/';

/** A photo is uploaded before the form that uses it is saved, and a form can stay open for days. */
const GRACE = 7 * DAY;

export function photoUrlOf(photoId: string | null): string {
  return photoId ? PATH + photoId : '';
}

/** The value for a `photo_id` column. Undefined, which leaves the column alone, stays undefined. */
export async function photoIdFor(
  tx: Change,
  photoUrl: string | undefined,
): Promise<string | null | undefined> {
  if (photoUrl === undefined) return undefined;
  if (photoUrl === '') return null;
  const { id } = await tx.db
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoUrl.slice(PATH.length))
    .forKeyShare()
    .executeTakeFirstOrThrow(() =>
      refusals.INVALID_INPUT({ cause: 'photoUrl must be the address of an uploaded photo' }),
    );
  return id;
}

export async function storePhoto({ db, clock }: Services, file: Blob): Promise<string> {
  const { id } = await db
    .insertInto('photos')
    .values({ ...(await resizePhoto(file)), created_at: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return photoUrlOf(id);
}

export async function readPhoto(db: Db, id: string, size: PhotoSize = 'large'): Promise<Blob> {
  const photo = await db
    .selectFrom('photos')
    .select(size)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return new Blob([new Uint8Array(photo[size])], { type: 'image/webp' });
}

/** The foreign keys say what uses a photo, so this need not know the features above it. */
export async function purgeUnusedPhotos({ db, clock }: Services): Promise<void> {
  const { rows: uses } = await sql<{ table: string; column: string }>`
    select conrelid::regclass::text as "table", attname as "column"
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'photos'::regclass`.execute(db);
  const isUnused = uses.map(
    ({ table, column }) =>
      sql<boolean>`not exists (select from ${sql.table(table)} where ${sql.ref(column)} = photos.id)`,
  );
  await db
    .deleteFrom('photos')
    .where('created_at', '<=', earlier(clock.now(), GRACE))
    .where((eb) => eb.and(isUnused))
    .execute();
}
