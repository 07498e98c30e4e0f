import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/Panel';
import { Tile, TilePanel } from '../../components/Tiles';
import type { Tone } from '../../components/tones';
import { useWorkplace } from '../../context/place';
import { useConsoleMenu, useMenuBadge, type MenuEntry } from '../../navigation/consoleMenu';

const tones: Record<MenuEntry['group'], Tone> = {
  today: 'warning',
  residents: 'accent',
  money: 'good',
  gates: 'sky',
  estate: 'violet',
  shop: 'accent',
};

function SectionTile({ entry }: { entry: MenuEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useMenuBadge(entry);
  const label = t(entry.label);
  return (
    <Tile
      abreast={3}
      icon={entry.icon}
      tone={tones[entry.group]}
      label={label}
      spokenLabel={count ? t('console.waiting', { label, count }) : label}
      badge={count}
      onPress={() => navigation.dispatch(CommonActions.navigate(entry.route))}
    />
  );
}

/** A console's other screens, for a window that has no room for the side menu. */
export function ConsoleSections({ selling = false }) {
  const { t } = useTranslation();
  const { name } = useRoute();
  const { estateId, wide } = useWorkplace();
  const entries = useConsoleMenu(estateId).filter(
    ({ route, needs }) => route !== name && (needs === 'merchant') === selling,
  );
  if (wide) return null;
  return [...new Set(entries.map(({ group }) => group))].map((group) => (
    <Fragment key={group}>
      {!selling && <SectionTitle>{t(`console.groups.${group}`)}</SectionTitle>}
      <TilePanel>
        {entries
          .filter((entry) => entry.group === group)
          .map((entry) => (
            <SectionTile key={entry.route} entry={entry} />
          ))}
      </TilePanel>
    </Fragment>
  ));
}
