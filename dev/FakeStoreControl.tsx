import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { zOrderStatus } from '@/lib/api/generated/zod.gen';
import { ThemeScope } from '@/lib/theme/ThemeScope';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { CURRENCY_CODES, PURCHASE_RESULTS, useFakeStore, type FakeBilling } from './billing.fake';

interface ChoiceRowProps<T> {
  label: string;
  options: readonly T[];
  value: T;
  onChange: (value: T) => void;
}

function ChoiceRow<T extends string>({ label, options, value, onChange }: ChoiceRowProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      <Text variant="overline" color="textMuted" className="w-full">
        {label}
      </Text>
      {options.map((option) => (
        <Chip
          key={option}
          label={option}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

/** A button over the Plans screen that opens the fake store's settings. */
export function FakeStoreControl({ billing }: { billing: FakeBilling }) {
  const { currencyCode, purchaseResult, order } = useFakeStore();
  const [isOpen, setIsOpen] = useState(false);
  if (usePathname() !== '/plans') return null;

  return (
    <ThemeScope palette="dark" className="absolute right-4 top-14 items-end gap-2 web:top-2">
      <IconButton
        icon="construct-outline"
        label="Fake store"
        variant="plain"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card className="w-72 gap-4">
          <ChoiceRow
            label="Currency"
            options={CURRENCY_CODES}
            value={currencyCode}
            onChange={(value) => useFakeStore.setState({ currencyCode: value })}
          />
          <ChoiceRow
            label="Next purchase"
            options={PURCHASE_RESULTS}
            value={purchaseResult}
            onChange={(value) => useFakeStore.setState({ purchaseResult: value })}
          />
          {order && (
            <ChoiceRow
              label="Subscription"
              options={zOrderStatus.options}
              value={order.status}
              onChange={(status) => void billing.changeOrderStatus(order, status)}
            />
          )}
        </Card>
      )}
    </ThemeScope>
  );
}
