import { renderAsync, screen } from '@testing-library/react-native';
import { VideoLength } from './VideoLength';

test('a video shorter than half a second reads 0:01', async () => {
  await renderAsync(<VideoLength durationMs={300} />);
  expect(screen.getByText('0:01')).toBeOnTheScreen();
});
