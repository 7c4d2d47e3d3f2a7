/** Spellings of one spoken name that no rule links. The first of a group is its key. */
const NAME_GROUPS = `sean shawn shaun, geoff jeff, geoffrey jeffrey, stephen steven, niamh neve neeve, siobhan shivon chevon,
  aoife eefa, saoirse sersha, ciara keira kiera, ciaran kieran, eoin owen, cian kian, graham graeme, stuart stewart,
  lee leigh, ashley ashleigh, kayleigh kaylee, hayley hailey haley, claire clare, catherine kathryn katherine,
  caitlin katelyn kaitlyn, brian bryan, neil neal kneel, alan allen, ian iain, rachel rachael, megan meghan,
  amy aimee, leila layla laila, yusuf youssef yousef,
  mohammed muhammad mohamed mohammad muhammed mohd محمد मोहम्मद मुहम्मद мухаммед, mahmoud mahmud mahmood محمود,
  ahmed ahmad ahmet احمد, hassan hasan حسن, hussein hussain husain hossein حسين, omar umar عمر, amr عمرو,
  amir ameer امير, amira ameera اميره, samir sameer سمير, samar سمر, samira sameera سميره, salma سلمي,
  salim saleem سليم, salem سالم, saeed saied سعيد, saad سعد, osama usama اسامه,
  pandey pande पांडे पांडेय पाण्डे पाण्डेय, choudhary chaudhary chowdhury चौधरी, agarwal agrawal aggarwal अग्रवाल,
  ximena jimena, xavi chavi, margaux margot, thibault thibaut thibaud, renaud renault,
  miriam mirjam myriam, meike maike, jannik yannick, meier meyer maier mayer,
  gisele giselle, luiz luis, matheus mateus, brooke brook, anne ann, lynne lynn lin, carrie kerry,
  jesse jessie, wayne wane, blake blaik, paige page, reid reed, rhys reece reese, cole coal,
  dwayne duane, jayden jaden, aidan aiden, connor conner, leah lia, mia mya, maya maia, zoe zoey, chloe cloe khloe,
  isla ayla, isabel isabelle isobel, nicole nichole, nicolas nicholas, teresa theresa, yasmin yasmine, gael gaelle,
  washington uoshington, wellington uelinton, william uiliam, wesley uesley,
  michael mickael マイケル 마이클 माइकल مايكل маикл, john jon ジョン 존 जॉन جون джон, james ジェームズ 제임스 जेम्स джеимс,
  david デイビッド デビッド 데이비드 डेविड ديفيد, george ジョージ 조지 जॉर्ज джордж, grace グレース 그레이스 ग्रेस,
  mary メアリー 메리 мэри, mike maik マイク 마이크 माइक маик, peter ピーター 피터 पीटर, kate ケイト 케이트 केट кеит,
  jessica ジェシカ 제시카, kevin 케빈, emily 에밀리, alex 알렉스, chris 크리스, daniel 다니엘 डैनियल, nguyen グエン 응우옌`;

/** Variant characters of Japanese names. */
const CHARACTER_GROUPS =
  '斉斎齋齊 辺邊邉 沢澤 高髙 崎﨑 浜濱 島嶋 桜櫻 広廣 富冨 国國 恵惠 真眞 徳德 竜龍 滝瀧';

const KEY_BY_SPELLING = new Map(
  [
    ...NAME_GROUPS.split(',').map((group) => group.trim().split(' ')),
    ...CHARACTER_GROUPS.split(' ').map((group) => [...group]),
  ].flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]] as const)),
);

/** Equal for folded names that are listed as sounding the same. */
export function getHomophoneKey(name: string): string {
  return (
    KEY_BY_SPELLING.get(name) ??
    name.replace(/[\u4e00-\u9fff]/g, (character) => KEY_BY_SPELLING.get(character) ?? character)
  );
}

/** True for two names that are listed apart, however alike a sound key makes them: حسن and Hussein. */
export function areDistinctNames(first: string, second: string): boolean {
  const [firstKey, secondKey] = [KEY_BY_SPELLING.get(first), KEY_BY_SPELLING.get(second)];
  return firstKey !== undefined && secondKey !== undefined && firstKey !== secondKey;
}
