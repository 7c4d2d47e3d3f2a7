import { listPhrases } from '../lexicon';

/** Folded words before the name of a new person, in all languages. */
export const LEADING_INTRODUCTIONS =
  listPhrases(`named, name is, name's, he's called, is called, someone called,
  guy called, lad called, girl called, se llama, chico llamado, chica llamada, s'appelle, prénommé(e), namens, si chiama,
  di nome, se chama, chama-se, rapaz chamado, moça chamada, зовут, по имени, ismi, اسمه(ا), 叫`);

/** Those after it. */
export const TRAILING_INTRODUCTIONS =
  listPhrases(`adında, isimli, diye bir, नाम का, नाम की, नाम के, naam ka, naam ki,
  という子, という人, っていう子, っていう人, (이)라는 친구, (이)라는 애, (이)라는 분`);
