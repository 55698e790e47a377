import type {
  Account,
  Challenge,
  CodeVerificationRequest,
  CredentialsRequest,
  MediaFile,
  PatchedAccountRequest,
  RefreshTokenRequest,
  SignInResult,
  TokenPair,
} from '@/api';

import { createId, FakeApiError, type FakeRequest, type FakeRoutes } from '../routing';

export function createAuthState() {
  const account: Account = {
    id: 'user',
    role: 'owner',
    name: 'Robin Hale',
    email: 'robin@harbourkitchen.example',
    phone: '',
    company: '',
    locale: 'en',
    business: {
      id: 'business',
      name: 'Harbour Kitchen',
      country: 'IE',
      currency: 'EUR',
      timeZone: 'Europe/Dublin',
      taxLabel: 'VAT',
      registrationLabel: 'VAT No.',
    },
  };
  const tokens: TokenPair = { accessToken: createId(), refreshToken: createId() };
  const oneTimeCode = String(100_000 + Math.floor(Math.random() * 900_000));
  return { account, tokens, password: createId(), oneTimeCode, previousRefreshToken: '' };
}

export const authRoutes: FakeRoutes = {
  'POST /auth/login': ({ state, body }: FakeRequest<CredentialsRequest>): Challenge => {
    if (body.email !== state.account.email || body.password !== state.password) {
      const message = 'That email and password don’t match an account. New to Tureen? Sign up on the web.';
      throw new FakeApiError(400, 'invalid_credentials', message);
    }
    return { challengeId: 'challenge' };
  },
  'POST /auth/resend': (): Challenge => ({ challengeId: 'challenge' }),
  'POST /auth/verify': ({ state, body }: FakeRequest<CodeVerificationRequest>): SignInResult => {
    if (body.code !== state.oneTimeCode) {
      throw new FakeApiError(400, 'incorrect_code', 'That code isn’t right.');
    }
    return { ...state.tokens, account: state.account };
  },
  'POST /auth/refresh': ({ state, body }: FakeRequest<RefreshTokenRequest>): TokenPair => {
    if (![state.tokens.refreshToken, state.previousRefreshToken].includes(body.refreshToken)) {
      throw new FakeApiError(401, 'unauthenticated', 'Please sign in again.');
    }
    state.previousRefreshToken = body.refreshToken;
    state.tokens = { accessToken: createId(), refreshToken: createId() };
    return state.tokens;
  },
  'POST /auth/logout': () => null,
  'GET /account': ({ state }): Account => state.account,
  'PATCH /account': ({ state, body }: FakeRequest<PatchedAccountRequest>): Account =>
    Object.assign(state.account, body),
  'POST /media': (): MediaFile => ({ id: createId(), url: 'http://127.0.0.1/media/photo' }),
};
