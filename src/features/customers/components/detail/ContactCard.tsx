import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useVisitRows} from '@ustapad/core/hooks/visits/useVisitRows';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useToggle} from '@/hooks/useToggle';
import {Card, Icon} from '@components/ui';
import {labelNames, useLabelsOf} from '../../hooks/useLabelsOf';
import {LabelMark} from '../LabelMark';
import {AddressRow} from './AddressRow';
import {CallRow} from './CallRow';
import {EmailRow} from './EmailRow';
import {Fact} from './Fact';
import {FoldButton} from './FoldButton';
import {VisitRows} from './VisitRows';

/** One row with the phone number, which unfolds into all else that is known of the customer. */
export function ContactCard({ledger}: {ledger: Ledger}): ReactNode {
  const {customer} = ledger;
  const {phone, email, address, notes} = customer;
  const labels = useLabelsOf(customer);
  const visits = useVisitRows(ledger);
  const fold = useToggle();

  const folded = [
    address,
    email,
    notes,
    labels && labelNames(labels),
    ...visits.map(visit => visit.title),
  ].filter(Boolean);
  if (!phone && folded.length === 0) return null;

  return (
    <Card flush>
      <View className="flex-row">
        {phone ? <CallRow phone={phone} /> : null}
        {folded.length > 0 && (
          <FoldButton
            isOpen={fold.isOpen}
            preview={phone ? null : folded.join(' · ')}
            onPress={fold.isOpen ? fold.close : fold.open}
          />
        )}
      </View>
      {fold.isOpen && (
        <View className="border-t border-border">
          {address ? <AddressRow address={address} /> : null}
          {email ? <EmailRow email={email} /> : null}
          {notes ? (
            <Fact
              mark={<Icon name="note-text-outline" size={18} />}
              text={notes}
            />
          ) : null}
          {labels && (
            <Fact
              mark={<LabelMark group={labels.group} size={18} />}
              text={labelNames(labels)}
            />
          )}
          <VisitRows ledger={ledger} />
        </View>
      )}
    </Card>
  );
}
