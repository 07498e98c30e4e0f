import '../../src/i18n';
import { describe, expect, jest, test } from '@jest/globals';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { useForm } from 'react-hook-form';
import { AppState } from 'react-native';
import { AttachmentsField } from '../../src/components/forms/AttachmentsField';
import { FeedbackProvider } from '../../src/context/feedback';
import { LookProvider } from '../../src/context/look';
import { HomeContext } from '../../src/context/place';
import { RoomComposer } from '../../src/screens/chat/RoomComposer';

jest.mock('expo-image-picker');
jest.mock('../../src/hooks/useLive', () => ({ useLive: () => ({}) }));

const answer = (status) => ({ status, granted: status === 'granted' });

function permit(camera, library) {
  ImagePicker.getCameraPermissionsAsync.mockResolvedValue(answer(camera));
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(answer(library));
}

function Form() {
  const { control } = useForm({ defaultValues: { photos: [] } });
  return (
    <AttachmentsField control={control} name="photos" label="Photos" purpose="ticket" max={3} />
  );
}

const Chat = () => (
  <HomeContext value={{ estateId: 'e', building: '1' }}>
    <RoomComposer room={{ kind: 'estate', estateId: 'e' }} />
  </HomeContext>
);

const attach = () => screen.queryByRole('button', { name: 'Add a photo' });
const sources = () =>
  ['Take a photo', 'Choose from the library'].filter((name) => screen.queryByText(name));

describe.each([
  ['a form', Form],
  ['a chat', Chat],
])('attaching a photo in %s', (_, Screen) => {
  async function show(camera, library) {
    permit(camera, library);
    AppState.addEventListener.mockClear();
    render(
      <LookProvider>
        <FeedbackProvider>
          <Screen />
        </FeedbackProvider>
      </LookProvider>,
    );
    await act(async () => {});
  }

  test('is hidden while both are denied, until the settings allow one', async () => {
    await show('denied', 'denied');
    expect(attach()).toBeNull();

    permit('denied', 'granted');
    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });
    await userEvent.press(attach());
    expect(sources()).toEqual(['Choose from the library']);
  });

  test('is hidden once the last source is denied at the prompt', async () => {
    await show('undetermined', 'denied');
    ImagePicker.requestCameraPermissionsAsync.mockImplementation(async () => {
      permit('denied', 'denied');
      return answer('denied');
    });
    await userEvent.press(attach());
    expect(sources()).toEqual(['Take a photo']);

    await userEvent.press(screen.getByText('Take a photo'));
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
    expect(sources()).toEqual([]);
    expect(attach()).toBeNull();
  });
});
