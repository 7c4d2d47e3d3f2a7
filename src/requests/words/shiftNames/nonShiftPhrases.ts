import type { Language } from '../../../schedule/languages';
import { listPhrases } from '../lexicon';
import type { Phrases } from '../wordTable';

const NON_SHIFT_PHRASES: Record<Language, Phrases> = {
  en: `that day, other day, same day, which day, what day, each day, per day, any day, busy day, those days, these days,
    running late, too late, too early, how late, how early, leave(s) early, leaving early, left early, home early,
    finish(es) early, finishing early, stayed late, good night, we close, we open, we're open, we are open,
    doors open, day(s) off, both days, same days, hour(s) early, hour(s) late, hr(s) early, hr(s) late, min(s) early,
    min(s) late, minutes early, minutes late, i am, how long, too long, call me, call her, call him`,
  es: `ese día, aquel día, mismo día, otro día, qué día, esos días, estos días, por día, llega(r) tarde, llegó tarde,
    llegará tarde, muy tarde, tan tarde, demasiado tarde, más temprano, antes de abrir, antes de cerrar`,
  fr: `ce jour(-là), même jour, autre jour, quel jour, par jour, ces jours, à jour, bonne nuit, bonne journée,
    bonne soirée, plus tôt, plus tard`,
  de: `dem tag, diesem tag, selben tag, gleichen tag, welchem tag, pro tag, jeden tag, zu spät, zu früh, so spät, so früh,
    früher, später, gute nacht`,
  it: `quel giorno, stesso giorno, altro giorno, che giorno, quale giorno, quei giorni, questi giorni, buona notte,
    buona giornata, buona serata`,
  pt: `(n)esse dia, (n)aquele dia, desse dia, mesmo dia, outro dia, que dia, qual dia, (n)esses dias, por dia,
    chega(r) tarde, chegou tarde, muito tarde, tão tarde, tarde demais, mais cedo, mais tarde, no dia`,
  ru: `тот день, этот день, тот же день, другой день, какой день, эти дни, день рождения, дня рождения, днём рождения,
    доброй ночи, спокойной ночи`,
  tr: `o gün, aynı gün, geç kaldı, geç kalacak, geç geldi, erken çıkacak, erken çıksın, iyi geceler,
    iyi akşamlar, saat geç, saat erken, dakika geç, dakika erken, dk geç, dk erken, daha geç, daha erken, erkenden`,
  ar: 'صباح النور, مساء النور, صباح الفل, صباح الورد, ليلة سعيدة',
  hi: 'उस दिन, उसी दिन, इस दिन, किस दिन, किसी दिन, जन्म दिन, वाले दिन, us din, usi din, kis din',
  ja: '早退, 早め, 早く, 遅刻, 遅れ, 遅く, その日, あの日, この日, 同じ日, 月末締め, 締め切り',
  ko: '마감일, 마감 기한, 오픈일, 오픈 기념',
  zh: '早退, 早点, 晚点, 早安, 晚安',
};

const phrasesByLanguage: Partial<Record<Language, string[]>> = {};

/** Folded phrases in which a usual name of a preset has its everyday meaning. */
export function listNonShiftPhrases(language: Language): string[] {
  return (phrasesByLanguage[language] ??= listPhrases(NON_SHIFT_PHRASES[language]));
}
