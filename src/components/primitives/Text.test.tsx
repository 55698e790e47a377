import { renderScreen } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

const ARABIC_REASON = 'القاعة مغلقة.';

it('lays out an Arabic sentence from right to left in the English interface', async () => {
  await renderScreen(() => <Text>{ARABIC_REASON}</Text>);
  expect(await screen.findByText(ARABIC_REASON)).toHaveStyle({ writingDirection: 'rtl', textAlign: 'left' });
});

it('keeps the direction of a translated sentence around an Arabic value', async () => {
  await renderScreen(() => <Text>{useTranslation().t('events.cancel.notice', { reason: ARABIC_REASON })}</Text>);
  expect(await screen.findByText(`Cancelled: \u2068${ARABIC_REASON}\u2069`)).toHaveStyle({ writingDirection: 'ltr' });
});
