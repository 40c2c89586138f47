import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { STAND_IN_CODE, STAND_IN_USER } from '../../dev/standIns/accountStandIns';
import { ServiceError } from '../../services/serviceError';
import { requestCode, signInWithPassword, waitForHome } from '../support/accountSteps';
import { createTestServices, pressText, typeInto } from '../support/renderApp';

function renderSignedOut(options) {
  const services = createTestServices({ user: null, ...options });
  render(<App services={services} />);
  return services;
}

test('the disclaimer comes before the sign-in form', async () => {
  renderSignedOut();
  expect(await screen.findByText(/A licensed engineer must review/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('E-mail')).toBeNull();
});

test('the code is requested for the cleaned address, in the chosen language', async () => {
  const sendCode = jest.spyOn(renderSignedOut().auth, 'requestCode');
  await pressText('ไทย');
  await pressText('ฉันเข้าใจและยอมรับ');
  await typeInto('อีเมล', ' Owner@SaoEk.test ');
  await pressText('ส่งรหัสทางอีเมล');
  await screen.findByLabelText('รหัส 6 หลัก');
  expect(sendCode).toHaveBeenCalledWith({ email: 'owner@saoek.test', language: 'th' });
});

test('an invalid address gets a message under its field', async () => {
  renderSignedOut();
  await requestCode('owner');
  expect(await screen.findByText('Enter an address such as name@example.com')).toBeOnTheScreen();
});

test('an unreachable server offers a retry and keeps the typed address', async () => {
  const { connection } = renderSignedOut({ isOnline: false });
  await requestCode(STAND_IN_USER.email);
  await screen.findByText('Cannot reach the server. Check your connection.');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(STAND_IN_USER.email);

  act(() => connection.set(true));
  await pressText('Try again');
  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('a wrong code says how many tries are left', async () => {
  renderSignedOut();
  await requestCode(STAND_IN_USER.email);
  await typeInto('6-digit code', '000000');
  expect(await screen.findByText('That code is not right. Tries left: 4')).toBeOnTheScreen();
});

test('a code in Thai digits with spaces is accepted', async () => {
  renderSignedOut();
  await requestCode(STAND_IN_USER.email);
  await typeInto('6-digit code', ' ๑๒๓ ๔๕๖');
  expect(await waitForHome()).toBeOnTheScreen();
});

test('a retry after a dropped sign-in does not spend the code again', async () => {
  const { auth } = renderSignedOut();
  const verifyCode = jest.spyOn(auth, 'verifyCode');
  jest.spyOn(auth, 'signInWithToken').mockRejectedValueOnce(new ServiceError('timeout'));
  await requestCode(STAND_IN_USER.email);
  await typeInto('6-digit code', STAND_IN_CODE);
  await pressText('Try again');
  await waitForHome();
  expect(verifyCode).toHaveBeenCalledTimes(1);
});

test('a new account can skip the password', async () => {
  renderSignedOut();
  await requestCode('new@saoek.test');
  await typeInto('6-digit code', STAND_IN_CODE);
  await pressText('Not now');
  expect(await waitForHome()).toBeOnTheScreen();
});

test('a short password is not saved', async () => {
  const setPassword = jest.spyOn(renderSignedOut().auth, 'setPassword');
  await requestCode('new@saoek.test');
  await typeInto('6-digit code', STAND_IN_CODE);
  await typeInto('New password', 'short');
  await pressText('Save password');
  expect(await screen.findByRole('alert')).toHaveTextContent('Use at least 8 characters');
  expect(setPassword).not.toHaveBeenCalled();
});

test('a wrong password is refused with a message', async () => {
  renderSignedOut();
  await signInWithPassword({ email: STAND_IN_USER.email, password: 'wrong' });
  expect(await screen.findByText(/The e-mail or password is not right/)).toBeOnTheScreen();
});

test('a stored session opens before Firebase reports its user', async () => {
  const services = createTestServices({ isOnline: false });
  services.auth.subscribe = () => () => {};
  render(<App services={services} />);
  expect(await waitForHome()).toBeOnTheScreen();
});
