import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { referredKeys } from '../../src/files/keys.ts';
import { sweepLeftovers } from '../../src/files/sweep.ts';
import { pdf } from '../fileFixtures.ts';
import { emptyInstallation, inspect, populate, serve } from './installation.ts';

const KILLS = 100;

/** Repeats until the server is gone. Any answer but success is a fault. */
async function untilKilled(work) {
  try {
    for (;;) await work();
  } catch (error) {
    if (!(error instanceof TypeError && /fetch failed|terminated/.test(error.message))) throw error;
  }
}

function confirmed(answer) {
  expect(answer.status, answer.body.detail).toBeLessThan(300);
  return answer.body;
}

test(
  `after ${KILLS} kills during saves and uploads, all that was confirmed is there and nothing else is left`,
  { timeout: 900_000 },
  async () => {
    const env = await emptyInstallation({ sqlite: true });
    const world = await populate(env);
    const bytes = await pdf();
    const [files, titles] = [new Set<string>(), new Map<string, { version: number; title: string }>()];

    async function uploadAndSave(editor, onSaved) {
      const file = confirmed(await editor.upload(bytes, 'menu.pdf'));
      files.add(file.id);
      const id = randomUUID();
      let record = confirmed(
        await editor.post(`/records/${id}`, {
          sectionId: world.sections.documents,
          values: { title: 'First', file: file.id },
        }),
      );
      for (const title of ['Second', 'Third']) {
        titles.set(id, { version: record.version, title: record.values.title });
        onSaved();
        record = confirmed(await editor.put(`/records/${id}`, { version: record.version, values: { title } }));
      }
      titles.set(id, { version: record.version, title: record.values.title });
    }

    for (const delay of fc.sample(fc.nat(60), { seed: 1, numRuns: KILLS })) {
      const server = await serve(env);
      let onSaved;
      const working = new Promise((resolve) => (onSaved = resolve));
      const writers = Promise.all(
        [1, 2, 3, 4].map(() => untilKilled(() => uploadAndSave(world.as(server, 'editor'), onSaved))),
      );
      await Promise.race([working, writers]);
      await setTimeout(delay);
      await server.stop('SIGKILL');
      await writers;
    }

    const editor = world.as(await serve(env), 'editor');
    expect(titles.size).toBeGreaterThanOrEqual(KILLS);
    for (const [id, { version, title }] of titles) {
      const { items } = confirmed(await editor.get(`/records/${id}/revisions`));
      expect(items.find((revision) => revision.version === version).values.title).toBe(title);
    }

    await inspect(env, async (services) => {
      const records = await services.db.read.selectFrom('records').select('values').execute();
      for (const { values } of records) files.add(JSON.parse(values).file);
      expect(confirmed(await editor.get(`/sections/${world.sections.documents}/records`)).total).toBe(records.length);
      for (const id of files) expect((await editor.get(`/files/${id}`)).bytes.equals(bytes)).toBe(true);

      await sweepLeftovers(services, { minimumAgeMs: 0 });
      const onDisk = async (folder) =>
        (await readdir(join(env.CMS_DATA_DIR, folder), { recursive: true, withFileTypes: true }))
          .filter((entry) => entry.isFile())
          .map(({ name }) => name);
      expect(await onDisk('incoming')).toEqual([]);
      expect((await onDisk('media')).sort()).toEqual(
        (await referredKeys(services.db.read)).map(({ key }) => key).sort(),
      );
    });
  },
);
