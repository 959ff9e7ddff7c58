import { createGateway } from '../../../examples/gateway.js';
import type { PaymentGateway } from '../../ports';
import {
  type AwkwardControls,
  awkwardService,
  type AwkwardSetup,
  type ServiceRequest,
} from './awkwardService';

export interface AwkwardGateway extends AwkwardControls {
  gateway: PaymentGateway;
}

/** The example adapter on the made-up service, in this process and with no time-out of its own. */
export function awkwardGateway(setup?: AwkwardSetup): AwkwardGateway {
  const { answer, controls } = awkwardService(setup);
  async function send(request: ServiceRequest): Promise<any> {
    const reply = await answer(request);
    if (!reply) throw new Error('The reply was lost');
    return reply.body;
  }
  return { ...controls, gateway: createGateway(send, async () => controls.habits.cardFields) };
}
