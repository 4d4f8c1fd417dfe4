import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, fitContainer, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SharpeningPhoto } from './SharpeningPhoto';

const MAX_ZOOM = 4;

interface Props {
  urls: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** As large as the photo itself, since that is how far a zoomed one can be dragged. */
function FittedPhoto({ url }: { url: string }): ReactNode {
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(window.width / window.height);
  return (
    <View style={fitContainer(aspectRatio, window)}>
      <SharpeningPhoto
        url={url}
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
    </View>
  );
}

/** Swipes between whole photos, and zooms with a pinch or a double tap. */
export function ZoomingPager({ urls, index, onIndexChange }: Props): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const [firstIndex] = useState(index);
  const shown = useRef(index);

  // A swipe has already moved the gallery. Any other change has to.
  useEffect(() => {
    if (shown.current === index) return;
    shown.current = index;
    gallery.current?.setIndex(index);
  }, [index]);

  return (
    // On Android a modal is a window of its own, which the app's gestures do not reach.
    <GestureHandlerRootView>
      <Gallery
        ref={gallery}
        data={urls}
        keyExtractor={(url) => url}
        renderItem={(url) => <FittedPhoto url={url} />}
        initialIndex={firstIndex}
        windowSize={3}
        maxScale={MAX_ZOOM}
        tapOnEdgeToItem={false}
        onIndexChange={(swipedTo) => {
          shown.current = swipedTo;
          onIndexChange(swipedTo);
        }}
      />
    </GestureHandlerRootView>
  );
}
