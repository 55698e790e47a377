import { createFakeApi } from '@dev/fakeApi';
import { buildInvoice } from '@dev/fakeApi/routes/billing';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { InvoicesScreen } from './InvoicesScreen';

it('offers the first action when no invoice exists', async () => {
  await renderScreen(InvoicesScreen);
  expect(await screen.findByRole('button', { name: 'Choose an event' })).toBeOnTheScreen();
});

it('filters the list by status', async () => {
  const invoices = [
    buildInvoice({ status: 'overdue', buyerName: 'Northquay Legal' }),
    buildInvoice({ status: 'paid' }),
  ];
  await renderScreen(InvoicesScreen, { fakeApi: createFakeApi({ invoices }) });
  await screen.findByText('Halden Labs');
  await userEvent.press(screen.getByRole('radio', { name: /Overdue/ }));
  await screen.findByText('Northquay Legal');
  expect(screen.queryByText('Halden Labs')).not.toBeOnTheScreen();
});
