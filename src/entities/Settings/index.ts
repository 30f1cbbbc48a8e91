export {settingsApi} from './api/settingsApi';
export {useChangeSetting, useSettings} from './hooks/useSettings';
export {LanguagePicker} from './ui/LanguagePicker';
