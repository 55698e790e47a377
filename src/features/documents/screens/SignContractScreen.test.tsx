import { buildFieldError, createFakeApi } from '@dev/fakeApi';
import { buildDocument } from '@dev/fakeApi/routes/documents';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { screen, userEvent } from '@testing-library/react-native';

import { SignContractScreen } from './SignContractScreen';

const SIGN_ROUTE = 'POST /documents/:id/sign';

async function fillSignature() {
  const contract = buildDocument({ kind: 'contract' });
  const fakeApi = createFakeApi({ documents: [contract] });
  await renderScreen(SignContractScreen, { params: { documentId: contract.id }, fakeApi });
  await userEvent.paste(await screen.findByLabelText('Full name'), 'Ciara Vale');
  await pressButton('Draw a test signature');
  return fakeApi;
}

it('submits the name, the drawing and the previewed version', async () => {
  const fakeApi = await fillSignature();
  await pressButton('Agree and sign');
  await screen.findByText('Previous screen');
  expect(fakeApi.getCalls(SIGN_ROUTE)[0].body).toEqual({
    signerName: 'Ciara Vale',
    drawing: 'data:image/png;base64,AAAA',
    contentVersion: 'content-1',
  });
});

it('shows the server’s error at a cleared drawing', async () => {
  const fakeApi = await fillSignature();
  const message = 'Draw your signature in the box.';
  fakeApi.failNextCall(SIGN_ROUTE, buildFieldError('drawing', message));
  await pressButton('Clear');
  await pressButton('Agree and sign');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(fakeApi.getCalls(SIGN_ROUTE)[0].body.drawing).toBe('');
});
