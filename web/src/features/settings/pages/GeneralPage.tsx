import {useBook} from '@ustapad/core/hooks/useBook';
import {countryName} from '@ustapad/core/i18n/countries';
import {describeTerm} from '@ustapad/core/i18n/entryText';
import {Pencil} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {TermOfferNotice} from '@components/customers/TermOfferNotice';
import {ErrorLogButton} from '@components/diagnostics/ErrorLogButton';
import {LanguageChoice} from '@components/form/LanguageChoice';
import {Button} from '@components/ui/Button';
import {Fact} from '@components/ui/Fact';
import {SectionCard} from '@components/ui/SectionCard';
import {BusinessDialog} from '../components/BusinessDialog';
import {LogoCard} from '../components/LogoCard';
import {PaymentDetailsCard} from '../components/PaymentDetailsCard';

export function GeneralPage(): ReactNode {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SectionCard
        title={t('common.language')}
        about={t('settings.languageHint')}
        action={<LanguageChoice />}
      />
      <SectionCard
        title={t('settings.business.title')}
        about={t('settings.business.about')}
        action={
          <Button icon={Pencil} onClick={() => setIsEditing(true)}>
            {t('common.edit')}
          </Button>
        }>
        <BusinessFacts />
      </SectionCard>
      <PaymentDetailsCard />
      <TermOfferNotice place="settings" />
      <LogoCard />
      <SectionCard
        title={t('diagnostics.title')}
        about={t('diagnostics.about')}
        action={<ErrorLogButton />}
      />
      {isEditing && <BusinessDialog onClose={() => setIsEditing(false)} />}
    </>
  );
}

function BusinessFacts(): ReactNode {
  const {t} = useTranslation();
  const settings = useBook(book => book.settings);
  const notSet = <span className="text-muted">{t('web.notSet')}</span>;
  return (
    <dl className="grid gap-x-8 gap-y-4 border-t pt-4 sm:grid-cols-2">
      <Fact label={t('settings.business.name')}>
        {settings.businessName ?? notSet}
      </Fact>
      <Fact label={t('settings.business.phone')}>
        {settings.businessPhone ?? notSet}
      </Fact>
      <Fact label={t('settings.business.address')}>
        {settings.businessAddress ?? notSet}
      </Fact>
      <Fact label={t('settings.business.country')}>
        {countryName(settings.country, settings.language)}
      </Fact>
      <Fact label={t('settings.business.currency')}>{settings.currency}</Fact>
      <Fact label={t('settings.business.paymentTerm')}>
        {settings.paymentTermDays === null
          ? notSet
          : describeTerm(settings.paymentTermDays, t)}
      </Fact>
    </dl>
  );
}
