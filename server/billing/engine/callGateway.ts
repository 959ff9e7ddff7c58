import type { CallOutcome, GatewayCall } from '@gym-finder/core/rules/billing/gatewayCalls';
import { gatewayOrderId } from '@gym-finder/core/rules/billing/views';
import { WORDING } from '@gym-finder/core/wording/wording';
import { customerOf } from '../../gateway/customer';
import type { ChargeResult, LookUpResult, PaymentGateway, RefundResult } from '../../ports';
import type { Services } from '../../services';
import { withTimeout } from '../../utils/withTimeout';

/** Gateways document calls of up to 60 s. */
const CALL_LIMIT_MS = 90_000;

type Reply = ChargeResult | RefundResult | LookUpResult | { result: 'removed' };

function send(gateway: PaymentGateway, profileId: string, call: GatewayCall): Promise<Reply> {
  if (call.kind === 'remove_card') return gateway.removeCard(call.token);
  const { id, amountKrw, agreement } = call.order;
  const order = { orderId: gatewayOrderId(id), profileId, amountKrw };
  switch (call.kind) {
    case 'charge':
      return gateway.charge({
        ...order,
        token: call.token,
        orderName: WORDING.en.plan(agreement.plan),
        customer: customerOf(profileId, { legalName: null, phone: null, email: null }),
      });
    case 'refund':
      return gateway.refund({
        ...order,
        chargeReference: call.chargeRef,
        expectedBalanceKrw: amountKrw,
      });
    case 'look_up':
      return gateway.lookUp(order.orderId);
  }
}

function outcomeOf(reply: Reply): CallOutcome {
  switch (reply.result) {
    case 'approved':
    case 'refunded':
    case 'done':
      return { result: 'approved', reference: reply.reference };
    case 'declined':
    case 'refused':
      return { result: 'declined' };
    case 'not_attempted':
    case 'unavailable':
      return { result: 'unavailable' };
    case 'not_found':
    case 'removed':
      return { result: reply.result };
    default:
      return { result: 'unknown' };
  }
}

/** Never throws: whatever is not a clear answer is unknown. */
export async function callGateway(
  { gateway, log }: Services,
  profileId: string,
  call: GatewayCall,
): Promise<CallOutcome> {
  try {
    const reply = await withTimeout(CALL_LIMIT_MS, send(gateway, profileId, call));
    return outcomeOf(reply ?? { result: 'unknown' });
  } catch (err) {
    log.warn({ err, profileId, call: call.kind }, 'the gateway call failed');
    return { result: 'unknown' };
  }
}
