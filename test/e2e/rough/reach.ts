import { local } from '../../support/stack';
import { test } from '@playwright/test';
import { contracts } from '../../../domain/contracts';
import { stringsIn } from '../../../src/i18n/strings';

const areaAt = new Map(Object.keys(contracts).map((area) => [local.functionUrl(area), area]));

export const isCall = (url) => areaAt.has(String(url));

export function callIn(request) {
  const { operation, input } = request.postDataJSON().data;
  return { name: `${areaAt.get(request.url())}.${operation}`, input };
}

/** Notes an operation that was `called`, or a button that was `offered` or `tapped`. */
export const noteReach = (type, ...names) =>
  test.info().annotations.push(...names.map((description) => ({ type, description })));

const wordsIn = (strings) =>
  typeof strings === 'string' ? strings : Object.values(strings).flatMap(wordsIn);

/** The app's English strings, which tell its own buttons from those named after data. */
export const ownWords = wordsIn(stringsIn('en'));
