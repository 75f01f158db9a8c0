import { getButton } from '../support/app';
import { defineTour } from '../support/screens';

defineTour('Home', { demo: 'family', isMain: true }, async ({ page, t, capture }) => {
  await capture('home');
  await getButton(page, new RegExp(t('members.switchMember', { name: '' }))).click();
  await capture('member-sheet');
});
