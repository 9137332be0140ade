import {useBook} from '@ustapad/core/hooks/useBook';
import {useDayLine} from '@ustapad/core/hooks/visits/useDayLine';
import {ChevronRight, ListChecks} from 'lucide-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router';

export function TodayLine(): ReactNode {
  const book = useBook(state => state);
  const line = useDayLine(book, book.today);
  if (line === null) return null;

  return (
    <Link
      to="/upcoming"
      className="card flex min-h-touch items-center gap-2.5 px-card font-semibold text-brand hover:bg-brand-tint">
      <ListChecks size={18} />
      <span className="flex-1">{line}</span>
      <ChevronRight size={18} />
    </Link>
  );
}
