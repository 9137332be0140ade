import {useLayoutEffect, useRef, type RefObject} from 'react';
import {useLocation, useNavigationType} from 'react-router';

/** A new page starts at its top, and takes the focus if that left with the old page. */
export function usePageStart(): RefObject<HTMLElement | null> {
  const mainRef = useRef<HTMLElement>(null);
  const {pathname} = useLocation();
  const isBack = useNavigationType() === 'POP';
  const shownPath = useRef(pathname);

  useLayoutEffect(() => {
    if (shownPath.current === pathname) return;
    shownPath.current = pathname;
    if (!isBack) window.scrollTo(0, 0);
    if (document.activeElement === document.body)
      mainRef.current?.focus({preventScroll: true});
  }, [isBack, pathname]);
  return mainRef;
}
