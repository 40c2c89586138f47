import { fireEvent, screen } from '@testing-library/react-native';
import { pressTestId, pressText, typeInto } from './renderApp';

export function waitForHome() {
  return screen.findByTestId('tool-truss');
}

/** Presses the last button called `name`, which is the one in the open sheet if a row has the same name. */
async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function requestCode(email) {
  await pressText('I understand and accept');
  await typeInto('E-mail', email);
  await pressText('Send me a code');
}

export async function signInWithPassword({ email, password }) {
  await pressText('I understand and accept');
  await pressText('Use a password instead');
  await typeInto('E-mail', email);
  await typeInto('Password', password);
  await pressButton('Sign in');
}

export async function signOut() {
  await pressTestId('navigation-Settings');
  await pressText('Sign out');
  await screen.findByText('Sign out of SaoEk?');
  await pressButton('Sign out');
}

export async function deleteAccount() {
  await pressTestId('navigation-Settings');
  await pressText('Delete account');
  await typeInto('Type DELETE to confirm', 'DELETE');
  await pressText('Delete my account');
}
