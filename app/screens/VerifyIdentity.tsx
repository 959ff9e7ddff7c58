import type { CodeSent } from '@gym-finder/core/contract/accounts';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../components/forms/CodeForm';
import { DiscardGuard } from '../components/forms/DiscardGuard';
import { FormField } from '../components/forms/FormField';
import { Lead } from '../components/forms/Lead';
import { Submit } from '../components/forms/Submit';
import { useServerForm } from '../components/forms/useServerForm';
import { Screen } from '../components/frame/Screen';
import { Button } from '../components/ui/Button';
import { OptionBox } from '../components/ui/OptionBox';
import { OutsideLink } from '../components/ui/OutsideLink';
import { FieldError } from '../components/ui/TextField';
import { useConfirmCodeMutation, useSendSmsMutation, useServiceQuery } from '../store/accountApi';
import { useCardsQuery } from '../store/billingApi';
import { useProfile } from '../store/hooks/state';
import { endDetour, type ScreenProps } from '../utils/routes';

export function VerifyIdentity({ route, navigation }: ScreenProps<'VerifyIdentity'>): ReactNode {
  const { t } = useTranslation();
  const verified = Boolean(useProfile()?.verifiedAt);
  const cards = useCardsQuery();
  const [sendSms] = useSendSmsMutation();
  const [confirm, { isLoading: sending, error }] = useConfirmCodeMutation();
  const privacyUrl = useServiceQuery().data?.privacyUrl;
  const [consent, setConsent] = useState<'given' | 'missed'>();
  const [sent, setSent] = useState<CodeSent>();
  const form = useServerForm({
    fields: { legalName: 'legalName', birthDate: 'birthDate', phone: 'phone' },
    fieldOf: { under_age: 'birthDate' },
    async send(values) {
      if (consent === 'given') setSent(await sendSms({ ...values, consent: true }).unwrap());
      else setConsent('missed');
    },
  });

  // Follows the profile rather than the form, since the member may verify on another phone.
  const goOn = useEffectEvent(() => {
    if (cards.data?.length) endDetour(navigation, route.params?.thenPick);
    else navigation.replace('AddCard', route.params);
  });
  useEffect(() => {
    if (verified) goOn();
  }, [verified]);

  return (
    <Screen
      title={t('titles.verify')}
      icon="shield-checkmark"
      layout="form"
      action={
        <Button kind="link" label={t('common.later')} onPress={() => endDetour(navigation)} />
      }
    >
      {sent ? (
        <>
          <CodeForm
            sent={sent}
            lead={t('code.sent', { to: form.values.phone })}
            label={t('verify.confirm')}
            confirm={({ code }) => confirm({ of: 'identity', code }).unwrap()}
            sendAgain={() => sendSms({ ...form.values, consent: true }).unwrap()}
          />
          <Button kind="link" label={t('auth.noCode')} onPress={() => setSent(undefined)} />
        </>
      ) : (
        <>
          <Lead>{t('verify.lead')}</Lead>
          <FormField {...form.field('legalName')} />
          <FormField {...form.field('birthDate')} />
          <FormField {...form.field('phone')} />
          <OptionBox
            role="checkbox"
            title={t('verify.consent')}
            subtitle={t('verify.consentText')}
            chosen={consent === 'given'}
            onPress={() => setConsent(consent === 'given' ? undefined : 'given')}
          />
          {consent === 'missed' && <FieldError text={t('verify.consentNeeded')} />}
          {privacyUrl && <OutsideLink label={t('seller.privacy')} url={privacyUrl} />}
          <Submit form={form} label={t('auth.sendCode')} />
        </>
      )}
      {Object.values(form.values).some(Boolean) && !verified && (
        <DiscardGuard saving={{ sending, failure: error }} />
      )}
    </Screen>
  );
}
