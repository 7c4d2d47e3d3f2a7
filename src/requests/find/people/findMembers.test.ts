import { createRequestContext, createTeam, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';
import { findMentions } from '../findMentions';

type Case = [language: Language, team: string[], text: string, expected: string];

function describePeople(language: Language, team: string[], text: string) {
  return describeMentions(text, createRequestContext(language, { team: createTeam(team) }));
}

test.each<Case>([
  ['en', ['Ana Ruiz'], 'Ruiz is off', 'Ana Ruiz'],
  ['en', ['Benjamin/Ben'], "cancel ben's shift", 'Benjamin'],
  ['en', ['Tomás'], 'TOMAS IS OFF', 'Tomás'],
  ['en', ['Tomás'], 'Toma\u0301s is off', 'Tomás'],
  ['en', ['Jean-Luc'], 'jean luc is off', 'Jean-Luc'],
  ['en', ['Sam Lee', 'Sam Ortiz'], 'Sam is off', 'Sam Lee or Sam Ortiz'],
  ['en', ['Sam Lee', 'Sam Ortiz'], 'Sam Ortiz is off', 'Sam Ortiz'],
  ['en', ['Sam Lee', 'Sam Ortiz'], 'Sam L is off', 'Sam Lee'],
  ['en', ['Ana', 'Ana Maria'], 'Ana and Ana Maria', 'Ana, Ana Maria'],
  ['de', ['Anna Müller'], 'Annas Schicht', 'Anna Müller'],
  ['tr', ['İpek'], "IPEK'in vardiyası", 'İpek'],
  ['tr', ['Ayşe'], 'ayşenin vardiyası', 'Ayşe'],
  ['ru', ['Анна Иванова', 'Иван'], 'Ивановой выходной', 'Анна Иванова'],
  ['ru', ['Павел', 'Игорь'], 'поменяй Павла с Игорем', 'Павел, Игорь'],
  ['ru', ['Александр', 'Александра'], 'Александру выходной', 'Александра or Александр'],
  ['ru', ['Павел Толстой'], 'Толстому выходной', 'Павел Толстой'],
  ['ar', ['أحمد', 'فاطمة'], 'احمد وفاطمه', 'أحمد, فاطمة'],
  ['ar', ['ليلى', 'عبد الله'], 'من عبدالله لليلى', 'عبد الله, ليلى'],
  ['ar', ['علي'], 'حط علي على الجدول', 'علي'],
  ['ja', ['田中太郎', '林'], '田中さんと林は休み', '田中太郎, 林'],
  ['ko', ['김민수', '이지은'], '민수랑 지은이는 휴무', '김민수, 이지은'],
  ['ko', ['최유리'], '최 사장님 휴무', '최유리'],
  ['zh', ['王小明', '张伟'], '小明和老张休息', '王小明, 张伟'],
])('%s: finds a member of %j in "%s"', (language, team, text, expected) => {
  expect(describePeople(language, team, text)).toBe(expected);
});

test.each<[Language, string, string]>([
  ['en', 'Ana', 'Anna'],
  ['en', 'Siobhan', 'Siobahn'],
  ['en', 'Sofia', 'Sophia'],
  ['en', 'Sean', 'Shawn'],
  ['zh', '刘静怡', '刘婧仪'],
  ['ja', '渡辺', '渡邊'],
  ['es', 'Javier', 'havier'],
  ['de', 'Müller', 'Mueller'],
  ['ru', 'Оксана', 'аксана'],
  ['ru', 'Olga', 'Ольге'],
  ['ar', 'Khaled', 'خالد'],
  ['hi', 'Deepak', 'दीपक'],
  ['hi', 'राहुल', 'rahul'],
  ['ja', 'ゆき', 'ユキ'],
  ['ja', 'Tom', 'トム'],
  ['ko', 'Minsu', '민수'],
])('%s: marks %s as approximate when written "%s"', (language, name, text) => {
  expect(describePeople(language, [name], text)).toBe(`about ${name}`);
});

test.each<Case>([
  ['en', ['Will'], 'will will work', 'Will'],
  ['en', ['Will', 'Ana'], 'ana will work', 'Ana'],
  ['en', ['Mark', 'Ana'], 'Mark Ana off', 'Ana'],
  ['en', ['May'], 'May is off May 3', 'May, 05-03'],
  ['en', ['May'], 'May 9-17 Friday', 'May, 09:00-17:00, 01-15'],
  ['en', ['May', 'Ana'], 'Ana is off from May 3 to May 7', 'Ana, 05-03, 05-07'],
  ['en', ['Sunday'], 'Sunday works Sunday', 'Sunday, 01-17'],
  ['en', ['Sunday', 'Ana'], 'Ana covers Sunday on Monday', 'Ana, Sunday, 01-18'],
  ['es', ['Domingo', 'Ana'], 'Ana libra sábado y domingo', 'Ana, 01-16, 01-17'],
  ['ko', ['주민수'], '내일 주차장 청소', '01-14'],
  ['ja', ['高木'], '高木 2/9', '高木, 02-09'],
])('%s: tells %j from the word in "%s"', (language, team, text, expected) => {
  expect(describePeople(language, team, text)).toBe(expected);
});

test('includes honorifics in the span but not in the name', () => {
  const context = createRequestContext('de', { team: createTeam(['Eva Weiß']) });
  expect(findMentions('Frau Dr. Weiß hat frei', context).mentions).toMatchObject([
    { start: 0, end: 13, name: 'Weiß' },
  ]);
});

test('marks a Russian name outside the nominative', () => {
  const context = createRequestContext('ru', { team: createTeam(['Анна', 'Олег']) });
  expect(findMentions('Анну заменит Олег', context).mentions).toMatchObject([
    { isInflected: true },
    { isInflected: false },
  ]);
});

test('prefers an active member to an archived one', () => {
  const team = createTeam(['Sam Lee', 'Sam Ortiz']).map((member, index) => ({
    ...member,
    archived: index === 0,
  }));
  expect(describeMentions('Sam is off', createRequestContext('en', { team }))).toBe('Sam Ortiz');
});
