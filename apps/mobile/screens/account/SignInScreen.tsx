import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandTile } from '@/components/account/BrandTile';
import { CodeStep } from '@/components/account/CodeStep';
import { TextField } from '@/components/forms/TextField';
import { Page } from '@/components/layout/Page';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSignIn, type EnterAccount } from '@/hooks/account/use-sign-in';
import { space } from '@/theme/tokens';

export function SignInScreen({ enterAccount }: { enterAccount: EnterAccount }): ReactNode {
  const { t } = useTranslation();
  const flow = useSignIn(enterAccount);
  const [phone, setPhone] = useState('');
  const paddingTop = useSafeAreaInsets().top + space.huge;
  const { sent } = flow;
  const codeIntro = sent?.isUnconfirmed ? 'codeMayCome' : 'codeIntro';
  return (
    <Page contentContainerStyle={[styles.page, { paddingTop }]}>
      <BrandTile />
      <Stack gap="sm">
        <Text role="heading" variant="largeTitle">
          {sent ? t('account.signIn.codeTitle') : t('account.signIn.title')}
        </Text>
        <Text colour="secondary">
          {sent
            ? t(`account.signIn.${codeIntro}`, { phone: sent.phone })
            : t('account.signIn.intro')}
        </Text>
      </Stack>
      {sent ? (
        <CodeStep flow={flow} sent={sent} />
      ) : (
        <>
          <TextField
            label={t('account.signIn.phone')}
            hint={t('account.signIn.phoneHint')}
            placeholder={t('account.signIn.phonePlaceholder')}
            error={flow.problem}
            value={phone}
            onChangeText={setPhone}
            onSubmitEditing={() => flow.sendCode(phone)}
            inputMode="tel"
            autoComplete="tel"
          />
          <Button
            label={t('account.signIn.sendCode')}
            busy={flow.isSending}
            onPress={() => flow.sendCode(phone)}
          />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: space.xxl, paddingHorizontal: space.xxxl } });
