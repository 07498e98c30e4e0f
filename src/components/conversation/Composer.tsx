import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputKeyPressEvent } from 'react-native';
import { lengthOf } from '../../../domain/fields';
import { useAction } from '../../hooks/useAction';
import { refusalText } from '../../i18n/format';
import { asRefusal } from '../../services/refusals';
import { setDraft, useDrafts } from '../../stores/drafts';
import { TextBox } from '../forms/TextBox';
import { IconButton } from '../IconButton';
import { Banner } from '../Message';

interface Props {
  /** Names the conversation, whose draft is kept on the phone until it is sent. */
  draftKey: string;
  placeholder: string;
  maxLength: number;
  /** If it fails, the reason shows and the text stays. */
  onSend: (text: string) => Promise<unknown>;
  disabled?: boolean;
  /** A button before the box. */
  leading?: ReactNode;
}

/** Enter on a real keyboard, unless it adds a line or picks a Chinese character. */
const isSendKey = ({ key, shiftKey, isComposing, keyCode }: Partial<KeyboardEvent>) =>
  key === 'Enter' && shiftKey === false && !isComposing && keyCode === 13;

export function Composer({ draftKey, placeholder, maxLength, onSend, disabled, leading }: Props) {
  const { t } = useTranslation();
  const draft = useDrafts((drafts) => drafts[draftKey] ?? '');
  const [failure, setFailure] = useState('');
  const text = draft.trim();
  const excess = lengthOf(text) - maxLength;
  const ready = !disabled && text !== '' && excess <= 0;
  const problem =
    excess > 0 ? t('chat.composer.tooLong', { max: maxLength, count: excess }) : failure;

  const { run: send } = useAction(async () => {
    setFailure('');
    try {
      await onSend(text);
      // What was typed in the meantime stays.
      const latest = useDrafts.getState()[draftKey] ?? '';
      if (latest.startsWith(draft)) setDraft(draftKey, latest.slice(draft.length));
    } catch (error) {
      setFailure(refusalText(asRefusal(error)));
    }
  });

  function onKeyPress(event: TextInputKeyPressEvent) {
    if (!isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    if (ready) void send();
  }

  return (
    <>
      {problem ? <Banner icon="error-outline" tone="bad" text={problem} /> : null}
      <View className="flex-row items-end gap-2">
        {leading ? <View className="pb-0.5">{leading}</View> : null}
        <TextBox
          multiline
          label={t('chat.composer.label')}
          placeholder={placeholder}
          invalid={excess > 0}
          value={draft}
          onChangeText={(typed) => setDraft(draftKey, typed)}
          onKeyPress={onKeyPress}
          className="max-h-32 min-w-0 flex-1 leading-[26px] web:[field-sizing:content] web:placeholder-shown:text-muted"
        />
        <View className="pb-0.5">
          <IconButton
            filled
            icon="send"
            label={t('chat.composer.send')}
            disabled={!ready}
            onPress={send}
          />
        </View>
      </View>
    </>
  );
}
