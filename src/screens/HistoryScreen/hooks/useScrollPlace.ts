import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useCallback, useRef, useState, type RefObject} from 'react';

/** Rows are read in steps of this many, around the first one in view. */
export const PAGE = 50;

interface ScrollPlace {
  list: RefObject<FlashListRef<number> | null>;
  /** The first row in view and how far past it the list is, unless at the top. */
  place: RefObject<{index: number; viewOffset: number} | undefined>;
  page: number;
  onScroll: FlashListProps<number>['onScroll'];
}

export function useScrollPlace(): ScrollPlace {
  const list: ScrollPlace['list'] = useRef(null);
  const place: ScrollPlace['place'] = useRef(undefined);
  const [page, setPage] = useState(0);

  const onScroll = useCallback<NonNullable<ScrollPlace['onScroll']>>(
    ({nativeEvent}) => {
      if (!list.current) {
        return;
      }
      const {y} = nativeEvent.contentOffset;
      const index = Math.max(0, list.current.getFirstVisibleIndex());
      const rowTop =
        list.current.getFirstItemOffset() +
        (list.current.getLayout(index)?.y ?? 0);
      place.current = y > 0 ? {index, viewOffset: y - rowTop} : undefined;
      setPage(Math.floor(index / PAGE));
    },
    [],
  );

  return {list, place, page, onScroll};
}
