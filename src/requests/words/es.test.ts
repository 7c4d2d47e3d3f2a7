import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '80 minutes': 'durante hora y veinte',
  '12:23': 'a las 0:23 de la tarde',
  '01-13': 'hoy | esta noche | esta tarde | hoy por la mañana',
  '01-14': `mañana | mañana por la mañana | el 14 | el día catorce | el jueves 14 | mañana jueves | 14/1 |
    el 14 de este mes`,
  '01-15': `pasado mañana | el viernes | el próximo viernes | el viernes que viene | dentro de dos días |
    en 2 días | este viernes | el viernes de esta semana | vie. 15`,
  '01-20': `en una semana | de hoy en ocho | dentro de una semana | el próximo miércoles |
    de hoy en ocho días | en una semana a partir de hoy | de acá a una semana`,
  '01-22': `el viernes de la semana que viene | el viernes de la próxima semana |
    la próxima semana el viernes | el viernes en ocho |
    este viernes no, el otro`,
  '01-31': 'el último día del mes | a fin de mes | el treinta y uno',
  '02-03': `el 3 del mes que viene | el tres de febrero | 3 feb. | el día 3 del próximo mes | 3/2 |
    febrero 3`,
  '03-01': `el primer lunes de marzo | el primero de marzo | el 1º de marzo | 1ro de marzo |
    el uno de marzo |
    1°/3`,
  '03-14': `14/03/2027 | 14-03-2027 | domingo, 14 de marzo de 2027 | el 14 de marzo del 2027 |
    el catorce de marzo de dos mil veintisiete |
    el 14 de marzo, domingo | en marzo, el día 14 | el 14 del 3 del 27`,
  '12-31': 'en Nochevieja',
  '01-13..01-17': 'el resto de la semana | lo que queda de semana',
  '01-15 01-22 01-29 02-05': 'los próximos cuatro viernes | los cuatro próximos viernes',
  '01-16 01-17': 'el fin de semana | este finde',
  '01-18..01-24': 'toda la semana que viene | la próxima semana | la semana entrante',
  '03-01 03-08 03-15 03-22 03-29': 'todos los lunes de marzo | los lunes de marzo',
  '03-12..03-15': 'entre el 12 y el 15 de marzo | desde el 12 hasta el 15 de marzo | 12-15 de marzo',
  '03-12, 03-13': 'el 12 y el 13 de marzo | los días 12 y 13 de marzo',
  '03-12, 03-15': 'del 12 al 15 de marzo',
  '08:50': 'a las nueve menos diez | diez para las nueve | a las ocho con cincuenta',
  '08:45-17:30': `de nueve menos cuarto a cinco y media | de un cuarto para las nueve a las cinco y treinta |
    de ocho cuarenta y cinco a cinco treinta`,
  '09:00-17:00': `de 9 a 5 | de nueve a cinco | desde las 9 hasta las 5 | entre las 9 y las 17 |
    de 9 de la mañana a 5 de la tarde | de 9 a 17 h | 9 a. m. a 5 p. m. | de 9 a 17 horas |
    de 09:00 a 17:00 hs`,
  '12:00-00:00': 'de mediodía a medianoche | del mediodía a la medianoche',
  '13:00-21:00': 'de una a nueve | de la una a las nueve',
  '22:00-06:00': `de 10 de la noche a 6 de la mañana | por la noche de 10 a 6 |
    desde las 22 hasta las 6 del día siguiente`,
  '01-14, 09:00': 'el 14 a las 9 | el jueves 14 a las nueve',
  '01-15, 09:00-17:00': 'viernes 15 de 9 a 5 | viernes 9 a 5 | el 15 de 9 a 17',
  '01-19, 08:00-16:00': 'mar 8-16',
  '15 minutes': 'un cuarto de hora',
  '90 minutes': 'hora y media | una hora y media',
  '08:00, 360 minutes': 'desde las 8 durante seis horas | a las 8 seis horas',
  '60 minutes, 02:00': 'descanso de una hora a las 2',
  '03-21': '21 del mes de marzo | el 21 del 3 | 21 de marzo del 27',
  '15:15-21:00': 'desde 15h15 hasta las 21:00',
  '120 minutes': 'ciento veinte minutos',
  '12:00-20:00': 'de 12 m. a 8 p. m.',
  '10:00-18:00': 'de 10 de la mañana a 6 de la noche',
  '01-30, 02-02': 'del sábado 30 al martes 2',
  '01-14, 01-15': 'mañana y pasado mañana',
  '09:00-17:00, 03-01..03-31': 'de 9 a 5 últimos días de marzo',
  '10-14, 10-20': 'el 14 y 20 de octubre',
  '02-03..02-06': 'entre los días 3 y 6 de febrero',
  '02-09': 'a los 9 días del mes de febrero',
  '70 minutes': 'descanso de hora y diez',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('es'))).toBe(expected);
});
