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
  ['en', ['Sam Lee', 'Sam Ortiz'], 'Sam (Ortiz) is off', 'Sam Ortiz'],
  ['en', ['Sam Lee', 'Sam Ortiz', 'Lee Park'], 'Sam, Lee', 'Sam Lee or Sam Ortiz, Sam Lee or Lee Park'],
  ['en', ['Sam Lee', 'Jo Lee'], 'J. Lee is off', 'Jo Lee'],
  ['en', ['Sam Lee', 'Jo Lee'], 'Lee J. is off', 'Jo Lee'],
  ['en', ['Sam Lee', 'Jo Lee'], 'Lee, Jo is off', 'Jo Lee'],
  ['it', ["Lia D'Amico"], 'Damico riposa', "Lia D'Amico"],
  ['de', ['Elli'], 'Ellis Schicht', 'Elli'],
  ['ar', ['فهد العتيبي'], 'عتيبي إجازة', 'فهد العتيبي'],
  ['ar', ['علي', 'زيد'], 'علي وزيد', 'علي, زيد'],
  ['zh', ['乔楠'], '楠楠休息', '乔楠'],
  ['ja', ['林'], '林休み', '林'],
  ['ru', ['Ирина Ким'], 'Ирине Павловне выходной', 'Ирина Ким'],
  ['ru', ['Заяц'], 'поставь Зайца', 'Заяц'],
  ['ko', ['강산'], '산이는 휴무', '강산'],
  ['zh', ['欧阳晴'], '欧阳休息', '欧阳晴'],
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
  ['es', 'Helena', 'elena'],
  ['pt', 'Wanderley', 'Vanderlei'],
  ['en', 'Brooke', 'Brook'],
  ['hi', 'Nandini', 'नंदिनी'],
  ['hi', 'Jincy', 'जिंसी'],
  ['hi', 'Laxmi', 'लक्ष्मी'],
  ['hi', 'Singh', 'सिंह'],
  ['hi', 'Gaurav', 'गौरव'],
  ['hi', 'Shweta', 'श्वेता'],
  ['hi', 'Krishna', 'कृष्णा'],
  ['hi', 'Vikas', 'विकास'],
  ['hi', 'Jyoti', 'ज्योति'],
  ['hi', 'Sanjay', 'संजय'],
  ['hi', 'Mohammed', 'मोहम्मद'],
  ['hi', 'Iqbal', 'इक़बाल'],
  ['hi', 'Priyanka', 'प्रियंका'],
  ['hi', 'Ayesha', 'आयशा'],
  ['hi', 'Siddharth', 'सिद्धार्थ'],
  ['hi', 'Joseph', 'जोसेफ'],
  ['ar', 'Abdullah', 'عبدالله'],
  ['ar', 'Youssef', 'يوسف'],
  ['ar', 'Fatima', 'فاطمة'],
  ['ar', 'Omar', 'عمر'],
  ['ar', 'محمد', 'Mohamed'],
  ['ar', 'Mustafa', 'مصطفى'],
  ['ru', 'Alexander', 'Александр'],
  ['ru', 'Sergey', 'Сергею'],
  ['ru', 'Юлия', 'Julia'],
  ['ru', 'Дмитрий', 'Dmitry'],
  ['ru', 'Михаил', 'Mikhail'],
  ['ru', 'Женя', 'Zhenya'],
  ['ru', 'Наталья', 'Natalia'],
  ['ja', '菊池', '菊地さん'],
  ['ja', '田辺', 'たなべさん'],
  ['ja', '佐藤', 'サトウ'],
  ['ja', '佐藤', 'Sato'],
  ['ja', 'Michael', 'マイケル'],
  ['ja', 'さくら', '桜さん'],
  ['ja', '山田花子', '山ちゃん'],
  ['ja', '颯太', 'だからそうたのシフト'],
  ['zh', '佳琪', '把家齐的班删了'],
  ['zh', '陈晨', '陳晨休息'],
  ['zh', '王小明', 'xiaoming休息'],
  ['zh', 'Li Wei', '李伟休息'],
  ['en', 'Priya', 'rpiya'],
  ['tr', 'Burak', 'burağı yaz'],
  ['ar', 'ضياء', 'دياء'],
  ['hi', 'पांडेय', 'पांडे जी'],
  ['ko', '김혜진', '해진이'],
  ['ko', '탁경호', '탁경오씨'],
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
  ['de', ['Mo', 'Kira'], 'Montag\nKira 7-15\nMo 11-19', '01-18, Kira, 07:00-15:00, Mo, 11:00-19:00'],
  ['de', ['Mohammed'], 'Mo 11-19', '01-18, 11:00-19:00'],
  ['en', ['William', 'Ana'], 'Will Ana work', 'Ana'],
  ['ko', ['주민수'], '내일 주차장 청소', '01-14'],
  ['en', ['Bill', 'Ana'], 'ana pays the bill', 'Ana'],
  ['es', ['Luz', 'Ana'], 'No hay luz. Ana libra', 'Ana'],
  ['es', ['Luz'], 'pon a luz', 'Luz'],
  ['en', ['Ana', 'Jan'], 'Monday Ana 9-17, Jan 10-18', '01-18, Ana, 09:00-17:00, Jan, 10:00-18:00'],
  ['de', ['Uta', 'Jan'], 'Uta Mo 8-16, Jan 9-17', 'Uta, 01-18, 08:00-16:00, Jan, 09:00-17:00'],
  ['de', ['Uta', 'Jan'], 'Uta und Jan morgen', 'Uta, Jan, 01-14'],
  ['fr', ['Avril'], 'Donne sa journée à Avril le 3', 'Avril, 02-03'],
  ['ko', ['카이'], '내일이랑', '01-14'],
  ['zh', ['佳琪'], '假期结束', ''],
  ['ja', ['さくら'], 'さくらんぼ', ''],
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
