import { resolve } from 'node:path';
import * as z from 'zod';
import { readEnvironment, type Environment } from '../settings.ts';

const PUBLISHING = ['CMS_MAIL_DIR', 'CMS_MAIL_RELOAD', 'CMS_DOVEADM_URL', 'CMS_DOVEADM_KEY'] as const;
const PORT_ERROR = 'must be a port number';
const port = z.coerce.number(PORT_ERROR).int(PORT_ERROR).min(1, PORT_ERROR).max(65535, PORT_ERROR);

const environmentSchema = z
  .object({
    CMS_MAIL_HOST: z.hostname('must be a host name like mail.example.com').optional(),
    CMS_MAIL_IMAP_PORT: port.default(993),
    CMS_MAIL_SMTP_PORT: port.default(587),
    CMS_MAIL_DIR: z.string().optional(),
    CMS_MAIL_RELOAD: z.string().optional(),
    CMS_DOVEADM_URL: z.url({ protocol: /^https?$/, error: 'must be an address like http://127.0.0.1:4080' }).optional(),
    CMS_DOVEADM_KEY: z.string().optional(),
  })
  .check(({ value, issues }) => {
    if (!PUBLISHING.some((name) => value[name])) return;
    for (const name of (['CMS_MAIL_HOST', ...PUBLISHING] as const).filter((each) => !value[each]))
      issues.push({
        code: 'custom',
        input: undefined,
        path: [name],
        message: 'is needed with the other mail settings',
      });
  });

export interface Doveadm {
  url: string;
  key: string;
}

/** How this server reaches Postfix and Dovecot. */
export interface MailLink {
  folder: string;
  reloadCommand: string;
  doveadm: Doveadm;
}

export function readMailSettings(environment: Environment) {
  const env = readEnvironment(environmentSchema, environment);
  const { CMS_MAIL_DIR: folder, CMS_MAIL_RELOAD: reloadCommand, CMS_DOVEADM_URL: url, CMS_DOVEADM_KEY: key } = env;
  const link: MailLink | undefined =
    folder && reloadCommand && url && key
      ? { folder: resolve(folder), reloadCommand, doveadm: { url, key } }
      : undefined;
  return { host: env.CMS_MAIL_HOST, imapPort: env.CMS_MAIL_IMAP_PORT, smtpPort: env.CMS_MAIL_SMTP_PORT, link };
}
export type MailSettings = ReturnType<typeof readMailSettings>;
