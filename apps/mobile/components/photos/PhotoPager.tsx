import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

interface Props {
  urls: string[];
  width: number;
  index: number;
  onIndexChange: (index: number) => void;
  renderPhoto: (url: string, index: number) => ReactNode;
}

/** Swipes between photos, and loads only the one in view and its neighbours. */
export function PhotoPager({ urls, width, index, onIndexChange, renderPhoto }: Props): ReactNode {
  const pager = useRef<ScrollView>(null);
  const swipedTo = useRef(0);

  function showIndex(): void {
    swipedTo.current = index;
    pager.current?.scrollTo({ x: index * width, animated: false });
  }

  // A swipe is already on its way to `index`. Any other change has to move the pager.
  useEffect(() => {
    if (swipedTo.current !== index) showIndex();
  });

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      tabIndex={urls.length > 1 ? 0 : undefined}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onContentSizeChange={showIndex}
      onScroll={({ nativeEvent }) => {
        const page = Math.round(nativeEvent.contentOffset.x / width);
        if (page === swipedTo.current || !urls[page]) return;
        swipedTo.current = page;
        onIndexChange(page);
      }}
      style={StyleSheet.absoluteFill}
    >
      {urls.map((url, page) => (
        <View key={url} style={[styles.page, { width }]}>
          {Math.abs(page - index) <= 1 && renderPhoto(url, page)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { height: '100%' } });
