import type {TaskState} from '@ustapad/core/hooks/useLongTask';
import type {ReactNode} from 'react';

import {Bar} from './Bar';
import {Notice} from './Notice';

/** A long task's progress, or why it failed. */
export function TaskStatus({
  task: {progress, failure},
}: {
  task: TaskState;
}): ReactNode {
  if (!progress) return <Notice kind="error">{failure}</Notice>;
  const {label, ratio} = progress;
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={ratio === null ? undefined : Math.round(ratio * 100)}
      className="space-y-2">
      <p className="text-muted">{label}</p>
      <Bar share={ratio ?? 0} tone="brand" />
    </div>
  );
}
