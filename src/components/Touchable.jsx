import { Pressable } from 'react-native';

/** The base of every control: a 48-point target with press feedback. */
export function Touchable({ className = '', isDisabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      className={`min-h-12 active:opacity-60 ${isDisabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
