import type { Chart } from './chart';

/** The header of a pasted chat message: "[12/01, 7:20 pm]", "12.01.27, 19:20 - ", "19:20 Ana:". */
const CHAT_TIMESTAMP =
  /\[[^\]\n:-]{0,14}\d(:\d\d)+[^\]\n:-]{0,14}\]|^\d+([./])\d+\2\d+,? \d+:\d\d( [ap]m)?(?= - \D)|^\d\d?:\d\d(?= \p{L}[^\d\n:]{0,20}: ?\D)/gmu;
/** The time before each message of a LINE export: "10:02 さやか …". */
const LEADING_TIME = /^\d\d?:\d\d(?= \p{L}+ )/gmu;
const MIN_CHAT_LINE_COUNT = 3;
/** The time before each message of a KakaoTalk export: "오전 9:02, 진호 : …". */
const KAKAO_TIMESTAMP = /^(\d{4}[년.] \d+[월.] \d+[일.] )?오[전후] \d\d?:\d\d(?=, [^\n:]{1,20} : )/gm;
/** "22:00-06:00 (+1)" */
const NEXT_DAY_MARK = /(?<=\d\d ?|[ap]m ?)(\(\+1\)|\+1(?=[,;\n]|$))/g;
/** "17:00 UTC+1" */
const TIME_ZONE_OFFSET = /(?<=utc|gmt)(\+\d\d?(:[034][05])?|-\d(?![\d:.]| ?[ap]m))/g;
const PHONE_NUMBER = new RegExp(
  [
    /\b0\d(?:[ .]\d\d){4}\b/, // 06 12 14 18 20
    /\b\d{3}(?: \d\d){3}\b/, // 600 12 18 20
    /\+\d{1,3}(?: \d{2,4}){3,5}\b/, // +44 161 496 0930
    /\b0\d{3} \d{3} \d\d \d\d\b/, // 0216 410 09 17
    /\b(?:[78][ -]\(?\d{3}\)?[ -])?\d{3}-\d\d-\d\d\b/, // 8-916-410-12-20
    /(?:\b\d{3}-|\(\d{3}\) ?)\d{3}-\d{4}\b/, // (202) 555-1230
    /\b0\d0-\d{4}-\d{4}\b/, // 090-1230-1730
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

/** A rota lists round times, and a chat does not. */
function listMessageTimes(text: string): RegExpExecArray[] {
  const times = [...text.matchAll(LEADING_TIME)];
  return times.length >= MIN_CHAT_LINE_COUNT && times.some(([time]) => !/[05]$/.test(time)) ? times : [];
}

/** Marks the digits that are neither days nor times, such as chat timestamps and phone numbers. */
export function scanNoise(chart: Chart): void {
  const { folded } = chart.text;
  const matches = [
    ...folded.matchAll(CHAT_TIMESTAMP),
    ...folded.matchAll(KAKAO_TIMESTAMP),
    ...listMessageTimes(folded),
    ...folded.matchAll(NEXT_DAY_MARK),
    ...folded.matchAll(TIME_ZONE_OFFSET),
    ...folded.matchAll(PHONE_NUMBER),
  ];
  for (const { 0: digits, index } of matches) {
    chart.addItem('ignored', { start: index, end: index + digits.length, value: true, score: 1 });
  }
}
