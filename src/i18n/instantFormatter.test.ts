import { createInstantFormatter } from './instantFormatter';

const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', timeZone: 'UTC' };

test('Arabic-Indic digits become ASCII', () => {
  const formatInstant = createInstantFormatter('ar-EG-u-nu-arab', { ...TIME_OPTIONS, hourCycle: 'h23' });
  expect(formatInstant(new Date('2027-01-11T19:05Z'))).toBe('19:05');
});

test.each(['00:00', '00:24', '23:24'])('%s keeps its hour in a cycle of 1 to 24', (time) => {
  const formatInstant = createInstantFormatter('en-US', { ...TIME_OPTIONS, hourCycle: 'h24' });
  expect(formatInstant(new Date(`2027-01-11T${time}Z`))).toBe(time);
});
