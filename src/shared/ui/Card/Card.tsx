import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {Text} from '../Text/Text';
import {useStyles} from './Card.styles';

interface Props extends ViewProps {
  title?: string;
}

export function Card({title, style, children, ...rest}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
