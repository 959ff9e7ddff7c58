import { type ReactNode, useState } from 'react';
import { useWording } from '../../store/hooks/useWording';
import { Notice } from '../ui/Notice';

/** A dialog's amounts are kept fresh, so one that changes while it is open is pointed out. */
export function AmountChanged(props: { kind: 'refund' | 'price'; amountKrw: number }): ReactNode {
  const { kind, amountKrw } = props;
  const { t, won } = useWording();
  const [firstKrw] = useState(amountKrw);
  if (amountKrw === firstKrw) return null;
  return (
    <Notice
      danger
      title={t(`amountChanged.${kind}`, { amount: won(amountKrw) })}
      text={t('amountChanged.text', { before: won(firstKrw) })}
    />
  );
}

/** Refusals that `AmountChanged` tells of once the new amount has arrived. */
export function isAboutAmount({ code }: { code: string }): boolean {
  return code === 'refund_changed' || code === 'price_changed';
}
