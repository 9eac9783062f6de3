import { isPhoto, type Crop, type FileVersion } from '@cms/contract/files';
import type { Page } from '@cms/contract/paging';
import { timestamp, type Queries } from '../db/db.ts';
import { onPage } from '../db/paging.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import type { Member } from '../projects/member.ts';
import type { Services } from '../services.ts';
import { storedBytes } from '../storage/storage.ts';
import { moveFocalPoint } from './focalPoint.ts';
import { cropPhoto } from './formats/photo.ts';
import { prepareContent, type Received } from './formats/prepare.ts';
import { storedName } from './names.ts';
import { withStage, type Stage } from './staging.ts';
import { changeFile, insertVersion } from './store.ts';
import { cropOf, focalPointOf, requireFile, requireVersion, type FileRow, type VersionRow } from './stored.ts';
import { editsLiveUses } from './usage.ts';

type NewVersion = Omit<VersionRow, 'fileId' | 'version' | 'savedBy' | 'savedAt'>;

async function requireReplaceable(queries: Queries, member: Member, id: string): Promise<FileRow> {
  const file = await requireFile(queries, member, id, 'edit');
  if (await editsLiveUses(queries, member, id)) return file;
  throw new Refusal(403, 'live_items_read_only', 'The site shows this file in a section that you cannot edit');
}

/** Makes `next` the current version. A crop keeps its original's digest, which tells a new picture from a new cut. */
async function addVersion(trx: Queries, member: Member, file: FileRow, next: NewVersion): Promise<void> {
  const isSamePicture = next.digest === file.digest;
  if (isSamePicture && next.crop === file.crop) return;
  const version = file.version + 1;
  await insertVersion(trx, { ...next, fileId: file.id, version, savedBy: member.user.id, savedAt: timestamp() });
  const before = focalPointOf(file);
  const focalPoint = before && isSamePicture ? moveFocalPoint(before, cropOf(file), cropOf(next)) : null;
  await changeFile(trx, member, file, {
    version,
    name: storedName(file.name, next.mime),
    focalPoint: focalPoint && JSON.stringify(focalPoint),
  });
}

export async function replaceContent(
  services: Services,
  member: Member,
  id: string,
  receive: (stage: Stage) => Promise<Received>,
): Promise<void> {
  const file = await requireReplaceable(services.db.read, member, id);
  await withStage(services, async (stage) => {
    const received = await receive(stage);
    const content = await prepareContent(stage.path, received);
    if (isPhoto(content) !== isPhoto(file))
      throw invalid({ file: isPhoto(file) ? 'Replace a photo with a photo' : 'Replace a PDF with a PDF' });
    const next = { ...content, storageKey: stage.key, digest: received.digest, crop: null };
    await stage.commit(content.sizeBytes, async (trx) =>
      addVersion(trx, member, await requireReplaceable(trx, member, id), next),
    );
  });
}

const uncroppedVersion = (file: FileRow) => cropOf(file)?.original.version ?? file.version;

/** Always cuts from the uncropped photo, so that cropping again loses no quality and may take in more. */
export async function cropFile(services: Services, member: Member, id: string, crop: Crop): Promise<void> {
  const { db, storage } = services;
  const file = await requireReplaceable(db.read, member, id);
  const { version, storageKey, digest, mime, width, height } = await requireVersion(
    db.read,
    id,
    uncroppedVersion(file),
  );
  if (width === null || height === null) throw new Refusal(422, 'invalid', 'Only a photo can be cropped');
  if (crop.rotate === 0 && crop.area.width === 1 && crop.area.height === 1)
    return db.write((trx) => restoreVersion(trx, member, id));

  await withStage(services, async (stage) => {
    const bytes = await storedBytes(storage, storageKey);
    const content = await cropPhoto(stage.path, { bytes, mime, width, height }, crop);
    const cut = JSON.stringify({ ...crop, original: { version, width, height } });
    await stage.commit(content.sizeBytes, async (trx) => {
      const current = await requireReplaceable(trx, member, id);
      if (current.digest !== digest)
        throw new Refusal(409, 'file_changed', 'This photo has just been replaced. Open it again');
      await addVersion(trx, member, current, { ...content, storageKey: stage.key, digest, crop: cut });
    });
  });
}

/** Brings back an earlier version, or else the uncropped photo, as a new version. */
export async function restoreVersion(trx: Queries, member: Member, id: string, version?: number): Promise<void> {
  const file = await requireReplaceable(trx, member, id);
  await addVersion(trx, member, file, await requireVersion(trx, id, version ?? uncroppedVersion(file)));
}

export async function listVersions(
  read: Queries,
  member: Member,
  id: string,
  page: number,
): Promise<Page<FileVersion>> {
  const file = await requireFile(read, member, id, 'read');
  const rows = await read
    .selectFrom('fileVersions')
    .leftJoin('users', 'users.id', 'savedBy')
    .select(['version', 'mime', 'sizeBytes', 'width', 'height', 'crop', 'savedAt', 'users.name as savedByName'])
    .where('fileId', '=', id)
    .orderBy('version', 'desc')
    .$call(onPage(page))
    .execute();
  return { items: rows.map((row) => ({ ...row, crop: cropOf(row) })), total: file.version, page };
}
