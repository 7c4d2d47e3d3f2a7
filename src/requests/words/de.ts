import { numberGroups, type WordTable } from './wordTable';

export const de: WordTable = {
  values: {
    number: {
      ...numberGroups(
        0,
        `null?, null null | eins, ein? | zwei(e), zwo | drei(e) |
        vier(e), vieri | fünf(e), fuenf, füfi, null fünf |
        sechs(e), sechsi | sieben, sibni | acht, achti | neun(e), nüni | zehn(e), zäni | elf(e), elfi |
        zwölf(e), zwoelf, zwölfi | dreizehn | vierzehn | fünfzehn, fuenfzehn | sechzehn | siebzehn |
        achtzehn | neunzehn | zwanzig | einundzwanzig | zweiundzwanzig | dreiundzwanzig | vierundzwanzig |
        fünfundzwanzig | sechsundzwanzig | siebenundzwanzig | achtundzwanzig | neunundzwanzig | dreißig |
        einunddreißig`,
      ),
      ...numberGroups(
        35,
        'fünfunddreißig | vierzig | fünfundvierzig | fünfzig | fünfundfünfzig | sechzig',
        5,
      ),
      75: 'fünfundsiebzig',
      90: 'neunzig',
      120: '(ein)hundertzwanzig',
    },
    ordinal: numberGroups(
      1,
      `erste*? | zweite*? | dritte*? | vierte* | fünfte*, fuenfte* |
      sechste* | siebte*, siebente* | achte*? |
      neunte* | zehnte* | elfte* | zwölfte*, zwoelfte* | dreizehnte* |
      vierzehnte* | fünfzehnte*, fuenfzehnte* |
      sechzehnte* |
      siebzehnte* | achtzehnte* | neunzehnte* | zwanzigste* | einundzwanzigste* | zweiundzwanzigste* |
      dreiundzwanzigste* | vierundzwanzigste* | fünfundzwanzigste* | sechsundzwanzigste* |
      siebenundzwanzigste* | achtundzwanzigste* | neunundzwanzigste* | dreißigste* | einunddreißigste*`,
    ),
    position: { '-1': 'letzte*', '-2': 'vorletzte*' },
    quantity: {
      0.25: '(eine) viertel, ne viertel',
      0.5: '(eine) halbe, ne halbe, einer halben, 1/2, ½',
      0.75: '(eine) drei-viertel, ne dreiviertel',
      1: 'eine*, ne, nen',
      1.5: 'anderthalb, eineinhalb',
      1.25: 'eineinviertel',
    },
    weekday: numberGroups(
      0,
      `sonntag, so.?, sontag, sonntach, sunntig | montag, mo.?, montach, mäntig |
      dienstag, di.?, dinstag, diensttag, dienstach, zischtig | mittwoch, mi.?, mitwoch, mittw., mittwuch |
      donnerstag, do.?, donerstag, donnerstach, dunschtig | freitag, fr.?, freitach, fritig, freitg |
      samstag, sa.?, sonnabend, samstach, samschtig, samschdig`,
    ),
    pluralWeekday: numberGroups(
      0,
      `sonntags, sonntage(n) | montags, montage(n) | dienstags, dienstage(n) | mittwochs, mittwoche(n) |
      donnerstags, donnerstage(n) | freitags, freitage(n) | samstags, samstage(n), sonnabends`,
    ),
    month: numberGroups(
      1,
      `januar, jänner, jan.? | februar, feber, feb., febr. | märz, maerz, mär., mrz. | april, apr. | mai |
      juni, jun. | juli, jul. | august, aug. | september, sep., sept. | oktober, okt. | november, nov. |
      dezember, dez.`,
    ),
    holiday: {
      '01-01': 'neujahr, neujahrstag',
      '01-06': 'dreikönigstag, heilige drei könige',
      '02-14': 'valentinstag',
      '03-08': '(welt)frauentag',
      '05-01': 'tag der arbeit, maifeiertag',
      '08-15': 'mariä himmelfahrt',
      '10-03': 'tag der (deutschen) einheit',
      '10-31': 'reformationstag',
      '11-01': 'allerheiligen',
      '11-02': 'allerseelen',
      '11-11': 'martinstag',
      '12-06': 'nikolaustag',
      '12-24': 'heilig-abend, heiligen abend, heiliger abend, weihnachtsabend',
      '12-25':
        'weihnachten, erste(n) weihnachts(feier)tag, erster weihnachts(feier)tag, (1.) weihnachts(feier)tag',
      '12-26': `zweite(n) weihnachts(feier)tag, zweiter weihnachts(feier)tag, 2. weihnachts(feier)tag,
      stefanitag, stephanstag`,
      '12-31': 'silvester, sylvester, altjahrstag',
    },
    dayOffset: {
      0: 'heute, heut, hüt, heit, heutige*',
      1: 'morgen, morgn, morn, morje(n), morschn, mrgn, morgige*',
      2: 'über-morgen, uebermorgen',
      3: 'überübermorgen',
    },
    leadingDayOffset: { 1: 'tag nach', '-1': 'tag vor' },
    dayPart: {
      morning: '(am) morgen, morgens, (in der) früh, (am) vormittag, vormittags, früh-morgens',
      midday: 'mittags',
      afternoon: '(am) nachmittag, nachmittags, nachm.',
      evening: '(am) abend, abends',
      night: '(in der) nacht, nachts',
    },
    trailingDayPart: {
      morning: 'morgens, (in der) früh, vormittags, am morgen, am vormittag, vorm.',
      midday: 'mittags',
      afternoon: 'nachmittags, am nachmittag, nachm.',
      evening: 'abends, am abend, abds.',
      night: 'nachts, in der nacht',
      am: 'am folgetag, des folgetag(e)s',
    },
    leadingMinutes: {
      15: 'viertel nach, viertel ab, viertel über',
      '-15': 'viertel vor, drei-viertel, ¾',
      '-30': 'halb, halbi, halber, ½',
      '-45': 'viertel',
    },
    weekOffset: { 1: 'folgewoche' },
  },
  markers: {
    minuteUnit: 'minute(n), min., minütige*',
    hourUnit: 'stunde(n), std., h, stündchen, stündige*',
    dayUnit: 'tag(e), tagen, nächte',
    workdayUnit: 'werktag(e), werktagen, arbeitstag(e), arbeitstagen, wochentag',
    weekUnit: 'woche(n), wo.',
    monthUnit: 'monat(e), monaten, monats',
    yearUnit: 'jahr, jahres',
    andHalf: '(und) einhalb, 1/2, ½, undeinhalb, und eine halbe',
    noon: 'mittag',
    midnight: 'mitternacht',
    clockSuffix: 'uhr',
    clockSuffix24: 'h',
    minutesPast: 'nach',
    minutesTo: 'vor',
    ordinalSuffix: 'te(n), ter, ste(n)',
    weekend: 'wochenende, we, wochende, wochenend',
    weekends: 'wochenenden, wochenends',
    workdays: 'werktags, wochentags, unter der woche, werktage(n), wochentage(n)',
    everyDay: 'jeden tag, täglich, alle tage, jede nacht, jeden morgen, jeden abend',
    every: 'jede*, immer (am), alle(n)',
    everyOther: 'jeden zweiten, jedes zweite, jeden 2., jedes 2.',
    this: 'diese*, laufende*',
    next: 'nächste*, naechste*, kommende*, folgende*, nä., darauffolgende*',
    afterNext: 'übernächste*, uebernaechste*',
    previous: 'letzte*, vorige*, vergangene*',
    whole: 'ganze*, gesamte*, komplette*',
    trailingWhole: 'komplett, durchgehend',
    rest: 'rest, restliche*',
    weekOf: 'woche vom, woche ab, woche des',
    startOf: 'anfang',
    trailingStartOf: 'anfang',
    middleOf: 'mitte',
    endOf: 'ende, letzten des',
    trailingEndOf: 'ende?, letzten?',
    in: 'in',
    ago: 'vor, seit',
    after: 'nach',
    before: 'vor',
    article: 'der, den, dem, die, das, des',
    of: 'im?, in?, des',
    and: 'und, u., sowie',
    moveTo: 'auf (den)',
    through: 'bis',
    dayTo: 'bis zum, bis einschließlich, bis einschl., bis inkl., bis am, bis und mit',
    timeTo: 'bis um, bis ca., bis gegen',
    between: 'zwischen (dem), zw.',
    timeCue: 'um, ab, bis, gegen, statt, beginn, ende, feierabend',
    weakTimeCue: 'von, auf, nein, nee, vor',
    lengthCue: 'für',
    trailingLengthCue: 'früher, später, länger, kürzer, eher, pause, ab, nach hinten, nach vorn(e)',
    dayCue: 'am, im, ab, bis, vom, zum, für, außer, exkl., ohne',
    dateCue: 'am, vom, zum, ab dem, auf den, für den',
    extra: 'weitere, ganze, volle, gute',
    absence: 'urlaub, krank, frei, krankgeschrieben',
    weekNumberPrefix: 'kw, kalenderwoche',
    fromNow: 'später?',
    on: 'am',
    label: 'tisch, zimmer, station, raum, bett, kasse, nummer, nr., linie, halle, tor, etage, saal, tour',
    ignored: `guten morgen, guten abend, gute nacht, guten tag, schönes wochenende, am morgen,
      gestern morgen, gestern abend, den ganzen tag`,
    precision: 'ca., circa, zirka, etwa, ungefähr, (so) gegen, punkt, genau, exakt, spätestens, schlag',
    trailingPrecision: 'pünktlich, genau, ungefähr, circa',
    centuryPrefix: 'zweitausend',
    nextDay: 'zum nächsten morgen, zum nächsten tag, (zum) folgetag',
    clockCue: 'um, gegen',
  },
  lists: {
    endings: 'n, r, s, m',
    suffixes: `morgen, früh, vormittag, mittag, nachmittag, abend, nacht, einhalb, stunde, ende, anfang,
      letzten, schicht, sschicht, dienst, sdienst, undeinhalb`,
    prefixes: 'halb, zweitausend',
    nameSuffixes: 's',
    nameParticles: 'von, van, der, zu, de',
    titles: `herr, herrn, frau, hr, dr, doktor, prof, schwester, pfleger, kollege, kollegin, oberarzt,
      chefarzt, azubi, sr`,
    shiftWords: '(s)schicht, (s)schichten, (s)dienst, dienste',
    presetEndings: 'e, en, es, s',
  },
  phoneticRules: { j: 'i', ae: 'a', oe: 'o', ue: 'u', ai: 'ei', ay: 'ei', dt: 't' },
  shiftNames: {
    early: 'früh, frueh, fruehschicht, fruehdienst',
    day: 'tagdienst, tagschicht',
    late: 'spät, spaet, spaetschicht, spaetdienst',
    night: 'nacht, nächte, nachtwache',
  },
};
