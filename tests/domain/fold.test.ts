import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LETTER_GROUPS } from '@/data/letters';
import { searchWords } from '@/lib/domain/search/search';
import { fold } from '@/lib/domain/text/fold';

test.each([
  ['Latin', 'Þóra', 'Thora'],
  ['Latin, West African', 'Ɗanjuma Ɛfua Ŋgozi Ɲuma', 'Danjuma Efua Ngozi Nyuma'],
  ['Latin, Turkic', 'İLKƏ', 'ilke'],
  ['Latin, with a click', 'ǃXoma', 'Xoma'],
  ['Latin, full-width', 'Ｍａｒｙ', 'Mary'],
  ['apostrophes', 'O`Neill O´Neill Saʿid', "O'Neill O’Neill Said"],
  ['dots and dashes', 'Md. Jean–Paul', 'Md Jean-Paul'],
  ['Cyrillic', 'Әлия Нұрқызы Пётр', 'Алия Нуркызы Петр'],
  ['Armenian', 'Արև Արեւ', 'Արեվ Արեվ'],
  ['Hebrew', 'אַבְרָהָם', 'אברהמ'],
  ['Urdu', 'فاطمہ علی', 'فاطمة علي'],
  ['Arabic', 'أحمد أسماء مصطفى', 'احمد اسما مصطفي'],
  ['Arabic, joined shapes', 'ﻣﺤﻤﺪ ﺑﻼﻝ', 'محمد بلال'],
  ['Pashto and Sindhi', 'ګل ڪريم', 'گل کریم'],
  ["N'Ko", 'ߊ߬ߟߌ߫', 'ߊߟߌ'],
  ['Ethiopic', 'ፀሐይ', 'ጸሀይ'],
  ['Ethiopic', 'ኃይሌ ሥላሴ ዓለሙ', 'ሀይሌ ስላሴ አለሙ'],
  ['Ethiopic, wordspace', 'አበበ፡በቀለ', 'አበበ በቀለ'],
  ['Devanagari, nasals', 'चन्द्र सम्पत पङ्कज चाँद', 'चंद्र संपत पंकज चांद'],
  ['Devanagari, vowels in parts', 'अाशा अोम', 'आशा ओम'],
  ['Devanagari, nukta', 'फ़िरोज़', 'फिरोज'],
  ['Bengali and Assamese', 'সত্যজিৎ ৰাম শঙ্কর', 'সত্যজিত্\u200D রাম শংকর'],
  ['Gurmukhi', 'ਸਿੰਘ', 'ਸਿਂਘ'],
  ['Tamil', 'ஶ்ரீ', 'ஸ்ரீ'],
  ['Telugu', 'వేఙ్కట', 'వేంకట'],
  ['Malayalam', 'രാമൻ ഗൗരി', 'രാമന്\u200D ഗ\u0D4Cരി'],
  ['Sinhala', 'ශ්\u200Dරී', 'ශ්රී'],
  ['Thai', 'แก้ว น้ำ น้ำ', 'เเก้ว น\u0E4D\u0E49า น\u0E49\u0E4Dา'],
  ['Thai, tone first', 'ปิ่น', 'ป\u0E48\u0E34น'],
  ['Lao', 'ໜູ ຫຼ້າ ຄຳ', 'ຫນູ ຫລ້າ ຄໍາ'],
  ['Khmer', 'កណ្តាល', 'កណ្ដាល'],
  ['Khmer, vowel first', 'ស្រី', 'ស\u17B8\u17D2\u179A'],
  ['Burmese', 'ကို ဒေါ်', 'က\u102F\u102D ဒေ\u102C်'],
  ['Tibetan', 'བཀྲ་ཤིས', 'བཀྲ\u0F0Cཤིས'],
  ['kana', 'タナカ ﾔﾏﾀﾞ', 'たなか やまだ'],
  ['Han', '陳偉 髙橋', '陈伟 高橋'],
])('%s: %s is %s', (_, one, other) => {
  expect(fold(one)).toBe(fold(other));
  expect(searchWords(one)).toEqual(searchWords(other));
});

test.each([
  ['सीता', 'सता'],
  ['राम', 'रमा'],
  ['አበበ', 'አበባ'],
  ['حسن', 'حسين'],
  ['かき', 'がき'],
  ['민준', '민주'],
])('%s and %s stay apart', (one, other) => {
  expect(fold(one)).not.toBe(fold(other));
});

test('every plain form is plain itself, so that three keyings of one letter meet', () => {
  for (const [plain, letters] of LETTER_GROUPS.split(' ').map((group) => group.split(':'))) {
    for (const letter of letters) expect(fold(letter), letter).toBe(fold(plain));
  }
});

test('the joined Arabic shapes and the half-width kana fold as Unicode says they stand for', () => {
  for (const [first, last] of [
    [0xfe81, 0xfefc],
    [0xff66, 0xff9d],
  ]) {
    for (let code = first; code <= last; code += 1) {
      const letter = String.fromCharCode(code);
      expect(fold(letter), letter).toBe(fold(letter.normalize('NFKC')));
    }
  }
});

test('composed and decomposed text fold alike', () => {
  fc.assert(fc.property(fc.unicodeString(), (text) => fold(text.normalize('NFD')) === fold(text.normalize('NFC'))));
});

test('a plain word folds as it does the long way round', () => {
  const leftOut = '\u200B';
  fc.assert(fc.property(fc.stringMatching(/^[A-Za-z0-9]*$/), (word) => fold(word) === fold(word + leftOut)));
});
