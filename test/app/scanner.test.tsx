import '../../src/i18n';
import { expect, jest, test } from '@jest/globals';
import { render, screen, userEvent } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';
import { QrScanner } from '../../src/components/QrScanner';
import { FeedbackProvider } from '../../src/context/feedback';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn() }));

const refused = { status: 'denied', granted: false, canAskAgain: false };

test.each([
  ['a first refusal of the camera is respected', { status: 'undetermined' }, 0],
  ['asking for the camera after a refusal opens the settings', refused, 1],
])('%s', async (_, permission, openings) => {
  Linking.openSettings.mockClear();
  useCameraPermissions.mockReturnValue([permission, async () => refused]);
  render(<QrScanner onScan={jest.fn()} />, { wrapper: FeedbackProvider });
  await userEvent.press(await screen.findByLabelText('Allow the camera'));
  expect(Linking.openSettings).toHaveBeenCalledTimes(openings);
});
