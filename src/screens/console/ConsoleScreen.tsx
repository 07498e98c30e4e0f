import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { applicationCount } from '../../services/households';
import { ConsoleSections } from './ConsoleSections';
import { Figure } from './Figure';

export function ConsoleScreen({ navigation }: ScreenProps<'Console'>) {
  const { t } = useTranslation();
  const { estateId, wide } = useWorkplace();
  const waiting = useLive(applicationCount(estateId));

  return (
    <Page
      broad
      title={t(wide ? 'console.overview' : 'console.staff')}
      actions={[
        {
          icon: 'add',
          primary: true,
          label: t('bills.issue.title'),
          onPress: () => navigation.navigate('IssueBill'),
        },
      ]}
    >
      <Loaded live={waiting} rows={1}>
        {(count) => (
          <View className="flex-row flex-wrap gap-3">
            <Figure
              icon="how-to-reg"
              tone="accent"
              value={String(count)}
              label={t('households.approvals.waiting')}
              onPress={() => navigation.navigate('Approvals')}
            />
          </View>
        )}
      </Loaded>
      <ConsoleSections />
    </Page>
  );
}
