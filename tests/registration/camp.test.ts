import { expect, test } from 'vitest';

import { scoreCamp } from '../support/camp';
import { inventCamp } from '../support/inventCamp';

const list = (names) => names.split(/\s+/);
const NAMES = {
  women: list(`Mary Grace Fatuma Esther Amina Sarah Mercy Halima Agnes Joyce Zainab Florence Rose Aisha Beatrice Faith
    Margaret Khadija Harriet Naomi Rehema Judith Lucy Mwanaisha Dorcas Eunice Salma Winnie Peninah Zawadi Irene Lydia`),
  men: list(`John Mohamed Joseph Peter Ali David Hassan Samuel Moses Ibrahim James Yusuf Daniel Charles Omar Patrick
    Emmanuel Juma Francis Baraka Stephen Richard Hussein Geoffrey Isaac Rashid Vincent Kennedy Wycliffe Godfrey Musa`),
  families: list(`Okello Mwangi Abdi Otieno Kamau Banda Phiri Wanjala Ochieng Mutua Kiprop Njoroge Wafula Mugisha Farah
    Odhiambo Chebet Kariuki Tumusiime Barasa Warsame Lokiru Ssemanda Mwale Tembo Kilonzo Nyambura Onyango Mushi Massawe
    Kimaro Byaruhanga Opio Ekwueme Lemayian Gatluak Deng Nkurunziza Habimana Zulu Moyo Sibanda Chanda Mumba Kaggwa`),
};

// Nearly one in five has the commonest given name, so some who are warned of are true namesakes of one age.
test('at a camp with few names, returning patients are found and new ones are seldom warned', async () => {
  const { repeats, found, firsts, warned } = await scoreCamp(inventCamp(1, 1200, NAMES));
  expect(found / repeats).toBeGreaterThanOrEqual(0.96);
  expect(warned / firsts).toBeLessThanOrEqual(0.02);
}, 60_000);
