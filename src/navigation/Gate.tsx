import type { ComponentType, PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { HomeContext } from '../context/place';
import { NoHomeScreen } from '../screens/households/NoHomeScreen';
import { useCurrentHome } from '../stores/session';
import { ConsoleFrame } from './ConsoleFrame';
import { Crashed } from './Crashed';
import type { RouteEntry } from './routeTable';

function HomeGate({ children }: PropsWithChildren) {
  const home = useCurrentHome();
  if (!home) return <NoHomeScreen />;
  return (
    <HomeContext key={home.householdId} value={home}>
      {children}
    </HomeContext>
  );
}

/** Shows a screen to those who have what it needs, and tells the others what is missing. */
function Gate({ needs, children }: PropsWithChildren<Pick<RouteEntry, 'needs'>>) {
  if (!needs) return children;
  if (needs === 'home') return <HomeGate>{children}</HomeGate>;
  return <ConsoleFrame needs={needs}>{children}</ConsoleFrame>;
}

export const screenPropsOf = (name: string, { screen, needs }: Omit<RouteEntry, 'path'>) => ({
  name,
  component: screen as ComponentType,
  layout: ({ children }: PropsWithChildren) => (
    <ErrorBoundary FallbackComponent={Crashed}>
      <Gate needs={needs}>{children}</Gate>
    </ErrorBoundary>
  ),
});
