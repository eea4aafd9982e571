import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/classNames';

import { Card } from './Card';

function Divider() {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card with a divider between its rows. */
export function ListGroup({ className, children }: PropsWithChildren<{ className?: string }>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className={mergeClasses('overflow-hidden p-0', className)}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a ListGroup, for a virtualised list. */
export function ListGroupRow({ isFirst, isLast, children }: PropsWithChildren<RowPosition>) {
  return (
    <View
      className={mergeClasses(
        'mx-4 overflow-hidden border-x border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
