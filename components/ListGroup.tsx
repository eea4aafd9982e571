import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { Card } from './Card';

/** A card with a divider between its rows. */
export function ListGroup({ className, children }: PropsWithChildren<{ className?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={mergeClasses('overflow-hidden p-0', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
