import { beforeEach } from 'vitest';
import { type AwkwardGateway, awkwardGateway } from './gateway/awkwardGateway';
import { useScenario } from './scenario';

/** As `useScenario`, but each test has a new awkward gateway in place of the sandbox's. */
export function useAwkwardScenario() {
  const world = {} as AwkwardGateway;
  const scene = useScenario();
  beforeEach(() => {
    const { services } = scene.sandbox;
    Object.assign(world, awkwardGateway({ now: () => services.clock.now() }));
    Object.assign(services.gateway, world.gateway);
  });
  /** Each of the gateway's approved orders as "kind amount". */
  const moved = () =>
    world.ledger
      .filter(({ result }) => result === 'approved')
      .map(({ kind, amountKrw }) => `${kind} ${amountKrw}`);
  return { scene, world, moved };
}
