import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {
  useLabelColor,
  useLabelCounts,
  useLabels,
} from '@ustapad/core/hooks/customers/useLabels';
import {Plus, Tag} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {useDelete} from '@/hooks/useDelete';
import {Button} from '@components/ui/Button';
import {EditAndDelete, ListRow} from '@components/ui/ListRow';
import {ColorDot} from '@components/ui/Pill';
import {SectionCard} from '@components/ui/SectionCard';
import {EditLabelDialog} from '../components/EditLabelDialog';

const FILTER_NAMES = {groups: 'group', tags: 'tag'};

export function LabelsPage(): ReactNode {
  return (
    <>
      <LabelsCard collection="groups" />
      <LabelsCard collection="tags" />
    </>
  );
}

function LabelsCard({collection}: {collection: LabelCollection}): ReactNode {
  const {t} = useTranslation();
  const remove = useDelete();
  const labels = useLabels(collection);
  const colorOf = useLabelColor();
  const counts = useLabelCounts();
  const [editing, setEditing] = useState<{labelId?: Id} | null>(null);

  return (
    <SectionCard
      title={t(`labels.${collection}.title`)}
      about={t(`labels.${collection}.about`)}
      action={
        <Button icon={Plus} onClick={() => setEditing({})}>
          {t(`labels.${collection}.add`)}
        </Button>
      }>
      <ul>
        {labels.length === 0 && (
          <ListRow detail={t(`labels.${collection}.empty`)} />
        )}
        {labels.map(({id, name}) => (
          <ListRow
            key={id}
            title={name}
            lead={<LabelMark color={colorOf(id)} />}>
            <Link
              to={`/customers?${FILTER_NAMES[collection]}=${id}`}
              className="link mr-3">
              {t('customers.count', {count: counts.get(id) ?? 0})}
            </Link>
            <EditAndDelete
              name={name}
              onEdit={() => setEditing({labelId: id})}
              onDelete={() =>
                remove(collection, id, t(`labels.${collection}.deleted`))
              }
            />
          </ListRow>
        ))}
      </ul>
      {editing && (
        <EditLabelDialog
          collection={collection}
          {...editing}
          onClose={() => setEditing(null)}
        />
      )}
    </SectionCard>
  );
}

function LabelMark({color}: {color?: string}): ReactNode {
  return color ? (
    <ColorDot color={color} />
  ) : (
    <Tag size={15} className="text-muted" />
  );
}
