import type {InstallmentRow} from '@ustapad/core/domain/installments/installments';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeInstallment} from '@ustapad/core/i18n/planText';
import {INSTALLMENT_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Amount, StatusPill, Text} from '@components/ui';
import {tintClasses} from '@theme/tones';
import {Details} from './Details';
import {MarkPaidButton} from './MarkPaidButton';

interface InstallmentItemProps {
  customerId: Id;
  installment: InstallmentRow;
}

export function InstallmentItem({
  customerId,
  installment,
}: InstallmentItemProps): ReactNode {
  const {id, seq, dueDate, amount, owed, shownAs} = installment;
  const {t} = useTranslation();
  const format = useFormat();
  const tone = INSTALLMENT_TONES[shownAs];
  const name = `${t('installments.one')} ${seq}`;
  const status = t(`terms.installmentStatus.${shownAs}`);
  const details = [
    format.day(dueDate),
    describeInstallment(installment, t, format),
  ];

  return (
    <View className="flex-row items-center gap-1 px-gap py-2">
      <View
        accessible
        aria-label={[name, format.money(amount), status, ...details]
          .filter(Boolean)
          .join(', ')}
        className="flex-1 flex-row items-center gap-2">
        <View
          className={`h-7 w-7 items-center justify-center rounded-full ${tintClasses[tone]}`}>
          <Text
            variant="secondary"
            tone={tone}
            weight="bold"
            maxFontSizeMultiplier={1.2}>
            {seq}
          </Text>
        </View>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Amount value={amount} />
            <StatusPill label={status} tone={tone} />
          </View>
          <Details parts={details} />
        </View>
      </View>
      {owed > 0 && (
        <MarkPaidButton what={name} target={{customerId, installmentId: id}} />
      )}
    </View>
  );
}
