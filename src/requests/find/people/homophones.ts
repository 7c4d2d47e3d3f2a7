/** Names that dictation confuses although no spelling rule links them. The first of a group is its key. */
const NAME_GROUPS = `sean shawn shaun, geoff jeff, geoffrey jeffrey, stephen steven, niamh neve neeve, siobhan shivon chevon,
  aoife eefa, saoirse sersha, ciara keira kiera, ciaran kieran, eoin owen, cian kian, graham graeme, stuart stewart,
  lee leigh, ashley ashleigh, kayleigh kaylee, hayley hailey haley, claire clare, catherine kathryn katherine,
  caitlin katelyn kaitlyn, brian bryan, neil neal, alan allen, ian iain, rachel rachael, megan meghan,
  amy aimee, leila layla laila, yusuf youssef yousef, mohammed muhammad mohamed mohammad,
  ximena jimena, xavi chavi, margaux margot, thibault thibaut thibaud, renaud renault, mickael michael,
  miriam mirjam myriam, maik mike, meike maike, jannik yannick, meier meyer maier mayer,
  gisele giselle, luiz luis, matheus mateus`;

/** Characters of Chinese and Japanese names with the same reading. */
const CHARACTER_GROUPS = `
  雨宇语羽禹 玉钰 伟玮炜苇纬 薇微威巍 静婧靖敬净 晶京菁 丽莉利力立俐 芳方 娜纳 敏闵 磊蕾 军君钧 俊骏峻 杰洁捷婕 涛滔韬
  明鸣铭名 辉晖 慧惠蕙会卉 红宏洪虹鸿弘 玲灵凌铃 琳林霖麟 婷亭廷庭 文雯 欣鑫新馨昕心辛 佳家嘉 怡仪宜 艺毅亦奕逸义易
  一依伊 浩昊皓 晨辰陈宸臣 成诚程承城 洋阳扬杨 燕艳雁彦 妍岩严颜言 萍平 鹏朋彭 峰锋枫丰风 斌彬滨宾 华桦 建健剑 勇永咏
  梓子紫 涵寒晗含韩 轩萱宣 琪琦奇齐淇棋 晓小筱 颖影 英瑛樱 莹盈迎 瑞睿锐 志智致 梦孟 思斯 诗施 凯楷 刚钢 强墙
  娟鹃 霞侠 梅玫 兰岚蓝 云芸 飞菲 倩茜 悦月越岳 瑶姚遥 源元媛园圆袁 蓉荣容 东冬 青清卿 祥翔 张章 刘留 李里
  于余俞 江姜 何河 斉斎齋齊 辺邊邉 沢澤 高髙 崎﨑 浜濱 島嶋`;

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
