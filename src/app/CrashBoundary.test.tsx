import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

it('offers to try again when a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderScreen(() => {
    throw new Error('Render failed');
  });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
