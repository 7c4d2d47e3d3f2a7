import { parseNameList } from './nameList';

test.each([
  ['Ana, Ben;Chloe', ['Ana', 'Ben', 'Chloe']],
  ['佐藤、鈴木', ['佐藤', '鈴木']],
  ['1. Ana,\r\n2) Ben\r\n\r\n• Chloe\n', ['Ana', 'Ben', 'Chloe']],
  ['Silva, Ana\nHart, Ben', ['Silva, Ana', 'Hart, Ben']],
  ['Ana\tSilva\nBen\tHart', ['Ana Silva', 'Ben Hart']],
  ['Ana\nAna', ['Ana']],
  [' \n', []],
])('parseNameList(%j)', (text, expectedNames) => {
  expect(parseNameList(text)).toEqual(expectedNames);
});
