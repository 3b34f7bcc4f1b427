import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

/** Font files by the family names in FONT_FAMILIES. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  IBMPlexMono_400Regular,
  IBMPlexMono_600SemiBold,
};
