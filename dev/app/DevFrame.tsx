import { useState, type PropsWithChildren } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../src/components/Icon';
import { Sheet } from '../../src/components/modals/Sheet';
import { SectionTitle } from '../../src/components/Panel';
import { Text } from '../../src/components/Text';
import { tools } from './tools';

const title = 'Stand-in controls';

function Tools() {
  return Object.entries(tools).map(([heading, Tool]) => (
    <View key={heading} className="gap-2">
      <SectionTitle>{heading}</SectionTitle>
      <Tool />
    </View>
  ));
}

/** Draws the dev panel beside the app, or behind a tab at the edge where there is no room. */
export function DevFrame({ children }: PropsWithChildren) {
  const beside = useWindowDimensions().width >= 1200;
  const [open, setOpen] = useState(false);
  // Browser tests look at the product alone.
  if ('withoutDevPanel' in globalThis) return children;

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{children}</View>
      {beside ? (
        <View
          role="complementary"
          aria-label={title}
          className="w-80 border-l border-line bg-surface"
        >
          <ScrollView>
            <View className="gap-3 p-5">
              <Text variant="title">{title}</Text>
              <Tools />
            </View>
          </ScrollView>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label={title}
          hitSlop={12}
          onPress={() => setOpen(true)}
          className="absolute right-0 top-1/2 h-14 w-5 items-center justify-center rounded-l-xl bg-filled"
        >
          <Icon name="tune" tone="white" size={14} />
        </Pressable>
      )}
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Tools />
        </Sheet>
      )}
    </View>
  );
}
