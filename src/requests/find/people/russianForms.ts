/** Folded endings (й is и) of the nominative, and the other cases' endings that replace them. The first fit applies. */
const DECLENSIONS: [nominative: string, otherCases: string[]][] = [
  ['скии', ['ского', 'скому', 'ским', 'ском']],
  ['цкии', ['цкого', 'цкому', 'цким', 'цком']],
  ['ои', ['ого', 'ому', 'ым', 'оя', 'ою', 'оем', 'ое']],
  ['ыи', ['ого', 'ому', 'ым']],
  ['ая', ['ои', 'ую', 'аи', 'ае', 'аю', 'аеи']],
  ['павел', ['павла', 'павлу', 'павлом', 'павле']],
  ['лев', ['льва', 'льву', 'львом', 'льве', 'лева', 'леву', 'левым', 'леве']],
  ['а', ['ы', 'и', 'е', 'у', 'ои', 'еи', 'ин', 'ину', 'ина', 'инои', 'ины']],
  ['я', ['и', 'е', 'ю', 'еи', 'ин', 'ину', 'ина', 'инои', 'ины']],
  ['и', ['я', 'ю', 'ем', 'е']],
  ['ь', ['я', 'ю', 'ем', 'е', 'и', 'ью']],
  ['ец', ['ца', 'цу', 'цом', 'цем', 'це']],
  ['яц', ['ица', 'ицу', 'ицем', 'ице']],
  ['ок', ['ка', 'ку', 'ком', 'ке', 'ока', 'оку', 'оком', 'оке']],
  ['ек', ['ька', 'ьку', 'ьком', 'ьке', 'ека', 'еку', 'еком', 'еке']],
  ['', ['а', 'у', 'ом', 'ем', 'ым', 'е']],
];

/** The forms of a folded name outside the nominative, possessives ("Машину смену") included. */
function listRussianForms(name: string): string[] {
  const [nominative = '', endings = []] = DECLENSIONS.find(([ending]) => name.endsWith(ending)) ?? [];
  const stem = name.slice(0, name.length - nominative.length);
  return endings.map((ending) => stem + ending);
}

/** The folded names of which `form` could be an inflection. */
export function listRussianNominatives(form: string): string[] {
  const names = DECLENSIONS.flatMap(([nominative, endings]) =>
    endings
      .filter((ending) => form.endsWith(ending))
      .map((ending) => form.slice(0, -ending.length) + nominative),
  );
  return names.filter((name) => listRussianForms(name).includes(form));
}

/** True for a folded patronymic in any case: "петровне", "иваныча". */
export function isPatronymic(word: string): boolean {
  return /..(([ое]вич|ыч|[аеь]ич)(а|у|ем|ом|е)?|([ое]вн|ичн)(а|ы|е|у|ои))$/.test(word);
}

/** True for a folded word with an ending that only surnames have: "лавровой", "вишневский". */
export function isRussianSurname(word: string): boolean {
  return /...([ое]в(а|у|ым|е|ои)?|[сц]к(ии|ая|ого|ому|им|ои|ую))$/.test(word);
}
