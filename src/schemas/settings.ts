import * as z from 'zod/mini';

export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;
export const LANGUAGE_SETTINGS = ['system', 'de', 'en'] as const;

export const settingsSchema = z.object({
  theme: z.enum(THEME_SETTINGS),
  language: z.enum(LANGUAGE_SETTINGS),
  isHapticsEnabled: z.boolean(),
  isReminderEnabled: z.boolean(),
  reminderTime: z.object({
    hour: z.int().check(z.gte(0), z.lte(23)),
    minute: z.int().check(z.gte(0), z.lte(59)),
  }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TimeOfDay = Settings['reminderTime'];
