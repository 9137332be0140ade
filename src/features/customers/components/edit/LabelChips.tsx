import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {
  useLabelColor,
  useLabels,
} from '@ustapad/core/hooks/customers/useLabels';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {ChipRow, FilterChip, SearchableOptionSheet} from '@components/filters';
import {NewLabelSheet} from './NewLabelSheet';

const MOST_OFFERED = 12;

interface LabelChipsProps {
  collection: LabelCollection;
  chosenIds: readonly Id[];
  onAdd: (id: Id) => void;
  onRemove: (id: Id) => void;
}

export function LabelChips({
  collection,
  chosenIds,
  onAdd,
  onRemove,
}: LabelChipsProps): ReactNode {
  const {t} = useTranslation();
  const newSheet = useToggle();
  const moreSheet = useToggle();
  const labels = useLabels(collection);
  const colorOf = useLabelColor();
  const isChosen = (id: Id): boolean => chosenIds.includes(id);
  const shown = labels.filter(
    ({id}, index) => index < MOST_OFFERED || isChosen(id),
  );
  const others = labels.slice(MOST_OFFERED).filter(({id}) => !isChosen(id));

  return (
    <>
      <ChipRow wrap>
        {shown.map(label => (
          <FilterChip
            key={label.id}
            role="checkbox"
            label={label.name}
            dotColor={colorOf(label.id)}
            selected={isChosen(label.id)}
            onPress={() =>
              isChosen(label.id) ? onRemove(label.id) : onAdd(label.id)
            }
          />
        ))}
        {others.length > 0 && (
          <FilterChip
            label={t('common.more')}
            trailingIcon="chevron-down"
            onPress={moreSheet.open}
          />
        )}
        <FilterChip
          icon="plus"
          label={t(`labels.${collection}.add`)}
          onPress={newSheet.open}
        />
      </ChipRow>
      {moreSheet.isOpen && (
        <SearchableOptionSheet
          title={t(`labels.${collection}.title`)}
          options={others.map(({id, name}) => ({value: id, label: name}))}
          value=""
          onChange={onAdd}
          onClose={moreSheet.close}
        />
      )}
      {newSheet.isOpen && (
        <NewLabelSheet
          collection={collection}
          onAdd={onAdd}
          onClose={newSheet.close}
        />
      )}
    </>
  );
}
