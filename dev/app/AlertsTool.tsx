import { Row } from '../../src/components/Row';
import { Text } from '../../src/components/Text';
import { formatMoment } from '../../src/i18n/format';
import { useListedAlerts } from './listedAlerts';

export function AlertsTool() {
  const { alerts, open } = useListedAlerts();
  if (alerts.length === 0) return <Text variant="caption">No alert is set in this browser.</Text>;
  return [...alerts]
    .sort((a, b) => a.at - b.at)
    .map((alert) => (
      <Row
        key={alert.id}
        title={alert.title}
        detail={`${formatMoment(alert.at)} · ${alert.body}`}
        onPress={() => open?.(alert)}
      />
    ));
}
