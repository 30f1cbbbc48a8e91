import {z} from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('is not set')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z
    .string('is not set')
    .regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: z.string('is not set').includes('@', 'must be an address'),
  JWT_SECRET: z.string('is not set').min(32, 'needs 32 characters or more'),
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default('0.0.0.0'),
  TRUST_PROXY: z.string().optional(),
});

export type ServerSettings = z.infer<typeof settingsSchema>;

export function readSettings(
  environment: Record<string, string | undefined>,
): ServerSettings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    throw new Error(
      result.error.issues
        .map(issue => `${issue.path.join('.')} ${issue.message}`)
        .join('; '),
    );
  }
  return result.data;
}
