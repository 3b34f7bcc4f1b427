import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/features/shell/app-storage';
import { useHaptics } from '@/features/shell/use-haptics';
import { IconButton } from '@/ui/button';

export function FavouriteButton({ toolId }: { toolId: string }): ReactNode {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const isFavourite = usePreferences(({ favouriteIds }) => favouriteIds.includes(toolId));
  const toggleFavourite = usePreferences((preferences) => preferences.toggleFavourite);
  return (
    <IconButton
      icon={Star}
      color="primary"
      isFilled={isFavourite}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={() => {
        playHaptic('selection');
        toggleFavourite(toolId);
      }}
    />
  );
}
