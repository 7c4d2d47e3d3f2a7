/** Spellings of one spoken name that no rule links. The first of a group is its key. */
const NAME_GROUPS = `sean shawn shaun, geoff jeff, geoffrey jeffrey, stephen steven, niamh neve neeve, siobhan shivon chevon,
  aoife eefa, saoirse sersha, ciara keira kiera, ciaran kieran, eoin owen, cian kian, graham graeme, stuart stewart,
  lee leigh, ashley ashleigh, kayleigh kaylee, hayley hailey haley, claire clare, catherine kathryn katherine,
  caitlin katelyn kaitlyn, brian bryan, neil neal kneel, alan allen, ian iain, rachel rachael, megan meghan,
  amy aimee, leila layla laila, yusuf youssef yousef, mohammed muhammad mohamed mohammad,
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

/** Characters of Chinese and Japanese names with the same reading. */
const CHARACTER_GROUPS = `
  雨宇语羽禹 玉钰 伟玮炜苇纬 薇微威巍 静婧靖敬净 晶京菁 丽莉利力立俐 芳方 娜纳 敏闵 磊蕾 军君钧 俊骏峻 杰洁捷婕 涛滔韬
  明鸣铭名 辉晖 慧惠蕙会卉 红宏洪虹鸿弘 玲灵凌铃 琳林霖麟 婷亭廷庭 文雯 欣鑫新馨昕心辛 佳家嘉 怡仪宜 艺毅亦奕逸义易
  一依伊 浩昊皓 晨辰陈宸臣 成诚程承城 洋阳扬杨 燕艳雁彦 妍岩严颜言 萍平 鹏朋彭 峰锋枫丰风 斌彬滨宾 华桦 建健剑 勇永咏
  梓子紫 涵寒晗含韩 轩萱宣 琪琦奇齐淇棋 晓小筱 颖影 英瑛樱 莹盈迎 瑞睿锐 志智致 梦孟 思斯 诗施 凯楷 刚钢 强墙
  娟鹃 霞侠 梅玫 兰岚蓝 云芸 飞菲 倩茜 悦月越岳 瑶姚遥 源元媛园圆袁 蓉荣容 东冬 青清卿 祥翔 张章 刘留 李里
  于余俞 江姜 何河 斉斎齋齊 辺邊邉 沢澤 高髙 崎﨑 浜濱 島嶋 桜櫻 広廣
  吴无 黄皇 周州洲舟 朱珠 胡湖 郑正政 赵照兆 冯逢 唐堂棠 许诩 曹槽 邓凳 肖萧潇 田甜恬 董懂 潘攀 蒋奖 杜度 魏卫蔚
  陆路露璐 范饭 付傅富 秦琴勤芹 凡帆 秀绣 桂贵 凤奉 春椿 珍真臻贞 淑舒书 珊山杉姗 彤童桐 希西熙曦溪 雅亚 旭绪 坤昆`;

const KEY_BY_SPELLING = new Map(
  [
    ...NAME_GROUPS.split(',').map((group) => group.trim().split(' ')),
    ...CHARACTER_GROUPS.trim()
      .split(/\s+/)
      .map((group) => [...group]),
  ].flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]] as const)),
);

/** Equal for folded names that are listed as sounding the same. */
export function getHomophoneKey(name: string): string {
  return (
    KEY_BY_SPELLING.get(name) ??
    name.replace(/[\u4e00-\u9fff]/g, (character) => KEY_BY_SPELLING.get(character) ?? character)
  );
}
