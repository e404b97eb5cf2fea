import { Alert } from 'react-native';

import { deviceDialogs } from '../dialogs';

test.each([
  ['the confirm button', (buttons) => buttons.find(({ text }) => text === 'Delete').onPress(), true],
  ['Cancel', (buttons) => buttons.find(({ text }) => text === 'Cancel').onPress(), false],
  ['a tap outside', (_buttons, options) => options.onDismiss(), false],
])('resolves an answer by %s', async (_description, answerAlert, expectedResult) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => answerAlert(buttons, options));

  const confirmation = { title: 'Delete?', message: '', confirmLabel: 'Delete', isDestructive: true };

  expect(await deviceDialogs.confirmAction(confirmation)).toBe(expectedResult);
});
