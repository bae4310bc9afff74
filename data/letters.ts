// The ways in which one letter or sound gets keyed, for lib/domain/text/fold.ts. Everything here is lower case and
// decomposed (NFD). The tables were compiled by an AI model, and no reader of these scripts has checked them.

/** Left out of a comparison. The vowel signs of Indic and South-East Asian scripts are letters, and stay. */
export const OPTIONAL_MARKS = [
  '\u0300-\u036F\u1AB0-\u1AFF\u1DC0-\u1DFF', // accents and tones
  '\u0591-\u05BD\u05BF-\u05C7', // Hebrew points
  '\u0610-\u061A\u0621\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF', // Arabic points, hamza and tatweel
  '\u0730-\u074A\u07EB-\u07F5\u135D-\u135F\u{1E944}-\u{1E94B}', // Syriac, N'Ko, Ethiopic and Adlam
  '\u093C\u09BC\u0A3C\u0ABC\u0B3C\u0C3C\u0CBC\u0A71', // the nukta, and Gurmukhi's doubling mark
  '\u17B4\u17B5\u180B-\u180F\uFE00-\uFE0F\u{E0100}-\u{E01EF}', // invisible vowels and variation selectors
  '`´\u2032ʹʽʾʿʔʕꞌǀǁǂǃ\u05F4\u0F0C', // stand-ins for an apostrophe, glottal stops and clicks
].join('');

/** Each group is the plain form, a colon, and the single letters that stand for it. */
export const LETTER_GROUPS = [
  // Latin, with the letters of African and Turkic alphabets
  'a:ɑɐ ae:æ b:ɓ d:đðɗɖ e:əǝɛ f:ƒ ff:ﬀ fi:ﬁ fl:ﬂ g:ɣɠǥ h:ħɦ i:ıɩɨɪ ij:ĳ k:ƙ l:łɫ ng:ŋ ny:ɲ o:øɔɵ oe:œ p:ƥ r:ɽɍ',
  'sh:ʃ ss:ß t:ŧƭʈ th:þ u:ʉʊ v:ʋ w:ⱳ y:ƴ z:ʒ σ:ς',
  // Central Asian Cyrillic on a Russian keyboard, and Armenian
  'а:ә г:ғґ ж:җ з:ҙ и:і к:қҡ н:ң о:ө с:ҫ у:ұү х:һҳ ч:ҷ եվ:և',
  // Hebrew
  'כ:ך מ:ם נ:ן פ:ף צ:ץ וו:װ וי:ױ יי:ײ',
  // Arabic, as the Persian, Urdu, Pashto, Sindhi, Kurdish, Jawi and West African keyboards have it
  'ا:ٱٲٳ ه:ةہۃھەۿ ي:یىےېۍ ك:کڪ گ:ګڬݢ ن:ںڽࢽ ف:ڢࢻ ق:ڧࢼ و:ۆۇۈۋۏ الله:ﷲ محمد:ﷴ',
  // Its joined shapes, which come with text that is copied from a PDF; the main run of them is below
  'لا:\uFEF5\uFEF6\uFEF7\uFEF8\uFEF9\uFEFA\uFEFB\uFEFC ي:\uFBFC\uFBFD\uFBFE\uFBFF ك:\uFB8E\uFB8F\uFB90\uFB91',
  // Bengali and Assamese, Marathi, Tamil and Malayalam
  'ত্:ৎ র:ৰ ব:ৱ अॅ:ॲ ஸ:ஶ ണ്:ൺ ന്:ൻ ര്:ർ ല്:ൽ ള്:ൾ ക്:ൿ',
  // Two-part vowels, which may be keyed whole or in parts
  'अा:आ अाे:ओ अाै:औ एे:ऐ ाे:ो ाै:ौ অা:আ અા:આ ଅା:ଆ ਅਾ:ਆ',
  // Thai, Lao, Khmer and Burmese
  'ํา:ำ เเ:แ ข:ฃ ค:ฅ ໍາ:ຳ ເເ:ແ ຫນ:ໜ ຫມ:ໝ ລ:ຼ េា:ោ េី:ើ ឱ:ឲ ာ:ါ ဥ:ဉ စျ:ဈ',
  // Ethiopic syllables that sound the same outside the rows below
  'ሀ:ሃሓኃኻ አ:ኣዓ ቆ:ቈ ኮ:ኰ ጎ:ጐ ሆ:ኈ ው:ዉ',
  // Traditional, simplified and Japanese forms of characters that are common in names
  '陈:陳 张:張 刘:劉 杨:楊 黄:黃 赵:趙 吴:吳呉 孙:孫 马:馬 罗:羅 郑:鄭 谢:謝 许:許 韩:韓 冯:馮 邓:鄧 萧:蕭 叶:葉 苏:蘇 吕:呂',
  '卢:盧 蒋:蔣 钟:鍾鐘 谭:譚 陆:陸 赖:賴 庄:莊 龙:龍竜 华:華 伟:偉 丽:麗 军:軍 国:國 杰:傑 涛:濤 静:靜 红:紅 兰:蘭 凤:鳳',
  '东:東 荣:榮栄 庆:慶 宝:寶 云:雲 辉:輝 刚:剛 强:強 爱:愛 高:髙 崎:﨑嵜 边:邊邉辺 泽:澤沢 斋:齋斎 齐:齊斉 滨:濱浜 广:廣広',
  '岛:島嶋 吉:𠮷 德:徳 惠:恵 樱:櫻桜',
].join(' ');

/** Runs of letters, each with as many plain ones from the second letter on. */
export const LETTER_RUNS: [first: string, plain: string, length: number][] = [
  ['ａ', 'a', 26],
  ['ァ', 'ぁ', 86],
  ['ሐ', 'ሀ', 7],
  ['ኀ', 'ሀ', 7],
  ['ኸ', 'ሀ', 7],
  ['ሠ', 'ሰ', 8],
  ['ዐ', 'አ', 7],
  ['ፀ', 'ጸ', 7],
];

/** Runs of half-width kana and of joined Arabic shapes, each with its plain letters in order. */
export const SHAPED_RUNS: [first: string, plain: string][] = [
  [
    'ｦ',
    'をぁぃぅぇぉゃゅょっーあいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよらりるれろわん\u3099\u309A',
  ],
  [
    '\uFE81',
    'ااااووااييييااببببههتتتتثثثثججججححححخخخخددذذررززسسسسششششصصصصضضضضططططظظظظععععغغغغففففققققككككللللممممننننههههوويييييي',
  ],
];

/** Spellings that take more than one letter, and marks that look the same in either order. Applied last. */
export const SEQUENCES: [typed: RegExp, plain: string][] = [
  [/եւ/g, 'եվ'], // Armenian yev
  [/\u0D46\u0D57/g, '\u0D57'], // Malayalam au
  [/([\u0E48-\u0E4B\u0EC8-\u0ECB])([\u0E31\u0E34-\u0E37\u0E4D\u0EB1\u0EB4-\u0EB7\u0EBB\u0ECD])/g, '$2$1'], // tone, vowel
  [/\u17D2\u178A/g, '\u17D2\u178F'], // Khmer's subscript da and ta are drawn alike
  [/([\u17B6-\u17CA]+)((?:\u17D2[\u1780-\u17A2])+)/g, '$2$1'], // vowel, subscript
  [/([\u17B6-\u17C6]+)([\u17C9\u17CA])/g, '$2$1'], // vowel, register shifter
  [/(\u17D2\u179A)(\u17D2[\u1780-\u17A2])/g, '$2$1'], // subscript ro, another subscript
  [/(\u17C6)([\u17B6\u17BB])/g, '$2$1'], // nikahit, vowel
  [/([\u102F\u1030])([\u102D\u102E])/g, '$2$1'], // Burmese lower vowel, upper vowel
  [/(\u1036)([\u102F\u1030])/g, '$2$1'], // anusvara, lower vowel
  [/(\u103E)([\u103B-\u103D])/g, '$2$1'], // medial ha, another medial
  [/(\p{M})\1+/gu, '$1'], // a mark keyed twice is drawn once
];
