import {z} from 'zod';
import {syncedRecordSchema} from '../../../shared/database';
import {LANGUAGES} from '../../../shared/i18n/languages';
import {INPUT_SOURCES} from '../../Solve/model';
import {
  MAX_HOLD_MS,
  THEME_CHOICES,
  type Setting,
  type Settings,
} from './settings';

const values = z.object({
  language: z.enum(LANGUAGES).nullable(),
  inspection: z.boolean(),
  voicePrompts: z.boolean(),
  holdMs: z.int().min(0).max(MAX_HOLD_MS),
  hideTime: z.boolean(),
  inputSource: z.enum(INPUT_SOURCES),
  theme: z.enum(THEME_CHOICES),
  reminderTime: z.iso.time({precision: z.TimePrecision.Minute}).nullable(),
}) satisfies z.ZodType<Settings>;

export const settingSchema: z.ZodType<Setting> = syncedRecordSchema
  .extend({name: values.keyof(), value: z.custom<Setting['value']>()})
  .refine(({name, value}) => values.shape[name].safeParse(value).success, {
    path: ['value'],
    error: 'Not a value of this setting',
  });
