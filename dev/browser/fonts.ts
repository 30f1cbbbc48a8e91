import {Barlow_400Regular} from '@expo-google-fonts/barlow/400Regular';
import {Barlow_500Medium} from '@expo-google-fonts/barlow/500Medium';
import {Barlow_600SemiBold} from '@expo-google-fonts/barlow/600SemiBold';
import {RedHatMono_500Medium} from '@expo-google-fonts/red-hat-mono/500Medium';
import {loadAsync} from 'expo-font';
import {fonts} from '../../src/shared/ui';

/** The phone projects link these fonts; a page has to fetch them. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.regular]: Barlow_400Regular,
    [fonts.medium]: Barlow_500Medium,
    [fonts.bold]: Barlow_600SemiBold,
    [fonts.mono]: RedHatMono_500Medium,
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
}
