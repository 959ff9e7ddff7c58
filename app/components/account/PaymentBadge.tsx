import type { Payment } from '@gym-finder/core/contract/payments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeKind } from '../ui/Badge';

const KINDS: Record<Payment['status'], BadgeKind> = {
  succeeded: 'filled',
  failed: 'danger',
  refunded: 'outlined',
};

export function PaymentBadge({ status }: Pick<Payment, 'status'>): ReactNode {
  return (
    <Badge
      kind={KINDS[status]}
      label={useTranslation().t([`paymentStatus.${status}`, 'status.unknown'])}
    />
  );
}
