import type {JobSuggestion} from '@ustapad/core/forms/ledger/useJobSuggestions';
import type {ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {ChipRow, FilterChip} from '@components/filters';

/** Earlier jobs. A tap fills in the form and puts the keyboard away, so that the rest is in sight. */
export function JobChips({jobs}: {jobs: JobSuggestion[]}): ReactNode {
  if (jobs.length === 0) return null;
  return (
    <ChipRow>
      {jobs.map(job => (
        <FilterChip
          key={job.id}
          icon="history"
          label={job.description}
          figure={job.price}
          selected={job.isChosen}
          onPress={() => {
            job.choose();
            Keyboard.dismiss();
          }}
        />
      ))}
    </ChipRow>
  );
}
