import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatYuan } from '../../../domain/money';
import { dueAt, permitAt, type ParkingSession } from '../../../domain/parking';
import { Button } from '../../components/Button';
import { GradientPanel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { formatMoment, formatTime } from '../../i18n/format';
import { PayButton } from './PayButton';
import { lengthText } from './sessionRow';
import { plateText } from './wording';

/** A car that is inside with its running fee, or a stay that is still owed for. */
export function CurrentStay({ session, now }: { session: ParkingSession; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: sessionId, exitAt, leaveBy, permits } = session;
  const dueFen = dueAt(session, now);
  const parkedTone = dueFen > 0 ? 'accent' : 'good';

  function advice() {
    if (dueFen > 0) return t('parking.sessions.payBeforeLeaving');
    if (permitAt(permits, now)) return t('parking.sessions.underPermit');
    return leaveBy && now <= leaveBy
      ? t('parking.sessions.leaveBy', { time: formatTime(leaveBy) })
      : t('parking.sessions.nothingYet');
  }

  return (
    <GradientPanel tone={exitAt ? 'bad' : parkedTone}>
      <View className="gap-1">
        <View className="mb-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="rounded-lg border-2 border-white bg-veil px-2.5 py-1">
            <Text variant="heading" tone="white">
              {plateText(session.plate)}
            </Text>
          </View>
          <Text tone="white" className="max-w-full">
            {exitAt
              ? t('parking.sessions.leftUnpaid', { moment: formatMoment(exitAt) })
              : t('parking.sessions.parkedFor', { length: lengthText(session, now) })}
          </Text>
        </View>
        <Text variant="display" tone="white" maxFontSizeMultiplier={1.2}>
          {formatYuan(dueFen)}
        </Text>
        {exitAt === null && (
          <Text variant="caption" tone="white">
            {advice()}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {dueFen > 0 && (
          <PayButton
            kind={exitAt ? 'whiteDanger' : 'white'}
            className="grow-[3]"
            sessionId={sessionId}
            shownFen={dueFen}
          />
        )}
        <Button
          kind="veil"
          className="grow"
          label={t('parking.details')}
          onPress={() => navigation.navigate('ParkingSession', { sessionId })}
        />
      </View>
    </GradientPanel>
  );
}
