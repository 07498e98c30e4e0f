import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/modals/Sheet';
import { Row } from '../../components/Row';
import type { TopAction } from '../../components/TopBar';
import { runLooks } from './runs/runRow';

const ways = [
  { name: 'plan', route: 'BillRuns', ...runLooks.plan },
  { name: 'temporary', route: 'BillMany', ...runLooks.temporary },
  { name: 'sheet', route: 'BillsFromSheet', ...runLooks.sheet },
  { name: 'single', route: 'IssueBill', icon: 'receipt-long', tone: 'warning' },
] as const;

/** The ways to issue bills. Give the page the `action`, and render the `sheet`. */
export function useIssueMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const label = t('billRuns.issueBills');

  function take(route: string) {
    setOpen(false);
    navigation.dispatch(CommonActions.navigate(route));
  }

  return {
    action: { icon: 'add', primary: true, label, onPress: () => setOpen(true) } satisfies TopAction,
    sheet: open && (
      <Sheet title={label} onClose={() => setOpen(false)}>
        {ways.map(({ name, route, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`billRuns.ways.${name}.title`)}
            detail={t(`billRuns.ways.${name}.detail`)}
            onPress={() => take(route)}
          />
        ))}
      </Sheet>
    ),
  };
}
