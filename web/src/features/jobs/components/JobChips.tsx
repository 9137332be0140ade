import type {JobSuggestion} from '@ustapad/core/forms/ledger/useJobSuggestions';
import type {ReactNode} from 'react';

import {Chip} from '@components/filters/Chip';

interface JobChipsProps {
  label: string;
  jobs: JobSuggestion[];
  onChosen(): void;
}

/** Earlier jobs, each of which fills in the form. */
export function JobChips({label, jobs, onChosen}: JobChipsProps): ReactNode {
  if (jobs.length === 0) return null;
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {jobs.map(job => (
        <Chip
          key={job.id}
          isOn={job.isChosen}
          onClick={() => {
            job.choose();
            onChosen();
          }}>
          <span className="max-w-44 truncate">{job.description}</span>
          {job.price && <span className="tabular-nums"> · {job.price}</span>}
        </Chip>
      ))}
    </div>
  );
}
