import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Question } from '../../context/feedback';
import { Button } from '../Button';
import { Text } from '../Text';
import { Overlay } from './Overlay';

export function ConfirmDialog({
  title,
  body,
  action,
  decline,
  danger,
  answer,
}: Question & { answer(yes: boolean): void }) {
  const { t } = useTranslation();
  return (
    <Overlay
      label={title}
      onClose={() => answer(false)}
      className="items-center justify-center px-6"
    >
      <View className="max-h-[85%] w-full max-w-[420px] rounded-hero bg-floating">
        <ScrollView>
          <View className="gap-3 p-6">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            <Text tone="muted">{body}</Text>
            <View className="mt-2 flex-row flex-wrap gap-3">
              <Button
                kind="soft"
                className="max-w-full grow"
                label={decline ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                kind={danger ? 'danger' : 'filled'}
                className="max-w-full grow"
                label={action}
                onPress={() => answer(true)}
              />
            </View>
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
