/** Frequent Japanese names, each followed by its usual reading in Hepburn spelling without long vowels. */
export const JAPANESE_READINGS = `
  佐藤sato 鈴木suzuki 高橋takahashi 田中tanaka 伊藤ito 伊東ito 渡辺watanabe 渡部watanabe 山本yamamoto 山元yamamoto
  中村nakamura 仲村nakamura 小林kobayashi 加藤kato 吉田yoshida 山田yamada 佐々木sasaki 山口yamaguchi 松本matsumoto
  松元matsumoto 井上inoue 木村kimura 林hayashi 斉藤saito 清水shimizu 山崎yamazaki 森mori 池田ikeda 橋本hashimoto
  阿部abe 安部abe 安倍abe 石川ishikawa 山下yamashita 中島nakajima 石井ishii 小川ogawa 前田maeda 岡田okada
  長谷川hasegawa 藤田fujita 後藤goto 近藤kondo 村上murakami 遠藤endo 青木aoki 坂本sakamoto 阪本sakamoto 福田fukuda
  太田ota 大田ota 西村nishimura 藤井fujii 金子kaneko 岡本okamoto 藤原fujiwara 中野nakano 三浦miura 原田harada
  中川nakagawa 松田matsuda 竹内takeuchi 武内takeuchi 小野ono 田村tamura 中山nakayama 和田wada 石田ishida 森田morita
  上田ueda 植田ueda 原hara 内田uchida 柴田shibata 酒井sakai 坂井sakai 堺sakai 宮崎miyazaki 横山yokoyama 高木takagi
  安藤ando 宮本miyamoto 小島kojima 児島kojima 谷口taniguchi 工藤kudo 今井imai 高田takada 丸山maruyama 増田masuda
  益田masuda 杉山sugiyama 村田murata 大塚otsuka 小山koyama 平野hirano 藤本fujimoto 河野kono 上野ueno 野口noguchi
  武田takeda 竹田takeda 松井matsui 千葉chiba 菅原sugawara 岩崎iwasaki 久保kubo 木下kinoshita 佐野sano 野村nomura
  松尾matsuo 菊地kikuchi 菊池kikuchi 杉本sugimoto 市川ichikawa 古川furukawa 大西onishi 島田shimada 水野mizuno
  桜井sakurai 高野takano 吉川yoshikawa 山内yamauchi 西田nishida 飯田iida 西川nishikawa 小松komatsu 北村kitamura
  安田yasuda 五十嵐igarashi 川口kawaguchi 河口kawaguchi 平田hirata 関seki 中田nakata 久保田kubota 窪田kubota
  服部hattori 岩田iwata 土屋tsuchiya 川崎kawasaki 福島fukushima 本田honda 本多honda 辻tsuji 樋口higuchi 秋山akiyama
  田口taguchi 永井nagai 長井nagai 山中yamanaka 中西nakanishi 吉村yoshimura 川上kawakami 石原ishihara 大橋ohashi
  松岡matsuoka 馬場baba 浜田hamada 森本morimoto 星野hoshino 矢野yano 浅野asano 大久保okubo 松下matsushita
  吉岡yoshioka 小池koike 野田noda 荒木araki 大谷otani 内藤naito 松浦matsura 熊谷kumagai 黒田kuroda 尾崎ozaki
  永田nagata 川村kawamura 河村kawamura 望月mochizuki 田辺tanabe 松村matsumura 荒井arai 新井arai 堀hori 大島oshima
  平井hirai 早川hayakawa 西山nishiyama 栗原kurihara 広瀬hirose 横田yokota 石橋ishibashi 岩本iwamoto 萩原hagiwara
  片山katayama 関口sekiguchi 宮田miyata 大石oishi 高山takayama 本間honma 須藤sudo 吉野yoshino 岡崎okazaki 小田oda
  織田oda 鎌田kamata 上原uehara 篠原shinohara 小西konishi 松原matsubara 福井fukui 古賀koga 成田narita 大森omori
  小泉koizumi 南minami 奥村okumura 内山uchiyama 沢田sawada 三宅miyake 川島kawashima 河合kawai 川合kawai 川井kawai
  足立adachi 安達adachi 緒方ogata 尾形ogata 土井doi 土居doi 宮下miyashita 江口eguchi 白井shirai 稲葉inaba
  比嘉higa 金城kinjo 大城oshiro 庄司shoji 東海林shoji 長野nagano 永野nagano 富田tomita 冨田tomita 神田kanda

  太郎taro 健太kenta 翔太shota 大輔daisuke 大介daisuke 拓也takuya 卓也takuya 直樹naoki 誠makoto 蓮ren 翼tsubasa
  大樹daiki 大輝daiki 達也tatsuya 和也kazuya 健一kenichi 浩二koji 雄太yuta 悠太yuta 優太yuta 拓海takumi 亮ryo
  花子hanako 美咲misaki 陽子yoko 洋子yoko 恵子keiko 裕子yuko 優子yuko 京子kyoko 由美yumi 真由美mayumi 直美naomi
  恵megumi 彩aya 舞mai 麻衣mai 結衣yui 葵aoi 七海nanami 美穂miho 香織kaori 沙織saori 千尋chihiro 遥haruka 桜sakura
  颯太sota 蒼太sota 壮太sota 陽翔haruto 悠人yuto 悠斗yuto 優斗yuto 湊minato 陸riku 大和yamato 翔sho 樹itsuki 悠真yuma
  大地daichi 大河taiga 大雅taiga 海斗kaito 隼人hayato 健人kento 健斗kento 亮太ryota 涼太ryota 康太kota 航太kota
  翔平shohei 航平kohei 康平kohei 雄介yusuke 祐介yusuke 圭介keisuke 俊介shunsuke 拓真takuma 智也tomoya 直人naoto
  和樹kazuki 一輝kazuki 祐樹yuki 勇気yuki 優希yuki 由紀yuki 健二kenji 健司kenji 健太郎kentaro 一郎ichiro 次郎jiro
  博hiroshi 浩hiroshi 隆takashi 剛tsuyoshi 聡satoshi 学manabu 修osamu 茂shigeru 豊yutaka 徹toru 航wataru 哲也tetsuya
  陽菜hina 結菜yuna 優奈yuna 美羽miu 凛rin 芽衣mei 莉子riko 美月mizuki 瑞希mizuki 美優miyu 彩花ayaka 彩香ayaka
  彩乃ayano 綾乃ayano 愛ai 愛美manami 萌moe 楓kaede 茜akane 杏奈anna 明日香asuka 菜々子nanako 奈々nana 里奈rina
  麻美asami 美香mika 美紀miki 真紀maki 理恵rie 絵里eri 恵美emi 智子tomoko 久美子kumiko 由美子yumiko 幸子sachiko
  和子kazuko 順子junko 純子junko 明美akemi 裕美hiromi 瞳hitomi 早紀saki 咲saki 詩織shiori 千夏chinatsu 夏美natsumi
  春香haruka 桃子momoko 優花yuka 由香yuka 友美tomomi 真央mao 美緒mio 玲奈rena 琴音kotone 花音kanon 小春koharu`;
