import { useAppearance } from '../context/AppearanceContext';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating action button of a tab. */
export function AddButton({ label, onPress }) {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-5 h-14 w-14 items-center justify-center rounded-card bg-brand"
      style={{ boxShadow: `0 6px 16px ${colors.scrimLight}` }}
    >
      <Icon name="add" size={30} color="onBrand" />
    </Touchable>
  );
}
