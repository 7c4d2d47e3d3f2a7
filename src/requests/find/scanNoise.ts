import type { Chart } from './chart';

/** The header of a pasted chat message: "[12/01, 7:20 pm]", "12.01.27, 19:20 - ", "19:20 Ana:". */
const CHAT_TIMESTAMP =
  /\[[^\]\n:-]{0,14}\d(:\d\d)+[^\]\n:-]{0,14}\]|^\d+([./])\d+\2\d+,? \d+:\d\d( [ap]m)?(?= - \D)|^\d\d?:\d\d(?= \p{L}[^\d\n:]{0,20}: ?\D)/gmu;
/** The time before each message of a LINE export: "10:02 さやか …". */
const LEADING_TIME = /^\d\d?:\d\d(?= \p{L}+ )/gmu;
const MIN_CHAT_LINE_COUNT = 3;
/** "06 12 14 18 20", "600 12 18 20", "+44 161 496 0930" */
const PHONE_NUMBER = /\b0\d([ .]\d\d){4}\b|\b\d{3}( \d\d){3}\b|\+\d{1,3}( \d{2,4}){3,5}\b/g;

/** A rota lists round times, and a chat does not. */
function listMessageTimes(text: string): RegExpExecArray[] {
  const times = [...text.matchAll(LEADING_TIME)];
  return times.length >= MIN_CHAT_LINE_COUNT && times.some(([time]) => !/[05]$/.test(time)) ? times : [];
}

/** Marks the digits that are neither days nor times: chat timestamps and phone numbers. */
export function scanNoise(chart: Chart): void {
  const { folded } = chart.text;
  const matches = [
    ...folded.matchAll(CHAT_TIMESTAMP),
    ...listMessageTimes(folded),
    ...folded.matchAll(PHONE_NUMBER),
  ];
  for (const { 0: digits, index } of matches) {
    chart.addItem('ignored', { start: index, end: index + digits.length, value: true, score: 1 });
  }
}
