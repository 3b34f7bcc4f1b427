import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { SHADOWS } from './tokens';

const CARD_STYLE = { boxShadow: SHADOWS.card };

export function Card({ className = '', ...props }: Omit<ViewProps, 'style'>): ReactNode {
  return (
    <View
      className={`overflow-hidden rounded-card bg-surface ${className}`}
      style={CARD_STYLE}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View className="h-px bg-border" />;
}

/** A card with a divider between each two children. */
export function CardList({ children, ...props }: Omit<ViewProps, 'style'>): ReactNode {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
