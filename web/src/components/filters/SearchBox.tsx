import {Search} from 'lucide-react';
import type {ComponentProps, KeyboardEvent, ReactNode} from 'react';

import {Kbd} from '@components/ui/Kbd';

interface SearchBoxProps extends ComponentProps<'input'> {
  label: string;
  shortcut?: string;
  onSearch(text: string): void;
}

export function SearchBox({
  label,
  shortcut,
  onSearch,
  onKeyDown,
  ...input
}: SearchBoxProps): ReactNode {
  // Shortcuts are off while a box has the focus, so Escape also leaves it.
  function leaveOnEscape(event: KeyboardEvent<HTMLInputElement>): void {
    if (event.key !== 'Escape') return onKeyDown?.(event);
    event.preventDefault();
    if (input.value) onSearch('');
    event.currentTarget.blur();
  }

  return (
    <div className="relative flex grow basis-64 items-center md:basis-48">
      <Search
        size={17}
        className="pointer-events-none absolute left-3.5 text-muted"
      />
      <input
        type="search"
        autoComplete="off"
        spellCheck={false}
        aria-label={label}
        aria-keyshortcuts={shortcut}
        placeholder={label}
        onChange={event => onSearch(event.target.value)}
        onKeyDown={leaveOnEscape}
        className="input text-ellipsis pl-10 placeholder-shown:pr-9"
        {...input}
      />
      {shortcut && !input.value && (
        <span className="pointer-events-none absolute right-3">
          <Kbd>{shortcut}</Kbd>
        </span>
      )}
    </div>
  );
}
