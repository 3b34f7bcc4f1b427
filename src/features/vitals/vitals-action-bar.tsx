import Copy from 'lucide-react-native/icons/copy';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { replaceSpecialSigns } from '@/domain/tool/report';
import { useCopyText } from '@/features/shell/use-copy-text';
import { Button, IconButton } from '@/ui/button';
import { BottomBar } from '@/ui/screen';

import { useCountFigures } from './use-count-figures';
import { useVitals, useVitalsStore } from './vitals-store';

function CopyButton(): ReactNode {
  const { t } = useTranslation(['vitals', 'tool']);
  const copyText = useCopyText();
  const figures = useCountFigures();
  return (
    <IconButton
      icon={Copy}
      label={t('tool:copy')}
      isOutlined
      onPress={() => copyText(replaceSpecialSigns(t('report', figures)))}
    />
  );
}

function MainButton(): ReactNode {
  const { t } = useTranslation('vitals');
  const status = useVitals(({ count }) => count.status);
  const { startCount, abortCount, resetCount } = useVitalsStore().getState();
  switch (status) {
    case 'idle':
      return <Button label={t('start')} icon={Play} className="flex-1" onPress={startCount} />;
    case 'counting':
      return (
        <Button
          label={t('stop')}
          icon={Square}
          variant="outline"
          className="flex-1"
          onPress={() => abortCount('stopped')}
        />
      );
    default:
      return <Button label={t('reset')} icon={RotateCcw} className="flex-1" onPress={resetCount} />;
  }
}

export function VitalsActionBar(): ReactNode {
  const hasRate = useVitals(({ count }) => count.status === 'finished');
  return (
    <BottomBar>
      {hasRate && <CopyButton />}
      <MainButton />
    </BottomBar>
  );
}
