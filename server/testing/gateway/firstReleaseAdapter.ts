/** An adapter as the first release's docs and types had it. It must compile and work unchanged. */
import type {
  CardDetails,
  ChargeOrder,
  ChargeResult,
  GatewayOrder,
  LookUpResult,
  PaymentGateway,
  RefundOrder,
  RefundResult,
  RegisterResult,
} from '../../ports';

export class FirstReleaseAdapter implements PaymentGateway {
  readonly orders = new Map<string, GatewayOrder>();
  readonly tokens = new Set<string>();
  answers: 'approved' | 'declined' = 'approved';
  losesReplies = false;

  async registerCard(card: CardDetails, profileId: string): Promise<RegisterResult> {
    if (card.cvc.length < 3) return { result: 'refused' };
    const token = `${profileId}/${card.number.slice(-4)}`;
    this.tokens.add(token);
    return { result: 'registered', token, brand: 'Visa' };
  }

  async charge(order: ChargeOrder): Promise<ChargeResult> {
    const result: 'approved' | 'declined' | 'unknown' = this.place('charge', order);
    return result === 'approved' ? { result, reference: order.orderId } : { result };
  }

  async refund(order: RefundOrder): Promise<RefundResult> {
    const placed = this.place('refund', order);
    if (placed === 'approved') return { result: 'refunded', reference: order.orderId };
    return { result: placed === 'declined' ? 'refused' : placed };
  }

  async lookUp(orderId: string): Promise<LookUpResult> {
    const result = this.orders.get(orderId)?.result ?? 'not_found';
    return result === 'approved' ? { result: 'done', reference: orderId } : { result };
  }

  async *listOrders(): AsyncIterable<GatewayOrder[]> {
    yield [...this.orders.values()];
  }

  async removeCard(token: string): Promise<{ result: 'removed' | 'unavailable' }> {
    this.tokens.delete(token);
    return { result: 'removed' };
  }

  private place(
    kind: GatewayOrder['kind'],
    { orderId, amountKrw }: ChargeOrder | RefundOrder,
  ): GatewayOrder['result'] | 'unknown' {
    const order = this.orders.get(orderId) ?? { orderId, kind, amountKrw, result: this.answers };
    this.orders.set(orderId, order);
    return this.losesReplies ? 'unknown' : order.result;
  }
}

/** An object's methods take their parameters' types from the port. */
export const inferred: Pick<PaymentGateway, 'registerCard'> = {
  registerCard: async ({ cvc }) => ({ result: cvc.length < 3 ? 'refused' : 'unavailable' }),
};
