import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, settle } from './testing/render';

test.each(['Centers', 'Check-In', 'My Memberships'])('Account is one tap from %s', async (name) => {
  await renderScreen('MyMemberships');
  fireEvent.press(screen.getByRole('tab', { name }));
  await settle();
  expect(screen.getByRole('tab', { name })).toBeSelected();
  fireEvent.press(screen.getByRole('button', { name: 'Account' }));
  await settle();
  expect(screen.getByRole('heading', { name: 'Account' })).toBeOnTheScreen();
});
