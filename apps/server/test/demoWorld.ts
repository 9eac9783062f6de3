import { seedDemo } from '../src/demo/seed.ts';
import { loadSections } from '../src/projects/sections.ts';

/** Seeds the real demo and describes it as `seedWorld` does. Consent is answered, so a first sign-in lands on Home. */
export async function demoWorld(services, siteUrl: string) {
  const { db } = services;
  const accounts = await seedDemo(services, { siteUrl });
  await db.write((trx) => trx.updateTable('users').set({ aiConsent: 'refused' }).execute());

  const rows = await db.read.selectFrom('users').select(['id', 'email']).execute();
  const users = accounts.map(({ role, email, password }) => [
    role,
    { ...rows.find((row) => row.email === email), password },
  ]);
  const describe = async (key: string) => {
    const { id } = await db.read.selectFrom('projects').select('id').where('key', '=', key).executeTakeFirstOrThrow();
    const sections = await loadSections(db.read, id);
    return { id, sections: Object.fromEntries(sections.map((section) => [section.key, section.id])) };
  };
  const { id: projectId, sections } = await describe('demo');
  return { projectId, sections, other: await describe('other'), users: Object.fromEntries(users) };
}
