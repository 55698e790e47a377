import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasErrorCode, useStartSignInMutation } from '@/api';
import {
  Button,
  Column,
  IconButton,
  LanguageSheet,
  Notice,
  Row,
  Text,
  useApiForm,
  useDescribeError,
} from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import { LANGUAGE_NAMES, useLocale } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { useAppSelector, useServerUrl } from '@/state/hooks';
import { size, spacing } from '@/theme';

import { BrandHeader } from '../components/BrandHeader';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { openUrl } = useDeviceServices();
  const serverUrl = useServerUrl();
  const describeError = useDescribeError();
  // Signing out clears the account. An expired or revoked session leaves it.
  const hasSessionExpired = useAppSelector((state) => state.session.account !== null);
  const [startSignIn, { error }] = useStartSignInMutation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  const { form, submit, isSubmitting } = useApiForm({
    defaultValues: { email: '', password: '' },
    async onSubmit(credentialsRequest) {
      const result = await startSignIn({ credentialsRequest });
      if (result.data) {
        navigation.navigate('VerifyCode', {
          challengeId: result.data.challengeId,
          email: credentialsRequest.email.trim(),
        });
      } else if (hasErrorCode(result.error, 'invalid_input')) {
        throw result.error; // The form shows these at their fields. The notice below shows the others.
      }
    },
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={size.button * 2}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: useSafeAreaInsets().bottom }}
    >
      <BrandHeader
        action={
          <Button
            variant="headerSubtle"
            icon={Globe}
            label={LANGUAGE_NAMES[language]}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
        }
      />
      <Column gap="lg" style={{ flexGrow: 1, padding: spacing.screenGutter }}>
        <Column gap="xs">
          <Text variant="heading1" role="heading">
            {t('auth.signIn')}
          </Text>
          <Text color="textSecondary">{t('auth.signInHint')}</Text>
        </Column>
        {hasSessionExpired && <Notice tone="info" icon={Info} message={t('auth.sessionExpired')} />}
        <form.AppField name="email">
          {(field) => (
            <field.TextField label={t('common.email')} icon={Mail} inputMode="email" autoComplete="username" />
          )}
        </form.AppField>
        <form.AppField name="password">
          {(field) => (
            <field.TextField
              label={t('auth.password')}
              icon={Lock}
              autoComplete="current-password"
              autoCapitalize="none"
              secureTextEntry={!isPasswordVisible}
              returnKeyType="go"
              onSubmitEditing={submit}
              accessory={
                <IconButton
                  icon={isPasswordVisible ? EyeOff : Eye}
                  label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
                  onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                />
              }
            />
          )}
        </form.AppField>
        {error && !hasErrorCode(error, 'invalid_input') && (
          <Column role="alert">
            <Notice tone="danger" icon={CircleAlert} message={describeError(error)} />
          </Column>
        )}
        <Button
          label={t(hasErrorCode(error, 'unreachable') ? 'common.tryAgain' : 'common.continue')}
          isLoading={isSubmitting}
          onPress={submit}
        />
        <Column gap="none" align="center" style={{ flexGrow: 1 }}>
          <Text variant="bodySmall" color="textSecondary" isCentered>
            {t('auth.codeComesNext')}
          </Text>
          <Button
            variant="plain"
            label={t('auth.forgotPassword')}
            onPress={() => openUrl(`${serverUrl}/password-reset?lang=${language}`)}
          />
        </Column>
        <Row gap="xs" justify="center" wrap>
          <Text color="textSecondary">{t('auth.noAccount')}</Text>
          <Button
            variant="plain"
            trailingIcon={ArrowUpRight}
            label={t('auth.signUp')}
            onPress={() => openUrl(`${serverUrl}/signup?lang=${language}`)}
          />
        </Row>
      </Column>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </KeyboardAwareScrollView>
  );
}
