import type { ChangeQuoteRequest, Membership } from '@gym-finder/core/contract/memberships';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeQuoteQuery } from '../store/billingApi';
import { AmountLines } from './AmountLines';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Loaded } from './States';

interface Props {
  membership: Membership;
  choice: ChangeQuoteRequest;
  onClose(): void;
  /** Given the new membership where the change is a new purchase. */
  onChanged(membership: Membership): void;
}

export function ChangePlanDialog({ membership, choice, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const quote = useChangeQuoteQuery({ membershipId: membership.id, ...choice });
  return (
    <Dialog
      title={t('titles.changePlan')}
      onClose={onClose}
      actions={<Button kind="outline" label={t('common.close')} onPress={onClose} />}
    >
      <Loaded query={quote}>{({ items }) => <AmountLines items={items} />}</Loaded>
    </Dialog>
  );
}
