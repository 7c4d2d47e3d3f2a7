import { createRequestContext, describeMentions } from '../../../test/support/mentions';
import type { Language } from '../../schedule/languages';

test.each<[Language, string[], string, string]>([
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
  ['ru', ['Ночная'], 'поставь в ночь', 'preset Ночная'],
  ['ar', ['صباحي'], 'على الصباحي', 'preset صباحي'],
  ['hi', ['Night'], 'कल नाइट', '01-14, preset Night'],
  ['ja', ['早番'], '明日は早出', '01-14, preset 早番'],
  ['ko', ['마감조'], '내일 마감', '01-14, preset 마감조'],
])('%s: with the presets %j, reads "%s" as %s', (language, names, text, expected) => {
  const presets = names.map((name) => ({ id: name, name, start: '06:00', end: '14:00', breakRange: null }));
  expect(describeMentions(text, createRequestContext(language, { presets }))).toBe(expected);
});
