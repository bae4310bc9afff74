// Amara's table by the river, in English, and Baraka the nurse, who reads French.
import { expect } from '@playwright/test';

import { patient } from '../support/app';
import type { Phone } from './phone';

async function firstDay(phone: Phone) {
  await phone.firstSignIn('baraka', 'RIV');
  await phone.askToSwitch();
  await phone.firstSignIn('amara', 'RIV');
  await phone.seeHousehold('amina', 'hassan', 'hussein', 'zuri');

  // A slip that she sees at once, and a record made to show a visitor how it works.
  await phone.withoutSignal(async () => {
    await phone.greet('peter');
    await phone.finish('peter', { Systolic: '125' });
    await phone.press('detail.edit');
    await phone.finish('peter');
    await phone.register(patient('Visitor', { 'Visit type': phone.label('NEW') }));
    await phone.row('Visitor').click();
    await phone.press('detail.delete');
    await phone.reply('detail.delete');
  });

  await phone.greet('grace');
  await phone.finish('grace', { Weight: '85' });

  // Marie is not Mary, and must not keep her phone and ID number.
  await phone.see('mary');
  await phone.greet('marie');
  await phone.answerMatch('questions.samePerson', 'Mary Fakeham');
  await phone.press('returnVisit.notSame');
  await phone.finish('marie');

  // The same wrong tap, which she doesn't take back.
  await phone.see('john');
  await phone.greet('johns-cousin');
  await phone.answerMatch('questions.samePerson', 'John Dummyson');
  await phone.finish('johns-cousin');

  await phone.begin({ 'Given name': 'Passerby' });
  await phone.press('common.back');
  await phone.reply('questions.leaving.new.discard');
  await phone.see('margaret', 'ruth', 'samuel', 'joseph');

  await phone.sendEverything();
  await phone.reportMistake('grace', 'Her weight is 58, not 85');
  await phone.reportMistake('johns-cousin', 'This is the cousin, another man. He has no phone');

  // The queue has grown, so she takes only names. Lydia leaves before her turn.
  for (const visit of ['esther', 'daniel', 'naomi', 'tomas', 'lydia']) {
    await phone.greet(visit);
    await phone.press('form.saveDraft');
    await expect(phone.button(phone.t('saved.registerNext'))).toBeVisible();
  }
  await phone.passTo('baraka', { withDrafts: true });
  for (const visit of ['esther', 'daniel', 'naomi', 'tomas']) {
    await phone.openRecord(visit);
    await phone.press('detail.edit');
    await expect(phone.field(phone.t('fields.weightKg'))).toBeFocused();
    await phone.finish(visit);
  }
  await phone.sendEverything();
}

async function secondMorning(phone: Phone) {
  // He has forgotten Lydia's draft.
  await phone.greet('lydia');
  await phone.answerMatch('questions.openRecord', 'Lydia Draftwell');
  await phone.finish('lydia');

  // A twin, whose first visit is Amara's and so is not shown.
  await phone.greet('hassan again');
  await phone.answerMatch('questions.samePerson', phone.t('questions.colleagues'));
  await phone.finish('hassan again');

  await phone.greet('daniel again');
  await phone.answerMatch('questions.someoneElse', 'Daniel Notreal');
  await phone.measure('daniel again');
  await phone.goToStep(phone.t('steps.identity'));
  await phone.press('returnVisit.checkAgain');
  await phone.reply('questions.samePerson');
  await phone.submit();

  await phone.see('victor', 'winnie');
  await phone.sendEverything();
}

async function secondAfternoon(phone: Phone) {
  await phone.passTo('amara');
  await phone.openRecord('peter');
  await phone.press('detail.newVisit');
  await phone.finish('peter again');

  // Two of these came to other phones yesterday. She writes Hélène as she hears it.
  await phone.greet('helene again', { 'Given name': 'Helen' });
  await phone.finish('helene again');
  await phone.see('xavier', 'yusuf', 'oscar again');
  await phone.sendEverything();
}

export const sharedPhone = { firstDay, secondMorning, secondAfternoon };
