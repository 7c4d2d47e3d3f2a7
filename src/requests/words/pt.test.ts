import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': 'hoje | hoje à noite | esta noite | hj',
  '01-14': `amanhã | amanhã de manhã | dia 14 | no dia catorze | quinta, dia 14 | 5ª feira |
    na quinta-feira`,
  '01-15': `depois de amanhã | na próxima sexta | sexta que vem | daqui a dois dias | em 2 dias |
    nesta sexta-feira |
    6.ª feira`,
  '01-22': 'sexta da semana que vem | na sexta-feira da próxima semana | semana que vem na sexta',
  '01-31': 'no último dia do mês | no fim do mês | dia trinta e um',
  '02-03': 'dia 3 do mês que vem | três de fevereiro | 3/fev | 03/02 | dia 3 do próximo mês | dia 03/02',
  '03-01': 'na primeira segunda-feira de março | primeiro de março | 1º de março | dia 1 de março',
  '03-14': `domingo, 14 de março de 2027 | 14/03/2027 |
    em 14 do 3 de 2027`,
  '12-24': 'na véspera de Natal',
  '01-15 01-22 01-29 02-05': 'nas próximas quatro sextas',
  '01-16 01-17': `no fim de semana | neste final de semana |
    no fim de semana que vem`,
  '01-18..01-24': 'a semana que vem toda | toda a próxima semana',
  '03-01 03-08 03-15 03-22 03-29': 'todas as segundas de março | toda segunda em março',
  '03-12..03-15': 'de 12 a 15 de março | entre 12 e 15 de março | do dia 12 até o dia 15 de março',
  '08:00-12:00': 'das 8 ao meio-dia',
  '08:45-17:30': `das quinze para as nove às cinco e meia | das 8h45 às 17h30min |
    das oito e quarenta e cinco às cinco e trinta`,
  '09:00-17:00': `das 9 às 17 | das 9h às 17h | das nove às cinco | entre as 9 e as 17 |
    das 9 da manhã às 5 da tarde | das 9 até as 17 horas | de 9 as 5 | 09h00-17h00`,
  '12:30-00:00': 'do meio-dia e meia à meia-noite',
  '13:00-21:00': 'da uma às nove',
  '02-04..02-08, 06:00-14:00': 'de 4 a 8 das 6 às 2',
  '90 minutes': `uma hora e meia | por 1h30 | 1h30min de pausa |
    por 1h30m`,
  '08:00, 360 minutes': 'a partir das 8 por seis horas | às 8h por 6h',
  '01-17': 'domingo, 17',
  '03-05': 'dia 5 do 3',
  '05-01': '1.º de maio',
  '19:00': '19h00 em ponto',
  '15:15-21:00': 'das 15h15 até às 21:00',
  '01-16, 01-17': 'sábado (16) e domingo (17)',
  '07-24': 'folga dia 24/7',
  '10-05': 'dia cinco do dez',
  '01-20': 'de hoje a oito dias',
  '02-18..02-20': 'de 18 a 20 do mês que vem',
  '14:00-18:00': 'das 2h às 6h da tarde',
  '02-13': 'em 13 do 2',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('pt'))).toBe(expected);
});
