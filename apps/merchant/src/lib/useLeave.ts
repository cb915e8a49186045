import { useNavigation } from 'expo-router';

/** Leaves after a write, unless the user has gone elsewhere while its answer was on the way. */
export function useLeave(leave: () => void): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) leave();
  };
}
