import { expect, test } from 'vitest';

import { wordsIn } from '@/constants/languages';
import { english } from '@/constants/words/english';
import { dotted } from '@/constants/words/lines';

test('on a screen, only right-to-left text is set apart from the line around it', () => {
  const saved = (t, name) => t('saved.headlines.new', { name });
  expect(saved(wordsIn('en'), 'محمد علي')).toBe('\u200E\u2068محمد علي\u2069 is saved');
  expect(saved(wordsIn('en'), "Ng'etich রহিম")).toBe("Ng'etich রহিম is saved");
  expect(dotted('أنثى', null, '30 y')).toBe('\u200E\u2068أنثى\u2069 · 30 y');
  expect(saved(english, 'محمد علي')).toBe('محمد علي is saved');
});
