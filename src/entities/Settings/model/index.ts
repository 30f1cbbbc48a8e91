export {settingSchema} from './schema';
export {
  DEFAULT_SETTINGS,
  MAX_HOLD_MS,
  readSettings,
  saveSetting,
  SETTINGS,
  THEME_CHOICES,
  type Settings,
} from './settings';
export {ONBOARDED} from './onboarded';
