// Chantal, in French: by the river on the first day, and on the hill on the second.
import { expect } from '@playwright/test';

import type { Phone } from './phone';
import { visitNamed } from './truth';

async function firstDay(phone: Phone) {
  await phone.firstSignIn('chantal', 'RIV');
  await phone.seeHousehold('helene', 'francois', 'zoe');
  await phone.see('halima', 'moussa');

  await phone.greet('odile');
  await phone.picker(phone.t('fields.villageCode')).click();
  await phone.search(phone.t('pickList.search'), 'Nulle-Part');
  await phone.press('pickList.putInNotes');
  await phone.fill({ Systolic: '146', Diastolic: '88', 'Visit type': phone.label('NEW'), Program: phone.label('NCD') });
  await phone.submit();

  await phone.greet('paul');
  await phone.measure('paul');
  await phone.typingStored();
  await phone.killAndReopen();
  await phone.press('recovery.resume');
  await phone.submit();

  // Joseph has a namesake at the other table. Samuel and Margaret have been there themselves.
  await phone.see('other-joseph', 'fatou', 'ibrahim', 'samuel again');
  await phone.greet('margaret again', { 'Given name': 'Peggy' });
  await phone.finish('margaret again');

  await phone.greet('halima again', { 'Given name': 'Halimah', Phone: '' });
  await phone.answerMatch('questions.samePerson', 'Halima Exemple');
  await phone.goToStep(phone.t('steps.identity'));
  await phone.tap(phone.t('returnVisit.useValue', { value: visitNamed('halima').given }));
  await phone.finish('halima again');

  await phone.sendEverything();
  await phone.reportMistake('margaret again', 'Son vrai nom est Margaret. Amara l’a vue ce matin', 'Peggy');
  await phone.sendEverything();
}

async function secondMorning(phone: Phone) {
  // The phone still has yesterday's site. She sees that at the second patient, when the first has gone.
  await phone.see('brigitte');
  await phone.sendEverything();
  await phone.greet('luc');
  await phone.measure('luc');
  await phone.press('settings.changeSite');
  await phone.radio(phone.label('HIL')).click();
  await phone.submit();
  await phone.showTab('Settings');
  await phone.press('settings.changeSite');
  await phone.radio(phone.label('HIL')).click();
  await phone.showTab('Patients');
  await phone.reportMistake('brigitte', 'Mauvais site : elle était à l’école');

  await phone.see('therese', 'andre');
  await phone.greet('zoe again');
  await phone.answerMatch('questions.samePerson', 'Zoé Fictive');
  await phone.finish('zoe again');
  await phone.sendEverything();
}

async function secondAfternoon(phone: Phone) {
  // The battery dies over someone who doesn't wait.
  await phone.begin({ 'Given name': 'Pressé', 'Family name': 'Reparti' });
  await phone.typingStored();
  await phone.killAndReopen();
  await phone.press('recovery.discard');
  await phone.reply('recovery.discard');
  await expect(phone.text(phone.t('recovery.resumable'))).toBeHidden();

  await phone.see('celine', 'didier', 'elise', 'gaston', 'ines');
  await phone.sendEverything();
}

export const secondPhone = { firstDay, secondMorning, secondAfternoon };
