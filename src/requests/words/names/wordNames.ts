import type { Language } from '../../../schedule/languages';

interface WordNames {
  /** Names that are also ordinary words of the language. */
  names: Set<string>;
  /** The words before them that show the ordinary meaning. An article that can precede a name is left out. */
  determiners: Set<string>;
}

function createWordNames(names: string, determiners: string): WordNames {
  return { names: new Set(names.split(/\s+/)), determiners: new Set(determiners.split(/\s+/)) };
}

/** Folded. German is missing, since its nouns have capitals and its names take articles. */
export const WORD_NAMES: Partial<Record<Language, WordNames>> = {
  en: createWordNames(
    `amber art baker bell bill bob brook brown buck butcher carol chase chip clay cook crystal daisy dawn dean drew
    faith field ford frank gene ginger grace grant gray green guy hall hazel hill holly hope hunter iris ivy jack joy
    king lane lily long mark mason max miles nick olive page park pat pearl penny porter price ray reed rice rich rob
    robin rose ruby sandy sky stone sue summer sunny wade walker ward white will wood young`,
    'a an the my your our their some any no every',
  ),
  es: createWordNames(
    `alba alma amparo angel angeles aurora blanca blanco bravo campos caridad castillo clara concha consuelo cruz
    dolores dulce esperanza estrella fe flor flores fuentes gloria leon lucia luna luz mar marco marcos margarita marina
    mercedes moreno nieves paloma paz pilar ramos remedios reyes rios roca rocio romero rosa rosario rubio salvador
    santos sierra socorro sol soledad torres victoria violeta`,
    'un una unos unas los las mucha mucho muchos muchas hay',
  ),
  fr: createWordNames(
    `aime ambre aurore blanc blanche boucher boulanger brun capucine cerise claire clement constance fleur fontaine
    jade marguerite marie marine martial meunier noel olive olivier parfait perle petit pierre prudence prune rose
    roux victoire violette`,
    'le la les un une du des au aux mon ma son sa ce cette se en',
  ),
  it: createWordNames(
    `alba angelo aurora bianca bianchi bruno chiara costa felice fiore fontana franco gallo gemma gioia giusto gloria
    grazia greco libero luce luna margherita marina massimo neri primo riva romano rosa rossi sala serena stella testa
    vera villa viola vittoria`,
    'un una uno al in',
  ),
  pt: createWordNames(
    `aparecida aurora branco campos carvalho celeste clara coelho costa cruz dias dores flor gloria graca leite lima
    luz machado marco marcos margarida marina mel neves paz pinto ramos reis rocha rosa santos socorro sol vitoria`,
    'um uma uns umas os as em muita muitas',
  ),
  ru: createWordNames(
    'вера лев лилия любовь мороз надежда поля роза роман света слава соня заяц волк король',
    'вся',
  ),
  tr: createWordNames(
    `ada ak akin alev arzu aslan ates ay aydin bahar baris basak bulut burcu can cicek cinar damla demir deniz derya
    dilek dogan doga duygu ege emek gok gul gunes hayat ipek isik kara kaya kiraz koc kurt melek murat nehir nur onur
    ozgur ozlem pinar sahin savas sevgi sevinc su tas toprak ufuk umut yagmur yaprak yavuz yildirim yildiz yurt zafer`,
    'bir cok',
  ),
};
