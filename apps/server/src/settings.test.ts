import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

test('with no settings, the server listens on loopback and trusts no proxy', () => {
  expect(readSettings({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    publicUrl: 'http://127.0.0.1:4000',
    trustedProxies: [],
    databaseUrl: undefined,
  });
});

test('stray spaces, capitals and a closing slash do not change the public address', () => {
  expect(readSettings({ CMS_PUBLIC_URL: ' HTTPS://CMS.Example.com/ ' }).publicUrl).toBe('https://cms.example.com');
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ CMS_PUBLIC_URL: 'cms.example.com' }, 'CMS_PUBLIC_URL must be an address'],
  [{ CMS_PUBLIC_URL: 'https://example.com/cms' }, 'CMS_PUBLIC_URL must have no path'],
  [{ CMS_TRUSTED_PROXIES: 'true' }, 'CMS_TRUSTED_PROXIES must be IP addresses'],
  [{ DATABASE_URL: 'mysql://root:secret@db/cms' }, 'DATABASE_URL must be an address'],
  [{ S3_BUCKET: 'media' }, 'S3_ENDPOINT is needed'],
])('%o is refused by name', (environment, message) => expect(() => readSettings(environment)).toThrow(message));
