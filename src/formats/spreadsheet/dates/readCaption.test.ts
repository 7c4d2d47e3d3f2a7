import { readCaption } from './readCaption';

test.each([
  ['Mar 29-Apr 4', 'en', { month: 3, day: 29 }],
  ['Week 13 March 29', 'en', { month: 3, day: 29 }],
  ['3月21日〜4月20日', 'ja', { month: 3, day: 21 }],
  ['令和9年4月16日～5月15日', 'ja', { year: 2027, month: 4, day: 16 }],
  ['R9.3.8', 'ja', { year: 2027, month: 3, day: 8 }],
  ['2026年度 3月', 'ja', { year: 2027, month: 3 }],
  ['116年3月', 'zh', { year: 2027, month: 3 }],
  ['27년 3월', 'ko', { year: 2027, month: 3 }],
  ['3월 5주차 (3/29~4/4)', 'ko', { month: 3, day: 29 }],
  ['29 से 31 मार्च तक', 'hi', { month: 3, day: 29 }],
])('"%s" in %s gives %j', (text, language, expected) => {
  const context = { language, languages: [language], region: null, today: '2027-02-20', presets: [] };
  const { year, month, day } = readCaption(text, context, 'dayFirst');
  expect({ year, month, day }).toEqual(expected);
});
