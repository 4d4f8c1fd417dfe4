import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

interface State {
  hasCrashed: boolean;
}

/** Shows a way on where a screen that threw would leave a blank page. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasCrashed) return children;
    const retry = { label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <View style={styles.centre}>
        <Notice
          icon="bandage-outline"
          title={t('common.crashTitle')}
          message={t('common.crashHint')}
          action={retry}
        >
          {onBack && <Button variant="plain" label={t('common.back')} onPress={onBack} />}
        </Notice>
      </View>
    );
  }
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center' } });
