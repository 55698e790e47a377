import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal, useVerifyCodeMutation } from '@/api';
import {
  Button,
  Column,
  Header,
  IconTile,
  Notice,
  Row,
  Screen,
  ScrollBody,
  Text,
  useDescribeError,
} from '@/components';
import { useDeviceServices } from '@/device/DeviceServices';
import type { ScreenProps } from '@/navigation';
import { useAppDispatch } from '@/state/hooks';
import { startSession } from '@/state/sessionThunks';

import { CODE_LENGTH, CodeInput } from '../components/CodeInput';
import { ResendButton } from '../components/ResendButton';

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>) {
  const { challengeId, email } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const describeError = useDescribeError();
  const { getDeviceDetails } = useDeviceServices();
  const [verifyCode, { error }] = useVerifyCodeMutation();
  const [code, setCode] = useState('');
  const [refusalCount, setRefusalCount] = useState(0);

  async function submitCode(): Promise<void> {
    const result = await verifyCode({ codeVerificationRequest: { challengeId, code, device: getDeviceDetails() } });
    if (result.data) {
      await dispatch(startSession(result.data));
    } else if (isRefusal(result.error)) {
      setCode('');
      setRefusalCount(refusalCount + 1);
    }
  }

  return (
    <Screen header={<Header title={null} isPlain />}>
      <ScrollBody>
        <Column gap="xl">
          <IconTile icon={MailCheck} size={64} />
          <Column gap="xs">
            <Text variant="heading1" role="heading">
              {t('auth.checkEmail')}
            </Text>
            <Text variant="bodyLarge" color="textSecondary">
              {t('auth.enterCode')}
            </Text>
            <Text variant="button">{email}</Text>
          </Column>
          <CodeInput key={refusalCount} onChange={setCode} />
        </Column>
        {error && (
          <Column role="alert">
            <Notice tone="danger" icon={CircleAlert} message={describeError(error)} />
          </Column>
        )}
        <Row justify="space-between" wrap>
          <ResendButton challengeId={challengeId} />
          <Button variant="plain" label={t('auth.useAnotherEmail')} onPress={() => navigation.goBack()} />
        </Row>
        <Button label={t('auth.verify')} isDisabled={code.length < CODE_LENGTH} onPress={submitCode} />
      </ScrollBody>
    </Screen>
  );
}
