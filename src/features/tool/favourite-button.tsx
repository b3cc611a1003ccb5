import Star from 'lucide-react-native/icons/star';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import type { ToolSession } from '../../stores/tool-session';
import { saveOrShowError, showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { useApp } from '../use-app';

export const FavouriteButton = observer(function FavouriteButton({
  session,
}: {
  session: ToolSession;
}) {
  const { favourites, ports } = useApp();
  const { accent } = useUnistyles().theme.colors;
  const { tool, input } = session;
  const favourite = input.ok ? favourites.find(tool, input.target) : undefined;

  async function toggleFavourite(): Promise<void> {
    if (!input.ok) return;
    ports.device.playHaptic('selection');
    const write = favourite
      ? favourites.remove(favourite.id)
      : favourites.add(tool, input.target, input.values);
    if (await saveOrShowError(write))
      showToast(favourite ? 'Removed from Favourites' : 'Added to Favourites');
  }

  if (input.ok && input.target === '') return null;
  return (
    <Touchable
      label={favourite ? 'Remove from Favourites' : 'Add to Favourites'}
      disabled={!input.ok}
      onPress={() => void toggleFavourite()}
      style={styles.button}
    >
      <Star aria-hidden size={22} color={accent} fill={favourite ? accent : 'none'} />
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  button: {
    width: theme.largeTouchTarget,
    height: theme.largeTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accentSoft,
  },
}));
