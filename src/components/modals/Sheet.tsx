import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Arrive } from './Arrive';
import { FeedbackOutlet } from './FeedbackOutlet';
import { Overlay } from './Overlay';

interface Props {
  title: string;
  onClose: () => void;
  /** For content that is a list of its own: the sheet takes a fixed height and does not scroll. */
  tall?: boolean;
}

/** Rises from the bottom of a phone, and floats in a wide window. Render it only while it is open. */
export function Sheet({ title, onClose, tall, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const floating = useWindowDimensions().width >= 700;

  return (
    <Overlay
      label={title}
      onClose={onClose}
      className={`items-center ${floating ? 'justify-center' : 'justify-end'}`}
    >
      <Arrive
        from={48}
        style={{ width: '100%', maxWidth: 520, maxHeight: '88%', height: tall ? '80%' : 'auto' }}
      >
        <View
          className={`shrink grow gap-3 border-field-line bg-background pt-5 ${floating ? 'rounded-hero border' : 'rounded-t-hero border-t'}`}
          style={{ paddingBottom: bottom + 20 }}
        >
          <View className="flex-row items-center gap-3 px-5">
            <Text role="heading" aria-level={2} variant="title" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {tall ? (
            <View className="flex-1 gap-3 px-5">{children}</View>
          ) : (
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5">{children}</View>
            </ScrollView>
          )}
        </View>
      </Arrive>
      <FeedbackOutlet />
    </Overlay>
  );
}
