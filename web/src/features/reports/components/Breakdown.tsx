import type {Money} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {Link} from 'react-router';

import {Amount} from '@components/table/cells';
import {Bar} from '@components/ui/Bar';
import type {Tone} from '@theme/tones';

export interface Part {
  key: string;
  label: string;
  amount: Money;
  tone: Tone;
  /** Where to see who is behind the amount. */
  to?: string;
}

export function Breakdown({
  parts,
  empty,
}: {
  parts: Part[];
  empty: string;
}): ReactNode {
  const largest = Math.max(0, ...parts.map(({amount}) => amount));
  if (largest === 0) return <p className="text-muted">{empty}</p>;
  return (
    <ul className="-m-2">
      {parts.map(({key, label, amount, tone, to}) => (
        <li
          key={key}
          className="relative space-y-1.5 rounded-control p-2 has-[a]:hover:bg-shade-faint">
          <div className="flex justify-between gap-3">
            {to && amount > 0 ? (
              <Link
                to={to}
                className="link truncate after:absolute after:inset-0">
                {label}
              </Link>
            ) : (
              <span>{label}</span>
            )}
            <Amount value={amount} />
          </div>
          <Bar share={amount / largest} tone={tone} />
        </li>
      ))}
    </ul>
  );
}
