import type {Id} from '@ustapad/core/domain/records/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';

import {DeletedCustomerNotice} from './DeletedCustomerNotice';
import {FormDialog, type FormDialogProps} from './FormDialog';

/** A form about one customer. It names them, and keeps its text unsaved while they are deleted. */
export function CustomerFormDialog<Values extends FieldValues>({
  customerId,
  ...dialog
}: FormDialogProps<Values> & {customerId: Id}): ReactNode {
  const customer = useBook(book => book.records.customers.get(customerId));
  return (
    <FormDialog
      {...dialog}
      subtitle={customer?.name}
      obstacle={
        customer?.deletedAt && <DeletedCustomerNotice customerId={customerId} />
      }
    />
  );
}
