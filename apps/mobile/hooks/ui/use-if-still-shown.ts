import { useNavigation } from '@react-navigation/native';

/** For the move that follows a reply, which must not happen once the user has gone elsewhere. */
export function useIfStillShown<Args extends unknown[]>(
  move: (...args: Args) => void,
): (...args: Args) => void {
  const navigation = useNavigation();
  return (...args) => {
    if (navigation.isFocused()) move(...args);
  };
}
