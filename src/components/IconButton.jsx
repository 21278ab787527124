import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color, className = '', ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon name={icon} size={25} color={color} />
    </Touchable>
  );
}
