import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

export function CheckRow({ isChecked, onChange, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      accessory={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'accent' : 'inputBorder'}
        />
      }
      {...props}
    />
  );
}
