import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { gatesIn } from '../../services/parking';
import { ExitLane } from './barrier/ExitLane';
import { PassageSheet } from './barrier/PassageSheet';
import { PlateFinder } from './barrier/PlateFinder';

/** The barrier's work, for any member of staff: held cars, finding a plate, and missed passages. */
export function GuardParking() {
  const { t } = useTranslation();
  const gates = useLive(gatesIn(useWorkplace().estateId));
  const [recording, setRecording] = useState(false);

  return (
    <View className="gap-3">
      <SectionTitle>{t('barrier.exits')}</SectionTitle>
      <Loaded live={gates} rows={1}>
        {(list) =>
          list.length ? (
            list.map((gate) => <ExitLane key={gate.id} gate={gate} />)
          ) : (
            <Row
              icon="traffic"
              tone="muted"
              title={t('barrier.noGates')}
              detail={t('barrier.noGatesBody')}
            />
          )
        }
      </Loaded>
      <SectionTitle>{t('barrier.find')}</SectionTitle>
      <PlateFinder />
      <Button
        kind="soft"
        icon="edit-note"
        label={t('barrier.record')}
        onPress={() => setRecording(true)}
      />
      {recording && <PassageSheet onClose={() => setRecording(false)} />}
    </View>
  );
}
