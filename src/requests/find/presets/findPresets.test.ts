import { createRequestContext, createTeam, describeMentions } from '../../../../test/support/mentions';
import type { Language } from '../../../schedule/languages';

type Case = [language: Language, presetNames: string[], text: string, expected: string];

function describeWithPresets(language: Language, names: string[], text: string) {
  const presets = names.map((name) => ({ id: name, name, start: '06:00', end: '14:00', breakRange: null }));
  return describeMentions(
    text,
    createRequestContext(language, { presets, team: createTeam(['Ana', 'Luis']) }),
  );
}

test.each<Case>([
  ['en', ['Early', 'Late'], 'on earlies', 'preset Early'],
  ['en', ['Early', 'Late'], 'an hour earlier', '60 minutes'],
  ['en', ['Night', 'Night Bar'], 'on nights', 'preset Night'],
  ['en', ['Early Bar', 'Early Floor'], 'on early', 'preset Early Bar or Early Floor'],
  ['en', ['Day', 'Long Day'], 'a long day', 'preset Long Day'],
  ['en', ['Night'], 'Friday night', '01-15, preset Night'],
  ['en', ['Night'], 'Friday night 10 to 6', '01-15, 22:00-06:00'],
  ['en', ['A'], 'give her a break on A', 'preset A'],
  ['en', ['2nd shift'], 'on 2nd shift', 'preset 2nd shift'],
  ['de', ['Frühdienst'], 'hat Früh', 'preset Frühdienst'],
  ['de', ['Spät'], 'hat Spätschicht', 'preset Spät'],
  ['es', ['Mañana'], 'libra mañana', '01-14'],
  ['es', ['Mañana'], 'mañana de mañana', '01-14, preset Mañana'],
  ['es', ['Mañana'], 'hace mañana el lunes', 'preset Mañana, 01-18'],
  ['es', ['Mañana'], 'pasa el turno de mañana al viernes', '01-14, 01-15'],
  ['es', ['Mañana'], 'libra mañana y el viernes', '01-14, 01-15'],
  ['pt', ['Noturno'], 'faz a noite', 'preset Noturno'],
  ['pt', ['Noturno'], 'folga no sábado', '01-16'],
  ['ja', ['早番', '遅番'], '月早、火遅', '01-18, preset 早番, 01-19, preset 遅番'],
  ['ja', ['夜'], '土曜夜に入れて', '01-16, preset 夜'],
  ['ru', ['Ночная'], 'поставь в ночь', 'preset Ночная'],
  ['ar', ['صباحي'], 'على الصباحي', 'preset صباحي'],
  ['hi', ['Night'], 'कल नाइट', '01-14, preset Night'],
  ['ja', ['早番'], '明日は早出', '01-14, preset 早番'],
  ['ko', ['마감조'], '내일 마감', '01-14, preset 마감조'],
])('%s: with the presets %j, reads "%s" as %s', (language, names, text, expected) => {
  expect(describeWithPresets(language, names, text)).toBe(expected);
});

test.each<Case>([
  ['en', ['Graveyard', 'Day'], 'on graves', 'preset Graveyard'],
  ['en', ['Early', 'Late'], 'on mornings', 'preset Early'],
  ['en', ['Early', 'Morning'], 'on mornings', 'preset Morning'],
  ['en', ['Early', 'Late'], 'Friday morning', '01-15'],
  ['en', ['Breakfast'], 'a break', ''],
  ['it', ['Laboratorio'], 'lun lab, mar riposo', '01-18, preset Laboratorio, 01-19'],
  ['ru', ['Закрытие'], 'Ana закр.', 'Ana, preset Закрытие'],
  ['zh', ['责班'], 'Ana: 责, Luis: 休', 'Ana, preset 责班, Luis'],
  ['en', ['Reception'], 'on recpetion', 'preset Reception'],
  ['de', ['Abendtour', 'Lange Tour'], 'macht Abend', 'preset Abendtour'],
  ['de', ['Mitte'], 'am Mittwoch', '01-13'],
  ['es', ['Noche', 'Tarde'], 'nochea', 'preset Noche'],
  ['es', ['Opening', 'Closing'], 'Ana cierra', 'Ana, preset Closing'],
  ['fr', ['Permanence accueil', 'État civil'], 'assure la perm', 'preset Permanence accueil'],
  ['it', ['Biglietteria'], 'ai biglietti', 'preset Biglietteria'],
  ['pt', ['Plantão diurno', 'Plantão noturno'], 'cancela o plantão', ''],
  ['ru', ['Открытие', 'Закрытие'], 'закрывают', 'preset Закрытие'],
  ['ru', ['Этажи'], 'на этажах', 'preset Этажи'],
  ['ru', ['Дневной пост', 'Ночной пост'], 'завтра в ночь', '01-14, preset Ночной пост'],
  ['tr', ['Gündüz Mesaisi', 'Gece Nöbeti'], 'nöbete yaz', 'preset Gece Nöbeti'],
  ['ar', ['الفتح', 'التقفيل'], 'هيقفل', 'preset التقفيل'],
  ['ar', ['شفت العصر', 'شفت السهر'], 'عالعصر', 'preset شفت العصر'],
  ['hi', ['Billing', 'Kitchen'], 'कल बिलिंग', '01-14, preset Billing'],
  ['ja', ['早番', '遅番'], '明日は遅', '01-14, preset 遅番'],
  ['ja', ['早番', '遅番'], '明日は早退', '01-14'],
  ['ko', ['새벽경매', '판매'], '내일 경매', '01-14, preset 새벽경매'],
  ['zh', ['早班', '晚班'], '明天上早', '01-14, preset 早班'],
])('%s: finds one of %j by a derived form or a synonym in "%s"', (language, names, text, expected) => {
  expect(describeWithPresets(language, names, text)).toBe(expected);
});

test.each<Case>([
  ['en', ['Long Day', 'Late'], 'Mon LD, Tue L', '01-18, preset Long Day, 01-19, preset Late'],
  ['en', ['E', 'L', 'N'], 'on nights', 'preset N'],
  ['en', ['Shift 1', 'Shift 2'], 'second shift tomorrow', 'preset Shift 2, 01-14'],
  ['en', ['First', 'Second'], 'tomorrow on 2nd', '01-14, preset Second'],
  ['en', ['First', 'Second'], 'off on the 2nd', '02-02'],
  ['en', ['Afternoon'], 'give Ana a break', 'Ana'],
  ['de', ['Frühdienst', 'Spätdienst'], 'Mo FD, Di S', '01-18, preset Frühdienst, 01-19, preset Spätdienst'],
  ['it', ['Mattina', 'Pomeriggio'], 'lun M, mar P', '01-18, preset Mattina, 01-19, preset Pomeriggio'],
  ['it', ['Primo turno', 'Secondo turno'], 'domani 2° turno', '01-14, preset Secondo turno'],
  ['ru', ['Первая смена', 'Вторая смена'], 'завтра во 2-ю смену', '01-14, preset Вторая смена'],
  ['tr', ['1. Vardiya', '2. Vardiya'], 'yarın ikinciye', '01-14, preset 2. Vardiya'],
  ['hi', ['A shift', 'B shift'], 'कल बी शिफ्ट', '01-14, preset B shift'],
  ['ja', ['1直', '2直'], '明日は二直', '01-14, preset 2直'],
  ['ko', ['데이', '나이트'], '내일 N', '01-14, preset 나이트'],
])('%s: finds one of %j by a number or a code in "%s"', (language, names, text, expected) => {
  expect(describeWithPresets(language, names, text)).toBe(expected);
});

test.each<Case>([
  ['en', ['Waking Night', 'Sleep-in Night'], 'on waking nights', 'preset Waking Night'],
  ['en', ['Early Bar', 'Early Floor', 'Late Bar'], 'early on the bar', 'preset Early Bar'],
  ['en', ['Early', 'Early Bar'], 'bar early', 'preset Early Bar'],
  ['fr', ['Récep matin', 'Récep soir', 'Bar soir'], 'le soir au bar', 'preset Bar soir'],
  ['ja', ['朝送迎', '夕送迎'], '夕方の送迎', 'preset 夕送迎'],
])('%s: chooses among %j, which share a word, in "%s"', (language, names, text, expected) => {
  expect(describeWithPresets(language, names, text)).toBe(expected);
});

test.each<Case>([
  ['de', ['Früh', 'Spät'], 'Mo + Di Früh', '01-18, 01-19, preset Früh'],
  ['de', ['Nacht'], 'Samstagnacht', '01-16, preset Nacht'],
  [
    'es',
    ['Mañana', 'Tarde'],
    'Ana no viene mañana. Luis el viernes de tarde',
    'Ana, 01-14, Luis, 01-15, preset Tarde',
  ],
  [
    'es',
    ['Mañana', 'Tarde'],
    'el martes Ana de mañana Luis de tarde',
    '01-19, Ana, preset Mañana, Luis, preset Tarde',
  ],
  ['es', ['Mañana', 'Tarde'], 'lunes mañana, martes tarde', '01-18, preset Mañana, 01-19, preset Tarde'],
  [
    'es',
    ['Mañana', 'Tarde'],
    'Lunes\nMañana: Ana\nTarde: Luis',
    '01-18, preset Mañana, Ana, preset Tarde, Luis',
  ],
  ['es', ['Mañana', 'Tarde'], 'el lunes por la mañana', '01-18, preset Mañana'],
  ['es', ['Mañana', 'Tarde'], 'mañana por la mañana', '01-14, preset Mañana'],
  ['es', ['Turno de mañana'], 'quita el turno de mañana', '01-14'],
  ['es', ['Turno de mañana'], 'turno de mañana el lunes', 'preset Turno de mañana, 01-18'],
  ['ar', ['الليلية'], 'في الفترة الليلية', 'preset الليلية'],
  ['en', ['Day'], 'Friday, that day only', '01-15'],
  ['de', ['Früh', 'Nacht'], 'Nächste Frage: Freitag früher', '01-15'],
  ['ja', ['夜勤'], '18日の夜勤', '01-18, preset 夜勤'],
])('%s: tells %j from a day in "%s"', (language, names, text, expected) => {
  expect(describeWithPresets(language, names, text)).toBe(expected);
});
