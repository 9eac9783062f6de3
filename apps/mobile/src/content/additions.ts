import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { choose } from '@/components/dialogs';
import { toast } from '@/components/toast';
import { deviceTable } from '@/device/deviceTable';
import { otherTabs } from '@/device/tabs';
import { formatCount } from '@/lib/format';
import { messageOf, problemOf } from '@/services/problem';
import { createRecord } from '@/services/recordWrites';
import { isOnline, onReconnect } from '@/stores/connection';
import { currentUserId } from '@/stores/session';
import type { PickedFile } from '@/uploads/pickFiles';
import { uploadsAmong, useUploads } from '@/uploads/uploads';
import { nextSteps, titleFromName, type Addition } from './photoBatch';

const KEY = 'photoAdditions';
/** Answers after which the same request may still succeed. */
const PASSING = [401, 408, 429];

const tableOf = (userId: string) => deviceTable<Addition[]>('preferences', userId);

export const useAdditions = create<{ waiting: Addition[] }>(() => ({ waiting: [] }));

/** Asks whether the photos go on the site, and keeps the answer on the device until they are uploaded. */
export async function addPhotos(userId: string, sectionId: string, photos: PickedFile[]): Promise<void> {
  if (photos.length === 0) return;
  const state = await choose({
    title: `Add ${formatCount(photos.length, 'photo')}`,
    choices: [
      { value: 'published', label: 'Publish', description: 'Each is on your website as soon as it is uploaded.' },
      { value: 'draft', label: 'Keep as drafts', description: 'Give them titles first, and publish them later.' },
    ],
    cancelLabel: null,
  });
  const added = photos.map(({ id, alt, name }) => ({
    sectionId,
    recordId: randomUUID(),
    values: { title: alt || titleFromName(name), coverFileId: id, state: state ?? 'draft' },
  }));
  await tableOf(userId).update(KEY, (waiting = []) => [...waiting, ...added]);
}

async function addArrived(userId: string): Promise<void> {
  const table = tableOf(userId);
  const waiting = (await table.get(KEY)) ?? [];
  if (waiting.length === 0) return;
  const { cancelled, ready } = nextSteps(waiting, await uploadsAmong(waiting.map(({ values }) => values.coverFileId)));
  const forget = ({ recordId }: Addition) =>
    table.update(KEY, (all) => all?.filter((each) => each.recordId !== recordId));

  for (const addition of cancelled) await forget(addition);
  for (const addition of ready) {
    if (!isOnline() || currentUserId() !== userId) return;
    await createRecord(addition.sectionId, addition.recordId, addition.values).catch((error: unknown) => {
      const status = problemOf(error)?.status;
      if (status === undefined || PASSING.includes(status)) throw error;
      if (status !== 409) toast(`“${addition.values.title}” was not added. ${messageOf(error)}`, { tone: 'error' });
    });
    await forget(addition);
  }
}

const RETRY_MS = 15_000;

/** Turns uploaded photos into items, on whatever screen the user is. Returns the function that stops it. */
export function watchAdditions(userId: string): () => void {
  const table = tableOf(userId);
  let line: Promise<unknown> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  const advance = () => {
    clearTimeout(retry);
    line = line
      .then(() => otherTabs.exclude(KEY, () => addArrived(userId)))
      .catch(() => (retry = setTimeout(advance, RETRY_MS)));
  };
  const show = () =>
    table.get(KEY).then(
      (waiting = []) => currentUserId() === userId && useAdditions.setState({ waiting }),
      () => undefined,
    );
  const statuses = ({ all }: { all: { status: string }[] }) => all.map(({ status }) => status).join();

  const stops = [
    table.subscribe(({ key }) => key === KEY && void show().then(advance)),
    useUploads.subscribe((now, before) => statuses(now) !== statuses(before) && advance()),
    onReconnect(advance),
  ];
  void show().then(advance);
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    useAdditions.setState({ waiting: [] });
  };
}
