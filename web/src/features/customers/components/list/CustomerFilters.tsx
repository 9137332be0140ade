import {useLabels} from '@ustapad/core/hooks/customers/useLabels';
import {MessageCircle, X} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Chip, SelectChip} from '@components/filters/Chip';
import {Button} from '@components/ui/Button';
import {useCustomerQuery} from '../../hooks/useCustomerQuery';

export function CustomerFilters(): ReactNode {
  const {t} = useTranslation();
  const groups = useLabels('groups');
  const tags = useLabels('tags');
  const [query, change] = useCustomerQuery();
  const {overdue, owes, hasBalance, groupId, tagId, aging} = query;
  const isFiltered = [overdue, owes, hasBalance, groupId, tagId, aging].some(
    Boolean,
  );
  return (
    <>
      <Chip isOn={overdue} onClick={() => change({overdue: !overdue})}>
        {t('customers.filter.overdue')}
      </Chip>
      <Chip isOn={hasBalance} onClick={() => change({hasBalance: !hasBalance})}>
        {t('customers.filter.hasBalance')}
      </Chip>
      <SelectChip
        label={t('customers.field.group')}
        allLabel={t('customers.filter.allGroups')}
        options={groups}
        value={groupId}
        onChange={id => change({groupId: id})}
      />
      <SelectChip
        label={t('customers.field.tags')}
        allLabel={t('customers.filter.allTags')}
        options={tags}
        value={tagId}
        onChange={id => change({tagId: id})}
      />
      {owes && (
        <Chip isOn onClick={() => change({owes: false})}>
          {t('terms.balanceStatus.owes')}
          <X size={14} />
        </Chip>
      )}
      {aging && (
        <Chip isOn onClick={() => change({aging: null})}>
          {t(`terms.aging.${aging}`)}
          <X size={14} />
        </Chip>
      )}
      {isFiltered && (
        <Button
          isSmall
          icon={MessageCircle}
          className="ml-auto"
          onClick={() => openDialog({type: 'remind', query})}>
          {t('messages.bulk.remindThem')}
        </Button>
      )}
    </>
  );
}

/** The names of the filters that are on. */
export function useChosenFilters(): string[] {
  const {t} = useTranslation();
  const labels = [...useLabels('groups'), ...useLabels('tags')];
  const [{overdue, owes, hasBalance, groupId, tagId, aging}] =
    useCustomerQuery();
  return [
    overdue && t('customers.filter.overdue'),
    owes && t('terms.balanceStatus.owes'),
    hasBalance && t('customers.filter.hasBalance'),
    aging && t(`terms.aging.${aging}`),
    ...labels.map(({id, name}) => (id === groupId || id === tagId) && name),
  ].flatMap(name => name || []);
}
