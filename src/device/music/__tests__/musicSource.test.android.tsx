import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/interactions';
import { renderMusicPage } from '../../../../test/musicInteractions';
import { createMusicSource, musicPermission } from '../musicSource';

test('Android’s real source shows that Music is unavailable, and the page can be hidden', async () => {
  await renderMusicPage({
    prepareServices: async (services) => {
      services.music = createMusicSource();
      services.permissions.statuses.setState({ music: await musicPermission.getStatus() });
    },
  });
  expect(screen.getByText('Not available on this device')).toBeOnTheScreen();

  await pressButton('Hide this page');

  expect(screen.queryByLabelText('Music page')).not.toBeOnTheScreen();
});
