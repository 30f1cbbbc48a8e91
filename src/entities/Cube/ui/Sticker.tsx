import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../../shared/ui';
import type {Colour} from '../model';
import {useStyles} from './Sticker.styles';

/** Decoration, to stand beside the colour's name. */
export function Sticker({colour}: {colour: Colour}): ReactElement {
  const backgroundColor = useTheme().colors.stickers[colour];
  return <View style={[useStyles().sticker, {backgroundColor}]} />;
}
