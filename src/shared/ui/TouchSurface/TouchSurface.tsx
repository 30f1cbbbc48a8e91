import type {ReactElement} from 'react';
import {
  Platform,
  View,
  type NativeTouchEvent,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

export interface Touches {
  /** Any finger lands. `touch.timestamp` is when the system saw it. */
  onDown(touch: NativeTouchEvent): void;
  onMove?(touch: NativeTouchEvent): void;
  /** The last finger lifts, wherever it has drifted to. */
  onUp?(touch: NativeTouchEvent): void;
  /** The system took the touch away. */
  onCancel?(): void;
}

/** Keeps a browser from scrolling, zooming or selecting; phones ignore it. */
const NO_GESTURES = {touchAction: 'none', userSelect: 'none'} as ViewStyle;

/**
 * Touches with their own timestamps, and none of Pressable's delays. Its
 * children must take no touches.
 */
export function TouchSurface({
  onDown,
  onMove,
  onUp,
  onCancel,
  style,
  ...rest
}: Touches & ViewProps): ReactElement {
  const ending = Platform.select<ViewProps>({
    web: {
      onResponderRelease(event) {
        // Or a browser would click whatever has appeared under the finger.
        event.preventDefault();
        onUp?.(event.nativeEvent);
      },
    },
    // On a phone the responder is released as soon as the first finger lifts.
    default: {
      onTouchEnd({nativeEvent: lifted}) {
        if (lifted.touches.every(({target}) => target !== lifted.target)) {
          onUp?.(lifted);
        }
      },
      onTouchCancel: onCancel,
    },
  });

  return (
    <View
      style={[NO_GESTURES, style]}
      onStartShouldSetResponder={() => true}
      // On Android, true keeps a scroll view from taking the touch.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={event => onDown(event.nativeEvent)}
      onResponderMove={event => onMove?.(event.nativeEvent)}
      {...ending}
      onResponderTerminate={onCancel}
      {...rest}
    />
  );
}
