import type { CardField } from '@gym-finder/core/contract/cards';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscardGuard } from '../components/forms/DiscardGuard';
import { readExpiry } from '../components/forms/fieldKinds';
import { FormField } from '../components/forms/FormField';
import { Lead } from '../components/forms/Lead';
import { SandboxHelp } from '../components/forms/SandboxHelp';
import { Submit } from '../components/forms/Submit';
import { useServerForm } from '../components/forms/useServerForm';
import { Screen } from '../components/frame/Screen';
import { Hint } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { Loaded } from '../components/ui/States';
import { useServiceQuery } from '../store/accountApi';
import { useAddCardMutation } from '../store/billingApi';
import { chose } from '../store/cart';
import { useAppDispatch, useToday } from '../store/hooks/state';
import { SPACE } from '../utils/look';
import { endDetour, type ScreenProps } from '../utils/routes';

const TEST_CARDS = { approves: '4242 4242 4242 4242', declines: '4000 0000 0000 0002' };
const TEST_DETAILS = { cvc: '123', passwordDigits: '12', birthOrBusinessNumber: '900517' };
const GATEWAY_FIELDS: CardField[] = ['cvc', 'passwordDigits', 'birthOrBusinessNumber'];

export function AddCard({ route, navigation }: ScreenProps<'AddCard'>): ReactNode {
  const { thenPick, cartKey } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const service = useServiceQuery();
  const asked = GATEWAY_FIELDS.filter((name) => service.data?.cardFields.includes(name));
  const [addCard, { data: added }] = useAddCardMutation();
  const form = useServerForm({
    fields: {
      number: 'cardNumber',
      expiry: 'expiry',
      cvc: 'cvc',
      passwordDigits: 'passwordDigits',
      birthOrBusinessNumber: 'birthOrBusinessNumber',
    },
    without: GATEWAY_FIELDS.filter((name) => !asked.includes(name)),
    fieldOf: {
      card_expired: 'expiry',
      expMonth: 'expiry',
      expYear: 'expiry',
      card_refused: 'number',
    },
    async send({ number, expiry, ...typed }) {
      const details = Object.fromEntries(asked.map((name) => [name, typed[name]]));
      const expires = readExpiry(expiry);
      if (expires) await addCard({ number, ...expires, ...details }).unwrap();
    },
  });

  useEffect(() => {
    if (!added) return;
    if (cartKey) dispatch(chose({ key: cartKey, cardId: added.id }));
    endDetour(navigation, thenPick);
  }, [added, cartKey, thenPick, dispatch, navigation]);

  const fillIn = (number: string): void =>
    form.fill({ number, expiry: `12/${Number(today.slice(2, 4)) + 5}`, ...TEST_DETAILS });

  return (
    <Screen
      title={t('titles.addCard')}
      icon="card"
      layout="form"
      action={
        <Button
          kind="link"
          label={t('common.later')}
          onPress={() => endDetour(navigation, thenPick)}
        />
      }
    >
      <Lead>{t('addCard.lead')}</Lead>
      <Loaded query={service}>
        {() => (
          <>
            <FormField {...form.field('number')} />
            <View style={styles.pair}>
              <View style={styles.half}>
                <FormField {...form.field('expiry')} />
              </View>
              {asked.includes('cvc') && (
                <View style={styles.half}>
                  <FormField {...form.field('cvc')} />
                </View>
              )}
            </View>
            {asked.includes('passwordDigits') && <FormField {...form.field('passwordDigits')} />}
            {asked.includes('birthOrBusinessNumber') && (
              <FormField
                {...form.field('birthOrBusinessNumber')}
                hint={t('field.birthOrBusinessNumber.hint')}
              />
            )}
            <Submit form={form} label={t('addCard.save')} />
          </>
        )}
      </Loaded>
      <Hint>{t('addCard.safe')}</Hint>
      <SandboxHelp text={t('addCard.sandbox', TEST_CARDS)}>
        <Button
          kind="outline"
          small
          label={t('addCard.approving')}
          onPress={() => fillIn(TEST_CARDS.approves)}
        />
        <Button
          kind="outline"
          small
          label={t('addCard.declining')}
          onPress={() => fillIn(TEST_CARDS.declines)}
        />
      </SandboxHelp>
      {Object.values(form.values).some(Boolean) && !added && <DiscardGuard saving={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.md },
  half: { flex: 1 },
});
