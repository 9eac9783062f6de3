import * as z from 'zod';
import { limits } from './limits.ts';
import { messages } from './messages.ts';

export const OAUTH_CLIENT_ID = 'app';
export const PHONE_REDIRECT_URI = 'cms://auth';

export const tokenReplySchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.number().int(),
});
export type TokenReply = z.infer<typeof tokenReplySchema>;

const { min, max } = limits.passwordCharacters;
export const passwordSchema = z.string().min(min, `At least ${min} characters`).max(max, `At most ${max} characters`);

export const changePasswordSchema = z.object({
  currentPassword: z.string().min(1, messages.required).max(max, `At most ${max} characters`),
  newPassword: passwordSchema,
});
export type ChangePassword = z.infer<typeof changePasswordSchema>;
