import type { DeletionQuote } from '@gym-finder/core/contract/quotes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDeleteAccountMutation, useDeletionQuoteQuery } from '../../store/accountApi';
import { useWording } from '../../store/hooks/useWording';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Divider } from '../ui/Divider';
import { Fact } from '../ui/Fact';
import { FailureNotice } from '../ui/Notice';
import { OnlineButton } from '../ui/OnlineButton';
import { Panel } from '../ui/Panel';
import { Loaded } from '../ui/States';

function Consequences({ memberships, refundKrw }: DeletionQuote): ReactNode {
  const { t, plan, won } = useWording();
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
      <AppText>{t('account.deletion.erased')}</AppText>
      <AppText>{t('account.deletion.kept')}</AppText>
    </>
  );
}

/** Says what will happen before it can be confirmed. Deleting signs out, which closes it. */
export function DeleteAccountDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useWording();
  const quote = useDeletionQuoteQuery();
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  return (
    <Dialog
      title={t('account.deletion.title')}
      onClose={() => isLoading || onClose()}
      actions={
        <>
          <FailureNotice error={error} />
          <OnlineButton
            kind="danger"
            label={t('account.deletion.confirm')}
            disabled={!quote.data || quote.isFetching}
            busy={isLoading}
            onPress={deleteAccount}
          />
          <Button label={t('account.deletion.keep')} disabled={isLoading} onPress={onClose} />
        </>
      }
    >
      <Loaded query={quote}>{(data) => <Consequences {...data} />}</Loaded>
    </Dialog>
  );
}
