import {useRef, type ComponentProps, type ReactElement} from 'react';
import {Tappable} from '../../../shared/ui';

interface Props extends ComponentProps<typeof Tappable> {
  /** `at` is when the finger landed, however late that was handled. */
  onRespond(at: number): void;
}

export function ResponseButton({onRespond, ...rest}: Props): ReactElement {
  const touchedAt = useRef<number>(undefined);
  return (
    <Tappable
      onPressIn={event => {
        touchedAt.current = event.nativeEvent.timestamp;
      }}
      onPress={() => {
        // A screen reader or a keyboard presses without a touch.
        onRespond(touchedAt.current ?? performance.now());
        touchedAt.current = undefined;
      }}
      {...rest}
    />
  );
}
