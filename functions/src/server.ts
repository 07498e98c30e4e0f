import { getRequestListener } from '@hono/node-server';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { estateTimeZone } from '../../domain/dates';
import { functionsRegion } from '../../domain/deployment';
import { contextOf, type Runtime } from './shared/area';
import { answerCall } from './shared/callable';
import { followUpRequests, takeFollowUp } from './shared/followUps';
import { createWebApp } from './shared/web';

/** Builds the Cloud Functions: a callable for each area, the jobs, `followUp` and `web`. */
export function createServer(runtime: Runtime, secrets: string[] = []) {
  const { areas } = runtime;
  const options = { region: functionsRegion, memory: '512MiB', secrets } as const;

  const callables = areas.flatMap(({ name, operations }) =>
    operations
      ? [[name, onCall(options, (request) => answerCall(operations, request, runtime))] as const]
      : [],
  );

  const jobs = areas
    .flatMap((area) => Object.entries(area.jobs ?? {}))
    .map(([name, { schedule, run }]) => {
      const timing = { schedule, timeZone: estateTimeZone, timeoutSeconds: 540, retryCount: 3 };
      const job = onSchedule({ ...options, ...timing }, () => run(contextOf(runtime)));
      return [name, job] as const;
    });

  const followUp = onDocumentCreated(
    { ...options, document: `${followUpRequests.path}/{id}`, timeoutSeconds: 540 },
    ({ data }) => data && takeFollowUp(data, contextOf(runtime)),
  );

  const web = getRequestListener(createWebApp(runtime).fetch, {
    overrideGlobalObjects: false,
  });

  return {
    ...Object.fromEntries(callables),
    ...Object.fromEntries(jobs),
    followUp,
    web: onRequest(options, web),
  };
}
