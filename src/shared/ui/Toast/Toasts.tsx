import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Snackbar} from 'react-native-paper';
import {useStyles} from './Toasts.styles';

interface ToastAction {
  label: string;
  onPress(): void;
}

type ShowToast = (text: string, action?: ToastAction) => void;

interface Props {
  /** Keeps a message back, and its clock stopped, until this is false again. */
  held: boolean;
  children: ReactNode;
}

const ToastContext = createContext<ShowToast>(() => undefined);

/** Shows a short message, which outlives the screen that asked for it. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function Toasts({held, children}: Props): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<{
    key: number;
    text: string;
    action?: ToastAction;
  }>();
  const show = useCallback<ShowToast>(
    (text, action) =>
      setToast(last => ({key: (last?.key ?? 0) + 1, text, action})),
    [],
  );

  return (
    <ToastContext value={show}>
      {children}
      {toast && !held && (
        <Snackbar
          visible
          key={toast.key}
          duration={toast.action ? 7000 : 4000}
          action={
            toast.action && {...toast.action, contentStyle: styles.action}
          }
          onDismiss={() => setToast(undefined)}
          wrapperStyle={styles.aboveTabs}
          style={styles.toast}>
          {toast.text}
        </Snackbar>
      )}
    </ToastContext>
  );
}
