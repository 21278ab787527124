import { startActivityAsync } from 'expo-intent-launcher';

import { links } from './links';

jest.mock('expo-application', () => ({ applicationId: 'app.criss.wallet' }));
jest.mock('expo-intent-launcher');

test("opens Android's exact-alarm screen for this app", async () => {
  await links.openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.criss.wallet',
  });
});
