// Dora, a supervisor, on the hill with no signal. Her records can be changed until the end.
import { untilKeptForOffline } from '../support/offline';
import type { Phone } from './phone';

async function firstDay(phone: Phone) {
  await phone.firstSignIn('dora', 'HIL');
  await untilKeptForOffline(phone);
  await phone.goOffline();
  await phone.seeHousehold('kofi', 'abena', 'kwame', 'efua');
  await phone.greet('robin', { Sex: phone.label('M') });
  await phone.finish('robin');
  await phone.see('oscar', 'priya', 'quentin', 'rosa');

  await phone.greet('sunil');
  await phone.measure('sunil', { Weight: '72' });
  await phone.press('form.submit');
  await phone.reply('questions.sizeWrong');
  await phone.finish('sunil');

  await phone.see('ruth again');
}

async function secondMorning(phone: Phone) {
  // An edit leaves the visit on its own day.
  await phone.openRecord('robin');
  await phone.press('detail.edit');
  await phone.fill({ Sex: phone.label('F') });
  await phone.submit();

  await phone.openRecord('efua');
  await phone.press('detail.newVisit');
  await phone.finish('efua again');
  await phone.see('ursula', 'walter', 'bianca');

  // She types Walter's card a second time, and then finds him twice in the list.
  await phone.greet('walter');
  await phone.answerMatch('questions.someoneElse', 'Walter Nobodie');
  await phone.finish('walter');
  await phone.openRecord('walter');
  await phone.press('detail.delete');
  await phone.reply('detail.delete');
  await phone.press('common.clearSearch');
}

async function secondAfternoon(phone: Phone) {
  await phone.see('caleb', 'deborah', 'emeka', 'farida', 'gideon', 'samuel once more');
}

export const remotePhone = { firstDay, secondMorning, secondAfternoon };
