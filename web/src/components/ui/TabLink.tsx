import type {ReactNode} from 'react';
import {Link, type LinkProps} from 'react-router';

/** On a narrow screen a row of links scrolls sideways, and the current one may be out of sight. */
export function showIfCurrent(link: HTMLAnchorElement | null): void {
  if (link?.ariaCurrent)
    link.parentElement?.scrollTo({left: link.offsetLeft - link.offsetWidth});
}

export function TabLink({
  isCurrent,
  ...props
}: LinkProps & {isCurrent: boolean}): ReactNode {
  return (
    <Link
      ref={showIfCurrent}
      aria-current={isCurrent ? 'page' : undefined}
      className="flex min-h-search shrink-0 items-center gap-2 whitespace-nowrap border-b-2 border-transparent px-3 font-semibold text-muted hover:text-ink focus-visible:rounded-control focus-visible:-outline-offset-4 aria-[current=page]:border-brand aria-[current=page]:text-brand"
      {...props}
    />
  );
}
