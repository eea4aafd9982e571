import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Modal } from '@/components/Modal';

import { WhiteboardPlayer } from './WhiteboardPlayer';
import type { WhiteboardSpec } from '../logic/parseVisual';

/** Opens the full-screen player. */
export function WhiteboardButton({ spec, subtitle }: { spec: WhiteboardSpec; subtitle: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('visuals.whiteboard.title');
  const closePlayer = () => setIsOpen(false);

  return (
    <>
      <Button
        variant="soft"
        size="small"
        icon="play"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <Modal isVisible={isOpen} onClose={closePlayer} label={title}>
        <WhiteboardPlayer spec={spec} subtitle={subtitle} onClose={closePlayer} />
      </Modal>
    </>
  );
}
