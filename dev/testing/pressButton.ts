import { screen, userEvent } from '@testing-library/react-native';

/** Waits for a button called `name`, then presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}
