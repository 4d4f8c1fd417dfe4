import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextField } from '@/components/forms/TextField';
import { Page } from '@/components/layout/Page';
import { BrandTile } from '@/components/sign-in/BrandTile';
import { CodeStep } from '@/components/sign-in/CodeStep';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSignIn } from '@/hooks/use-sign-in';
import { space } from '@/theme/tokens';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const flow = useSignIn();
  const [phone, setPhone] = useState('');
  const paddingTop = useSafeAreaInsets().top + space.huge;
  const { sent } = flow;
  return (
    <Page contentContainerStyle={[styles.page, { paddingTop }]}>
      <BrandTile />
      <Stack gap="sm">
        <Text role="heading" variant="largeTitle">
          {sent ? t('signIn.codeTitle') : t('signIn.title')}
        </Text>
        <Text colour="secondary">
          {sent ? t('signIn.codeIntro', { phone: sent.phone }) : t('signIn.intro')}
        </Text>
      </Stack>
      {sent ? (
        <CodeStep flow={flow} sent={sent} />
      ) : (
        <>
          <TextField
            label={t('signIn.phone')}
            hint={t('signIn.phoneHint')}
            placeholder={t('signIn.phonePlaceholder')}
            error={flow.problem}
            value={phone}
            onChangeText={setPhone}
            onSubmitEditing={() => flow.sendCode(phone)}
            inputMode="tel"
            autoComplete="tel"
          />
          <Button
            label={t('signIn.sendCode')}
            busy={flow.isSending}
            onPress={() => flow.sendCode(phone)}
          />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ page: { gap: space.xxl, paddingHorizontal: space.xxxl } });
