import type {Id} from '@ustapad/core/domain/records/fields';
import {MessageCircle, Printer, Tags, X, type LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useShortcut} from '@/hooks/useShortcut';
import {openDialog, type DialogRequest} from '@/store/dialog.store';
import {Button, IconButton} from '@components/ui/Button';
import {Kbd} from '@components/ui/Kbd';
import {useCustomerQuery} from '../../hooks/useCustomerQuery';

interface SelectionBarProps {
  customerIds: Id[];
  onClear(): void;
}

export function SelectionBar({
  customerIds,
  onClear,
}: SelectionBarProps): ReactNode {
  const {t} = useTranslation();
  const [query] = useCustomerQuery();
  return (
    <>
      <div className="mr-auto flex items-center">
        <p aria-live="polite" className="font-semibold">
          {t('web.selection.count', {count: customerIds.length})}
        </p>
        <IconButton
          icon={X}
          label={t('web.selection.clear')}
          onClick={onClear}
        />
      </div>
      <Action
        icon={MessageCircle}
        label={t('web.selection.remind')}
        keyCap="M"
        opens={{type: 'remind', query, customerIds}}
      />
      <Action
        icon={Printer}
        label={t('web.selection.statements')}
        keyCap="S"
        opens={{type: 'statements', customerIds}}
      />
      <Action
        icon={Tags}
        label={t('web.selection.label')}
        keyCap="G"
        opens={{type: 'labelCustomers', customerIds}}
      />
    </>
  );
}

interface ActionProps {
  icon: LucideIcon;
  label: string;
  /** The bar comes after every row, which is too far to reach with Tab. */
  keyCap: string;
  opens: DialogRequest;
}

function Action({icon, label, keyCap, opens}: ActionProps): ReactNode {
  const open = (): void => openDialog(opens);
  useShortcut(keyCap.toLowerCase(), open);
  return (
    <Button
      isSmall
      icon={icon}
      aria-label={label}
      aria-keyshortcuts={keyCap}
      onClick={open}>
      <span className="contents max-md:hidden">
        {label}
        <Kbd>{keyCap}</Kbd>
      </span>
    </Button>
  );
}
