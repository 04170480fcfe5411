import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

/** Each weight is imported from its own path, so that the bundle holds no other. */
export const FONT_ASSETS = {
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};
