import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResendCodeMutation } from '@/api';
import { Button, Icon, Row, Text, useOverlays } from '@/components';

const RESEND_DELAY_SECONDS = 30;

export function ResendButton({ challengeId }: { challengeId: string }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const [resendCode] = useResendCodeMutation();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => setRemainingSeconds((seconds) => Math.max(seconds - 1, 0)), 1000);
    return () => clearInterval(timer);
  }, []);

  async function requestNewCode(): Promise<void> {
    await resendCode({ challengeRequest: { challengeId } }).unwrap();
    setRemainingSeconds(RESEND_DELAY_SECONDS);
    showToast(t('auth.codeResent'));
  }

  if (remainingSeconds === 0) {
    return <Button variant="plain" label={t('auth.resend')} onPress={requestNewCode} />;
  }
  return (
    <Row gap="sm">
      <Icon icon={Clock} size="inline" />
      <Text color="textSecondary" isNumeric>
        {t('auth.resendIn', { seconds: remainingSeconds })}
      </Text>
    </Row>
  );
}
