import { totalOf } from '@gym-finder/core/rules/billing/price';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { sampleBilling } from './localBilling';
import { renderScreen, settle } from './render';
import { CENTER } from './samples';

const TWO_CARDS = ['4242424242424242', '5555555555554444'];

/** Presses in the open dialog, if there is one. */
export async function tap(name, role = 'button') {
  const dialog = screen.UNSAFE_queryByType(Modal);
  fireEvent.press((dialog ? within(dialog) : screen).getByRole(role, { name }));
  // Long enough for a dialog that waits for another to fade.
  for (let step = 0; step < 3; step++) await settle(250);
}

/** Finds it in the open search dialog. */
export async function chooseCenter({ name }) {
  fireEvent.changeText(screen.getByLabelText('Name or address'), name);
  await settle(500);
  await tap(new RegExp(`^${name}`));
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

/** The local BillingService with one membership, bought on the sample day with the first card. */
export async function holding(plan, { cards = TWO_CARDS, ...choice }: any = {}) {
  const local = await sampleBilling(cards);
  const { billing, clock } = local;
  let purchases = 0;

  async function buy(
    bought,
    { startDate = clock.day, addOns = [], cardId, center = CENTER }: any = {},
  ) {
    const card = (await billing.listCards()).at(-1)!;
    const confirmation = {
      homeCenterId: center.id,
      expectedTotalKrw: totalOf({ plan: bought, addOns }),
      idempotencyKey: `purchase-${purchases++}`,
    };
    const addOnIds = addOns.map(({ id }) => id);
    const paid: any = await billing.charge(
      bought.id,
      addOnIds,
      startDate,
      cardId ?? card.id,
      confirmation,
    );
    return paid.membership.id as string;
  }

  const id = await buy(plan, choice);
  return {
    ...local,
    id,
    buy,
    stored: () => billing.getMembership(id),
    /** Lets the renewal of 10 April be declined. */
    async decline() {
      billing.answerCharges('decline');
      clock.day = '2027-04-10';
      await billing.listCards();
    },
    show(name, params?, options = {}) {
      const replies = { 'GET /health': () => ({ status: 'ok', sandbox: true, today: clock.day }) };
      return renderScreen(name, params, {
        billing,
        ...options,
        replies: { ...replies, ...(options as any).replies },
      });
    },
  };
}

/** The notice of a changed quote has this row. */
export const expectChange = (label, before, now) =>
  expect(screen.getByLabelText(`${label}: was ${before}, now ${now}`)).toBeOnTheScreen();
