import { numberGroups, type WordTable } from './wordTable';

/** In Latin letters the ending -ईस of a number is "is" or "ees". */
function spellRomanized(stem: string): string {
  return `${stem}is, ${stem}ees`;
}

export const hi: WordTable = {
  values: {
    number: {
      ...numberGroups(
        1,
        `एक, ek, वन | दो, do | तीन, teen, थ्री | चार, char, फ़ोर, chaar | पाँच, पाच, फ़ाइव, paanch, panch |
        छह, छः, सिक्स, छे, छ, छै, chhe, che, chhah, cheh | सात, saat, सेवन | आठ, aath, एट, ath, आट |
        नौ, नौं, नाइन, nau | दस, das, टेन, dus | ग्यारह, gyarah, इलेवन, gyara |
        बारह, barah, ट्वेल्व, baarah, bara | तेरह, terah | चौदह, chauda(h), chodah |
        पंद्रह, पन्द्रह, पंदरह, pandra(h), pandarah | सोलह, sola(h) | सत्रह, सतरह, satra(h), satarah |
        अठारह, अट्ठारह, अठ्ठारह, at(t)hara(h) | उन्नीस, ${spellRomanized('unn')} | बीस, bees |
        इक्कीस, ${spellRomanized('ik(k)')} | बाईस, बाइस, ${spellRomanized('ba(a)')} | तेईस, तेइस, teis, teyis |
        चौबीस, ${spellRomanized('chaub')} |
        पच्चीस, पचीस, ${spellRomanized('pa(c)ch')}, ${spellRomanized('pachch')} |
        छब्बीस, ${spellRomanized('ch(h)abb')} | सत्ताईस, सत्ताइस, ${spellRomanized('sat(t)a')} |
        अट्ठाईस, अट्ठाइस, अठाईस, अठाइस, अठ्ठाईस, ${spellRomanized('at(t)ha')} |
        उनतीस, उन्तीस, उनत्तीस, ${spellRomanized('un(at)t')} | तीस, tees, थर्टी |
        इकतीस, इकत्तीस, ${spellRomanized('ik(at)t')}`,
      ),
      ...numberGroups(
        32,
        `बत्तीस | तैंतीस | चौंतीस | पैंतीस | छत्तीस | सैंतीस | अड़तीस | उनतालीस | चालीस, chalis | इकतालीस |
        बयालीस | तैंतालीस | चौवालीस | पैंतालीस, paintalis | छियालीस | सैंतालीस | अड़तालीस | उनचास |
        पचास, pachas | इक्यावन | बावन | तिरपन | चौवन | पचपन | छप्पन | सत्तावन | अट्ठावन | उनसठ | साठ`,
      ),
      75: 'पचहत्तर',
      90: 'नब्बे',
      70: 'सत्तर',
      80: 'अस्सी',
    },
    ordinal: numberGroups(1, 'पहली?, pehli?, pahli? | दूसरी? | तीसरी? | चौथी?'),
    position: {
      ...numberGroups(
        1,
        `पहला, पहले, pehla, pehle | दूसरा, दूसरे, dusra, dusre, doosre | तीसरा, तीसरे, teesra, teesre |
        चौथा, चौथे, chautha, chauthe`,
      ),
      '-1': 'आख़िरी, आखरी, अंतिम, aakhri, akhri, aakhiri, अन्तिम, लास्ट',
      5: 'पाँचवाँ, पाँचवें',
      6: 'छठा, छठे, छठी',
    },
    quantity: {
      0.5: 'आधा, आधे, aadha, adha, aadhe, adhe, हाफ (एन), आध',
      0.75: 'पौन, पौना, पौने, pauna, paun, तीन चौथाई',
      1.25: 'सवा, sawa',
      1.5: 'डेढ़, dedh, derh',
      2.5: 'ढाई, अढ़ाई, dhai, dhaai',
      0.25: 'पाव, (एक) चौथाई',
    },
    leadingFraction: {
      0.25: 'सवा, sawa, sava',
      0.5: 'साढ़े, साडे, sadhe, saadhe, sade, saade, sarhe',
      '-0.25': 'पौने, पोने, पावणे, paune, pone',
    },
    weekday: numberGroups(
      0,
      `रविवार, इतवार, ऐतवार, रवि?, संडे, सन्डे, ravivar, raviwar, ravivaar, itwar, itvar, itwaar |
      सोमवार, सोम, पीर, मंडे, somvar, somwar, somvaar, somwaar, som?, सोमार | मंगलवार, मंगल, ट्यूज़डे,
      ट्यूसडे, mangalvar, mangalwar, mangalvaar, mangalwaar, mangal, मंगर, मंगळ(वार) | बुधवार, बुद्धवार,
      बुध, वेडनसडे, वेडनेसडे, budhvar, budhwar, budhvaar, budhwaar, budh | गुरुवार, गुरूवार,
      बृहस्पतिवार, बृहस्पति, बृस्पतवार, वीरवार, गुरु, जुमेरात, थर्सडे, guruvar, guruwar, guruvaar,
      guruwaar, veervar, veerwar, jumerat, brihaspativar, guru?, बीफे | शुक्रवार, सुक्रवार, शुक्कर(वार),
      शुक्र, जुमा, जुमे, जुम्मा, जुम्मे, फ्राइडे, shukravar, shukrawar, shukravaar, shukrawaar, shukra,
      jumma, jumme, shukr?, शुक्र वार | शनिवार, सनिवार, शनि, शनिचर, सनीचर, सनीवार, सैटरडे, shanivar,
      sanivar, saniwar, shaniwar, shanivaar, shaniwaar, shani, सैटर डे`,
    ),
    pluralWeekday: numberGroups(
      0,
      'रविवारों, इतवारों | सोमवारों | मंगलवारों | बुधवारों | गुरुवारों | शुक्रवारों | शनिवारों',
    ),
    month: numberGroups(
      1,
      `जन.?, जनवरी, janvari | फ़र.?, फ़रवरी, फ़ेब्रुअरी, farvari | मार्च | अप्रैल, अप्रेल | मई |
      जून | जुल.?, जुलाई |
      अग.?, अगस्त, ऑगस्ट, agast | सित.?, सितं., सितंबर, सितम्बर, सेप्टेंबर, sitambar |
      अक्टू., अक्तू., अक्टूबर, अक्तूबर, ऑक्टोबर, aktubar, aktoobar | नव.?, नवं., नवंबर, नवम्बर, navambar |
      दिस.?, दिसं., दिसंबर, दिसम्बर, डिसेंबर, disambar`,
    ),
    holiday: {
      '01-01': `नए साल (के दिन), नये साल, नया साल, न्यू ईयर, naye saal, नव-वर्ष,
        नए साल के पहले दिन, नए साल का पहला दिन`,
      '01-12': '(राष्ट्रीय) युवा दिवस',
      '01-13': 'लोहड़ी, lohri',
      '01-14': 'मकर संक्रांति, makar sankranti',
      '01-26': 'गणतंत्र दिवस, republic day',
      '03-08': '(अंतरराष्ट्रीय) महिला दिवस',
      '04-14': 'अंबेडकर जयंती, आंबेडकर जयंती, बैसाखी, वैशाखी',
      '04-22': 'पृथ्वी दिवस',
      '05-01': 'मज़दूर दिवस, श्रमिक दिवस, मई दिवस, श्रम दिवस',
      '06-05': '(विश्व) पर्यावरण दिवस',
      '06-21': '(अंतरराष्ट्रीय) योग दिवस',
      '08-15': 'स्वतंत्रता दिवस, स्वाधीनता दिवस',
      '09-05': 'शिक्षक दिवस',
      '09-14': 'हिंदी दिवस, हिन्दी दिवस',
      '10-02': 'गांधी जयंती, gandhi jayanti, गांधी जयन्ती',
      '10-31': 'हैलोवीन, हेलोवीन',
      '11-14': 'बाल दिवस',
      '11-26': 'संविधान दिवस',
      '12-24': 'क्रिसमस की पूर्व संध्या, क्रिसमस ईव',
      '12-25': 'क्रिसमस, बड़े दिन पर, बड़े दिन को, बड़े दिन की, बड़ा दिन, bade din par, bada din',
      '12-31': 'नए साल की पूर्व संध्या, न्यू ईयर ईव',
      '02-14': 'वैलेंटाइन डे, वेलेंटाइन डे, वैलेंटाइन्स डे',
    },
    dayOffset: {
      0: 'आज, टुडे, aaj, aj',
      1: 'कल, टुमॉरो, kal, kl, आने वाले कल, आने वाला कल, काल्ह, काल?',
      2: 'परसों, परसो, parso, parson, prso',
      3: 'नरसों, तरसों, narso, tarso, अतरसों, narson, tarson',
      7: 'अगले हफ़्ते आज (ही) के दिन, agle hafte aaj (hi) ke din',
    },
    dayPart: {
      am: 'पूर्वाह्न',
      pm: 'अपराह्न',
      morning: `सुबह, सवेरे, सबेरे, प्रातः, तड़के, भोर, subah, subha, savere, प्रातःकाल, सुबह-सुबह,
      सुबह-सवेरे`,
      midday: `दोपहर (बाद), दोपहर में, दोपहर को, दिन में, दिन के?, dopahar, dopehar, dophar,
      तीसरे पहर`,
      evening: 'शाम (को), सायं, shaam (ko), sham (ko), सायंकाल, संध्या, साँझ',
      night: 'रात (को), रात में, रात्रि, raat (ko), rat',
    },
    trailingDayPart: {
      morning: 'सुबह, subah, प्रातः',
      midday: 'दोपहर',
      evening: 'शाम, shaam, सायं',
      night: 'रात, raat, रात्रि',
      am: 'एएम, ए एम, पूर्वाह्न, ए.एम.',
      pm: 'पीएम, पी एम, अपराह्न, पी.एम.',
    },
    namedHour: {
      1.25: 'सवा, sawa',
      1.5: 'डेढ़, dedh, derh',
      2.5: 'ढाई, अढ़ाई, dhai, dhaai',
      12.75: 'पौन, पौने बजे',
    },
    length: { 60: 'घंटा भर, घंटे भर, ghanta bhar' },
    dayCount: { 7: 'हफ़्ते भर, हफ़्ता भर, hafte bhar, hafta bhar', 14: '(एक) पखवाड़ा, (एक) पखवाड़े' },
    trailingDayOffset: {
      1: 'के अगले दिन, ke agle din, के बाद वाले दिन',
      '-1': 'के पिछले दिन, की पूर्व संध्या, ke pichle din',
    },
    movableHoliday: {
      goodFriday: 'गुड फ्राइडे',
      easter: 'ईस्टर',
      mothersDay: 'मदर्स डे, मातृ दिवस',
      fathersDay: 'फादर्स डे, पितृ दिवस',
    },
    dependentDayOffset: {
      1: '(उसके) अगले दिन, (uske) agle din, अगली रात, अगली सुबह',
      '-1': 'उससे एक दिन पहले, उसके पिछले दिन, usse ek din pehle',
    },
    misheardHour: { 5: 'पंज', 7: 'साथ', 9: 'नो' },
    pluralPosition: { 1: 'शुरुआती, शुरू के, shuruaati, shuru ke' },
  },
  markers: {
    minuteUnit: 'मिनट, मिनिट, minat, mint, मि.',
    hourUnit: 'घंटा, घंटे, घण्टा, घण्टे, घन्टे, घंटों, ghanta, ghante, घं., ghnte, घन्टा, आवर',
    dayUnit: 'दिन, दिनों, din, dino, तारीख़?, रोज़?, tarikh?, tareekh?',
    weekUnit: 'हफ़्ता, हफ़्ते, हफ़्तों, सप्ताह, वीक, hafta, hafte, hafton, saptah',
    monthUnit: 'महीना, महीने, माह, mahina, mahine',
    yearUnit: 'साल, वर्ष, saal, सन्, सन',
    noon: 'दोपहर?, dopahar?, मध्याह्न',
    midnight: 'आधी रात, मध्यरात्रि, aadhi raat, adhi raat, मध्य रात्रि',
    clockSuffix: 'बजे, बजा, baje, bje, bajey',
    plusMinutes: 'बजकर, बज कर, बजके, बज के, bajkar, bajke',
    trailingMinus: 'कम',
    ordinalSuffix: 'वीं, वी, ली',
    dateSuffix: 'तारीख़, तारिख, ता., tarikh, tareekh, tarik, taarikh, tareek',
    weekend: 'वीकेंड, वीकएंड, सप्ताहांत',
    workdays: 'वीकडेज़, वीकडे, कामकाजी दिन, कामकाजी दिनों, कार्यदिवस, कार्यदिवसों',
    everyDay: '(हर) रोज़, रोज़ाना, हर दिन, प्रतिदिन, डेली, (har) roz, roj, rozana, har din',
    every: 'हर, प्रत्येक, सभी, सारे, har, प्रति',
    everyOther: 'हर दूसरे, har dusre',
    this: 'इस, इसी, यह, ये, is, iss, isi',
    next: 'अगले, अगला, अगली, आने वाले, आते, आगामी, नेक्स्ट, agle, agla, agli, aane wale, आइंदा',
    afterNext: 'अगले से अगले, अगले के अगले, agle se agle',
    previous: 'पिछले, पिछला, पिछली, बीते, pichle, pichhle',
    whole: 'पूरे, पूरा, सारा, pure, poore, pura, poora',
    trailingWhole: 'भर, पूरा, bhar',
    rest: 'बाक़ी (बचे), बचे हुए, baki, baaki',
    trailingRest: 'बाक़ी दिन, बाक़ी दिनों, बचे (हुए) दिन, baki din, baaki din',
    trailingStartOf: 'शुरुआत',
    trailingEndOf: 'अंत, आख़िर, end, aakhir',
    fromNow: '(के) बाद, (ke) baad, में?, (के) पश्चात, (के) पश्चात्',
    trailingAgo: 'पहले, pehle',
    possessive: 'के, की, का, में, को, ke, ki, ka, me, mein, ko, वाले, wale',
    and: 'और, व, तथा, एवं, aur',
    to: 'से, टू, se, sey, टु',
    through: 'से लेकर, से ले कर, se lekar, se leke, से ले-के',
    rangeEnd: 'तक, tak, tk',
    trailingBetween: 'के बीच, ke beech',
    trailingTimeCue: 'से, तक, पर, पे, se, tak, pe, par',
    absence: 'छुट्टी, chutti, chhutti',
    centuryPrefix: 'दो हज़ार',
    trailingDateCue: 'को, ko, की शिफ़्ट, की ड्यूटी, वाली, वाला',
    minusMinutes: 'बजने में, bajne mein, bajne me, बजने से',
    datePrefix: 'दिनांक, दि., ता.',
    label: 'टेबल, कमरा, रूम, वार्ड, बेड, नंबर, गेट, काउंटर, लाइन',
    ignored: 'शुभ रात्रि, पूरे दिन, शुक्र है, आज कल, कर दो, दे दो, लगा दो, kar do, de do, laga do, daal do, rakh do',
    precision: 'ठीक, क़रीब, क़रीबन, लगभग, तक़रीबन, theek, thik, karib, kareeb, lagbhag',
    trailingPrecision: 'के आस-पास, के क़रीब, के लगभग, ke aas-paas, ke kareeb',
    trailingFrom: 'से, se',
    now: 'अब, अभी, ab, abhi',
    hundred: '(एक) सौ',
    nextDay: 'अगले दिन, अगली, दूसरे दिन, agle din',
    following: 'उसके अगले, uske agle',
    filler: 'मतलब, यानी, matlab',
    frequentWord: 'रवि, guru',
    workdayUnit: 'कार्यदिवस, कार्य दिवस, कामकाजी दिन, वर्किंग डे',
    trailingAfter: 'के बाद (वाले), के बाद के, के बाद का, ke baad (wale)',
    trailingBefore: 'से पहले (वाले), के पहले वाले, से पहले के, से पहले का, se pehle (wale)',
    trailingNightOf: 'की दरमियानी, की दरम्यानी, ki darmiyani',
    consecutive: 'लगातार, lagatar, lagataar',
    trailingEndingAt: 'ख़त्म होने वाली, khatam hone wali',
    positionSuffix: 'ले, रे, थे, वें, वाँ',
    lastOfMonth: 'मासांत',
    quarterUnit: 'तिमाही',
    trailingMiddleOf: 'मध्य, बीचों-बीच',
    minutesTo: 'कम',
    sameDay: 'इसी दिन, आज (ही) के दिन, इसी तारीख़',
    trailingWeekOf: 'वाले हफ़्ते, वाले सप्ताह, वाला हफ़्ता',
    trailingWithin: 'के अंदर, के भीतर, ke andar',
    correction: 'सॉरी',
  },
  lists: {
    nameSuffixes: 'को, ने, जी',
    titles: `श्री, श्रीमती, सुश्री, डॉ, डॉक्टर, मिस्टर, मिसेज़, सिस्टर, शेफ़, चाचा, shri, नर्स, कु, सि`,
    trailingTitles: `जी, भाई, भैया, दीदी, साहब, सर, मैडम, मैम, अंकल, आंटी, काका, बहन, ji, bhai, bhaiya, didi, sahab, saab,
      सिस्टर, चाचा, चचा, चाची, भाभी, मौसी, दादा, दी, भइया, बाबू, बाई, साब, साहिब, बहनजी, भाईसाहब, bhaiyya, bhaisahab, sahib, chacha, kaka, bhabhi, aunty, uncle, mam, sister`,
    shiftWords: 'शिफ़्ट, पाली, ड्यूटी, की, वाली, पारी, pali, wali',
    suffixes: 'वीं, वें, वाँ',
  },
};
