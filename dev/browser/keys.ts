import type {Keys, KeyStroke} from '../../src/shared/services';

const TYPING = 'input:not([type=checkbox]), textarea';
const PAD = '[data-testid=timer-pad]';

const isWithin = (event: Event, selector: string): boolean =>
  event.target instanceof Element && event.target.closest(selector) !== null;

function keyOf(event: KeyboardEvent): KeyStroke['key'] {
  if (event.code === 'Space') {
    return 'space';
  }
  if (event.key === 'Enter' && isWithin(event, PAD)) {
    return 'activate';
  }
  return event.key === 'Escape' ? 'escape' : 'other';
}

export const browserKeys: Keys = {
  listen(listener) {
    const listening = new AbortController();
    const options = {capture: true, signal: listening.signal};

    function onKey(event: KeyboardEvent): void {
      if (isWithin(event, TYPING) || document.querySelector('[aria-modal]')) {
        return;
      }
      const key = keyOf(event);
      if (key === 'space' || key === 'activate') {
        // Or it would also scroll the page and press the focused button.
        event.preventDefault();
        event.stopPropagation();
      }
      if (!event.repeat) {
        listener({key, down: event.type === 'keydown', at: event.timeStamp});
      }
    }

    // A screen reader's click has no pointer behind it, so no click count.
    function onClick(event: MouseEvent): void {
      if (event.detail === 0 && isWithin(event, PAD)) {
        listener({key: 'activate', down: true, at: event.timeStamp});
      }
    }

    window.addEventListener('keydown', onKey, options);
    window.addEventListener('keyup', onKey, options);
    window.addEventListener('click', onClick, options);
    return () => listening.abort();
  },
};
