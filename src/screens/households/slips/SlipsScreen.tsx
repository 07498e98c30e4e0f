import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInviteCode } from '../../../../domain/households';
import { formatYuan } from '../../../../domain/money';
import type { Slip } from '../../../../domain/slips';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/forms/Chips';
import { Labelled } from '../../../components/forms/Labelled';
import { Select } from '../../../components/forms/Select';
import { Toggle } from '../../../components/forms/Toggle';
import { ListPage } from '../../../components/ListPage';
import { Panel } from '../../../components/Panel';
import { Row } from '../../../components/Row';
import { useWorkplace } from '../../../context/place';
import { useBuildingOptions } from '../../../hooks/useBuildingOptions';
import { useLive } from '../../../hooks/useLive';
import { formatAddress } from '../../../i18n/format';
import type { ScreenProps } from '../../../navigation/routeTable';
import { estateById } from '../../../services/households';
import { fetchSlips, slipKinds, slipsOf, type SlipKind } from '../../../services/slips';
import { print } from '../../../utils/print';
import { slipPages } from './slipPages';

export function SlipsScreen({ navigation }: ScreenProps<'Slips'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const estate = useLive(estateById(estateId));
  const buildings = useBuildingOptions(estateId);
  const [chosen, setChosen] = useState<string>();
  const [kind, setKind] = useState<SlipKind>('inviteSlips');
  const [onlyOwing, setOnlyOwing] = useState(false);
  const building = chosen ?? buildings[0]?.value ?? '';
  const live = useLive(building ? slipsOf(kind, estateId, building) : null);

  const isWanted = (slip: Slip) => 'code' in slip || !onlyOwing || slip.totalFen > 0;
  const slips = live.data?.filter(isWanted);

  async function printAll() {
    // Read again, since someone may have paid while this screen was open.
    const fresh = (await fetchSlips(kind, estateId, building)).filter(isWanted);
    if (estate.data) await print(slipPages(estate.data, building, fresh, Date.now()));
  }

  return (
    <ListPage
      title={t('slips.title')}
      header={
        building !== '' && (
          <Panel>
            <Labelled label={t('households.building')}>
              <Select
                label={t('households.building')}
                options={buildings}
                value={building}
                onChange={setChosen}
              />
            </Labelled>
            <Labelled label={t('slips.kind')} hint={t(`slips.hints.${kind}`)}>
              <Chips
                label={t('slips.kind')}
                options={slipKinds.map((value) => ({ value, label: t(`slips.kinds.${value}`) }))}
                value={kind}
                onChange={setKind}
              />
            </Labelled>
            {kind === 'paymentSlips' && (
              <Toggle label={t('slips.onlyOwing')} on={onlyOwing} onChange={setOnlyOwing} />
            )}
          </Panel>
        )
      }
      live={building ? { ...live, data: slips } : { ...estate, data: estate.data ? [] : undefined }}
      empty={{
        icon: 'print',
        title: t('slips.emptyTitle'),
        body: t(building ? 'slips.nobodyOwes' : 'slips.noHouseholds'),
        action: building
          ? undefined
          : { label: t('roster.import.title'), onPress: () => navigation.navigate('ImportRoster') },
      }}
      renderItem={(slip: Slip) => (
        <Row
          icon="qr-code-2"
          title={formatAddress({ building, unit: slip.unit })}
          value={'code' in slip ? formatInviteCode(slip.code) : formatYuan(slip.totalFen)}
        />
      )}
      footer={
        slips?.length ? (
          <Button
            needsNetwork
            icon="print"
            label={t('slips.print', { count: slips.length })}
            onPress={printAll}
          />
        ) : null
      }
    />
  );
}
