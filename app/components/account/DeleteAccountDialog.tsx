import type { DeletionQuote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeleteAccountMutation, useDeletionQuoteQuery } from '../../store/accountApi';
import { useAppSelector } from '../../store/hooks/state';
import { useConfirmation } from '../../store/hooks/useConfirmation';
import { useWording } from '../../store/hooks/useWording';
import { ConfirmDialog } from '../confirm/ConfirmDialog';
import { AppText, Subtitle } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { Panel } from '../ui/Panel';

function Consequences({ memberships, refundKrw, chargeInProgressKrw }: DeletionQuote): ReactNode {
  const { t, plan, won, period } = useWording();
  return (
    <>
      <AppText variant="strong" centered>
        {t('account.deletion.final')}
      </AppText>
      {memberships.length > 0 && (
        <>
          <AppText>{t('account.deletion.memberships')}</AppText>
          <Panel>
            {memberships.map((it) => (
              <View key={it.membershipId}>
                <AppText variant="strong">{plan(it.plan)}</AppText>
                <Fact
                  variant="caption"
                  label={it.homeCenterName}
                  value={
                    it.refundKrw > 0
                      ? t('account.deletion.refund', { amount: won(it.refundKrw) })
                      : t('account.deletion.noRefund')
                  }
                />
                <Subtitle
                  text={t('account.deletion.paid', {
                    amount: won(it.paidKrw),
                    period: period(it.paidPeriod),
                  })}
                />
              </View>
            ))}
            {refundKrw > 0 && (
              <View>
                <Divider />
                <Fact variant="strong" label={t('account.deletion.total')} value={won(refundKrw)} />
              </View>
            )}
          </Panel>
        </>
      )}
      {chargeInProgressKrw > 0 && (
        <AppText>{t('account.deletion.inProgress', { amount: won(chargeInProgressKrw) })}</AppText>
      )}
      <AppText>{t('account.deletion.erased')}</AppText>
      <AppText>{t('account.deletion.kept')}</AppText>
    </>
  );
}

/** Says what will happen before it can be confirmed. Deleting signs out, which closes it. */
export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useWording();
  const { member, deleting } = useAppSelector((state) => state.session);
  const confirmation = useConfirmation(useDeletionQuoteQuery());
  const [deleteAccount] = useDeleteAccountMutation();
  if (!member) return null;
  const { sending, confirm } = confirmation;
  return (
    <ConfirmDialog
      title={t('account.deletion.title')}
      confirmation={confirmation}
      onClose={() => sending || onClose()}
      action={{
        kind: 'danger',
        label: t('account.deletion.confirm'),
        onPress: () => void confirm((quote) => deleteAccount({ member, quote })),
      }}
      dismiss={
        <Button
          // After a deletion that went unanswered, the account may be gone.
          label={t(deleting ? 'common.close' : 'account.deletion.keep')}
          disabled={sending}
          onPress={onClose}
        />
      }
    >
      {(quote) => <Consequences {...quote} />}
    </ConfirmDialog>
  );
}
