import { createRequestContext, createTeam } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';
import { findMentions } from '../findMentions';

function findStrangers(language: Language, team: string[], text: string) {
  const { mentions } = findMentions(text, createRequestContext(language, { team: createTeam(team) }));
  return mentions.filter((mention) => mention.type === 'stranger');
}

test.each<[Language, string, string, string]>([
  ['en', 'Ana', 'Zorvan covers for Ana tomorrow', 'Zorvan'],
  ['en', 'Ana', 'swap ana and zorvan tomorrow', 'zorvan'],
  ['en', 'Ana', 'put Dr. Zorvan on Friday', 'Zorvan'],
  ['en', 'Ana', "put Carl O'Shea on Friday", "Carl O'Shea"],
  ['de', 'Anna', 'Tausche Anna und Zorvan am Montag', 'Zorvan'],
  ['tr', 'Ali', "Zorvan'ın vardiyasını sil", 'Zorvan'],
  ['tr', 'Ali', 'yarın Zorvanayı yaz', 'Zorvana'],
  ['ru', 'Анна', 'завтра зорван работает за анну', 'зорван'],
  ['ar', 'أحمد', 'أحمد وزرفان إجازة بكرة', 'زرفان'],
  ['hi', 'राहुल', 'कल ज़ोरवन जी की छुट्टी है', 'ज़ोरवन'],
  ['ja', '林', '小林さんは明日休み', '小林'],
  ['ja', '林', '明日は浜田休み', '浜田'],
  ['hi', 'राहुल', 'कल अमित सैनी की छुट्टी है', 'अमित सैनी'],
  ['ko', '민수', '내일 철수는 휴무', '철수'],
  ['zh', '张伟', '让刘洋替张伟周五的班', '刘洋'],
  ['zh', '张伟', '我从商场借了个保安叫雷刚，张伟也来', '雷刚'],
  ['zh', '王小明', '李小明明天休息', '李小明'],
])('%s: with %s on the team, "%s" names the stranger %s', (language, member, text, expected) => {
  expect(findStrangers(language, [member], text).map(({ name }) => name)).toContain(expected);
});

test.each([
  ['Carl', 'Carla'],
  ['Daniela', 'Daniel'],
  ['Mario', 'Maria'],
  ['Mason', 'Jason'],
  ['Andreas', 'Andrea'],
  ['Paul', 'Pauline'],
])('%s is not %s, who is offered first', (name, member) => {
  expect(findStrangers('en', ['Yusuf', member], `${name} is off`)).toMatchObject([
    { name, similarEmployeeIds: [member] },
  ]);
});

test('finds no stranger among ordinary words', () => {
  expect(findStrangers('en', ['Ana'], 'please give ana a break tomorrow, she has the dentist')).toEqual([]);
});

test.each<[Language, string, string]>([
  ['de', 'Anna', 'Anna macht morgen die Kühlraumreinigung'],
  ['es', 'Ana', 'Ana libra mañana por la desratización'],
  ['fr', 'Léa', 'Léa est absente demain pour le dépoussiérage'],
  ['ru', 'Анна', 'анна завтра выходная из-за переосвидетельствования'],
  ['tr', 'Ali', 'ali yarın havalandırmacılar yüzünden izinli'],
  ['ar', 'أحمد', 'أحمد إجازة بكرة بسبب الترميمات'],
])('%s: with %s on the team, takes no rare word of "%s" for a stranger', (language, member, text) => {
  expect(findStrangers(language, [member], text)).toEqual([]);
});

test('finds no stranger in a role that sends a chat message', () => {
  expect(findStrangers('en', ['Ana'], '18:02 Ana: Friday off?\n18:40 Manager: yes')).toEqual([]);
});

test('finds no stranger in a word that is a name only in another language', () => {
  expect(findStrangers('es', ['Ana'], 'Dale a Ana el lunes libre')).toEqual([]);
});
