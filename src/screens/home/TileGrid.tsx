import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Tile, TilePanel } from '../../components/Tiles';
import { tiles } from './tiles';

/** `missing` says why most tiles are locked. They still open, to a screen that explains. */
export function TileGrid({ missing }: { missing?: string }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();

  return (
    <TilePanel>
      {tiles.map(({ path, icon, tone, label, openToAll }) => {
        const lock = openToAll ? undefined : missing;
        return (
          <Tile
            key={path}
            abreast={4}
            icon={icon}
            tone={tone}
            locked={Boolean(lock)}
            spokenLabel={lock && `${t(label)} ${lock}`}
            label={t(label)}
            onPress={() => linkTo(path)}
          />
        );
      })}
    </TilePanel>
  );
}
