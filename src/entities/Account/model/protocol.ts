import {z} from 'zod';
import {LANGUAGES} from '../../../shared/i18n/languages';

export const SIGN_IN_CODE = {digits: 6, minutes: 10, tries: 5};

/** The `error` of each refusal that the server gives, with its HTTP status. */
export const REFUSAL_STATUS = {
  badRequest: 400,
  wrongCode: 401,
  signInRequired: 401,
  tooLarge: 413,
  badReceipt: 422,
  tooManyRequests: 429,
  noVerifier: 501,
  mailFailed: 502,
};

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** Pasted text brings zero-width and direction marks along. */
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060]/g;

const typedText = z
  .string()
  .max(320)
  .overwrite(text => text.normalize('NFKC').replace(INVISIBLE, '').trim());

export const emailSchema = typedText.toLowerCase().pipe(z.email().max(254));

const codeSchema = typedText.overwrite(text => text.replace(/[\s-]/g, ''));

export const isWholeCode = (text: string): boolean =>
  new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`).test(
    codeSchema.safeParse(text).data ?? '',
  );

export const signInRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema.optional(),
  language: z.enum(LANGUAGES).catch('en'),
});

export const refreshRequestSchema = z.object({refreshToken: z.string()});

export const receiptRequestSchema = z.object({receipt: z.string().min(1)});

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  isPremium: z.boolean(),
});

export const signInReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type SignInReply = z.infer<typeof signInReplySchema>;
export type User = z.infer<typeof userSchema>;
