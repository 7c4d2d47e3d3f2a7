import { getFirstDateOfWeek, toIsoDate } from '../../src/schedule/dates';
import { createCafeSeed } from '../samples/cafe';
import type { Seed } from '../samples/seed';
import { createWardSeed } from '../samples/ward';

/** What a browser test sets as `window.devOptions` before the page loads. */
export interface DevOptions {
  /** The local date and time from which the app's clock runs. */
  now?: string;
  seed?: Seed;
}

const options = (window as { devOptions?: DevOptions }).devOptions ?? {};
const clockOffsetMs = options.now ? Date.parse(options.now) - Date.now() : 0;

export function getNow(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

/** The test's seed, or the sample that `?sample=cafe` or `?sample=ward` asks for. */
export function getRequestedSeed(): Seed | undefined {
  const monday = getFirstDateOfWeek(toIsoDate(getNow()), 'mon');
  const sampleName = new URLSearchParams(location.search).get('sample');
  if (sampleName === 'cafe') return { ...createCafeSeed(monday), hasModel: true };
  if (sampleName === 'ward') return { ...createWardSeed(monday), hasModel: true };
  return options.seed;
}
