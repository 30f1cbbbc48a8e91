import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../shared/services';

export const haptics: Haptics = {
  tick: () => trigger('impactMedium'),
};
