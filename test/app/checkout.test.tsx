import '../../src/i18n';
import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Refusal } from '../../domain/errors';
import { FeedbackProvider } from '../../src/context/feedback';
import { PayButton } from '../../src/screens/parking/PayButton';
import { call } from '../../src/services/call';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.mock('../../src/context/place', () => ({ useHome: () => ({ householdId: 'home' }) }));
jest.mock('../../src/services/call', () => ({
  ...jest.requireActual('../../src/services/call'),
  call: jest.fn(),
}));

test('after a lost answer, a payment is taken up again only for what it was to pay', async () => {
  call.mockRejectedValue(new Refusal('unreachable'));
  render(<></>, { wrapper: FeedbackProvider });
  for (const sessionId of ['first', 'second', 'first']) {
    screen.rerender(<PayButton sessionId={sessionId} shownFen={500} />);
    await userEvent.press(screen.getByLabelText(/^Pay/));
  }
  const [first, second, retry] = call.mock.calls.map(([, , { paymentId }]) => paymentId);
  expect(second).not.toBe(first);
  expect(retry).toBe(first);
});
