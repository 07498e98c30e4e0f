import { create } from 'zustand';
import type { Alert, AlertsGateway, OpenedAlert } from '../../src/gateways/alerts';

export const useListedAlerts = create<{ alerts: Alert[]; open?: (alert: OpenedAlert) => void }>(
  () => ({ alerts: [] }),
);

const allBut = (id: string) => useListedAlerts.getState().alerts.filter((alert) => alert.id !== id);

/** Plays a phone's alerts in a browser: the dev panel lists them, and a tap there opens one. */
export const listedAlerts: AlertsGateway = {
  ids: async () => useListedAlerts.getState().alerts.map(({ id }) => id),
  schedule: async (alert) => useListedAlerts.setState({ alerts: [...allBut(alert.id), alert] }),
  cancel: async (id) => useListedAlerts.setState({ alerts: allBut(id) }),
  onOpened(open) {
    useListedAlerts.setState({ open });
    return () => useListedAlerts.setState({ open: undefined });
  },
};

// For browser tests.
Object.assign(globalThis, { listedAlerts: useListedAlerts.getState });
