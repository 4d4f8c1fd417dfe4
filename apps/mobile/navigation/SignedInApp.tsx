import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '@/components/layout/Loaded';
import { AccountContext, useAccountQuery } from '@/hooks/account/use-account';
import { usePickRescue } from '@/hooks/photos/interrupted-pick';
import { space } from '@/theme/tokens';
import { laterScreen } from './later-screen';
import { RootStack } from './RootStack';

const ProfileSetup = laterScreen('ProfileSetup');

/** Navigation mounts last, so a link that was opened while signed out resumes after setup. */
export function SignedInApp(): ReactNode {
  usePickRescue();
  const query = useAccountQuery();
  const account = query.data;
  if (!account) {
    return (
      <View style={styles.centre}>
        <Loaded query={query}>{() => null}</Loaded>
      </View>
    );
  }
  const isSetUp = account.displayName !== '' && account.approxLat !== null;
  return (
    <AccountContext value={account}>{isSetUp ? <RootStack /> : <ProfileSetup />}</AccountContext>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', padding: space.lg },
});
