import type {Id} from '@ustapad/core/domain/records/fields';
import {useSelection} from '@ustapad/core/hooks/useSelection';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Column} from './ColumnHead';

interface SelectionColumn<Row> {
  /** In the table's order, and then those that a search or filter has since hidden. */
  selectedIds: Id[];
  clear(): void;
  column: Column<Row>;
}

/** A column of tick boxes, and the rows that are ticked in it. */
export function useSelectionColumn<Row>(
  rows: readonly Row[],
  recordOf: (row: Row) => {id: Id; name: string},
): SelectionColumn<Row> {
  const {t} = useTranslation();
  const {ids: selected, set: select} = useSelection();
  const shownIds = rows.map(row => recordOf(row).id);
  const shownSelected = shownIds.filter(id => selected.has(id));

  return {
    selectedIds: [...new Set([...shownSelected, ...selected])],
    clear: () => select([...selected], false),
    column: {
      title: t('common.selectAll'),
      className: 'w-10 !p-0',
      head: (
        <TickBox
          label={t('common.selectAll')}
          isOn={shownSelected.length === rows.length}
          onChange={isOn => select(shownIds, isOn)}
        />
      ),
      cell: row => {
        const {id, name} = recordOf(row);
        return (
          <TickBox
            label={t('web.selection.select', {name})}
            isOn={selected.has(id)}
            onChange={isOn => select([id], isOn)}
          />
        );
      },
    },
  };
}

interface TickBoxProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function TickBox({label, isOn, onChange}: TickBoxProps): ReactNode {
  return (
    <label className="flex h-11 cursor-pointer items-center justify-end pr-1">
      <input
        type="checkbox"
        data-selects-row
        aria-label={label}
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
        className="size-[18px] cursor-pointer accent-brand"
      />
    </label>
  );
}
