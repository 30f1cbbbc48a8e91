import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useStyles} from './Screen.styles';
import {useBarClearance} from './useBarClearance';

interface Props {
  children: ReactNode;
  /** False for a screen that fills its height or holds its own list. */
  scroll?: boolean;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** For a screen with no header, which must clear the status bar itself. */
  headless?: boolean;
}

/** Margins, a readable width, and room for the system bars and the keyboard. */
export function Screen({
  children,
  scroll = true,
  footer,
  headless,
}: Props): ReactElement {
  const styles = useStyles();
  const clearance = useBarClearance(headless);
  const headerHeight = useContext(HeaderHeightContext);

  return (
    <View style={[styles.screen, clearance]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrolled]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.content, styles.footer]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
