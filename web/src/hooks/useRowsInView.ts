import {useWindowVirtualizer} from '@tanstack/react-virtual';
import {useCallback, useState, type RefCallback} from 'react';

export const ROW_HEIGHT = 60;
const SPARE_ROWS = 8;

interface RowsInView {
  bodyRef: RefCallback<HTMLElement>;
  start: number;
  end: number;
}

export function useRowsInView(count: number): RowsInView {
  const [top, setTop] = useState(0);
  const bodyRef = useCallback((body: HTMLElement) => {
    // Whatever moves the table down the page also changes the page's size.
    const observer = new ResizeObserver(() =>
      setTop(body.getBoundingClientRect().top + window.scrollY),
    );
    observer.observe(document.body);
    return () => observer.disconnect();
  }, []);

  const items = useWindowVirtualizer({
    count,
    estimateSize: () => ROW_HEIGHT,
    overscan: SPARE_ROWS,
    scrollMargin: top,
  }).getVirtualItems();
  const start = items[0]?.index ?? 0;
  return {bodyRef, start, end: start + items.length};
}
