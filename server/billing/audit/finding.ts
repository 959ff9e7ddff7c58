const IS_DIFFERENCE = {
  /** The gateway has an order for which we have no payment. */
  missing_payment: true,
  /** We have a payment that the gateway does not know. */
  missing_at_gateway: true,
  doubled: true,
  wrong_amount: true,
  wrong_result: true,
  billing_held: false,
  overdue_renewal: false,
  unknown_outcome: false,
  owed_refund: false,
} as const;

export interface Finding {
  kind: keyof typeof IS_DIFFERENCE;
  /** Our records and the gateway's disagree. The other findings are work that is still open. */
  difference: boolean;
  /** A difference, or work that has been open for too long. */
  alarm: boolean;
  orderId: string | null;
  profileId: string | null;
  amountKrw: number;
  detail: string;
}

export function finding(
  kind: Finding['kind'],
  { orderId, profileId, amountKrw }: Pick<Finding, 'orderId' | 'profileId' | 'amountKrw'>,
  detail: string,
  alarm = true,
): Finding {
  return { kind, difference: IS_DIFFERENCE[kind], alarm, orderId, profileId, amountKrw, detail };
}
