import { afterAll, beforeAll, beforeEach } from 'vitest';
import { notices } from '../db/schema/notices';
import { type Sandbox, type SandboxSetup, startSandbox } from './sandbox';

/** One sandbox for a test file. Each test starts on 10 March 2027 with an approving gateway. */
export function useSandbox(setup: SandboxSetup = {}): Sandbox {
  const box = {} as Sandbox;
  beforeAll(async () => {
    Object.assign(box, await startSandbox(setup));
  });
  beforeEach(async () => {
    await box.setClock('2027-03-10');
    await box.setGateway('approve');
    await box.db.delete(notices);
  });
  afterAll(() => box.close());
  return box;
}
