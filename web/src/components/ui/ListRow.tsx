import {Pencil, Trash2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from './Button';

interface ListRowProps {
  lead?: ReactNode;
  title?: ReactNode;
  detail?: ReactNode;
  /** Drawn at the end of the row. */
  children?: ReactNode;
}

export function ListRow({
  lead,
  title,
  detail,
  children,
}: ListRowProps): ReactNode {
  return (
    <li className="flex items-center gap-3 border-t py-2.5 last:pb-0">
      {lead}
      <div className="min-w-0 flex-1">
        <div className="font-medium">{title}</div>
        {detail && <div className="line-clamp-4 text-muted">{detail}</div>}
      </div>
      <div className="flex shrink-0 items-center">{children}</div>
    </li>
  );
}

export function EditAndDelete({
  name,
  onEdit,
  onDelete,
}: {
  name: string;
  onEdit(): void;
  onDelete(): void;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon={Pencil}
        label={`${t('common.edit')}: ${name}`}
        onClick={onEdit}
      />
      <IconButton
        icon={Trash2}
        label={`${t('common.delete')}: ${name}`}
        onClick={onDelete}
      />
    </>
  );
}
