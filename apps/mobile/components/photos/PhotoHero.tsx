import type { CoverFocus, FocalPoints } from '@dos/core/api/dogs';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '@/components/ui/Tappable';
import { paletteStyles, usePalette } from '@/theme/styles';
import { radius, size, space } from '@/theme/tokens';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';
import { SharpeningPhoto } from './SharpeningPhoto';

interface Props {
  urls: string[];
  /** What the photos show, such as the dog's name. */
  subject: string;
  height: number;
  coverFocus?: CoverFocus;
  focalPoints?: FocalPoints;
  /** For a hero at the very top of a screen: it melts into the page and the status bar. */
  fades?: boolean;
  /** Shown when there are no photos. */
  children?: ReactNode;
}

/** Photos to swipe through. A tap opens them full screen. */
export function PhotoHero({
  urls,
  subject,
  height,
  coverFocus,
  focalPoints,
  fades,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { page } = usePalette();
  const { top } = useSafeAreaInsets();
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, size.column));
  // Once the cover has changed, it is the photo to show.
  const [cover] = urls;
  const [swiped, setSwiped] = useState({ cover, index: 0 });
  if (swiped.cover !== cover) setSwiped({ cover, index: 0 });
  const setIndex = (at: number): void => setSwiped({ cover, index: at });
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = Math.max(0, Math.min(swiped.index, urls.length - 1));

  function openViewer(at: number): void {
    setIndex(at);
    setIsViewerOpen(true);
  }

  function closeViewer(at: number): void {
    setIndex(at);
    setIsViewerOpen(false);
  }

  return (
    <View
      // A screen that is covered by another measures 0 on the web.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={[styles.hero, { height }]}
    >
      {urls.length === 0 ? (
        children
      ) : (
        <PhotoPager
          key={cover}
          urls={urls}
          width={width}
          index={index}
          onIndexChange={setIndex}
          renderPhoto={(url, at) => (
            <Tappable
              aria-label={t('photos.open', { position: at + 1, total: urls.length })}
              onPress={() => openViewer(at)}
              style={StyleSheet.absoluteFill}
            >
              <SharpeningPhoto url={url} focus={at === 0 ? coverFocus : focalPoints?.[url]} />
            </Tappable>
          )}
        />
      )}
      {fades && <LinearGradient colors={[`${page}00`, `${page}99`, page]} style={styles.fade} />}
      {fades && (
        <LinearGradient
          colors={[`${page}B3`, `${page}00`]}
          style={[styles.underStatusBar, { height: top * 1.5 }]}
        />
      )}
      {urls.length > 1 && (
        <View aria-hidden style={[styles.dots, fades && styles.aboveFade]}>
          {urls.map((url, at) => (
            <View key={url} style={[styles.dot, at !== index && styles.faint]} />
          ))}
        </View>
      )}
      {isViewerOpen && (
        <PhotoViewer urls={urls} subject={subject} firstIndex={index} onClose={closeViewer} />
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  hero: { overflow: 'hidden', backgroundColor: palette.fill },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 56, pointerEvents: 'none' },
  underStatusBar: { position: 'absolute', left: 0, right: 0, top: 0, pointerEvents: 'none' },
  dots: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: radius.full,
    backgroundColor: palette.scrim,
    pointerEvents: 'none',
  },
  aboveFade: { bottom: space.xxxl },
  dot: { width: 6, height: 6, borderRadius: radius.full, backgroundColor: palette.white },
  faint: { opacity: 0.45 },
}));
