import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, TintedIcon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useLook } from '../../context/look';
import { tiles } from './tiles';

/** `missing` says why most tiles are locked. They still open, to a screen that explains. */
export function TileGrid({ missing }: { missing?: string }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { fontScale } = useWindowDimensions();
  const width = useLook().largeText || fontScale > 1.2 ? 'w-1/2' : 'w-1/4';

  return (
    <View className="flex-row flex-wrap rounded-panel border border-line bg-surface p-2">
      {tiles.map(({ path, icon, tone, label, openToAll }) => {
        const lock = openToAll ? undefined : missing;
        return (
          <Tappable
            key={path}
            role="button"
            aria-label={lock && `${t(label)} ${lock}`}
            onPress={() => linkTo(path)}
            className={`items-center gap-1.5 px-0.5 py-2.5 active:opacity-70 ${width}`}
          >
            <View>
              <TintedIcon size="tile" name={icon} tone={lock ? 'muted' : tone} />
              {lock ? (
                <View className="absolute -bottom-1 -right-1.5 rounded-full bg-surface p-1">
                  <Icon name="lock" tone="muted" size={14} />
                </View>
              ) : null}
            </View>
            <Text variant="label" className="text-center">
              {t(label)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
