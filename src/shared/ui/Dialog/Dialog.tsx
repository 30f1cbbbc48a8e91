import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, View} from 'react-native';
import {Button, type ButtonProps} from '../Button/Button';
import {Text} from '../Text/Text';
import {useStyles} from './Dialog.styles';

interface Props {
  title: string;
  children?: ReactNode;
  /** In reading order: the main one last. */
  actions: readonly ButtonProps[];
  /** The back button or Escape. A tap outside does nothing, so loses nothing. */
  onDismiss(): void;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  children,
  actions,
  onDismiss,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} kind="plain" {...action} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
