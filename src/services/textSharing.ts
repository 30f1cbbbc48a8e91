import {Share} from 'react-native';
import type {TextSharing} from '../shared/services';

export const textSharing: TextSharing = {
  async share(message) {
    await Share.share({message});
  },
};
