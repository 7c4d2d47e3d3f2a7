import { createRequestContext, createTeam } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';
import { findMentions } from '../findMentions';

function findPeople(language: Language, member: string, text: string) {
  const { mentions } = findMentions(text, createRequestContext(language, { team: createTeam([member]) }));
  return mentions.filter(({ type }) => type === 'person');
}

test.each<[Language, string, string]>([
  ['en', 'Benjamin Cole', 'Ben'],
  ['en', 'Rebecca', 'Becky'],
  ['es', 'Carlos', 'Carlitos'],
  ['es', 'Ignacio', 'Nacho'],
  ['es', 'Juan Carlos', 'Juanca'],
  ['hi', 'मुन्ना', 'मुनवा'],
  ['fr', 'Clémentine', 'Clém'],
  ['it', 'Giuseppe', 'Beppe'],
  ['pt', 'Pedro', 'Pedrinho'],
  ['hi', 'बबलू', 'बबलुआ'],
  ['ru', 'Наталья Бойко', 'Наташка'],
  ['ru', 'Алексей', 'Лёхе'],
  ['ru', 'Полина', 'Полинку'],
  ['ru', 'Ольга', 'Оль'],
  ['ru', 'Николай', 'Коляна'],
  ['ru', 'Саша', 'Александру'],
  ['ru', 'Dmitry', 'Дима'],
  ['ru', 'Пётр Иванович Ким', 'Иваныч'],
])('%s: %s is also called %s', (language, member, text) => {
  expect(findPeople(language, member, text)).toMatchObject([{ employeeIds: [member], isApproximate: true }]);
});

test.each<[Language, string, string]>([
  ['en', 'Ana Thomas', 'Tom'],
  ['en', 'Dana', 'Dan'],
  ['es', 'Carlos', 'Carlita'],
  ['es', 'Mariana', 'María'],
  ['fr', 'Lucas', 'Luc'],
  ['ru', 'Александра', 'Александр'],
  ['ru', 'Валентина', 'Валентин'],
  ['ru', 'Екатерина Шубова', 'Кате Лавровой'],
  ['ko', '수현', '수연'],
  ['ar', 'Hussein', 'حسن'],
  ['zh', '王小明', '李晓明'],
])('%s: %s is not called %s', (language, member, text) => {
  expect(findPeople(language, member, text)).toEqual([]);
});

test('a member of that very name comes before one who has it as a nickname', () => {
  const context = createRequestContext('en', { team: createTeam(['Benjamin', 'Ben']) });
  expect(findMentions('Ben', context).mentions).toMatchObject([{ employeeIds: ['Ben'] }]);
});
