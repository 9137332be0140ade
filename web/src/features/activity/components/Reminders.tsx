import type {ReminderRun} from '@ustapad/core/domain/activity/feedRows';
import {useBook} from '@ustapad/core/hooks/useBook';
import {remindedNames} from '@ustapad/core/i18n/activityText';
import {ACTIVITY_TONES} from '@ustapad/core/theme/tones';
import {ChevronDown, ChevronUp} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {RowButton, TwoLines} from '@components/table/cells';
import {IconBadge} from '@components/ui/IconBadge';

interface RemindersProps {
  run: ReminderRun;
  onToggle(): void;
}

export function Reminders({
  run: {lines, isOpen},
  onToggle,
}: RemindersProps): ReactNode {
  const {t} = useTranslation();
  const names = useBook(book => remindedNames(lines, book, t));
  return (
    <TwoLines
      lead={
        <IconBadge
          icon={isOpen ? ChevronUp : ChevronDown}
          tone={ACTIVITY_TONES.reminders}
        />
      }
      detail={names}>
      <RowButton aria-expanded={isOpen} onClick={onToggle}>
        {t('activity.reminders', {count: lines.length})}
      </RowButton>
    </TwoLines>
  );
}
