import { WORDING } from '@gym-finder/core/wording/wording';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { holding, tap } from '../testing/memberships';
import { CENTER, PASS, PROFILE } from '../testing/samples';
import { TEXTS } from '../utils/text/i18n';

/** Each screen, with a text that it shows only once it has loaded. */
const SCREENS = {
  Account: (t) => t.account.delete,
  AddCard: (t) => t.addCard.save,
  Cards: () => /4242/,
  CenterDetail: () => CENTER.address,
  ChangeEmail: (t) => t.contact.newEmail,
  ChangePhone: (t) => t.contact.newPhone,
  CheckIn: (t) => t.checkIn.submit,
  Checkout: (t) => t.checkout.terms.title,
  ConfirmEmail: (t) => t.contact.wrongAddress,
  Home: (_, words) => words.name('Seoul'),
  MembershipDetail: (t) => t.usage.title,
  MyMemberships: (t) => t.status.active,
  Payments: () => /150,000/,
  PlanPicker: (t) => t.picker.addOns,
  Receipt: (t) => t.common.vat,
  ResetPassword: (t) => t.auth.sendCode,
  SignIn: (t) => t.auth.forgot,
  SignUp: (t) => t.auth.signUpLead,
  VerifyIdentity: (t) => t.field.legalName.label,
};
const VISITORS = {
  SignIn: null,
  SignUp: null,
  ResetPassword: null,
  VerifyIdentity: { ...PROFILE, verifiedAt: null },
};

test('no screen is left out', () => {
  const files = readdirSync(__dirname).filter((name) => !name.includes('.test.'));
  expect(
    Object.keys(SCREENS)
      .map((name) => `${name}.tsx`)
      .sort(),
  ).toEqual(files.sort());
});

describe.each(['en', 'ko'])('in %s', (language) => {
  test.each(Object.keys(SCREENS))('%s renders', async (name) => {
    const held = await holding(PASS);
    const [payment] = (await held.billing.listPayments()).items;
    const params = { centerId: CENTER.id, membershipId: held.id, paymentId: payment.id };
    const t = TEXTS[language].translation;
    // Checkout needs the choices that Plan Picker makes.
    const first = name === 'Checkout' ? 'PlanPicker' : name;
    await held.show(first, params, { language, profile: VISITORS[name] });
    if (first !== name) await tap(t.common.buy);
    const [loaded] = screen.getAllByText(SCREENS[name](t, WORDING[language]));
    expect(loaded).toBeOnTheScreen();
  });
});
