import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';

import { ReportSheet, type ReportTarget } from './ReportSheet';

interface ReportButtonProps extends ReportTarget {
  isIconOnly?: boolean;
  className?: string;
}

export function ReportButton({ isIconOnly = false, className, ...target }: ReportButtonProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const buttonProps = {
    icon: 'flag-outline',
    label: t('reports.title'),
    className,
    onPress: () => setIsSheetVisible(true),
  } as const;

  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} variant="plain" color="textMuted" size={30} />
      ) : (
        <Button {...buttonProps} variant="text" size="small" />
      )}
      <ReportSheet
        {...target}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
