import {useLabels} from '@ustapad/core/hooks/customers/useLabels';
import {X} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, SelectChip} from '@components/filters/Chip';
import {SearchBox} from '@components/filters/SearchBox';
import {Toolbar} from '@components/table/TableCard';
import {useCustomerQuery} from '../../hooks/useCustomerQuery';

export function CustomerFilters(): ReactNode {
  const {t} = useTranslation();
  const groups = useLabels('groups');
  const tags = useLabels('tags');
  const [{search, overdue, hasBalance, groupId, tagId, aging}, change] =
    useCustomerQuery();
  return (
    <Toolbar>
      <SearchBox
        label={t('customers.search')}
        shortcut="/"
        value={search}
        onSearch={text => change({search: text})}
      />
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
      {aging && (
        <Chip isOn onClick={() => change({aging: null})}>
          {t(`terms.aging.${aging}`)}
          <X size={14} />
        </Chip>
      )}
    </Toolbar>
  );
}
