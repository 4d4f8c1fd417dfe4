import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform } from 'react-native';

const wholeFonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** The web build cuts these files into subsets, and declares those in its page instead. */
export const fontAssets = Platform.OS === 'web' && !__DEV__ ? {} : wholeFonts;
