import { createRequestContext, describeMentions, listWordingCases } from '../../../test/support/mentions';

// Today is Wednesday 13 January 2027.
const CASES = listWordingCases({
  '01-13': 'today | tonight | this morning | later today | this Wednesday | on Wed.',
  '01-14': `tomorrow | tmrw | tomorrow night | tomorrow, Thursday | on the 14th | the fourteenth |
    Thursday the 14th | Thu 14 | on Thurs | in a day | 1/14 | Thu 1/14`,
  '01-15': `the day after tomorrow | day after tmrw | next Friday | this coming Friday | Friday this week |
    in two days | in a couple of days | 2 days from now | in 2 days' time | two days from today |
    Friday next | Friday, January 15th, 2027 | the 15th of this month | this Fri | Friday of this week |
    this week Friday |
    in 48 hours | Friday the 15`,
  '01-16': 'two days after tomorrow | in three days',
  '01-20': `next Wednesday | in a week | a week from today | a week today | today week | this day next week |
    Wednesday of next week |
    Wednesday next`,
  '01-22': `Friday next week | next week Friday | next week on Friday | a week from Friday |
    a week on Friday | Friday week | the Friday after next | next week's Friday | the Friday of next week |
    not this Friday but the next |
    two Fridays from now | next next Friday`,
  '01-27': 'in a fortnight | in two weeks | two weeks from now | 2 weeks today',
  '01-29': `Friday - 29 January | Friday the week after next | Friday in two weeks |
    the last Friday of the month | the last working day of January | two weeks from Friday |
    the last Friday this month`,
  '01-31': `the last day of the month | the end of the month | the thirty-first |
    the last day of this month | end of January | month end`,
  '02-03': `the 3rd of next month | next month on the 3rd | the third of February | Feb. 3rd |
    February the third | 3 Feb | 3Feb | Feb3 | February three | the 3rd day of February`,
  '03-01': 'the first Monday of March | the 1st Monday in March | March first | the first of March',
  '03-14': `14 March | March 14 | Mar 14 | 14th of March | 3/14 | 14/3 | 03/14/2027 | 3/14/27 | 2027-03-14 |
    2027/3/14 | 14.03.2027 | 03-14-2027 | 14-Mar-27 | March 14, 2027 | Sunday 14th March 2027 | Sun, Mar 14 |
    14 Mar 2027 | 3-14-27 | March fourteenth twenty twenty-seven | 14 March '27 |
    the 14th in March | March 14 - Sunday`,
  '05-21': 'May 21 | the twenty-first of May | May twenty first | 21 may',
  '12-26': 'Boxing Day | the day after Christmas',
  '12-27': 'the Monday after Christmas',
  '12-31': "New Year's Eve | new years eve",
  '01-13..01-17': 'the rest of the week | all week | the remainder of this week',
  '01-15 01-22 01-29 02-05': 'the next four Fridays',
  '01-16 01-17': 'the weekend | this weekend | over the weekend | all weekend | Sat-Sun',
  '01-18..01-21': `Mon-Thu | Monday through Thursday | Mon – Thurs next week | from Monday until Thursday |
    between Monday and Thursday | 18th-21st | Jan 18-21 | from the 18th until the 21st | 1/18-1/21`,
  '01-18..01-22': 'weekdays next week | M-F | every weekday next week',
  '01-18..01-24': `next week | all next week | the whole of next week | w/c 18 Jan | the week of the 18th |
    all of next week`,
  '01-20..01-22': 'off 20-22',
  '01-25..01-31': 'the week after next | the last week of January',
  '01-28..02-03': 'Jan 28 - Feb 3 | 28 January until 3 February',
  '03-01 03-08 03-15 03-22 03-29': 'every Monday in March | Mondays in March',
  '03-06 03-07': 'the weekend of March 6 | the first weekend in March',
  '03-12..03-15': `12 to 15 March | March 12-15 | 12th-15th March | March 12 through 15 |
    between 12 and 15 March | between March 12 and March 15 | between the 12th and the 15th of March |
    March 12 to 15, 2027`,
  '04-02..04-10': 'April 2-10',
  '2028-03-14': 'March 14 next year | 14 March 2028',
  'every other 5': `every other Friday |
    every two weeks on Friday`,
  '01-18, 01-19': 'from Monday to Tuesday',
  '01-18, 01-21': 'Monday and Thursday next week | next week Monday and Thursday | the 18th and 21st',
  '01-18..01-24, 01-15': 'next week except Friday',
  '01-18..01-24, 01-18': 'Next week - Monday',
  '03-12, 03-13, 03-14': '12, 13 and 14 March | March 12, 13 and 14 | the 12th, 13th and 14th of March',
  'every 1, 03-05': 'every Monday until March 5',
  '05:50': 'at ten to six | at 10 minutes to 6 | at five fifty',
  '09:05': 'at nine oh five | at five past nine',
  '02:00-10:00': '02:00-10:00 | 2am to 10',
  '08:45-17:15': `quarter to nine to quarter past five | a quarter to 9 till a quarter after 5 |
    eight forty-five to five fifteen`,
  '08:50-16:20': 'ten to nine until twenty past four',
  '09:00-17:00': `9 to 5 | 9-5 | 9am-5pm | 9 a.m. to 5 p.m. | 9a-5p | 0900-1700 | 09:00–17:00 |
    nine to five | from nine till five | between 9 and 5 | 9 2 5 | 925 | nine two five |
    9 o'clock to 5 o'clock | 9 in the morning until 5 in the afternoon | 9-5pm | 9.00-17.00 | ９－５ |
    oh nine hundred to seventeen hundred | 9 AM thru 5 PM | 9:00:00-17:00:00 | 900-1700 | 9to5 |
    0900hrs to 1700hrs |
    9 sharp till 5 |
    9am until no later than 5pm`,
  '09:30-17:30': `9:30-5:30 | 9.30 to 5.30 | nine thirty to five thirty | half nine to half five |
    half past nine until half past five | 930-530 | 930am-530pm | 9 30 to 5 30 | 9h30-17h30`,
  '12:00-20:00': 'noon to 8 | midday till eight | 12 noon to 8pm | 12-8',
  '14:00-22:00': '2 to 10 | two till ten',
  '18:00-00:00': '6 to midnight | 6pm-12am | 18-24 | 6 to 12 midnight',
  '19:00-23:00': '7 to 11pm | 7-11 in the evening | in the evening from 7 to 11',
  '22:00-06:00': `10pm to 6am | 22-6 | 10 at night to 6 in the morning | overnight 10 to 6 | 10 to 6am |
    10p-6a | 10 to 6 overnight`,
  '01-15, 23:00-07:00': 'Friday night 11pm to 7am',
  '01-20, 09:00-17:00': '01-20 9-5 | 1/20: 9-5 | on 20 from 9 to 5',
  '04-02, 10:00-18:00': 'April 2 10-6 | 2 April 10-18 | April 2nd, 10 to 6 | April 2 - 10-6',
  '07:00-15:00, 01-25': '7-3 until 25 January',
  '09:00-17:00, 03-01..03-31': '9 to 5 in March | nine-to-five in March',
  '17:00-23:00, 07-04': '5-11 July 4th',
  '14 days': 'for a fortnight | for two weeks | for the next 2 weeks',
  '90 minutes': `an hour and a half | 1.5 hours | one and a half hours | 90 mins | for 1h30 |
    1 hour 30 minutes | 1 1/2 hours`,
  '08:00, 360 minutes': 'from 8 for six hours | at 8 for 6h | at 8am for 6 hrs',
  '3 days, 01-19': 'three days from Tuesday',
  '30 minutes, 01:00': `a 30 minute break at 1 | half an hour at one | a half-hour break at 1 |
    a 30-min break at 1`,
  '7 days, 01-15': 'for a week from Friday',
  '01-22, 09:00-17:00': 'on the 22 from 9 to 5',
  '09:05-17:35': '5 past 9 to 25 to 6',
  '03-05': '5th Mar 27 | 3 / 5 | 20270305 | 5th, March',
  '10-05': 'Tuesday in the first week of October',
  '03-05, 04-08': '5 March to 8 April',
  '04:23': 'four twenty-three am',
  '08:30': 'at 8 : 30 | half-eight',
  '75 minutes': `seventy-five minutes |
    1 hr. 15 min.`,
  '150 minutes': '2½ hours',
  '01-30, 01-31': '30/31 January | Jan 30/31',
  '435 minutes': '7¼ hours | seven and a quarter hours',
  '450 minutes': 'seven point five hours',
  '03-27 03-28': 'Easter weekend',
  '08-30': 'the August bank holiday',
  '01-16..01-21': 'Sat 16 - Thu 21',
  '375 minutes': '6.25 hrs',
  '30 minutes': `a ½ hour |
    half-an-hour`,
  '07:50': 'at ten of eight',
  '17:00': 'at 17:00 UTC+1',
  '21:00, 01-16, 05:30': 'from 9pm Saturday to 5:30am Sunday',
  '09:00, 01-15, 10:00, 01-16': 'from 9am Friday to 10am Saturday',
  '02-08..02-14': 'the week of February 8th',
  '03-17': '2027-W11-3',
  '02-01..02-03': 'Feb 1st through 3rd, 2027',
  '01-24..01-27': 'Sun, 24 – Wed, 27 Jan',
  '2028-02-08 2028-02-09': 'February 8 and 9, 2028',
  '03-11': 'the 11th of the 3rd month',
  '300 minutes': 'three hundred minutes',
  '15:30': '3 thirty pm',
  '09:25': 'at five and twenty past nine',
  '09:35': 'at five and twenty to ten',
  '09:45': 'at a quarter shy of ten',
  '02-13': 'on February, 13',
  '03-07': 'Sunday, March, 7th 2027',
  '02-03..02-05': '2027-02-03/2027-02-05',
  '01-25': 'not next Monday but the one after',
  '23:00, 01-13, 07:00': 'from 11pm tonight to 7am tomorrow',
  '03-23': 'the 23d of March',
});

test.each(CASES)('reads "%s" as %s', (wording, expected) => {
  expect(describeMentions(wording, createRequestContext('en'))).toBe(expected);
});
