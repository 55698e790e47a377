import { baseApi as api } from './baseApi';
export const addTagTypes = ['account', 'auth', 'media'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account` }),
        providesTags: ['account'],
      }),
      updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
        query: (queryArg) => ({
          url: `/account`,
          method: 'PATCH',
          body: queryArg.patchedAccountRequest,
        }),
        invalidatesTags: ['account'],
      }),
      startSignIn: build.mutation<StartSignInApiResponse, StartSignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.credentialsRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/logout`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: 'POST',
          body: queryArg.refreshTokenRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      resendCode: build.mutation<ResendCodeApiResponse, ResendCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/resend`,
          method: 'POST',
          body: queryArg.challengeRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.codeVerificationRequest,
        }),
        invalidatesTags: ['auth'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.mediaUploadRequest,
        }),
        invalidatesTags: ['media'],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>({
        query: (queryArg) => ({ url: `/media/${queryArg.id}` }),
        providesTags: ['media'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetAccountApiResponse = /** status 200  */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200  */ Account;
export type UpdateAccountApiArg = {
  patchedAccountRequest: PatchedAccountRequest;
};
export type StartSignInApiResponse = /** status 200  */ Challenge;
export type StartSignInApiArg = {
  credentialsRequest: CredentialsRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RefreshTokensApiResponse = /** status 200  */ TokenPair;
export type RefreshTokensApiArg = {
  refreshTokenRequest: RefreshTokenRequest;
};
export type ResendCodeApiResponse = /** status 200  */ Challenge;
export type ResendCodeApiArg = {
  challengeRequest: ChallengeRequest;
};
export type VerifyCodeApiResponse = /** status 200  */ SignInResult;
export type VerifyCodeApiArg = {
  codeVerificationRequest: CodeVerificationRequest;
};
export type UploadMediaApiResponse = /** status 201  */ MediaFile;
export type UploadMediaApiArg = {
  mediaUploadRequest: MediaUploadRequest;
};
export type DownloadMediaApiResponse = /** status 200  */ Blob;
export type DownloadMediaApiArg = {
  id: string;
};
export type BusinessSummary = {
  id: string;
  name: string;
  country: string;
  currency: string;
  timeZone: string;
  taxLabel: string;
  registrationLabel: string;
};
export type Account = {
  id: string;
  /** * `owner` - Owner
   * `manager` - Manager
   * `crew` - Crew
   * `booker` - Booker */
  role: 'owner' | 'manager' | 'crew' | 'booker';
  name: string;
  email: string;
  phone: string;
  /** A booker's agency, employer or venue. */
  company: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale:
    | 'en'
    | 'ar'
    | 'da'
    | 'de'
    | 'es'
    | 'fr'
    | 'hi'
    | 'it'
    | 'ja'
    | 'ko'
    | 'nl'
    | 'pl'
    | 'pt'
    | 'ru'
    | 'sv'
    | 'tr'
    | 'zh-Hans';
  business: BusinessSummary;
};
export type FieldError = {
  /** Path of the input, such as `lines[0].qty`. Empty for the whole body. */
  field: string;
  message: string;
};
export type ErrorBody = {
  code: string;
  message: string;
  fieldErrors: FieldError[];
};
export type PatchedAccountRequest = {
  name?: string;
  phone?: string;
  /** A booker's agency, employer or venue. */
  company?: string;
  /** * `en` - English
   * `ar` - العربية
   * `da` - Dansk
   * `de` - Deutsch
   * `es` - Español
   * `fr` - Français
   * `hi` - हिन्दी
   * `it` - Italiano
   * `ja` - 日本語
   * `ko` - 한국어
   * `nl` - Nederlands
   * `pl` - Polski
   * `pt` - Português
   * `ru` - Русский
   * `sv` - Svenska
   * `tr` - Türkçe
   * `zh-Hans` - 简体中文 */
  locale?:
    | 'en'
    | 'ar'
    | 'da'
    | 'de'
    | 'es'
    | 'fr'
    | 'hi'
    | 'it'
    | 'ja'
    | 'ko'
    | 'nl'
    | 'pl'
    | 'pt'
    | 'ru'
    | 'sv'
    | 'tr'
    | 'zh-Hans';
};
export type Challenge = {
  challengeId: string;
};
export type CredentialsRequest = {
  email: string;
  password: string;
};
export type TokenPair = {
  refreshToken: string;
  accessToken: string;
};
export type RefreshTokenRequest = {
  refreshToken: string;
};
export type ChallengeRequest = {
  challengeId: string;
};
export type SignInResult = {
  refreshToken: string;
  accessToken: string;
  account: Account;
};
export type DeviceRequest = {
  deviceName: string;
  operatingSystem: string;
  appVersion: string;
};
export type CodeVerificationRequest = {
  challengeId: string;
  code: string;
  device: DeviceRequest;
};
export type MediaFile = {
  id: string;
  url: string;
};
export type MediaUploadRequest = {
  file: Blob;
  /** * `logo` - Logo
   * `package_photo` - Package Photo
   * `recipe_photo` - Recipe Photo
   * `attachment` - Attachment */
  purpose: 'logo' | 'package_photo' | 'recipe_photo' | 'attachment';
};
export const {
  useGetAccountQuery,
  useUpdateAccountMutation,
  useStartSignInMutation,
  useSignOutMutation,
  useRefreshTokensMutation,
  useResendCodeMutation,
  useVerifyCodeMutation,
  useUploadMediaMutation,
  useDownloadMediaQuery,
} = injectedRtkApi;
