import { preferChangedFields } from '../domain/backup/mergeRules';
import { entitlementSchema, installedPackSchema, updateCheckSchema } from '../schemas/purchase';
import { textSchema } from '../schemas/question';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../schemas/settings';
import { declareNullableValue, type StoredValue } from './storedValue';

const settings: StoredValue<Settings> = {
  key: 'vierfeld:settings',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
  merge: preferChangedFields(DEFAULT_SETTINGS),
};

/** The values that belong to the device: a backup omits them, and reset and import keep them. */
export const DEVICE_VALUES = {
  settings,
  entitlement: declareNullableValue('vierfeld:entitlement', entitlementSchema),
  revokedOrderId: declareNullableValue('vierfeld:revokedOrderId', textSchema),
  installedPack: declareNullableValue('vierfeld:installedPack', installedPackSchema),
  updateCheck: declareNullableValue('vierfeld:updateCheck', updateCheckSchema),
};
