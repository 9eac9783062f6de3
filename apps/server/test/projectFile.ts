import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse, stringify } from 'yaml';
import { applyProjectFile } from '../src/provisioning/applyFile.ts';
import type { TestServer } from './server.ts';

const manual = readFileSync(new URL('../../../docs/project-file.md', import.meta.url), 'utf8');

/** The manual's complete example, of the project `bakery`. */
export const EXAMPLE = /```yaml\n([^]*?)```/.exec(manual)![1]!;

export async function applyText(cms: TestServer, text: string | Buffer) {
  const path = join(cms.services.settings.dataDir, 'project.yaml');
  await writeFile(path, text);
  return (await applyProjectFile(cms.services, path)).join('\n');
}

/** Applies the example, after `edit` has changed it. `edit` also gets the sections by key. */
export function applyExample(cms: TestServer, edit: (file, sections) => unknown = () => undefined) {
  const file = parse(EXAMPLE, { schema: 'failsafe' });
  edit(file, Object.fromEntries(file.sections.map((section) => [section.key, section])));
  return applyText(cms, stringify(file));
}

/** The example's administrator, as if she had accepted her invitation. */
export async function bakeryOf(cms: TestServer) {
  const { id } = await cms.db.write((trx) =>
    trx
      .updateTable('users')
      .set({ status: 'active' })
      .where('email', '=', 'zoe@nunez.example')
      .returning('id')
      .executeTakeFirstOrThrow(),
  );
  const api = cms.as(id);
  const manifest = async () => (await api.get('/manifest')).body;
  const ids = Object.fromEntries((await manifest()).sections.map((section) => [section.key, section.id]));
  const create = async (key: string, values: object) => {
    const answer = await api.post(`/records/${crypto.randomUUID()}`, { sectionId: ids[key], values });
    if (answer.status !== 201) throw new Error(answer.body.detail);
    return answer.body;
  };
  return { api, ids, create, sectionKeys: async () => (await manifest()).sections.map(({ key }) => key) };
}
