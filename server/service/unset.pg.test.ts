import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../cli/testing/command';
import { createTestDatabase } from '../testing/database';

const adapter = (name: string) =>
  fileURLToPath(new URL(`../live/testing/${name}.js`, import.meta.url));

test("a live server starts without the seller's details, warns, and shows no samples", async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const server = await startServer(['--no-billing'], {
    DATABASE_URL: database.url,
    PUBLIC_URL: 'https://gyms.example.com',
    GATEWAY_ADAPTER: adapter('gateway'),
    SMS_ADAPTER: adapter('sms'),
    SMTP_URL: 'smtp://mail.invalid',
    SELLER_NAME: 'Test Seller',
  });
  onTestFinished(async () => void (await server.stop()));

  expect(await (await fetch(`${server.url}/service`)).json()).toMatchObject({
    seller: { name: 'Test Seller', number: null },
    support: { phone: null, email: null },
    termsUrl: null,
  });
  expect((await server.stop()).stderr).toMatch(/Set SELLER_REPRESENTATIVE, .*, PRIVACY_URL/);
});
