import type { Language } from '../../schedule/languages';

/** From Monday: each weekday's name, then the labels that tables use for it and that are no beginning of the name. */
export const WEEKDAY_LABELS: Record<Language, string> = {
  en: 'monday, tuesday, wednesday weds, thursday, friday, saturday, sunday',
  es: 'lunes, martes, miércoles x, jueves, viernes, sábado, domingo',
  fr: 'lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche',
  de: 'montag, dienstag, mittwoch, donnerstag, freitag, samstag, sonntag',
  it: 'lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica',
  pt: 'segunda-feira 2ª, terça-feira 3ª, quarta-feira 4ª, quinta-feira 5ª, sexta-feira 6ª, sábado, domingo',
  ru: 'понедельник пн, вторник, среда, четверг чт, пятница пт, суббота сб, воскресенье вс',
  tr: 'pazartesi pzt pt, salı, çarşamba çrş, perşembe prş, cuma cum cu, cumartesi cmt ct, pazar paz pz',
  ar: 'الاثنين اثنين, الثلاثاء ثلاثاء, الأربعاء أربعاء, الخميس خميس, الجمعة جمعة, السبت سبت, الأحد أحد',
  hi: 'सोमवार, मंगलवार, बुधवार, गुरुवार, शुक्रवार, शनिवार, रविवार',
  ja: '月曜日, 火曜日, 水曜日, 木曜日, 金曜日, 土曜日, 日曜日',
  ko: '월요일, 화요일, 수요일, 목요일, 금요일, 토요일, 일요일',
  zh: '星期一 一, 星期二 二, 星期三 三, 星期四 四, 星期五 五, 星期六 六, 星期日 日 天',
};
