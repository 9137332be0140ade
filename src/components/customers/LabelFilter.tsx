import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useLabels} from '@ustapad/core/hooks/customers/useLabels';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {FilterChip, SearchableOptionSheet} from '@components/filters';

const WORDING = {
  groups: {title: 'customers.filter.group', all: 'customers.filter.allGroups'},
  tags: {title: 'customers.filter.tag', all: 'customers.filter.allTags'},
} as const;

interface LabelFilterProps {
  collection: LabelCollection;
  value: Id | null;
  onChange: (id: Id | null) => void;
}

export function LabelFilter({
  collection,
  value,
  onChange,
}: LabelFilterProps): ReactNode {
  const {t} = useTranslation();
  const sheet = useToggle();
  const labels = useLabels(collection);
  const chosen = labels.find(label => label.id === value);
  const {title, all} = WORDING[collection];

  // A deleted label must not go on filtering unseen.
  useEffect(() => {
    if (value !== null && !chosen) onChange(null);
  }, [chosen, onChange, value]);

  if (labels.length === 0) return null;
  return (
    <>
      <FilterChip
        label={chosen?.name ?? t(title)}
        selected={chosen !== undefined}
        trailingIcon="chevron-down"
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <SearchableOptionSheet
          title={t(title)}
          options={[
            {value: null, label: t(all)},
            ...labels.map(({id, name}) => ({value: id, label: name})),
          ]}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
