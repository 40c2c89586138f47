import { screen } from '@testing-library/react-native';
import { ServiceError } from '../../services/serviceError';
import { connectFunctions, createAccount } from '../support/emulators';
import { pressTestId, pressText } from '../support/renderApp';
import { renderOnEmulators } from '../support/renderOnEmulators';
import { interceptCalls } from '../support/serverCalls';

test('a paid rendering whose response is lost arrives by sync', async () => {
  const account = await createAccount();
  const functions = connectFunctions(account);
  await functions.call('devChangePlan', { action: 'purchase', tier: 'plus', period: 'month' });
  await functions.call('setAiConsent', { hasAiConsent: true });
  const { services } = await renderOnEmulators({ account, projects: [{ tool: 'house', name: 'Baan Suan' }] });
  interceptCalls(services, 'renderHouse', (callServer) =>
    callServer().then(() => Promise.reject(new ServiceError('unreachable'))),
  );

  await pressText('Baan Suan');
  await screen.findByText(/100 units left/);
  await pressTestId('generate');
  expect(await screen.findByTestId('rendering-image')).toBeOnTheScreen();
  expect(screen.queryByText('AI unavailable, try again')).toBeNull();
});
