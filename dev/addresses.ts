import { functionName, functionsRegion } from '../domain/deployment';

export const projectId = 'demo-tongyuan';

/** Every local address follows from the app's, so the app can work the others out from its own. */
export function addressesFrom(host: string, appPort: number) {
  const ports = {
    app: appPort,
    auth: appPort + 1,
    firestore: appPort + 2,
    functions: appPort + 3,
    standIns: appPort + 4,
    hub: appPort + 5,
    logging: appPort + 6,
    firestoreSocket: appPort + 7,
    eventarc: appPort + 8,
    tasks: appPort + 9,
  };
  const functionUrl = (name: string) =>
    `http://${host}:${ports.functions}/${projectId}/${functionsRegion}/${functionName(name)}`;
  return {
    host,
    ports,
    functionUrl,
    appUrl: `http://${host}:${ports.app}`,
    serverUrl: functionUrl('web'),
    standInsUrl: `http://${host}:${ports.standIns}`,
  };
}
