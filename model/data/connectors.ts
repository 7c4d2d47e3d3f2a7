import type { Language } from '../../src/schedule/languages';

/** The few words that are needed to combine examples. Alternatives are separated by `|`. */
interface Connectors {
  /** Between the last two items of a list. */
  and: string;
  /** Between two requests. */
  then: string;
  /** Between a slip and its correction. */
  correction: string;
  /** Before a request that is tentative. */
  maybeBefore: string;
  /** After a request that is tentative. */
  maybeAfter: string;
  /** Thanks and politeness. */
  closing: string;
  /** Greetings and fillers. */
  opening: string;
  /** Words that go with the day after them. */
  beforeDay?: string;
  /** Particles that go with the day or name before them. */
  particles?: string;
}

const CONNECTORS: Record<Language, Connectors> = {
  en: {
    and: ' and | and | & | + ',
    then: ' and |, and |, then | but |. Oh and | and uh | and then |, plus ',
    correction:
      ', no, | no wait |, sorry, |, I mean | uh no |, actually |, no make that |... scratch that, | or rather ',
    maybeBefore: 'maybe |perhaps |tentatively, |possibly |provisional: |tentative: ',
    maybeAfter:
      ', tbc|, to be confirmed| (tentative)|, not confirmed yet|, maybe|, pending|, not sure yet| (unconfirmed)',
    closing: ' please|, thanks|.|!| thx| ok',
    opening: 'ok so |um |right, |hi, |please |hey |quick one: |Morning all! |okay ',
    beforeDay: 'on|for',
  },
  es: {
    and: ' y | y | e | + ',
    then: ' y |, y |, luego | pero |. Ah, y | y luego ',
    correction: ', no, | no espera |, perdón, |, digo |, mejor dicho | no no |, quiero decir |, mejor ',
    maybeBefore: 'quizá |a lo mejor |en principio |provisionalmente |tentativo: |posiblemente ',
    maybeAfter:
      ', por confirmar|, a confirmar| (provisional)|, sin confirmar|, pendiente de confirmar|, no es seguro|, pendiente',
    closing: ' por favor|, gracias|.|!| porfa| vale',
    opening: 'oye |a ver |bueno, |hola, |porfa |eh |mira, |Buenos días. ',
    beforeDay: 'para el|el|del|para|de|este',
  },
  fr: {
    and: ' et | et | & | + ',
    then: ' et |, et |, puis | mais |. Ah et | et puis ',
    correction: ', non, | non attends |, pardon, |, je veux dire | euh non |, enfin |, non plutôt ',
    maybeBefore: 'peut-être que |a priori |provisoirement |sous réserve, |à confirmer : |éventuellement ',
    maybeAfter:
      ', à confirmer| (provisoire)|, sous réserve|, pas sûr|, peut-être|, en attente|, pas encore confirmé|, en option',
    closing: " s'il te plaît|, merci|.| !| stp| svp",
    opening: 'alors |euh |bon, |salut, |stp |du coup |Bonjour, ',
    beforeDay: 'pour le|le|du|de|pour|ce',
  },
  de: {
    and: ' und | und | & | + | sowie ',
    then: ' und |, und |, dann | aber |. Ach ja, und | und dann ',
    correction:
      ', nein, | nee warte |, sorry, |, ich meine | äh nein |, Quatsch, |, ach nee, |, doch lieber ',
    maybeBefore: 'vielleicht |vorläufig: |eventuell |unter Vorbehalt: |evtl. |provisorisch ',
    maybeAfter:
      ', noch nicht sicher| (vorläufig)|, unter Vorbehalt|, noch unbestätigt|, noch offen|, muss noch bestätigt werden|, nicht fix',
    closing: ' bitte|, danke|.|!| ja',
    opening: 'also |ähm |so, |hallo, |bitte |okay |Moin, ',
    beforeDay: 'für den|am|für|vom|den',
  },
  it: {
    and: ' e | e | ed | + ',
    then: ' e |, e |, poi | ma |. Ah, e | e poi |, mentre ',
    correction: ', no, | no aspetta |, scusa, |, anzi |, cioè |, volevo dire | anzi no ',
    maybeBefore: 'forse |probabilmente |provvisoriamente |in forse: |da confermare: |in teoria ',
    maybeAfter:
      ', da confermare| (provvisorio)|, non è sicuro|, forse|, in attesa di conferma|, in sospeso|, con riserva',
    closing: ' per favore|, grazie|.|!| ok',
    opening: 'allora |ehm |senti, |ciao, |per favore |dunque |Buongiorno, ',
    beforeDay: 'per il|il|di|del|per',
  },
  pt: {
    and: ' e | e | + ',
    then: ' e |, e |, depois | mas |. Ah, e | e aí ',
    correction: ', não, | não pera |, desculpa, |, quer dizer |, aliás |, ou melhor |, digo ',
    maybeBefore: 'talvez |provisoriamente |em princípio |a confirmar: |se calhar |possivelmente ',
    maybeAfter:
      ', a confirmar|, por confirmar| (provisório)|, ainda não é certo|, pendente|, talvez|, falta confirmar',
    closing: ' por favor|, obrigado|.|!| pfv| tá',
    opening: 'então |olha, |oi, |por favor |tipo |Bom dia, ',
    beforeDay: 'na|no|de|da|do|para|pra|em',
  },
  ru: {
    and: ' и | и | + ',
    then: ' и |, а |, потом |, но |. Да, и | а ',
    correction: ', нет, | нет стоп |, ой, |, то есть |, точнее |, вернее | ой нет ',
    maybeBefore: 'возможно, |предварительно |может быть |наверное |под вопросом: |скорее всего ',
    maybeAfter:
      ', под вопросом|, пока не точно| (предварительно)|, надо подтвердить|, но это не точно|, ещё не подтверждено',
    closing: ' пожалуйста|, спасибо|.|!| плиз',
    opening: 'так |ну |короче, |привет, |пожалуйста |значит |слушай, ',
    beforeDay: 'во|в|на',
  },
  tr: {
    and: ' ve | ve | ile | + ',
    then: ' ve |, sonra | ama |. Ha bir de |, bir de ',
    correction: ', hayır, | yok yok |, pardon, |, yani | değil |, yok ',
    maybeBefore: 'belki |muhtemelen |geçici olarak |kesin değil ama |şimdilik taslak: ',
    maybeAfter: ', kesin değil|, henüz belli değil| (taslak)|, onay bekliyor|, teyit edilecek|, beklemede',
    closing: ' lütfen|, teşekkürler|.|!|, sağ ol',
    opening: 'şey |tamam |selam, |lütfen |ya |Günaydın, ',
    particles: ' günü| günkü| için',
  },
  ar: {
    and: ' و| و| و ',
    then: ' و|، و|، وبعدين | بس |، أما ',
    correction: '، لا، | لا لا |، قصدي |، أقصد |، عفوا |، آسف ',
    maybeBefore: 'يمكن |ربما |مبدئيا |احتمال |غير مؤكد: ',
    maybeAfter: '، غير مؤكد|، لسه مش أكيد| مبدئيا|، بانتظار التأكيد|، مو أكيد|، معلق',
    closing: ' لو سمحت|، شكرا|.|!| من فضلك',
    opening: 'طيب |يعني |لو سمحت |مرحبا، |السلام عليكم |اسمع ',
    beforeDay: 'في يوم|يوم|في|ليوم',
  },
  hi: {
    and: ' और | और | व ',
    then: ' और |, और |, फिर | लेकिन |। और हाँ ',
    correction: ', नहीं, | नहीं नहीं |, सॉरी, |, मतलब |, अरे नहीं ',
    maybeBefore: 'शायद |हो सकता है |फिलहाल अस्थायी तौर पर |पक्का नहीं पर ',
    maybeAfter: ', अभी पक्का नहीं|, कन्फर्म नहीं है| (टेंटेटिव)|, पेंडिंग रखो|, पुष्टि बाकी है|, शायद',
    closing: ' प्लीज़|, धन्यवाद|।|!| ठीक है',
    opening: 'अच्छा |सुनो, |हाँ तो |नमस्ते, |ज़रा |भाई ',
    particles: ' के लिए| को| की| का| के',
  },
  ja: {
    and: 'と|と|、|・',
    then: '、あと|。それと|。それから|、で',
    correction: '、いや|じゃなくて|、あ違う|、ごめん|ではなく|、間違えた、',
    maybeBefore: 'たぶん|仮で|未定だけど|もしかしたら|暫定で|仮：',
    maybeAfter: '、仮で|（仮）|、まだ未定|、未確定です|、要確認|、たぶん',
    closing: '。|、お願いします|。よろしく|！',
    opening: 'えーと|あの、|お疲れ様です。|すみません、|じゃあ',
    particles: 'には|は|の|に|を|が',
  },
  ko: {
    and: '랑 |하고 |, |과 |이랑 ',
    then: ' 그리고 |, 그리고 |. 아 그리고 |, 또 ',
    correction: ', 아니 | 아니다 | 말고 |, 아 아니 | 아니고 ',
    maybeBefore: '아마 |일단 임시로 |미정인데 |어쩌면 |잠정적으로 ',
    maybeAfter: ', 아직 미정| (미정)|, 확정 아님|, 확실하진 않아요| (임시)|, 확인 필요',
    closing: '.|, 부탁해요|!|, 감사합니다',
    opening: '어 |음 |저기 |안녕하세요 |그 ',
    particles: '에는|에|은|는|이|가|을|를',
  },
  zh: {
    and: '和|和|、|跟',
    then: '，然后|，还有|。另外|，对了',
    correction: '，不对，|不是不是|，说错了，是|，哦不，|，啊不对是',
    maybeBefore: '暂定|可能|也许|待定：|先暂定',
    maybeAfter: '，待定|，还没确定|（暂定）|，待确认|，不一定|，还不确定',
    closing: '。|，谢谢|吧|！|哈',
    opening: '那个|嗯|麻烦|你好，|帮我记一下，',
    particles: '的',
  },
};

export function listConnectors(language: Language, kind: keyof Connectors): string[] {
  return CONNECTORS[language][kind]?.split('|') ?? [];
}
