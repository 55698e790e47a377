import { renderScreen } from '@dev/testing/renderScreen';
import { fireEvent, screen } from '@testing-library/react-native';

import { FieldFrame } from './FieldFrame';
import { FieldRow } from './FieldRow';

const findLabel = (text) => screen.findByText(text, { includeHiddenElements: true });
const getMinHeight = (element) => element.props.style?.minHeight ?? getMinHeight(element.parent);

it('gives a short label the height of a wrapped one beside it', async () => {
  await renderScreen(() => (
    <FieldRow>
      <FieldFrame label="Yield" fill />
      <FieldFrame label="Sell price per portion" fill />
    </FieldRow>
  ));
  fireEvent(await findLabel('Sell price per portion'), 'layout', { nativeEvent: { layout: { height: 36 } } });
  expect(getMinHeight(await findLabel('Yield'))).toBe(36);
});
