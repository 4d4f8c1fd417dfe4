import { limits } from '@dos/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import type { SentCode, SignInFlow } from '@/hooks/account/use-sign-in';
import { useAndroidBack } from '@/hooks/ui/use-android-back';
import { useSecondsUntil } from '@/hooks/ui/use-seconds-until';
import { CodeBoxes } from './CodeBoxes';

interface Props {
  flow: SignInFlow;
  sent: SentCode;
}

export function CodeStep({ flow, sent }: Props): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = useSecondsUntil(sent.resendAt);
  const verify = (entered: string): void => flow.verify(sent.phone, entered, () => setCode(''));
  useAndroidBack(flow.changeNumber);

  function enter(entered: string): void {
    if (flow.isVerifying || entered === code) return;
    setCode(entered);
    if (entered.length === limits.codeDigits) verify(entered);
  }

  return (
    <>
      <CodeBoxes
        label={t('account.signIn.code')}
        value={code}
        onChange={enter}
        error={flow.problem}
      />
      <Stack gap="sm">
        <Button
          label={t('account.signIn.verify')}
          busy={flow.isVerifying}
          disabled={code.length < limits.codeDigits}
          onPress={() => verify(code)}
        />
        <Button
          variant="plain"
          label={
            seconds > 0 ? t('account.signIn.resendIn', { seconds }) : t('account.signIn.resend')
          }
          disabled={seconds > 0}
          busy={flow.isSending}
          onPress={() => flow.sendCode(sent.phone)}
        />
        <Button
          variant="plain"
          label={t('account.signIn.changeNumber')}
          onPress={flow.changeNumber}
        />
      </Stack>
    </>
  );
}
