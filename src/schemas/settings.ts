import * as z from './zod';

export const THEME_SETTINGS = ['dark', 'light', 'system'] as const;
export const LANGUAGE_SETTINGS = ['system', 'de', 'en'] as const;

const timeOfDaySchema = z.object({
  hour: z.int().check(z.gte(0), z.lte(23)),
  minute: z.int().check(z.gte(0), z.lte(59)),
});

/** A missing or invalid field takes its default, so a new setting needs no migration. */
export const settingsSchema = z.object({
  theme: z.catch(z.enum(THEME_SETTINGS), 'dark'),
  language: z.catch(z.enum(LANGUAGE_SETTINGS), 'system'),
  isHapticsEnabled: z.catch(z.boolean(), true),
  isReminderEnabled: z.catch(z.boolean(), false),
  reminderTime: z.catch(timeOfDaySchema, { hour: 18, minute: 0 }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
