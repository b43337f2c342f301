import { z } from 'zod';
import { id, isoTime, spelledInput, textInput } from './fields';
import { problem } from './problems';

export const LANGUAGES = ['en', 'pt-BR'] as const;
export type Language = (typeof LANGUAGES)[number];

const email = textInput(254)
  .toLowerCase()
  .pipe(z.email(problem('invalid_email')));
const password = z.string(problem('required')).min(1, problem('required')).max(256, problem('too_long'));
const newPassword = password.min(8, problem('password_too_short'));
const code = spelledInput((text) => /^\d{6}$/.exec(text.replace(/[\s-]/g, ''))?.[0] ?? null, 'invalid_code');
const language = z.enum(LANGUAGES);

export const userSchema = z.object({
  id,
  email: z.string(),
  createdAt: isoTime,
  biometricLock: z.boolean(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  language,
  pushAlerts: z.boolean(),
  emailAlerts: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const signUpSchema = z.object({ email, password: newPassword, language: language.optional() });

export const signInSchema = z
  .object({ email, password: password.nullish(), code: code.nullish() })
  .refine((body) => Boolean(body.password ?? body.code), {
    path: ['password'],
    message: problem('required'),
  });

export const codeRequestSchema = z.object({ email, language: language.optional() });
export const confirmEmailSchema = z.object({ code });
export const resetPasswordSchema = z.object({ email, code, password: newPassword });
export const changePasswordSchema = z.object({ currentPassword: password.optional(), password: newPassword });
export const signOutSchema = z.object({ everywhere: z.boolean().default(false) });
export const pushDeviceSchema = z.object({ token: textInput(200) });

export const userChangesSchema = userSchema
  .pick({ biometricLock: true, language: true, pushAlerts: true, emailAlerts: true })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;
