import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Size = Pick<Element, 'clientWidth' | 'clientHeight'>;

const UNMEASURED_HEIGHT = 200;

interface Props extends ViewProps {
  /** What FlashList measures. */
  ref: Ref<Size>;
}

/**
 * In a browser, a covered screen's rows measure 0. FlashList would then mount all of them, or
 * none once the screen is back, so this cell reports the height that it last had.
 */
export function ListCell({ ref, ...rest }: Props): ReactNode {
  const cell = useRef<View & Size>(null);
  useImperativeHandle(ref, () => rememberingSize(() => cell.current), []);
  return <View ref={cell} {...rest} />;
}

function rememberingSize(element: () => Size | null): Size {
  let height = UNMEASURED_HEIGHT;
  return {
    get clientWidth() {
      return element()?.clientWidth ?? 0;
    },
    get clientHeight() {
      height = element()?.clientHeight || height;
      return height;
    },
  };
}
