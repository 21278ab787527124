import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';

export function Card({ className = 'gap-3 p-4', ...props }) {
  const { colors } = useAppearance();
  return (
    <View
      className={`rounded-card bg-surface ${className}`}
      style={{ boxShadow: `0 2px 8px ${colors.shadow}` }}
      {...props}
    />
  );
}

export const Divider = () => <View className="h-px bg-border" />;

/** A card of rows with a divider between each two. */
export function RowCard({ children, ...props }) {
  return (
    <Card className="px-4 py-1" {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
