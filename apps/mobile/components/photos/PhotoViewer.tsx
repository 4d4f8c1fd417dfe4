import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Inline';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { useLaterModule } from '@/hooks/ui/use-later-module';
import { palettes, space } from '@/theme/tokens';
import { laterGestures } from './later-gestures';
import { PhotoPager } from './PhotoPager';
import { SharpeningPhoto } from './SharpeningPhoto';

interface Props {
  urls: string[];
  /** What the photos show, such as the dog's name. */
  subject: string;
  firstIndex?: number;
  /** Gets the photo that was last in view. */
  onClose: (index: number) => void;
}

/** Whole photos on black. It is open for as long as it is rendered. */
export function PhotoViewer({ urls, subject, firstIndex = 0, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(firstIndex);
  const gestures = useLaterModule(laterGestures);
  const overPhoto = { colour: 'white', ground: 'scrim' } as const;
  const title = t('photos.viewer', { subject });
  return (
    <Overlay aria-label={title} onRequestClose={() => onClose(index)}>
      <StatusBar style="light" />
      <View style={styles.viewer}>
        {gestures ? (
          <gestures.ZoomingPager urls={urls} index={index} onIndexChange={setIndex} />
        ) : (
          <PhotoPager
            urls={urls}
            width={width}
            index={index}
            onIndexChange={setIndex}
            renderPhoto={(url) => <SharpeningPhoto url={url} contentFit="contain" />}
          />
        )}
        <IconButton
          {...overPhoto}
          icon="close"
          label={t('common.close')}
          onPress={() => onClose(index)}
          style={[styles.close, { top: insets.top + space.sm }]}
        />
        {urls.length > 1 && (
          <Inline style={[styles.steps, { bottom: insets.bottom + space.lg }]}>
            <IconButton
              {...overPhoto}
              icon="chevron-back"
              repeatable
              label={t('photos.previous')}
              disabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <Text aria-live="polite" variant="detail" colour="white">
              {t('photos.nth', { position: index + 1, total: urls.length })}
            </Text>
            <IconButton
              {...overPhoto}
              icon="chevron-forward"
              repeatable
              label={t('photos.next')}
              disabled={index === urls.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Inline>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: palettes.dark.page },
  close: { position: 'absolute', right: space.md },
  steps: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: space.xxl,
    backgroundColor: palettes.dark.scrim,
  },
});
